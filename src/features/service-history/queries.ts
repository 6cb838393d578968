import { indexById } from '@domain/arrays'
import { getNextDueDate } from '@domain/serviceSchedules'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import type { Item, ItemEntry, LoggedWork, Property, ServiceRecord, ServiceSchedule } from './types'

export interface Provider {
  key: string
  name: string
}

export interface ItemServices {
  item: Item
  property: Property
  /** Soonest first. */
  schedules: ServiceSchedule[]
}

const NEWEST_FIRST = 'order by date desc, id desc'

/** Omits a row whose item or property is not on the device. */
export async function joinItems<Row extends { item_id: string; property_id: string }>(
  database: DatabaseReader,
  rows: Row[],
): Promise<ItemEntry<Row>[]> {
  const [items, properties] = await Promise.all([
    database.listByIds('items', [...new Set(rows.map((row) => row.item_id))]),
    database.listByIds('properties', [...new Set(rows.map((row) => row.property_id))]),
  ])
  const itemsById = indexById(items)
  const propertiesById = indexById(properties)
  return rows.flatMap((row) => {
    const item = itemsById.get(row.item_id)
    const property = propertiesById.get(row.property_id)
    return item && property ? [{ row, item, property }] : []
  })
}

export async function findItemServices(
  database: DatabaseReader,
  itemId: string,
): Promise<ItemServices | null> {
  const item = await database.find('items', itemId)
  const property = item && (await database.find('properties', item.property_id))
  if (!item || !property) return null
  const schedules = await database.list(
    'service_schedules',
    'where item_id = ? order by next_due_date, id',
    [itemId],
  )
  return { item, property, schedules }
}

export function listItemRecords(
  database: DatabaseReader,
  itemId: string,
): Promise<ServiceRecord[]> {
  return database.list('service_records', `where item_id = ? ${NEWEST_FIRST}`, [itemId])
}

export interface RecordDetail extends ItemServices {
  record: ServiceRecord
  documents: Schemas['Document'][]
}

export async function findRecordDetail(
  database: DatabaseReader,
  id: string,
): Promise<RecordDetail | null> {
  const record = await database.find('service_records', id)
  const services = record && (await findItemServices(database, record.item_id))
  if (!record || !services) return null
  const documents = await database.list(
    'documents',
    'where id in (select document_id from service_attachments where service_record_id = ?) order by id',
    [id],
  )
  return { ...services, record, documents }
}

export interface ScheduleDetail extends ItemServices {
  schedule: ServiceSchedule
  /** Newest first. */
  records: ServiceRecord[]
}

export async function findScheduleDetail(
  database: DatabaseReader,
  id: string,
): Promise<ScheduleDetail | null> {
  const schedule = await database.find('service_schedules', id)
  const services = schedule && (await findItemServices(database, schedule.item_id))
  if (!schedule || !services) return null
  const records = await database.list('service_records', `where schedule_id = ? ${NEWEST_FIRST}`, [
    id,
  ])
  return { ...services, schedule, records }
}

export async function findLastServiceDate(
  database: DatabaseReader,
  scheduleId: string,
  excludedRecordId = '',
): Promise<string | null> {
  const [row] = await database.query<{ date: string }>(
    'select date from service_records where schedule_id = ? and id != ? order by date desc limit 1',
    [scheduleId, excludedRecordId],
  )
  return row?.date ?? null
}

/** The due date of `scheduleId` once the record `recordId` equals `work`, or is deleted if that is null. */
export async function predictNextDueDate(
  database: DatabaseReader,
  scheduleId: string | null,
  recordId: string,
  work: LoggedWork | null,
): Promise<string | null> {
  const schedule = scheduleId && (await database.find('service_schedules', scheduleId))
  if (!schedule) return null
  const otherDate = await findLastServiceDate(database, schedule.id, recordId)
  const isLatest = work?.schedule_id === schedule.id && work.date > (otherDate ?? '')
  return getNextDueDate(schedule, isLatest ? work.date : otherDate)
}

/**
 * Those that worked on this item first, then the most recently used. With `max`, SQLite takes
 * `provider` from that latest record.
 */
export function listProviders(database: DatabaseReader, itemId: string): Promise<Provider[]> {
  return database.query(
    `select provider_key as key, provider as name, max(date) as lastDate
    from service_records where provider_key is not null group by provider_key
    order by provider_key in (
      select provider_key from service_records where item_id = ? and provider_key is not null
    ) desc, lastDate desc`,
    [itemId],
  )
}

export function listPropertyItems(database: DatabaseReader, propertyId: string): Promise<Item[]> {
  return database.list('items', 'where scope_id = ? order by sort_name', [propertyId])
}
