import { toBaseline } from '@domain/inspections/snapshot'
import type { Baseline } from '@domain/inspections/types'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'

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
