import type { DocumentKind } from '@domain/inventory'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { buildSearchCondition } from '@/database/search'

type Document = Schemas['Document']
type Item = Schemas['Item']

export interface DocumentList {
  documents: Document[]
  /** Whether the property has a document of any kind. */
  hasDocuments: boolean
}

/** The newest `limit` documents. A null `kind` matches every kind. */
export async function listDocuments(
  database: DatabaseReader,
  propertyId: string,
  kind: DocumentKind | null,
  limit: number,
): Promise<DocumentList> {
  const documents = await database.list(
    'documents',
    'where scope_id = ? and kind = coalesce(?, kind) order by created_time desc limit ?',
    [propertyId, kind, limit],
  )
  const documentCount = await database.queryNumber(
    'select exists (select 1 from documents where scope_id = ?)',
    [propertyId],
  )
  return { documents, hasDocuments: documentCount > 0 }
}

export function listItemDocuments(database: DatabaseReader, itemId: string): Promise<Document[]> {
  return database.list(
    'documents',
    'where id in (select document_id from document_links where item_id = ?) order by created_time, id',
    [itemId],
  )
}

export function listLinkedItems(database: DatabaseReader, documentId: string): Promise<Item[]> {
  return database.list(
    'items',
    'where id in (select item_id from document_links where document_id = ?) order by sort_name',
    [documentId],
  )
}

/** The property's items that match `searchText`, with those already linked first. */
export function listLinkCandidates(
  database: DatabaseReader,
  document: Pick<Document, 'id' | 'property_id'>,
  searchText: string,
  limit: number,
): Promise<Item[]> {
  const search = buildSearchCondition('search_text', searchText)
  return database.list(
    'items',
    `where scope_id = ? and ${search.sql}
     order by id not in (select item_id from document_links where document_id = ?), sort_name
     limit ?`,
    [document.property_id, ...search.parameters, document.id, limit],
  )
}
