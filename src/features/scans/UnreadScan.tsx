import CloudOff from 'lucide-react-native/icons/cloud-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { Button, IconTile, ScrollScreen, Text } from '@/components/ui'
import { useAccount } from '@/session'
import { useTheme } from '@/theme'
import { DeleteScanButton } from './DeleteScanButton'
import { retryScan } from './mutations'
import { ReceiptPreview } from './ReceiptPreview'
import type { Scan } from './types'
import type { ScanPhase } from './useScanPhase'

interface UnreadScanProps {
  scan: Scan
  phase: Exclude<ScanPhase, 'review' | 'saved'>
  onEnterByHand: () => void
}

/** A scan that has no fields yet: it is on its way, or it failed. */
export function UnreadScan({ scan, phase, onEnterByHand }: UnreadScanProps): ReactElement {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const account = useAccount()
  const isFailed = phase === 'failed'

  return (
    <ScrollScreen
      title={t('scans.receipt')}
      actions={<DeleteScanButton scan={scan} />}
      footer={
        <>
          {isFailed && (
            <Button label={t('common.retry')} onPress={() => retryScan(account, scan)} />
          )}
          <Button variant="secondary" label={t('scans.enterByHand')} onPress={onEnterByHand} />
        </>
      }
    >
      <View style={tw`grow items-center justify-center gap-2`}>
        <ReceiptPreview scan={scan} isLarge />
        <View style={tw`mt-3 h-10 justify-center`}>
          {isFailed && <IconTile icon={TriangleAlert} tone="danger" />}
          {phase === 'waiting' && <IconTile icon={CloudOff} tone="warning" />}
          {!isFailed && phase !== 'waiting' && (
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          )}
        </View>
        <Text variant="title" role="heading" aria-live="polite" style={tw`text-center`}>
          {t(isFailed ? 'scans.failed.title' : `scans.pending.${phase}.title`)}
        </Text>
        <Text color="secondary" style={tw`max-w-80 text-center`}>
          {t(
            isFailed
              ? `scans.failed.${scan.error ?? 'extraction_failed'}`
              : `scans.pending.${phase}.message`,
          )}
        </Text>
      </View>
    </ScrollScreen>
  )
}
