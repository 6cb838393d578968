import { sql } from 'drizzle-orm'
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { HANDOVER_SCOPES } from '@domain/sharing'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { offers, offerStatus } from '@/modules/inbox/tables'
import { properties } from '@/modules/properties/tables'

export const handoverScope = pgEnum('handover_scope', HANDOVER_SCOPES)

/** The sender's side of a handover. It shares its id with the recipient's offer. */
export const handovers = pgTable(
  'handovers',
  {
    id: uuid()
      .primaryKey()
      .references(() => offers.id, { onDelete: 'cascade' }),
    property_id: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    from_user: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    to_email: text().notNull(),
    scope: handoverScope().notNull(),
    item_ids: uuid().array().notNull(),
    document_ids: uuid().array().notNull(),
    message: text(),
    status: offerStatus().notNull(),
    created_at: instant().notNull(),
    expires_at: instant().notNull(),
    responded_at: instant(),
    updated_at: instant().notNull(),
  },
  (table) => [
    index().on(table.property_id),
    uniqueIndex('handovers_one_pending')
      .on(table.property_id)
      .where(sql`${table.status} = 'pending'`),
  ],
)
