import { and, eq, max, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import type { Item } from './schemas'
import { items } from './tables'

export type ItemValues = typeof items.$inferInsert

function isSelectedItem(propertyId: string, ids: string[]): SQL | undefined {
  return and(eq(items.property_id, propertyId), matchesAnyId(items.id, ids))
}

export async function listItemPage(
  database: Queryable,
  propertyId: string,
  query: PageQuery,
): Promise<Page<Item>> {
  const rows = await database
    .select()
    .from(items)
    .where(and(eq(items.property_id, propertyId), isAfterCursor(items.id, query)))
    .orderBy(items.id)
    .limit(query.limit + 1)
  return toPage(rows, query)
}

export function listItemsByIds(database: Queryable, ids: string[]): Promise<Item[]> {
  return database.select().from(items).where(matchesAnyId(items.id, ids))
}

export async function findItem(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<Item | undefined> {
  const [item] = await database
    .select()
    .from(items)
    .where(and(eq(items.property_id, propertyId), eq(items.id, id)))
  return item
}

export async function findLatestEditTime(
  database: Queryable,
  propertyId: string,
  ids: string[],
): Promise<string | null> {
  const rows = await database
    .select({ editTime: max(items.updated_at) })
    .from(items)
    .where(isSelectedItem(propertyId, ids))
  return getSingleRow(rows).editTime
}

export async function insertItem(transaction: Queryable, values: ItemValues): Promise<Item> {
  return getSingleRow(await transaction.insert(items).values(values).returning())
}

export async function updateItemRow(
  transaction: Queryable,
  id: string,
  values: Partial<ItemValues>,
): Promise<Item> {
  return getSingleRow(
    await transaction.update(items).set(values).where(eq(items.id, id)).returning(),
  )
}

/** Returns the number of updated rows. */
export async function updateItemRows(
  transaction: Queryable,
  propertyId: string,
  ids: string[],
  values: Partial<ItemValues>,
): Promise<number> {
  const result = await transaction.update(items).set(values).where(isSelectedItem(propertyId, ids))
  return result.rowCount ?? 0
}

/** Returns the number of deleted rows. */
export async function deleteItemRows(
  transaction: Queryable,
  propertyId: string,
  ids: string[],
): Promise<number> {
  const result = await transaction.delete(items).where(isSelectedItem(propertyId, ids))
  return result.rowCount ?? 0
}
