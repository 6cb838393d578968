import { and, ne } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { createInvalidReferenceError } from '@/http/apiError'
import { items } from './tables'

/** Those of `ids` that name an item of a property other than `propertyId`. */
export async function listForeignItemIds(
  database: Queryable,
  propertyId: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return []
  const rows = await database
    .select({ id: items.id })
    .from(items)
    .where(and(matchesAnyId(items.id, ids), ne(items.property_id, propertyId)))
  return rows.map(({ id }) => id)
}

/** For a write that tolerates the ids of deleted items, because it may have been made offline. */
export async function assertNoForeignItems(
  database: Queryable,
  propertyId: string,
  field: string,
  ids: string[],
): Promise<void> {
  const [foreignId] = await listForeignItemIds(database, propertyId, ids)
  if (foreignId) throw createInvalidReferenceError(field, foreignId)
}
