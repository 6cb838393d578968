import { sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { scopes } from './tables'

export async function insertScope(transaction: Queryable, id: string): Promise<void> {
  await transaction.insert(scopes).values({ id })
}

/** Serialises writers of these scopes until commit. The id order prevents deadlocks. */
export async function lockScopes(transaction: Queryable, ids: readonly string[]): Promise<void> {
  await transaction.execute(
    sql`select from scopes where ${matchesAnyId(scopes.id, ids)} order by id for no key update`,
  )
}

/** Cascades to the properties or users with these ids, and to all of their records. */
export async function deleteScopes(transaction: Queryable, ids: readonly string[]): Promise<void> {
  await transaction.delete(scopes).where(matchesAnyId(scopes.id, ids))
}

/**
 * Makes the next pull report `recordId` as deleted. For a create that resolved to an existing
 * record: the phone already shows a record with the id that it chose.
 */
export async function insertTombstone(
  transaction: Queryable,
  scopeId: string,
  tableName: string,
  recordId: string,
): Promise<void> {
  await transaction.execute(sql`
    with counter as (update scopes set version = version + 1 where id = ${scopeId} returning *)
    insert into changes (scope_id, table_name, record_id, version)
    select id, ${tableName}, ${recordId}, version from counter
    on conflict (record_id, table_name, scope_id) do update set version = excluded.version
  `)
}
