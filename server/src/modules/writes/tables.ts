import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    operation: text().notNull(),
    result: json(),
    created_at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.key] })],
)
