import { randomUUID } from 'node:crypto'
import type { Queryable } from '@/database/connection'
import { requireFound } from '@/http/apiError'
import type { Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import { authoriseFileReferences } from '@/modules/files/access'
import { assertNoForeignItems } from '@/modules/items/references'
import { authoriseRead, authoriseWrite } from '@/modules/members/access'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { linkItems, unlinkItems } from './links'
import {
  deleteDocumentRow,
  findDocument,
  insertDocument,
  listDocumentPage,
  updateDocumentRow,
} from './repository'
import type { DocumentCreate, DocumentLinkChanges, DocumentUpdate, LinkedDocument } from './schemas'

async function requireDocument(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<LinkedDocument> {
  return requireFound(await findDocument(database, propertyId, id), 'document', id)
}

export async function listDocuments(
  database: Queryable,
  userId: string,
  propertyId: string,
  query: PageQuery,
): Promise<Page<LinkedDocument>> {
  await authoriseRead(database, userId, propertyId)
  return listDocumentPage(database, propertyId, query)
}

export async function getDocument(
  database: Queryable,
  userId: string,
  propertyId: string,
  id: string,
): Promise<LinkedDocument> {
  await authoriseRead(database, userId, propertyId)
  return requireDocument(database, propertyId, id)
}

export async function createDocument(
  context: WriteContext,
  propertyId: string,
  { id = randomUUID(), kind = 'other', item_id: itemId, links = [], ...fields }: DocumentCreate,
): Promise<LinkedDocument> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, user, now } = context
  const existingDocument = await findDocument(transaction, propertyId, id)
  if (existingDocument) return existingDocument

  const files = await authoriseFileReferences(context, [fields.storage_key])
  const file = requireFound(files.get(fields.storage_key), 'file', fields.storage_key)
  const document = {
    ...fields,
    id,
    kind,
    property_id: propertyId,
    mime: file.mime,
    size_bytes: file.size_bytes,
    uploaded_by: user.id,
    created_at: now,
    updated_at: clampEditTime(fields.updated_at, now),
  }
  await insertDocument(transaction, document)
  await linkItems(context, document, itemId ? [{ item_id: itemId }, ...links] : links)
  return requireDocument(transaction, propertyId, id)
}

/** A changed `item_id` replaces all of the document's links. */
export async function updateDocument(
  context: WriteContext,
  propertyId: string,
  id: string,
  { item_id: itemId, ...fields }: DocumentUpdate,
): Promise<LinkedDocument> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, now } = context
  const document = await requireDocument(transaction, propertyId, id)
  await updateDocumentRow(transaction, id, {
    ...fields,
    updated_at: resolveEditTime(fields.updated_at, document.updated_at, now),
  })
  if (itemId !== undefined && itemId !== document.item_id) {
    await unlinkItems(transaction, id, document.item_ids)
    await linkItems(context, document, itemId ? [{ item_id: itemId }] : [])
  }
  return requireDocument(transaction, propertyId, id)
}

export async function changeDocumentLinks(
  context: WriteContext,
  propertyId: string,
  id: string,
  { links = [], unlinked_item_ids: unlinkedItemIds = [] }: DocumentLinkChanges,
): Promise<LinkedDocument> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const document = await requireDocument(context.transaction, propertyId, id)
  await assertNoForeignItems(context.transaction, propertyId, 'unlinked_item_ids', unlinkedItemIds)
  await unlinkItems(context.transaction, id, unlinkedItemIds)
  await linkItems(context, document, links)
  return requireDocument(context.transaction, propertyId, id)
}

export async function deleteDocument(
  context: WriteContext,
  propertyId: string,
  id: string,
): Promise<void> {
  await authoriseWrite(context, propertyId, 'edit_records')
  await requireDocument(context.transaction, propertyId, id)
  await deleteDocumentRow(context.transaction, id)
}
