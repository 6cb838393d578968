import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Stat, Text } from '@/components/ui'
import { formatFileSize } from '@/features/documents'
import { useAccount } from '@/session'
import { useTheme } from '@/theme'
import { fetchExportSummary } from './requests'

const UNKNOWN_COUNT = '–'

/** The counts are the server's, so they say what the export will really hold. */
export function ExportCard({
  propertyId,
  isOffline,
}: {
  propertyId: string | undefined
  isOffline: boolean
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const { data: summary } = useQuery({
    queryKey: ['exportSummary', account.userId, propertyId],
    queryFn: () => fetchExportSummary(account, propertyId),
    enabled: !isOffline,
  })
  const filesLabel = summary?.file_bytes
    ? t('transfer.export.counts.filesWithSize', { size: formatFileSize(summary.file_bytes) })
    : t('transfer.export.counts.files')

  return (
    <Card isHighlighted style={tw`gap-0.5`}>
      <Text variant="heading" role="heading">
        {t('transfer.export.heading')}
      </Text>
      <Text variant="detail">{t('transfer.export.message')}</Text>
      <View style={tw`flex-row flex-wrap gap-3 pt-3`}>
        <Stat
          value={summary?.item_count.toLocaleString() ?? UNKNOWN_COUNT}
          label={t('transfer.export.counts.items')}
        />
        <Stat
          value={summary?.service_record_count.toLocaleString() ?? UNKNOWN_COUNT}
          label={t('transfer.export.counts.services')}
        />
        <Stat value={summary?.file_count.toLocaleString() ?? UNKNOWN_COUNT} label={filesLabel} />
      </View>
    </Card>
  )
}
