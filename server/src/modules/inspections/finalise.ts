import { createHash, randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { indexById, listRows, pickDetails } from '@domain/inspections/rows'
import { listStorageKeys, parseSnapshot, toBaseline } from '@domain/inspections/snapshot'
import { countReport } from '@domain/inspections/summary'
import type { PositionedRow, Snapshot } from '@domain/inspections/types'
import { ApiError, createInvalidReferenceError } from '@/http/apiError'
import { authoriseFileReferences } from '@/modules/files/access'
import { clampEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { assertFinal, authoriseInspectionWrite } from './access'
import { NO_CONTENT, saveContent, unlinkUnknownItems } from './contentRepository'
import { Snapshot as SnapshotSchema } from './contentSchemas'
import {
  haveEqualValues,
  loadDraft,
  loadEditTarget,
  saveDraft,
  toSignedDraft,
  type Draft,
} from './drafts'
import {
  addFileReferences,
  findSnapshotByHash,
  getSnapshotRow,
  insertSnapshot,
  updateInspectionRow,
} from './repository'
import type { FinaliseRequest, InspectionSnapshot, PdfRequest } from './schemas'
import type { InspectionRow } from './tables'
import {
  assertConsistentContent,
  assertPhotoFile,
  loadReadableFiles,
  parseValue,
} from './validation'

interface Submission {
  snapshot: Snapshot
  storageKeys: string[]
  row: Omit<InspectionSnapshot, 'id' | 'inspection_id'>
}

function parseSnapshotText(text: string): Snapshot {
  // A lone surrogate has no UTF-8 form, so the text could be neither hashed nor stored unchanged.
  if (/\p{Surrogate}/u.test(text)) {
    throw new ApiError(400, 'validation_failed', 'snapshot contains a lone surrogate')
  }
  let value: unknown
  try {
    value = JSON.parse(text)
  } catch {
    throw new ApiError(400, 'validation_failed', 'snapshot is not JSON text')
  }
  return parseValue(SnapshotSchema, value, 'snapshot')
}

/** The earlier values in a comparison must be those of a snapshot that the server holds. */
async function assertBaseline(
  { transaction }: WriteContext,
  { baseline, property }: Snapshot,
): Promise<void> {
  if (!baseline) return
  const signedText = await findSnapshotByHash(transaction, property.id, baseline.content_hash)
  if (!signedText || !isDeepStrictEqual(toBaseline(signedText), baseline)) {
    throw createInvalidReferenceError('baseline', baseline.id)
  }
}

/** Returns the storage keys to retain. A cover photo that has since been replaced is left out. */
async function validateSnapshot(
  context: WriteContext,
  inspection: InspectionRow,
  snapshot: Snapshot,
): Promise<string[]> {
  if (snapshot.id !== inspection.id || snapshot.property.id !== inspection.property_id) {
    const message = `snapshot must have id ${inspection.id} and property.id ${inspection.property_id}`
    throw new ApiError(400, 'validation_failed', message)
  }
  assertConsistentContent(snapshot)
  await assertBaseline(context, snapshot)
  const readableFiles = await loadReadableFiles(context, listStorageKeys(snapshot))
  for (const photo of snapshot.photos) assertPhotoFile(photo, readableFiles)
  return [...readableFiles.keys()]
}

/** `base`, with the rows and details in which `edited` differs from `signed`. */
function overlayEdits(base: Draft, edited: Draft, signed: Draft): Draft {
  const signedRows = indexById(listRows(signed.content))
  const isEdited = (row: PositionedRow): boolean => !isDeepStrictEqual(row, signedRows.get(row.id))
  const overlayRows = <Row extends PositionedRow>(baseRows: Row[], editedRows: Row[]): Row[] => [
    ...indexById([...baseRows, ...editedRows.filter(isEdited)]).values(),
  ]
  const editedIds = new Set(
    listRows(edited.content)
      .filter(isEdited)
      .map(({ id }) => id),
  )
  const hasEditedDetails = !isDeepStrictEqual(edited.details, signed.details)
  const { details, detailsEditTime } = hasEditedDetails ? edited : base
  return {
    details,
    detailsEditTime,
    content: {
      rooms: overlayRows(base.content.rooms, edited.content.rooms),
      entries: overlayRows(base.content.entries, edited.content.entries),
      checks: overlayRows(base.content.checks, edited.content.checks),
      photos: overlayRows(base.content.photos, edited.content.photos),
    },
    editTimes: new Map([
      ...base.editTimes,
      ...[...edited.editTimes].filter(([id]) => editedIds.has(id)),
    ]),
  }
}

async function recordSnapshot(
  context: WriteContext,
  draftInspection: InspectionRow,
  { snapshot, storageKeys, row }: Submission,
): Promise<InspectionRow> {
  const { transaction, user, now } = context
  const { id, property_id } = draftInspection
  const stored = await loadDraft(transaction, draftInspection)
  await saveContent(transaction, draftInspection, stored, NO_CONTENT)
  await insertSnapshot(transaction, { ...row, id, inspection_id: id })
  await addFileReferences(transaction, draftInspection, storageKeys, { isSigned: true })
  const inspection = await updateInspectionRow(transaction, id, {
    ...pickDetails(snapshot),
    status: 'final',
    signed_name: row.signed_name,
    finalised_at: clampEditTime(snapshot.finalised_at ?? undefined, now),
    finalised_by: user.id,
    received_at: now,
    content_hash: row.content_hash,
    counts: countReport(snapshot),
    updated_at: now,
  })

  const linkedContent = await unlinkUnknownItems(transaction, property_id, snapshot)
  const signed = toSignedDraft({ ...snapshot, ...linkedContent })
  const merged = overlayEdits(signed, stored, signed)
  if (!haveEqualValues(merged, signed)) {
    await saveDraft(context, { inspection, stored: signed }, merged)
  }
  return inspection
}

/** Keeps the text with its signatures, and its differing rows, in the correction draft. */
async function keepSecondSnapshot(
  context: WriteContext,
  inspection: InspectionRow,
  { snapshot, storageKeys, row }: Submission,
): Promise<void> {
  const { transaction, now } = context
  const recorded = parseSnapshot((await getSnapshotRow(transaction, inspection.id)).content)
  const target = await loadEditTarget(transaction, inspection)
  const edited = { ...toSignedDraft(snapshot), detailsEditTime: now }
  const merged = overlayEdits(target.stored, edited, toSignedDraft(recorded))
  const correction = await saveDraft(context, target, merged)
  await insertSnapshot(transaction, { ...row, id: randomUUID(), inspection_id: correction.id })
  await addFileReferences(transaction, correction, storageKeys, { isSigned: false })
}

export async function finaliseInspection(
  context: WriteContext,
  id: string,
  { signed_name, snapshot: content }: FinaliseRequest,
): Promise<InspectionRow> {
  const inspection = await authoriseInspectionWrite(context, id)
  const { property_id } = inspection
  const snapshot = parseSnapshotText(content)
  const storageKeys = await validateSnapshot(context, inspection, snapshot)
  const content_hash = createHash('sha256').update(content).digest('hex')
  const row = { property_id, content, content_hash, signed_name, received_at: context.now }
  const submission = { snapshot, storageKeys, row }

  if (inspection.status === 'draft') return recordSnapshot(context, inspection, submission)
  const isRepeat = await findSnapshotByHash(context.transaction, property_id, content_hash)
  if (!isRepeat) await keepSecondSnapshot(context, inspection, submission)
  return inspection
}

export async function recordPdf(
  context: WriteContext,
  id: string,
  { storage_key, content_hash }: PdfRequest,
): Promise<InspectionRow> {
  const inspection = await authoriseInspectionWrite(context, id)
  assertFinal(inspection)
  // The PDF of a snapshot that arrived second can be printed again from that snapshot.
  const isOfAnotherSnapshot = content_hash && content_hash !== inspection.content_hash
  if (isOfAnotherSnapshot || inspection.pdf_key === storage_key) return inspection

  if (inspection.finalised_by && inspection.finalised_by !== context.user.id) {
    throw new ApiError(403, 'forbidden', `Only the finaliser of inspection ${id} records its PDF`)
  }
  if (inspection.pdf_key) {
    throw new ApiError(409, 'inspection_final', `Inspection ${id} already has a PDF on record`)
  }
  const file = (await authoriseFileReferences(context, [storage_key])).get(storage_key)
  if (file?.mime !== 'application/pdf') {
    throw new ApiError(415, 'unsupported_file_type', `File ${storage_key} is not a PDF`)
  }
  return updateInspectionRow(context.transaction, id, { pdf_key: storage_key })
}
