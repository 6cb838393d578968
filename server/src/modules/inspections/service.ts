import { randomUUID } from 'node:crypto'
import { subDays } from 'date-fns/subDays'
import { buildSnapshot, parseSnapshot, toBaseline } from '@domain/inspections/snapshot'
import type { Snapshot } from '@domain/inspections/types'
import type { Database, Queryable } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import { createInvalidReferenceError } from '@/http/apiError'
import { assertNoForeignItems } from '@/modules/items/references'
import { authoriseWrite } from '@/modules/members/access'
import { getProperty } from '@/modules/properties/service'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { assertDraft, authoriseInspectionRead, authoriseInspectionWrite } from './access'
import {
  assignEditTime,
  listLinkedItemIds,
  loadContent,
  NO_CONTENT,
  saveContent,
  unlinkUnknownItems,
} from './contentRepository'
import { buildInitialContent } from './initialContent'
import {
  deleteInspectionRow,
  deleteUnsignedFileReferences,
  findInspection,
  getSnapshotRow,
  insertInspection,
  listSnapshotsByIds,
  updateInspectionRow,
} from './repository'
import type { InspectionCreate, InspectionReport, InspectionUpdate } from './schemas'
import type { InspectionRow } from './tables'
import { assertConsistentContent, assertPhotoFile, loadReadableFiles } from './validation'

/** How long after finalising an offline colleague can still sign with a since-deleted photo. */
const DELETED_PHOTO_RETENTION_DAYS = 30

async function loadSnapshot(
  database: Queryable,
  userId: string,
  inspection: InspectionRow,
): Promise<Snapshot> {
  const { id, property_id, baseline_id, status } = inspection
  if (status === 'final') return parseSnapshot((await getSnapshotRow(database, id)).content)
  const property = await getProperty(database, userId, property_id)
  const { content } = await loadContent(database, id)
  const [baselineText] = baseline_id ? await listSnapshotsByIds(database, [baseline_id]) : []
  const baseline = baselineText ? toBaseline(baselineText) : null
  return buildSnapshot({ inspection, property, content, baseline }, randomUUID)
}

export function getReport(
  database: Database,
  userId: string,
  id: string,
  propertyId?: string,
): Promise<InspectionReport> {
  return database.transaction(
    async (transaction) => {
      const inspection = await authoriseInspectionRead(transaction, userId, id, propertyId)
      return { ...(await loadSnapshot(transaction, userId, inspection)), ...inspection }
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  )
}

/** The other report can still be a draft here: its finalise may be waiting for uploads. */
async function assertLinkedInspections(
  database: Queryable,
  propertyId: string,
  fields: InspectionCreate,
): Promise<void> {
  for (const field of ['baseline_id', 'supersedes_id'] as const) {
    const id = fields[field]
    if (id && (await findInspection(database, id))?.property_id !== propertyId) {
      throw createInvalidReferenceError(field, id)
    }
  }
}

export async function createInspection(
  context: WriteContext,
  propertyId: string,
  fields: InspectionCreate,
): Promise<InspectionRow> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, user, now } = context
  const { id = randomUUID(), rooms, entries, checks, photos, ...details } = fields
  const existingInspection = await findInspection(transaction, id)
  if (existingInspection?.property_id === propertyId) return existingInspection

  const content = buildInitialContent(fields, user)
  assertConsistentContent(content)
  await assertLinkedInspections(transaction, propertyId, fields)
  await assertNoForeignItems(transaction, propertyId, 'item_id', listLinkedItemIds(content))
  const storageKeys = content.photos.map((photo) => photo.storage_key)
  const readableFiles = await loadReadableFiles(context, storageKeys)
  for (const photo of content.photos) assertPhotoFile(photo, readableFiles)

  const editTime = clampEditTime(fields.updated_at, now)
  const inspection = await insertInspection(transaction, {
    date: editTime.slice(0, 10),
    inspector_name: user.display_name,
    attendees: [],
    currency: user.default_currency,
    ...details,
    id,
    property_id: propertyId,
    created_by: user.id,
    created_at: now,
    updated_at: editTime,
  })
  const linkedContent = await unlinkUnknownItems(transaction, propertyId, content)
  await saveContent(transaction, inspection, NO_CONTENT, assignEditTime(linkedContent, editTime))
  return inspection
}

export async function updateInspection(
  context: WriteContext,
  propertyId: string,
  id: string,
  fields: InspectionUpdate,
): Promise<InspectionRow> {
  const inspection = await authoriseInspectionWrite(context, id, propertyId)
  assertDraft(inspection)
  const updated_at = resolveEditTime(fields.updated_at, inspection.updated_at, context.now)
  return updateInspectionRow(context.transaction, id, { ...fields, updated_at })
}

export async function deleteInspection(
  context: WriteContext,
  propertyId: string,
  id: string,
): Promise<void> {
  assertDraft(await authoriseInspectionWrite(context, id, propertyId))
  await deleteInspectionRow(context.transaction, id)
}

export async function releaseDeletedPhotos({ database, clock }: Dependencies): Promise<void> {
  const deadline = subDays(clock.now(), DELETED_PHOTO_RETENTION_DAYS)
  await deleteUnsignedFileReferences(database, deadline.toISOString())
}
