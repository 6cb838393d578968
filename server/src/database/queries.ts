import { sql, type Column, type SQL } from 'drizzle-orm'
import pg from 'pg'

/** `column = any($1)`: one bound parameter, whatever the number of ids. */
export function matchesAnyId(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`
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
