import { buildSnapshot, parseSnapshot, toBaseline } from '@domain/inspections/snapshot'
import type { Baseline, Snapshot } from '@domain/inspections/types'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { createId } from '@/lib/ids'

export interface DraftRows {
  rooms: Schemas['InspectionRoom'][]
  entries: Schemas['InspectionEntry'][]
  checks: Schemas['InspectionCheck'][]
  photos: Schemas['InspectionPhoto'][]
}

/** `buildOutline` accepts it as it is. */
export interface Draft extends DraftRows {
  inspection: Schemas['Inspection']
  baseline: Baseline | null
}

/** The final report `inspectionId` as the earlier side of a comparison. */
export async function loadBaseline(
  database: DatabaseReader,
  inspectionId: string | null,
): Promise<Baseline | null> {
  const signedText = inspectionId && (await database.find('inspection_snapshots', inspectionId))
  return signedText ? toBaseline(signedText) : null
}

/** In id order, so that a row keeps its index, and with it its identity, across live results. */
export async function loadDraftRows(
  database: DatabaseReader,
  inspectionId: string,
): Promise<DraftRows> {
  const clauses = 'where inspection_id = ? order by id'
  const [rooms, entries, checks, photos] = await Promise.all([
    database.list('inspection_rooms', clauses, [inspectionId]),
    database.list('inspection_entries', clauses, [inspectionId]),
    database.list('inspection_checks', clauses, [inspectionId]),
    database.list('inspection_photos', clauses, [inspectionId]),
  ])
  return { rooms, entries, checks, photos }
}

/** Null when the inspection does not exist. */
export async function loadDraft(
  database: DatabaseReader,
  inspectionId: string,
): Promise<Draft | null> {
  const inspection = await database.find('inspections', inspectionId)
  if (!inspection) return null
  const [rows, baseline] = await Promise.all([
    loadDraftRows(database, inspectionId),
    loadBaseline(database, inspection.baseline_id),
  ])
  return { inspection, ...rows, baseline }
}

export interface ReportRecord {
  inspection: Schemas['Inspection']
  /** The signed snapshot of a final report, or the present state of a draft. */
  snapshot: Snapshot
  contentHash: string | null
  canEdit: boolean
}

/** Null when it was removed, and undefined while a pull has yet to bring a final report's text. */
export async function loadReportRecord(
  database: DatabaseReader,
  inspectionId: string,
): Promise<ReportRecord | null | undefined> {
  const inspection = await database.find('inspections', inspectionId)
  const property = inspection && (await database.find('properties', inspection.property_id))
  if (!inspection || !property) return null
  const canEdit = property.permissions.includes('edit_records')

  if (inspection.status === 'final') {
    const signedText = await database.find('inspection_snapshots', inspectionId)
    if (!signedText) return undefined
    const snapshot = parseSnapshot(signedText.content)
    return { inspection, snapshot, contentHash: signedText.content_hash, canEdit }
  }
  const content = await loadDraftRows(database, inspectionId)
  const baseline = await loadBaseline(database, inspection.baseline_id)
  const snapshot = buildSnapshot({ inspection, property, content, baseline }, createId)
  return { inspection, snapshot, contentHash: null, canEdit }
}

export interface RelatedReports {
  superseded: Schemas['Inspection'] | null
  baseline: Schemas['Inspection'] | null
  corrections: Schemas['Inspection'][]
  comparisons: Schemas['Inspection'][]
}

export async function loadRelatedReports(
  database: DatabaseReader,
  { id, property_id, supersedes_id, baseline_id }: Schemas['Inspection'],
): Promise<RelatedReports> {
  const inspections = await database.list('inspections', 'where scope_id = ? order by id', [
    property_id,
  ])
  return {
    superseded: inspections.find((other) => other.id === supersedes_id) ?? null,
    baseline: inspections.find((other) => other.id === baseline_id) ?? null,
    corrections: inspections.filter((other) => other.supersedes_id === id),
    comparisons: inspections.filter((other) => other.baseline_id === id),
  }
}

/** Snapshots that were signed second. They belong to the correction, and show on both reports. */
export function listSecondSnapshots(
  database: DatabaseReader,
  inspectionId: string,
): Promise<Schemas['InspectionSnapshot'][]> {
  return database.list(
    'inspection_snapshots',
    `where id <> inspection_id
       and inspection_id in (select id from inspections where id = ? or supersedes_id = ?)
     order by id`,
    [inspectionId, inspectionId],
  )
}
