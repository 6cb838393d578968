import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { AllowedMimeType } from '@domain/limits'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import { documents } from '@/modules/documents/tables'
import { files } from '@/modules/files/tables'
import { inspectionFiles, inspections } from '@/modules/inspections/tables'
import type { Item } from '@/modules/items/schemas'
import { items } from '@/modules/items/tables'
import { isActiveMembershipOf } from '@/modules/members/repository'
import { memberships } from '@/modules/members/tables'
import { properties } from '@/modules/properties/tables'
import { scans } from '@/modules/scans/tables'
import { serviceRecords, serviceSchedules } from '@/modules/services/tables'
import type { ExportSummary } from './schemas'

export type PropertyRow = typeof properties.$inferSelect & { role: string }
export type ItemRow = Omit<Item, 'created_at' | 'updated_at'> & { property_name: string }
type ItemNames = { property_name: string; item_name: string; item_serial: string | null }
export type ServiceRecordRow = typeof serviceRecords.$inferSelect & ItemNames
export type ScheduleRow = typeof serviceSchedules.$inferSelect & { item_name: string }
export type DocumentRow = typeof documents.$inferSelect & { item_names: string | null }

/** The user's properties, or only `propertyId` when it is given. */
export function listExportedProperties(
  database: Queryable,
  userId: string,
  propertyId: string | undefined,
): Promise<PropertyRow[]> {
  return database
    .select({ ...getTableColumns(properties), role: memberships.role })
    .from(properties)
    .innerJoin(memberships, eq(memberships.property_id, properties.id))
    .where(
      and(isActiveMembershipOf(userId), propertyId ? eq(properties.id, propertyId) : undefined),
    )
    .orderBy(properties.name, properties.id)
}

export async function listItemRows(database: Queryable, propertyIds: string[]): Promise<ItemRow[]> {
  const { rows } = await database.execute<ItemRow>(sql`
    select items.*, properties.name as property_name
    from items join properties on properties.id = items.property_id
    where ${matchesAnyId(items.property_id, propertyIds)}
    order by properties.name, properties.id, items.room, items.name, items.id
  `)
  return rows
}

export async function listServiceRecordRows(
  database: Queryable,
  propertyIds: string[],
): Promise<ServiceRecordRow[]> {
  const { rows } = await database.execute<ServiceRecordRow>(sql`
    select service_records.*, properties.name as property_name, items.name as item_name,
      items.serial as item_serial
    from service_records
      join items on items.id = service_records.item_id
      join properties on properties.id = service_records.property_id
    where ${matchesAnyId(serviceRecords.property_id, propertyIds)}
    order by service_records.date desc, service_records.id
  `)
  return rows
}

export function listScheduleRows(database: Queryable, propertyId: string): Promise<ScheduleRow[]> {
  return database
    .select({ ...getTableColumns(serviceSchedules), item_name: items.name })
    .from(serviceSchedules)
    .innerJoin(items, eq(items.id, serviceSchedules.item_id))
    .where(eq(serviceSchedules.property_id, propertyId))
    .orderBy(serviceSchedules.next_due_date, serviceSchedules.id)
}

export function listDocumentRows(database: Queryable, propertyId: string): Promise<DocumentRow[]> {
  const itemNames = sql<string | null>`(
    select string_agg(items.name, ', ' order by items.name)
    from document_links join items on items.id = document_links.item_id
    where document_links.document_id = documents.id
  )`
  return database
    .select({ ...getTableColumns(documents), item_names: itemNames })
    .from(documents)
    .where(eq(documents.property_id, propertyId))
    .orderBy(documents.created_at, documents.id)
}

export async function listInspectionIds(
  database: Queryable,
  propertyId: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: inspections.id })
    .from(inspections)
    .where(eq(inspections.property_id, propertyId))
    .orderBy(inspections.date, inspections.created_at, inspections.id)
  return rows.map(({ id }) => id)
}

export function listScanRows(
  database: Queryable,
  userId: string,
): Promise<(typeof scans.$inferSelect)[]> {
  return database.select().from(scans).where(eq(scans.user_id, userId)).orderBy(scans.created_at)
}

export async function loadMimeTypes(
  database: Queryable,
  storageKeys: string[],
): Promise<Map<string, AllowedMimeType>> {
  const rows = await database
    .select({ id: files.id, mime: files.mime })
    .from(files)
    .where(matchesAnyId(files.id, storageKeys))
  return new Map(rows.map(({ id, mime }) => [id, mime]))
}

/** `scanUserId` is set for a whole account, whose archive also holds the unsaved scans. */
export async function summariseExport(
  database: Queryable,
  propertyIds: string[],
  scanUserId: string | null,
): Promise<ExportSummary> {
  const { rows } = await database.execute<ExportSummary>(sql`
    select
      (select count(*)::int from items where ${matchesAnyId(items.property_id, propertyIds)}) as item_count,
      (select count(*)::int from service_records where ${matchesAnyId(serviceRecords.property_id, propertyIds)}) as service_record_count,
      count(*)::int as file_count,
      coalesce(sum(size_bytes), 0)::float8 as file_bytes
    from files join (
      select cover_key as id from properties where ${matchesAnyId(properties.id, propertyIds)}
      union all select photo_key from items where ${matchesAnyId(items.property_id, propertyIds)}
      union all select storage_key from documents where ${matchesAnyId(documents.property_id, propertyIds)}
      union all select pdf_key from inspections where ${matchesAnyId(inspections.property_id, propertyIds)}
      union all select storage_key from inspection_files where ${matchesAnyId(inspectionFiles.property_id, propertyIds)}
      union all select storage_key from scans where user_id = ${scanUserId}
    ) as exported_files using (id)
  `)
  return getSingleRow(rows)
}
