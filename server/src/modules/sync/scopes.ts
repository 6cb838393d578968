import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { scopes } from './tables'

export async function insertScope(transaction: Queryable, id: string): Promise<void> {
  await transaction.insert(scopes).values({ id })
}

/** Serialises writers of these scopes until commit. The id order prevents deadlocks. */
export async function lockScopes(transaction: Queryable, ids: readonly string[]): Promise<void> {
  await transaction
    .select({ id: scopes.id })
    .from(scopes)
    .where(matchesAnyId(scopes.id, ids))
    .orderBy(scopes.id)
    .for('no key update')
}

/** Cascades to the properties or users with these ids, and to all of their records. */
export async function deleteScopes(transaction: Queryable, ids: readonly string[]): Promise<void> {
  await transaction.delete(scopes).where(matchesAnyId(scopes.id, ids))
}
