import { groupBy } from '@domain/arrays'
import type { LocalDatabase } from '@/database/localDatabase'
import type { DatabaseReader } from '@/database/reader'
import type { SyncedRecord } from '@/database/records'
import type { WriteBatch } from '@/database/writeBatch'
import type { AppErrorCode } from '@/lib/appError'
import { createId } from '@/lib/ids'
import { deriveDependencies, findDependants } from './dependencies'
import { canMergeEdits, mergeEdits } from './mergeEdits'
import { getLastSequence, listWrites, putWrites } from './outboxRows'
import {
  applyChange,
  getRecordKey,
  loadServerRecords,
  rebuildRecords,
  storeRecords,
  storeServerRecords,
  type RecordStates,
} from './overlay'
import type { LocalChange, QueuedWrite, Write } from './writes'

async function loadLocalRecords(
  database: DatabaseReader,
  changes: LocalChange[],
): Promise<RecordStates> {
  const states: RecordStates = new Map()
  for (const [table, tableChanges] of groupBy(changes, (change) => change.table)) {
    const records: SyncedRecord[] = await database.listByIds(
      table,
      tableChanges.map(({ id }) => id),
    )
    const recordsById = new Map(records.map((record) => [record.id, record]))
    for (const { id } of tableChanges) {
      states.set(getRecordKey({ table, id }), { table, id, record: recordsById.get(id) ?? null })
    }
  }
  return states
}

function toQueuedWrite(write: Write, sequence: number, editTime: string): QueuedWrite {
  return {
    id: createId(),
    sequence,
    status: 'pending',
    description: write.description,
    method: write.method,
    path: write.path,
    body: { ...write.body },
    changes: write.changes,
    dependencies: deriveDependencies(write),
    edit_time: editTime,
    attempt_count: 0,
    server_error_count: 0,
    error_code: null,
  }
}

function omitWithDependants(
  writes: QueuedWrite[],
  isRoot: (write: QueuedWrite) => boolean,
): QueuedWrite[] {
  const dependants = new Set(findDependants(writes, isRoot))
  return writes.filter((write) => !isRoot(write) && !dependants.has(write))
}

/** The queue of writes that the server has not confirmed. Every change of a record starts here. */
export class Outbox {
  /** Called after the user's action has made a write ready to send. */
  onQueued: () => void = () => undefined

  constructor(
    private readonly database: LocalDatabase,
    private readonly getServerTime: () => number,
  ) {}

  /** Applies the writes' changes and queues their requests, in one local transaction. */
  async enqueue(...writes: Write[]): Promise<void> {
    await this.database.write(async (batch) => {
      const states = await loadLocalRecords(
        this.database,
        writes.flatMap(({ changes }) => changes),
      )
      await this.retainServerVersions(batch, states)

      let sequence = await getLastSequence(this.database)
      const queuedWrites = writes.map((write): QueuedWrite => {
        const editTime = write.editTime ?? this.getEditTime(write.changes, states)
        for (const change of write.changes) {
          const key = getRecordKey(change)
          const record = applyChange(states.get(key)?.record ?? null, change, editTime)
          states.set(key, { table: change.table, id: change.id, record })
        }
        return toQueuedWrite(write, ++sequence, editTime)
      })
      storeRecords(batch, states.values())
      putWrites(batch, await this.mergeWithLastWrite(queuedWrites))
    })
    this.onQueued()
  }

  /** Queues `writes` in `batch`, ahead of every write in the outbox, and resolves to their rows. */
  async prependWrites(batch: WriteBatch, writes: Write[]): Promise<QueuedWrite[]> {
    const states = await loadLocalRecords(
      this.database,
      writes.flatMap(({ changes }) => changes),
    )
    await this.retainServerVersions(batch, states)
    const laterWrites = await listWrites(this.database)
    const firstSequence = (laterWrites[0]?.sequence ?? 0) - writes.length
    const queuedWrites = writes.map((write, index) =>
      toQueuedWrite(
        write,
        firstSequence + index,
        write.editTime ?? this.getEditTime(write.changes, states),
      ),
    )
    putWrites(batch, queuedWrites)
    const serverRecords = new Map([...states, ...(await loadServerRecords(this.database))])
    rebuildRecords(batch, serverRecords, [...queuedWrites, ...laterWrites])
    return queuedWrites
  }

