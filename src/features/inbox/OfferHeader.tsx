import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getOfferStatus } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import { Avatar, Card, Divider, Row, Text } from '@/components/ui'
import { MessageQuote, OfferStatusChip, useIsUnsent } from '@/features/offers'
import { formatDate, toCalendarDate } from '@/lib/dates'
import { useTheme } from '@/theme'
import { formatOfferTitle } from './offerTitle'

export function OfferHeader({
  offer,
  now,
}: {
  offer: Schemas['Offer']
  now: string
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const status = getOfferStatus(offer, now)
  const isAnswered = status === 'accepted' || status === 'declined'
  const isUnsent = useIsUnsent('offers', offer.id) && isAnswered
  const address = offer.properties.length === 1 && offer.properties[0]?.address

  function describeOffer(): string {
    if (isUnsent && status === 'accepted') return t('inbox.acceptanceUnsent')
    if (status !== 'pending') return t(`inbox.closed.${status}`, { name: offer.sender_name })
    return t(`inbox.effects.${offer.preview?.scope ?? 'invite'}`, { name: offer.sender_name })
  }

  return (
    <Card isHighlighted style={tw.style(!offer.message && 'pb-1')}>
      <View style={tw`gap-2 pb-4`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
          <Text variant="overline">
            {t('inbox.sentOn', { date: formatDate(toCalendarDate(offer.created_at)) })}
          </Text>
          <OfferStatusChip offer={offer} now={now} isUnsent={isUnsent} />
        </View>
        <View>
          <Text variant="title" role="heading">
            {formatOfferTitle(offer)}
          </Text>
          {!!address && <Text variant="detail">{address}</Text>}
        </View>
        <Text>{describeOffer()}</Text>
      </View>
      <Divider />
      <Row
        leading={<Avatar name={offer.sender_name} />}
        title={offer.sender_name}
        subtitle={offer.sender_email}
      />
      <MessageQuote message={offer.message} />
    </Card>
  )
}
