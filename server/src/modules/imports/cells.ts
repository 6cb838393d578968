import type { RowErrorCode } from '@domain/imports'
import { MAX_WARRANTY_MONTHS } from '@domain/warranty'

export type CellResult<Value> = { value: Value } | { error: RowErrorCode }

/** What people write for "no value". 0001-01-01 is the unset date in Homebox's exports. */
const PLACEHOLDER = /^([-–—?]*|#?n\/?a|none|null|unknown|tbc|tbd|0001-01-01.*)$/i
const LIFETIME = /^life\s?(time|long)?$/i
const DURATION = /^(\d{1,4}(?:[.,]\d{1,2})?)\s*(?:(y|yrs?|years?)|(m|mos?|mths?|months?))?\.?$/i

/** Ends a text of more than `maxLength` code points with an ellipsis. */
export function cutToLength(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  const characters = Array.from(text.slice(0, 2 * maxLength + 1))
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text
}

export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text)
}

export function isLifetime(text: string): boolean {
  return LIFETIME.test(text)
}

/** A number without a unit is in `defaultUnit`. */
export function parseWarrantyMonths(
  text: string,
  defaultUnit: 'months' | 'years',
): CellResult<number> {
  const [, count, yearUnit, monthUnit] = DURATION.exec(text.normalize('NFKC')) ?? []
  const isInYears = Boolean(yearUnit) || (!monthUnit && defaultUnit === 'years')
  const monthCount = Number(count?.replace(',', '.')) * (isInYears ? 12 : 1)
  return Number.isInteger(monthCount) && monthCount <= MAX_WARRANTY_MONTHS
    ? { value: monthCount }
    : { error: 'invalid_warranty' }
}

export function parseBoolean(text: string): CellResult<boolean> {
  if (/^(true|t|yes|y|1|x|✓)$/i.test(text)) return { value: true }
  return /^(false|f|no|n|0)$/i.test(text) ? { value: false } : { error: 'invalid_boolean' }
}

/** The only distinct value, or null when the values conflict or there are none. */
export function findUnanimousValue<Value>(values: Value[]): Value | null {
  const [value = null, ...otherValues] = new Set(values)
  return otherValues.length === 0 ? value : null
}
