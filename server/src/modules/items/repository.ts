import { and, eq, max, sql, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId, queryRows, selectRows } from '@/database/queries'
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
  const condition = and(eq(items.property_id, propertyId), isAfterCursor(items.id, query))
  const statement = sql`select * from items where ${condition} order by id limit ${query.limit + 1}`
  return toPage(await queryRows<Item>(database, statement), query)
}

export function listItemsByIds(database: Queryable, ids: string[]): Promise<Item[]> {
  return selectRows(database, items, matchesAnyId(items.id, ids))
}

export async function findItem(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<Item | undefined> {
  const statement = sql`select * from items where property_id = ${propertyId} and id = ${id}`
  const [item] = await queryRows<Item>(database, statement)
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
  const insert = transaction.insert(items).values(values).getSQL()
  return getSingleRow(await queryRows<Item>(transaction, sql`${insert} returning *`))
}

export async function updateItemRow(
  transaction: Queryable,
  id: string,
  values: Partial<ItemValues>,
): Promise<Item> {
  const update = transaction.update(items).set(values).where(eq(items.id, id)).getSQL()
  return getSingleRow(await queryRows<Item>(transaction, sql`${update} returning *`))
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
