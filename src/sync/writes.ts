import type { HttpMethod } from '@/api/client'
import type { RecordOf, TableName } from '@/database/records'
import type { AppErrorCode } from '@/lib/appError'

/** The expected effect of a write on one record, shown until the server's version arrives. */
export type LocalChange =
  | { action: 'create' | 'update'; table: TableName; id: string; fields: object; defaults?: object }
  | { action: 'delete'; table: TableName; id: string }

export interface Write {
  /** What the Sync screen calls it, in the user's words. */
  description: string
  method: Exclude<HttpMethod, 'GET'>
  path: string
  /** The outbox adds `updated_at`. Any id in `path` or `body` counts as a dependency. */
  body?: object
  changes: LocalChange[]
  /** Sends it with other writes to `path`, as one element of `{changes: [...]}`. */
  isBatched?: boolean
  /**
   * Keeps it in order with every write that refers to this id, as finalising a report must be.
   * A delete is such a barrier for its records without this.
   */
  barrierId?: string
  /** It can succeed without the creates that it names, so it is never held or discarded with one. */
  isSelfContained?: boolean
  /** When the edit was made, if not now. */
  editTime?: string
}

export interface WriteDependencies {
  changedIds: string[]
  createdIds: string[]
  referencedIds: string[]
  barrierIds: string[]
  isBatched: boolean
  isSelfContained: boolean
}

/**
 * `sent` stays until a pull confirms it. `refused` got a 4xx and its changes are undone. `failed`
 * kept getting 500; its changes still show. Both wait for the user on the Sync screen.
 */
export type WriteStatus = 'pending' | 'sent' | 'refused' | 'failed'

export interface WriteSummary {
  /** Also the idempotency key. */
  id: string
  status: WriteStatus
  method: Write['method']
  path: string
  attempt_count: number
  dependencies: WriteDependencies
}

export interface QueuedWrite extends WriteSummary {
  sequence: number
  description: string
  body: Record<string, unknown>
  changes: LocalChange[]
  edit_time: string
  server_error_count: number
  error_code: AppErrorCode | null
}

export function createRecord<Name extends TableName>(
  table: Name,
  record: Omit<RecordOf<Name>, 'updated_at'> & { id: string },
): LocalChange {
  return { action: 'create', table, id: record.id, fields: record }
}

export function updateRecord<Name extends TableName>(
  table: Name,
  id: string,
  fields: Partial<RecordOf<Name>>,
): LocalChange {
  return { action: 'update', table, id, fields }
}

/** For a PUT, where another device may have made the record: no later write depends on this one. */
export function upsertRecord<Name extends TableName>(
  table: Name,
  defaults: Omit<RecordOf<Name>, 'updated_at'> & { id: string },
  fields: Partial<RecordOf<Name>>,
): LocalChange {
  return { action: 'update', table, id: defaults.id, fields, defaults }
}

export function deleteRecord(table: TableName, id: string): LocalChange {
  return { action: 'delete', table, id }
}

/** The fields of `edited` that differ from `original`: the body of a PATCH. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Partial<Fields>>,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {}
  for (const key in edited) {
    if (edited[key] !== original[key]) changedFields[key] = edited[key]
  }
  return changedFields
}
