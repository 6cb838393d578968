import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import pg from 'pg'

export type Database = NodePgDatabase & { $client: pg.Pool }

/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>

const CONNECTION_TIMEOUT_MS = 10_000

// A dropped connection emits `error`, which would end the process. The pool discards that
// connection, and any query on it rejects by itself.
function ignoreConnectionError(): void {}

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  })
  pool.on('error', ignoreConnectionError)
  pool.on('connect', (client) => client.on('error', ignoreConnectionError))
  try {
    await pool.query('select 1')
  } catch (cause) {
    await pool.end()
    throw new Error('Cannot connect to the PostgreSQL database in DATABASE_URL', { cause })
  }
  return drizzle(pool)
}
