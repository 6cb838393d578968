import { createHash, randomUUID } from 'node:crypto'
import type { Readable } from 'node:stream'
import type { Multipart } from '@fastify/multipart'
import { getReviewAccess } from '@domain/reviews'
import type { Queryable } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import { ApiError } from '@/http/apiError'
import { readUploadForm } from '@/http/multipart'
import { lockScopes } from '@/modules/sync/scopes'
import { runTransaction } from '@/modules/writes/transaction'
import { addComment, loadReviewedSnapshot } from './comments'
import { enqueueAcknowledgementMail, type MailContext } from './mails'
import { findLinkRow, updateLinkRow } from './repository'
import type { CommentForm } from './schemas'
import type { ReviewLinkRow } from './tables'

/** The first line of everything that a link's holder does. Revoked and unknown look the same. */
export async function authoriseToken(database: Queryable, token: string): Promise<ReviewLinkRow> {
  const link = await findLinkRow(database, 'token', token)
  if (!link || link.revoked_at) throw new ApiError(404, 'not_found', 'token matches no review link')
  return link
}

/** Any write by the recipient also shows that the link was opened. */
function runRecipientWrite(
  { database, configuration, clock }: Dependencies,
  token: string,
  execute?: (context: MailContext, link: ReviewLinkRow) => Promise<void>,
): Promise<void> {
  const now = clock.now().toISOString()
  return runTransaction(database, async (transaction) => {
    await lockScopes(transaction, [(await authoriseToken(transaction, token)).property_id])
    const link = await authoriseToken(transaction, token)
    if (!link.opened_at) {
      await updateLinkRow(transaction, link.id, { opened_at: now, updated_at: now })
    }
    await execute?.({ transaction, configuration, now }, link)
  })
}

function assertOpen(link: ReviewLinkRow, now: string): void {
  if (getReviewAccess(link, new Date(now)) !== 'open') {
    throw new ApiError(409, 'review_closed', `Review link ${link.id} closed at ${link.expires_at}`)
  }
}

export function recordOpening(dependencies: Dependencies, token: string): Promise<void> {
  return runRecipientWrite(dependencies, token)
}

export function submitComment(
  dependencies: Dependencies,
  token: string,
  { entry_id, body }: CommentForm,
): Promise<void> {
  return runRecipientWrite(dependencies, token, async (context, link) => {
    assertOpen(link, context.now)
    const comment = { id: randomUUID(), entry_id: entry_id ?? null, body: body.trim() }
    await addComment(context, link, { ...comment, author: null })
  })
}

/** The first acknowledgement stands. */
export function acknowledgeReport(
  dependencies: Dependencies,
  token: string,
  name: string,
): Promise<void> {
  return runRecipientWrite(dependencies, token, async (context, link) => {
    if (link.acknowledged_at) return
    const { transaction, now } = context
    assertOpen(link, now)
    const values = { acknowledged_at: now, acknowledged_name: name, updated_at: now }
    await updateLinkRow(transaction, link.id, values)
    const snapshot = await loadReviewedSnapshot(transaction, link)
    await enqueueAcknowledgementMail(context, link, snapshot, name)
  })
}

async function hashStream(stream: Readable): Promise<string> {
  const hash = createHash('sha256')
  for await (const chunk of stream) hash.update(chunk)
  return hash.digest('hex')
}

/** Hashes an upload without storing it. Null if it is larger than any PDF on record can be. */
export async function hashUpload(parts: AsyncIterable<Multipart>): Promise<string | null> {
  try {
    return (await readUploadForm(parts, hashStream)).content
  } catch (error) {
    if (error instanceof ApiError && error.code === 'file_too_large') return null
    throw error
  }
}
