import { buildOutline } from '@domain/inspections/outline'
import { parseSnapshot } from '@domain/inspections/snapshot'
import type { Snapshot } from '@domain/inspections/types'
import { MAX_COMMENTS_PER_LINK } from '@domain/reviews'
import type { Queryable } from '@/database/connection'
import { ApiError, createInvalidReferenceError } from '@/http/apiError'
import { getSnapshotRow } from '@/modules/inspections/repository'
import { enqueueCommentMail, enqueueReplyMail, type MailContext } from './mails'
import { insertComment, listLinkComments } from './repository'
import type { ReviewLinkRow } from './tables'

/** A run of comments causes one mail; the next needs this long a pause first. */
const MAIL_PAUSE_MS = 30 * 60_000

interface NewComment {
  id: string
  entry_id: string | null
  body: string
  /** The member who replies, or null for the link's recipient. */
  author: { id: string; display_name: string } | null
}

export async function loadReviewedSnapshot(
  database: Queryable,
  link: ReviewLinkRow,
): Promise<Snapshot> {
  return parseSnapshot((await getSnapshotRow(database, link.inspection_id)).content)
}

function getEntryLabel(snapshot: Snapshot, entryId: string): string {
  const match = buildOutline(snapshot).entries.find(({ entry }) => entry.id === entryId)
  if (!match) throw createInvalidReferenceError('entry_id', entryId)
  return `${match.number} ${match.entry.element}, ${match.room.name}`
}

export async function addComment(
  context: MailContext,
  link: ReviewLinkRow,
  { id, entry_id, body, author }: NewComment,
): Promise<void> {
  const { transaction, now } = context
  const is_reply = author !== null
  const comments = await listLinkComments(transaction, link.id)
  const ownComments = comments.filter((comment) => comment.is_reply === is_reply)
  // A form that is submitted twice has no client-made id to tell it by.
  const lastComment = comments.at(-1)
  const isResubmission = lastComment?.entry_id === entry_id && lastComment.body === body
  if (!is_reply && isResubmission && !lastComment.is_reply) return
  if (ownComments.length >= MAX_COMMENTS_PER_LINK) {
    const message = `Review link ${link.id} has reached its limit of ${MAX_COMMENTS_PER_LINK} comments`
    throw new ApiError(422, 'review_limit_reached', message)
  }

  const snapshot = await loadReviewedSnapshot(transaction, link)
  const comment = { entry_label: entry_id && getEntryLabel(snapshot, entry_id), body }
  await insertComment(transaction, {
    ...comment,
    id,
    property_id: link.property_id,
    inspection_id: link.inspection_id,
    link_id: link.id,
    entry_id,
    is_reply,
    author_id: author?.id,
    created_at: now,
  })

  const previousTime = ownComments.at(-1)?.created_at
  if (previousTime && Date.parse(now) - Date.parse(previousTime) < MAIL_PAUSE_MS) return
  if (author) await enqueueReplyMail(context, link, snapshot, comment, author.display_name)
  else await enqueueCommentMail(context, link, snapshot, comment)
}
