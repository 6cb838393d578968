import { index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { DOCUMENT_KINDS } from '@domain/inventory'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { files, mimeType } from '@/modules/files/tables'
import { items } from '@/modules/items/tables'
import { properties } from '@/modules/properties/tables'

export const documentKind = pgEnum('document_kind', DOCUMENT_KINDS)

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    property_id: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    kind: documentKind().notNull(),
    title: text().notNull(),
    storage_key: uuid()
      .notNull()
      .references(() => files.id),
    mime: mimeType().notNull(),
    size_bytes: integer().notNull(),
    uploaded_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [index().on(table.property_id, table.id), index().on(table.storage_key)],
)

/** Links are rows, so that two members' additions never overwrite each other. */
export const documentLinks = pgTable(
  'document_links',
  {
    id: uuid().primaryKey(),
    property_id: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    document_id: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    item_id: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    updated_at: instant().notNull(),
  },
  (table) => [
    unique().on(table.document_id, table.item_id),
    index().on(table.item_id),
    index().on(table.property_id),
  ],
)
