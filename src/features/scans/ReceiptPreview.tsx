import ZoomIn from 'lucide-react-native/icons/zoom-in'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Touchable } from '@/components/ui'
import { useTheme } from '@/theme'
import { ReceiptThumbnail } from './ReceiptThumbnail'
import { showReceipt } from './showReceipt'
import type { Scan } from './types'

export function ReceiptPreview({ scan, isLarge }: { scan: Scan; isLarge?: boolean }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Touchable aria-label={t('scans.viewReceipt')} onPress={() => void showReceipt(scan)}>
      <ReceiptThumbnail storageKey={scan.storage_key} mime={scan.mime} isLarge={isLarge} />
      <View
        style={tw.style(
          'absolute rounded-full bg-shade',
          isLarge ? 'bottom-2 right-2 p-2' : '-bottom-1 -right-1 p-1',
        )}
      >
        <Icon icon={ZoomIn} size={isLarge ? 18 : 14} color="white" />
      </View>
    </Touchable>
  )
}
