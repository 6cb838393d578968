import { fileURLToPath } from 'node:url'
import { readDatabaseUrl } from '@/configuration'
import { applyMigrations } from '@/database/migrations'

await applyMigrations(
  readDatabaseUrl(process.env),
  fileURLToPath(new URL('../migrations', import.meta.url)),
)
