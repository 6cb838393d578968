import { splitIntoChunks } from '@domain/arrays'
import type { SqlStatement, SqlValue } from '@/platform/types'
import { createPlaceholders, MAX_SQL_PARAMETERS } from './reader'
import { syncedTables, type SyncedRecord, type TableName } from './records'

type Row = Record<string, SqlValue>

function toRow(table: TableName, record: SyncedRecord): Row {
  const { getScopeId, columns } = syncedTables[table]
  const row: Row = { id: record.id, scope_id: getScopeId(record), record: JSON.stringify(record) }
  for (const [name, column] of Object.entries(columns)) row[name] = column.getValue(record) ?? null
  return row
}

/** Collects statements, which the database then runs in order in one transaction. */
export class WriteBatch {
  readonly statements: SqlStatement[] = []
  readonly changedTables = new Set<string>()

  execute(table: string, sql: string, parameters: SqlValue[] = []): void {
    this.changedTables.add(table)
    this.statements.push([sql, parameters])
  }

  /** Inserts or replaces rows, which must all have the same columns. */
  putRows(table: string, rows: Row[]): void {
    const columns = Object.keys(rows[0] ?? {})
    if (columns.length === 0) return
    const prefix = `insert or replace into ${table} ("${columns.join('", "')}") values `
    const tuple = `(${createPlaceholders(columns)})`
    for (const chunk of splitIntoChunks(rows, Math.floor(MAX_SQL_PARAMETERS / columns.length))) {
      const values = chunk.flatMap((row) => columns.map((column) => row[column] ?? null))
      this.execute(table, prefix + chunk.map(() => tuple).join(', '), values)
    }
  }

  putRecords(table: TableName, records: SyncedRecord[]): void {
    this.putRows(
      table,
      records.map((record) => toRow(table, record)),
    )
  }

  updateRows(table: string, ids: readonly string[], values: Row): void {
    const assignments = Object.keys(values).map((column) => `"${column}" = ?`)
    for (const chunk of splitIntoChunks(ids, MAX_SQL_PARAMETERS - assignments.length)) {
      const sql = `update ${table} set ${assignments.join(', ')} where id in (${createPlaceholders(chunk)})`
      this.execute(table, sql, [...Object.values(values), ...chunk])
    }
  }

  deleteRows(table: string, ids: readonly string[]): void {
    for (const chunk of splitIntoChunks(ids, MAX_SQL_PARAMETERS)) {
      this.execute(table, `delete from ${table} where id in (${createPlaceholders(chunk)})`, chunk)
    }
  }
}
