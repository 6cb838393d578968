import { useLiveQuery, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { isUploadPending } from './queries'
import type { Scan } from './types'

/** A scan's status as the user sees it, which for an unread scan depends on the connection. */
export type ScanPhase = 'waiting' | 'uploading' | Exclude<Scan['status'], 'queued'>

export function useScanPhase({ status, storage_key: storageKey }: Scan): ScanPhase {
  const isOffline = useSyncStatus(selectIsOffline)
  const isUploading = useLiveQuery(isUploadPending, storageKey)
  if (status !== 'queued' && status !== 'extracting') return status
  if (isOffline) return 'waiting'
  return isUploading === false ? 'extracting' : 'uploading'
}
