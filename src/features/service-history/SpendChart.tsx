import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { addCalendarMonths } from '@domain/calendarDates'
import { SERVICE_TYPES } from '@domain/inventory'
import { IconButton, Text } from '@/components/ui'
import { formatDate } from '@/lib/dates'
import { formatMoney } from '@/lib/money'
import { useTheme } from '@/theme'
import { SERVICE_TYPE_COLORS } from './appearance'
import {
  CHART_MONTH_COUNT,
  getAxisMaximum,
  listChartMonths,
  sumHundredths,
  type MonthlySpend,
} from './spend'

const PLOT_HEIGHT = 96
const MIN_SEGMENT_HEIGHT = 2

interface SpendChartProps {
  /** In one currency, oldest month first. */
  spend: MonthlySpend[]
  currency: string
}

interface MonthBarProps extends SpendChartProps {
  month: string
  axisMaximum: number
}

function MonthBar({ month, spend, currency, axisMaximum }: MonthBarProps): ReactElement {
  const { tw } = useTheme()
  const label = `${formatDate(month, 'monthAndYear')}: ${formatMoney(sumHundredths(spend) / 100, currency, true)}`
  return (
    <View accessible role="img" aria-label={label} style={tw`flex-1 items-center gap-1`}>
      <View
        style={[
          tw`w-full items-center justify-end border-b border-outline`,
          { height: PLOT_HEIGHT },
        ]}
      >
        <View style={tw`w-2/3 flex-col-reverse overflow-hidden rounded-t`}>
          {SERVICE_TYPES.map((type) => {
            const hundredths = sumHundredths(spend.filter((row) => row.type === type))
            const height =
              hundredths && Math.max((hundredths / axisMaximum) * PLOT_HEIGHT, MIN_SEGMENT_HEIGHT)
            return <View key={type} style={[tw`bg-${SERVICE_TYPE_COLORS[type]}`, { height }]} />
          })}
        </View>
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {formatDate(month, 'monthInitial')}
      </Text>
    </View>
  )
}

function Legend({ spend, currency }: SpendChartProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View style={tw`flex-row flex-wrap gap-x-4 gap-y-1`}>
      {SERVICE_TYPES.map((type) => {
        const hundredths = sumHundredths(spend.filter((row) => row.type === type))
        if (hundredths === 0) return null
        return (
          <View key={type} style={tw`flex-row items-center gap-1.5`}>
            <View style={tw`h-2.5 w-2.5 rounded-sm bg-${SERVICE_TYPE_COLORS[type]}`} />
            <Text variant="detail">{`${t(`services.typeTotals.${type}`)} ${formatMoney(hundredths / 100, currency, true)}`}</Text>
          </View>
        )
      })}
    </View>
  )
}

/** Twelve months at a time, starting with those that end at the latest spend. */
export function SpendChart({ spend, currency }: SpendChartProps): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [pageIndex, setPageIndex] = useState(0)
  const [earliestMonth, latestMonth] = [spend[0]?.month, spend.at(-1)?.month]
  if (!earliestMonth || !latestMonth) return null

  const lastMonth = addCalendarMonths(latestMonth, -pageIndex * CHART_MONTH_COUNT)
  const months = listChartMonths(lastMonth)
  const [firstMonth = lastMonth] = months
  const bars = months.map((month) => ({ month, spend: spend.filter((row) => row.month === month) }))
  const axisMaximum = getAxisMaximum(Math.max(...bars.map((bar) => sumHundredths(bar.spend))))

  return (
    <View style={tw`gap-2`}>
      <View style={tw`-mr-3 flex-row items-center`}>
        <View style={tw`flex-1`}>
          <Text variant="overline">{t('services.timeline.chartTitle')}</Text>
          <Text variant="label">
            {t('services.timeline.range', {
              start: formatDate(firstMonth, 'monthAndYear'),
              end: formatDate(lastMonth, 'monthAndYear'),
            })}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('services.timeline.earlier')}
          isDisabled={firstMonth <= earliestMonth}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('services.timeline.later')}
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <View>
        <View style={tw`border-b border-outline`}>
          <Text variant="caption">{formatMoney(axisMaximum / 100, currency, true)}</Text>
        </View>
        <View style={tw`flex-row`}>
          {bars.map((bar) => (
            <MonthBar key={bar.month} {...bar} currency={currency} axisMaximum={axisMaximum} />
          ))}
        </View>
      </View>
      <Legend spend={bars.flatMap((bar) => bar.spend)} currency={currency} />
    </View>
  )
}
