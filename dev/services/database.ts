import { randomUUID } from 'node:crypto'
import pg from 'pg'

export function readDatabaseUrl(): string {
  const url = process.env.DATABASE_URL
  if (!url)
    throw new Error(
      'DATABASE_URL is not set. Example: export DATABASE_URL=postgres://user:password@localhost/lintel',
    )
  return url
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href
}

export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}; check DATABASE_URL (${error.message || error.code})`,
    )
  })
  try {
    return (await client.query<Row>(sql, values)).rows
  } finally {
    await client.end()
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl)
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres')
  const rows = await queryDatabase(maintenanceUrl, 'select from pg_database where datname = $1', [
    name,
  ])
  if (rows.length === 0)
    await queryDatabase(
      maintenanceUrl,
      `create database ${pg.escapeIdentifier(name)} template template0`,
    )
}

/** An empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<{
  url: string
  drop(): Promise<unknown>
}> {
  const name = `lintel_test_${randomUUID().replaceAll('-', '')}`
  const url = replaceDatabaseName(readDatabaseUrl(), name)
  await ensureDatabase(url)
  return {
    url,
    drop: () =>
      queryDatabase(replaceDatabaseName(url, 'postgres'), `drop database ${name} with (force)`),
  }
}
