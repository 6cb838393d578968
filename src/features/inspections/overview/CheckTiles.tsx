import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { isCheckComplete } from '@domain/inspections/comparison'
import { CHECK_KINDS } from '@domain/inspections/enums'
import type { Outline } from '@domain/inspections/outline'
import { Card, Icon, Text } from '@/components/ui'
import { useTheme } from '@/theme'
import { useDraftScope } from '../draftScope'
import { CHECK_ICONS, selectChecks } from '../labels'

export function CheckTiles({ outline }: { outline: Outline }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { draft } = useDraftScope()
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {CHECK_KINDS.map((kind) => {
        const checks = selectChecks(outline, kind)
        const total = checks.length
        const done = checks.filter(({ check }) =>
          isCheckComplete(check, outline.isComparison),
        ).length
        const isComplete = total > 0 && done === total
        return (
          <Card
            key={kind}
            style={tw`min-w-22 grow p-3`}
            onPress={() => router.push(`/inspections/${draft.id}/checks/${kind}`)}
          >
            <Icon icon={CHECK_ICONS[kind]} color={isComplete ? 'success' : 'accent'} />
            <Text variant="strong" style={tw`mt-1`}>
              {t(`inspections.checks.${kind}.title`)}
            </Text>
            <Text variant="detail">
              {total > 0
                ? t('inspections.fraction', { done, total })
                : t('inspections.overview.noChecks')}
            </Text>
          </Card>
        )
      })}
    </View>
  )
}
