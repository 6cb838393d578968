import type { Static, TSchema } from 'typebox'
import { findExceededLimit } from '@domain/inspections/limits'
import { groupRows, listRows } from '@domain/inspections/rows'
import { indexById } from '@domain/arrays'
import type { Photo, ReportContent } from '@domain/inspections/types'
import { MAX_PHOTOS_PER_ENTRY } from '@domain/limits'
import { ApiError, createInvalidReferenceError } from '@/http/apiError'
import { listReadableFiles } from '@/modules/files/access'
import type { FileRow } from '@/modules/files/tables'
import type { WriteContext } from '@/modules/writes/transaction'
import { createValidator } from '@/plugins/validation'

export const validator = createValidator()

/** Validates a value that a route's schema does not cover, and removes its unknown fields. */
export function parseValue<Schema extends TSchema>(
  schema: Schema,
  value: unknown,
  name: string,
): Static<Schema> {
  const validate = validator.compile<Static<Schema>>(schema)
  if (validate(value)) return value
  const message = validator.errorsText(validate.errors, { dataVar: name })
  throw new ApiError(400, 'validation_failed', message)
}

export function assertWithinLimits(content: ReportContent): void {
  const message = findExceededLimit(content)
  if (message) throw new ApiError(422, 'report_too_large', message)
}

/** For content that arrives whole: a create or a snapshot. */
export function assertConsistentContent(content: ReportContent): void {
  assertWithinLimits(content)
  const rows = listRows(content)
  if (indexById(rows).size !== rows.length) {
    throw new ApiError(400, 'validation_failed', 'Two rows of the report have the same id')
  }
  const roomsById = indexById(content.rooms)
  const parentsById = indexById(listRows({ ...content, photos: [] }))
  const photosByParent = groupRows(content.photos, 'parent_id')
  for (const parentId of photosByParent.keys()) {
    if (!parentsById.has(parentId)) throw createInvalidReferenceError('parent_id', parentId)
  }
  for (const { id, room_id } of content.entries) {
    if (!roomsById.has(room_id)) throw createInvalidReferenceError('room_id', room_id)
    const photoCount = photosByParent.get(id)?.length ?? 0
    if (photoCount > MAX_PHOTOS_PER_ENTRY) {
      const message = `Entry ${id} has ${photoCount} photos; the limit is ${MAX_PHOTOS_PER_ENTRY}`
      throw new ApiError(422, 'too_many_photos', message)
    }
  }
}

export async function loadReadableFiles(
  { transaction, user }: WriteContext,
  storageKeys: string[],
): Promise<Map<string, FileRow>> {
  return indexById(
    storageKeys.length ? await listReadableFiles(transaction, user.id, storageKeys) : [],
  )
}

export function assertPhotoFile(photo: Photo, readableFiles: Map<string, FileRow>): void {
  const file = readableFiles.get(photo.storage_key)
  if (!file) throw createInvalidReferenceError('storage_key', photo.storage_key)
  if (file.mime === 'application/pdf') {
    throw new ApiError(415, 'unsupported_file_type', `File ${file.id} is a PDF; expected an image`)
  }
  if (file.sha256 !== photo.sha256) {
    const message = `Photo ${photo.id} states sha256 ${photo.sha256}; its file has ${file.sha256}`
    throw new ApiError(422, 'photo_mismatch', message)
  }
}
