import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import { getCurrentInstant, type Account } from '@/sync/account'
import { updateRecord } from '@/sync/writes'
import { formatOfferTitle } from './offerTitle'

const ANSWER_STATUSES = { accept: 'accepted', decline: 'declined' } as const

/** An accepted offer's properties arrive with the pull that follows. */
export function answerOffer(
  account: Account,
  offer: Schemas['Offer'],
  answer: 'accept' | 'decline',
  keptMemberIds?: string[],
): Promise<void> {
  return account.outbox.enqueue({
    description: t(`inbox.writes.${answer}`, { title: formatOfferTitle(offer) }),
    method: 'POST',
    path: `/${offer.kind === 'invite' ? 'invites' : 'handovers'}/${offer.id}/${answer}`,
    body: keptMemberIds && { keep_member_ids: keptMemberIds },
    changes: [
      updateRecord('offers', offer.id, {
        status: ANSWER_STATUSES[answer],
        responded_at: getCurrentInstant(account),
      }),
    ],
  })
}
