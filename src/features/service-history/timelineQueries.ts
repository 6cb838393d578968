import type { ServiceType } from '@domain/inventory'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { joinItems, type Provider } from './queries'
import type { MonthlySpend } from './spend'
import type { ItemEntry, ServiceRecord } from './types'

export interface TimelineFilter {
  propertyId?: string
  itemId?: string
  groupId?: string
  /** Both dates are inclusive. */
  startDate?: string
  endDate?: string
  type?: ServiceType
  providerKey?: string
}

// A unary plus stops SQLite from choosing an index for that condition. It then reads in date order
// and stops at the limit, instead of sorting the records of many properties.
const CONDITIONS: [field: keyof TimelineFilter, sql: string][] = [
  ['propertyId', 'scope_id = ?'],
  ['itemId', 'item_id = ?'],
  ['groupId', '+scope_id in (select property_id from property_preferences where group_id = ?)'],
  ['startDate', 'date >= ?'],
  ['endDate', 'date <= ?'],
  ['type', 'type = ?'],
  ['providerKey', 'provider_key = ?'],
]

function buildWhereClause(filter: TimelineFilter): { sql: string; parameters: string[] } {
  const conditions = ['+scope_id in (select id from properties)']
  const parameters = []
  for (const [field, sql] of CONDITIONS) {
    const value = filter[field]
    if (!value) continue
    conditions.push(sql)
    parameters.push(value)
  }
  return { sql: `where ${conditions.join(' and ')}`, parameters }
}

export async function listTimeline(
  database: DatabaseReader,
  filter: TimelineFilter,
  limit: number,
): Promise<ItemEntry<ServiceRecord>[]> {
  const { sql, parameters } = buildWhereClause(filter)
  const clauses = `${sql} order by date desc, id desc limit ${limit}`
  return joinItems(database, await database.list('service_records', clauses, parameters))
}

/** Oldest month first. */
export function listMonthlySpend(
  database: DatabaseReader,
  filter: TimelineFilter,
): Promise<MonthlySpend[]> {
  const { sql, parameters } = buildWhereClause(filter)
  return database.query(
    `select month, currency, type,
      count(*) as recordCount, total(cost_hundredths) as hundredths
    from service_records ${sql} group by month, currency, type order by month`,
    parameters,
  )
}

export function listTimelineProviders(
  database: DatabaseReader,
  filter: TimelineFilter,
): Promise<Provider[]> {
  const { sql, parameters } = buildWhereClause(filter)
  return database.query(
    `select provider_key as key, provider as name, max(date) as lastDate
    from service_records ${sql} and provider_key is not null group by provider_key order by provider_key`,
    parameters,
  )
}

export function listGroups(database: DatabaseReader): Promise<Schemas['Label'][]> {
  return database.list('property_groups', 'order by sort_name')
}

export async function hasTimelineRecords(
  database: DatabaseReader,
  filter: TimelineFilter,
): Promise<boolean> {
  const { sql, parameters } = buildWhereClause(filter)
  return (
    (await database.queryNumber(
      `select exists (select 1 from service_records ${sql})`,
      parameters,
    )) === 1
  )
}
