import { createCheck, createEntry, createRoom, groupRows, sortByPosition } from './rows'
import type { Check, GenerateId, ReportContent, TemplateRoom } from './types'

function createIdMapper(generateId: GenerateId): (id: string) => string {
  const newIds = new Map<string, string>()
  return (id) => {
    const newId = newIds.get(id) ?? generateId()
    newIds.set(id, newId)
    return newId
  }
}

/** The rows of a correction: everything in `source` under new ids. */
export function buildCorrectionContent(
  source: ReportContent,
  generateId: GenerateId,
): ReportContent {
  const mapId = createIdMapper(generateId)
  return {
    rooms: source.rooms.map((room) => ({ ...room, id: mapId(room.id) })),
    entries: source.entries.map((entry) => ({
      ...entry,
      id: mapId(entry.id),
      room_id: mapId(entry.room_id),
      continues_id: entry.continues_id && mapId(entry.continues_id),
    })),
    checks: source.checks.map((check) => ({ ...check, id: mapId(check.id) })),
    photos: source.photos.map((photo) => ({
      ...photo,
      id: mapId(photo.id),
      parent_id: mapId(photo.parent_id),
    })),
  }
}

function createUnreadCheck(check: Check, id: string): Check {
  const { position, kind, name, location, meter_type, serial, unit, issued_count } = check
  const fields = { position, kind, name, location, meter_type, serial, unit, issued_count }
  return createCheck({ ...fields, id, baseline_id: check.id })
}

/** The rows of a comparison: the earlier report's rooms, elements and checks, all unrated. */
export function buildComparisonContent(
  baseline: ReportContent,
  generateId: GenerateId,
): ReportContent {
  const mapId = createIdMapper(generateId)
  return {
    rooms: baseline.rooms.map(({ id, name, position }) =>
      createRoom({ id: mapId(id), name, position }),
    ),
    entries: baseline.entries
      .filter((entry) => entry.continues_id === null)
      .map(({ id, room_id, element, position, quantity, item_id }) =>
        createEntry({
          id: mapId(id),
          room_id: mapId(room_id),
          element,
          position,
          quantity,
          item_id,
          baseline_id: id,
        }),
      ),
    checks: baseline.checks.map((check) => createUnreadCheck(check, mapId(check.id))),
    photos: [],
  }
}

export function buildTemplateContent(
  templateRooms: readonly TemplateRoom[],
  generateId: GenerateId,
): ReportContent {
  const content: ReportContent = { rooms: [], entries: [], checks: [], photos: [] }
  templateRooms.forEach(({ name, elements }, roomIndex) => {
    const room = createRoom({ id: generateId(), name, position: roomIndex })
    content.rooms.push(room)
    content.entries.push(
      ...elements.map((element, position) =>
        createEntry({ id: generateId(), room_id: room.id, element, position }),
      ),
    )
  })
  return content
}

/** The `rooms` of a user's own template. */
export function toTemplateRooms(content: Pick<ReportContent, 'rooms' | 'entries'>): TemplateRoom[] {
  const entries = content.entries.filter((entry) => entry.continues_id === null)
  const entriesByRoom = groupRows(entries, 'room_id')
  return sortByPosition(content.rooms).map((room) => ({
    name: room.name,
    elements: (entriesByRoom.get(room.id) ?? []).map((entry) => entry.element),
  }))
}
