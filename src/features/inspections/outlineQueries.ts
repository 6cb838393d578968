import { buildOutline, type Outline, type OutlineRoom } from '@domain/inspections/outline'
import type { Baseline } from '@domain/inspections/types'
import type { DatabaseReader } from '@/database/reader'
import { loadDraftRows } from '../reports/queries'

// These take the parsed `baseline` as an argument, so that an edit does not parse it again.

export interface RoomView extends OutlineRoom {
  roomCount: number
  nextRoomId: string | null
}

export async function loadOutline(
  database: DatabaseReader,
  inspectionId: string,
  baseline: Baseline | null,
): Promise<Outline> {
  return buildOutline({ ...(await loadDraftRows(database, inspectionId)), baseline })
}

/** Reads no other room's entries or photos. Null when the room does not exist. */
export async function loadRoom(
  database: DatabaseReader,
  inspectionId: string,
  roomId: string,
  baseline: Baseline | null,
): Promise<RoomView | null> {
  const [rooms, entries, photos] = await Promise.all([
    database.list('inspection_rooms', 'where inspection_id = ?', [inspectionId]),
    database.list('inspection_entries', 'where room_id = ?', [roomId]),
    database.list(
      'inspection_photos',
      'where parent_id in (select id from inspection_entries where room_id = ? union select ?)',
      [roomId, roomId],
    ),
  ])
  const outline = buildOutline({ rooms, entries, photos, checks: [], baseline })
  const index = outline.rooms.findIndex(({ room }) => room.id === roomId)
  const outlineRoom = outline.rooms[index]
  if (!outlineRoom) return null
  const nextRoomId = outline.rooms[index + 1]?.room.id ?? null
  return { ...outlineRoom, roomCount: rooms.length, nextRoomId }
}
