import type { DatabaseReader } from '@/database/reader'
import { findDependants } from '@/sync/dependencies'
import { listWrites } from '@/sync/outboxRows'
import type { QueuedWrite } from '@/sync/writes'

const WAITING_LIST_LIMIT = 30

export interface Problem {
  write: QueuedWrite
  dependants: QueuedWrite[]
}

export async function listProblems(database: DatabaseReader): Promise<Problem[]> {
  const writes = await listWrites(database, "status <> 'sent'")
  return writes
    .filter(({ status }) => status !== 'pending')
    .map((write) => ({ write, dependants: findDependants(writes, ({ id }) => id === write.id) }))
}

export function listWaitingWrites(
  database: DatabaseReader,
): Promise<Pick<QueuedWrite, 'id' | 'description' | 'edit_time'>[]> {
  return database.query(
    "select id, description, edit_time from outbox where status = 'pending' order by sequence limit ?",
    [WAITING_LIST_LIMIT],
  )
}
