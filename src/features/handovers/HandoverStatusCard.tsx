import type { LucideIcon } from 'lucide-react-native'
import Ban from 'lucide-react-native/icons/ban'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Clock from 'lucide-react-native/icons/clock'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getOfferStatus, type OfferStatus } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import { Card, IconTile, ProgressBar, StatusChip, Text } from '@/components/ui'
import { formatTimeLeft, MessageQuote, STATUS_TONES, UnsentChip } from '@/features/offers'
import { formatDate, toCalendarDate } from '@/lib/dates'
import { useTheme } from '@/theme'

const STATUS_ICONS: Record<OfferStatus, LucideIcon> = {
  pending: Hourglass,
  accepted: CircleCheck,
  declined: CircleX,
  cancelled: Ban,
  expired: Clock,
}

interface HandoverStatusCardProps {
  handover: Schemas['Handover']
  now: string
  isUnsent: boolean
}

export function HandoverStatusCard({
  handover,
  now,
  isUnsent,
}: HandoverStatusCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const status = getOfferStatus(handover, now)
  const tone = STATUS_TONES[status]
  const expiryMs = Date.parse(handover.expires_at)
  const timeLeft = formatTimeLeft(handover.expires_at, now)

  function describeStatus(): string {
    if (isUnsent) return t('handovers.status.unsentDetail')
    if (status === 'accepted') return t(`handovers.status.${handover.scope}Detail`)
    if (status !== 'pending') return t('handovers.status.unchangedDetail')
    const date = formatDate(toCalendarDate(handover.expires_at), 'long')
    return t('handovers.status.pendingDetail', { date })
  }

  return (
    <Card isHighlighted style={tw`gap-3`}>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <IconTile icon={STATUS_ICONS[status]} tone={tone} />
        {isUnsent ? (
          <UnsentChip />
        ) : (
          <StatusChip tone={tone} label={t(`offers.statuses.${status}`)} />
        )}
      </View>
      <View style={tw`gap-1`}>
        <Text variant="title" role="heading">
          {t(`handovers.status.${isUnsent && status === 'pending' ? 'unsent' : status}`)}
        </Text>
        <Text color="secondary">{describeStatus()}</Text>
      </View>
      {status === 'pending' && !isUnsent && (
        <View style={tw`gap-1.5`}>
          <Text variant="figureSmall">{timeLeft}</Text>
          <ProgressBar
            label={timeLeft}
            fraction={(expiryMs - Date.parse(now)) / (expiryMs - Date.parse(handover.created_at))}
          />
        </View>
      )}
      <MessageQuote message={handover.message} />
    </Card>
  )
}
