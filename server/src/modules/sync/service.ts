import { indexById } from '@domain/arrays'
import type { Database, Queryable } from '@/database/connection'
import { getSingleRow } from '@/database/queries'
import { listAccessibleScopes, listChanges, type ChangeRow } from './repository'
import type { PullRequest, PullResponse } from './schemas'
import { syncSources, type SyncedRecord } from './sources'

export const PULL_PAGE_SIZE = 2000

function groupIdsByTable(rows: ChangeRow[], newPropertyIds: string[]): Map<string, Set<string>> {
  // New properties come in the first page, so the list is usable before their contents arrive.
  const propertyIds = new Set(newPropertyIds)
  const idsByTable = new Map([['properties', propertyIds]])
  for (const row of rows) {
    idsByTable.set(row.table_name, (idsByTable.get(row.table_name) ?? new Set()).add(row.record_id))
    // A property's `role` and `permissions` derive from the caller's membership.
    if (row.table_name === 'memberships') propertyIds.add(row.scope_id)
  }
  return idsByTable
}

function getScopeId(record: SyncedRecord): string {
  return record.property_id ?? record.user_id ?? record.recipient_id ?? record.id
}

async function loadRecords(
  transaction: Queryable,
  idsByTable: Map<string, Set<string>>,
  userId: string,
  cursors: PullResponse['cursors'],
): Promise<PullResponse['changes']> {
  const changes: PullResponse['changes'] = []
  for (const [table, ids] of idsByTable) {
    if (ids.size === 0) continue
    const listRecords = syncSources[table]
    if (!listRecords) throw new Error(`syncSources has no entry for the tracked table ${table}`)
    const records = await listRecords(transaction, [...ids], userId)
    // Ids are client-made, so a tombstone's id can since have been used in someone else's scope.
    const recordsById = indexById(records.filter((record) => getScopeId(record) in cursors))
    for (const id of ids) changes.push({ table, id, record: recordsById.get(id) ?? null })
  }
  return changes
}

async function readPage(
  transaction: Queryable,
  userId: string,
  request: PullRequest,
): Promise<PullResponse> {
  const scopes = await listAccessibleScopes(transaction, userId)
  const { epoch } = getSingleRow(scopes)
  const requestCursors = request.epoch && request.epoch !== epoch ? {} : request.cursors

  const cursors = Object.fromEntries(scopes.map(({ id }) => [id, requestCursors[id] ?? 0]))
  const outdatedCursors = scopes
    .filter(({ id, version }) => version > (requestCursors[id] ?? 0))
    .map(({ id }) => ({ id, version: requestCursors[id] ?? 0 }))
  const rows = outdatedCursors.length
    ? await listChanges(transaction, outdatedCursors, PULL_PAGE_SIZE + 1)
    : []
  const pageRows = rows.slice(0, PULL_PAGE_SIZE)
  for (const row of pageRows) cursors[row.scope_id] = row.version

  const newPropertyIds = scopes
    .map(({ id }) => id)
    .filter((id) => id !== userId && requestCursors[id] === undefined)
  const changes = await loadRecords(
    transaction,
    groupIdsByTable(pageRows, newPropertyIds),
    userId,
    cursors,
  )
  return { changes, cursors, has_more: rows.length > PULL_PAGE_SIZE, epoch }
}

export function pullChanges(
  database: Database,
  userId: string,
  request: PullRequest,
): Promise<PullResponse> {
  return database.transaction((transaction) => readPage(transaction, userId, request), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  })
}
