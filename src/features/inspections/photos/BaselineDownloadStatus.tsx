import CircleCheck from 'lucide-react-native/icons/circle-check'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Baseline } from '@domain/inspections/types'
import { Banner } from '@/components/ui'
import { useBaselineDownload } from './useBaselineDownload'

/** The download runs while this is mounted. */
export function BaselineDownloadStatus({ baseline }: { baseline: Baseline }): ReactElement | null {
  const { t } = useTranslation()
  const { savedCount, failedCount, retry } = useBaselineDownload(baseline)
  const total = baseline.photos.length
  if (total === 0) return null

  if (savedCount === total) {
    const message = t('inspections.download.complete', { count: total })
    return <Banner tone="success" icon={CircleCheck} message={message} />
  }
  if (savedCount + failedCount < total) {
    const message = t('inspections.download.progress', { done: savedCount, total })
    return <Banner tone="accent" icon={CloudDownload} message={message} />
  }
  const message = t('inspections.download.incomplete', { count: failedCount })
  return <Banner icon={CloudDownload} message={message} onPress={retry} />
}
