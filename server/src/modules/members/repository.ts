import { randomUUID } from 'node:crypto'
import { and, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm'
import type { Role } from '@domain/properties'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import type { User } from '@/modules/accounts/schemas'
import { users } from '@/modules/accounts/tables'
import type { OfferedProperty } from '@/modules/inbox/schemas'
import { offers } from '@/modules/inbox/tables'
import { propertyPreferences } from '@/modules/preferences/tables'
import { properties } from '@/modules/properties/tables'
import type { Membership } from './schemas'
import { memberships } from './tables'

type MembershipRow = typeof memberships.$inferSelect

/** A member's current address, which can differ from the one in the row. */
const currentEmail = sql<string>`coalesce(${users.email}, ${memberships.invite_email})`

export function isActiveMembershipOf(userId: string): SQL | undefined {
  return and(eq(memberships.user_id, userId), eq(memberships.status, 'active'))
}

export function isInvitedThrough(inviteId: string): SQL | undefined {
  return and(eq(memberships.invite_id, inviteId), eq(memberships.status, 'invited'))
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
    .prepare('find_role')
    .execute()
  return membership?.role
}

export function listRoles(
  database: Queryable,
  userId: string,
  propertyIds: string[],
): Promise<{ propertyId: string; role: Role }[]> {
  return database
    .select({ propertyId: memberships.property_id, role: memberships.role })
    .from(memberships)
    .where(and(isActiveMembershipOf(userId), matchesAnyId(memberships.property_id, propertyIds)))
}

/** Leaves out removed memberships, so that later members do not learn earlier ones' addresses. */
function selectMemberships(
  database: Queryable,
  condition: SQL | undefined,
  limit: number,
): Promise<Membership[]> {
  return database
    .select({
      ...getTableColumns(memberships),
      invite_email: currentEmail,
      display_name: users.display_name,
      invite_expires_at: offers.expires_at,
    })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.user_id))
    .leftJoin(offers, eq(offers.id, memberships.invite_id))
    .where(and(ne(memberships.status, 'removed'), condition))
    .orderBy(memberships.id)
    .limit(limit)
}

export function listMembershipsByIds(database: Queryable, ids: string[]): Promise<Membership[]> {
  return selectMemberships(database, matchesAnyId(memberships.id, ids), ids.length)
}

export async function listMemberships(
  database: Queryable,
  propertyId: string,
  query: PageQuery,
): Promise<Page<Membership>> {
  const condition = and(
    eq(memberships.property_id, propertyId),
    isAfterCursor(memberships.id, query),
  )
  return toPage(await selectMemberships(database, condition, query.limit + 1), query)
}

export function listMembershipsByEmail(
  database: Queryable,
  propertyIds: string[],
  email: string,
): Promise<Membership[]> {
  const condition = and(matchesAnyId(memberships.property_id, propertyIds), eq(currentEmail, email))
  return selectMemberships(database, condition, propertyIds.length)
}

/** Includes removed memberships. */
export function listMembershipIds(
  database: Queryable,
  propertyId: string,
): Promise<{ id: string }[]> {
  return database
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.property_id, propertyId))
}

export async function findMembership(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<Membership | undefined> {
  const [membership] = await listMembershipsByIds(database, [id])
  return membership?.property_id === propertyId ? membership : undefined
}

export function listInvitedProperties(
  database: Queryable,
  inviteId: string,
): Promise<OfferedProperty[]> {
  const { id, name, type, address } = getTableColumns(properties)
  return database
    .select({ id, name, type, address, role: memberships.role })
    .from(memberships)
    .innerJoin(properties, eq(id, memberships.property_id))
    .where(isInvitedThrough(inviteId))
    .orderBy(name)
}

export async function insertMemberships(
  transaction: Queryable,
  rows: (typeof memberships.$inferInsert)[],
): Promise<void> {
  await transaction.insert(memberships).values(rows)
}

export function insertActiveMembership(
  transaction: Queryable,
  propertyId: string,
  user: User,
  role: Role,
  now: string,
): Promise<void> {
  return insertMemberships(transaction, [
    {
      id: randomUUID(),
      property_id: propertyId,
      user_id: user.id,
      invite_email: user.email,
      role,
      status: 'active',
      created_at: now,
      updated_at: now,
    },
  ])
}

export function updateMemberships(
  transaction: Queryable,
  condition: SQL | undefined,
  values: Partial<MembershipRow>,
): Promise<MembershipRow[]> {
  return transaction.update(memberships).set(values).where(condition).returning()
}

/** Also deletes each member's own settings for the property. */
export async function removeMemberships(
  transaction: Queryable,
  condition: SQL | undefined,
  now: string,
): Promise<MembershipRow[]> {
  const removedPairs = transaction
    .select({ userId: memberships.user_id, propertyId: memberships.property_id })
    .from(memberships)
    .where(and(condition, eq(memberships.status, 'active')))
  const preferencePair = sql`(${propertyPreferences.user_id}, ${propertyPreferences.property_id})`
  await transaction.delete(propertyPreferences).where(inArray(preferencePair, removedPairs))
  return updateMemberships(transaction, condition, { status: 'removed', updated_at: now })
}
