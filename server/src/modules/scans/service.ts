import { randomUUID } from 'node:crypto'
import type { Queryable } from '@/database/connection'
import { ApiError, requireFound } from '@/http/apiError'
import { createDocument } from '@/modules/documents/service'
import { authoriseFileReferences } from '@/modules/files/access'
import { createItem } from '@/modules/items/service'
import { lockScopes } from '@/modules/sync/scopes'
import { clampEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { deleteScanRow, findScan, insertScan, updateScanRow } from './repository'
import type { Scan, ScanConfirmation, ScanCreate } from './schemas'
import type { ScanRow } from './tables'

export async function getScan(database: Queryable, userId: string, id: string): Promise<ScanRow> {
  return requireFound(await findScan(database, userId, id), 'scan', id)
}

export async function createScan(
  context: WriteContext,
  { id = randomUUID(), storage_key: storageKey, updated_at: captureTime }: ScanCreate,
): Promise<Scan> {
  const { transaction, user, now } = context
  await lockScopes(transaction, [user.id])
  const existingScan = await findScan(transaction, user.id, id)
  if (existingScan) return existingScan

  const files = await authoriseFileReferences(context, [storageKey])
  const file = requireFound(files.get(storageKey), 'file', storageKey)
  return insertScan(transaction, {
    id,
    user_id: user.id,
    storage_key: storageKey,
    mime: file.mime,
    size_bytes: file.size_bytes,
    status: 'queued',
    created_at: clampEditTime(captureTime, now),
    updated_at: now,
  })
}

/** Saves the items, the receipt and its links. A scan in any status can be confirmed by hand. */
export async function confirmScan(
  context: WriteContext,
  id: string,
  { property_id: propertyId, document, items, updated_at }: ScanConfirmation,
): Promise<Scan> {
  const { transaction, user, now } = context
  await lockScopes(transaction, [user.id, propertyId])
  const scan = await getScan(transaction, user.id, id)
  if (!scan.storage_key) {
    if (scan.document_id === document.id) return scan
    throw new ApiError(409, 'conflict', `Scan ${id} is saved as document ${scan.document_id}`)
  }

  const links = []
  for (const { link_id: linkId, ...fields } of items) {
    const item = await createItem(context, propertyId, { updated_at, ...fields })
    links.push({ id: linkId, item_id: item.id })
  }
  const receipt = await createDocument(context, propertyId, {
    ...document,
    updated_at,
    kind: 'receipt',
    storage_key: scan.storage_key,
    links,
  })
  return updateScanRow(transaction, id, {
    status: 'saved',
    storage_key: null,
    error: null,
    document_id: receipt.id,
    updated_at: now,
  })
}

export async function deleteScan({ transaction, user }: WriteContext, id: string): Promise<void> {
  await lockScopes(transaction, [user.id])
  await getScan(transaction, user.id, id)
  await deleteScanRow(transaction, id)
}
