import { getOfferStatus } from '@domain/sharing'
import type { Dependencies } from '@/dependencies'
import { listReceivedOffers } from './repository'
import type { Inbox } from './schemas'

export async function getInbox({ database, clock }: Dependencies, userId: string): Promise<Inbox> {
  const now = clock.now().toISOString()
  const storedOffers = await listReceivedOffers(database, userId)
  const offers = storedOffers.map((offer) => ({ ...offer, status: getOfferStatus(offer, now) }))
  return {
    invites: offers.filter(({ kind }) => kind === 'invite'),
    handovers: offers.filter(({ kind }) => kind === 'handover'),
  }
}
