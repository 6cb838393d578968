import { differenceInDays } from 'date-fns/differenceInDays'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getOfferStatus } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import { Card, Icon, IconTile, Text } from '@/components/ui'
import { OfferStatusChip, STATUS_TONES, useCurrentInstant, useIsUnsent } from '@/features/offers'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { findLatestHandover } from './queries'

/** How long a declined or expired handover stays on the property, so that the sender notices it. */
const OUTCOME_NOTICE_DAYS = 3

function needsAttention(handover: Schemas['Handover'], now: string): boolean {
  const status = getOfferStatus(handover, now)
  if (status !== 'declined' && status !== 'expired') return status === 'pending'
  return differenceInDays(now, handover.responded_at ?? handover.expires_at) < OUTCOME_NOTICE_DAYS
}

export function PendingHandoverCard({
  property,
}: {
  property: Schemas['Property']
}): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const handover = useLiveQuery(findLatestHandover, property.id)
  const isUnsent = useIsUnsent('handovers', handover?.id ?? '')
  const now = useCurrentInstant()
  if (!handover || !needsAttention(handover, now)) return null

  return (
    <Card
      onPress={() => router.push(`/handovers/${handover.id}`)}
      style={tw`flex-row items-center gap-3 py-3`}
    >
      <IconTile icon={KeyRound} tone={STATUS_TONES[getOfferStatus(handover, now)]} />
      <View style={tw`flex-1 items-start gap-1`}>
        <Text variant="label" numberOfLines={1} style={tw`max-w-full`}>
          {t('handovers.card.title', { email: handover.to_email })}
        </Text>
        <OfferStatusChip offer={handover} now={now} isUnsent={isUnsent} />
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  )
}
