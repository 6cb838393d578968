import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { confirmAction } from '@/components/ui'
import { useAccount } from '@/session'
import { answerOffer } from './mutations'
import { formatOfferTitle } from './offerTitle'

interface OfferAnswers {
  acceptOffer: (keptMemberIds?: string[]) => Promise<void>
  confirmDecline: () => Promise<void>
}

export function useOfferAnswers(offer: Schemas['Offer']): OfferAnswers {
  const { t } = useTranslation()
  const account = useAccount()
  return {
    acceptOffer: (keptMemberIds) => answerOffer(account, offer, 'accept', keptMemberIds),
    async confirmDecline() {
      const isConfirmed = await confirmAction({
        title: t('inbox.confirmDecline.title', { title: formatOfferTitle(offer) }),
        message: t('inbox.confirmDecline.message', { name: offer.sender_name }),
        confirmLabel: t('inbox.decline'),
        isDestructive: true,
      })
      if (isConfirmed) await answerOffer(account, offer, 'decline')
    },
  }
}
