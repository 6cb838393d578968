import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { propertyGroups } from '@/modules/labels/tables'
import { properties } from '@/modules/properties/tables'

/** One user's settings for one property: its named group and whether its alerts are muted. */
export const propertyPreferences = pgTable(
  'property_preferences',
  {
    /** Unique within the user's scope only. Two offline devices derive the same value. */
    id: uuid()
      .notNull()
      .generatedAlwaysAs(sql`property_id`),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    property_id: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    group_id: uuid().references(() => propertyGroups.id, { onDelete: 'set null' }),
    muted: boolean().notNull().default(false),
    updated_at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.property_id] }),
    index().on(table.property_id),
    index().on(table.group_id),
  ],
)
