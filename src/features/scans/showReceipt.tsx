import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ErrorState, showOverlay, Skeleton } from '@/components/ui'
import { DarkFrame, PdfView, showPhotos, useFileUri } from '@/features/media'
import { getErrorMessage, t as translate } from '@/i18n'
import { useTheme } from '@/theme'
import type { Scan } from './types'

function PdfOverlay({
  storageKey,
  onClose,
}: {
  storageKey: string
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { uri, error, retry } = useFileUri(storageKey)
  return (
    <DarkFrame title={t('scans.pdfInvoice')} onClose={onClose}>
      <View style={tw`flex-1 bg-background`}>
        {!!uri && <PdfView uri={uri} />}
        {!!error && <ErrorState message={getErrorMessage(error)} onRetry={retry} />}
        {!uri && !error && <Skeleton />}
      </View>
    </DarkFrame>
  )
}

/** Opens the receipt full screen, where it can be zoomed. */
export async function showReceipt({ storage_key: storageKey, mime }: Scan): Promise<void> {
  if (!storageKey) return
  if (mime !== 'application/pdf') return showPhotos(translate('scans.receipt'), [storageKey])
  await showOverlay((close) => <PdfOverlay storageKey={storageKey} onClose={() => close()} />)
}
