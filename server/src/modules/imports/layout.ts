import { subYears } from 'date-fns/subYears'
import { MULTI_COLUMN_FIELDS, type ColumnMapping, type ImportField } from '@domain/imports'
import { ApiError } from '@/http/apiError'
import { isPlaceholder } from './cells'
import { findHeaderCurrency } from './currencies'
import { findDateQuestion, hasDates, readDateColumn, type DateColumn } from './dates'
import { findFallbackNameIndex, getHeaderLabel, isNotesHeader, suggestMapping } from './headers'
import { findDecimalQuestion } from './prices'
import type { DateQuestion, DecimalQuestion, ImportOptions } from './schemas'
import type { Sheet } from './sheet'

/** Everything that is decided for a sheet as a whole, before any row is converted. */
export interface Layout {
  headers: string[]
  mapping: ColumnMapping
  fallbackNameIndex: number
  /** By column index: what precedes the cell's text in the notes, such as "Asset Tag: ". */
  notePrefixes: string[]
  dateColumns: Record<'purchase_date' | 'warranty_end', DateColumn>
  dateQuestion: DateQuestion | null
  decimalQuestion: DecimalQuestion | null
  currency: string
  keepsInvalidValues: boolean
}

export interface ImportDefaults {
  currency: string
  now: Date
}

function listValues({ rows }: Sheet, columnIndex: number): string[] {
  return rows
    .map(({ cells }) => cells[columnIndex]?.trim() ?? '')
    .filter((text) => !isPlaceholder(text))
}

/** A column headed "Warranty" can hold a length or an end date. */
function inferMapping(sheet: Sheet, now: Date): ColumnMapping {
  const mapping = suggestMapping(sheet.headers)
  const index = mapping.indexOf('warranty_months')
  const holdsDates =
    !mapping.includes('warranty_end') && hasDates(readDateColumn(listValues(sheet, index), now))
  return holdsDates ? mapping.with(index, 'warranty_end') : mapping
}

function assertValidMapping(mapping: ColumnMapping, columnCount: number): void {
  if (mapping.length !== columnCount) {
    const message = `mapping has ${mapping.length} elements; file has ${columnCount} columns`
    throw new ApiError(400, 'validation_failed', message)
  }
  const repeatedField = mapping.find(
    (field, index) =>
      field && !MULTI_COLUMN_FIELDS.includes(field) && mapping.indexOf(field) !== index,
  )
  if (repeatedField) {
    throw new ApiError(400, 'validation_failed', `mapping has ${repeatedField} more than once`)
  }
}

export function decideLayout(
  sheet: Sheet,
  options: ImportOptions,
  defaults: ImportDefaults,
): Layout {
  const { headers } = sheet
  const mapping = options.mapping ?? inferMapping(sheet, defaults.now)
  assertValidMapping(mapping, headers.length)

  const listFieldValues = (field: ImportField): string[] =>
    listValues(sheet, mapping.indexOf(field))
  const dateColumns = {
    // A purchase is in the past, so its two-digit year is at most next year.
    purchase_date: readDateColumn(listFieldValues('purchase_date'), subYears(defaults.now, 48)),
    warranty_end: readDateColumn(listFieldValues('warranty_end'), defaults.now),
  }
  const priceHeader = headers[mapping.indexOf('price')] ?? ''
  return {
    headers,
    mapping,
    fallbackNameIndex: findFallbackNameIndex(headers),
    notePrefixes: headers.map((header) =>
      isNotesHeader(header) ? '' : `${getHeaderLabel(header)}: `,
    ),
    keepsInvalidValues: options.keep_invalid_values ?? false,
    dateColumns,
    dateQuestion: findDateQuestion(Object.values(dateColumns), options.date_order),
    decimalQuestion: findDecimalQuestion(listFieldValues('price'), options.decimal_separator),
    currency:
      options.currency ?? findHeaderCurrency(priceHeader, defaults.currency) ?? defaults.currency,
  }
}
