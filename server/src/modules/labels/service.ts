import { randomUUID } from 'node:crypto'
import { getTableName } from 'drizzle-orm'
import { requireFound } from '@/http/apiError'
import { listAccessibleScopes } from '@/modules/sync/repository'
import { insertTombstone, lockScopes } from '@/modules/sync/scopes'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { listLabelledPropertyIds, propagateLabelName } from './labelledItems'
import type { LabelList } from './lists'
import {
  deleteLabelRow,
  insertLabel,
  lockLabel,
  lockLabelsByName,
  updateLabelRow,
} from './repository'
import type { LabelCreate, LabelRecord, LabelUpdate } from './schemas'

export async function createLabel(
  { transaction, user, now }: WriteContext,
  { table }: LabelList,
  fields: LabelCreate,
): Promise<LabelRecord> {
  await lockScopes(transaction, [user.id])
  const labelWithId = fields.id && (await lockLabel(transaction, table, user.id, fields.id))
  if (labelWithId) return labelWithId

  const name = fields.name.trim()
  const labelWithName = (await lockLabelsByName(transaction, table, user.id, [name])).get(name)
  if (labelWithName) {
    if (fields.id) await insertTombstone(transaction, user.id, getTableName(table), fields.id)
    return labelWithName
  }

  const label = {
    id: fields.id ?? randomUUID(),
    user_id: user.id,
    name,
    updated_at: clampEditTime(fields.updated_at, now),
  }
  await insertLabel(transaction, table, label)
  return label
}

/**
 * Locks each property whose items carry the label, and each scope in which the caller could be
 * adding it. Locking one of those only after the label would deadlock with that write.
 */
async function authoriseLabelWrite(
  { transaction, user }: WriteContext,
  { table, itemColumns }: LabelList,
  id: string,
): Promise<LabelRecord> {
  const propertyIds = itemColumns ? await listLabelledPropertyIds(transaction, itemColumns, id) : []
  const scopes = await listAccessibleScopes(transaction, user.id)
  await lockScopes(transaction, [...scopes.map((scope) => scope.id), ...propertyIds])
  return requireFound(await lockLabel(transaction, table, user.id, id), 'label', id)
}

export async function renameLabel(
  context: WriteContext,
  list: LabelList,
  id: string,
  fields: LabelUpdate,
): Promise<LabelRecord> {
  const storedLabel = await authoriseLabelWrite(context, list, id)
  const label = {
    ...storedLabel,
    name: fields.name.trim(),
    updated_at: resolveEditTime(fields.updated_at, storedLabel.updated_at, context.now),
  }
  await updateLabelRow(context.transaction, list.table, label)
  if (list.itemColumns) await propagateLabelName(context, list.itemColumns, id, label.name)
  return label
}

export async function deleteLabel(
  context: WriteContext,
  list: LabelList,
  id: string,
): Promise<void> {
  const label = await authoriseLabelWrite(context, list, id)
  // The update waits for each write that is copying the name, so the propagation sees its items.
  await updateLabelRow(context.transaction, list.table, label)
  if (list.itemColumns) await propagateLabelName(context, list.itemColumns, id, null)
  await deleteLabelRow(context.transaction, list.table, id)
}
