import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Text } from '@/components/ui'
import { useTheme } from '@/theme'
import { ReceiptPreview } from '../ReceiptPreview'
import type { Extraction, Scan } from '../types'

interface ReviewSummaryProps {
  scan: Scan
  extraction: Extraction | null
  warningCount: number
}

function countDetails({ fields }: Extraction): number {
  const { seller, purchase_date, total, line_items, brand, serial, warranty_months } = fields
  return [seller, purchase_date, total, line_items.length, brand, serial, warranty_months].filter(
    Boolean,
  ).length
}

export function ReviewSummary({
  scan,
  extraction,
  warningCount,
}: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Card style={tw`flex-row items-center gap-3 p-3`}>
      <ReceiptPreview scan={scan} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="heading" role="heading">
          {extraction
            ? t('scans.review.readCount', { count: countDetails(extraction) })
            : t('scans.review.manualTitle')}
        </Text>
        <Text variant="detail">
          {warningCount > 0 && `${t('scans.review.checkCount', { count: warningCount })} `}
          {t('scans.review.unsaved')}
        </Text>
      </View>
    </Card>
  )
}
