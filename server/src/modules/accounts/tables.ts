import { sql } from 'drizzle-orm'
import {
  boolean,
  char,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { CODE_PURPOSES } from '@domain/accounts'
import { instant } from '@/database/columns'
import { scopes } from '@/modules/sync/tables'

export const users = pgTable(
  'users',
  {
    id: uuid()
      .primaryKey()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    email_verified_at: instant(),
    /** When another account verified `email`. This account must then choose a different address. */
    email_released_at: instant(),
    password_hash: text(),
    display_name: text().notNull(),
    default_currency: char({ length: 3 }).notNull(),
    is_digest_enabled: boolean().notNull().default(true),
    deletion_requested_at: instant(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    index().on(table.email),
    uniqueIndex('users_one_holder_per_email')
      .on(table.email)
      .where(sql`${table.email_released_at} is null`),
  ],
)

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

export const codePurpose = pgEnum('code_purpose', CODE_PURPOSES)

/** The latest code sent to each address for each purpose. The address need not have an account. */
export const emailCodes = pgTable(
  'email_codes',
  {
    email: text().notNull(),
    purpose: codePurpose().notNull(),
    code_hash: text().notNull(),
    attempt_count: integer().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
)
