import { indexById } from '../arrays'
import { MAX_PHOTOS_PER_ENTRY } from '../limits'
import { createEntry, createRoom, getNextPosition, groupRows } from './rows'
import type { Entry, GenerateId, ReportContent } from './types'

export const RECOVERY_ROOM_NAME = 'Recovered'

/** Orphaned entries move to the recovery room, and orphaned photos become its overview photos. */
function adoptOrphans(content: ReportContent, generateId: GenerateId): ReportContent {
  const { rooms, entries, checks, photos } = content
  const roomsById = indexById(rooms)
  const parentsById = indexById<{ id: string }>([...rooms, ...entries, ...checks])
  const hasOrphans =
    entries.some((entry) => !roomsById.has(entry.room_id)) ||
    photos.some((photo) => !parentsById.has(photo.parent_id))
  if (!hasOrphans) return content

  const existingRoom = rooms.find((room) => room.name === RECOVERY_ROOM_NAME)
  const room =
    existingRoom ??
    createRoom({ id: generateId(), name: RECOVERY_ROOM_NAME, position: getNextPosition(rooms) })
  return {
    rooms: existingRoom ? rooms : [...rooms, room],
    entries: entries.map((entry) =>
      roomsById.has(entry.room_id) ? entry : { ...entry, room_id: room.id },
    ),
    checks,
    photos: photos.map((photo) =>
      parentsById.has(photo.parent_id) ? photo : { ...photo, parent_id: room.id },
    ),
  }
}

function createContinuation(entry: Entry, id: string): Entry {
  const { room_id, element, position } = entry
  const continues_id = entry.continues_id ?? entry.id
  return createEntry({ id, room_id, element, position, continues_id })
}

function moveExcessPhotos(content: ReportContent, generateId: GenerateId): ReportContent {
  const photosByParent = groupRows(content.photos, 'parent_id')
  const photoCounts = new Map([...photosByParent].map(([id, photos]) => [id, photos.length]))
  const getPhotoCount = (entry: Entry): number => photoCounts.get(entry.id) ?? 0
  const entries = [...content.entries]
  const newParentIds = new Map<string, string>()

  for (const entry of content.entries) {
    for (const photo of photosByParent.get(entry.id)?.slice(MAX_PHOTOS_PER_ENTRY) ?? []) {
      let continuation = entries.find(
        (candidate) =>
          candidate.continues_id === (entry.continues_id ?? entry.id) &&
          getPhotoCount(candidate) < MAX_PHOTOS_PER_ENTRY,
      )
      if (!continuation) {
        continuation = createContinuation(entry, generateId())
        entries.push(continuation)
      }
      photoCounts.set(continuation.id, getPhotoCount(continuation) + 1)
      newParentIds.set(photo.id, continuation.id)
    }
  }
  const photos = content.photos.map((photo) => {
    const parentId = newParentIds.get(photo.id)
    return parentId ? { ...photo, parent_id: parentId } : photo
  })
  return { ...content, entries, photos }
}

/**
 * Makes the merged work of several editors valid without dropping a row: every row has a parent,
 * and no entry has more than `MAX_PHOTOS_PER_ENTRY` photos.
 */
export function repairContent(content: ReportContent, generateId: GenerateId): ReportContent {
  return moveExcessPhotos(adoptOrphans(content, generateId), generateId)
}
