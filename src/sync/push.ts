import { ApiError } from '@/api/apiError'
import type { AppErrorCode } from '@/lib/appError'
import type { SyncContext } from './context'
import { selectNextWrites } from './dependencies'
import { countServerError } from './failures'
import { listUnsentSummaries, listWritesByIds } from './outboxRows'
import { findHeldIds } from './recovery'
import { loadSyncState } from './syncState'
import type { QueuedWrite } from './writes'

const MAX_FAILURES_PER_RUN = 3

interface BatchResponse {
  results: { write_id: string; error: { status: number; code: AppErrorCode } | null }[]
}

/** Counting the attempt in the same transaction stops later edits from merging into these writes. */
function claimNextWrites(
  { database, files, backoff }: SyncContext,
  uploadIds: Set<string>,
): Promise<QueuedWrite[]> {
  return database.write(async (batch) => {
    for (const id of await files.listPendingKeys()) uploadIds.add(id)
    const unsentWrites = await listUnsentSummaries(database)
    const heldIds = await findHeldIds(database, unsentWrites)
    const summaries = selectNextWrites(
      unsentWrites,
      uploadIds,
      (id) => heldIds.has(id) || backoff.isDeferred(id),
    )
    const writes = await listWritesByIds(
      database,
      summaries.map(({ id }) => id),
    )
    for (const { id, attempt_count } of writes) {
      batch.updateRows('outbox', [id], { attempt_count: attempt_count + 1 })
    }
    return writes
  })
}

/** Resolves to the error of each refused write. */
async function sendWrites(
  { api, database }: SyncContext,
  writes: QueuedWrite[],
  firstWrite: QueuedWrite,
): Promise<BatchResponse['results']> {
  const { id, method, path, body, edit_time, dependencies } = firstWrite
  const { epoch } = await loadSyncState(database)
  const headers: Record<string, string> = epoch ? { 'Lintel-Epoch': epoch } : {}
  try {
    if (dependencies.isBatched) {
      const changes = writes.map((write) => ({
        ...write.body,
        write_id: write.id,
        updated_at: write.edit_time,
      }))
      return (await api.request<BatchResponse>(method, path, { changes }, headers)).results
    }
    const requestBody = method === 'DELETE' ? undefined : { ...body, updated_at: edit_time }
    await api.request(method, path, requestBody, { ...headers, 'Idempotency-Key': id })
    return [{ write_id: id, error: null }]
  } catch (error) {
    if (!(error instanceof ApiError && error.isRefusal)) throw error
    return writes.map((write) => ({ write_id: write.id, error }))
  }
}

async function recordResults(
  { database, outbox, onRefusal }: SyncContext,
  writes: QueuedWrite[],
  results: BatchResponse['results'],
): Promise<void> {
  const deleteIds = new Set(writes.filter(({ method }) => method === 'DELETE').map(({ id }) => id))
  const errorCodesById = new Map<string, AppErrorCode>()
  for (const { write_id, error } of results) {
    const isAlreadyDeleted = error?.status === 404 && deleteIds.has(write_id)
    if (error && !isAlreadyDeleted) errorCodesById.set(write_id, error.code)
  }
  const sentIds = writes.map(({ id }) => id).filter((id) => !errorCodesById.has(id))
  await database.write((batch) => batch.updateRows('outbox', sentIds, { status: 'sent' }))

  const [firstErrorCode] = errorCodesById.values()
  if (!firstErrorCode) return
  await outbox.markRefused(errorCodesById)
  onRefusal(firstErrorCode)
}

/** Sends every write that is ready. Throws when the server cannot be used at all. */
export async function pushWrites(context: SyncContext): Promise<void> {
  // Uploads that finish during this run stay in the set, so their rows leave in one later batch.
  const uploadIds = new Set<string>()
  let failureCount = 0

  while (!context.isStopped() && failureCount < MAX_FAILURES_PER_RUN) {
    const writes = await claimNextWrites(context, uploadIds)
    const [firstWrite] = writes
    if (!firstWrite) return
    try {
      await recordResults(context, writes, await sendWrites(context, writes, firstWrite))
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'unreachable' || error.status === 401)
        throw error
      // The pull that follows starts the recovery.
      if (error.code === 'epoch_changed') return
      for (const { id } of writes) context.backoff.recordFailure(id, error.details.retryAfterMs)
      await countServerError(context, writes, error)
      failureCount++
    }
  }
}
