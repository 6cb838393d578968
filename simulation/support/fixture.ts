import assert from 'node:assert/strict'
import { after, before } from 'node:test'
import { setTimeout } from 'node:timers/promises'
import pg from 'pg'
import { listWrites } from '@/sync/outboxRows'
import { startApiServer } from '../../dev/services/apiServer'
import { startTemporaryBackend } from '../../dev/services/temporaryBackend'
import { Device } from './device'
import { assertEqualsServer } from './serverState'
import { insertUser } from './users'

const POLL_INTERVAL_MS = 25
const POLL_TIMEOUT_MS = 120_000

/** Resolves to the first truthy result of `getResult`. */
export async function waitUntil(getResult) {
  const deadline = Date.now() + POLL_TIMEOUT_MS
  for (;;) {
    const result = await getResult()
    if (result) return result
    assert.ok(Date.now() < deadline, `Timed out waiting for ${getResult}`)
    await setTimeout(POLL_INTERVAL_MS)
  }
}

export async function listStatuses(device) {
  return (await listWrites(device.account.database)).map(({ status }) => status)
}

/** Syncs, and asserts that nothing is left to send and that the device equals the server. */
export async function assertConverges(device) {
  await device.synchronise()
  assert.ifError(device.unexpectedErrors[0])
  const writes = await listWrites(device.account.database)
  assert.deepEqual(
    writes.map(({ path, status, error_code }) => `${path} ${status} ${error_code}`),
    [],
  )
  await assertEqualsServer(device)
}

/** Runs the real server for one test file. */
export function setUpBackend(extraSettings = {}) {
  const fixture = {
    query: async (sql, values) => (await fixture.pool.query(sql, values)).rows,
    async openDevice(user) {
      return Device.open(fixture.backend.server.url, user ?? (await insertUser(fixture.pool)))
    },
    async listMails(address) {
      const messages = await (await fetch(`${fixture.backend.mailboxUrl}/messages`)).json()
      return messages.filter(({ to }) => to === address)
    },
    async startServer(settings = {}) {
      fixture.backend.server = await startApiServer({ ...fixture.backend.settings, ...settings })
    },
    /** Takes a lock with `sql` and resolves to the function that releases it. */
    async holdLock(sql, values) {
      const client = await fixture.pool.connect()
      await client.query('begin')
      await client.query(sql, values)
      return () => client.query('rollback').finally(() => client.release())
    },
    waitUntilBlocked: () =>
      waitUntil(async () => {
        const sql = `select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`
        return (await fixture.query(sql)).length > 0
      }),
  }

  before(async () => {
    fixture.backend = await startTemporaryBackend(extraSettings)
    fixture.pool = new pg.Pool({ connectionString: fixture.backend.settings.DATABASE_URL })
  })
  after(async () => {
    await fixture.pool.end()
    await fixture.backend.stop()
  })
  return fixture
}
