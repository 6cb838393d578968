import { getOfferExpiry, isInviteExpired, type AssignableRole } from '@domain/sharing'
import type { RequestBody, Schemas } from '@/api/types'
import { t } from '@/i18n'
import { AppError } from '@/lib/appError'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import { createRecord, deleteRecord, updateRecord } from '@/sync/writes'
import { getMemberName, listMembershipsByEmail } from './queries'

type Membership = Schemas['Membership']
type Property = Schemas['Property']

export interface InviteFields {
  email: string
  role: AssignableRole
  message: string | null
  properties: Property[]
  groupName: string | null
}

function getMembershipPath({ property_id, id }: Membership): string {
  return `/properties/${property_id}/members/${id}`
}

/**
 * Queues one invite for those of `properties` that the address does not have yet. Throws
 * `already_member` or `already_invited` when it has them all.
 */
export async function sendInvite(account: Account, fields: InviteFields): Promise<void> {
  const { email, role, message, properties, groupName } = fields
  const now = getCurrentInstant(account)
  const propertyIds = properties.map(({ id }) => id)
  const existingMemberships = await listMembershipsByEmail(account.database, propertyIds, email)
  const expiredInvites = existingMemberships.filter((row) => isInviteExpired(row, now))
  const currentMemberships = existingMemberships.filter((row) => !isInviteExpired(row, now))
  const memberships = propertyIds
    .filter((id) => !currentMemberships.some(({ property_id }) => property_id === id))
    .map((property_id) => ({ id: createId(), property_id }))
  if (memberships.length === 0) {
    const isMember = currentMemberships.every(({ status }) => status === 'active')
    const code = isMember ? 'already_member' : 'already_invited'
    throw new AppError(code, `email has a membership in all ${properties.length} properties`)
  }

  const inviteId = createId()
  await account.outbox.enqueue({
    description: t('members.writes.invite', {
      name: email,
      property: groupName ?? properties.map(({ name }) => name).join(', '),
    }),
    method: 'POST',
    path: '/invites',
    body: {
      id: inviteId,
      invite_email: email,
      role,
      message,
      group_name: groupName,
      memberships,
    } satisfies RequestBody<'createInvite'>,
    changes: [
      ...expiredInvites.map(({ id }) => deleteRecord('memberships', id)),
      ...memberships.map((membership) =>
        createRecord('memberships', {
          ...membership,
          user_id: null,
          display_name: null,
          invite_email: email,
          role,
          status: 'invited',
          invited_by: account.userId,
          invite_id: inviteId,
          invite_expires_at: getOfferExpiry(now),
          created_at: now,
        }),
      ),
    ],
  })
}

export function resendInvite(account: Account, membership: Membership): Promise<void> {
  const invite_expires_at = getOfferExpiry(getCurrentInstant(account))
  return account.outbox.enqueue({
    description: t('members.writes.resend', { name: membership.invite_email }),
    method: 'POST',
    path: `${getMembershipPath(membership)}/resend`,
    changes: [updateRecord('memberships', membership.id, { invite_expires_at })],
  })
}

export function changeRole(
  account: Account,
  membership: Membership,
  role: AssignableRole,
): Promise<void> {
  return account.outbox.enqueue({
    description: t('members.writes.changeRole', { name: getMemberName(membership) }),
    method: 'PATCH',
    path: getMembershipPath(membership),
    body: { role },
    changes: [updateRecord('memberships', membership.id, { role })],
  })
}

export async function removeMember(
  account: Account,
  property: Property,
  membership: Membership,
): Promise<void> {
  if (await account.outbox.discardUnattemptedCreate(membership.id)) return
  const name = getMemberName(membership)
  await account.outbox.enqueue({
    description: t('members.writes.remove', { name, property: property.name }),
    method: 'DELETE',
    path: getMembershipPath(membership),
    changes: [deleteRecord('memberships', membership.id)],
  })
}

/** Waits for the user's unsent edits to the property. Its records go with the pull that follows. */
export function leaveProperty(
  account: Account,
  property: Property,
  membership: Membership,
): Promise<void> {
  return account.outbox.enqueue({
    description: t('members.writes.leave', { property: property.name }),
    method: 'DELETE',
    path: getMembershipPath(membership),
    changes: [deleteRecord('properties', property.id)],
  })
}
