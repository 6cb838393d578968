import { sql } from 'drizzle-orm'
import {
  boolean,
  char,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant, MONEY_PRECISION } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { files } from '@/modules/files/tables'
import { brands, categories } from '@/modules/labels/tables'
import { properties } from '@/modules/properties/tables'

export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey(),
    property_id: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    // Categories and brands belong to one user, so an item carries their names for other members.
    category_id: uuid().references(() => categories.id, { onDelete: 'set null' }),
    category_name: text(),
    brand_id: uuid().references(() => brands.id, { onDelete: 'set null' }),
    brand_name: text(),
    room: text(),
    purchase_date: date(),
    price: numeric(MONEY_PRECISION),
    currency: char({ length: 3 }).notNull(),
    seller: text(),
    serial: text(),
    model_number: text(),
    notes: text(),
    photo_key: uuid().references(() => files.id),
    warranty_months: integer(),
    warranty_end: date(),
    has_lifetime_warranty: boolean().notNull().default(false),
    effective_warranty_end: date().generatedAlwaysAs(
      sql`case when has_lifetime_warranty then null else coalesce(warranty_end, (purchase_date + make_interval(months => warranty_months))::date) end`,
    ),
    created_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    index().on(table.property_id, table.id),
    index().on(table.category_id),
    index().on(table.brand_id),
    index().on(table.photo_key),
  ],
)
