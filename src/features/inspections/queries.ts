import { CONTENT_TABLES } from '@domain/inspections/enums'
import type { Photo } from '@domain/inspections/types'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { listUnsentIds } from '@/sync/queries'

export interface InspectionListItem {
  inspection: Schemas['Inspection']
  propertyName: string
  /** Both counts are 0 for a final report, which has no rows. */
  entryCount: number
  checkedCount: number
  isSuperseded: boolean
  isUnsent: boolean
}

interface InspectionListRow {
  record: string
  property_record: string
  entry_count: number
  checked_count: number
  is_superseded: number
}

const IS_SUPERSEDED = `exists (select 1 from inspections corrections
  where corrections.supersedes_id = inspections.id and corrections.status = 'final')`
const NEWEST_FIRST = 'inspections.date desc, inspections.created_time desc'

/** One property's inspections, drafts first; or with a null `propertyId`, every property's drafts. */
export async function listInspections(
  database: DatabaseReader,
  propertyId: string | null,
  limit: number,
): Promise<InspectionListItem[]> {
  const entries = 'inspection_entries where inspection_id = inspections.id'
  const rows = await database.query<InspectionListRow>(
    `select inspections.record, properties.record as property_record,
       (select count(is_checked) from ${entries}) as entry_count,
       (select total(is_checked) from ${entries}) as checked_count,
       ${IS_SUPERSEDED} as is_superseded
     from inspections join properties on properties.id = inspections.scope_id
     where inspections.${propertyId ? 'scope_id' : 'status'} = ?
     order by inspections.status, ${NEWEST_FIRST} limit ?`,
    [propertyId ?? 'draft', limit],
  )
  const unsentIds = new Set(await listUnsentIds(database, 'inspections'))
  return rows.map((row) => {
    const inspection: Schemas['Inspection'] = JSON.parse(row.record)
    const property: Schemas['Property'] = JSON.parse(row.property_record)
    return {
      inspection,
      propertyName: property.name,
      entryCount: row.entry_count,
      checkedCount: row.checked_count,
      isSuperseded: row.is_superseded === 1,
      isUnsent: unsentIds.has(inspection.id),
    }
  })
}

export function listFinalReports(
  database: DatabaseReader,
  propertyId: string,
): Promise<Schemas['Inspection'][]> {
  return database.list(
    'inspections',
    `where scope_id = ? and status = 'final' order by ${NEWEST_FIRST}`,
    [propertyId],
  )
}

export function listTemplates(database: DatabaseReader): Promise<Schemas['ReportTemplate'][]> {
  return database.list('report_templates', 'order by sort_name')
}

export function listItems(
  database: DatabaseReader,
  propertyId: string,
): Promise<Schemas['Item'][]> {
  return database.list('items', 'where scope_id = ? order by sort_name', [propertyId])
}

export function listPhotos(
  database: DatabaseReader,
  inspectionId: string,
  parentId: string,
): Promise<Photo[]> {
  return database.list(
    'inspection_photos',
    'where parent_id = ? and inspection_id = ? order by position, id',
    [parentId, inspectionId],
  )
}

/** When a draft's rooms, entries, checks or photos were last edited; null when it has none. */
export async function getLastEditTime(
  database: DatabaseReader,
  inspectionId: string,
): Promise<string | null> {
  const selections = CONTENT_TABLES.map(
    (table) => `select edit_time from ${table} where inspection_id = ?`,
  )
  const [row] = await database.query<{ edit_time: string | null }>(
    `select max(edit_time) as edit_time from (${selections.join(' union all ')})`,
    CONTENT_TABLES.map(() => inspectionId),
  )
  return row?.edit_time ?? null
}
