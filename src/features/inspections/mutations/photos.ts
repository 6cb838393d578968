import { createPhoto, getNextPosition } from '@domain/inspections/rows'
import type { Photo } from '@domain/inspections/types'
import { MAX_PHOTOS_PER_ENTRY } from '@domain/limits'
import { AppError } from '@/lib/appError'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import { listPhotos } from '../queries'
import { buildCreateWrite, buildUpdateWrite, type Draft } from './changeWrites'

type NewPhoto = Pick<
  Photo,
  | 'parent_id'
  | 'storage_key'
  | 'sha256'
  | 'width'
  | 'height'
  | 'source'
  | 'captured_at'
  | 'author_name'
>

export function assertPhotoCapacity(photoCount: number): void {
  if (photoCount < MAX_PHOTOS_PER_ENTRY) return
  const message = `photoCount is ${photoCount}; the limit is ${MAX_PHOTOS_PER_ENTRY}`
  throw new AppError('too_many_photos', message)
}

/** It has no limit check: a photo that was taken is kept, and the server moves any excess. */
export async function addPhoto(account: Account, draft: Draft, fields: NewPhoto): Promise<void> {
  const photo = createPhoto({
    ...fields,
    id: createId(),
    position: getNextPosition(await listPhotos(account.database, draft.id, fields.parent_id)),
    added_at: getCurrentInstant(account),
    author_id: account.userId,
  })
  await account.outbox.enqueue(buildCreateWrite(draft, 'inspection_photos', photo))
}

export async function movePhoto(
  account: Account,
  draft: Draft,
  photo: Photo,
  parentId: string,
): Promise<void> {
  const siblings = await listPhotos(account.database, draft.id, parentId)
  assertPhotoCapacity(siblings.length)
  const fields = { parent_id: parentId, position: getNextPosition(siblings) }
  await account.outbox.enqueue(buildUpdateWrite(draft, 'inspection_photos', photo, fields))
}
