import { and, eq, getTableColumns, type SQL } from 'drizzle-orm'
import type { Role } from '@domain/properties'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { users } from '@/modules/accounts/tables'
import type { Membership } from './schemas'
import { memberships } from './tables'

export function isActiveMembershipOf(userId: string): SQL | undefined {
  return and(eq(memberships.user_id, userId), eq(memberships.status, 'active'))
}

export async function findRole(
  database: Queryable,
  userId: string,
  propertyId: string,
): Promise<Role | undefined> {
  const [membership] = await database
    .select({ role: memberships.role })
    .from(memberships)
    .where(and(isActiveMembershipOf(userId), eq(memberships.property_id, propertyId)))
  return membership?.role
}

export async function insertMembership(
  transaction: Queryable,
  values: typeof memberships.$inferInsert,
): Promise<void> {
  await transaction.insert(memberships).values(values)
}

export function listMembershipsByIds(database: Queryable, ids: string[]): Promise<Membership[]> {
  return database
    .select({ ...getTableColumns(memberships), display_name: users.display_name })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.user_id))
    .where(matchesAnyId(memberships.id, ids))
}
