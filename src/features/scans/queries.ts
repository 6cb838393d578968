import { toHundredths } from '@domain/money'
import { foldText } from '@domain/text'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import type { Scan } from './types'

const SAVED_SCAN_LIMIT = 10

/** Every unsaved scan, then the latest saved ones; each group is newest first. */
export async function listScans(database: DatabaseReader): Promise<Scan[]> {
  const [unsavedScans, savedScans] = await Promise.all([
    database.list('scans', "where status != 'saved' order by created_time desc"),
    database.list('scans', "where status = 'saved' order by created_time desc limit ?", [
      SAVED_SCAN_LIMIT,
    ]),
  ])
  return [...unsavedScans, ...savedScans]
}

export async function isUploadPending(
  database: DatabaseReader,
  storageKey: string | null,
): Promise<boolean> {
  return (await database.queryNumber('select count(*) from uploads where id = ?', [storageKey])) > 0
}

export interface SavedReceipt {
  document: Schemas['Document']
  property: Schemas['Property']
  items: Schemas['Item'][]
}

export async function findSavedReceipt(
  database: DatabaseReader,
  documentId: string | null,
): Promise<SavedReceipt | null> {
  const document = await database.find('documents', documentId ?? '')
  const property = await database.find('properties', document?.property_id ?? '')
  if (!document || !property) return null
  const items = await database.list(
    'items',
    'join document_links on document_links.item_id = items.id where document_id = ? order by price_hundredths desc',
    [document.id],
  )
  return { document, property, items }
}

export interface Purchase {
  purchaseDate: string | null
  price: string | null
  serial: string
}

/** Finds an item that has the same serial number, or the same price on the same day. */
export async function findDuplicate(
  database: DatabaseReader,
  purchases: Purchase[],
): Promise<Schemas['Item'] | null> {
  for (const { purchaseDate, price, serial } of purchases) {
    const foldedSerial = foldText(serial.trim()) || null
    const candidates = await database.list(
      'items',
      'join properties on properties.id = items.scope_id where price_hundredths = ? or instr(items.search_text, ?) > 0',
      [price ? toHundredths(price) : null, foldedSerial],
    )
    const duplicate = candidates.find((item) =>
      item.serial && foldedSerial
        ? foldText(item.serial) === foldedSerial
        : !!purchaseDate && item.purchase_date === purchaseDate && item.price === price,
    )
    if (duplicate) return duplicate
  }
  return null
}
