import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { migrateDatabase, startApiServer, type ApiServer, type ServerSettings } from './apiServer'
import { createTemporaryDatabase } from './database'
import { findFreePort } from './http'
import { startMailbox } from './mailbox'

export interface TemporaryBackend {
  server: ApiServer
  settings: ServerSettings
  mailboxUrl: string
  stop(): Promise<void>
}

/** The real server on a new database, storage directory and mailbox, which `stop` removes. */
export async function startTemporaryBackend(
  extraSettings: Record<string, string> = {},
): Promise<TemporaryBackend> {
  const database = await createTemporaryDatabase()
  const mailbox = await startMailbox(0)
  const port = await findFreePort()
  const settings: ServerSettings = {
    DATABASE_URL: database.url,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: mailbox.smtpUrl,
    STORAGE_DIRECTORY: await mkdtemp(join(tmpdir(), 'lintel-storage-')),
    ...extraSettings,
  }
  await migrateDatabase(settings)

  const backend: TemporaryBackend = {
    server: await startApiServer(settings),
    settings,
    mailboxUrl: mailbox.url,
    async stop() {
      await backend.server.stop()
      await mailbox.stop()
      await database.drop()
      await rm(settings.STORAGE_DIRECTORY, { recursive: true })
    },
  }
  return backend
}
