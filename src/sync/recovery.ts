import { indexById, splitIntoChunks } from '@domain/arrays'
import { createPlaceholders, MAX_SQL_PARAMETERS, type DatabaseReader } from '@/database/reader'
import { syncedTableNames, type RecordOf, type TableName } from '@/database/records'
import type { WriteBatch } from '@/database/writeBatch'
import type { SqlValue } from '@/platform/types'
import type { SyncContext } from './context'
import { listWrites } from './outboxRows'
import { getRecordKey, type RecordState } from './overlay'
import { storeSyncState, type SyncState } from './syncState'
import type { WriteSummary } from './writes'

// A server that was restored from a backup lacks its latest records. The device copies what it had
// to `recovery_records`, pulls everything again, and keeps the copies that the server does not match.

/**
 * `unchecked` waits for the repeated pull. `missing` and `outdated` are offered to the user.
 * `queued` was missing, and has a create in the outbox.
 */
type CopyStatus = 'unchecked' | 'missing' | 'outdated' | 'queued'

export type RecordCopy = {
  [Name in TableName]: { id: string; table: Name; status: CopyStatus; record: RecordOf<Name> }
}[TableName]

export const IS_OFFERED = "status in ('missing', 'outdated')"

/** These state who has access, which the server alone decides. */
const ACCESS_TABLES: TableName[] = ['users', 'memberships', 'offers', 'handovers', 'review_links']

