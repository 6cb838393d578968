import { addCalendarMonths } from '@domain/calendarDates'
import type { PropertyType } from '@domain/properties'
import { getLastExpiringDate } from '@domain/warranty'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import type { CurrencyTotal } from '@/lib/money'
import type { SqlValue } from '@/platform/types'

export const PROPERTY_SORT_ORDERS = ['name', 'attention', 'newest'] as const
export type PropertySortOrder = (typeof PROPERTY_SORT_ORDERS)[number]

export interface PropertyFilter {
  collection: 'all' | 'mine' | 'shared' | { groupId: string }
  type: PropertyType | null
  sortOrder: PropertySortOrder
}

export const DEFAULT_FILTER: PropertyFilter = { collection: 'all', type: null, sortOrder: 'name' }

export interface PropertyCardData {
  property: Schemas['Property']
  itemCount: number
  nextExpiringItem: Schemas['Item'] | null
  overdueSchedule: Schemas['ServiceSchedule'] | null
}

// A unary + keeps SQLite from choosing that column's index over the property's.
const NEXT_EXPIRY =
  'from items where scope_id = properties.id and warranty_end >= today order by warranty_end limit 1'
const FIRST_OVERDUE =
  'from service_schedules where scope_id = properties.id and +next_due_date < today order by +next_due_date limit 1'

const ORDER_CLAUSES: Record<PropertySortOrder, string> = {
  name: 'sort_name',
  attention: `coalesce((select next_due_date ${FIRST_OVERDUE}), (select warranty_end ${NEXT_EXPIRY}), '9999'), sort_name`,
  newest: 'created_time desc',
}

const COLLECTION_CONDITIONS = {
  all: '1',
  mine: "role = 'owner'",
  shared:
    "(role <> 'owner' or (select count(*) from memberships where scope_id = properties.id and status = 'active') > 1)",
}

function buildCondition({ collection, type }: PropertyFilter): {
  sql: string
  parameters: SqlValue[]
} {
  const { sql, parameters } =
    typeof collection === 'object'
      ? {
          sql: 'id in (select property_id from property_preferences where group_id = ?)',
          parameters: [collection.groupId],
        }
      : { sql: COLLECTION_CONDITIONS[collection], parameters: [] }
  return { sql: `${sql} and type = coalesce(?, type)`, parameters: [...parameters, type] }
}

/** The inner query applies `limit` first, so the counts are computed for those rows only. */
export async function listPropertyCards(
  database: DatabaseReader,
  filter: PropertyFilter,
  today: string,
  limit: number,
): Promise<PropertyCardData[]> {
  const condition = buildCondition(filter)
  const order = ORDER_CLAUSES[filter.sortOrder]
  const rows = await database.query<{
    record: string
    itemCount: number
    item: string | null
    schedule: string | null
  }>(
    `select record,
       (select count(*) from items where scope_id = properties.id) as itemCount,
       (select record ${NEXT_EXPIRY}) as item,
       (select record ${FIRST_OVERDUE}) as schedule
     from (
       select * from (select *, ? as today from properties) as properties
       where ${condition.sql} order by ${order} limit ?
     ) as properties
     order by ${order}`,
    [today, ...condition.parameters, limit],
  )
  return rows.map(({ record, itemCount, item, schedule }) => ({
    property: JSON.parse(record),
    itemCount,
    nextExpiringItem: JSON.parse(item ?? 'null'),
    overdueSchedule: JSON.parse(schedule ?? 'null'),
  }))
}

export interface PortfolioSummary {
  propertyCount: number
  expiringCount: number
  overdueCount: number
  draftCount: number
}

export async function summarisePortfolio(
  database: DatabaseReader,
  today: string,
): Promise<PortfolioSummary | undefined> {
  const [summary] = await database.query<PortfolioSummary>(
    `select (select count(*) from properties) as propertyCount,
       (select count(*) from items where +scope_id in (select id from properties) and warranty_end between ? and ?) as expiringCount,
       (select count(*) from service_schedules where +scope_id in (select id from properties) and next_due_date < ?) as overdueCount,
       (select count(*) from inspections where +scope_id in (select id from properties) and status = 'draft') as draftCount`,
    [today, getLastExpiringDate(today), today],
  )
  return summary
}

export function listUsedGroups(database: DatabaseReader): Promise<Schemas['Label'][]> {
  return database.list(
    'property_groups',
    'where id in (select group_id from property_preferences) order by sort_name',
  )
}

export interface PropertyTotals {
  itemCount: number
  value: CurrencyTotal[]
  /** In the 12 months up to today. */
  serviceSpend: CurrencyTotal[]
}

export async function getPropertyTotals(
  database: DatabaseReader,
  propertyId: string,
  today: string,
): Promise<PropertyTotals> {
  const [valueRows, serviceSpend] = await Promise.all([
    database.query<CurrencyTotal & { itemCount: number }>(
      `select currency, total(price_hundredths) as hundredths, count(*) as itemCount
       from items where scope_id = ? group by currency order by hundredths desc`,
      [propertyId],
    ),
    database.query<CurrencyTotal>(
      `select currency, total(cost_hundredths) as hundredths from service_records
       where scope_id = ? and date > ? and date <= ? group by currency having hundredths > 0 order by hundredths desc`,
      [propertyId, addCalendarMonths(today, -12), today],
    ),
  ])
  return {
    itemCount: valueRows.reduce((sum, row) => sum + row.itemCount, 0),
    value: valueRows
      .filter(({ hundredths }) => hundredths > 0)
      .map(({ currency, hundredths }) => ({ currency, hundredths })),
    serviceSpend,
  }
}

export type PropertyContents = Record<
  'items' | 'documents' | 'serviceRecords' | 'draftReports' | 'finalReports' | 'otherMembers',
  number
>

/** What deleting the property would remove. */
export async function countPropertyContents(
  database: DatabaseReader,
  propertyId: string,
): Promise<PropertyContents | undefined> {
  const [contents] = await database.query<PropertyContents>(
    `select (select count(*) from items where scope_id = properties.id) as items,
       (select count(*) from documents where scope_id = properties.id) as documents,
       (select count(*) from service_records where scope_id = properties.id) as serviceRecords,
       (select count(*) from inspections where scope_id = properties.id and status = 'draft') as draftReports,
       (select count(*) from inspections where scope_id = properties.id and status = 'final') as finalReports,
       (select max(count(*) - 1, 0) from memberships where scope_id = properties.id and status = 'active') as otherMembers
     from properties where id = ?`,
    [propertyId],
  )
  return contents
}

export async function listItemIdsWithReceipt(
  database: DatabaseReader,
  propertyId: string,
): Promise<string[]> {
  const rows = await database.query<{ item_id: string }>(
    `select distinct item_id from document_links join documents on documents.id = document_id
     where document_links.scope_id = ? and kind = 'receipt'`,
    [propertyId],
  )
  return rows.map((row) => row.item_id)
}
