import { integer, pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from '@/database/columns'

export const rateLimitWindows = pgTable('rate_limit_windows', {
  key_hash: text().primaryKey(),
  request_count: integer().notNull(),
  expires_at: instant().notNull(),
})
