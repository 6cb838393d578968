import { and, eq, sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import type { LabelRecord } from './schemas'
import type { LabelTable } from './tables'

export async function listLabels(
  database: Queryable,
  table: LabelTable,
  userId: string,
  query: PageQuery,
): Promise<Page<LabelRecord>> {
  const rows = await database
    .select()
    .from(table)
    .where(and(eq(table.user_id, userId), isAfterCursor(table.id, query)))
    .orderBy(table.id)
    .limit(query.limit + 1)
  return toPage(rows, query)
}

export function createLabelSource(
  table: LabelTable,
): (database: Queryable, ids: string[], userId: string) => Promise<LabelRecord[]> {
  return (database, ids, userId) =>
    database
      .select()
      .from(table)
      .where(and(eq(table.user_id, userId), matchesAnyId(table.id, ids)))
}

/** The share lock stops a concurrent rename or delete from missing the caller's copy of the name. */
export async function lockLabel(
  transaction: Queryable,
  table: LabelTable,
  userId: string,
  id: string,
): Promise<LabelRecord | undefined> {
  const [label] = await transaction
    .select()
    .from(table)
    .where(and(eq(table.user_id, userId), eq(table.id, id)))
    .for('share')
  return label
}

/** Maps each of `names` that the user's list holds to its label, with the lock of `lockLabel`. */
export async function lockLabelsByName(
  transaction: Queryable,
  table: LabelTable,
  userId: string,
  names: string[],
): Promise<Map<string, LabelRecord>> {
  const rows = await transaction
    .select({ requestedName: sql<string>`requested_name`, label: table })
    .from(table)
    .innerJoin(
      sql`unnest(${sql.param(names)}::text[]) as requested_name`,
      sql`lower(${table.name}) = lower(requested_name)`,
    )
    .where(eq(table.user_id, userId))
    .for('share', { of: table })
  return new Map(rows.map(({ requestedName, label }) => [requestedName, label]))
}

/** Skips each name that the user's list already holds in any letter case. */
export async function insertLabelNames(
  transaction: Queryable,
  table: LabelTable,
  userId: string,
  names: readonly string[],
  now: string,
): Promise<void> {
  await transaction.execute(sql`
    insert into ${table} (id, user_id, name, updated_at)
    select gen_random_uuid(), ${userId}, name, ${now} from unnest(${sql.param(names)}::text[]) as name
    on conflict do nothing
  `)
}

export async function insertLabel(
  transaction: Queryable,
  table: LabelTable,
  label: LabelRecord,
): Promise<void> {
  await transaction.insert(table).values(label)
}

export async function updateLabelRow(
  transaction: Queryable,
  table: LabelTable,
  { id, name, updated_at }: LabelRecord,
): Promise<void> {
  await transaction.update(table).set({ name, updated_at }).where(eq(table.id, id))
}

export async function deleteLabelRow(
  transaction: Queryable,
  table: LabelTable,
  id: string,
): Promise<void> {
  await transaction.delete(table).where(eq(table.id, id))
}
