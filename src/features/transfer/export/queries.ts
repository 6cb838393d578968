import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { countUnsent } from '@/sync/queries'

export function listProperties(database: DatabaseReader): Promise<Schemas['Property'][]> {
  return database.list('properties', 'order by sort_name')
}

/** Refused changes count too: the server has neither kind. */
export async function countUnsentChanges(database: DatabaseReader): Promise<number> {
  const { waitingCount, problemCount } = await countUnsent(database)
  return waitingCount + problemCount
}
