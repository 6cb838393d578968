import { and, eq, sql, type Column, type SQL } from 'drizzle-orm'
import { items } from '@/modules/items/tables'
import { LABEL_LISTS } from '@/modules/labels/lists'
import { insertLabelNames } from '@/modules/labels/repository'
import type { WriteContext } from '@/modules/writes/transaction'

/** SQL expressions over a row of `items`, keyed by the column that each one replaces. */
export type LabelValues = Record<string, SQL>

/**
 * Adds the matching items' category and brand names to the user's lists, and returns the values
 * that point an item at those lists, so that it follows the new owner's renames and nobody else's.
 */
export async function adoptLabels(
  { transaction, user, now }: WriteContext,
  itemCondition: SQL | undefined,
): Promise<LabelValues> {
  const values: LabelValues = {}
  for (const { table, itemColumns } of LABEL_LISTS) {
    if (!itemColumns) continue
    const nameColumn = items[itemColumns.name]
    const rows = await transaction
      .selectDistinct({ name: nameColumn })
      .from(items)
      .where(itemCondition)
    const names = rows.flatMap(({ name }) => name ?? [])
    await insertLabelNames(transaction, table, user.id, names, now)

    const isMatch = and(
      eq(table.user_id, user.id),
      sql`lower(${table.name}) = lower(${nameColumn})`,
    )
    const selectMatch = (column: Column): SQL =>
      sql`(select ${column} from ${table} where ${isMatch})`
    values[itemColumns.id] = selectMatch(table.id)
    values[itemColumns.name] = sql`coalesce(${selectMatch(table.name)}, ${nameColumn})`
  }
  return values
}
