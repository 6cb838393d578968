import type { ImportField, RowErrorCode } from '@domain/imports'
import { MAX_WARRANTY_MONTHS } from '@domain/warranty'
import { cutToLength } from './cells'
import type { RowError } from './schemas'

const MAX_EXCERPT_LENGTH = 60

const REASONS: Record<RowErrorCode, string> = {
  no_name_column: 'no column is mapped to name; pass mapping',
  missing_name: 'name is empty',
  too_long: 'the text exceeds max_length',
  extra_cells: 'the row has more cells than the header; quote cells that contain the delimiter',
  total_row: 'the row is a total, not an item',
  invalid_date: 'expected a date with a day, a month and a year',
  ambiguous_date: 'the day and month order is ambiguous; pass date_order',
  not_a_number: 'expected an amount of zero or more',
  too_many_decimals: 'the amount has more than 2 decimals',
  too_large: 'the amount has more than 10 integer digits',
  ambiguous_amount: 'the separator can mark decimals or thousands; pass decimal_separator',
  unknown_currency: 'expected an ISO 4217 code or the symbol of one currency',
  currency_mismatch: "the price's currency differs from the currency column",
  invalid_warranty: `expected 0 to ${MAX_WARRANTY_MONTHS} whole months`,
  invalid_boolean: 'expected yes or no',
}

export function createExcerpt(text: string): string {
  return cutToLength(text, MAX_EXCERPT_LENGTH)
}

export function createRowError(
  code: RowErrorCode,
  rowNumber: number,
  cell?: { field: ImportField; index: number; header: string; text: string },
): RowError {
  const value = cell?.text ? createExcerpt(cell.text) : null
  const location = cell ? `, column "${cell.header}", value "${value ?? ''}"` : ''
  return {
    row: rowNumber,
    column: cell?.header ?? null,
    field: cell?.field ?? null,
    column_index: cell?.index ?? null,
    value,
    code,
    message: `Row ${rowNumber}${location}: ${REASONS[code]}`,
  }
}

export function countInvalidRows(errors: RowError[]): number {
  return new Set(errors.map(({ row }) => row)).size
}
