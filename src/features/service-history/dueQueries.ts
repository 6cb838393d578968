import type { DatabaseReader } from '@/database/reader'
import { joinItems } from './queries'
import { getDuePeriod, type DuePeriod } from './rules'
import type { ItemEntry, ServiceSchedule } from './types'

export type DueCounts = Record<DuePeriod, number>

// The unary plus keeps SQLite on the date index, so that a page stops after `limit` rows.
const IS_IN_SCOPE = '+scope_id in (select id from properties where id = coalesce(?, id))'

export async function listSchedules(
  database: DatabaseReader,
  propertyId: string | null,
  limit: number,
): Promise<ItemEntry<ServiceSchedule>[]> {
  const clauses = `where ${IS_IN_SCOPE} order by next_due_date, id limit ${limit}`
  return joinItems(database, await database.list('service_schedules', clauses, [propertyId]))
}

export async function countSchedules(
  database: DatabaseReader,
  propertyId: string | null,
  today: string,
): Promise<DueCounts> {
  const rows = await database.query<{ dueDate: string; rowCount: number }>(
    `select next_due_date as dueDate, count(*) as rowCount
    from service_schedules where ${IS_IN_SCOPE} group by next_due_date`,
    [propertyId],
  )
  const counts = { overdue: 0, soon: 0, later: 0 }
  for (const { dueDate, rowCount } of rows) counts[getDuePeriod(dueDate, today)] += rowCount
  return counts
}
