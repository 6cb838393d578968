import type { Static, TSchema } from 'typebox'
import {
  createCheck,
  createEntry,
  createPhoto,
  createRoom,
  getNextPosition,
  listDescendants,
  pickDetails,
} from '@domain/inspections/rows'
import type { Photo, PositionedRow, ReportContent } from '@domain/inspections/types'
import { ApiError, createInvalidReferenceError, createNotFoundError } from '@/http/apiError'
import type { FileRow } from '@/modules/files/tables'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import { NewCheck, NewEntry, NewPhoto, NewRoom } from './contentSchemas'
import type { Draft } from './drafts'
import type { InspectionChange, RowDelete } from './schemas'
import { assertPhotoFile, assertWithinLimits, validator } from './validation'

type RowUpsert = Exclude<InspectionChange, RowDelete | { table: 'inspections' }>

export interface ChangeContext {
  now: string
  author: Pick<Photo, 'author_id' | 'author_name'>
  readableFiles: Map<string, FileRow>
  foreignItemIds: string[]
}

/** An upsert without the fields of a create is an edit of a row that no longer exists. */
function requireCreateFields<Schema extends TSchema>(
  schema: Schema,
  change: RowUpsert,
): Static<Schema> {
  const fields: unknown = { ...change }
  if (validator.validate<Static<Schema>>(schema, fields)) return fields
  throw createNotFoundError(change.table, change.id)
}

function upsertRow<Row extends PositionedRow>(
  rows: Row[],
  id: string,
  update: (row: Row) => Row,
  create: (position: number) => Row,
): Row[] {
  const index = rows.findIndex((row) => row.id === id)
  const row = rows[index]
  return row ? rows.with(index, update(row)) : [...rows, create(getNextPosition(rows))]
}

/** The file, its capture time, its source and its author are evidence, and never change. */
function editPhoto(photo: Photo, fields: Partial<Photo>): Photo {
  const { parent_id, position, caption, rotation, ring } = { ...photo, ...fields }
  return { ...photo, parent_id, position, caption, rotation, ring }
}

function upsertContent(
  content: ReportContent,
  change: RowUpsert,
  context: ChangeContext,
): ReportContent {
  switch (change.table) {
    case 'inspection_rooms': {
      const rooms = upsertRow(
        content.rooms,
        change.id,
        (room) => createRoom({ ...room, ...change }),
        (position) => createRoom({ position, ...requireCreateFields(NewRoom, change) }),
      )
      return { ...content, rooms }
    }
    case 'inspection_entries': {
      if (change.item_id && context.foreignItemIds.includes(change.item_id)) {
        throw createInvalidReferenceError('item_id', change.item_id)
      }
      const entries = upsertRow(
        content.entries,
        change.id,
        (entry) => createEntry({ ...entry, ...change }),
        (position) => createEntry({ position, ...requireCreateFields(NewEntry, change) }),
      )
      return { ...content, entries }
    }
    case 'inspection_checks': {
      const checks = upsertRow(
        content.checks,
        change.id,
        (check) => createCheck({ ...check, ...change }),
        (position) => createCheck({ position, ...requireCreateFields(NewCheck, change) }),
      )
      return { ...content, checks }
    }
    case 'inspection_photos': {
      const photos = upsertRow(
        content.photos,
        change.id,
        (photo) => editPhoto(photo, change),
        (position) => {
          const fields = requireCreateFields(NewPhoto, change)
          const photo = createPhoto({ position, ...context.author, ...fields })
          assertPhotoFile(photo, context.readableFiles)
          return photo
        },
      )
      return { ...content, photos }
    }
  }
}

function resolveRowEditTime(
  draft: Draft,
  id: string,
  requestedTime: string | undefined,
  now: string,
): string {
  const storedTime = draft.editTimes.get(id)
  return storedTime
    ? resolveEditTime(requestedTime, storedTime, now)
    : clampEditTime(requestedTime, now)
}

function countRows({ rooms, entries, checks, photos }: ReportContent): number {
  return rooms.length + entries.length + checks.length + photos.length
}

function applyUpsert(draft: Draft, change: RowUpsert, context: ChangeContext): void {
  const editTime = resolveRowEditTime(draft, change.id, change.updated_at, context.now)
  const content = upsertContent(draft.content, change, context)
  const isCreate = countRows(content) > countRows(draft.content)
  if (isCreate && draft.editTimes.has(change.id)) {
    throw new ApiError(409, 'conflict', `id ${change.id} belongs to a row of another table`)
  }
  if (isCreate) assertWithinLimits(content)
  draft.content = content
  draft.editTimes.set(change.id, editTime)
}

/** A photo that the change does not name is a colleague's; `repairContent` finds it a parent. */
function applyDelete(draft: Draft, change: RowDelete, now: string): void {
  const { entries, photos } = listDescendants(draft.content, change.id)
  const rowIds = [change.id, ...entries.map((entry) => entry.id)]
  for (const id of rowIds) resolveRowEditTime(draft, id, change.updated_at, now)

  const namedIds = new Set(change.photo_ids)
  const photoIds = photos.map((photo) => photo.id).filter((id) => namedIds.has(id))
  const deletedIds = new Set([...rowIds, ...photoIds])
  const isKept = (row: PositionedRow): boolean => !deletedIds.has(row.id)
  draft.content = {
    rooms: draft.content.rooms.filter(isKept),
    entries: draft.content.entries.filter(isKept),
    checks: draft.content.checks.filter(isKept),
    photos: draft.content.photos.filter(isKept),
  }
  for (const id of deletedIds) draft.editTimes.delete(id)
}

/** Applies one change to `draft` in memory, or throws an `ApiError` and leaves it as it was. */
export function applyChange(draft: Draft, change: InspectionChange, context: ChangeContext): void {
  if (change.action === 'delete') {
    applyDelete(draft, change, context.now)
  } else if (change.table === 'inspections') {
    draft.detailsEditTime = resolveEditTime(change.updated_at, draft.detailsEditTime, context.now)
    draft.details = pickDetails({ ...draft.details, ...change })
  } else {
    applyUpsert(draft, change, context)
  }
}
