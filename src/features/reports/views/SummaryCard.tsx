import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Stat, StatusChip, Text } from '@/components/ui'
import { useTheme } from '@/theme'
import { listStats } from '../format'
import type { Report } from '../report'

export function SummaryCard({ report, detail }: { report: Report; detail: string }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Card isHighlighted style={tw`gap-3`}>
      <View>
        <View style={tw`flex-row items-center justify-between gap-3`}>
          <Text variant="heading" style={tw`flex-1`}>
            {report.snapshot.property.name}
          </Text>
          {report.contentHash ? (
            <StatusChip label={t('reports.final')} tone="success" icon={Lock} />
          ) : (
            <StatusChip label={t('reports.draft')} />
          )}
        </View>
        <Text variant="detail">{detail}</Text>
      </View>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {listStats(report).map(({ label, value, tone }) => (
          <Stat key={label} label={label} value={value} color={tone} />
        ))}
      </View>
    </Card>
  )
}
