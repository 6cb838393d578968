import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Logger, runMigrations } from 'graphile-worker'
import { connectDatabase } from './connection'

export async function applyMigrations(databaseUrl: string, directory: string): Promise<void> {
  const database = await connectDatabase(databaseUrl)
  try {
    await runMigrations({ pgPool: database.$client, logger: new Logger(() => () => undefined) })
    await migrate(database, { migrationsFolder: directory })
  } finally {
    await database.$client.end()
  }
}
