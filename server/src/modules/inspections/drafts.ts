import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { repairContent } from '@domain/inspections/repair'
import { pickContent, pickDetails } from '@domain/inspections/rows'
import { parseSnapshot } from '@domain/inspections/snapshot'
import type { ReportDetails, Snapshot } from '@domain/inspections/types'
import type { Queryable } from '@/database/connection'
import type { WriteContext } from '@/modules/writes/transaction'
import {
  assignEditTime,
  loadContent,
  NO_CONTENT,
  replaceUnstorableCharacters,
  saveContent,
  unlinkUnknownItems,
  type TimedContent,
} from './contentRepository'
import {
  findLateEditsCorrection,
  getSnapshotRow,
  insertInspection,
  updateInspectionRow,
} from './repository'
import type { InspectionRow } from './tables'

/** The editable state of a report, in memory. */
export interface Draft extends TimedContent {
  details: ReportDetails
  detailsEditTime: string
}

/** Where edits go. If `inspection` is final, saving creates its correction. */
export interface EditTarget {
  inspection: InspectionRow
  stored: Draft
}

/** A signed value is safe in its snapshot, so any late edit of it wins, however old. */
const SIGNED_EDIT_TIME = new Date(0).toISOString()

export function toSignedDraft(snapshot: Snapshot): Draft {
  return {
    ...assignEditTime(pickContent(snapshot), SIGNED_EDIT_TIME),
    details: pickDetails(snapshot),
    detailsEditTime: SIGNED_EDIT_TIME,
  }
}

function toStorableDetails({ details }: Draft): ReportDetails {
  return JSON.parse(JSON.stringify(details, replaceUnstorableCharacters))
}

export function copyDraft(draft: Draft): Draft {
  return { ...draft, editTimes: new Map(draft.editTimes) }
}

export function haveEqualValues(a: Draft, b: Draft): boolean {
  return (
    isDeepStrictEqual(a.details, b.details) &&
    isDeepStrictEqual(pickContent(a.content), pickContent(b.content))
  )
}

export async function loadDraft(database: Queryable, inspection: InspectionRow): Promise<Draft> {
  return {
    ...(await loadContent(database, inspection.id)),
    details: pickDetails(inspection),
    detailsEditTime: inspection.updated_at,
  }
}

/** The draft itself; for a final report, the last of its chain of late-edit corrections. */
export async function loadEditTarget(
  database: Queryable,
  inspection: InspectionRow,
): Promise<EditTarget> {
  if (inspection.status === 'draft') {
    return { inspection, stored: await loadDraft(database, inspection) }
  }
  const correction = await findLateEditsCorrection(database, inspection.id)
  if (correction) return loadEditTarget(database, correction)
  const { content } = await getSnapshotRow(database, inspection.id)
  return { inspection, stored: toSignedDraft(parseSnapshot(content)) }
}

/** The correction keeps the signed rows' ids, so that edits still on their way apply to it. */
function insertCorrection(
  { transaction, user, now }: WriteContext,
  superseded: InspectionRow,
  draft: Draft,
): Promise<InspectionRow> {
  return insertInspection(transaction, {
    ...toStorableDetails(draft),
    id: randomUUID(),
    property_id: superseded.property_id,
    baseline_id: superseded.baseline_id,
    supersedes_id: superseded.id,
    holds_late_edits: true,
    created_by: user.id,
    created_at: now,
    // `now` would make a late edit of the details stale, although nobody else changed them.
    updated_at:
      draft.detailsEditTime === SIGNED_EDIT_TIME ? superseded.created_at : draft.detailsEditTime,
  })
}

/** Returns the draft inspection that now holds `draft`. */
export async function saveDraft(
  context: WriteContext,
  { inspection, stored }: EditTarget,
  draft: Draft,
): Promise<InspectionRow> {
  const { transaction } = context
  const repairedContent = repairContent(draft.content, randomUUID)
  const content = await unlinkUnknownItems(transaction, inspection.property_id, repairedContent)
  const next = { content, editTimes: draft.editTimes }

  if (inspection.status === 'final') {
    const correction = await insertCorrection(context, inspection, draft)
    await saveContent(transaction, correction, NO_CONTENT, next)
    return correction
  }
  await saveContent(transaction, inspection, stored, next)
  if (draft.details === stored.details) return inspection
  const values = { ...toStorableDetails(draft), updated_at: draft.detailsEditTime }
  return updateInspectionRow(transaction, inspection.id, values)
}
