import { router } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import ListChecks from 'lucide-react-native/icons/list-checks'
import ScanText from 'lucide-react-native/icons/scan-text'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, StatusChip, Text, Touchable } from '@/components/ui'
import { formatDate, formatDateTime } from '@/lib/dates'
import { formatMoney } from '@/lib/money'
import { useRecord } from '@/session'
import { useTheme, type Tone } from '@/theme'
import { ReceiptThumbnail } from './ReceiptThumbnail'
import type { Scan } from './types'
import { useScanPhase, type ScanPhase } from './useScanPhase'

const PHASE_STYLES: Record<ScanPhase, { tone: Tone; icon: LucideIcon }> = {
  waiting: { tone: 'warning', icon: CloudOff },
  uploading: { tone: 'secondary', icon: CloudUpload },
  extracting: { tone: 'secondary', icon: ScanText },
  review: { tone: 'accent', icon: ListChecks },
  saved: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: TriangleAlert },
}

function describeScan({ extracted, created_at: createdAt }: Scan): string {
  const fields = extracted?.fields
  const details = [
    fields?.total && formatMoney(fields.total, fields.currency),
    fields?.purchase_date && formatDate(fields.purchase_date),
  ]
  return details.filter(Boolean).join(' · ') || formatDateTime(createdAt)
}

export function ScanRow({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const phase = useScanPhase(scan)
  const document = useRecord('documents', scan.document_id)
  const fallbackTitle = t(scan.mime === 'application/pdf' ? 'scans.pdfInvoice' : 'scans.receipt')
  return (
    <Touchable
      onPress={() => router.push(`/scans/${scan.id}`)}
      style={tw`flex-row items-center gap-3 py-3`}
    >
      <ReceiptThumbnail storageKey={scan.storage_key ?? document?.storage_key} mime={scan.mime} />
      <View style={tw`flex-1 items-start`}>
        <Text variant="strong" numberOfLines={1}>
          {document?.title ?? scan.extracted?.fields.seller ?? fallbackTitle}
        </Text>
        <Text variant="detail" style={tw`pb-1`}>
          {describeScan(scan)}
        </Text>
        <StatusChip label={t(`scans.status.${phase}`)} {...PHASE_STYLES[phase]} />
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  )
}
