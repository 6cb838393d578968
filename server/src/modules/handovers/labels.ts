import { and, eq, sql } from 'drizzle-orm'
import { items } from '@/modules/items/tables'
import { LABEL_LISTS } from '@/modules/labels/lists'
import { insertLabelNames } from '@/modules/labels/repository'
import type { WriteContext } from '@/modules/writes/transaction'

/**
 * Points the property's items at the user's own categories and brands, matched by name and created
 * where missing, so that they follow the new owner's renames and nobody else's.
 */
export async function adoptLabels(
  { transaction, user, now }: WriteContext,
  propertyId: string,
): Promise<void> {
  const isInProperty = eq(items.property_id, propertyId)
  for (const { table, itemColumns } of LABEL_LISTS) {
    if (!itemColumns) continue
    const nameColumn = items[itemColumns.name]
    const rows = await transaction
      .selectDistinct({ name: nameColumn })
      .from(items)
      .where(isInProperty)
    const names = rows.flatMap(({ name }) => name ?? [])
    await insertLabelNames(transaction, table, user.id, names, now)

    const hasSameName = sql`lower(${table.name}) = lower(${nameColumn})`
    await transaction
      .update(items)
      .set({ [itemColumns.id]: table.id, [itemColumns.name]: table.name })
      .from(table)
      .where(and(isInProperty, eq(table.user_id, user.id), hasSameName))
  }
}
