import { groupBy } from '@domain/arrays'
import type { DatabaseReader } from '@/database/reader'
import type { SyncedRecord, TableName } from '@/database/records'
import type { WriteBatch } from '@/database/writeBatch'
import { findWithheldIds } from './dependencies'
import type { LocalChange, QueuedWrite } from './writes'

// A record on the device is always the server's version with the outbox's changes applied on top.

/** `record` is null when the record does not exist. */
export interface RecordState {
  table: TableName
  id: string
  record: SyncedRecord | null
}

/** Keyed by `getRecordKey`. */
export type RecordStates = Map<string, RecordState>

export function getRecordKey({ table, id }: { table: string; id: string }): string {
  return `${table}:${id}`
}

export function applyChange(
  record: SyncedRecord | null,
  change: LocalChange,
  editTime: string,
): SyncedRecord | null {
  if (change.action === 'delete') return null
  if (change.action === 'create')
    return record ?? { ...change.fields, id: change.id, updated_at: editTime }
  const baseRecord = record ?? change.defaults
  return baseRecord
    ? { ...baseRecord, ...change.fields, id: change.id, updated_at: editTime }
    : null
}

export function storeRecords(batch: WriteBatch, states: Iterable<RecordState>): void {
  for (const [table, tableStates] of groupBy(states, (state) => state.table)) {
    batch.putRecords(
      table,
      tableStates.flatMap(({ record }) => record ?? []),
    )
    batch.deleteRows(
      table,
      tableStates.filter(({ record }) => !record).map(({ id }) => id),
    )
  }
}

export function storeServerRecords(batch: WriteBatch, states: RecordState[]): void {
  batch.putRows(
    'server_records',
    states.map((state) => ({
      id: getRecordKey(state),
      table_name: state.table,
      record_id: state.id,
      record: JSON.stringify(state.record),
    })),
  )
}

export async function loadServerRecords(database: DatabaseReader): Promise<RecordStates> {
  const rows = await database.queryLongText<'record', { table_name: TableName; record_id: string }>(
    {
      table: 'server_records',
      columns: ['table_name', 'record_id'],
      textColumns: ['record'],
    },
  )
  return new Map(
    rows.map((row) => [
      row.id,
      { table: row.table_name, id: row.record_id, record: JSON.parse(row.record) },
    ]),
  )
}

/** Recomputes records from their server versions and `writes`, the whole outbox after this batch. */
export function rebuildRecords(
  batch: WriteBatch,
  serverRecords: RecordStates,
  writes: QueuedWrite[],
): void {
  const withheldIds = findWithheldIds(writes)
  const localRecords = new Map(serverRecords)
  const unchangedKeys = new Set(serverRecords.keys())

  for (const write of writes) {
    for (const change of write.changes) {
      const key = getRecordKey(change)
      const state = localRecords.get(key)
      unchangedKeys.delete(key)
      if (!state || withheldIds.has(write.id)) continue
      localRecords.set(key, {
        ...state,
        record: applyChange(state.record, change, write.edit_time),
      })
    }
  }
  storeRecords(batch, localRecords.values())
  batch.deleteRows('server_records', [...unchangedKeys])
}
