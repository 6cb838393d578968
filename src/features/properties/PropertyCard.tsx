import { router } from 'expo-router'
import Clock from 'lucide-react-native/icons/clock'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Users from 'lucide-react-native/icons/users'
import Wrench from 'lucide-react-native/icons/wrench'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { countDaysBetween } from '@domain/calendarDates'
import { getWarrantyStatus } from '@domain/warranty'
import { Card, StatusChip, Text } from '@/components/ui'
import { formatDate } from '@/lib/dates'
import { useTheme } from '@/theme'
import { PropertyCover } from './PropertyCover'
import type { PropertyCardData } from './queries'

interface PropertyCardProps {
  card: PropertyCardData
  today: string
}

function NextExpiryChip({
  card: { nextExpiringItem: item },
  today,
}: PropertyCardProps): ReactElement | null {
  const { t } = useTranslation()
  if (!item?.effective_warranty_end) return null
  const endDate = item.effective_warranty_end
  if (getWarrantyStatus(item, today) === 'expiring') {
    return (
      <StatusChip
        tone="warning"
        icon={Clock}
        label={t('properties.card.expiring', {
          name: item.name,
          count: countDaysBetween(today, endDate),
        })}
      />
    )
  }
  return (
    <StatusChip
      tone="success"
      icon={ShieldCheck}
      label={t('properties.card.nextExpiry', { month: formatDate(endDate, 'monthAndYear') })}
    />
  )
}

export const PropertyCard = memo(function PropertyCard({
  card,
  today,
}: PropertyCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { property, itemCount, overdueSchedule } = card
  return (
    <Card
      onPress={() => router.push(`/properties/${property.id}`)}
      style={tw`mt-3 flex-row items-center gap-3 p-3`}
    >
      <PropertyCover property={property} style={tw`h-21 w-21`} />
      <View style={tw`flex-1`}>
        <Text variant="heading" numberOfLines={2}>
          {property.name}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {property.address ?? t(`properties.types.${property.type}`)}
        </Text>
        <View style={tw`mt-2 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Text variant="caption">{t('properties.card.itemCount', { count: itemCount })}</Text>
          <NextExpiryChip card={card} today={today} />
          {overdueSchedule && (
            <StatusChip
              tone="danger"
              icon={Wrench}
              label={t('properties.card.overdue', { title: overdueSchedule.title })}
            />
          )}
          {property.role !== 'owner' && (
            <StatusChip icon={Users} label={t(`common.roles.${property.role}`)} />
          )}
        </View>
      </View>
    </Card>
  )
})
