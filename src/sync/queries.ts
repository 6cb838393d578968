import type { DatabaseReader } from '@/database/reader'
import { IS_OFFERED } from './recovery'

export interface UnsentCounts {
  /** Writes that will be sent without the user's help. */
  waitingCount: number
  /** Refused and failed writes. */
  problemCount: number
  photoCount: number
  /** Records that the server lost in a restore from backup, and that this device still has. */
  copyCount: number
}

export async function countUnsent(database: DatabaseReader): Promise<UnsentCounts> {
  const [counts] = await database.query<UnsentCounts>(`select
    (select count(*) from outbox where status = 'pending') as waitingCount,
    (select count(*) from outbox where status in ('refused', 'failed')) as problemCount,
    (select count(*) from recovery_records where ${IS_OFFERED}) as copyCount,
    (select count(*) from uploads where mime like 'image/%') as photoCount`)
  return counts ?? { waitingCount: 0, problemCount: 0, photoCount: 0, copyCount: 0 }
}

/** Everything that this device has and the server lacks, which signing out would lose. */
export async function countUnsentChanges(database: DatabaseReader): Promise<number> {
  const { waitingCount, problemCount, copyCount } = await countUnsent(database)
  return waitingCount + problemCount + copyCount
}

/** The ids of one table's records that have a change which the server has not accepted yet. */
export async function listUnsentIds(database: DatabaseReader, table: string): Promise<string[]> {
  const rows = await database.query<{ record_id: string }>(
    'select record_id from server_records where table_name = ?',
    [table],
  )
  return rows.map((row) => row.record_id)
}
