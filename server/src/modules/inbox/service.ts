import { getOfferStatus } from '@domain/sharing'
import { getSingleRow } from '@/database/queries'
import type { Dependencies } from '@/dependencies'
import type { User } from '@/modules/accounts/schemas'
import { listReceivedOffers } from './repository'
import type { Inbox } from './schemas'

export async function getInbox({ database, clock }: Dependencies, user: User): Promise<Inbox> {
  const now = clock.now().toISOString()
  const inbox: Inbox = { invites: [], handovers: [] }
  for (const offer of await listReceivedOffers(database, user.id)) {
    const { id, role } = getSingleRow(offer.properties)
    const entry = { ...offer, status: getOfferStatus(offer, now), property_id: id }
    if (offer.preview)
      inbox.handovers.push({ ...entry, to_email: user.email, scope: offer.preview.scope })
    else inbox.invites.push({ ...entry, invite_email: user.email, role })
  }
  return inbox
}
