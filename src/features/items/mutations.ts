import { splitIntoChunks } from '@domain/arrays'
import { MAX_SELECTION_SIZE } from '@domain/limits'
import { getEffectiveWarrantyEnd } from '@domain/warranty'
import type { RequestBody, Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import { listCascadedDeletes } from '@/sync/cascades'
import {
  createRecord,
  deleteRecord,
  pickChangedFields,
  updateRecord,
  type LocalChange,
  type Write,
} from '@/sync/writes'
import { buildAttachmentWrites, buildLinkWrite, type Attachment } from '../documents/mutations'
import { findLabelByName } from '../labels/queries'

type Item = Schemas['Item']

/** Labels go by name, so a write survives another device having created the same label first. */
export type ItemFields = Omit<RequestBody<'updateItem'>, 'updated_at' | 'category_id' | 'brand_id'>
export type NewItemFields = ItemFields & Pick<Item, 'name' | 'currency'>

export const EMPTY_ITEM_FIELDS = {
  category_id: null,
  category_name: null,
  brand_id: null,
  brand_name: null,
  room: null,
  purchase_date: null,
  price: null,
  seller: null,
  serial: null,
  model_number: null,
  notes: null,
  photo_key: null,
  warranty_months: null,
  warranty_end: null,
  has_lifetime_warranty: false,
}

/** `fields` with the label ids that the server will match their names to. */
async function addLabelIds(database: DatabaseReader, fields: ItemFields): Promise<Partial<Item>> {
  const { category_name: categoryName, brand_name: brandName } = fields
  const category = categoryName ? await findLabelByName(database, 'categories', categoryName) : null
  const brand = brandName ? await findLabelByName(database, 'brands', brandName) : null
  return {
    ...fields,
    ...(categoryName !== undefined && { category_id: category?.id ?? null }),
    ...(brandName !== undefined && { brand_id: brand?.id ?? null }),
  }
}

/** The local record that creating an item from `fields` is expected to give. */
export async function buildNewItem(
  account: Account,
  propertyId: string,
  fields: NewItemFields,
): Promise<Omit<Item, 'updated_at'>> {
  const item = {
    ...EMPTY_ITEM_FIELDS,
    ...fields,
    ...(await addLabelIds(account.database, fields)),
    id: createId(),
    property_id: propertyId,
    created_by: account.userId,
    created_at: getCurrentInstant(account),
  }
  return { ...item, effective_warranty_end: getEffectiveWarrantyEnd(item) }
}

/** Resolves to the item's id. An attachment that is already a document is linked, not copied. */
export async function createItem(
  account: Account,
  propertyId: string,
  fields: NewItemFields,
  attachments: Attachment[] = [],
): Promise<string> {
  const item = await buildNewItem(account, propertyId, fields)
  const savedDocuments = await account.database.listByIds(
    'documents',
    attachments.map(({ id }) => id),
  )
  await account.outbox.enqueue(
    {
      description: t('items.writes.create', { name: item.name }),
      method: 'POST',
      path: `/properties/${propertyId}/items`,
      body: { id: item.id, ...fields },
      changes: [createRecord('items', item)],
    },
    ...(await buildAttachmentWrites(account, propertyId, attachments, [item.id])),
    ...(await Promise.all(
      savedDocuments.map((document) => buildLinkWrite(account, document, [item.id], [])),
    )),
  )
  return item.id
}

async function buildEditWrites(account: Account, item: Item, fields: ItemFields): Promise<Write[]> {
  const changedFields = pickChangedFields(item, fields)
  if (Object.keys(changedFields).length === 0) return []
  const currentItem = (await account.database.find('items', item.id)) ?? item
  const localFields = {
    ...(await addLabelIds(account.database, changedFields)),
    effective_warranty_end: getEffectiveWarrantyEnd({ ...currentItem, ...changedFields }),
  }
  return [
    {
      description: t('items.writes.update', { name: item.name }),
      method: 'PATCH',
      path: `/properties/${item.property_id}/items/${item.id}`,
      body: changedFields,
      changes: [updateRecord('items', item.id, localFields)],
    },
  ]
}

/**
 * `item` is the version that the form started from, so a colleague's other edits survive. A removed
 * attachment is unlinked, and stays among the property's documents.
 */
export async function updateItem(
  account: Account,
  item: Item,
  fields: ItemFields,
  attachments: { added: Attachment[]; removed: Schemas['Document'][] } = { added: [], removed: [] },
): Promise<void> {
  await account.outbox.enqueue(
    ...(await buildEditWrites(account, item, fields)),
    ...(await buildAttachmentWrites(account, item.property_id, attachments.added, [item.id])),
    ...(await Promise.all(
      attachments.removed.map((document) => buildLinkWrite(account, document, [], [item.id])),
    )),
  )
}

export async function updateItems(
  account: Account,
  propertyId: string,
  itemIds: string[],
  fields: Pick<ItemFields, 'room' | 'category_name'>,
): Promise<void> {
  const localFields = await addLabelIds(account.database, fields)
  const writes = splitIntoChunks(itemIds, MAX_SELECTION_SIZE).map((ids): Write => ({
    description: t('items.writes.bulkUpdate', { count: ids.length }),
    method: 'POST',
    path: `/properties/${propertyId}/items/bulk-update`,
    body: { item_ids: ids, ...fields },
    changes: ids.map((id) => updateRecord('items', id, localFields)),
  }))
  await account.outbox.enqueue(...writes)
}

async function listDeletes(database: DatabaseReader, itemIds: string[]): Promise<LocalChange[]> {
  const serviceDeletes = await listCascadedDeletes(database, 'service_records', 'item_id', itemIds)
  const serviceIds = serviceDeletes.map(({ id }) => id)
  return [
    ...itemIds.map((id) => deleteRecord('items', id)),
    ...serviceDeletes,
    ...(await listCascadedDeletes(
      database,
      'service_attachments',
      'service_record_id',
      serviceIds,
    )),
    ...(await listCascadedDeletes(database, 'service_schedules', 'item_id', itemIds)),
    ...(await listCascadedDeletes(database, 'document_links', 'item_id', itemIds)),
  ]
}

export async function deleteItem(account: Account, item: Item): Promise<void> {
  await account.outbox.enqueue({
    description: t('items.writes.delete', { name: item.name }),
    method: 'DELETE',
    path: `/properties/${item.property_id}/items/${item.id}`,
    changes: await listDeletes(account.database, [item.id]),
  })
}

export async function deleteItems(
  account: Account,
  propertyId: string,
  itemIds: string[],
): Promise<void> {
  const writes = splitIntoChunks(itemIds, MAX_SELECTION_SIZE).map(async (ids): Promise<Write> => ({
    description: t('items.writes.bulkDelete', { count: ids.length }),
    method: 'POST',
    path: `/properties/${propertyId}/items/bulk-delete`,
    body: { item_ids: ids },
    changes: await listDeletes(account.database, ids),
  }))
  await account.outbox.enqueue(...(await Promise.all(writes)))
}
