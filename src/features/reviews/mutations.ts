import { getReviewExpiry } from '@domain/reviews'
import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import { createRecord, updateRecord } from '@/sync/writes'
import type { CommentThread } from './queries'

type ReviewLink = Schemas['ReviewLink']

export interface LinkFields extends Pick<
  ReviewLink,
  'recipient_name' | 'recipient_email' | 'message'
> {
  day_count: number
}

/** The server makes the token, so the link has no `path` until the next pull. */
export async function createReviewLink(
  account: Account,
  inspection: Schemas['Inspection'],
  fields: LinkFields,
): Promise<string> {
  const id = createId()
  const now = getCurrentInstant(account)
  const { day_count, ...recipientFields } = fields
  await account.outbox.enqueue({
    description: t('reviews.writes.create', {
      title: inspection.title,
      name: fields.recipient_name,
    }),
    method: 'POST',
    path: `/inspections/${inspection.id}/review-links`,
    body: { id, ...fields },
    changes: [
      createRecord('review_links', {
        ...recipientFields,
        id,
        property_id: inspection.property_id,
        inspection_id: inspection.id,
        path: null,
        sender_name: null,
        expires_at: getReviewExpiry(now, day_count),
        opened_at: null,
        acknowledged_at: null,
        acknowledged_name: null,
        revoked_at: null,
        created_at: now,
      }),
    ],
  })
  return id
}

export async function revokeReviewLink(account: Account, link: ReviewLink): Promise<void> {
  if (await account.outbox.discardUnattemptedCreate(link.id)) return
  const fields = { revoked_at: getCurrentInstant(account), path: null }
  await account.outbox.enqueue({
    description: t('reviews.writes.revoke', { name: link.recipient_name }),
    method: 'POST',
    path: `/review-links/${link.id}/revoke`,
    changes: [updateRecord('review_links', link.id, fields)],
    // A reply that was written first must be sent first: a revoked link refuses it.
    barrierId: link.id,
  })
}

export function createReply(
  account: Account,
  { link, entryId, entryLabel }: CommentThread,
  authorName: string,
  body: string,
): Promise<void> {
  const reply = { id: createId(), entry_id: entryId, body }
  return account.outbox.enqueue({
    description: t('reviews.writes.reply', { name: link.recipient_name }),
    method: 'POST',
    path: `/review-links/${link.id}/replies`,
    body: reply,
    changes: [
      createRecord('review_comments', {
        ...reply,
        // Sorts after every sequence number that the server has assigned.
        sequence: account.api.getServerTime(),
        property_id: link.property_id,
        inspection_id: link.inspection_id,
        link_id: link.id,
        entry_label: entryLabel,
        is_reply: true,
        author_name: authorName,
        created_at: getCurrentInstant(account),
      }),
    ],
  })
}
