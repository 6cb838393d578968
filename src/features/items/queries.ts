import { groupBy } from '@domain/arrays'
import { getLastExpiringDate, type WarrantyStatus } from '@domain/warranty'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { buildSearchCondition } from '@/database/search'

type Item = Schemas['Item']
type Condition = { sql: string; parameters: string[] }

export const ITEM_GROUPINGS = ['room', 'category'] as const
export type ItemGrouping = (typeof ITEM_GROUPINGS)[number]

export interface ItemFilter {
  propertyId: string
  status: WarrantyStatus | null
  searchText: string
  today: string
}

/** A section's heading, or one of its items. */
export type ItemListEntry =
  | { type: 'section'; key: string; name: string | null; itemCount: number }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean }

export interface ItemList {
  entries: ItemListEntry[]
  loadedItemCount: number
}

/**
 * The SQL form of `getWarrantyStatus`. The unary `+` keeps SQLite on the index that is in list
 * order; with the index on `warranty_end` it would read and sort every match.
 */
function buildStatusCondition({ status, today }: ItemFilter): Condition {
  const lastExpiringDate = getLastExpiringDate(today)
  switch (status) {
    case 'active':
      return { sql: '+warranty_end > ?', parameters: [lastExpiringDate] }
    case 'expiring':
      return { sql: '+warranty_end between ? and ?', parameters: [today, lastExpiringDate] }
    case 'expired':
      return { sql: '+warranty_end < ?', parameters: [today] }
    case 'lifetime':
      return { sql: 'has_lifetime_warranty = 1', parameters: [] }
    case 'none':
      return { sql: '+warranty_end is null and has_lifetime_warranty = 0', parameters: [] }
    case null:
      return { sql: '1', parameters: [] }
  }
}

function buildFilterCondition(filter: ItemFilter): Condition {
  const status = buildStatusCondition(filter)
  const search = buildSearchCondition('search_text', filter.searchText)
  return {
    sql: `scope_id = ? and ${status.sql} and ${search.sql}`,
    parameters: [filter.propertyId, ...status.parameters, ...search.parameters],
  }
}

/** The first `limit` matching items, under headings that count each whole section. */
export async function listItemEntries(
  database: DatabaseReader,
  filter: ItemFilter,
  grouping: ItemGrouping,
  limit: number,
): Promise<ItemList> {
  const { sql, parameters } = buildFilterCondition(filter)
  const keyColumn = `${grouping}_key`
  const rows = await database.query<{ sectionKey: string; record: string }>(
    `select ${keyColumn} as sectionKey, record from items
     where ${sql} order by ${keyColumn}, sort_name limit ?`,
    [...parameters, limit],
  )
  const rowsBySection = groupBy(rows, (row) => row.sectionKey)
  // Only the last section can continue past the limit.
  const lastKey = rows.at(-1)?.sectionKey ?? ''
  const lastSectionCount = await database.queryNumber(
    `select count(*) from items where ${sql} and ${keyColumn} = ?`,
    [...parameters, lastKey],
  )

  const entries = [...rowsBySection].flatMap(([key, sectionRows]): ItemListEntry[] => {
    const items = sectionRows.map((row): Item => JSON.parse(row.record))
    const itemCount = key === lastKey ? lastSectionCount : items.length
    const name = (grouping === 'room' ? items[0]?.room : items[0]?.category_name)?.trim() || null
    return [
      { type: 'section', key, name, itemCount },
      ...items.map((item, index) => ({
        type: 'item' as const,
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === itemCount - 1,
      })),
    ]
  })
  return { entries, loadedItemCount: rows.length }
}

export async function listItemIds(database: DatabaseReader, filter: ItemFilter): Promise<string[]> {
  const { sql, parameters } = buildFilterCondition(filter)
  const rows = await database.query<{ id: string }>(`select id from items where ${sql}`, parameters)
  return rows.map(({ id }) => id)
}

/** Stops counting at `maxCount`, so it takes the same time in a property of any size. */
export function countItemsUpTo(
  database: DatabaseReader,
  propertyId: string,
  maxCount: number,
): Promise<number> {
  return database.queryNumber(
    'select count(*) from (select 1 from items where scope_id = ? limit ?)',
    [propertyId, maxCount],
  )
}

export function listRooms(
  database: DatabaseReader,
  propertyId: string,
): Promise<{ name: string; itemCount: number }[]> {
  return database.query(
    `select min(room) as name, count(*) as itemCount from items
     where scope_id = ? and trim(room) <> '' group by room_key order by room_key`,
    [propertyId],
  )
}
