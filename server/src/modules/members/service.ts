import { and, eq } from 'drizzle-orm'
import { canManageMembership } from '@domain/sharing'
import type { Queryable } from '@/database/connection'
import { ApiError, requireFound } from '@/http/apiError'
import { republishShareableLinks } from '@/modules/reviews/repository'
import { resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { authoriseWrite, ROLE_PERMISSIONS } from './access'
import { findMembership, removeMemberships, updateMemberships } from './repository'
import { refreshInvite, revokeInvites } from './revocation'
import type { Membership, MembershipUpdate } from './schemas'
import { memberships } from './tables'

export async function getMembership(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<Membership> {
  return requireFound(await findMembership(database, propertyId, id), 'membership', id)
}

/** The first line of a write to another person's membership. */
export async function authoriseManagement(
  context: WriteContext,
  propertyId: string,
  id: string,
): Promise<Membership> {
  const role = await authoriseWrite(context, propertyId, 'manage_members')
  const membership = await getMembership(context.transaction, propertyId, id)
  if (!canManageMembership({ userId: context.user.id, role }, membership)) {
    throw new ApiError(403, 'forbidden', `Role ${role} cannot manage role ${membership.role}`)
  }
  return membership
}

/** Otherwise a manager could return through an invite that they sent to a second address. */
async function revokeInvitesSentBy(
  { transaction, now }: WriteContext,
  { property_id, user_id }: Membership,
): Promise<void> {
  if (!user_id) return
  const isSent = and(eq(memberships.property_id, property_id), eq(memberships.invited_by, user_id))
  await revokeInvites(transaction, isSent, now)
}

export async function changeRole(
  context: WriteContext,
  propertyId: string,
  id: string,
  { role, updated_at }: MembershipUpdate,
): Promise<Membership> {
  const membership = await authoriseManagement(context, propertyId, id)
  const { transaction, now } = context
  const values = { role, updated_at: resolveEditTime(updated_at, membership.updated_at, now) }
  await updateMemberships(transaction, eq(memberships.id, id), values)
  if (membership.invite_id) await refreshInvite(transaction, membership.invite_id, now)
  else await republishShareableLinks(transaction, propertyId)
  if (!ROLE_PERMISSIONS[role].includes('manage_members')) {
    await revokeInvitesSentBy(context, membership)
  }
  return { ...membership, ...values }
}

/** Removes a member, revokes an invite, or leaves the property when `id` is the caller's own. */
export async function removeMember(
  context: WriteContext,
  propertyId: string,
  id: string,
): Promise<void> {
  const role = await authoriseWrite(context, propertyId, 'read')
  const { transaction, user, now } = context
  const membership = await getMembership(transaction, propertyId, id)
  const isLeaving = membership.user_id === user.id && role !== 'owner'
  if (!isLeaving) await authoriseManagement(context, propertyId, id)

  await removeMemberships(transaction, eq(memberships.id, id), now)
  if (membership.invite_id) await refreshInvite(transaction, membership.invite_id, now)
  await revokeInvitesSentBy(context, membership)
}
