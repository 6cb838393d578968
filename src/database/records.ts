import type { TableDefinition } from './tableDefinition'
import * as tables from './tables'

export type TableName = keyof typeof tables

export type RecordOf<Name extends TableName> =
  (typeof tables)[Name] extends TableDefinition<infer Row> ? Row : never

/** A record of any synced table, for code that does not depend on which. */
export interface SyncedRecord {
  id: string
  updated_at?: string
}

export const syncedTables: Record<TableName, TableDefinition<SyncedRecord>> = tables

export function isTableName(name: string): name is TableName {
  return name in syncedTables
}

export const syncedTableNames = Object.keys(syncedTables).filter(isTableName)
