import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Outline } from '@domain/inspections/outline'
import { summariseReport } from '@domain/inspections/summary'
import { Card, ProgressBar, StatusChip, Text, Touchable } from '@/components/ui'
import { formatDate } from '@/lib/dates'
import { useTheme } from '@/theme'
import { useDraftScope } from '../draftScope'
import { formatProgress } from '../labels'

export function ProgressCard({ outline }: { outline: Outline }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { draft, property, baseline } = useDraftScope()
  const { checkedCount, entryCount, changeCount, photoCount } = summariseReport(outline)
  const progress = formatProgress(checkedCount, entryCount)
  const subtitle = baseline
    ? t(`inspections.overview.comparedWith.${baseline.template}`, {
        date: formatDate(baseline.date),
      })
    : property.address

  return (
    <Card isHighlighted>
      <View style={tw`flex-row items-start gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="heading">{property.name}</Text>
          {!!subtitle && <Text variant="detail">{subtitle}</Text>}
        </View>
        <StatusChip label={t('inspections.draft')} />
      </View>
      <View style={tw`mt-1 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Text variant="figureSmall">{progress}</Text>
        {changeCount > 0 ? (
          <Touchable
            style={tw`min-h-11 justify-center`}
            onPress={() => router.push(`/inspections/${draft.id}/changes`)}
          >
            <Text variant="label" color="accent">
              {t('inspections.changeCount', { count: changeCount })}
            </Text>
          </Touchable>
        ) : (
          photoCount > 0 && (
            <Text variant="caption">{t('inspections.photoCount', { count: photoCount })}</Text>
          )
        )}
      </View>
      <ProgressBar
        fraction={checkedCount / entryCount}
        label={progress}
        tone={checkedCount === entryCount ? 'success' : 'accent'}
      />
    </Card>
  )
}
