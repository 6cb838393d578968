import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'

export type Label = Schemas['Label']
export type LabelTable = 'categories' | 'brands' | 'property_groups'

export interface LabelUsage {
  label: Label
  usageCount: number
}

// Each joins `properties`, because a property deleted offline leaves its rows until the pull.
const USAGE_SOURCES: Record<LabelTable, string> = {
  categories: 'items join properties on properties.id = items.scope_id where category_id',
  brands: 'items join properties on properties.id = items.scope_id where brand_id',
  property_groups:
    'property_preferences join properties on properties.id = property_id where group_id',
}

export function listLabels(database: DatabaseReader, table: LabelTable): Promise<Label[]> {
  return database.list(table, 'order by sort_name')
}

/** The server's rule: names match in any letter case, and accents count. */
export function hasName(label: Label, name: string): boolean {
  return label.name.toLowerCase() === name.trim().toLowerCase()
}

export async function findLabelByName(
  database: DatabaseReader,
  table: LabelTable,
  name: string,
): Promise<Label | undefined> {
  return (await listLabels(database, table)).find((label) => hasName(label, name))
}

export async function listLabelUsages(
  database: DatabaseReader,
  table: LabelTable,
): Promise<LabelUsage[]> {
  const rows = await database.query<{ record: string; usageCount: number }>(
    `select record, (select count(*) from ${USAGE_SOURCES[table]} = label.id) as usageCount
     from ${table} as label order by sort_name`,
  )
  return rows.map(({ record, usageCount }) => ({ label: JSON.parse(record), usageCount }))
}

/** A label's rename or delete reaches only the items of properties that the user can edit. */
export async function listEditableItemIds(
  database: DatabaseReader,
  column: 'category_id' | 'brand_id',
  labelId: string,
): Promise<string[]> {
  const editablePropertyIds = new Set(
    (await database.list('properties'))
      .filter(({ permissions }) => permissions.includes('edit_records'))
      .map(({ id }) => id),
  )
  const rows = await database.query<{ id: string; scope_id: string }>(
    `select id, scope_id from items where ${column} = ?`,
    [labelId],
  )
  return rows.filter((row) => editablePropertyIds.has(row.scope_id)).map(({ id }) => id)
}
