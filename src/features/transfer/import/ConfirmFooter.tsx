import type { ReactElement } from 'react'
import { Button, ProgressBar, Text } from '@/components/ui'
import { getErrorMessage, t } from '@/i18n'
import { useTheme } from '@/theme'
import type { ImportProgress } from './requests'
import type { PreviewSummary } from './rules'
import type { PreviewState } from './useImportPreview'

interface ConfirmFooterProps {
  summary: PreviewSummary
  previewState: PreviewState
  isOffline: boolean
  progress: ImportProgress | undefined
  onConfirm: () => Promise<void>
}

/** Why the import cannot start yet, if anything prevents it. */
function findBlockingReason({
  summary,
  previewState,
  isOffline,
}: ConfirmFooterProps): string | null {
  if (isOffline) return t('transfer.import.offline.hint')
  if (previewState.error) return getErrorMessage(previewState.error)
  if (!summary.hasNameColumn) return t('transfer.import.chooseNameFirst')
  return summary.hasOpenQuestion ? t('transfer.import.answerFirst') : null
}

export function ConfirmFooter(props: ConfirmFooterProps): ReactElement {
  const { tw } = useTheme()
  const { summary, previewState, isOffline, progress, onConfirm } = props
  const blockingReason = findBlockingReason(props)
  const message = progress ? t(`transfer.import.phases.${progress.phase}`) : blockingReason
  const isCountKnown = summary.hasNameColumn && !summary.hasOpenQuestion

  return (
    <>
      {progress && <ProgressBar fraction={progress.fraction} label={t('transfer.import.title')} />}
      {!!message && (
        <Text variant="detail" aria-live="polite" style={tw`text-center`}>
          {message}
        </Text>
      )}
      {previewState.error && !isOffline ? (
        <Button label={t('common.retry')} onPress={previewState.retry} />
      ) : (
        <Button
          label={
            isCountKnown
              ? t('transfer.import.confirm', { count: summary.readyCount })
              : t('transfer.import.title')
          }
          isDisabled={!!blockingReason || summary.readyCount === 0}
          isLoading={!!progress || (!previewState.isCurrent && !isOffline)}
          onPress={onConfirm}
        />
      )}
    </>
  )
}
