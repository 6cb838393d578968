import { splitIntoChunks } from '@/lib/arrays'
import type { SqlStore, SqlValue } from '@/platform/types'
import type { RecordOf, TableName } from './records'

/** The limit of the SQLite that Android 7 ships. */
export const MAX_SQL_PARAMETERS = 999

export function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ')
}

export class DatabaseReader {
  constructor(private readonly source: Pick<SqlStore, 'query'>) {}

  query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.source.query<Row>(sql, parameters)
  }

  /** Returns the first column of the first row, or 0, such as the result of `count(*)`. */
  async queryNumber(sql: string, parameters: SqlValue[] = []): Promise<number> {
    const [row = {}] = await this.query<Record<string, number | null>>(sql, parameters)
    return Object.values(row)[0] ?? 0
  }

  /** `clauses` is the SQL after `from <table>`: joins, `where`, `order by` and `limit`. */
  async list<Name extends TableName>(
    table: Name,
    clauses = '',
    parameters: SqlValue[] = [],
  ): Promise<RecordOf<Name>[]> {
    const rows = await this.query<{ record: string }>(
      `select ${table}.record from ${table} ${clauses}`,
      parameters,
    )
    return rows.map((row) => JSON.parse(row.record))
  }

  async listByIds<Name extends TableName>(
    table: Name,
    ids: readonly string[],
  ): Promise<RecordOf<Name>[]> {
    const chunks = await Promise.all(
      splitIntoChunks(ids, MAX_SQL_PARAMETERS).map((chunk) =>
        this.list(table, `where id in (${createPlaceholders(chunk)})`, chunk),
      ),
    )
    return chunks.flat()
  }

  async find<Name extends TableName>(table: Name, id: string): Promise<RecordOf<Name> | null> {
    const [record] = await this.list(table, 'where id = ?', [id])
    return record ?? null
  }
}
