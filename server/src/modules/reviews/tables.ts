import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { inspectionColumns } from '@/modules/inspections/tables'

export const reviewLinks = pgTable(
  'review_links',
  {
    id: uuid().primaryKey(),
    ...inspectionColumns,
    /** Not hashed: the mail about a reply repeats the link, and an editor can share it again. */
    token: text().notNull().unique(),
    recipient_name: text().notNull(),
    /** Null for a link that is sent through the share sheet. */
    recipient_email: text(),
    message: text(),
    sent_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    expires_at: instant().notNull(),
    opened_at: instant(),
    acknowledged_at: instant(),
    acknowledged_name: text(),
    revoked_at: instant(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    index().on(table.inspection_id),
    index().on(table.property_id),
    index().on(table.sent_by),
  ],
)
export type ReviewLinkRow = typeof reviewLinks.$inferSelect

export const reviewComments = pgTable(
  'review_comments',
  {
    id: uuid().primaryKey(),
    /** Orders comments that have the same `created_at`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    ...inspectionColumns,
    link_id: uuid()
      .notNull()
      .references(() => reviewLinks.id, { onDelete: 'cascade' }),
    /** An entry of the snapshot, or null for a comment on the whole report. */
    entry_id: uuid(),
    /** Such as "2.4 Sofa, Living room", so that listing comments needs no snapshot. */
    entry_label: text(),
    body: text().notNull(),
    /** A reply is by a member, `author_id`. Any other comment is by the link's recipient. */
    is_reply: boolean().notNull(),
    author_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    created_at: instant().notNull(),
  },
  (table) => [
    index().on(table.link_id),
    index().on(table.inspection_id),
    index().on(table.author_id),
  ],
)
