import type { Queryable } from '@/database/connection'
import { listUsersByIds } from '@/modules/accounts/repository'
import { listMembershipsByIds } from '@/modules/members/repository'
import { listPropertiesByIds } from '@/modules/properties/repository'

/** Loads records in their API shape. An id that it does not return is pulled as a delete. */
type SyncSource = (database: Queryable, ids: string[], userId: string) => Promise<{ id: string }[]>

/** One entry for each table that the triggers migration passes to `track_changes`. */
export const syncSources: Record<string, SyncSource> = {
  users: listUsersByIds,
  properties: listPropertiesByIds,
  memberships: listMembershipsByIds,
}
