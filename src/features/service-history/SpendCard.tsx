import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, ChipRow, ChoiceChip, Divider, Text } from '@/components/ui'
import { formatTotals } from '@/lib/money'
import { joinDetails } from '@/lib/text'
import { useTheme } from '@/theme'
import { sumByCurrency, type MonthlySpend } from './spend'
import { SpendChart } from './SpendChart'

export function SpendCard({
  scopeName,
  spend,
}: {
  scopeName: string
  spend: MonthlySpend[]
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [chosenCurrency, setChosenCurrency] = useState<string>()
  const totals = sumByCurrency(spend)
  const chartCurrency = (totals.find(({ currency }) => currency === chosenCurrency) ?? totals[0])
    ?.currency
  const recordCount = spend.reduce((sum, row) => sum + row.recordCount, 0)

  return (
    <Card isHighlighted style={tw`gap-3`}>
      <View>
        <View style={tw`flex-row flex-wrap gap-x-5`}>
          {totals.map((total) => (
            <Text key={total.currency} variant="figure">
              {formatTotals([total])}
            </Text>
          ))}
          {totals.length === 0 && <Text variant="heading">{t('services.timeline.noCosts')}</Text>}
        </View>
        <Text variant="detail">
          {joinDetails(t('services.timeline.recordCount', { count: recordCount }), scopeName)}
        </Text>
      </View>
      {!!chartCurrency && (
        <>
          <Divider />
          <SpendChart
            key={chartCurrency}
            currency={chartCurrency}
            spend={spend.filter((row) => row.currency === chartCurrency && row.hundredths > 0)}
          />
        </>
      )}
      {totals.length > 1 && (
        <ChipRow>
          {totals.map(({ currency }) => (
            <ChoiceChip
              key={currency}
              label={currency}
              isSelected={currency === chartCurrency}
              onPress={() => setChosenCurrency(currency)}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  )
}
