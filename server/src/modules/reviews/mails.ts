import type { Snapshot } from '@domain/inspections/types'
import type { Configuration } from '@/configuration'
import type { Queryable } from '@/database/connection'
import { enqueueMail } from '@/mail/queue'
import { listUsersByIds } from '@/modules/accounts/repository'
import type { User } from '@/modules/accounts/schemas'
import { createAppLink } from '@/modules/links/appLinks'
import { findRole } from '@/modules/members/repository'
import { formatInstant } from './page/format'
import { getReviewPath } from './repository'
import type { ReviewComment } from './schemas'
import type { ReviewLinkRow } from './tables'

export interface MailContext {
  transaction: Queryable
  configuration: Configuration
  now: string
}

type QuotedComment = Pick<ReviewComment, 'entry_label' | 'body'>

function describeReport({ title, property }: Snapshot): string {
  return `“${title}” for ${property.name}`
}

function quoteComment({ entry_label, body }: QuotedComment): string[] {
  return [`About ${entry_label ?? 'the whole report'}:`, `“${body}”`]
}

async function enqueueRecipientMail(
  { transaction, configuration }: MailContext,
  link: ReviewLinkRow,
  heading: string,
  paragraphs: string[],
): Promise<void> {
  if (!link.recipient_email) return
  await enqueueMail(transaction, {
    to: link.recipient_email,
    subject: heading,
    heading,
    paragraphs,
    action: { label: 'Open the report', url: configuration.PUBLIC_URL + getReviewPath(link.token) },
    footnote:
      'Anyone with this link can read the report and answer in your name, so keep it private.',
  })
}

/** A sender who has left the property, or whose address is unverified, gets nothing. */
async function enqueueSenderMail(
  { transaction, configuration }: MailContext,
  link: ReviewLinkRow,
  heading: string,
  paragraphs: string[],
): Promise<void> {
  const [sender] = await listUsersByIds(transaction, link.sent_by ? [link.sent_by] : [])
  if (!sender?.email_verified_at) return
  if (!(await findRole(transaction, sender.id, link.property_id))) return
  const url = createAppLink(configuration, `inspections/${link.inspection_id}/review-link`)
  await enqueueMail(transaction, {
    to: sender.email,
    subject: heading,
    heading,
    paragraphs,
    action: { label: 'Open in Lintel', url },
  })
}

export function enqueueLinkMail(
  context: MailContext,
  link: ReviewLinkRow,
  snapshot: Snapshot,
  sender: User,
): Promise<void> {
  const heading = `Please review the report for ${snapshot.property.name}`
  return enqueueRecipientMail(context, link, heading, [
    `Hello ${link.recipient_name},`,
    `${sender.display_name} (${sender.email}) has sent you ${describeReport(snapshot)}.`,
    ...(link.message ? [`“${link.message}”`] : []),
    `You can read it, see every photo, comment on anything and acknowledge it until ${formatInstant(link.expires_at)}. You do not need an account.`,
  ])
}

export function enqueueReplyMail(
  context: MailContext,
  link: ReviewLinkRow,
  snapshot: Snapshot,
  comment: QuotedComment,
  authorName: string,
): Promise<void> {
  const heading = `${authorName} replied about ${describeReport(snapshot)}`
  const paragraphs = [...quoteComment(comment), 'Open the report to see every reply.']
  return enqueueRecipientMail(context, link, heading, paragraphs)
}

export function enqueueCommentMail(
  context: MailContext,
  link: ReviewLinkRow,
  snapshot: Snapshot,
  comment: QuotedComment,
): Promise<void> {
  const heading = `${link.recipient_name} commented on ${describeReport(snapshot)}`
  const paragraphs = [...quoteComment(comment), 'Open Lintel to see every comment and to reply.']
  return enqueueSenderMail(context, link, heading, paragraphs)
}

export function enqueueAcknowledgementMail(
  context: MailContext,
  link: ReviewLinkRow,
  snapshot: Snapshot,
  name: string,
): Promise<void> {
  return enqueueSenderMail(context, link, `${name} acknowledged ${describeReport(snapshot)}`, [
    `The link that you sent to ${link.recipient_name} was acknowledged in the name of ${name} on ${formatInstant(context.now)}.`,
    'The acknowledgement and any comments are in the addendum. The signed report has not changed.',
  ])
}
