import { groupBy } from '../arrays'
import { fromHundredths, toHundredths } from '../money'
import type {
  Check,
  Entry,
  Photo,
  PositionedRow,
  ReportContent,
  ReportDetails,
  Room,
} from './types'

// Each `create` function fills defaults and drops other fields, such as a synced record's
// `updated_at`, so that equal rows have equal JSON.

type WithRequired<Row, Key extends keyof Row> = Partial<Row> & Pick<Row, Key>
export type RoomFields = WithRequired<Room, 'id' | 'name'>
export type EntryFields = WithRequired<Entry, 'id' | 'room_id' | 'element'>
export type CheckFields = WithRequired<Check, 'id' | 'kind' | 'name'>
export type PhotoFields = WithRequired<
  Photo,
  'id' | 'parent_id' | 'storage_key' | 'sha256' | 'width' | 'height' | 'source' | 'added_at'
>

function normaliseCost(cost: string | null | undefined): string | null {
  return cost ? fromHundredths(toHundredths(cost)) : null
}

export function createRoom(fields: RoomFields): Room {
  return {
    id: fields.id,
    position: fields.position ?? 0,
    name: fields.name,
    note: fields.note ?? null,
  }
}

export function createEntry(fields: EntryFields): Entry {
  return {
    id: fields.id,
    position: fields.position ?? 0,
    room_id: fields.room_id,
    element: fields.element,
    condition: fields.condition ?? null,
    cleanliness: fields.cleanliness ?? null,
    quantity: fields.quantity ?? null,
    is_missing: fields.is_missing ?? false,
    note: fields.note ?? null,
    item_id: fields.item_id ?? null,
    liability: fields.liability ?? null,
    cost: normaliseCost(fields.cost),
    baseline_id: fields.baseline_id ?? null,
    continues_id: fields.continues_id ?? null,
  }
}

export function createCheck(fields: CheckFields): Check {
  return {
    id: fields.id,
    position: fields.position ?? 0,
    kind: fields.kind,
    name: fields.name,
    location: fields.location ?? null,
    note: fields.note ?? null,
    meter_type: fields.meter_type ?? null,
    serial: fields.serial ?? null,
    reading: fields.reading ?? null,
    unit: fields.unit ?? null,
    issued_count: fields.issued_count ?? null,
    returned_count: fields.returned_count ?? null,
    test_result: fields.test_result ?? null,
    liability: fields.liability ?? null,
    cost: normaliseCost(fields.cost),
    baseline_id: fields.baseline_id ?? null,
  }
}

export function createPhoto(fields: PhotoFields): Photo {
  return {
    id: fields.id,
    position: fields.position ?? 0,
    parent_id: fields.parent_id,
    storage_key: fields.storage_key,
    sha256: fields.sha256,
    width: fields.width,
    height: fields.height,
    source: fields.source,
    captured_at: fields.captured_at ?? null,
    added_at: fields.added_at,
    author_id: fields.author_id ?? null,
    author_name: fields.author_name ?? null,
    caption: fields.caption ?? null,
    rotation: fields.rotation ?? 0,
    ring: fields.ring ?? null,
  }
}

export function pickDetails(details: ReportDetails): ReportDetails {
  const { template, title, date, inspector_name, attendees, currency } = details
  return { template, title, date, inspector_name, attendees, currency }
}

export function sortByPosition<Row extends PositionedRow>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1))
}

export function getNextPosition(rows: readonly PositionedRow[]): number {
  return rows.reduce((position, row) => Math.max(position, row.position + 1), 0)
}

/** The four lists in position order, with content fields only. */
export function pickContent(content: ReportContent): ReportContent {
  return {
    rooms: sortByPosition(content.rooms).map(createRoom),
    entries: sortByPosition(content.entries).map(createEntry),
    checks: sortByPosition(content.checks).map(createCheck),
    photos: sortByPosition(content.photos).map(createPhoto),
  }
}

export function listRows({ rooms, entries, checks, photos }: ReportContent): PositionedRow[] {
  return [...rooms, ...entries, ...checks, ...photos]
}

/** Groups rows by the value of `key`. Each group is in position order. */
export function groupRows<Key extends string, Row extends PositionedRow & Record<Key, string>>(
  rows: readonly Row[],
  key: Key,
): Map<string, Row[]> {
  return groupBy(sortByPosition(rows), (row) => row[key])
}

/** The entries and photos that go when the room, entry or check `id` is deleted. */
export function listDescendants(
  content: Pick<ReportContent, 'entries' | 'photos'>,
  id: string,
): Pick<ReportContent, 'entries' | 'photos'> {
  const entries = content.entries.filter(
    (entry) => entry.room_id === id || entry.continues_id === id,
  )
  const parentIds = new Set([id, ...entries.map((entry) => entry.id)])
  return { entries, photos: content.photos.filter((photo) => parentIds.has(photo.parent_id)) }
}
