import { boolean, char, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '@/database/columns'
import { scopes } from '@/modules/sync/tables'

export const users = pgTable('users', {
  id: uuid()
    .primaryKey()
    .references(() => scopes.id, { onDelete: 'cascade' }),
  email: text().notNull().unique(),
  email_verified_at: instant(),
  password_hash: text(),
  display_name: text().notNull(),
  default_currency: char({ length: 3 }).notNull(),
  is_digest_enabled: boolean().notNull().default(true),
  deletion_requested_at: instant(),
  created_at: instant().notNull(),
  updated_at: instant().notNull(),
})

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.user_id)],
)
