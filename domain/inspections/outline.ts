import { indexById } from '../arrays'
import {
  computeMeterUsage,
  countUnreturnedKeys,
  listEntryChanges,
  type ChangeKind,
} from './comparison'
import type { CheckKind } from './enums'
import { groupRows, sortByPosition } from './rows'
import type { Check, Entry, Photo, ReportContent, Room } from './types'

/** A snapshot, or a draft's rows with the earlier report's. */
export type ComparedContent = ReportContent & { baseline: ReportContent | null }

export interface OutlineEntry {
  /** Such as "2.4". */
  number: string
  entry: Entry
  room: Room
  photos: Photo[]
  before: Entry | null
  /** Includes the photos of the earlier entry's continuations. */
  beforePhotos: Photo[]
  /** Empty when the entry is unchanged or the report is not a comparison. */
  changes: ChangeKind[]
}

export interface OutlineRoom {
  number: string
  room: Room
  /** Overview photos. */
  photos: Photo[]
  entries: OutlineEntry[]
}

export interface OutlineCheck {
  check: Check
  photos: Photo[]
  before: Check | null
  beforePhotos: Photo[]
  /** Meters only. */
  usage: string | null
  /** Keys only. */
  unreturnedCount: number
}

/** A report nested, ordered, numbered and compared: what every screen and document renders. */
export interface Outline {
  isComparison: boolean
  rooms: OutlineRoom[]
  /** Every room's entries, in order. */
  entries: OutlineEntry[]
  changedEntries: OutlineEntry[]
  /** Entries of the earlier report that this one does not contain. */
  omittedEntries: { entry: Entry; roomName: string }[]
  meters: OutlineCheck[]
  keys: OutlineCheck[]
  alarms: OutlineCheck[]
}

const EMPTY_CONTENT: ReportContent = { rooms: [], entries: [], checks: [], photos: [] }

/** Both indexes are zero-based. */
export function formatEntryNumber(roomIndex: number, entryIndex: number): string {
  return `${roomIndex + 1}.${entryIndex + 1}`
}

/** One room's entries in position order, with each continuation after the entry it continues. */
export function sortEntries<Row extends Entry>(entries: readonly Row[]): Row[] {
  const entriesById = indexById(entries)
  const isAttached = (entry: Row): boolean =>
    entry.continues_id !== null && entriesById.get(entry.continues_id)?.continues_id === null
  const sortedEntries = sortByPosition(entries)
  const continuations = sortedEntries.filter(isAttached)
  return sortedEntries
    .filter((entry) => !isAttached(entry))
    .flatMap((entry) => [entry, ...continuations.filter((row) => row.continues_id === entry.id)])
}

/** Photos by parent id, with a continuation's photos under the entry that it continues. */
export function groupContinuedPhotos({ entries, photos }: ReportContent): Map<string, Photo[]> {
  const photosByParent = groupRows(photos, 'parent_id')
  for (const { id, continues_id } of entries) {
    if (continues_id) photosByParent.get(continues_id)?.push(...(photosByParent.get(id) ?? []))
  }
  return photosByParent
}

function listOmittedEntries(entries: Entry[], baseline: ReportContent): Outline['omittedEntries'] {
  const comparedIds = new Set(entries.map((entry) => entry.baseline_id))
  const entriesByRoom = groupRows(baseline.entries, 'room_id')
  return sortByPosition(baseline.rooms).flatMap((room) =>
    (entriesByRoom.get(room.id) ?? [])
      .filter((entry) => entry.continues_id === null && !comparedIds.has(entry.id))
      .map((entry) => ({ entry, roomName: room.name })),
  )
}

export function buildOutline(report: ComparedContent): Outline {
  const isComparison = report.baseline !== null
  const baseline = report.baseline ?? EMPTY_CONTENT
  const entriesByRoom = groupRows(report.entries, 'room_id')
  const checksByKind = groupRows(report.checks, 'kind')
  const photosByParent = groupRows(report.photos, 'parent_id')
  const baselinePhotos = groupContinuedPhotos(baseline)
  const baselineEntries = indexById(baseline.entries)
  const baselineChecks = indexById(baseline.checks)

  function matchBaseline<Row extends Entry | Check>(row: Row, baselineRows: Map<string, Row>) {
    const before = (row.baseline_id && baselineRows.get(row.baseline_id)) || null
    const beforePhotos = (before && baselinePhotos.get(before.id)) ?? []
    return { photos: photosByParent.get(row.id) ?? [], before, beforePhotos }
  }

  const outlineChecks = (kind: CheckKind): OutlineCheck[] =>
    (checksByKind.get(kind) ?? []).map((check) => {
      const match = matchBaseline(check, baselineChecks)
      const usage = computeMeterUsage(check, match.before)
      return { check, ...match, usage, unreturnedCount: countUnreturnedKeys(check, match.before) }
    })

  const rooms = sortByPosition(report.rooms).map((room, roomIndex) => ({
    number: String(roomIndex + 1),
    room,
    photos: photosByParent.get(room.id) ?? [],
    entries: sortEntries(entriesByRoom.get(room.id) ?? []).map((entry, entryIndex) => {
      const match = matchBaseline(entry, baselineEntries)
      const changes = isComparison ? listEntryChanges(entry, match.before) : []
      return { number: formatEntryNumber(roomIndex, entryIndex), entry, room, ...match, changes }
    }),
  }))
  const entries = rooms.flatMap((room) => room.entries)
  return {
    isComparison,
    rooms,
    entries,
    changedEntries: entries.filter(({ changes }) => changes.length > 0),
    omittedEntries: listOmittedEntries(report.entries, baseline),
    meters: outlineChecks('meter'),
    keys: outlineChecks('key'),
    alarms: outlineChecks('alarm'),
  }
}
