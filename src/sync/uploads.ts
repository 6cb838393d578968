import pLimit from 'p-limit'
import { ApiError } from '@/api/apiError'
import { AppError, type AppErrorCode } from '@/lib/appError'
import type { SyncContext } from './context'
import { countServerError } from './failures'
import { listUnsentSummaries, listWritesByIds } from './outboxRows'

const UPLOAD_CONCURRENCY = 3

/** The records of finished uploads are sent after this many, to keep the request count low. */
const UPLOADS_PER_RUN = 200

export interface UploadResult {
  uploadedCount: number
  /** Why an upload will be repeated. */
  errorCode: AppErrorCode | null
}

async function listReferringIds({ database }: SyncContext, storageKey: string): Promise<string[]> {
  return (await listUnsentSummaries(database))
    .filter(
      ({ status, dependencies }) =>
        status === 'pending' && dependencies.referencedIds.includes(storageKey),
    )
    .map(({ id }) => id)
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

/** Uploads one group of files. A file that cannot be stored sets aside the writes that need it. */
export async function uploadFiles(context: SyncContext): Promise<UploadResult> {
  const storageKeys = (await listReadyKeys(context)).slice(0, UPLOADS_PER_RUN)
  const result: UploadResult = { uploadedCount: 0, errorCode: null }
  let isAborted = false

  await pLimit(UPLOAD_CONCURRENCY).map(storageKeys, async (storageKey) => {
    if (isAborted || context.isStopped()) return
    try {
      await context.files.upload(storageKey)
      result.uploadedCount++
    } catch (error) {
      if (!(error instanceof AppError)) throw error
      const writeIds = await listReferringIds(context, storageKey)
      if (error instanceof ApiError && !error.isRefusal) {
        // A 500 is specific to this file; any other failure would repeat for the next one.
        isAborted ||= error.status !== 500
        result.errorCode = error.code
        context.backoff.recordFailure(storageKey, error.details.retryAfterMs)
        await countServerError(context, await listWritesByIds(context.database, writeIds), error)
      } else {
        await context.outbox.markRefused(new Map(writeIds.map((id) => [id, error.code])))
        context.onRefusal(error.code)
      }
    }
  })
  return result
}
