import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Row, StatusChip, Text } from '@/components/ui'
import { formatDate } from '@/lib/dates'
import { formatMoney } from '@/lib/money'
import { joinDetails } from '@/lib/text'
import { useTheme } from '@/theme'
import { SERVICE_TYPE_ICONS } from './appearance'
import { getRecordTitle } from './labels'
import { getRepairCover } from './rules'
import type { Item, ServiceRecord } from './types'

interface RecordRowProps {
  record: ServiceRecord
  item: Item
  /** Names the item, in a list that covers several. */
  context?: string
}

export function RecordRow({ record, item, context }: RecordRowProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const details = joinDetails(formatDate(record.date), record.provider)
  return (
    <Row
      icon={SERVICE_TYPE_ICONS[record.type]}
      title={getRecordTitle(record)}
      subtitle={context ? `${context}\n${details}` : details}
      trailing={
        <View style={tw`items-end gap-1`}>
          {record.cost !== null && (
            <Text variant="mono">{formatMoney(record.cost, record.currency)}</Text>
          )}
          {getRepairCover(item, record) === 'inside' && (
            <StatusChip label={t('services.inWarranty')} tone="success" />
          )}
        </View>
      }
      onPress={() => router.push(`/services/${record.id}`)}
    />
  )
}
