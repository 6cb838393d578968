import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Logger, runOnce } from 'graphile-worker'
import { afterAll, beforeAll, beforeEach, inject } from 'vitest'
import { buildApp } from '@/app'
import { readConfiguration } from '@/configuration'
import { connectDatabase } from '@/database/connection'
import { createTaskList } from '@/jobs/runner'
import { createMailer } from '@/mail/mailer'
import { createFileStorage } from '@/storage/fileStorage'
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases'
import { createFixedExtractor } from './fixedExtractor'
import { startMailbox } from './mailbox'

export const START_TIME = '2026-06-15T12:00:00.000Z'
export const MINUTE_MS = 60_000
export const DAY_MS = 24 * 60 * MINUTE_MS

function createTestClock() {
  let currentMs = Date.parse(START_TIME)
  return {
    now: () => new Date(currentMs),
    advance: (durationMs) => (currentMs += durationMs),
    reset: () => (currentMs = Date.parse(START_TIME)),
  }
}

/** Builds the app on its own database for one test file. The clock resets before each test. */
export function setUpTestServer(dependencyOverrides = {}) {
  const server = {
    clock: createTestClock(),
    query: async (text, values) => (await server.database.$client.query(text, values)).rows,
    /** The names of the tables, the job queue included, with `text` in any column of any row. */
    async listTablesContaining(text) {
      const tables = await server.query(
        `select format('%I.%I', schemaname, tablename) as name from pg_tables
         where schemaname in ('public', 'graphile_worker')`,
      )
      const selects = tables.map(
        ({ name }) => `select '${name}' as name from ${name} as t where strpos(t::text, $1) > 0`,
      )
      return (await server.query(selects.join(' union '), [text])).map(({ name }) => name)
    },
    /** Runs every queued job, including those that are waiting for a retry. */
    async runQueuedJobs() {
      await server.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
      )
      await runOnce({
        pgPool: server.database.$client,
        taskList: createTaskList(server.dependencies),
        logger: new Logger(() => () => undefined),
        noHandleSignals: true,
      })
    },
    runDailyJob: (name) => createTaskList(server.dependencies)[name](),
  }
  let databaseName, storageDirectory

  beforeAll(async () => {
    databaseName = await createDatabase(inject('templateName'))
    storageDirectory = await mkdtemp(join(tmpdir(), 'lintel-test-'))
    server.mailbox = await startMailbox()
    const configuration = readConfiguration({
      NODE_ENV: 'test',
      DATABASE_URL: getDatabaseUrl(databaseName),
      PUBLIC_URL: 'https://lintel.example',
      SMTP_URL: server.mailbox.url,
      STORAGE_DIRECTORY: storageDirectory,
      LOG_LEVEL: 'error',
    })
    server.database = await connectDatabase(configuration.DATABASE_URL)
    server.dependencies = {
      configuration,
      database: server.database,
      mailer: createMailer(configuration),
      storage: await createFileStorage(storageDirectory),
      extractor: createFixedExtractor(),
      clock: server.clock,
      ...dependencyOverrides,
    }
    server.app = await buildApp(server.dependencies)
  })

  beforeEach(() => {
    server.clock.reset()
  })

  afterAll(async () => {
    await server.app.close()
    await server.mailbox.close()
    await server.database.$client.end()
    await dropDatabase(databaseName)
    await rm(storageDirectory, { recursive: true })
  })

  return server
}
