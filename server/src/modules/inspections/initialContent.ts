import { randomUUID } from 'node:crypto'
import { createCheck, createEntry, createPhoto, createRoom } from '@domain/inspections/rows'
import type { ReportContent } from '@domain/inspections/types'
import { ApiError } from '@/http/apiError'
import type { User } from '@/modules/accounts/schemas'
import type { InspectionCreate } from './schemas'

/** The rows of a new inspection. A row without a `position` takes its index. */
export function buildInitialContent(fields: InspectionCreate, user: User): ReportContent {
  const { entries = [], checks = [], photos = [] } = fields
  const rooms = (fields.rooms ?? []).map((room, position) =>
    createRoom({ id: randomUUID(), position, ...room }),
  )
  const roomIdsByName = new Map(rooms.map(({ name, id }) => [name, id]))

  function resolveRoomName(name: string | undefined): string {
    if (!name) throw new ApiError(400, 'validation_failed', 'An entry must have room_id or room')
    const existingId = roomIdsByName.get(name)
    if (existingId) return existingId
    const id = randomUUID()
    rooms.push(createRoom({ id, name, position: rooms.length }))
    roomIdsByName.set(name, id)
    return id
  }

  const author = { author_id: user.id, author_name: user.display_name }
  return {
    rooms,
    entries: entries.map(({ room, room_id = resolveRoomName(room), ...entry }, position) =>
      createEntry({ id: randomUUID(), position, room_id, ...entry }),
    ),
    checks: checks.map((check, position) => createCheck({ id: randomUUID(), position, ...check })),
    photos: photos.map((photo, position) => createPhoto({ position, ...author, ...photo })),
  }
}
