import { sql } from 'drizzle-orm'
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { OFFER_KINDS, OFFER_STATUSES } from '@domain/sharing'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import type { HandoverPreview, OfferedProperty } from './schemas'

export const offerKind = pgEnum('offer_kind', OFFER_KINDS)
export const offerStatus = pgEnum('offer_status', OFFER_STATUSES)

/**
 * The recipient's side of an invite or a handover. `properties` and `preview` are snapshots, so a
 * closed offer reveals nothing that the sender changes later.
 */
export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey(),
    kind: offerKind().notNull(),
    status: offerStatus().notNull(),
    sender_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    to_email: text().notNull(),
    /** Null, and so in no sync scope, until an account has verified `to_email`. */
    recipient_id: uuid().references(() => users.id, { onDelete: 'cascade' }),
    message: text(),
    group_name: text(),
    properties: jsonb().$type<OfferedProperty[]>().notNull(),
    preview: jsonb().$type<HandoverPreview>(),
    /** The property that an accepted handover gave to the recipient. */
    received_property_id: uuid(),
    created_at: instant().notNull(),
    expires_at: instant().notNull(),
    responded_at: instant(),
  },
  (table) => [
    index().on(table.sender_id),
    index().on(table.recipient_id),
    index()
      .on(table.to_email)
      .where(sql`${table.recipient_id} is null`),
    index()
      .on(table.expires_at)
      .where(sql`${table.status} = 'pending'`),
  ],
)

export type OfferRow = typeof offers.$inferSelect
