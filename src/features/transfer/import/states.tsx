import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import FileX from 'lucide-react-native/icons/file-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ApiError } from '@/api/apiError'
import type { Schemas } from '@/api/types'
import { EmptyState, ErrorState } from '@/components/ui'
import { getErrorMessage } from '@/i18n'
import { useAccount } from '@/session'

export function OfflineState(): ReactElement {
  const { t } = useTranslation()
  const { sync } = useAccount()
  return (
    <EmptyState
      icon={CloudOff}
      title={t('transfer.import.offline.title')}
      message={t('transfer.import.offline.message')}
      action={{ label: t('common.retry'), onPress: () => sync.synchroniseRecords() }}
    />
  )
}

interface PreviewErrorStateProps {
  error: unknown
  onRetry: () => unknown
  onPickFile: () => unknown
}

export function PreviewErrorState({
  error,
  onRetry,
  onPickFile,
}: PreviewErrorStateProps): ReactElement {
  const { t } = useTranslation()
  const message = getErrorMessage(error)
  if (!(error instanceof ApiError && error.isRefusal)) {
    return <ErrorState message={message} onRetry={onRetry} />
  }
  const row = error.details.fieldErrors?.row
  return (
    <EmptyState
      icon={FileX}
      title={t('transfer.import.unreadable')}
      message={row ? t('transfer.import.nearRow', { message, row }) : message}
      action={{ label: t('transfer.import.chooseAnotherFile'), onPress: onPickFile }}
    />
  )
}

interface ResultStateProps {
  property: Schemas['Property']
  result: Schemas['ImportResult']
}

export function ResultState({ property, result }: ResultStateProps): ReactElement {
  const { t } = useTranslation()
  const { item_count, invalid_row_count, duplicate_count } = result
  const sentences = [
    item_count > 0 && t('transfer.import.done.message', { property: property.name }),
    invalid_row_count > 0 && t('transfer.import.done.invalid', { count: invalid_row_count }),
    duplicate_count > 0 && t('transfer.import.done.duplicates', { count: duplicate_count }),
  ]
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('transfer.import.done.title', { count: item_count })}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: t('transfer.import.done.action'),
        onPress: () => router.dismissTo(`/properties/${property.id}?tab=items`),
      }}
    />
  )
}
