import { isDeepStrictEqual } from 'node:util'
import { and, eq, getTableColumns, getTableName, sql } from 'drizzle-orm'
import { listRows, pickContent } from '@domain/inspections/rows'
import { indexById } from '@domain/arrays'
import type { PositionedRow, ReportContent } from '@domain/inspections/types'
import type { Queryable } from '@/database/connection'
import { matchesAnyId, selectRows } from '@/database/queries'
import { ApiError } from '@/http/apiError'
import { items } from '@/modules/items/tables'
import { addFileReferences } from './repository'
import {
  inspectionChecks,
  inspectionEntries,
  inspectionPhotos,
  inspectionRooms,
  type InspectionRow,
} from './tables'

/** A draft's rows, and each row's `updated_at` by id. */
export interface TimedContent {
  content: ReportContent
  editTimes: Map<string, string>
}

const CONTENT_LISTS = [
  { name: 'rooms', table: inspectionRooms },
  { name: 'entries', table: inspectionEntries },
  { name: 'checks', table: inspectionChecks },
  { name: 'photos', table: inspectionPhotos },
] as const
type ContentTable = (typeof CONTENT_LISTS)[number]['table']

export const NO_CONTENT: TimedContent = {
  content: { rooms: [], entries: [], checks: [], photos: [] },
  editTimes: new Map(),
}

export function assignEditTime(content: ReportContent, editTime: string): TimedContent {
  return { content, editTimes: new Map(listRows(content).map(({ id }) => [id, editTime])) }
}

export function createContentSource(
  table: ContentTable,
): (database: Queryable, ids: string[]) => Promise<{ id: string }[]> {
  return (database, ids) => selectRows(database, table, matchesAnyId(table.id, ids))
}

export async function loadContent(database: Queryable, id: string): Promise<TimedContent> {
  const isInDraft = (table: ContentTable) => eq(table.inspection_id, id)
  const rows = {
    rooms: await selectRows(database, inspectionRooms, isInDraft(inspectionRooms)),
    entries: await selectRows(database, inspectionEntries, isInDraft(inspectionEntries)),
    checks: await selectRows(database, inspectionChecks, isInDraft(inspectionChecks)),
    photos: await selectRows(database, inspectionPhotos, isInDraft(inspectionPhotos)),
  }
  const timedRows = [...rows.rooms, ...rows.entries, ...rows.checks, ...rows.photos]
  return {
    content: pickContent(rows),
    editTimes: new Map(timedRows.map((row) => [row.id, row.updated_at])),
  }
}

export function listLinkedItemIds({ entries }: ReportContent): string[] {
  return entries.flatMap((entry) => entry.item_id ?? [])
}

/** Clears links to items that the property lacks, such as one deleted while an editor was offline. */
export async function unlinkUnknownItems(
  database: Queryable,
  propertyId: string,
  content: ReportContent,
): Promise<ReportContent> {
  const itemIds = listLinkedItemIds(content)
  if (itemIds.length === 0) return content
  const knownItems = indexById(
    await database
      .select({ id: items.id })
      .from(items)
      .where(and(eq(items.property_id, propertyId), matchesAnyId(items.id, itemIds))),
  )
  const entries = content.entries.map((entry) =>
    entry.item_id && !knownItems.has(entry.item_id) ? { ...entry, item_id: null } : entry,
  )
  return { ...content, entries }
}

/** PostgreSQL text holds neither NUL nor a lone surrogate, and one would fail the whole batch. */
export function replaceUnstorableCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\0\p{Surrogate}]/gu, '\uFFFD') : value
}

async function upsertRows(
  transaction: Queryable,
  table: ContentTable,
  rows: object[],
): Promise<void> {
  const columns = Object.keys(getTableColumns(table)).map((name) => sql.identifier(name))
  const assignments = columns.map((column) => sql`${column} = excluded.${column}`)
  const json = JSON.stringify(rows, replaceUnstorableCharacters)
  const { rowCount } = await transaction.execute(sql`
    insert into ${table} select * from json_populate_recordset(null::${table}, ${json}::json)
    on conflict (id) do update set ${sql.join(assignments, sql`, `)}
    where ${table.inspection_id} = excluded.inspection_id
  `)
  if (rowCount !== rows.length) {
    throw new ApiError(409, 'conflict', `An id in ${getTableName(table)} belongs to another report`)
  }
}

/**
 * Writes the difference between `stored` and `next`, with at most two statements for each table.
 * A row that `next` has no edit time for takes the inspection's.
 */
export async function saveContent(
  transaction: Queryable,
  inspection: InspectionRow,
  stored: TimedContent,
  next: TimedContent,
): Promise<void> {
  for (const { name, table } of CONTENT_LISTS) {
    const storedRows = indexById<PositionedRow>(stored.content[name])
    const nextRows = indexById<PositionedRow>(next.content[name])
    const deletedIds = [...storedRows.keys()].filter((id) => !nextRows.has(id))
    const changedRows = [...nextRows.values()]
      .filter(
        (row) =>
          !isDeepStrictEqual(row, storedRows.get(row.id)) ||
          next.editTimes.get(row.id) !== stored.editTimes.get(row.id),
      )
      .map((row) => ({
        ...row,
        property_id: inspection.property_id,
        inspection_id: inspection.id,
        updated_at: next.editTimes.get(row.id) ?? inspection.updated_at,
      }))
    if (deletedIds.length) await transaction.delete(table).where(matchesAnyId(table.id, deletedIds))
    if (changedRows.length) await upsertRows(transaction, table, changedRows)
  }

  const storedKeys = new Set(stored.content.photos.map((photo) => photo.storage_key))
  const newKeys = next.content.photos
    .map((photo) => photo.storage_key)
    .filter((key) => !storedKeys.has(key))
  await addFileReferences(transaction, inspection, newKeys, { isSigned: false })
}