  /** Undoes the writes' changes and keeps them for the Sync screen. */
  markRefused(errorCodesById: Map<string, AppErrorCode>): Promise<void> {
    return this.replaceWrites((writes) =>
      writes.map((write) => {
        const errorCode = errorCodesById.get(write.id)
        return errorCode ? { ...write, status: 'refused', error_code: errorCode } : write
      }),
    )
  }

  /** A refused edit becomes the newest one. A create stays ahead of the writes that need it. */
  async applyAgain(...writeIds: string[]): Promise<void> {
    const selectedIds = new Set(writeIds)
    await this.replaceWrites(async (writes) => {
      const changes = writes
        .filter(({ id }) => selectedIds.has(id))
        .flatMap((write) => write.changes)
      const editTime = this.getEditTime(changes, await loadLocalRecords(this.database, changes))
      let sequence = writes.at(-1)?.sequence ?? 0
      return writes.map((write) => {
        if (!selectedIds.has(write.id)) return write
        const resetWrite: QueuedWrite = {
          ...write,
          status: 'pending',
          server_error_count: 0,
          error_code: null,
        }
        // A failed write may have been applied, so it keeps its idempotency key.
        if (write.status !== 'refused') return resetWrite
        if (write.dependencies.createdIds.length > 0) return { ...resetWrite, id: createId() }
        return { ...resetWrite, id: createId(), sequence: ++sequence, edit_time: editTime }
      })
    })
    this.onQueued()
  }

  /** Also discards the writes that depend on them. */
  async discard(...writeIds: string[]): Promise<void> {
    const selectedIds = new Set(writeIds)
    await this.replaceWrites((writes) =>
      omitWithDependants(writes, ({ id }) => selectedIds.has(id)),
    )
    this.onQueued()
  }

  /**
   * Discards the write that creates only `recordId`, with its dependants, if no request has carried
   * it yet. Resolves to false when the server may have the record.
   */
  async discardUnattemptedCreate(recordId: string): Promise<boolean> {
    const isMatch = ({ attempt_count, dependencies: { createdIds } }: QueuedWrite): boolean =>
      attempt_count === 0 && createdIds.length === 1 && createdIds[0] === recordId
    let isDiscarded = false
    await this.replaceWrites((writes) => {
      isDiscarded = writes.some(isMatch)
      return omitWithDependants(writes, isMatch)
    })
    return isDiscarded
  }

  /** `transform` returns the same object for a write that it leaves unchanged. */
  private replaceWrites(
    transform: (writes: QueuedWrite[]) => QueuedWrite[] | Promise<QueuedWrite[]>,
  ): Promise<void> {
    return this.database.write(async (batch) => {
      const storedWrites = await listWrites(this.database)
      const writes = await transform(storedWrites)
      writes.sort((first, second) => first.sequence - second.sequence)
      const [storedSet, retainedSet] = [new Set(storedWrites), new Set(writes)]
      batch.deleteRows(
        'outbox',
        storedWrites.filter((write) => !retainedSet.has(write)).map(({ id }) => id),
      )
      putWrites(
        batch,
        writes.filter((write) => !storedSet.has(write)),
      )
      rebuildRecords(batch, await loadServerRecords(this.database), writes)
    })
  }

  /** Before its first unsent change, a local record equals the server's version. */
  private async retainServerVersions(batch: WriteBatch, states: RecordStates): Promise<void> {
    const rows = await this.database.query<{ id: string }>('select id from server_records')
    const retainedKeys = new Set(rows.map(({ id }) => id))
    storeServerRecords(
      batch,
      [...states.values()].filter((state) => !retainedKeys.has(getRecordKey(state))),
    )
  }

  /** An edit is always later than the version that its author saw, whatever the device's clock. */
  private getEditTime(changes: LocalChange[], states: RecordStates): string {
    const editTimeMs = changes.reduce((latestMs, change) => {
      const updatedAt = states.get(getRecordKey(change))?.record?.updated_at
      return updatedAt ? Math.max(latestMs, Date.parse(updatedAt) + 1) : latestMs
    }, this.getServerTime())
    return new Date(editTimeMs).toISOString()
  }

  private async mergeWithLastWrite(writes: QueuedWrite[]): Promise<QueuedWrite[]> {
    const [write, ...laterWrites] = writes
    if (!write) return []
    const [lastWrite] = await listWrites(this.database, 'sequence = ? and attempt_count = 0', [
      write.sequence - 1,
    ])
    return lastWrite && canMergeEdits(lastWrite, write)
      ? [mergeEdits(lastWrite, write), ...laterWrites]
      : writes
  }
}
