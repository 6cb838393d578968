import { date, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { ALERT_GROUPS } from '@domain/alerts'
import { users } from '@/modules/accounts/tables'
import { items } from '@/modules/items/tables'

export const alertGroup = pgEnum('alert_group', ALERT_GROUPS)

/** One row for each threshold that a digest has reported to a user. */
export const digestEntries = pgTable(
  'digest_entries',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    item_id: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    alert_id: uuid().notNull(),
    due_date: date().notNull(),
    alert_group: alertGroup().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.alert_id, table.due_date, table.alert_group] }),
    index().on(table.item_id),
  ],
)

export const unsubscribeTokens = pgTable(
  'unsubscribe_tokens',
  {
    token_hash: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.user_id)],
)
