import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import type { TemplateRoom } from '@domain/inspections/types'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'

export const reportTemplates = pgTable(
  'report_templates',
  {
    id: uuid().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    rooms: jsonb().$type<TemplateRoom[]>().notNull(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [index().on(table.user_id, table.id)],
)
