import { DAY_MS } from './calendarDates'
import { ROLES, type Role } from './properties'

/** An offer is an invite or a handover: something that its recipient accepts or declines. */
export const OFFER_KINDS = ['invite', 'handover'] as const
export type OfferKind = (typeof OFFER_KINDS)[number]

export const OFFER_STATUSES = ['pending', 'accepted', 'declined', 'cancelled', 'expired'] as const
export type OfferStatus = (typeof OFFER_STATUSES)[number]

export const HANDOVER_SCOPES = ['all', 'selected'] as const

/** The owner role moves only by a handover. */
export const ASSIGNABLE_ROLES = ['manager', 'editor', 'viewer'] as const
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number]

export const OFFER_LIFETIME_DAYS = 14
export const MAX_MESSAGE_LENGTH = 1000

export function getOfferExpiry(sentAt: string): string {
  return new Date(Date.parse(sentAt) + OFFER_LIFETIME_DAYS * DAY_MS).toISOString()
}

/** The stored status can be `pending` after `expires_at`, until the daily job updates it. */
export function getOfferStatus(
  offer: { status: OfferStatus; expires_at: string },
  now: string,
): OfferStatus {
  const isOverdue = Date.parse(offer.expires_at) <= Date.parse(now)
  return offer.status === 'pending' && isOverdue ? 'expired' : offer.status
}

/**
 * Whether an actor who has `manage_members` may change, resend or remove `membership`: it has a
 * lower role, or it is the actor's own unanswered invite.
 */
export function canManageMembership(
  actor: { userId: string; role: Role },
  membership: { role: Role; status: string; invited_by: string | null },
): boolean {
  const isOwnInvite = membership.status === 'invited' && membership.invited_by === actor.userId
  return isOwnInvite || ROLES.indexOf(actor.role) < ROLES.indexOf(membership.role)
}

export function isInviteExpired(
  { invite_expires_at: expiresAt }: { invite_expires_at: string | null },
  now: string,
): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= Date.parse(now)
}
