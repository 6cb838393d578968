import { index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { SCAN_FAILURE_REASONS, SCAN_STATUSES } from '@domain/scans'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { files, mimeType } from '@/modules/files/tables'
import type { Extraction } from './schemas'

export const scanStatus = pgEnum('scan_status', SCAN_STATUSES)
export const scanFailureReason = pgEnum('scan_failure_reason', SCAN_FAILURE_REASONS)

export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    // Null once saved: the file then belongs to the document, and follows its property's access.
    storage_key: uuid().references(() => files.id),
    mime: mimeType().notNull(),
    size_bytes: integer().notNull(),
    status: scanStatus().notNull(),
    extracted: jsonb().$type<Extraction>(),
    error: scanFailureReason(),
    // No foreign key, because the document is in another sync scope and may change hands.
    document_id: uuid(),
    /** The `Idempotency-Key` of the latest extraction, which tells a replay from a new attempt. */
    attempt_key: text(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [index().on(table.user_id, table.id), index().on(table.storage_key)],
)
export type ScanRow = typeof scans.$inferSelect
