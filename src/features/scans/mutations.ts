import type { RequestBody } from '@/api/types'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import type { SavedFile } from '@/sync/fileStore'
import { createRecord, deleteRecord, updateRecord, type Write } from '@/sync/writes'
import { buildNewItem, type NewItemFields } from '../items/mutations'
import type { Scan } from './types'

export interface Confirmation {
  propertyId: string
  documentTitle: string
  items: NewItemFields[]
}

/** The result arrives with the pull that follows. */
function buildExtractWrite(scanId: string): Write {
  return {
    description: t('scans.writes.extract'),
    method: 'POST',
    path: `/scans/${scanId}/extract`,
    changes: [updateRecord('scans', scanId, { status: 'extracting', error: null })],
  }
}

/** Resolves to the scan's id. */
export async function createScan(account: Account, file: SavedFile): Promise<string> {
  const id = createId()
  const scan = {
    id,
    user_id: account.userId,
    storage_key: file.storageKey,
    mime: file.mime,
    size_bytes: file.sizeBytes,
    extracted: null,
    error: null,
    document_id: null,
    created_at: getCurrentInstant(account),
  }
  await account.outbox.enqueue(
    {
      description: t('scans.writes.create'),
      method: 'POST',
      path: '/scans',
      body: { id, storage_key: file.storageKey },
      changes: [createRecord('scans', { ...scan, status: 'queued' })],
    },
    buildExtractWrite(id),
  )
  return id
}

export function retryScan(account: Account, scan: Scan): Promise<void> {
  return account.outbox.enqueue(buildExtractWrite(scan.id))
}

/** One write, so the items, the receipt and their links are saved or refused together. */
export async function confirmScan(
  account: Account,
  scan: Scan,
  { propertyId, documentTitle, items }: Confirmation,
): Promise<void> {
  if (!scan.storage_key) throw new Error(`Scan ${scan.id} is already saved`)
  const document = { id: createId(), title: documentTitle }
  const body: RequestBody<'confirmScan'> = { property_id: propertyId, document, items: [] }
  const changes = [
    updateRecord('scans', scan.id, {
      status: 'saved',
      storage_key: null,
      error: null,
      document_id: document.id,
    }),
    createRecord('documents', {
      ...document,
      property_id: propertyId,
      kind: 'receipt',
      storage_key: scan.storage_key,
      mime: scan.mime,
      size_bytes: scan.size_bytes,
      uploaded_by: account.userId,
      created_at: getCurrentInstant(account),
    }),
  ]
  for (const fields of items) {
    const item = await buildNewItem(account, propertyId, fields)
    const link = {
      id: createId(),
      property_id: propertyId,
      document_id: document.id,
      item_id: item.id,
    }
    body.items.push({ ...fields, id: item.id, link_id: link.id })
    changes.push(createRecord('items', item), createRecord('document_links', link))
  }
  await account.outbox.enqueue({
    description: t('scans.writes.confirm', { name: items.map(({ name }) => name).join(', ') }),
    method: 'POST',
    path: `/scans/${scan.id}/confirm`,
    body,
    changes,
  })
}

export function deleteScan(account: Account, scan: Scan): Promise<void> {
  return account.outbox.enqueue({
    description: t('scans.writes.delete'),
    method: 'DELETE',
    path: `/scans/${scan.id}`,
    changes: [deleteRecord('scans', scan.id)],
  })
}
