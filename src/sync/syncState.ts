import type { DatabaseReader } from '@/database/reader'
import type { WriteBatch } from '@/database/writeBatch'

export interface SyncState {
  cursors: Record<string, number>
  epoch?: string
  /** When the last pull reached its final page. */
  completedAt?: string
}

export async function loadSyncState(database: DatabaseReader): Promise<SyncState> {
  const [row] = await database.query<{ value: string }>(
    "select value from sync_state where id = 'pull'",
  )
  return row ? JSON.parse(row.value) : { cursors: {} }
}

export function storeSyncState(batch: WriteBatch, state: SyncState): void {
  batch.putRows('sync_state', [{ id: 'pull', value: JSON.stringify(state) }])
}
