import { and, eq, inArray, not } from 'drizzle-orm'
import { ROLES } from '@domain/properties'
import type { Queryable } from '@/database/connection'
import { items } from '@/modules/items/tables'
import { ROLE_PERMISSIONS } from '@/modules/members/access'
import { isActiveMembershipOf } from '@/modules/members/repository'
import { memberships } from '@/modules/members/tables'
import type { WriteContext } from '@/modules/writes/transaction'

/** The columns in which an item holds a label's id and a copy of its name. */
export type ItemLabelColumns =
  { id: 'category_id'; name: 'category_name' } | { id: 'brand_id'; name: 'brand_name' }

const EDITING_ROLES = ROLES.filter((role) => ROLE_PERMISSIONS[role].includes('edit_records'))

export async function listLabelledPropertyIds(
  database: Queryable,
  columns: ItemLabelColumns,
  labelId: string,
): Promise<string[]> {
  const rows = await database
    .selectDistinct({ id: items.property_id })
    .from(items)
    .where(eq(items[columns.id], labelId))
  return rows.map(({ id }) => id)
}

/**
 * Copies a label's new name to its items; null removes the label. An item in a property that the
 * caller can no longer edit keeps its name and stops following the label.
 */
export async function propagateLabelName(
  { transaction, user }: WriteContext,
  columns: ItemLabelColumns,
  labelId: string,
  name: string | null,
): Promise<void> {
  const hasLabel = eq(items[columns.id], labelId)
  const isEditable = inArray(
    items.property_id,
    transaction
      .select({ id: memberships.property_id })
      .from(memberships)
      .where(and(isActiveMembershipOf(user.id), inArray(memberships.role, EDITING_ROLES))),
  )
  await transaction
    .update(items)
    .set({ [columns.id]: null })
    .where(and(hasLabel, not(isEditable)))
  await transaction
    .update(items)
    .set({ [columns.id]: name === null ? null : labelId, [columns.name]: name })
    .where(hasLabel)
}
