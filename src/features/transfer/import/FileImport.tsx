import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Schemas } from '@/api/types'
import { confirmAction, Screen, Skeleton, useDiscardGuard } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import { useAccount, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { useTheme } from '@/theme'
import { ConfirmFooter } from './ConfirmFooter'
import { FileCard } from './FileCard'
import { confirmImport, type ImportProgress } from './requests'
import { Review } from './Review'
import { summarisePreview } from './rules'
import { OfflineState, PreviewErrorState, ResultState } from './states'
import type { ImportFile, ImportOptions } from './types'
import { useImportPreview } from './useImportPreview'

const INITIAL_OPTIONS: ImportOptions = { skip_duplicates: true }

interface FileImportProps {
  property: Schemas['Property']
  file: ImportFile
  onPickFile: () => Promise<void>
}

/** One picked file, from its preview to its result. */
export function FileImport({ property, file, onPickFile }: FileImportProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const { haptics } = usePlatform()
  const isOffline = useSyncStatus(selectIsOffline)
  const [options, setOptions] = useState(INITIAL_OPTIONS)
  const [progress, setProgress] = useState<ImportProgress>()
  const [result, setResult] = useState<Schemas['ImportResult']>()
  const request = { propertyId: property.id, file, options }
  const previewState = useImportPreview(request)
  const { preview, error, retry } = previewState
  useDiscardGuard(!!options.mapping && !progress && !result)
  const title = t('transfer.import.title')

  if (result) {
    return (
      <Screen title={title}>
        <ResultState property={property} result={result} />
      </Screen>
    )
  }
  if (!preview) {
    const onlineState = error ? (
      <PreviewErrorState error={error} onRetry={retry} onPickFile={onPickFile} />
    ) : (
      <Skeleton />
    )
    return <Screen title={title}>{isOffline ? <OfflineState /> : onlineState}</Screen>
  }
  const summary = summarisePreview(preview, options)

  async function importItems(): Promise<void> {
    const isConfirmed =
      summary.invalidCount === 0 ||
      (await confirmAction({
        title: t('transfer.import.leaveOut.title', { count: summary.invalidCount }),
        message: t('transfer.import.leaveOut.message'),
        confirmLabel: t('transfer.import.leaveOut.confirm'),
      }))
    if (!isConfirmed) return
    setResult(
      await confirmImport(account, request, setProgress).finally(() => setProgress(undefined)),
    )
    haptics.playSuccess()
  }

  return (
    <Screen
      title={title}
      footer={
        <ConfirmFooter
          summary={summary}
          previewState={previewState}
          isOffline={isOffline}
          progress={progress}
          onConfirm={importItems}
        />
      }
    >
      <View style={[tw`flex-1`, !!progress && { pointerEvents: 'none' }]}>
        <Review
          preview={preview}
          options={options}
          onChange={(changes) =>
            setOptions((currentOptions) => ({ ...currentOptions, ...changes }))
          }
          fileCard={
            <FileCard
              fileName={file.name}
              propertyName={property.name}
              summary={summary}
              onPickFile={onPickFile}
            />
          }
        />
      </View>
    </Screen>
  )
}
