import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { PROPERTY_TYPES } from '@domain/properties'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { files } from '@/modules/files/tables'
import { scopes } from '@/modules/sync/tables'

export const propertyType = pgEnum('property_type', PROPERTY_TYPES)

export const properties = pgTable(
  'properties',
  {
    id: uuid()
      .primaryKey()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    owner_id: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    type: propertyType().notNull(),
    address: text(),
    notes: text(),
    cover_key: uuid().references(() => files.id),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [index().on(table.owner_id), index().on(table.cover_key)],
)
