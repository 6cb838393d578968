import { isEntryChecked, pickRating, type Rating } from '@domain/inspections/comparison'
import type { Condition } from '@domain/inspections/enums'
import type { OutlineEntry } from '@domain/inspections/outline'
import type { Entry, PositionedRow } from '@domain/inspections/types'
import { MAX_NAME_LENGTH } from '@domain/limits'

export interface RatingEdit {
  entry: Entry
  rating: Partial<Rating>
}

/** A position after `previous` and before `next`. Either is absent at an end of the list. */
export function getPositionBetween(previous?: PositionedRow, next?: PositionedRow): number {
  if (!previous) return (next?.position ?? 1) - 1
  return next ? (previous.position + next.position) / 2 : previous.position + 1
}

export function getPositionAfter(sortedRows: readonly PositionedRow[], row: PositionedRow): number {
  return getPositionBetween(
    row,
    sortedRows.find(({ position }) => position > row.position),
  )
}

/**
 * The rows whose position changes when `row` moves to `index`. It is that row alone, so that a
 * colleague's edits of the others stay newer, unless its new neighbours have equal positions.
 */
export function computeMove<Row extends PositionedRow>(
  sortedRows: readonly Row[],
  row: Row,
  index: number,
): Row[] {
  const otherRows = sortedRows.filter(({ id }) => id !== row.id)
  const [previous, next] = [otherRows[index - 1], otherRows[index]]
  const position = getPositionBetween(previous, next)
  if (position !== previous?.position && position !== next?.position) return [{ ...row, position }]
  otherRows.splice(index, 0, row)
  return otherRows.map((sibling, siblingIndex) => ({ ...sibling, position: siblingIndex }))
}

/** Returns `name`, or if `usedNames` has it, the same name with the next free number. */
export function getUniqueName(name: string, usedNames: readonly string[]): string {
  const stem = name.replace(/ \d+$/, '')
  if (!usedNames.includes(name) && !usedNames.includes(`${name} 1`)) return name
  for (let number = 2; ; number++) {
    const suffix = ` ${number}`
    const candidate = stem.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix
    if (!usedNames.includes(candidate)) return candidate
  }
}

export function appendPhrase(note: string, phrase: string): string {
  const text = note.trimEnd()
  if (!text) return `${phrase}.`
  return `${text}${/[.!?,;:。！？؟]$/.test(text) ? '' : '.'} ${phrase}.`
}

export function listUnratedEntries(entries: readonly OutlineEntry[]): OutlineEntry[] {
  return entries.filter(({ entry }) => entry.continues_id === null && !isEntryChecked(entry))
}

export function planRestRated(
  entries: readonly OutlineEntry[],
  condition: Condition,
): RatingEdit[] {
  return listUnratedEntries(entries).map(({ entry }) => ({ entry, rating: { condition } }))
}

/** A cleanliness or quantity that the inspector already recorded is kept. */
export function planRestUnchanged(entries: readonly OutlineEntry[]): RatingEdit[] {
  return listUnratedEntries(entries).flatMap(({ entry, before }) => {
    if (!before || !isEntryChecked(before)) return []
    const cleanliness = entry.cleanliness ?? before.cleanliness
    const quantity = entry.quantity ?? before.quantity
    return { entry, rating: { ...pickRating(before), cleanliness, quantity } }
  })
}

/** Reverts `edits`, except in entries that were rated again or deleted since. */
export function planUndo(
  entries: readonly OutlineEntry[],
  edits: readonly RatingEdit[],
): RatingEdit[] {
  const serialiseRating = (rating: Rating): string => JSON.stringify(pickRating(rating))
  return edits.flatMap((edit) => {
    const current = entries.find(({ entry }) => entry.id === edit.entry.id)?.entry
    const isAsEdited =
      current && serialiseRating(current) === serialiseRating({ ...edit.entry, ...edit.rating })
    return isAsEdited ? { entry: current, rating: pickRating(edit.entry) } : []
  })
}
