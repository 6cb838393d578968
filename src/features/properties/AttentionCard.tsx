import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Stat } from '@/components/ui'
import { useTheme } from '@/theme'
import type { PortfolioSummary } from './queries'

export function AttentionCard({ summary }: { summary: PortfolioSummary }): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { expiringCount, overdueCount, draftCount } = summary
  if (expiringCount + overdueCount + draftCount === 0) return null
  return (
    <Card isHighlighted style={tw`mt-2 flex-row gap-3 py-3`}>
      <Stat
        value={expiringCount.toLocaleString()}
        label={t('properties.attention.expiring')}
        color={expiringCount ? 'warning' : 'secondary'}
        onPress={() => router.navigate('/alerts?filter=expiring')}
      />
      <Stat
        value={overdueCount.toLocaleString()}
        label={t('properties.attention.overdue')}
        color={overdueCount ? 'danger' : 'secondary'}
        onPress={() => router.push('/services/due')}
      />
      <Stat
        value={draftCount.toLocaleString()}
        label={t('properties.attention.drafts')}
        color={draftCount ? 'accent' : 'secondary'}
        onPress={() => router.push('/inspections')}
      />
    </Card>
  )
}
