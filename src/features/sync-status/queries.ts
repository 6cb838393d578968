import { groupBy } from '@domain/arrays'
import type { DatabaseReader } from '@/database/reader'
import { syncedTables, type TableName } from '@/database/records'
import { findDependants } from '@/sync/dependencies'
import { listWrites } from '@/sync/outboxRows'
import { IS_OFFERED, listCopies, type RecordCopy } from '@/sync/recovery'
import type { QueuedWrite } from '@/sync/writes'

const WAITING_LIST_LIMIT = 30

export interface Problem {
  /** One write, or all edits of one draft that have the same error. */
  writes: [QueuedWrite, ...QueuedWrite[]]
  dependants: QueuedWrite[]
}

function getProblemKey({ id, path, error_code, dependencies }: QueuedWrite): string {
  return dependencies.isBatched ? `${path} ${error_code}` : id
}

export async function listProblems(database: DatabaseReader): Promise<Problem[]> {
  const unsentWrites = await listWrites(database, "status <> 'sent'")
  const groups = groupBy(
    unsentWrites.filter(({ status }) => status !== 'pending'),
    getProblemKey,
  )
  return [...groups.values()].flatMap(([firstWrite, ...otherWrites]): Problem[] => {
    if (!firstWrite) return []
    const members = new Set([firstWrite, ...otherWrites])
    const dependants = findDependants(unsentWrites, (write) => members.has(write))
    return [{ writes: [firstWrite, ...otherWrites], dependants }]
  })
}

const COPY_KINDS = [
  ['properties', ['properties']],
  ['signedReports', ['inspection_snapshots']],
  ['drafts', ['inspections', 'inspection_rooms', 'inspection_entries', 'inspection_checks']],
  ['photos', ['inspection_photos']],
  ['items', ['items']],
  ['documents', ['documents', 'scans']],
  ['services', ['service_records', 'service_schedules']],
  ['comments', ['review_comments']],
] as const

type CopyKind = (typeof COPY_KINDS)[number][0] | 'other'

function getCopyKind(table: TableName): CopyKind {
  return COPY_KINDS.find(([, tables]) => tables.some((name) => name === table))?.[0] ?? 'other'
}

/** What a restored server lacks, in display order. */
export async function countCopiesByKind(
  database: DatabaseReader,
): Promise<{ kind: CopyKind; count: number }[]> {
  const rows = await database.query<{ table_name: TableName }>(
    `select table_name from recovery_records where ${IS_OFFERED}`,
  )
  const rowsByKind = groupBy(rows, (row) => getCopyKind(row.table_name))
  const kinds: CopyKind[] = [...COPY_KINDS.map(([kind]) => kind), 'other']
  return kinds
    .map((kind) => ({ kind, count: rowsByKind.get(kind)?.length ?? 0 }))
    .filter(({ count }) => count > 0)
}

/**
 * The offered copies without review comments, and without the records of a property that the user
 * cannot edit now. Only its owner may create a missing property again.
 */
export async function listUploadableCopies(
  database: DatabaseReader,
  userId: string,
): Promise<RecordCopy[]> {
  const copies = await listCopies(database, IS_OFFERED)
  const editableIds = (await database.list('properties'))
    .filter(({ permissions }) => permissions.includes('edit_records'))
    .map(({ id }) => id)
  const ownedIds = copies.flatMap(({ table, status, record }) =>
    table === 'properties' && status === 'missing' && record.role === 'owner' ? [record.id] : [],
  )
  const scopeIds = new Set([userId, ...editableIds, ...ownedIds])
  return copies.filter(
    ({ table, record }) =>
      table !== 'review_comments' && scopeIds.has(syncedTables[table].getScopeId(record)),
  )
}

export function listWaitingWrites(
  database: DatabaseReader,
): Promise<Pick<QueuedWrite, 'id' | 'description' | 'edit_time'>[]> {
  return database.query(
    "select id, description, edit_time from outbox where status = 'pending' order by sequence limit ?",
    [WAITING_LIST_LIMIT],
  )
}
