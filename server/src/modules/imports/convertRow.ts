import { isLifetime, parseBoolean, parseWarrantyMonths, type CellResult } from './cells'
import { findCurrencyCode } from './currencies'
import { parseDate } from './dates'
import type { Layout } from './layout'
import { parsePrice } from './prices'
import { createRowError } from './rowErrors'
import { RowReader } from './rowReader'
import type { ImportedItem, RowError } from './schemas'
import type { SheetRow } from './sheet'

const TOTAL_LABEL = /^((grand |sub-? ?)?totals?( value| cost)?|sum):?$/i
const WARRANTY_FIELDS = ['warranty_months', 'warranty_years', 'warranty_end'] as const

/** "Total" followed by nothing but figures. */
function isTotalRow({ cells }: SheetRow): boolean {
  const [label = '', ...figures] = cells.filter(Boolean)
  return TOTAL_LABEL.test(label) && figures.every((figure) => !/\p{L}/u.test(figure))
}

function readDate(reader: RowReader, field: 'purchase_date' | 'warranty_end'): string | null {
  const { dateColumns, dateQuestion } = reader.layout
  return reader.readValue(field, (text) =>
    parseDate(text, dateColumns[field], dateQuestion?.answer ?? null),
  )
}

function parseCurrency(text: string, expectedCurrency: string): CellResult<string> {
  const value = /^[A-Z]{3}$/.test(text) ? text : findCurrencyCode(text, expectedCurrency)
  return value ? { value } : { error: 'unknown_currency' }
}

function readPrice(reader: RowReader): Pick<ImportedItem, 'price' | 'currency'> {
  const { currency: sheetCurrency, decimalQuestion } = reader.layout
  const rowCurrency = reader.readValue('currency', (text) => parseCurrency(text, sheetCurrency))
  const expectedCurrency = rowCurrency ?? sheetCurrency
  const price = reader.readValue('price', (text) =>
    parsePrice(text, decimalQuestion?.answer ?? null, expectedCurrency),
  )
  const currency = price?.currency ?? expectedCurrency
  if (rowCurrency && currency !== rowCurrency) reader.addError('currency_mismatch', 'price')
  return { price: price?.amount ?? null, currency }
}

function readWarranty(
  reader: RowReader,
): Pick<ImportedItem, 'warranty_months' | 'warranty_end' | 'has_lifetime_warranty'> {
  if (WARRANTY_FIELDS.some((field) => isLifetime(reader.getText(field)))) {
    return { warranty_months: null, warranty_end: null, has_lifetime_warranty: true }
  }
  return {
    warranty_months:
      reader.readValue('warranty_months', (text) => parseWarrantyMonths(text, 'months')) ??
      reader.readValue('warranty_years', (text) => parseWarrantyMonths(text, 'years')),
    warranty_end: readDate(reader, 'warranty_end'),
    has_lifetime_warranty: reader.readValue('has_lifetime_warranty', parseBoolean) ?? false,
  }
}

/** The user's own notes come first. An item has no quantity, so one other than 1 is a line too. */
function joinNotes(reader: RowReader): string {
  const { notePrefixes } = reader.layout
  const lines = reader
    .listCells('notes')
    .map(({ index, text }) => ({ prefix: notePrefixes[index] ?? '', text }))
    .sort((a, b) => a.prefix.localeCompare(b.prefix, 'en'))
    .map(({ prefix, text }) => prefix + text)
  const quantity = reader.getText('quantity')
  if (quantity && Number(quantity) !== 1) lines.push(`Quantity: ${quantity}`)
  return [...lines, ...reader.keptLines].join('\n')
}

/** A row gives an item or errors. Sortly's rows for folders give neither. */
export function convertRow(
  row: SheetRow,
  layout: Layout,
): { item?: ImportedItem; errors: RowError[] } {
  // Such a row's cells are shifted, so none of its values can be trusted.
  if (row.cells.slice(layout.headers.length).some(Boolean)) {
    return { errors: [createRowError('extra_cells', row.number)] }
  }
  if (isTotalRow(row)) return { errors: [createRowError('total_row', row.number)] }
  const reader = new RowReader(row, layout)
  if (reader.getText('entry_type').toLowerCase() === 'folder') return { errors: [] }

  const name = reader.readText(
    'name',
    reader.getText('name') || (row.cells[layout.fallbackNameIndex] ?? ''),
  )
  if (!name) reader.addError('missing_name', 'name')
  const roomPath = reader.listCells('room').map(({ text }) => text)
  const fields = {
    category_name: reader.readText('category_name'),
    brand_name: reader.readText('brand_name'),
    model_number: reader.readText('model_number'),
    serial: reader.readText('serial'),
    room: reader.readText('room', roomPath.join(' / ')),
    purchase_date: readDate(reader, 'purchase_date'),
    ...readPrice(reader),
    seller: reader.readText('seller'),
    ...readWarranty(reader),
    // The notes come last, because they take the other fields' invalid values.
    notes: reader.readText('notes', joinNotes(reader)),
  }
  const { errors } = reader
  return name && errors.length === 0 ? { item: { name, ...fields }, errors } : { errors }
}
