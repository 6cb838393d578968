import { sql } from 'drizzle-orm'
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { MEMBERSHIP_STATUSES, ROLES } from '@domain/properties'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { offers } from '@/modules/inbox/tables'
import { properties } from '@/modules/properties/tables'

export const role = pgEnum('role', ROLES)
export const membershipStatus = pgEnum('membership_status', MEMBERSHIP_STATUSES)

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey(),
    property_id: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    user_id: uuid().references(() => users.id, { onDelete: 'cascade' }),
    invite_email: text().notNull(),
    role: role().notNull(),
    status: membershipStatus().notNull(),
    invited_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The invite that offers this membership. Null once it is accepted. */
    invite_id: uuid().references(() => offers.id, { onDelete: 'cascade' }),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    index().on(table.property_id),
    index().on(table.invite_id),
    uniqueIndex('memberships_one_invite_per_email')
      .on(table.property_id, table.invite_email)
      .where(sql`${table.status} = 'invited'`),
    uniqueIndex('memberships_one_active_per_user')
      .on(table.user_id, table.property_id)
      .where(sql`${table.status} = 'active'`),
    uniqueIndex('memberships_one_owner')
      .on(table.property_id)
      .where(sql`${table.role} = 'owner' and ${table.status} = 'active'`),
  ],
)
