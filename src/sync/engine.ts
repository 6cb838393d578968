import { createStore } from 'zustand/vanilla'
import { getErrorCode, type AppErrorCode } from '@/lib/appError'
import { coalesceCalls } from '@/lib/coalesce'
import type { SyncContext } from './context'
import { pullChanges } from './pull'
import { pushWrites } from './push'
import { uploadFiles } from './uploads'

export interface SyncStatus {
  /** False while the device reports no network. */
  isConnected: boolean
  isSyncing: boolean
  /** Why the last run stopped early, or null after a complete one. */
  errorCode: AppErrorCode | null
  /** Why the last upload failed. It outlasts a complete run, since uploads wait for their backoff. */
  uploadErrorCode: AppErrorCode | null
}

export function selectIsOffline({ isConnected, errorCode }: SyncStatus): boolean {
  return !isConnected || errorCode === 'unreachable' || errorCode === 'timeout'
}

/** Records and files travel in separate lanes, so that 400 photos never hold back a note. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    isConnected: true,
    isSyncing: false,
    errorCode: null,
    uploadErrorCode: null,
  }))
  private readonly context: SyncContext
  private isStopped = false
  private activeRunCount = 0

  constructor(
    context: Omit<SyncContext, 'isStopped'>,
    private readonly onUnexpectedError: (error: unknown) => void,
  ) {
    this.context = { ...context, isStopped: () => this.isStopped }
  }

  /** Sends the writes that are ready and pulls, without waiting for uploads. Never rejects. */
  readonly synchroniseRecords = coalesceCalls(async () => {
    try {
      await pushWrites(this.context)
      await pullChanges(this.context)
      this.status.setState({ errorCode: null })
    } catch (error) {
      this.recordError(error)
    }
  })

  private readonly synchroniseFiles = coalesceCalls(async () => {
    try {
      for (;;) {
        const { uploadedCount, errorCode } = await uploadFiles(this.context)
        if (errorCode || uploadedCount > 0) this.status.setState({ uploadErrorCode: errorCode })
        if (uploadedCount === 0) return
        await this.synchroniseRecords()
      }
    } catch (error) {
      this.recordError(error)
    }
  })

  /** Runs both lanes. Never rejects: `status` holds the outcome. */
  async synchronise(): Promise<void> {
    this.activeRunCount++
    this.status.setState({ isSyncing: true })
    await Promise.all([this.synchroniseRecords(), this.synchroniseFiles()])
    this.status.setState({ isSyncing: --this.activeRunCount > 0 })
  }

  /** Makes deferred writes and uploads due now, as after a reconnect or a tap on "Sync now". */
  resetBackoff(): void {
    this.context.backoff.reset()
  }

  /** No request starts and no page is applied after this. */
  stop(): void {
    this.isStopped = true
  }

  private recordError(error: unknown): void {
    const errorCode = getErrorCode(error)
    if (!errorCode) this.onUnexpectedError(error)
    this.status.setState({ errorCode: errorCode ?? 'internal_error' })
  }
}
