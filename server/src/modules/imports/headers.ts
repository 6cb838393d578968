import { IMPORT_FIELDS, type ColumnMapping, type ImportField } from '@domain/imports'
import { foldText } from '@domain/text'

/**
 * The headers of Lintel, Homebox, Snipe-IT, Sortly and home-made sheets. When several columns match
 * one field, the earlier header in its list wins.
 */
const FIELD_HEADERS: Record<ImportField, string> = {
  name: 'item name, asset name, entry name, product name, name, item, product, appliance, asset, equipment, device, article, title, what, item description, description',
  category_name: 'category, category name, item type, type, kind',
  brand_name: 'brand, brand name, manufacturer, make, maker',
  model_number: 'model number, model no, model nr, model, part number',
  serial: 'serial number, serial no, serial nr, serial, s/n',
  room: 'room, room/location, location, primary folder, folder, area, where, default location',
  purchase_date:
    'purchase date, date purchased, date of purchase, purchased, purchased on, purchase time, date bought, bought, bought on, date acquired, acquired, date',
  price:
    'purchase price, purchase cost, price, price paid, cost, unit price, unit cost, paid, amount, value, estimated value',
  currency: 'currency, currency code',
  seller:
    'seller, purchase from, purchased from, bought from, bought at, where purchased, where bought, place of purchase, supplier, vendor, retailer, store, shop',
  warranty_months: 'warranty months, warranty length, warranty period, warranty, guarantee',
  warranty_years: 'warranty years, warranty yrs, guarantee years',
  warranty_end:
    'warranty end date, warranty end, warranty ends, warranty expires, warranty expiry, warranty expiry date, warranty expiration, warranty expiration date, warranty until, guarantee until, expiry date, expires',
  has_lifetime_warranty: 'lifetime warranty, has lifetime warranty',
  notes: 'notes, note, asset notes, comments, comment, remarks, details, description',
  quantity: 'quantity, qty',
  entry_type: 'entry type',
}

const CANDIDATES = IMPORT_FIELDS.flatMap((field) =>
  FIELD_HEADERS[field].split(',').map((header) => ({ field, key: toKey(header) })),
)
const KNOWN_KEYS = new Set(CANDIDATES.map(({ key }) => key))
const NOTE_KEYS = new Set(FIELD_HEADERS.notes.split(',').map(toKey))
/** Columns without a field of their own, which are worth keeping in the notes. */
const DETAIL_KEY = /^(warrantydetails|variantdetails|assettag|ordernumber|model|tags|labels)$/
const HOMEBOX_PREFIX = /^HB\.(field\.)?/i
const SUBFOLDER_KEY = /^subfolderlevel\d$/
/** A unit or a format, as in "Price (€)", "Cost EUR" and "Purchased [dd/mm/yyyy]". */
const HEADER_SUFFIX = /\s*[([].*$|[\s_](in )?[A-Z]{3}$/

function toKey(header: string): string {
  return foldText(header).replace(/[^a-z0-9]/g, '')
}

/** The header without Homebox's prefix, as a note's label shows it. */
export function getHeaderLabel(header: string): string {
  const label = header.replace(HOMEBOX_PREFIX, '').replaceAll('_', ' ')
  return label.charAt(0).toUpperCase() + label.slice(1)
}

function getHeaderKey(header: string): string {
  const key = toKey(getHeaderLabel(header))
  return KNOWN_KEYS.has(key) ? key : toKey(getHeaderLabel(header.replace(HEADER_SUFFIX, '')))
}

export function countKnownHeaders(cells: string[]): number {
  return new Set(cells.map(getHeaderKey).filter((key) => KNOWN_KEYS.has(key))).size
}

export function isNotesHeader(header: string): boolean {
  return header === '' || NOTE_KEYS.has(getHeaderKey(header))
}

/** In Snipe-IT, whose exports have an asset tag, an asset without a name goes by its model. */
export function findFallbackNameIndex(headers: string[]): number {
  const keys = headers.map(getHeaderKey)
  return keys.includes('assettag') ? keys.indexOf('model') : -1
}

function suggestAdditionalField(header: string): ImportField | null {
  const key = getHeaderKey(header)
  if (SUBFOLDER_KEY.test(key)) return 'room'
  return NOTE_KEYS.has(key) || DETAIL_KEY.test(key) || /^HB\.field\./i.test(header) ? 'notes' : null
}

export function suggestMapping(headers: string[]): ColumnMapping {
  const keys = headers.map(getHeaderKey)
  const mapping: ColumnMapping = headers.map(() => null)
  for (const { field, key } of CANDIDATES) {
    const index = keys.indexOf(key)
    if (index >= 0 && !mapping[index] && !mapping.includes(field)) mapping[index] = field
  }
  return headers.map((header, index) => mapping[index] ?? suggestAdditionalField(header))
}
