import { ALERT_GROUP_RULES, ALERT_KINDS, type AlertGroup, type AlertKind } from '@domain/alerts'
import { indexById } from '@domain/arrays'
import { addCalendarDays, countDaysBetween } from '@domain/calendarDates'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { buildSearchCondition } from '@/database/search'
import { DUE_DATE_LIMIT, type AlertSubject, type DueDateSummary } from './reminderSchedule'

export type Alert = Schemas['Alert']
export type AlertCounts = Partial<Record<AlertGroup, number>>

const SOURCES = {
  warranty: { table: 'items', dateColumn: 'warranty_end' },
  service: { table: 'service_schedules', dateColumn: 'next_due_date' },
} as const

const MUTED_PROPERTY_IDS = 'select property_id from property_preferences where muted = 1'
// The unary plus keeps SQLite on the date index.
const IS_UNMUTED = `+scope_id in (select id from properties except ${MUTED_PROPERTY_IDS})`

function buildGroupSource(group: AlertGroup, today: string): { sql: string; parameters: string[] } {
  const { kind, minDays, maxDays } = ALERT_GROUP_RULES[group]
  const { table, dateColumn } = SOURCES[kind]
  return {
    sql: `${table} where ${dateColumn} between ? and ? and ${IS_UNMUTED}`,
    parameters: [
      minDays === null ? '' : addCalendarDays(today, minDays),
      addCalendarDays(today, maxDays),
    ],
  }
}

/** Adds the names that an alert shows, and omits a row whose item is not on the device. */
async function describeRows<Row extends { id: string }>(
  database: DatabaseReader,
  kind: AlertKind,
  rows: Row[],
): Promise<(Row & AlertSubject)[]> {
  const ids = rows.map((row) => row.id)
  const schedules = kind === 'service' ? await database.listByIds('service_schedules', ids) : []
  const items = await database.listByIds(
    'items',
    kind === 'service' ? schedules.map((schedule) => schedule.item_id) : ids,
  )
  const properties = await database.listByIds('properties', [
    ...new Set(items.map((item) => item.property_id)),
  ])
  const [schedulesById, itemsById, propertiesById] = [
    indexById(schedules),
    indexById(items),
    indexById(properties),
  ]

  return rows.flatMap((row) => {
    const schedule = schedulesById.get(row.id)
    const item = itemsById.get(schedule?.item_id ?? row.id)
    const property = item && propertiesById.get(item.property_id)
    if (!item || !property) return []
    return {
      ...row,
      kind,
      title: schedule?.title ?? null,
      item_id: item.id,
      item_name: item.name,
      property_id: property.id,
      property_name: property.name,
    }
  })
}

export async function countAlerts(
  database: DatabaseReader,
  groups: readonly AlertGroup[],
  today: string,
): Promise<AlertCounts> {
  const counts: AlertCounts = {}
  for (const group of groups) {
    const { sql, parameters } = buildGroupSource(group, today)
    counts[group] = await database.queryNumber(`select count(*) from ${sql}`, parameters)
  }
  return counts
}

export function sumAlertCounts(counts: AlertCounts, groups: readonly AlertGroup[]): number {
  return groups.reduce((sum, group) => sum + (counts[group] ?? 0), 0)
}

/** The first `limit` alerts, in the order of `groups`. Expired warranties run from the most recent. */
export async function listAlerts(
  database: DatabaseReader,
  groups: readonly AlertGroup[],
  today: string,
  limit: number,
): Promise<Alert[]> {
  const alerts: Alert[] = []
  for (const group of groups) {
    const { kind } = ALERT_GROUP_RULES[group]
    const { sql, parameters } = buildGroupSource(group, today)
    const rows = await database.query<{ id: string; due_date: string }>(
      `select id, ${SOURCES[kind].dateColumn} as due_date from ${sql}
      order by due_date ${group === 'warranty_expired' ? 'desc' : 'asc'}, id limit ${limit - alerts.length}`,
      parameters,
    )
    for (const row of await describeRows(database, kind, rows)) {
      alerts.push({ ...row, group, days_remaining: countDaysBetween(today, row.due_date) })
    }
  }
  return alerts
}

/** One row for each of the nearest due dates, however many items share it. */
export async function listDueDateSummaries(
  database: DatabaseReader,
  today: string,
): Promise<DueDateSummary[]> {
  const summaries = []
  for (const kind of ALERT_KINDS) {
    const { table, dateColumn } = SOURCES[kind]
    const rows = await database.query<{ id: string; due_date: string; count: number }>(
      `select min(id) as id, ${dateColumn} as due_date, count(*) as count
      from ${table} where ${dateColumn} >= ? and ${IS_UNMUTED}
      group by ${dateColumn} order by ${dateColumn} limit ${DUE_DATE_LIMIT}`,
      [today],
    )
    summaries.push(...(await describeRows(database, kind, rows)))
  }
  return summaries
}

export async function listMutedPropertyIds(database: DatabaseReader): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    `select id from properties where id in (${MUTED_PROPERTY_IDS})`,
  )
  return rows.map((row) => row.id)
}

export async function searchProperties(
  database: DatabaseReader,
  query: string,
  limit: number,
): Promise<{ properties: Schemas['Property'][]; totalCount: number }> {
  const { sql, parameters } = buildSearchCondition('search_text', query)
  return {
    properties: await database.list(
      'properties',
      `where ${sql} order by sort_name limit ${limit}`,
      parameters,
    ),
    totalCount: await database.queryNumber('select count(*) from properties'),
  }
}
