import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { getOfferExpiry, isInviteExpired } from '@domain/sharing'
import { normaliseEmail } from '@domain/text'
import type { Configuration } from '@/configuration'
import { matchesAnyId } from '@/database/queries'
import { ApiError, requireFound } from '@/http/apiError'
import { enqueueOfferMail, enqueueOutcomeMail } from '@/modules/inbox/mails'
import {
  assertOtherAddress,
  assertPending,
  authoriseRecipient,
  authoriseSending,
  closeOffer,
  sendOffer,
} from '@/modules/inbox/offers'
import { findOffer, lockOffer, updateOfferRow } from '@/modules/inbox/repository'
import type { OfferedProperty, OfferResult } from '@/modules/inbox/schemas'
import { listPropertiesByIds } from '@/modules/properties/repository'
import { clampEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { authoriseWrites } from './access'
import {
  insertMemberships,
  isInvitedThrough,
  listMembershipsByEmail,
  updateMemberships,
} from './repository'
import { refreshInvite, revokeInvites } from './revocation'
import type { Invite, InviteCreate, Membership, MembershipCreate } from './schemas'
import { authoriseManagement, getMembership } from './service'
import { memberships } from './tables'

/** An address has one membership in a property. A new invite replaces an expired one. */
async function assertInvitable(
  { transaction, now }: WriteContext,
  existingMemberships: Membership[],
): Promise<void> {
  const currentMembership = existingMemberships.find((row) => !isInviteExpired(row, now))
  if (currentMembership) {
    const { property_id, status } = currentMembership
    const code = status === 'active' ? 'already_member' : 'already_invited'
    throw new ApiError(409, code, `invite_email is already ${status} in property ${property_id}`, {
      fieldErrors: { invite_email: `is already ${status}` },
    })
  }
  const expiredIds = existingMemberships.map(({ id }) => id)
  await revokeInvites(transaction, matchesAnyId(memberships.id, expiredIds), now)
}

async function listOfferedProperties(
  { transaction, user }: WriteContext,
  propertyIds: string[],
  role: Membership['role'],
): Promise<OfferedProperty[]> {
  const properties = await listPropertiesByIds(transaction, propertyIds, user.id)
  return properties
    .map(({ id, name, type, address }) => ({ id, name, type, address, role }))
    .sort((first, second) => first.name.localeCompare(second.name))
}

export async function createInvite(
  context: WriteContext,
  configuration: Configuration,
  { id = randomUUID(), role, ...request }: InviteCreate,
): Promise<Invite> {
  const propertyIds = request.memberships.map((membership) => membership.property_id)
  await authoriseWrites(context, propertyIds, 'manage_members')
  const { transaction, user, now } = context
  const email = normaliseEmail(request.invite_email)
  const existingMemberships = await listMembershipsByEmail(transaction, propertyIds, email)
  const storedOffer = await findOffer(transaction, id)
  const isRepeat =
    storedOffer?.kind === 'invite' &&
    storedOffer.sender_id === user.id &&
    storedOffer.properties.every((property) => propertyIds.includes(property.id))
  if (isRepeat) return { id, memberships: existingMemberships }

  await authoriseSending(context)
  assertOtherAddress(user, 'invite_email', email)
  await assertInvitable(context, existingMemberships)
  await sendOffer(context, configuration, {
    id,
    kind: 'invite',
    to_email: email,
    message: request.message,
    group_name: request.group_name,
    properties: await listOfferedProperties(context, propertyIds, role),
  })
  await insertMemberships(
    transaction,
    request.memberships.map((membership) => ({
      id: membership.id ?? randomUUID(),
      property_id: membership.property_id,
      invite_id: id,
      invite_email: email,
      role,
      status: 'invited',
      invited_by: user.id,
      created_at: now,
      updated_at: clampEditTime(request.updated_at, now),
    })),
  )
  return { id, memberships: await listMembershipsByEmail(transaction, propertyIds, email) }
}

/** An invite to one property, which has the same id as its membership. */
export async function inviteMember(
  context: WriteContext,
  configuration: Configuration,
  propertyId: string,
  { id = randomUUID(), ...fields }: MembershipCreate,
): Promise<Membership> {
  await createInvite(context, configuration, {
    ...fields,
    id,
    memberships: [{ id, property_id: propertyId }],
  })
  return getMembership(context.transaction, propertyId, id)
}

/** Mails the invite again and restarts its lifetime. */
export async function resendInvite(
  context: WriteContext,
  configuration: Configuration,
  propertyId: string,
  membershipId: string,
): Promise<Membership> {
  const membership = await authoriseManagement(context, propertyId, membershipId)
  const { transaction, user, now } = context
  const { invite_id: inviteId } = membership
  if (!inviteId) {
    throw new ApiError(409, 'already_member', `Membership ${membershipId} is already active`)
  }
  await authoriseSending(context)
  const offer = requireFound(await lockOffer(transaction, inviteId), 'invite', inviteId)

  if (offer.sender_id === user.id) {
    await updateOfferRow(transaction, inviteId, {
      status: 'pending',
      expires_at: getOfferExpiry(now),
    })
    // The update makes each membership's new `invite_expires_at` part of the next pull.
    await updateMemberships(transaction, isInvitedThrough(inviteId), { invited_by: user.id })
    await enqueueOfferMail(transaction, configuration, offer, user)
  } else {
    // The caller may have no authority over the invite's other properties, so this one moves to
    // an invite of the caller's own.
    const newOffer = await sendOffer(context, configuration, {
      id: randomUUID(),
      kind: 'invite',
      to_email: offer.to_email,
      properties: await listOfferedProperties(context, [propertyId], membership.role),
    })
    await updateMemberships(transaction, eq(memberships.id, membershipId), {
      invite_id: newOffer.id,
      invited_by: user.id,
    })
    await refreshInvite(transaction, inviteId, now)
  }
  return getMembership(transaction, propertyId, membershipId)
}

export async function acceptInvite(
  context: WriteContext,
  configuration: Configuration,
  id: string,
): Promise<OfferResult> {
  const offer = await authoriseRecipient(context, 'invite', id)
  const { transaction, user, now } = context
  if (offer.status !== 'accepted') {
    assertPending(offer, now)
    await updateMemberships(transaction, isInvitedThrough(id), {
      status: 'active',
      user_id: user.id,
      invite_id: null,
    })
    await closeOffer(transaction, offer, 'accepted', now)
    await enqueueOutcomeMail(transaction, configuration, offer, 'accepted')
  }
  return { id, status: 'accepted' }
}
