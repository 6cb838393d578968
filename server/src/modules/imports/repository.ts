import { eq, sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { items } from '@/modules/items/tables'
import type { WriteContext } from '@/modules/writes/transaction'
import type { ImportedItem } from './schemas'

/** The fields by which a row is recognised as an item that the property already has. */
export type ItemIdentity = Pick<
  ImportedItem,
  'name' | 'serial' | 'room' | 'purchase_date' | 'price'
>

export function listItemIdentities(
  database: Queryable,
  propertyId: string,
): Promise<ItemIdentity[]> {
  const { name, serial, room, purchase_date, price } = items
  return database
    .select({ name, serial, room, purchase_date, price })
    .from(items)
    .where(eq(items.property_id, propertyId))
}

const IMPORTED_COLUMNS = sql`name, category_id, category_name, brand_id, brand_name, room,
  purchase_date, price, currency, seller, serial, model_number, notes, warranty_months,
  warranty_end, has_lifetime_warranty`

/** One statement with one parameter for the rows, whatever their number. */
export async function insertImportedItems(
  { transaction, user, now }: WriteContext,
  propertyId: string,
  rows: (ImportedItem & { category_id?: string; brand_id?: string })[],
): Promise<void> {
  await transaction.execute(sql`
    insert into items (id, property_id, created_by, created_at, updated_at, ${IMPORTED_COLUMNS})
    select gen_random_uuid(), ${propertyId}, ${user.id}, ${now}, ${now}, ${IMPORTED_COLUMNS}
    from json_populate_recordset(null::items, ${JSON.stringify(rows)})
  `)
}
