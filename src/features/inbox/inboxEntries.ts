import { getOfferStatus } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import type { InboxRecords } from './queries'

/** One element of the Inbox's list, with its position in its section. */
export type InboxEntry = { id: string; isFirst: boolean; isLast: boolean } & (
  | { section: 'open' | 'past'; offer: Schemas['Offer'] }
  | ({ section: 'sent' } & InboxRecords['sentHandovers'][number])
)

function getPosition(index: number, count: number): { isFirst: boolean; isLast: boolean } {
  return { isFirst: index === 0, isLast: index === count - 1 }
}

export function buildInboxEntries(
  { offers, sentHandovers }: InboxRecords,
  now: string,
): InboxEntry[] {
  const buildOfferEntries = (section: 'open' | 'past'): InboxEntry[] =>
    offers
      .filter((offer) => (getOfferStatus(offer, now) === 'pending') === (section === 'open'))
      .map((offer, index, { length }) => ({
        id: offer.id,
        section,
        offer,
        ...getPosition(index, length),
      }))
  const sentEntries = sentHandovers.map((sent, index, { length }): InboxEntry => ({
    id: sent.handover.id,
    section: 'sent',
    ...sent,
    ...getPosition(index, length),
  }))
  return [...buildOfferEntries('open'), ...sentEntries, ...buildOfferEntries('past')]
}
