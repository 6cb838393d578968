import { sql } from 'drizzle-orm'
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { instant } from '@/database/columns'
import { users } from '@/modules/accounts/tables'

/** Categories, brands and property groups are each a user's list of unique names. */
function defineLabelTable(tableName: string) {
  return pgTable(
    tableName,
    {
      id: uuid().primaryKey(),
      user_id: uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' }),
      name: text().notNull(),
      updated_at: instant().notNull(),
    },
    (table) => [
      uniqueIndex(`${tableName}_unique_name`).on(table.user_id, sql`lower(${table.name})`),
    ],
  )
}

export type LabelTable = ReturnType<typeof defineLabelTable>

export const categories = defineLabelTable('categories')
export const brands = defineLabelTable('brands')
export const propertyGroups = defineLabelTable('property_groups')