export async function listCopies(
  database: DatabaseReader,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<RecordCopy[]> {
  const rows = await database.queryLongText<
    'record',
    { table_name: TableName; status: CopyStatus }
  >({
    table: 'recovery_records',
    columns: ['table_name', 'status'],
    textColumns: ['record'],
    clauses: `where ${condition} order by id`,
    parameters,
  })
  return rows.map(({ id, table_name, status, record }) => ({
    id,
    table: table_name,
    status,
    record: JSON.parse(record),
  }))
}

/** Call when the server has another epoch than `state`. The next pull starts from version 0. */
export function startRecovery(
  { database, files }: SyncContext,
  state: SyncState,
  epoch: string,
): Promise<void> {
  return database.write(async (batch) => {
    // A copy that is left from an earlier restore is newer than the record, so it is not replaced.
    const insertCopies = (select: string): void =>
      batch.execute(
        'recovery_records',
        `insert or ignore into recovery_records (id, table_name, record_id, record) ${select}`,
      )
    insertCopies(
      "select id, table_name, record_id, record from server_records where record <> 'null'",
    )
    for (const table of syncedTableNames) {
      insertCopies(`select '${table}:' || id, '${table}', id, record from ${table}
        where '${table}:' || id not in (select id from server_records)`)
    }
    batch.execute('recovery_records', "update recovery_records set status = 'unchecked'")

    // The backup holds a write's idempotency key only if it holds its effect, so a repeat is safe.
    batch.execute('outbox', "update outbox set status = 'pending' where status = 'sent'")
    await files.requeueUploads(batch, await listWrites(database))
    storeSyncState(batch, { ...state, cursors: {}, epoch })
  })
}

/** A final report and its PDF are written once, so their presence counts and not their time. */
function isNewerReport(copy: RecordOf<'inspections'>, serverFields: object): boolean {
  return (
    (copy.status === 'final' && 'status' in serverFields && serverFields.status === 'draft') ||
    (!!copy.pdf_key && 'pdf_key' in serverFields && !serverFields.pdf_key)
  )
}

/** A record is uploaded before its photo, and another device may have had only the record. */
function hasLostPhoto({ record }: RecordCopy, serverFields: object): boolean {
  const emptyNames = Object.entries(serverFields).flatMap(([name, value]) => (value ? [] : [name]))
  return Object.entries(record).some(
    ([name, value]) => name.endsWith('_key') && value && emptyNames.includes(name),
  )
}

function isNewer(copy: RecordCopy, serverRecord: { updated_at?: string }): boolean {
  const copyTime = 'updated_at' in copy.record ? copy.record.updated_at : ''
  const serverTime = serverRecord.updated_at ?? ''
  if (copyTime > serverTime) return true
  if (copy.status === 'queued') return false
  if (copy.table === 'inspections') return isNewerReport(copy.record, serverRecord)
  return copyTime === serverTime && hasLostPhoto(copy, serverRecord)
}

/** Maps the id of each draft that holds late edits to the id of the report that it corrects. */
export function mapCorrectedIds(copies: RecordCopy[]): Map<string, string> {
  return new Map(
    copies.flatMap(({ table, record }) =>
      table === 'inspections' &&
      record.status === 'draft' &&
      record.holds_late_edits &&
      record.supersedes_id
        ? [[record.id, record.supersedes_id]]
        : [],
    ),
  )
}

/** Returns null when the server's version makes the copy unnecessary. */
function deriveStatus(
  copy: RecordCopy,
  serverRecord: RecordState['record'],
  correctedIds: Map<string, string>,
): CopyStatus | null {
  if (ACCESS_TABLES.includes(copy.table)) return null
  // A late edit reuses the id of a signed row, which the backup holds as deleted or not yet signed.
  const correctedId = 'position' in copy.record && correctedIds.get(copy.record.inspection_id)
  const isOtherRow =
    !serverRecord || ('inspection_id' in serverRecord && serverRecord.inspection_id === correctedId)
  if (correctedId && isOtherRow) return copy.status === 'queued' ? 'queued' : 'missing'
  return serverRecord && isNewer(copy, serverRecord) ? 'outdated' : null
}

/**
 * Compares one page of a pull with the copies. At the last page, it resolves to a delete for each
 * record that the repeated pull never mentioned.
 */
export async function compareWithCopies(
  database: DatabaseReader,
  batch: WriteBatch,
  changes: RecordState[],
  isLastPage: boolean,
): Promise<RecordState[]> {
  if (!(await database.queryNumber('select 1 from recovery_records limit 1'))) return []
  const keys = changes.map(getRecordKey)
  const chunks = await Promise.all(
    splitIntoChunks(keys, MAX_SQL_PARAMETERS).map((chunk) =>
      listCopies(database, `id in (${createPlaceholders(chunk)})`, chunk),
    ),
  )
  const copiesByKey = indexById(chunks.flat())
  const correctedIds = mapCorrectedIds(await listCopies(database, "table_name = 'inspections'"))
  const matchedKeys: string[] = []
  for (const change of changes) {
    const copy = copiesByKey.get(getRecordKey(change))
    if (!copy) continue
    const status = deriveStatus(copy, change.record, correctedIds)
    if (status) batch.updateRows('recovery_records', [copy.id], { status })
    else matchedKeys.push(copy.id)
  }
  batch.deleteRows('recovery_records', matchedKeys)
  if (!isLastPage) return []

  const uncheckedCopies = await listCopies(database, "status = 'unchecked'")
  const missingCopies = uncheckedCopies.filter(({ id }) => !copiesByKey.has(id))
  batch.execute(
    'recovery_records',
    `delete from recovery_records
     where status = 'unchecked' and table_name in (${createPlaceholders(ACCESS_TABLES)})
        or status = 'queued' and not exists (select 1 from outbox where status in ('pending', 'sent'))`,
    ACCESS_TABLES,
  )
  batch.execute(
    'recovery_records',
    "update recovery_records set status = 'missing' where status = 'unchecked'",
  )
  return missingCopies.map(({ table, record }) => ({ table, id: record.id, record: null }))
}

/**
 * The writes that wait until the user has uploaded or discarded the copies. Sent earlier, they would
 * be refused, or would make the server's outdated version look the newer one.
 */
export async function findHeldIds(
  database: DatabaseReader,
  writes: WriteSummary[],
): Promise<Set<string>> {
  const copies = await database.query<{ record_id: string; status: CopyStatus }>(
    "select record_id, status from recovery_records where status <> 'queued'",
  )
  if (copies.length === 0) return new Set()
  const copiedIds = new Set(copies.map((copy) => copy.record_id))
  const absentIds = new Set(
    copies.filter(({ status }) => status !== 'outdated').map((copy) => copy.record_id),
  )
  const heldWrites = writes.filter(
    ({ dependencies }) =>
      dependencies.changedIds.some((id) => copiedIds.has(id)) ||
      dependencies.referencedIds.some((id) => absentIds.has(id)),
  )
  return new Set(heldWrites.map(({ id }) => id))
}
