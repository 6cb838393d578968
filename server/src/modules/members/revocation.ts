import { and, eq, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { findPendingHandover } from '@/modules/handovers/repository'
import { withdrawOffer } from '@/modules/inbox/offers'
import { lockOffer, updateOfferRow } from '@/modules/inbox/repository'
import { listInvitedProperties, removeMemberships } from './repository'
import { memberships } from './tables'

/** Makes the recipient's offer list the invite's remaining properties, or cancels it at none. */
export async function refreshInvite(
  transaction: Queryable,
  inviteId: string,
  now: string,
): Promise<void> {
  await lockOffer(transaction, inviteId)
  const properties = await listInvitedProperties(transaction, inviteId)
  if (properties.length === 0) await withdrawOffer(transaction, inviteId, now)
  else await updateOfferRow(transaction, inviteId, { properties })
}

/** Removes the invited memberships that match `condition`. */
export async function revokeInvites(
  transaction: Queryable,
  condition: SQL | undefined,
  now: string,
): Promise<void> {
  const isInvited = and(condition, eq(memberships.status, 'invited'))
  const removedRows = await removeMemberships(transaction, isInvited, now)
  for (const inviteId of new Set(removedRows.map((row) => row.invite_id))) {
    if (inviteId) await refreshInvite(transaction, inviteId, now)
  }
}

/** Call before deleting a property, so that no inbox keeps an offer of it open. */
export async function withdrawPropertyOffers(
  transaction: Queryable,
  propertyId: string,
  now: string,
): Promise<void> {
  await revokeInvites(transaction, eq(memberships.property_id, propertyId), now)
  const handover = await findPendingHandover(transaction, propertyId)
  if (handover) await withdrawOffer(transaction, handover.id, now)
}
