import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { ALLOWED_MIME_TYPES } from '@domain/limits'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'

export const mimeType = pgEnum('mime_type', ALLOWED_MIME_TYPES)

/** `id` is the file's storage key. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    mime: mimeType().notNull(),
    size_bytes: integer().notNull(),
    sha256: text().notNull(),
    uploaded_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** When the clean-up job first found no record that refers to the file. */
    unreferenced_since: instant(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.uploaded_by)],
)

export type FileRow = typeof files.$inferSelect
