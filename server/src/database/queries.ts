import { sql, type Column, type SQL, type Table } from 'drizzle-orm'
import pg from 'pg'
import { toIsoInstant } from './columns'
import type { Queryable } from './connection'

/** `column = any($1)`: one bound parameter, whatever the number of ids. */
export function matchesAnyId(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`
}

/**
 * Runs a statement that returns whole rows. It skips Drizzle's row mapping, which takes longer than
 * the query for a long list, so `instant` is the only column type that it converts.
 */
export async function queryRows<Row extends object>(
  database: Queryable,
  statement: SQL,
): Promise<Row[]> {
  const { rows, fields } = await database.execute(statement)
  for (const { name, dataTypeID } of fields) {
    if (dataTypeID !== pg.types.builtins.TIMESTAMPTZ) continue
    for (const row of rows) {
      const timestamp = row[name]
      if (typeof timestamp === 'string') row[name] = toIsoInstant(timestamp)
    }
  }
  // The caller's statement decides the columns.
  return rows as Row[]
}

export function selectRows<Source extends Table>(
  database: Queryable,
  table: Source,
  condition: SQL,
): Promise<Source['$inferSelect'][]> {
  return queryRows(database, sql`select * from ${table} where ${condition}`)
}

/** The row of a statement that always returns one, such as an insert with `returning`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined) throw new Error('Expected 1 row; the statement returned 0')
  return row
}

/** Drizzle wraps the driver's error in `cause`. */
export function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error
  return error instanceof Error ? findDatabaseError(error.cause) : undefined
}
