import type { Role } from '@domain/properties'
import { OFFER_LIFETIME_DAYS } from '@domain/sharing'
import type { Configuration } from '@/configuration'
import type { Queryable } from '@/database/connection'
import { getSingleRow } from '@/database/queries'
import { enqueueMail } from '@/mail/queue'
import { listUsersByIds } from '@/modules/accounts/repository'
import type { User } from '@/modules/accounts/schemas'
import { createAppLink } from '@/modules/links/appLinks'
import type { HandoverPreview } from './schemas'
import type { OfferRow } from './tables'

type Outcome = 'accepted' | 'declined' | 'expired'

const ROLE_SENTENCES: Record<Role, string> = {
  owner: 'As the owner, you will be in full control.',
  manager: 'As a manager, you can add and edit records and invite other people.',
  editor: 'As an editor, you can add and edit items, documents and inspections.',
  viewer: 'As a viewer, you can see every record but not change any.',
}

function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`
}

function formatTitle({ properties, group_name }: OfferRow): string {
  if (properties.length === 1) return getSingleRow(properties).name
  return `${properties.length} properties${group_name ? ` in ${group_name}` : ''}`
}

function describeHandover(preview: HandoverPreview): string {
  const contents = new Intl.ListFormat('en-GB').format([
    formatCount(preview.items.length, 'item'),
    formatCount(preview.documents.length, 'document'),
    formatCount(preview.service_record_count, 'service record'),
  ])
  return preview.scope === 'all'
    ? `If you accept, you become its owner in Lintel, with all of its records: ${contents}.`
    : `If you accept, you get your own copy of ${contents}.`
}

export async function enqueueOfferMail(
  transaction: Queryable,
  configuration: Configuration,
  offer: OfferRow,
  sender: User,
): Promise<void> {
  const title = formatTitle(offer)
  const action = offer.kind === 'invite' ? `invited you to ${title}` : `is handing over ${title}`
  const heading = `${sender.display_name} ${action}`
  await enqueueMail(transaction, {
    to: offer.to_email,
    subject: heading,
    heading,
    paragraphs: [
      `${sender.display_name} (${sender.email}) uses Lintel to keep a property's receipts, warranties and inspections in one place.`,
      ...(offer.message ? [`“${offer.message}”`] : []),
      offer.preview
        ? describeHandover(offer.preview)
        : ROLE_SENTENCES[getSingleRow(offer.properties).role],
      `Sign in or create an account with ${offer.to_email}, and you will find it in your Inbox. You have ${OFFER_LIFETIME_DAYS} days to answer.`,
    ],
    action: { label: 'Open your Inbox', url: createAppLink(configuration, 'inbox') },
    footnote:
      'If you were not expecting this, you can ignore it. Nothing happens until you accept.',
  })
}

function describeOutcome(offer: OfferRow, outcome: Outcome): string {
  if (outcome === 'expired') {
    return `${offer.to_email} did not answer within ${OFFER_LIFETIME_DAYS} days. Nothing has changed, and you can send it again.`
  }
  if (outcome === 'declined') return `${offer.to_email} declined it. Nothing has changed.`
  if (!offer.preview) return `${offer.to_email} is now a member.`
  return offer.preview.scope === 'all'
    ? `${offer.to_email} is now the owner. You can still view the property, and you can leave it at any time.`
    : `${offer.to_email} now has a copy of the records that you chose, which you can view. Your own property has not changed.`
}

export async function enqueueOutcomeMail(
  transaction: Queryable,
  configuration: Configuration,
  offer: OfferRow,
  outcome: Outcome,
): Promise<void> {
  const sender = getSingleRow(await listUsersByIds(transaction, [offer.sender_id]))
  const isInvite = offer.kind === 'invite'
  const subject = `Your ${isInvite ? 'invite to' : 'handover of'} ${formatTitle(offer)}`
  const heading = `${subject} ${outcome === 'expired' ? 'has' : 'was'} ${outcome}`
  const path = isInvite
    ? `properties/${getSingleRow(offer.properties).id}`
    : `handovers/${offer.id}`
  await enqueueMail(transaction, {
    to: sender.email,
    subject: heading,
    heading,
    paragraphs: [describeOutcome(offer, outcome)],
    action: { label: 'Open Lintel', url: createAppLink(configuration, path) },
  })
}

export async function enqueueCancellationMail(
  transaction: Queryable,
  offer: OfferRow,
): Promise<void> {
  const heading = `The handover of ${formatTitle(offer)} was cancelled`
  await enqueueMail(transaction, {
    to: offer.to_email,
    subject: heading,
    heading,
    paragraphs: ['It can no longer be accepted. Nothing was transferred, and you need do nothing.'],
  })
}
