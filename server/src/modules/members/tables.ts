import { sql } from 'drizzle-orm'
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { MEMBERSHIP_STATUSES, ROLES } from '@domain/properties'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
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
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    index().on(table.property_id),
    uniqueIndex('memberships_one_active_per_user')
      .on(table.user_id, table.property_id)
      .where(sql`${table.status} = 'active'`),
    uniqueIndex('memberships_one_owner')
      .on(table.property_id)
      .where(sql`${table.role} = 'owner' and ${table.status} = 'active'`),
  ],
)
