import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, ProgressBar, Text } from '@/components/ui'
import { formatMoney, formatTotals } from '@/lib/money'
import { useTheme } from '@/theme'
import { getRepairCover } from './rules'
import { getShareOfPrice, sumCosts } from './spend'
import type { Item, ServiceRecord } from './types'

/** The usual point at which replacing an appliance is worth a thought. */
const HIGH_SHARE_OF_PRICE = 0.5

export function RepairCostCard({
  item,
  repairs,
}: {
  item: Item
  repairs: ServiceRecord[]
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const costs = sumCosts(repairs)
  const share = getShareOfPrice(item, costs)
  const repairCount = t('services.item.repairCount', { count: repairs.length })
  const coveredCount = repairs.filter((repair) => getRepairCover(item, repair) === 'inside').length

  return (
    <Card style={tw`gap-2`}>
      <Text variant="overline">{t('services.item.repairCost')}</Text>
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}>
        <Text variant="figureSmall">
          {formatTotals(costs) || formatMoney(0, item.currency, true)}
        </Text>
        {share !== null && (
          <Text variant="detail">
            {t('services.item.shareOfPrice', {
              percent: Math.round(share * 100),
              price: formatMoney(item.price ?? 0, item.currency, true),
            })}
          </Text>
        )}
      </View>
      {share !== null && (
        <ProgressBar
          fraction={share}
          label={t('services.item.repairCost')}
          tone={share < HIGH_SHARE_OF_PRICE ? 'accent' : 'warning'}
        />
      )}
      <Text variant="detail">
        {coveredCount > 0
          ? t('services.item.coveredRepairs', { repairs: repairCount, count: coveredCount })
          : repairCount}
      </Text>
    </Card>
  )
}
