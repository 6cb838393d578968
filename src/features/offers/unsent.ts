import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/ui'
import type { TableName } from '@/database/records'
import { useLiveQuery, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { listUnsentIds } from '@/sync/queries'

/** Whether the server has yet to confirm a change of the record. Undefined while it loads. */
export function useIsUnsent(table: TableName, id: string): boolean | undefined {
  return useLiveQuery(listUnsentIds, table)?.includes(id)
}

/** The ids of the records whose changes wait for a connection. Empty while online. */
export function useWaitingIds(table: TableName): string[] {
  const unsentIds = useLiveQuery(listUnsentIds, table) ?? []
  return useSyncStatus(selectIsOffline) ? unsentIds : []
}

/** Shows `message` after a write that reaches another person, or offline says that it waits. */
export function useSentToast(): (message: string) => void {
  const { t } = useTranslation()
  const isOffline = useSyncStatus(selectIsOffline)
  return (message) => showToast(isOffline ? t('offers.queued') : message)
}
