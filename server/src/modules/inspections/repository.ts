import { and, eq, inArray, sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import type { InspectionSnapshot } from './schemas'
import { inspectionFiles, inspections, inspectionSnapshots, type InspectionRow } from './tables'

type NewInspectionRow = typeof inspections.$inferInsert

export async function listInspections(
  database: Queryable,
  propertyId: string,
  query: PageQuery,
): Promise<Page<InspectionRow>> {
  const rows = await database
    .select()
    .from(inspections)
    .where(and(eq(inspections.property_id, propertyId), isAfterCursor(inspections.id, query)))
    .orderBy(inspections.id)
    .limit(query.limit + 1)
  return toPage(rows, query)
}

export function listInspectionsByIds(database: Queryable, ids: string[]): Promise<InspectionRow[]> {
  return database.select().from(inspections).where(matchesAnyId(inspections.id, ids))
}

export async function findInspection(
  database: Queryable,
  id: string,
): Promise<InspectionRow | undefined> {
  const [inspection] = await listInspectionsByIds(database, [id])
  return inspection
}

export async function findLateEditsCorrection(
  database: Queryable,
  supersededId: string,
): Promise<InspectionRow | undefined> {
  const [correction] = await database
    .select()
    .from(inspections)
    .where(and(eq(inspections.supersedes_id, supersededId), eq(inspections.holds_late_edits, true)))
  return correction
}

export async function insertInspection(
  transaction: Queryable,
  values: NewInspectionRow,
): Promise<InspectionRow> {
  return getSingleRow(await transaction.insert(inspections).values(values).returning())
}

export async function updateInspectionRow(
  transaction: Queryable,
  id: string,
  values: Partial<NewInspectionRow>,
): Promise<InspectionRow> {
  return getSingleRow(
    await transaction.update(inspections).set(values).where(eq(inspections.id, id)).returning(),
  )
}

export async function deleteInspectionRow(transaction: Queryable, id: string): Promise<void> {
  await transaction.delete(inspections).where(eq(inspections.id, id))
}

export function listSnapshotsByIds(
  database: Queryable,
  ids: string[],
): Promise<InspectionSnapshot[]> {
  return database
    .select()
    .from(inspectionSnapshots)
    .where(matchesAnyId(inspectionSnapshots.id, ids))
}

/** The snapshot on record, which every final inspection has. */
export async function getSnapshotRow(
  database: Queryable,
  inspectionId: string,
): Promise<InspectionSnapshot> {
  return getSingleRow(await listSnapshotsByIds(database, [inspectionId]))
}

export async function findSnapshotByHash(
  database: Queryable,
  propertyId: string,
  contentHash: string,
): Promise<InspectionSnapshot | undefined> {
  const [snapshot] = await database
    .select()
    .from(inspectionSnapshots)
    .where(
      and(
        eq(inspectionSnapshots.property_id, propertyId),
        eq(inspectionSnapshots.content_hash, contentHash),
      ),
    )
  return snapshot
}

export async function insertSnapshot(
  transaction: Queryable,
  values: InspectionSnapshot,
): Promise<void> {
  await transaction.insert(inspectionSnapshots).values(values)
}

export async function addFileReferences(
  transaction: Queryable,
  inspection: Pick<InspectionRow, 'id' | 'property_id'>,
  storageKeys: string[],
  { isSigned }: { isSigned: boolean },
): Promise<void> {
  if (storageKeys.length === 0) return
  await transaction.execute(sql`
    insert into ${inspectionFiles} (property_id, inspection_id, storage_key, is_signed)
    select distinct ${inspection.property_id}::uuid, ${inspection.id}::uuid, key, ${isSigned}::boolean
    from unnest(${sql.param(storageKeys)}::uuid[]) as key
    on conflict (inspection_id, storage_key) do update set is_signed = true where excluded.is_signed
  `)
}

/** Releases the files of deleted photos, for reports that became final before `receivedBefore`. */
export async function deleteUnsignedFileReferences(
  database: Queryable,
  receivedBefore: string,
): Promise<void> {
  const inspectionIds = database
    .select({ id: inspections.id })
    .from(inspections)
    .where(sql`${inspections.received_at} < ${receivedBefore}`)
  await database
    .delete(inspectionFiles)
    .where(
      and(
        eq(inspectionFiles.is_signed, false),
        inArray(inspectionFiles.inspection_id, inspectionIds),
      ),
    )
}
