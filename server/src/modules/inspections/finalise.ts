import { createHash, randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { pickDetails } from '@domain/inspections/rows'
import { listStorageKeys, parseSnapshot, toBaseline } from '@domain/inspections/snapshot'
import { countReport } from '@domain/inspections/summary'
import type { Snapshot } from '@domain/inspections/types'
import { ApiError, createInvalidReferenceError } from '@/http/apiError'
import { parseJsonText } from '@/http/json'
import { assertNoForeignItems } from '@/modules/items/references'
import { clampEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { authoriseInspectionWrite } from './access'
import { listLinkedItemIds, NO_CONTENT, saveContent, unlinkUnknownItems } from './contentRepository'
import { Snapshot as SnapshotSchema } from './contentSchemas'
import { haveEqualValues, loadDraft, loadEditTarget, saveDraft, toSignedDraft } from './drafts'
import { mergeEdits } from './merge'
import {
  addFileReferences,
  findInspection,
  findSnapshotByHash,
  getSnapshotRow,
  insertSnapshot,
  updateInspectionRow,
} from './repository'
import type { FinaliseRequest, InspectionSnapshot } from './schemas'
import { createInspection } from './service'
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
  return parseValue(SnapshotSchema, parseJsonText(text, 'snapshot'), 'snapshot')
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
  const itemIds = listLinkedItemIds(snapshot)
  await assertNoForeignItems(context.transaction, inspection.property_id, 'item_id', itemIds)
  const readableFiles = await loadReadableFiles(context, listStorageKeys(snapshot))
  for (const photo of snapshot.photos) assertPhotoFile(photo, readableFiles)
  return [...readableFiles.keys()]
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
  const merged = mergeEdits(signed, stored, signed)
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
  const detailsEditTime = clampEditTime(snapshot.finalised_at ?? undefined, now)
  const edited = { ...toSignedDraft(snapshot), detailsEditTime }
  const merged = mergeEdits(target.stored, edited, toSignedDraft(recorded))
  const correction = await saveDraft(context, target, merged)
  await insertSnapshot(transaction, { ...row, id: randomUUID(), inspection_id: correction.id })
  await addFileReferences(transaction, correction, storageKeys, { isSigned: false })
}

/** A signed report outlives its draft, which a colleague or a restore from backup can remove. */
async function ensureInspection(context: WriteContext, id: string, content: string): Promise<void> {
  if (await findInspection(context.transaction, id)) return
  const snapshot = parseSnapshotText(content)
  await createInspection(context, snapshot.property.id, {
    ...pickDetails(snapshot),
    id,
    baseline_id: snapshot.baseline?.id,
    supersedes_id: snapshot.supersedes_id,
  })
}

export async function finaliseInspection(
  context: WriteContext,
  id: string,
  { signed_name, snapshot: content }: FinaliseRequest,
): Promise<InspectionRow> {
  await ensureInspection(context, id, content)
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
