import { and, eq, getTableColumns } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import type { Scan } from './schemas'
import { scans, type ScanRow } from './tables'

const { attempt_key: _attemptKey, ...recordColumns } = getTableColumns(scans)

export async function findScan(
  database: Queryable,
  userId: string,
  id: string,
): Promise<ScanRow | undefined> {
  const [scan] = await database
    .select()
    .from(scans)
    .where(and(eq(scans.id, id), eq(scans.user_id, userId)))
  return scan
}

export function listScansByIds(database: Queryable, ids: string[]): Promise<Scan[]> {
  return database.select(recordColumns).from(scans).where(matchesAnyId(scans.id, ids))
}

export async function listScans(
  database: Queryable,
  userId: string,
  query: PageQuery,
): Promise<Page<Scan>> {
  const rows = await database
    .select(recordColumns)
    .from(scans)
    .where(and(eq(scans.user_id, userId), isAfterCursor(scans.id, query)))
    .orderBy(scans.id)
    .limit(query.limit + 1)
  return toPage(rows, query)
}

export async function insertScan(
  transaction: Queryable,
  values: typeof scans.$inferInsert,
): Promise<ScanRow> {
  return getSingleRow(await transaction.insert(scans).values(values).returning())
}

export async function updateScanRow(
  transaction: Queryable,
  id: string,
  values: Partial<ScanRow>,
): Promise<ScanRow> {
  return getSingleRow(
    await transaction.update(scans).set(values).where(eq(scans.id, id)).returning(),
  )
}

export async function deleteScanRow(transaction: Queryable, id: string): Promise<void> {
  await transaction.delete(scans).where(eq(scans.id, id))
}
