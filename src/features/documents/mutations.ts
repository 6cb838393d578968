import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import { listCascadedDeletes } from '@/sync/cascades'
import type { SavedFile } from '@/sync/fileStore'
import {
  createRecord,
  deleteRecord,
  pickChangedFields,
  updateRecord,
  type LocalChange,
  type Write,
} from '@/sync/writes'

type Document = Schemas['Document']
export type DocumentDetails = Pick<Document, 'title' | 'kind'>

/** A form's value for one file: a saved document, or one that saving the form will create. */
export type Attachment = DocumentDetails &
  Pick<Document, 'id' | 'storage_key' | 'mime' | 'size_bytes'>

type DocumentReference = Pick<Document, 'id' | 'property_id' | 'title'>

export function toAttachment(file: SavedFile, details: DocumentDetails): Attachment {
  return {
    ...details,
    id: createId(),
    storage_key: file.storageKey,
    mime: file.mime,
    size_bytes: file.sizeBytes,
  }
}

function getDocumentPath(document: DocumentReference): string {
  return `/properties/${document.property_id}/documents/${document.id}`
}

function buildLinks(
  document: DocumentReference,
  itemIds: string[],
): { links: { id: string; item_id: string }[]; changes: LocalChange[] } {
  const links = itemIds.map((itemId) => ({ id: createId(), item_id: itemId }))
  const parentIds = { property_id: document.property_id, document_id: document.id }
  return {
    links,
    changes: links.map((link) => createRecord('document_links', { ...link, ...parentIds })),
  }
}

/**
 * The writes that create those of `attachments` that are not documents yet, linked to `itemIds`.
 * Enqueue them together with the record that they belong to, after any item that they link to.
 */
export async function buildAttachmentWrites(
  account: Account,
  propertyId: string,
  attachments: Attachment[],
  itemIds: string[] = [],
): Promise<Write[]> {
  const savedDocuments = await account.database.listByIds(
    'documents',
    attachments.map(({ id }) => id),
  )
  const savedIds = new Set(savedDocuments.map(({ id }) => id))
  return attachments
    .filter(({ id }) => !savedIds.has(id))
    .map((attachment) => {
      const { id, title, kind, storage_key } = attachment
      const document = {
        ...attachment,
        property_id: propertyId,
        uploaded_by: account.userId,
        created_at: getCurrentInstant(account),
      }
      const { links, changes } = buildLinks(document, itemIds)
      return {
        description: t('documents.writes.create', { title }),
        method: 'POST',
        path: `/properties/${propertyId}/documents`,
        body: { id, title, kind, storage_key, links },
        changes: [createRecord('documents', document), ...changes],
      }
    })
}

export async function createDocuments(
  account: Account,
  propertyId: string,
  attachments: Attachment[],
  itemIds: string[] = [],
): Promise<void> {
  const writes = await buildAttachmentWrites(account, propertyId, attachments, itemIds)
  await account.outbox.enqueue(...writes)
}

export async function buildLinkWrite(
  account: Account,
  document: DocumentReference,
  linkedItemIds: string[],
  unlinkedItemIds: string[],
): Promise<Write> {
  const storedLinks = await account.database.list('document_links', 'where document_id = ?', [
    document.id,
  ])
  const removedLinks = storedLinks.filter((link) => unlinkedItemIds.includes(link.item_id))
  const { links, changes } = buildLinks(document, linkedItemIds)
  return {
    description: t('documents.writes.link', { title: document.title }),
    method: 'POST',
    path: `${getDocumentPath(document)}/links`,
    body: { links, unlinked_item_ids: unlinkedItemIds },
    changes: [...removedLinks.map(({ id }) => deleteRecord('document_links', id)), ...changes],
    // Unlinking and linking one item again change different link rows, and must keep their order.
    barrierId: document.id,
  }
}

/** Sends the difference from `originalItemIds`, so a colleague's other links survive. */
export async function changeLinkedItems(
  account: Account,
  document: DocumentReference,
  originalItemIds: string[],
  itemIds: string[],
): Promise<void> {
  const linkedItemIds = itemIds.filter((id) => !originalItemIds.includes(id))
  const unlinkedItemIds = originalItemIds.filter((id) => !itemIds.includes(id))
  if (linkedItemIds.length + unlinkedItemIds.length === 0) return
  await account.outbox.enqueue(
    await buildLinkWrite(account, document, linkedItemIds, unlinkedItemIds),
  )
}

export async function updateDocument(
  account: Account,
  document: DocumentReference & DocumentDetails,
  details: DocumentDetails,
): Promise<void> {
  const changedFields = pickChangedFields(document, details)
  if (Object.keys(changedFields).length === 0) return
  await account.outbox.enqueue({
    description: t('documents.writes.update', { title: document.title }),
    method: 'PATCH',
    path: getDocumentPath(document),
    body: changedFields,
    changes: [updateRecord('documents', document.id, changedFields)],
  })
}

export async function deleteDocument(account: Account, document: Document): Promise<void> {
  const { database } = account
  await account.outbox.enqueue({
    description: t('documents.writes.delete', { title: document.title }),
    method: 'DELETE',
    path: getDocumentPath(document),
    changes: [
      deleteRecord('documents', document.id),
      ...(await listCascadedDeletes(database, 'document_links', 'document_id', [document.id])),
      ...(await listCascadedDeletes(database, 'service_attachments', 'document_id', [document.id])),
    ],
  })
}
