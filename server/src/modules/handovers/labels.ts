import { eq, sql } from 'drizzle-orm'
import { items } from '@/modules/items/tables'
import { brands, categories } from '@/modules/labels/tables'
import type { WriteContext } from '@/modules/writes/transaction'

const LABEL_KINDS = [
  { table: categories, idColumn: items.category_id, nameColumn: items.category_name },
  { table: brands, idColumn: items.brand_id, nameColumn: items.brand_name },
]

/**
 * Points the property's items at the user's own categories and brands, matched by name and created
 * where missing, so that a previous owner's rename or delete no longer reaches them.
 */
export async function adoptLabels(
  { transaction, user, now }: WriteContext,
  propertyId: string,
): Promise<void> {
  const isInProperty = eq(items.property_id, propertyId)
  for (const { table, idColumn, nameColumn } of LABEL_KINDS) {
    await transaction.execute(sql`
      insert into ${table} (id, user_id, name, updated_at)
      select gen_random_uuid(), ${user.id}, min(${nameColumn}), ${now}
      from ${items}
      where ${isInProperty} and ${nameColumn} is not null
      group by lower(${nameColumn})
      on conflict do nothing
    `)
    await transaction.execute(sql`
      update ${items}
      set ${sql.identifier(idColumn.name)} = ${table.id},
        ${sql.identifier(nameColumn.name)} = ${table.name}
      from ${table}
      where ${isInProperty}
        and ${table.user_id} = ${user.id} and lower(${table.name}) = lower(${nameColumn})
    `)
  }
}
