import { randomUUID } from 'node:crypto'
import { DEFAULT_REVIEW_DAYS, getReviewExpiry, MAX_LINKS_PER_REPORT } from '@domain/reviews'
import { normaliseEmail } from '@domain/text'
import type { Configuration } from '@/configuration'
import type { Queryable } from '@/database/connection'
import { getSingleRow } from '@/database/queries'
import { ApiError, requireFound } from '@/http/apiError'
import { authoriseSending } from '@/modules/inbox/offers'
import {
  assertFinal,
  authoriseInspectionRead,
  authoriseInspectionWrite,
} from '@/modules/inspections/access'
import { authoriseWrite } from '@/modules/members/access'
import type { WriteContext } from '@/modules/writes/transaction'
import { createToken } from '@/security/tokens'
import { addComment, loadReviewedSnapshot } from './comments'
import { enqueueLinkMail } from './mails'
import {
  findLinkRow,
  insertLink,
  listCommentsByIds,
  listInspectionLinks,
  listLinksByIds,
  updateLinkRow,
} from './repository'
import type { ReplyCreate, ReviewComment, ReviewLink, ReviewLinkCreate } from './schemas'
import type { ReviewLinkRow } from './tables'

async function getLink({ transaction, user }: WriteContext, id: string): Promise<ReviewLink> {
  return getSingleRow(await listLinksByIds(transaction, [id], user.id))
}

/** Returns the link as it is after the property's lock was taken. */
async function authoriseLinkWrite(context: WriteContext, id: string): Promise<ReviewLinkRow> {
  const getLinkRow = async (): Promise<ReviewLinkRow> =>
    requireFound(await findLinkRow(context.transaction, 'id', id), 'review link', id)
  await authoriseWrite(context, (await getLinkRow()).property_id, 'edit_records')
  return getLinkRow()
}

export async function listLinks(
  database: Queryable,
  userId: string,
  inspectionId: string,
): Promise<ReviewLink[]> {
  await authoriseInspectionRead(database, userId, inspectionId)
  return listInspectionLinks(database, inspectionId, userId)
}

export async function createLink(
  context: WriteContext,
  configuration: Configuration,
  inspectionId: string,
  { id = randomUUID(), day_count = DEFAULT_REVIEW_DAYS, ...fields }: ReviewLinkCreate,
): Promise<ReviewLink> {
  const inspection = await authoriseInspectionWrite(context, inspectionId)
  const { transaction, user, now } = context
  const links = await listInspectionLinks(transaction, inspectionId, user.id)
  const existingLink = links.find((link) => link.id === id)
  if (existingLink) return existingLink

  assertFinal(inspection)
  if (links.length >= MAX_LINKS_PER_REPORT) {
    const message = `Inspection ${inspectionId} has reached its limit of ${MAX_LINKS_PER_REPORT} links`
    throw new ApiError(422, 'review_limit_reached', message)
  }
  if (fields.recipient_email) await authoriseSending(context)
  const link = await insertLink(transaction, {
    ...fields,
    id,
    property_id: inspection.property_id,
    inspection_id: inspectionId,
    token: createToken(),
    recipient_email: fields.recipient_email && normaliseEmail(fields.recipient_email),
    sent_by: user.id,
    expires_at: getReviewExpiry(now, day_count),
    created_at: now,
    updated_at: now,
  })
  const snapshot = await loadReviewedSnapshot(transaction, link)
  await enqueueLinkMail({ ...context, configuration }, link, snapshot, user)
  return getLink(context, id)
}

export async function revokeLink(context: WriteContext, id: string): Promise<ReviewLink> {
  const link = await authoriseLinkWrite(context, id)
  const { transaction, now } = context
  if (!link.revoked_at) await updateLinkRow(transaction, id, { revoked_at: now, updated_at: now })
  return getLink(context, id)
}

/** A member can still reply after the link has closed, and the read-only page shows it. */
export async function createReply(
  context: WriteContext,
  configuration: Configuration,
  linkId: string,
  { id = randomUUID(), entry_id = null, body }: ReplyCreate,
): Promise<ReviewComment> {
  const link = await authoriseLinkWrite(context, linkId)
  const [existingComment] = await listCommentsByIds(context.transaction, [id])
  if (existingComment?.link_id === linkId) return existingComment
  if (link.revoked_at) throw new ApiError(409, 'review_closed', `Review link ${linkId} is revoked`)

  const reply = { id, entry_id, body, author: context.user }
  await addComment({ ...context, configuration }, link, reply)
  return getSingleRow(await listCommentsByIds(context.transaction, [id]))
}
