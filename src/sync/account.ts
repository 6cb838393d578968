import type { ApiClient } from '@/api/client'
import { LocalDatabase } from '@/database/localDatabase'
import type { AppErrorCode } from '@/lib/appError'
import type { FileSystem, SqlStore } from '@/platform/types'
import { Backoff } from './backoff'
import { SyncEngine } from './engine'
import { FileStore } from './fileStore'
import { Outbox } from './outbox'

/** One signed-in user's data on this device. It is the first argument of every mutation. */
export interface Account {
  userId: string
  api: ApiClient
  database: LocalDatabase
  outbox: Outbox
  files: FileStore
  sync: SyncEngine
}

interface AccountOptions {
  userId: string
  api: ApiClient
  store: SqlStore
  fileSystem: FileSystem
  onRefusal: (code: AppErrorCode) => void
  onUnexpectedError: (error: unknown) => void
}

export function createAccount(options: AccountOptions): Account {
  const { userId, api, store, fileSystem, onRefusal, onUnexpectedError } = options
  const getServerTime = (): number => api.getServerTime()
  const database = new LocalDatabase(store)
  const outbox = new Outbox(database, getServerTime)
  const files = new FileStore(`accounts/${userId}`, fileSystem, database, api)
  const backoff = new Backoff(getServerTime)
  const sync = new SyncEngine(
    { api, database, outbox, files, backoff, onRefusal },
    onUnexpectedError,
  )
  return { userId, api, database, outbox, files, sync }
}

/** The server's time in ISO 8601, for the `created_at` of a new local record. */
export function getCurrentInstant({ api }: Account): string {
  return new Date(api.getServerTime()).toISOString()
}
