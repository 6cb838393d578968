import pLimit from 'p-limit'
import { ApiError } from '@/api/apiError'
import { AppError, type AppErrorCode } from '@/lib/appError'
import type { SyncContext } from './context'
import { listUnsentSummaries } from './outboxRows'

const UPLOAD_CONCURRENCY = 3

/** The records of finished uploads are sent after this many, to keep the request count low. */
const UPLOADS_PER_RUN = 200

async function refuseReferringWrites(
  context: SyncContext,
  storageKey: string,
  code: AppErrorCode,
): Promise<void> {
  const writes = (await listUnsentSummaries(context.database)).filter(({ dependencies }) =>
    dependencies.referencedIds.includes(storageKey),
  )
  await context.outbox.markRefused(new Map(writes.map(({ id }) => [id, code])))
  context.onRefusal(code)
}

/** A file is uploaded once a pending write refers to it, so an abandoned form uploads nothing. */
async function listReadyKeys({ database, files, backoff }: SyncContext): Promise<string[]> {
  const pendingKeys = new Set(await files.listPendingKeys())
  if (pendingKeys.size === 0) return []
  const referencedIds = (await listUnsentSummaries(database))
    .filter(({ status }) => status === 'pending')
    .flatMap(({ dependencies }) => dependencies.referencedIds)
  return [...new Set(referencedIds)].filter((id) => pendingKeys.has(id) && !backoff.isDeferred(id))
}

/** Uploads one group of files and resolves to the number that the server stored. */
export async function uploadFiles(context: SyncContext): Promise<number> {
  const storageKeys = (await listReadyKeys(context)).slice(0, UPLOADS_PER_RUN)
  let uploadedCount = 0
  let isAborted = false

  await pLimit(UPLOAD_CONCURRENCY).map(storageKeys, async (storageKey) => {
    if (isAborted || context.isStopped()) return
    try {
      await context.files.upload(storageKey)
      uploadedCount++
    } catch (error) {
      if (!(error instanceof AppError)) throw error
      if (error instanceof ApiError && !error.isRefusal) {
        // A 500 is specific to this file; any other failure would repeat for the next one.
        isAborted ||= error.status !== 500
        context.backoff.recordFailure(storageKey, error.details.retryAfterMs)
      } else {
        await refuseReferringWrites(context, storageKey, error.code)
      }
    }
  })
  return uploadedCount
}
