import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import type { Document, LinkedDocument } from './schemas'
import { documents } from './tables'

type DocumentValues = typeof documents.$inferInsert

const linkedItemIds = sql<string[]>`array(
  select item_id from document_links as link
  where link.document_id = documents.id order by link.updated_at, link.id
)`

async function selectLinkedDocuments(
  database: Queryable,
  propertyId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<LinkedDocument[]> {
  const rows = await database
    .select({ ...getTableColumns(documents), item_ids: linkedItemIds })
    .from(documents)
    .where(and(eq(documents.property_id, propertyId), condition))
    .orderBy(documents.id)
    .limit(limit)
  return rows.map((row) => ({ ...row, item_id: row.item_ids[0] ?? null }))
}

export async function listDocumentPage(
  database: Queryable,
  propertyId: string,
  query: PageQuery,
): Promise<Page<LinkedDocument>> {
  const condition = isAfterCursor(documents.id, query)
  const rows = await selectLinkedDocuments(database, propertyId, condition, query.limit + 1)
  return toPage(rows, query)
}

export async function findDocument(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<LinkedDocument | undefined> {
  const [document] = await selectLinkedDocuments(database, propertyId, eq(documents.id, id), 1)
  return document
}

export function listDocumentsByIds(database: Queryable, ids: string[]): Promise<Document[]> {
  return database.select().from(documents).where(matchesAnyId(documents.id, ids))
}

export async function insertDocument(
  transaction: Queryable,
  values: DocumentValues,
): Promise<void> {
  await transaction.insert(documents).values(values)
}

export async function updateDocumentRow(
  transaction: Queryable,
  id: string,
  values: Partial<DocumentValues>,
): Promise<void> {
  await transaction.update(documents).set(values).where(eq(documents.id, id))
}

export async function deleteDocumentRow(transaction: Queryable, id: string): Promise<void> {
  await transaction.delete(documents).where(eq(documents.id, id))
}
