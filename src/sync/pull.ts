import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { isTableName, syncedTableNames, syncedTables, type SyncedRecord } from '@/database/records'
import type { WriteBatch } from '@/database/writeBatch'
import { extractIds } from '@/lib/ids'
import type { SyncContext } from './context'
import { listWrites } from './outboxRows'
import {
  getRecordKey,
  loadServerRecords,
  rebuildRecords,
  storeRecords,
  storeServerRecords,
  type RecordState,
  type RecordStates,
} from './overlay'
import { compareWithCopies, startRecovery } from './recovery'
import { loadSyncState, storeSyncState, type SyncState } from './syncState'

type Page = Omit<Schemas['PullResponse'], 'changes'> & {
  changes: { table: string; id: string; record: SyncedRecord | null }[]
}

/** Deletes the scopes' records and returns every id in them, which includes their storage keys. */
async function purgeScopes(
  database: DatabaseReader,
  batch: WriteBatch,
  scopeIds: string[],
): Promise<Set<string>> {
  const purgedIds = new Set<string>()
  for (const scopeId of scopeIds) {
    for (const table of syncedTableNames) {
      const rows = await database.query<{ record: string }>(
        `select record from ${table} where scope_id = ?`,
        [scopeId],
      )
      for (const id of rows.flatMap(({ record }) => extractIds(record))) purgedIds.add(id)
      if (rows.length > 0)
        batch.execute(table, `delete from ${table} where scope_id = ?`, [scopeId])
    }
  }
  return purgedIds
}

async function applyRecords(
  database: DatabaseReader,
  batch: WriteBatch,
  changes: RecordState[],
  lostScopeIds: string[],
  confirmedWriteIds: Set<string>,
): Promise<void> {
  const serverRecords = await loadServerRecords(database)
  const outdatedRecords: RecordStates = new Map()
  const plainRecords: RecordState[] = []

  for (const [key, state] of serverRecords) {
    const scopeId = state.record && syncedTables[state.table].getScopeId(state.record)
    if (scopeId && lostScopeIds.includes(scopeId))
      outdatedRecords.set(key, { ...state, record: null })
  }
  for (const { table, id, record } of changes) {
    const key = getRecordKey({ table, id })
    if (serverRecords.has(key)) outdatedRecords.set(key, { table, id, record })
    else plainRecords.push({ table, id, record })
  }
  storeRecords(batch, plainRecords)
  if (outdatedRecords.size === 0 && confirmedWriteIds.size === 0) return

  storeServerRecords(batch, [...outdatedRecords.values()])
  const writes = await listWrites(database)
  const confirmedChanges = writes
    .filter(({ id }) => confirmedWriteIds.has(id))
    .flatMap(({ changes }) => changes)
  for (const key of confirmedChanges.map(getRecordKey)) {
    const state = serverRecords.get(key)
    if (state && !outdatedRecords.has(key)) outdatedRecords.set(key, state)
  }
  batch.deleteRows('outbox', [...confirmedWriteIds])
  rebuildRecords(
    batch,
    outdatedRecords,
    writes.filter(({ id }) => !confirmedWriteIds.has(id)),
  )
}

async function applyPage(
  context: SyncContext,
  state: SyncState,
  page: Page,
  sentWriteIds: Set<string>,
): Promise<void> {
  const { api, database, files } = context
  const lostScopeIds = Object.keys(state.cursors).filter((id) => !(id in page.cursors))
  // A newer server can have tables that this version of the app lacks.
  const changes = page.changes.filter((change): change is RecordState => isTableName(change.table))
  const purgedIds = await database.write(async (batch) => {
    const ids = await purgeScopes(database, batch, lostScopeIds)
    const deletes = await compareWithCopies(database, batch, changes, !page.has_more)
    await applyRecords(
      database,
      batch,
      [...changes, ...deletes],
      lostScopeIds,
      page.has_more ? new Set() : sentWriteIds,
    )
    storeSyncState(batch, {
      cursors: page.cursors,
      epoch: page.epoch,
      completedAt: page.has_more ? state.completedAt : new Date(api.getServerTime()).toISOString(),
    })
    return ids
  })
  if (purgedIds.size > 0) await files.removeCopies(purgedIds)
}

/** Applies pages until none remains. The last one includes the effect of every write sent before. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { api, database } = context
  const sentRows = await database.query<{ id: string }>(
    "select id from outbox where status = 'sent'",
  )
  const sentWriteIds = new Set(sentRows.map(({ id }) => id))

  for (let hasMore = true; hasMore && !context.isStopped();) {
    const state = await loadSyncState(database)
    const page = await api.request<Page>('POST', '/sync/pull', {
      cursors: state.cursors,
      epoch: state.epoch,
    })
    if (context.isStopped()) return
    if (state.epoch && state.epoch !== page.epoch) {
      await startRecovery(context, state, page.epoch)
      return pullChanges(context)
    }
    await applyPage(context, state, page, sentWriteIds)
    hasMore = page.has_more
  }
}
