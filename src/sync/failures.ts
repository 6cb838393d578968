import type { ApiError } from '@/api/apiError'
import type { SyncContext } from './context'
import type { QueuedWrite } from './writes'

const MAX_SERVER_ERROR_COUNT = 5

/** Counts a 500 against the writes, and sets aside those that keep getting one. */
export async function countServerError(
  { database }: SyncContext,
  writes: QueuedWrite[],
  error: ApiError,
): Promise<void> {
  if (error.status !== 500) return
  await database.write((batch) => {
    for (const write of writes) {
      const errorCount = write.server_error_count + 1
      batch.updateRows('outbox', [write.id], {
        server_error_count: errorCount,
        error_code: error.code,
        status: errorCount >= MAX_SERVER_ERROR_COUNT ? 'failed' : 'pending',
      })
    }
  })
}
