import { fromHundredths, toHundredths } from '../money'
import { isEntryChecked } from './comparison'
import type { Condition, Liability } from './enums'
import { buildOutline, type Outline, type OutlineEntry } from './outline'
import type { Charge, Snapshot } from './types'

export type EntryState = Condition | 'missing' | 'not_inspected'

/** Continuation entries add their photos and count as no entry. */
export interface EntryTally {
  entryCount: number
  checkedCount: number
  changeCount: number
  unchangedCount: number
  photoCount: number
  /** Sums to `entryCount`. */
  countsByState: Record<EntryState, number>
}

export interface ReportSummary extends EntryTally {
  roomCount: number
  unreturnedKeyCount: number
  /** Decimal strings in the report's currency, over entries, meters, keys and alarms. */
  costs: Record<Liability | 'unassigned' | 'total', string>
}

/** Stored on a final inspection, so that lists do not load its snapshot. */
export interface ReportCounts {
  room_count: number
  entry_count: number
  photo_count: number
  change_count: number
  signer_count: number
}

export function getEntryState(entry: {
  condition: Condition | null
  is_missing: boolean
}): EntryState {
  return entry.is_missing ? 'missing' : (entry.condition ?? 'not_inspected')
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0)
}

/** Pass one room's entries for its progress, or the whole outline's. */
export function tallyEntries(outlineEntries: readonly OutlineEntry[]): EntryTally {
  const countedEntries = outlineEntries.filter(({ entry }) => entry.continues_id === null)
  const checkedEntries = countedEntries.filter(({ entry }) => isEntryChecked(entry))
  const countsByState = { good: 0, fair: 0, poor: 0, damaged: 0, missing: 0, not_inspected: 0 }
  for (const { entry } of countedEntries) countsByState[getEntryState(entry)]++
  return {
    entryCount: countedEntries.length,
    checkedCount: checkedEntries.length,
    changeCount: countedEntries.filter(({ changes }) => changes.length > 0).length,
    unchangedCount: checkedEntries.filter(({ before, changes }) => before && !changes.length)
      .length,
    photoCount: sumValues(outlineEntries.map(({ photos }) => photos.length)),
    countsByState,
  }
}

function sumCosts(charges: Charge[]): string {
  return fromHundredths(sumValues(charges.map(({ cost }) => toHundredths(cost ?? '0'))))
}

export function summariseReport(outline: Outline): ReportSummary {
  const checks = [...outline.meters, ...outline.keys, ...outline.alarms]
  const charges = [
    ...outline.entries.map(({ entry }) => entry),
    ...checks.map(({ check }) => check),
  ]
  const sumCostsOf = (liability: Liability | null): string =>
    sumCosts(charges.filter((charge) => charge.liability === liability))
  const photoParents = [...outline.rooms, ...outline.entries, ...checks]
  return {
    ...tallyEntries(outline.entries),
    photoCount: sumValues(photoParents.map(({ photos }) => photos.length)),
    roomCount: outline.rooms.length,
    unreturnedKeyCount: sumValues(outline.keys.map((key) => key.unreturnedCount)),
    costs: {
      tenant: sumCostsOf('tenant'),
      landlord: sumCostsOf('landlord'),
      wear_and_tear: sumCostsOf('wear_and_tear'),
      unassigned: sumCostsOf(null),
      total: sumCosts(charges),
    },
  }
}

export function countReport(snapshot: Snapshot): ReportCounts {
  const summary = summariseReport(buildOutline(snapshot))
  return {
    room_count: summary.roomCount,
    entry_count: summary.entryCount,
    photo_count: summary.photoCount,
    change_count: summary.changeCount,
    signer_count: snapshot.signers.length,
  }
}
