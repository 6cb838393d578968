import { and, eq, getTableColumns, max, sql, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId, selectRows } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type {
  ServiceAttachment,
  ServiceListQuery,
  ServiceRecord,
  ServiceRecordDetail,
  ServiceSchedule,
} from './schemas'
import { serviceAttachments, serviceRecords, serviceSchedules } from './tables'

type ItemTable = typeof serviceRecords | typeof serviceSchedules

const detailColumns = {
  ...getTableColumns(serviceRecords),
  document_ids: sql<string[]>`array(
    select document_id from service_attachments
    where service_record_id = service_records.id order by updated_at, document_id
  )`,
}

function isInPage(table: ItemTable, propertyId: string, query: ServiceListQuery): SQL | undefined {
  return and(
    eq(table.property_id, propertyId),
    query.item_id ? eq(table.item_id, query.item_id) : undefined,
    isAfterCursor(table.id, query),
  )
}

export async function listRecords(
  database: Queryable,
  propertyId: string,
  query: ServiceListQuery,
): Promise<Page<ServiceRecordDetail>> {
  const rows = await database
    .select(detailColumns)
    .from(serviceRecords)
    .where(isInPage(serviceRecords, propertyId, query))
    .orderBy(serviceRecords.id)
    .limit(query.limit + 1)
  return toPage(rows, query)
}

export async function findRecord(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<ServiceRecordDetail | undefined> {
  const [record] = await database
    .select(detailColumns)
    .from(serviceRecords)
    .where(and(eq(serviceRecords.property_id, propertyId), eq(serviceRecords.id, id)))
  return record
}

export async function findLastServiceDate(
  database: Queryable,
  scheduleId: string,
): Promise<string | null> {
  const rows = await database
    .select({ date: max(serviceRecords.date) })
    .from(serviceRecords)
    .where(eq(serviceRecords.schedule_id, scheduleId))
  return getSingleRow(rows).date
}

export async function listSchedules(
  database: Queryable,
  propertyId: string,
  query: ServiceListQuery,
): Promise<Page<ServiceSchedule>> {
  const rows = await database
    .select()
    .from(serviceSchedules)
    .where(isInPage(serviceSchedules, propertyId, query))
    .orderBy(serviceSchedules.id)
    .limit(query.limit + 1)
  return toPage(rows, query)
}

export async function findSchedule(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<ServiceSchedule | undefined> {
  const [schedule] = await listServiceSchedulesByIds(database, [id])
  return schedule?.property_id === propertyId ? schedule : undefined
}

export function listServiceRecordsByIds(
  database: Queryable,
  ids: string[],
): Promise<ServiceRecord[]> {
  return selectRows(database, serviceRecords, matchesAnyId(serviceRecords.id, ids))
}

export function listServiceSchedulesByIds(
  database: Queryable,
  ids: string[],
): Promise<ServiceSchedule[]> {
  return database.select().from(serviceSchedules).where(matchesAnyId(serviceSchedules.id, ids))
}

export function listServiceAttachmentsByIds(
  database: Queryable,
  ids: string[],
): Promise<ServiceAttachment[]> {
  return database.select().from(serviceAttachments).where(matchesAnyId(serviceAttachments.id, ids))
}
