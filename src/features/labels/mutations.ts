import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import type { Account } from '@/sync/account'
import {
  createRecord,
  deleteRecord,
  updateRecord,
  upsertRecord,
  type LocalChange,
} from '@/sync/writes'
import { findLabelByName, listEditableItemIds, type Label, type LabelTable } from './queries'

export const LABEL_PATHS: Record<LabelTable, string> = {
  categories: '/categories',
  brands: '/brands',
  property_groups: '/groups',
}

/** The effect on the records that use a label. `name` is its new name, or null after a delete. */
async function listUsageChanges(
  database: DatabaseReader,
  table: LabelTable,
  labelId: string,
  name: string | null,
): Promise<LocalChange[]> {
  if (table === 'property_groups') {
    if (name !== null) return []
    const preferences = await database.list('property_preferences', 'where group_id = ?', [labelId])
    return preferences.map(({ id }) => updateRecord('property_preferences', id, { group_id: null }))
  }
  const prefix = table === 'categories' ? 'category' : 'brand'
  const fields = { [`${prefix}_id`]: name === null ? null : labelId, [`${prefix}_name`]: name }
  const itemIds = await listEditableItemIds(database, `${prefix}_id`, labelId)
  return itemIds.map((id) => updateRecord('items', id, fields))
}

/** Resolves to the label's id. A name that the list already holds resolves to that label. */
export async function createLabel(
  account: Account,
  table: LabelTable,
  name: string,
): Promise<string> {
  const existingLabel = await findLabelByName(account.database, table, name)
  if (existingLabel) return existingLabel.id
  const id = createId()
  await account.outbox.enqueue({
    description: t('labels.writes.create', { name, list: t(`labels.${table}.title`) }),
    method: 'POST',
    path: LABEL_PATHS[table],
    body: { id, name },
    changes: [createRecord(table, { id, name, user_id: account.userId })],
  })
  return id
}

export async function renameLabel(
  account: Account,
  table: LabelTable,
  label: Label,
  name: string,
): Promise<void> {
  if (name === label.name) return
  await account.outbox.enqueue({
    description: t('labels.writes.rename', { name: label.name, newName: name }),
    method: 'PATCH',
    path: `${LABEL_PATHS[table]}/${label.id}`,
    body: { name },
    changes: [
      updateRecord(table, label.id, { name }),
      ...(await listUsageChanges(account.database, table, label.id, name)),
    ],
  })
}

export async function deleteLabel(
  account: Account,
  table: LabelTable,
  label: Label,
): Promise<void> {
  await account.outbox.enqueue({
    description: t('labels.writes.delete', { name: label.name, list: t(`labels.${table}.title`) }),
    method: 'DELETE',
    path: `${LABEL_PATHS[table]}/${label.id}`,
    changes: [
      deleteRecord(table, label.id),
      ...(await listUsageChanges(account.database, table, label.id, null)),
    ],
  })
}

/** An omitted field keeps its value. A group that the user does not have yet is created. */
export async function setPropertyPreference(
  account: Account,
  property: Pick<Schemas['Property'], 'id' | 'name'>,
  body: { muted?: boolean; group_name?: string | null },
): Promise<void> {
  const { group_name: groupName, muted } = body
  const groupId = groupName ? await createLabel(account, 'property_groups', groupName) : null
  const defaults = {
    id: property.id,
    user_id: account.userId,
    property_id: property.id,
    group_id: null,
    muted: false,
  }
  await account.outbox.enqueue({
    description: t('labels.writes.preference', { name: property.name }),
    method: 'PUT',
    path: `/properties/${property.id}/preferences`,
    body,
    changes: [
      upsertRecord('property_preferences', defaults, {
        ...(muted !== undefined && { muted }),
        ...(groupName !== undefined && { group_id: groupId }),
      }),
    ],
  })
}
