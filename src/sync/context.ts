import type { ApiClient } from '@/api/client'
import type { LocalDatabase } from '@/database/localDatabase'
import type { AppErrorCode } from '@/lib/appError'
import type { Backoff } from './backoff'
import type { FileStore } from './fileStore'
import type { Outbox } from './outbox'

/** What the push, upload and pull steps share. */
export interface SyncContext {
  api: ApiClient
  database: LocalDatabase
  outbox: Outbox
  files: FileStore
  backoff: Backoff
  isStopped: () => boolean
  onRefusal: (code: AppErrorCode) => void
}
