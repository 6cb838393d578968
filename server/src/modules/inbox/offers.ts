import { and, eq, isNull, lte, or } from 'drizzle-orm'
import { getOfferExpiry, getOfferStatus, type OfferKind, type OfferStatus } from '@domain/sharing'
import type { Configuration } from '@/configuration'
import type { Queryable } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import { ApiError, requireFound } from '@/http/apiError'
import { runForEach } from '@/jobs/runForEach'
import type { User } from '@/modules/accounts/schemas'
import { handovers } from '@/modules/handovers/tables'
import { isInvitedThrough, removeMemberships } from '@/modules/members/repository'
import { runTransaction, type WriteContext } from '@/modules/writes/transaction'
import { consumeRateLimit, type RateLimit } from '@/security/rateLimit'
import { enqueueCancellationMail, enqueueOfferMail, enqueueOutcomeMail } from './mails'
import {
  insertOffer,
  listPendingOfferIds,
  lockAddress,
  lockOffer,
  updateOfferRow,
} from './repository'
import type { OfferResult } from './schemas'
import { offers, type OfferRow } from './tables'

export const OFFER_RATE_LIMIT: RateLimit = {
  name: 'send_offer',
  maxRequestCount: 50,
  windowSeconds: 60 * 60,
}

type ClosedStatus = Exclude<OfferStatus, 'pending'>
type OfferFields = Pick<
  typeof offers.$inferInsert,
  'id' | 'kind' | 'to_email' | 'message' | 'group_name' | 'properties' | 'preview'
>

/** Every request that mails another person passes this: a verified sender, within the rate limit. */
export async function authoriseSending({ transaction, user, now }: WriteContext): Promise<void> {
  if (!user.email_verified_at) {
    throw new ApiError(403, 'email_not_verified', 'Sending mail requires a verified email')
  }
  await consumeRateLimit(transaction, OFFER_RATE_LIMIT, user.id, now)
}

export function assertOtherAddress(user: User, field: string, email: string): void {
  if (email !== user.email) return
  throw new ApiError(422, 'own_address', `${field} must differ from the sender's email`, {
    fieldErrors: { [field]: "must differ from the sender's email" },
  })
}

export async function sendOffer(
  { transaction, user, now }: WriteContext,
  configuration: Configuration,
  fields: OfferFields,
): Promise<OfferRow> {
  const offer = await insertOffer(transaction, {
    ...fields,
    message: fields.message?.trim() || null,
    status: 'pending',
    sender_id: user.id,
    created_at: now,
    expires_at: getOfferExpiry(now),
  })
  await enqueueOfferMail(transaction, configuration, offer, user)
  return offer
}

/** The first line of an accept or a decline. Anyone but the verified recipient gets 404. */
export async function authoriseRecipient(
  { transaction, user }: WriteContext,
  kind: OfferKind,
  id: string,
): Promise<OfferRow> {
  const isAddressed = and(eq(offers.kind, kind), eq(offers.recipient_id, user.id))
  return requireFound(await lockOffer(transaction, id, isAddressed), kind, id)
}

export function assertPending(offer: OfferRow, now: string): void {
  const status = getOfferStatus(offer, now)
  if (status === 'pending') return
  const code = status === 'expired' ? 'offer_expired' : 'offer_closed'
  throw new ApiError(409, code, `The ${offer.kind} ${offer.id} has status ${status}`)
}

/** Gives the offer and its sender's side their final status. The caller has locked the offer. */
export async function closeOffer(
  transaction: Queryable,
  offer: OfferRow,
  status: ClosedStatus,
  now: string,
): Promise<void> {
  const values = { status, responded_at: status === 'expired' ? null : now }
  await updateOfferRow(transaction, offer.id, values)
  if (offer.kind === 'handover') {
    await transaction
      .update(handovers)
      .set({ ...values, updated_at: now })
      .where(eq(handovers.id, offer.id))
  } else if (status === 'declined' || status === 'cancelled') {
    // An expired invite keeps its memberships, so that it can be resent.
    await removeMemberships(transaction, isInvitedThrough(offer.id), now)
  }
}

export async function declineOffer(
  context: WriteContext,
  configuration: Configuration,
  kind: OfferKind,
  id: string,
): Promise<OfferResult> {
  const offer = await authoriseRecipient(context, kind, id)
  const { transaction, now } = context
  if (offer.status !== 'declined') {
    assertPending(offer, now)
    await closeOffer(transaction, offer, 'declined', now)
    await enqueueOutcomeMail(transaction, configuration, offer, 'declined')
  }
  return { id, status: 'declined' }
}

/** Cancels the offer if it is still open. One that is past its expiry is closed as expired. */
export async function withdrawOffer(
  transaction: Queryable,
  id: string,
  now: string,
): Promise<void> {
  const offer = await lockOffer(transaction, id, eq(offers.status, 'pending'))
  if (!offer) return
  const isExpired = getOfferStatus(offer, now) === 'expired'
  await closeOffer(transaction, offer, isExpired ? 'expired' : 'cancelled', now)
  if (!isExpired && offer.kind === 'handover') await enqueueCancellationMail(transaction, offer)
}

/** Puts the offers that were sent to a newly verified address into its account's inbox. */
export async function deliverPendingOffers(
  transaction: Queryable,
  user: Pick<User, 'id' | 'email'>,
): Promise<void> {
  await lockAddress(transaction, user.email)
  await transaction
    .update(offers)
    .set({ recipient_id: user.id })
    .where(and(eq(offers.to_email, user.email), isNull(offers.recipient_id)))
}

/** Cancels every pending offer that the user sent or received. */
export async function cancelPendingOffers(
  transaction: Queryable,
  userId: string,
  now: string,
): Promise<void> {
  const involvesUser = or(eq(offers.sender_id, userId), eq(offers.recipient_id, userId))
  for (const id of await listPendingOfferIds(transaction, involvesUser)) {
    await withdrawOffer(transaction, id, now)
  }
}

export async function expireOffers(dependencies: Dependencies): Promise<void> {
  const { database, configuration, clock } = dependencies
  const now = clock.now().toISOString()
  const isOverdue = and(eq(offers.status, 'pending'), lte(offers.expires_at, now))
  await runForEach(await listPendingOfferIds(database, isOverdue), (id) =>
    runTransaction(database, async (transaction) => {
      const offer = await lockOffer(transaction, id, isOverdue)
      if (!offer) return
      await closeOffer(transaction, offer, 'expired', now)
      await enqueueOutcomeMail(transaction, configuration, offer, 'expired')
    }),
  )
}
