import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from './limits'

export const MAX_IMPORT_COLUMNS = 200

/** What a spreadsheet column can be mapped to. */
export const IMPORT_FIELDS = [
  'name',
  'category_name',
  'brand_name',
  'model_number',
  'serial',
  'room',
  'purchase_date',
  'price',
  'currency',
  'seller',
  'warranty_months',
  'warranty_years',
  'warranty_end',
  'has_lifetime_warranty',
  'notes',
  'quantity',
  'entry_type',
] as const
export type ImportField = (typeof IMPORT_FIELDS)[number]

/** The field of each column, by column index. Null leaves a column out. */
export type ColumnMapping = (ImportField | null)[]

/** Several columns can be mapped to these fields; their cells are joined. */
export const MULTI_COLUMN_FIELDS: readonly ImportField[] = ['room', 'notes']

export const TEXT_FIELD_LIMITS = {
  name: MAX_NAME_LENGTH,
  category_name: MAX_LABEL_LENGTH,
  brand_name: MAX_LABEL_LENGTH,
  model_number: MAX_TEXT_LENGTH,
  serial: MAX_TEXT_LENGTH,
  room: MAX_NAME_LENGTH,
  seller: MAX_TEXT_LENGTH,
  notes: MAX_NOTE_LENGTH,
} as const
export type TextField = keyof typeof TEXT_FIELD_LIMITS

export const DATE_ORDERS = ['day_first', 'month_first'] as const
export type DateOrder = (typeof DATE_ORDERS)[number]

/** Every `code` in a preview's `validation_errors`. The app has a sentence for each one. */
export const ROW_ERROR_CODES = [
  'no_name_column',
  'missing_name',
  'too_long',
  'extra_cells',
  'total_row',
  'invalid_date',
  'ambiguous_date',
  'not_a_number',
  'too_many_decimals',
  'too_large',
  'ambiguous_amount',
  'unknown_currency',
  'currency_mismatch',
  'invalid_warranty',
  'invalid_boolean',
] as const
export type RowErrorCode = (typeof ROW_ERROR_CODES)[number]

/** Whether `keep_invalid_values` can save the row, by moving the cell's text into the notes. */
export function isValueError(error: { code: RowErrorCode; field: ImportField | null }): boolean {
  const { code, field } = error
  return !!field && field !== 'notes' && code !== 'missing_name' && !isAmbiguityError(error)
}

/** These errors end when the caller passes `date_order` or `decimal_separator`. */
export function isAmbiguityError({ code }: { code: RowErrorCode }): boolean {
  return code === 'ambiguous_date' || code === 'ambiguous_amount'
}
