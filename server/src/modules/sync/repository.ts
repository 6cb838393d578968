import { sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'

export type ScopeState = { id: string; version: number; epoch: string }
export type ChangeRow = { scope_id: string; table_name: string; record_id: string; version: number }

/** The user's own scope first, then each property that the user is an active member of. */
export async function listAccessibleScopes(
  database: Queryable,
  userId: string,
): Promise<ScopeState[]> {
  const { rows } = await database.execute<ScopeState>(sql`
    select id, version::float8 as version, (select epoch from database_epoch) as epoch
    from scopes
    where id = any(${userId}::uuid || array(
      select property_id from memberships where user_id = ${userId} and status = 'active'
    ))
    order by id <> ${userId}, id
  `)
  return rows
}

/** The changes after each cursor, in the order of `cursors` and then by version. */
export async function listChanges(
  database: Queryable,
  cursors: { id: string; version: number }[],
  limit: number,
): Promise<ChangeRow[]> {
  const { rows } = await database.execute<ChangeRow>(sql`
    select change.scope_id, change.table_name, change.record_id, change.version::float8 as version
    from unnest(
      ${sql.param(cursors.map(({ id }) => id))}::uuid[],
      ${sql.param(cursors.map(({ version }) => version))}::bigint[]
    ) with ordinality as scope_cursor (id, version, ordinal)
    cross join lateral (
      select * from changes
      where scope_id = scope_cursor.id and version > scope_cursor.version
      order by version limit ${limit}
    ) as change
    order by scope_cursor.ordinal, change.version
    limit ${limit}
  `)
  return rows
}
