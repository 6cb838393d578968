import { splitIntoChunks } from '@domain/arrays'
import { createPlaceholders, MAX_SQL_PARAMETERS, type DatabaseReader } from '@/database/reader'
import type { WriteBatch } from '@/database/writeBatch'
import type { SqlValue } from '@/platform/types'
import type { QueuedWrite, WriteSummary } from './writes'

type JsonColumn = 'dependencies' | 'body' | 'changes'

const SUMMARY_COLUMNS = ['status', 'method', 'path', 'attempt_count']
const DETAIL_COLUMNS = ['sequence', 'description', 'edit_time', 'server_error_count', 'error_code']

/** Omits the bodies and changes, which can be large. In queue order. */
export async function listUnsentSummaries(database: DatabaseReader): Promise<WriteSummary[]> {
  const rows = await database.queryLongText<'dependencies', Omit<WriteSummary, JsonColumn>>({
    table: 'outbox',
    columns: SUMMARY_COLUMNS,
    textColumns: ['dependencies'],
    clauses: "where status <> 'sent' order by sequence",
  })
  return rows.map((row) => ({ ...row, dependencies: JSON.parse(row.dependencies) }))
}

export async function listWrites(
  database: DatabaseReader,
  condition = '1',
  parameters: SqlValue[] = [],
): Promise<QueuedWrite[]> {
  const rows = await database.queryLongText<JsonColumn, Omit<QueuedWrite, JsonColumn>>({
    table: 'outbox',
    columns: [...SUMMARY_COLUMNS, ...DETAIL_COLUMNS],
    textColumns: ['body', 'changes', 'dependencies'],
    clauses: `where ${condition} order by sequence`,
    parameters,
  })
  return rows.map((row) => ({
    ...row,
    body: JSON.parse(row.body),
    changes: JSON.parse(row.changes),
    dependencies: JSON.parse(row.dependencies),
  }))
}

/** `ids` must be in queue order for the result to be. */
export async function listWritesByIds(
  database: DatabaseReader,
  ids: string[],
): Promise<QueuedWrite[]> {
  const chunks = await Promise.all(
    splitIntoChunks(ids, MAX_SQL_PARAMETERS).map((chunk) =>
      listWrites(database, `id in (${createPlaceholders(chunk)})`, chunk),
    ),
  )
  return chunks.flat()
}

export function getLastSequence(database: DatabaseReader): Promise<number> {
  return database.queryNumber('select max(sequence) from outbox')
}

export function putWrites(batch: WriteBatch, writes: QueuedWrite[]): void {
  batch.putRows(
    'outbox',
    writes.map((write) => ({
      ...write,
      body: JSON.stringify(write.body),
      changes: JSON.stringify(write.changes),
      dependencies: JSON.stringify(write.dependencies),
    })),
  )
}
