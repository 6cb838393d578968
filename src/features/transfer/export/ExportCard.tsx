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

interface CountStatProps {
  name: 'items' | 'services' | 'files'
  count: number | undefined
  sizeBytes?: number
}

function CountStat({ name, count, sizeBytes }: CountStatProps): ReactElement {
  const { t } = useTranslation()
  const noun = t(`transfer.export.counts.${name}`, { count: count ?? 0 })
  const label = sizeBytes ? `${noun} · ${formatFileSize(sizeBytes)}` : noun
  return <Stat value={count?.toLocaleString() ?? UNKNOWN_COUNT} label={label} />
}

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

  return (
    <Card isHighlighted style={tw`gap-0.5`}>
      <Text variant="heading" role="heading">
        {t('transfer.export.heading')}
      </Text>
      <Text variant="detail">{t('transfer.export.message')}</Text>
      <View style={tw`flex-row flex-wrap gap-3 pt-3`}>
        <CountStat name="items" count={summary?.item_count} />
        <CountStat name="services" count={summary?.service_record_count} />
        <CountStat name="files" count={summary?.file_count} sizeBytes={summary?.file_bytes} />
      </View>
    </Card>
  )
}
