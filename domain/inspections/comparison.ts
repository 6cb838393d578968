import type { Check, Entry } from './types'

export type ChangeKind = 'added' | 'missing' | 'condition' | 'cleanliness' | 'quantity' | 'charge'
export type Rating = Pick<Entry, 'condition' | 'cleanliness' | 'quantity' | 'is_missing'>

const READING_SCALE = 1000

export function isEntryChecked(entry: Rating): boolean {
  return entry.condition !== null || entry.is_missing
}

export function isCheckComplete(check: Check, isComparison: boolean): boolean {
  if (check.kind === 'meter') return check.reading !== null
  if (check.kind === 'alarm') return check.test_result !== null
  return (isComparison ? check.returned_count : check.issued_count) !== null
}

/** The fields that "Rest unchanged" copies from the earlier entry. */
export function pickRating({ condition, cleanliness, quantity, is_missing }: Rating): Rating {
  return { condition, cleanliness, quantity, is_missing }
}

/** With no earlier value, only a value in `defects` is a change. An unset value never is. */
function hasChanged<Value>(before: Value | null, after: Value | null, defects: Value[]): boolean {
  if (after === null) return false
  return before === null ? defects.includes(after) : before !== after
}

/** How an entry of a comparison differs from the earlier one. A note or a rename is no change. */
export function listEntryChanges(entry: Entry, before: Entry | null): ChangeKind[] {
  if (entry.continues_id !== null) return []
  const hasCharge = entry.liability !== null || entry.cost !== null
  if (!before) return isEntryChecked(entry) || hasCharge ? ['added'] : []

  const changes: ChangeKind[] = []
  if (isEntryChecked(entry) && entry.is_missing !== before.is_missing) changes.push('missing')
  if (hasChanged(before.condition, entry.condition, ['poor', 'damaged'])) changes.push('condition')
  if (hasChanged(before.cleanliness, entry.cleanliness, ['needs_cleaning', 'dirty'])) {
    changes.push('cleanliness')
  }
  if (hasChanged(before.quantity, entry.quantity, [])) changes.push('quantity')
  if (hasCharge) changes.push('charge')
  return changes
}

/** Null when a reading is absent, or when the serial or a lower reading shows a different meter. */
export function computeMeterUsage(meter: Check, before: Check | null): string | null {
  if (!before || before.reading === null || meter.reading === null) return null
  if (meter.serial && before.serial && meter.serial !== before.serial) return null
  const toThousandths = (reading: string): number => Math.round(Number(reading) * READING_SCALE)
  const usage = toThousandths(meter.reading) - toThousandths(before.reading)
  return usage < 0 ? null : String(usage / READING_SCALE)
}

/** 0 until a returned count is recorded. */
export function countUnreturnedKeys(key: Check, before: Check | null): number {
  const issuedCount = key.issued_count ?? before?.issued_count ?? 0
  return key.returned_count === null ? 0 : Math.max(0, issuedCount - key.returned_count)
}
