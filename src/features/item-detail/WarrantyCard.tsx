import type { LucideIcon } from 'lucide-react-native'
import Clock from 'lucide-react-native/icons/clock'
import InfinityIcon from 'lucide-react-native/icons/infinity'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import ShieldOff from 'lucide-react-native/icons/shield-off'
import ShieldX from 'lucide-react-native/icons/shield-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { countDaysBetween } from '@domain/calendarDates'
import { getWarrantyStatus, type WarrantyStatus } from '@domain/warranty'
import type { Schemas } from '@/api/types'
import { Button, Card, ProgressBar, StatusChip, Text } from '@/components/ui'
import { describeTimeLeft, WARRANTY_TONES } from '@/features/items'
import { formatDate } from '@/lib/dates'
import { useToday } from '@/lib/useToday'
import { useTheme } from '@/theme'

const STATUS_ICONS: Record<WarrantyStatus, LucideIcon> = {
  active: ShieldCheck,
  expiring: Clock,
  expired: ShieldX,
  lifetime: InfinityIcon,
  none: ShieldOff,
}

interface WarrantyCardProps {
  item: Schemas['Item']
  /** Omit it for a member who cannot edit. */
  onEdit?: () => void
}

export function WarrantyCard({ item, onEdit }: WarrantyCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const today = useToday()
  const status = getWarrantyStatus(item, today)
  const tone = WARRANTY_TONES[status]
  const { purchase_date: startDate, effective_warranty_end: endDate } = item

  return (
    <Card isHighlighted={status !== 'none'} style={tw`gap-2`}>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <Text variant="overline">{t('items.fields.warranty')}</Text>
        <StatusChip label={t(`items.statuses.${status}`)} tone={tone} icon={STATUS_ICONS[status]} />
      </View>
      {status === 'none' ? (
        <Text color="secondary">
          {t(
            item.warranty_months === null
              ? 'items.warranty.noneMessage'
              : 'items.warranty.dateNeeded',
          )}
        </Text>
      ) : (
        <Text variant={status === 'expired' ? 'figureSmall' : 'figure'}>
          {endDate ? describeTimeLeft(endDate, today) : t('items.warranty.coveredForLife')}
        </Text>
      )}
      {!!startDate && !!endDate && startDate < endDate && (
        <ProgressBar
          label={t('items.warranty.elapsed')}
          tone={tone}
          fraction={countDaysBetween(startDate, today) / countDaysBetween(startDate, endDate)}
        />
      )}
      {!!(startDate ?? endDate) && (
        <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
          {!!startDate && (
            <Text variant="detail">
              {t('items.warranty.boughtOn', { date: formatDate(startDate) })}
            </Text>
          )}
          {!!endDate && (
            <Text variant="detail">
              {t(status === 'expired' ? 'items.warranty.endedOn' : 'items.warranty.endsOn', {
                date: formatDate(endDate),
              })}
            </Text>
          )}
        </View>
      )}
      {status === 'none' && onEdit && (
        <Button variant="secondary" isCompact label={t('items.warranty.add')} onPress={onEdit} />
      )}
    </Card>
  )
}
