import {
  char,
  date,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { SERVICE_TYPES } from '@domain/inventory'
import { instant, MONEY_PRECISION } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { documents } from '@/modules/documents/tables'
import { items } from '@/modules/items/tables'
import { properties } from '@/modules/properties/tables'

export const serviceType = pgEnum('service_type', SERVICE_TYPES)

const recordColumns = {
  id: uuid().primaryKey(),
  property_id: uuid()
    .notNull()
    .references(() => properties.id, { onDelete: 'cascade' }),
}

const itemRecordColumns = {
  ...recordColumns,
  item_id: uuid()
    .notNull()
    .references(() => items.id, { onDelete: 'cascade' }),
}

/** A recurring service of one item, such as a yearly gas check. */
export const serviceSchedules = pgTable(
  'service_schedules',
  {
    ...itemRecordColumns,
    title: text().notNull(),
    interval_months: integer().notNull(),
    earliest_due_date: date().notNull(),
    // Derived by `getNextDueDate` in each write, and stored so that SQL can filter and sort by it.
    next_due_date: date().notNull(),
    provider: text(),
    updated_at: instant().notNull(),
  },
  (table) => [index().on(table.property_id, table.id), index().on(table.item_id)],
)

export const serviceRecords = pgTable(
  'service_records',
  {
    ...itemRecordColumns,
    schedule_id: uuid().references(() => serviceSchedules.id, { onDelete: 'set null' }),
    date: date().notNull(),
    type: serviceType().notNull(),
    title: text(),
    provider: text(),
    cost: numeric(MONEY_PRECISION),
    currency: char({ length: 3 }).notNull(),
    notes: text(),
    created_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    updated_at: instant().notNull(),
  },
  (table) => [
    index().on(table.property_id, table.id),
    index().on(table.item_id),
    index().on(table.schedule_id, table.date),
  ],
)

export const serviceAttachments = pgTable(
  'service_attachments',
  {
    ...recordColumns,
    service_record_id: uuid()
      .notNull()
      .references(() => serviceRecords.id, { onDelete: 'cascade' }),
    document_id: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    updated_at: instant().notNull(),
  },
  (table) => [
    unique().on(table.service_record_id, table.document_id),
    index().on(table.document_id),
    index().on(table.property_id),
  ],
)
