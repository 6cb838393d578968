import {
  getCheckStatus,
  getEntryStatus,
  formatEntryName,
  listCheckValues,
} from '@domain/inspections/descriptions'
import type { OutlineCheck, OutlineEntry } from '@domain/inspections/outline'
import { CLEANLINESS_LABELS, LIABILITY_LABELS } from '@domain/inspections/wording'
import type { User } from '@/modules/accounts/schemas'
import type { CsvColumns } from './csv'
import type { DocumentRow, ItemRow, PropertyRow, ScheduleRow, ServiceRecordRow } from './repository'

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1)
}

/** The import maps every header here to its field, except the last two, which are derived. */
export const ITEM_COLUMNS: CsvColumns<ItemRow> = {
  Name: (item) => item.name,
  Category: (item) => item.category_name,
  Brand: (item) => item.brand_name,
  'Model number': (item) => item.model_number,
  'Serial number': (item) => item.serial,
  Room: (item) => item.room,
  'Purchase date': (item) => item.purchase_date,
  Price: (item) => item.price,
  Currency: (item) => item.currency,
  Seller: (item) => item.seller,
  'Warranty months': (item) => item.warranty_months,
  'Warranty end date': (item) => item.warranty_end,
  'Lifetime warranty': (item) => (item.has_lifetime_warranty ? 'Yes' : 'No'),
  Notes: (item) => item.notes,
  'Covered until': (item) => item.effective_warranty_end,
  Property: (item) => item.property_name,
}

export const SERVICE_RECORD_COLUMNS: CsvColumns<ServiceRecordRow> = {
  Date: (record) => record.date,
  Item: (record) => record.item_name,
  'Serial number': (record) => record.item_serial,
  Type: (record) => capitalise(record.type),
  Work: (record) => record.title,
  Provider: (record) => record.provider,
  Cost: (record) => record.cost,
  Currency: (record) => record.currency,
  Notes: (record) => record.notes,
  Property: (record) => record.property_name,
}

export const SCHEDULE_COLUMNS: CsvColumns<ScheduleRow> = {
  Item: (schedule) => schedule.item_name,
  Service: (schedule) => schedule.title,
  'Months between services': (schedule) => schedule.interval_months,
  'Next due': (schedule) => schedule.next_due_date,
  Provider: (schedule) => schedule.provider,
}

export const DOCUMENT_COLUMNS: CsvColumns<DocumentRow & { path: string }> = {
  Title: (document) => document.title,
  Kind: (document) => capitalise(document.kind),
  Items: (document) => document.item_names,
  Added: (document) => document.created_at.slice(0, 10),
  File: (document) => document.path,
}

export const PROPERTY_COLUMNS: CsvColumns<PropertyRow> = {
  Name: (property) => property.name,
  Type: (property) => capitalise(property.type),
  Address: (property) => property.address,
  Notes: (property) => property.notes,
  'Your role': (property) => capitalise(property.role),
}

export const ACCOUNT_COLUMNS: CsvColumns<User> = {
  Name: (user) => user.display_name,
  Email: (user) => user.email,
  'Default currency': (user) => user.default_currency,
  Joined: (user) => user.created_at.slice(0, 10),
}

export const ENTRY_COLUMNS: CsvColumns<OutlineEntry & { currency: string }> = {
  Number: ({ number }) => number,
  Room: ({ room }) => room.name,
  Entry: ({ entry }) => formatEntryName(entry),
  Condition: ({ entry }) => getEntryStatus(entry).label,
  'Earlier condition': ({ before }) => before && getEntryStatus(before).label,
  Cleanliness: ({ entry }) => entry.cleanliness && CLEANLINESS_LABELS[entry.cleanliness],
  Quantity: ({ entry }) => entry.quantity,
  Note: ({ entry }) => entry.note,
  'Room note': ({ room }) => room.note,
  Liability: ({ entry }) => entry.liability && LIABILITY_LABELS[entry.liability],
  Cost: ({ entry }) => entry.cost,
  Currency: ({ entry, currency }) => entry.cost && currency,
}

export const CHECK_COLUMNS: CsvColumns<OutlineCheck> = {
  Kind: ({ check }) => capitalise(check.kind),
  Name: ({ check }) => check.name,
  Result: (row) => getCheckStatus(row)?.label,
  Details: (row) =>
    listCheckValues(row, 'Earlier')
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n'),
  Note: ({ check }) => check.note,
}
