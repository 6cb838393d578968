import type { SqlValue } from '@/platform/types'

export interface ColumnDefinition<Row> {
  type: 'string' | 'number'
  getValue(record: Row): SqlValue
}

/**
 * A synced table stores `id`, `scope_id` and the whole API record as JSON in `record`, so fields
 * that a newer server adds survive. `columns` are derived copies for SQL to filter, sort and sum.
 */
export interface TableDefinition<Row extends { id: string }> {
  getScopeId(record: Row): string
  columns: Record<string, ColumnDefinition<Row>>
  indexes: string[][]
}

export function defineTable<Row extends { id: string }>(
  definition: TableDefinition<Row>,
): TableDefinition<Row> {
  return definition
}

export function textColumn<Row>(getValue: (record: Row) => string | null): ColumnDefinition<Row> {
  return { type: 'string', getValue }
}

export function numberColumn<Row>(getValue: (record: Row) => number | null): ColumnDefinition<Row> {
  return { type: 'number', getValue }
}
