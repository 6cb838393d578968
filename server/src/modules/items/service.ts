import { randomUUID } from 'node:crypto'
import type { Queryable } from '@/database/connection'
import { createNotFoundError, requireFound } from '@/http/apiError'
import type { Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import { authoriseFileReferences } from '@/modules/files/access'
import { authoriseRead, authoriseWrite } from '@/modules/members/access'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { resolveLabelFields } from './labelFields'
import { assertNoForeignItems } from './references'
import {
  deleteItemRows,
  findItem,
  findLatestEditTime,
  insertItem,
  listItemPage,
  updateItemRow,
  updateItemRows,
} from './repository'
import type { Item, ItemBulkUpdate, ItemCount, ItemCreate, ItemUpdate } from './schemas'

export async function listItems(
  database: Queryable,
  userId: string,
  propertyId: string,
  query: PageQuery,
): Promise<Page<Item>> {
  await authoriseRead(database, userId, propertyId)
  return listItemPage(database, propertyId, query)
}

export async function getItem(
  database: Queryable,
  userId: string,
  propertyId: string,
  id: string,
): Promise<Item> {
  await authoriseRead(database, userId, propertyId)
  return requireFound(await findItem(database, propertyId, id), 'item', id)
}

export async function createItem(
  context: WriteContext,
  propertyId: string,
  fields: ItemCreate,
): Promise<Item> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, user, now } = context
  const existingItem = fields.id && (await findItem(transaction, propertyId, fields.id))
  if (existingItem) return existingItem

  await authoriseFileReferences(context, [fields.photo_key])
  return insertItem(transaction, {
    ...fields,
    ...(await resolveLabelFields(context, fields)),
    id: fields.id ?? randomUUID(),
    property_id: propertyId,
    currency: fields.currency ?? user.default_currency,
    created_by: user.id,
    created_at: now,
    updated_at: clampEditTime(fields.updated_at, now),
  })
}

export async function updateItem(
  context: WriteContext,
  propertyId: string,
  id: string,
  fields: ItemUpdate,
): Promise<Item> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, now } = context
  const item = requireFound(await findItem(transaction, propertyId, id), 'item', id)
  const editTime = resolveEditTime(fields.updated_at, item.updated_at, now)
  await authoriseFileReferences(context, [fields.photo_key])
  return updateItemRow(transaction, id, {
    ...fields,
    ...(await resolveLabelFields(context, fields, item)),
    updated_at: editTime,
  })
}

/** Changes all of the items or none. An id that the property no longer has is skipped. */
export async function updateItems(
  context: WriteContext,
  propertyId: string,
  { item_ids: ids, ...fields }: ItemBulkUpdate,
): Promise<ItemCount> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, now } = context
  await assertNoForeignItems(transaction, propertyId, 'item_ids', ids)
  const latestEditTime = await findLatestEditTime(transaction, propertyId, ids)
  if (!latestEditTime) return { item_count: 0 }

  const values = {
    room: fields.room,
    updated_at: resolveEditTime(fields.updated_at, latestEditTime, now),
    ...(await resolveLabelFields(context, fields)),
  }
  return { item_count: await updateItemRows(transaction, propertyId, ids, values) }
}

/** Service records and document links go with an item; its documents stay in the property. */
export async function deleteItems(
  context: WriteContext,
  propertyId: string,
  ids: string[],
): Promise<ItemCount> {
  await authoriseWrite(context, propertyId, 'edit_records')
  await assertNoForeignItems(context.transaction, propertyId, 'item_ids', ids)
  return { item_count: await deleteItemRows(context.transaction, propertyId, ids) }
}

export async function deleteItem(
  context: WriteContext,
  propertyId: string,
  id: string,
): Promise<void> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const itemCount = await deleteItemRows(context.transaction, propertyId, [id])
  if (itemCount === 0) throw createNotFoundError('item', id)
}
