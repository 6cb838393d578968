import { splitIntoChunks } from '@domain/arrays'
import type { SqlStore, SqlValue } from '@/platform/types'
import type { RecordOf, TableName } from './records'

/** The limit of the SQLite that Android 7 ships. */
export const MAX_SQL_PARAMETERS = 999

/** In characters. Android cannot read a row above 2 MB; three such texts in UTF-8 stay below that. */
export const MAX_INLINE_TEXT_LENGTH = 150_000

interface LongTextQuery<Column extends string> {
  table: string
  /** Columns besides `id` that are always short. */
  columns?: string[]
  /** Columns that are never empty and can have any length. */
  textColumns: Column[]
  clauses?: string
  parameters?: SqlValue[]
}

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

  /** Selects rows of one table, and reads any text above `MAX_INLINE_TEXT_LENGTH` in chunks. */
  async queryLongText<Column extends string, Row = object>({
    table,
    columns = [],
    textColumns,
    clauses = '',
    parameters,
  }: LongTextQuery<Column>): Promise<(Row & Record<'id' | Column, string>)[]> {
    const selections = [
      ...['id', ...columns].map((column) => `${table}.${column} as ${column}`),
      ...textColumns.map(
        (column) =>
          `case when length(${table}.${column}) > ${MAX_INLINE_TEXT_LENGTH} then '' else ${table}.${column} end as ${column}`,
      ),
    ]
    const rows = await this.query<Row & Record<'id' | Column, string>>(
      `select ${selections.join(', ')} from ${table} ${clauses}`,
      parameters,
    )
    for (const row of rows) {
      for (const column of textColumns) {
        if (!row[column])
          Object.assign(row, { [column]: await this.readText(table, column, row.id) })
      }
    }
    // A text is still empty if its row was deleted between the two queries.
    return rows.filter((row) => textColumns.every((column) => row[column]))
  }

  /** `clauses` is the SQL after `from <table>`: joins, `where`, `order by` and `limit`. */
  async list<Name extends TableName>(
    table: Name,
    clauses = '',
    parameters: SqlValue[] = [],
  ): Promise<RecordOf<Name>[]> {
    const rows = await this.queryLongText({ table, textColumns: ['record'], clauses, parameters })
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

  private async readText(table: string, column: string, id: string): Promise<string> {
    const chunks = await this.query<{ text: string }>(
      `with recursive offsets(start) as (
         select 1 union all
         select start + ${MAX_INLINE_TEXT_LENGTH} from offsets
         where start + ${MAX_INLINE_TEXT_LENGTH} <= (select length(${column}) from ${table} where id = ?)
       )
       select substr(${column}, start, ${MAX_INLINE_TEXT_LENGTH}) as text
       from offsets, ${table} where id = ? order by start`,
      [id, id],
    )
    return chunks.map(({ text }) => text).join('')
  }
}
