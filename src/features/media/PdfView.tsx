import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorState } from '@/components/ui'
import { usePlatform } from '@/platform/context'

/** Shows a local PDF, or the reason that it cannot be shown. */
export function PdfView({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation()
  const { PdfViewer } = usePlatform()
  const [failedUri, setFailedUri] = useState<string>()
  if (failedUri !== uri) return <PdfViewer uri={uri} onError={() => setFailedUri(uri)} />
  return (
    <ErrorState
      title={t('media.pdfFailed')}
      message={t('errors.corrupt_file')}
      onRetry={() => setFailedUri(undefined)}
    />
  )
}
