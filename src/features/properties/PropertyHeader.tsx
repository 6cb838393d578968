import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import type { Schemas } from '@/api/types'
import { Card, Stat, StatusChip, Text, Touchable } from '@/components/ui'
import { formatTotals, type CurrencyTotal } from '@/lib/money'
import { useToday } from '@/lib/useToday'
import { useCurrentUser, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { PropertyCover } from './PropertyCover'
import { getPropertyTotals } from './queries'

/** Below this height, in points at the user's text size, the totals move to the About sheet. */
const MIN_HEIGHT_FOR_TOTALS = 700

export function PropertyTotals({
  propertyId,
  onOpenServices,
}: {
  propertyId: string
  onOpenServices?: () => void
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { default_currency: currency } = useCurrentUser()
  const {
    itemCount = 0,
    value = [],
    serviceSpend = [],
  } = useLiveQuery(getPropertyTotals, propertyId, useToday()) ?? {}

  function formatWholeTotals(totals: CurrencyTotal[]): string {
    const roundedTotals = totals.map((total) => ({
      ...total,
      hundredths: Math.round(total.hundredths / 100) * 100,
    }))
    return formatTotals(totals.length > 0 ? roundedTotals : [{ currency, hundredths: 0 }], '\n')
  }

  return (
    <View style={tw`flex-row gap-2`}>
      <Card style={tw`flex-1 px-3 py-2`}>
        <Stat
          isSmall
          value={formatWholeTotals(value)}
          label={t('properties.detail.value', { count: itemCount })}
        />
      </Card>
      <Card onPress={onOpenServices} style={tw`flex-1 px-3 py-2`}>
        <Stat
          isSmall
          value={formatWholeTotals(serviceSpend)}
          label={t('properties.detail.serviceSpend')}
        />
      </Card>
    </View>
  )
}

export function PropertyHeader({
  property,
  onPress,
}: {
  property: Schemas['Property']
  onPress: () => void
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { height, fontScale } = useWindowDimensions()
  return (
    <>
      <Touchable
        accessibilityHint={t('properties.detail.about')}
        onPress={onPress}
        style={tw`flex-row items-center gap-3`}
      >
        <PropertyCover property={property} style={tw`h-20 w-24`} />
        <View style={tw`flex-1`}>
          <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {property.name}
          </Text>
          {!!property.address && (
            <Text variant="detail" numberOfLines={1}>
              {property.address}
            </Text>
          )}
          <View style={tw`mt-1.5 flex-row gap-1.5`}>
            <StatusChip label={t(`properties.types.${property.type}`)} />
            <StatusChip tone="accent" label={t(`common.roles.${property.role}`)} />
          </View>
        </View>
      </Touchable>
      {height / fontScale >= MIN_HEIGHT_FOR_TOTALS && (
        <PropertyTotals
          propertyId={property.id}
          onOpenServices={() => router.push(`/services?propertyId=${property.id}`)}
        />
      )}
    </>
  )
}
