import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/ui'
import type { TableName } from '@/database/records'
import { useLiveQuery, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { listUnsentIds } from '@/sync/queries'

export function useUnsentIds(table: TableName): string[] {
  return useLiveQuery(listUnsentIds, table) ?? []
}

/** Shows `message` after a write that reaches another person, or offline says that it waits. */
export function useSentToast(): (message: string) => void {
  const { t } = useTranslation()
  const isOffline = useSyncStatus(selectIsOffline)
  return (message) => showToast(isOffline ? t('offers.queued') : message)
}
