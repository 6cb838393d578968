import { getBaselineLabel } from '@domain/inspections/descriptions'
import {
  buildOutline,
  type Outline,
  type OutlineCheck,
  type OutlineEntry,
} from '@domain/inspections/outline'
import { getEntryState, summariseReport, type ReportSummary } from '@domain/inspections/summary'
import type { Snapshot } from '@domain/inspections/types'

/** A snapshot with what screens and documents derive from it. */
export interface Report {
  snapshot: Snapshot
  /** Null for a draft. */
  contentHash: string | null
  outline: Outline
  summary: ReportSummary
  /** What the earlier report of a comparison is called, such as "Move-in". */
  baselineLabel: string
}

export function buildReport(snapshot: Snapshot, contentHash: string | null): Report {
  const outline = buildOutline(snapshot)
  const baselineLabel = getBaselineLabel(snapshot.baseline)
  return { snapshot, contentHash, outline, summary: summariseReport(outline), baselineLabel }
}

export function listChecks({ meters, keys, alarms }: Outline): OutlineCheck[] {
  return [...meters, ...keys, ...alarms]
}

/** The checks of a changes view: read meters, unreturned keys, failed alarms and any charge. */
export function listChangedChecks(outline: Outline): OutlineCheck[] {
  return listChecks(outline).filter(
    ({ check, unreturnedCount }) =>
      check.reading !== null ||
      unreturnedCount > 0 ||
      check.test_result === 'not_working' ||
      check.liability !== null ||
      check.cost !== null,
  )
}

export function listDefectiveEntries({ entries }: Outline): OutlineEntry[] {
  return entries.filter(({ entry }) =>
    ['poor', 'damaged', 'missing'].includes(getEntryState(entry)),
  )
}

/** The changed entries, each with the photos of its continuations after its own. */
export function listChanges({ entries, changedEntries }: Outline): OutlineEntry[] {
  const continuations = entries.filter(({ entry }) => entry.continues_id !== null)
  return changedEntries.map((change) => {
    const laterPhotos = continuations
      .filter(({ entry }) => entry.continues_id === change.entry.id)
      .flatMap(({ photos }) => photos)
    return { ...change, photos: [...change.photos, ...laterPhotos] }
  })
}
