import type { Photo } from '@domain/inspections/types'
import { MAX_PHOTOS_PER_ENTRY } from '@domain/limits'
import { usePhotoCapture, type PhotoRequest } from '@/features/media'
import { useCurrentUser } from '@/session'
import { useDraftScope } from '../draftScope'
import { addPhoto, assertPhotoCapacity } from '../mutations/photos'

/** An entry, a check or a room, with its photos. */
export interface PhotoParent {
  id: string
  name: string
  photos: Photo[]
}

interface PhotoAdder {
  takePhotos: () => Promise<void>
  pickPhotos: () => Promise<void>
}

export function usePhotoAdder(parent: PhotoParent): PhotoAdder {
  const { account, draft } = useDraftScope()
  const user = useCurrentUser()
  const { openCamera, openLibrary } = usePhotoCapture()

  function createRequest(): PhotoRequest {
    assertPhotoCapacity(parent.photos.length)
    return {
      title: parent.name,
      limit: MAX_PHOTOS_PER_ENTRY - parent.photos.length,
      onPhoto: ({ storageKey, sha256, width, height, source, capturedAt }) =>
        addPhoto(account, draft, {
          parent_id: parent.id,
          storage_key: storageKey,
          sha256,
          width,
          height,
          source,
          captured_at: capturedAt,
          author_name: user.display_name,
        }),
    }
  }
  return {
    takePhotos: async () => openCamera(createRequest()),
    pickPhotos: async () => openLibrary(createRequest()),
  }
}
