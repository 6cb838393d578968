import { get, set } from 'idb-keyval'
import initSqlJs from 'sql.js'
import { schema } from '@/database/schema'
import { coalesceCalls } from '@/lib/coalesce'
import type { SqlStore, SqlValue } from '@/platform/types'
import { assertFreeSpace } from './device'

const SCHEMA_SQL = Object.values(schema.tables)
  .map(({ name, columnArray, unsafeSql = (sql) => sql }) =>
    unsafeSql(
      `create table "${name}" (id primary key, ${columnArray.map((column) => `"${column.name}"`)});`,
    ),
  )
  .join('')

/** SQLite in WebAssembly, so that the preview runs the phone's SQL. It is saved to IndexedDB. */
export async function openSqlStore(name: string, hostUrl: string): Promise<SqlStore> {
  const { Database } = await initSqlJs({
    locateFile: (fileName) => `${hostUrl}/preview/sql/${fileName}`,
  })
  const saved = await get<{ schemaSql: string; bytes: Uint8Array }>(name)
  const isCurrent = saved?.schemaSql === SCHEMA_SQL
  const database = new Database(isCurrent ? saved.bytes : undefined)
  if (!isCurrent) database.exec(SCHEMA_SQL)
  const saveDatabase = coalesceCalls(() =>
    set(name, { schemaSql: SCHEMA_SQL, bytes: database.export() }),
  )

  return {
    async query<Row>(sql: string, parameters: SqlValue[]) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters)
      return values.map(
        (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
      )
    },
    async execute(statements) {
      assertFreeSpace()
      database.run('begin')
      try {
        for (const [sql, parameters] of statements) database.run(sql, parameters)
        database.run('commit')
      } catch (error) {
        database.run('rollback')
        throw error
      }
      await saveDatabase()
    },
  }
}
