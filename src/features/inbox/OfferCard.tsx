import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Schemas } from '@/api/types'
import { Avatar, Button, ButtonRow, Card, Row, StatusChip } from '@/components/ui'
import { ROLE_ICONS } from '@/features/members'
import { MessageQuote, OfferStatusChip, useSentToast } from '@/features/offers'
import { useTheme } from '@/theme'
import { formatOfferTitle } from './offerTitle'
import { useOfferAnswers } from './useOfferAnswers'

interface OfferCardProps {
  offer: Schemas['Offer']
  now: string
  isHighlighted: boolean
}

/** An open offer. A handover is accepted on its own screen, which shows who will have access. */
export function OfferCard({ offer, now, isHighlighted }: OfferCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const showSentToast = useSentToast()
  const { acceptOffer, confirmDecline } = useOfferAnswers(offer)
  const title = formatOfferTitle(offer)
  const roles = [...new Set(offer.properties.map(({ role }) => role))]
  const openOffer = (): void => router.push(`/inbox/${offer.id}`)

  async function acceptWithToast(): Promise<void> {
    await acceptOffer()
    showSentToast(t('inbox.joining', { title }))
  }

  return (
    <Card isHighlighted={isHighlighted} style={tw`pt-1`}>
      <Row
        leading={<Avatar name={offer.sender_name} />}
        title={title}
        subtitle={t(`inbox.from.${offer.kind}`, { name: offer.sender_name })}
        hasChevron
        onPress={openOffer}
      />
      <View style={tw`gap-3`}>
        <View style={tw`flex-row flex-wrap gap-2`}>
          {roles.map((role) => (
            <StatusChip
              key={role}
              icon={ROLE_ICONS[role]}
              label={t(
                offer.preview ? `handovers.preview.${offer.preview.scope}` : `common.roles.${role}`,
              )}
            />
          ))}
          <OfferStatusChip offer={offer} now={now} />
        </View>
        <MessageQuote message={offer.message} maxLineCount={3} />
        <ButtonRow>
          <Button
            variant="plain"
            isCompact
            label={t('inbox.decline')}
            onPress={confirmDecline}
            style={tw`grow`}
          />
          <Button
            variant={isHighlighted ? 'primary' : 'secondary'}
            isCompact
            label={t(offer.kind === 'invite' ? 'inbox.accept' : 'inbox.review')}
            onPress={offer.kind === 'invite' ? acceptWithToast : openOffer}
            style={tw`grow`}
          />
        </ButtonRow>
      </View>
    </Card>
  )
}
