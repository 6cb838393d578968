import { randomUUID } from 'node:crypto'
import { getOfferStatus } from '@domain/sharing'
import { normaliseEmail } from '@domain/text'
import type { Configuration } from '@/configuration'
import type { Dependencies } from '@/dependencies'
import {
  ApiError,
  createInvalidReferenceError,
  createNotFoundError,
  requireFound,
} from '@/http/apiError'
import type { Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import { enqueueOutcomeMail } from '@/modules/inbox/mails'
import {
  assertOtherAddress,
  assertPending,
  authoriseRecipient,
  authoriseSending,
  closeOffer,
  sendOffer,
  withdrawOffer,
} from '@/modules/inbox/offers'
import { findOffer, lockOffer, updateOfferRow } from '@/modules/inbox/repository'
import type { HandoverPreview, OfferResult } from '@/modules/inbox/schemas'
import { authoriseRead, authoriseWrite } from '@/modules/members/access'
import { listMembershipIds } from '@/modules/members/repository'
import { getProperty } from '@/modules/properties/service'
import type { WriteContext } from '@/modules/writes/transaction'
import { copySelection } from './copy'
import { moveProperty } from './move'
import { buildPreview } from './preview'
import { findHandover, findPendingHandover, insertHandover, listSentHandovers } from './repository'
import type { Handover, HandoverCreate, HandoverResult } from './schemas'

function assertAllFound(field: string, ids: string[], rows: { id: string }[]): void {
  const foundIds = new Set(rows.map(({ id }) => id))
  const missingId = ids.find((id) => !foundIds.has(id))
  if (missingId) throw createInvalidReferenceError(field, missingId)
}

/** Scope `all` refuses ids, so that a caller who meant a selection cannot give everything away. */
function assertSelectionFitsScope({
  scope,
  item_ids = [],
  document_ids = [],
}: HandoverCreate): void {
  const hasSelection = item_ids.length + document_ids.length > 0
  if (hasSelection === (scope === 'selected')) return
  const problem = `must ${hasSelection ? 'be empty' : 'name a record'} when scope is ${scope}`
  throw new ApiError(400, 'validation_failed', `item_ids and document_ids ${problem}`, {
    fieldErrors: { item_ids: problem },
  })
}

async function assertNoPendingHandover(
  { transaction, now }: WriteContext,
  propertyId: string,
): Promise<void> {
  const handover = await findPendingHandover(transaction, propertyId)
  if (!handover) return
  if (getOfferStatus(handover, now) === 'pending') {
    throw new ApiError(409, 'handover_pending', `Handover ${handover.id} is still pending`)
  }
  await withdrawOffer(transaction, handover.id, now)
}

function applyExpiry(handover: Handover, now: string): Handover {
  return { ...handover, status: getOfferStatus(handover, now) }
}

export async function startHandover(
  context: WriteContext,
  configuration: Configuration,
  propertyId: string,
  { id = randomUUID(), ...request }: HandoverCreate,
): Promise<Handover> {
  await authoriseWrite(context, propertyId, 'hand_over')
  const { transaction, user, now } = context
  const existingHandover = await findHandover(transaction, id)
  if (existingHandover?.property_id === propertyId && existingHandover.from_user === user.id) {
    return applyExpiry(existingHandover, now)
  }

  const selection = {
    property_id: propertyId,
    to_email: normaliseEmail(request.to_email),
    scope: request.scope,
    item_ids: [...new Set(request.item_ids)],
    document_ids: [...new Set(request.document_ids)],
  }
  await authoriseSending(context)
  assertOtherAddress(user, 'to_email', selection.to_email)
  assertSelectionFitsScope(request)
  const preview = await buildPreview(transaction, selection)
  assertAllFound('item_ids', selection.item_ids, preview.items)
  assertAllFound('document_ids', selection.document_ids, preview.documents)
  await assertNoPendingHandover(context, propertyId)

  const { name, type, address } = await getProperty(transaction, user.id, propertyId)
  const { message, status, expires_at } = await sendOffer(context, configuration, {
    id,
    kind: 'handover',
    to_email: selection.to_email,
    message: request.message,
    properties: [{ id: propertyId, name, type, address, role: 'owner' }],
    preview,
  })
  const handover: Handover = {
    ...selection,
    id,
    from_user: user.id,
    message,
    status,
    created_at: now,
    expires_at,
    responded_at: null,
    updated_at: now,
  }
  await insertHandover(transaction, handover)
  return handover
}

export async function acceptHandover(
  context: WriteContext,
  configuration: Configuration,
  id: string,
  keptMembershipIds: string[] = [],
): Promise<HandoverResult> {
  const offer = await authoriseRecipient(context, 'handover', id)
  const { transaction, now } = context
  if (offer.received_property_id) return { property_id: offer.received_property_id }
  assertPending(offer, now)
  const handover = requireFound(await findHandover(transaction, id), 'handover', id)
  const isWholeProperty = handover.scope === 'all'
  const keepableMemberships = isWholeProperty
    ? await listMembershipIds(transaction, handover.property_id)
    : []
  assertAllFound('keep_member_ids', keptMembershipIds, keepableMemberships)

  const preview = await buildPreview(transaction, handover)
  const propertyId = isWholeProperty
    ? await moveProperty(context, handover, keptMembershipIds)
    : await copySelection(context, handover)
  await updateOfferRow(transaction, id, { preview, received_property_id: propertyId })
  await closeOffer(transaction, offer, 'accepted', now)
  await enqueueOutcomeMail(transaction, configuration, offer, 'accepted')
  return { property_id: propertyId }
}

export async function cancelHandover(context: WriteContext, id: string): Promise<OfferResult> {
  const { transaction, user, now } = context
  const handover = requireFound(await findHandover(transaction, id), 'handover', id)
  // A sender who lost the race with an acceptance is a viewer by now, and gets 409 below.
  const permission = handover.from_user === user.id ? 'read' : 'hand_over'
  await authoriseWrite(context, handover.property_id, permission)
  const offer = requireFound(await lockOffer(transaction, id), 'handover', id)
  if (offer.status !== 'cancelled') {
    assertPending(offer, now)
    await withdrawOffer(transaction, id, now)
  }
  return { id, status: 'cancelled' }
}

export async function listHandovers(
  { database, clock }: Dependencies,
  userId: string,
  propertyId: string,
  query: PageQuery,
): Promise<Page<Handover>> {
  await authoriseRead(database, userId, propertyId)
  const now = clock.now().toISOString()
  const page = await listSentHandovers(database, userId, propertyId, query)
  return { ...page, data: page.data.map((handover) => applyExpiry(handover, now)) }
}

/** Readable by the sender and the verified recipient. */
export async function getHandover(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
): Promise<Handover> {
  const offer = await findOffer(database, id)
  if (offer?.sender_id !== userId && offer?.recipient_id !== userId) {
    throw createNotFoundError('handover', id)
  }
  const handover = requireFound(await findHandover(database, id), 'handover', id)
  return applyExpiry(handover, clock.now().toISOString())
}

/** A pending handover's current contents, and a closed one's snapshot. */
export async function getHandoverPreview(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<HandoverPreview> {
  const handover = await getHandover(dependencies, userId, id)
  if (handover.status === 'pending') return buildPreview(dependencies.database, handover)
  const offer = await findOffer(dependencies.database, id)
  return requireFound(offer?.preview ?? undefined, 'handover', id)
}
