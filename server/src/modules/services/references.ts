import { and, eq, getTableName } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { createInvalidReferenceError } from '@/http/apiError'
import type { documents } from '@/modules/documents/tables'
import type { items } from '@/modules/items/tables'
import { changes } from '@/modules/sync/tables'
import { serviceSchedules, type serviceRecords } from './tables'

interface References {
  table: typeof items | typeof documents | typeof serviceRecords
  /** The request field that holds `ids`. */
  field: string
  ids: string[]
}

export async function requireReferences(
  database: Queryable,
  propertyId: string,
  { table, field, ids }: References,
): Promise<void> {
  const rows = await database
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.property_id, propertyId), matchesAnyId(table.id, ids)))
  const foundIds = new Set(rows.map((row) => row.id))
  const unknownId = ids.find((id) => !foundIds.has(id))
  if (unknownId) throw createInvalidReferenceError(field, unknownId)
}

/** True for a deleted schedule too, because its tombstone stays in `changes`. */
export async function hasScheduleExisted(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<boolean> {
  const rowCount = await database.$count(
    changes,
    and(
      eq(changes.scope_id, propertyId),
      eq(changes.table_name, getTableName(serviceSchedules)),
      eq(changes.record_id, id),
    ),
  )
  return rowCount > 0
}
