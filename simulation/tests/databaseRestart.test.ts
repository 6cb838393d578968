import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'
import { assertConverges, listStatuses, setUpBackend, waitUntil } from '../support/fixture'
import { addItem, offerProperty, openOwner } from '../support/scenarios'
import { createDatabaseProxy } from '../support/tcpProxy'

const fixture = setUpBackend({ LOG_LEVEL: 'silent' })

describe('a restart of PostgreSQL', () => {
  let proxy
  before(async () => {
    proxy = await createDatabaseProxy(fixture.backend.settings.DATABASE_URL)
    await proxy.start()
    await fixture.backend.server.stop()
    await fixture.startServer({ DATABASE_URL: proxy.url })
  })
  after(async () => {
    await fixture.backend.server.stop()
    await proxy.stop()
  })

  test('applies a write once when it cuts its transaction', async () => {
    const { device, property } = await openOwner(fixture)
    await addItem(device, property)
    const releaseLock = await fixture.holdLock('select from scopes where id = $1 for update', [
      property.id,
    ])
    const run = device.synchronise()
    await fixture.waitUntilBlocked()
    await proxy.stop()
    await run
    await releaseLock()
    await proxy.start()

    await assertConverges(device)
    assert.equal((await device.account.database.list('items')).length, 1)
  })

  test('sets no write aside, however long it takes', async () => {
    const { device, property } = await openOwner(fixture)
    await addItem(device, property)
    await proxy.stop()
    for (let index = 0; index < 6; index++) await device.synchronise()
    await proxy.start()

    assert.equal(device.account.sync.status.getState().errorCode, 'unavailable')
    assert.deepEqual(await listStatuses(device), ['pending'])
  })

  test('leaves the job runner working', async () => {
    const { device, property } = await openOwner(fixture)
    const recipient = await fixture.openDevice()
    await proxy.stop()
    await device.synchronise()
    await proxy.start()

    await offerProperty(device, property, recipient)
    await assertConverges(device)
    await waitUntil(async () => (await fixture.listMails(recipient.user.email)).length > 0)
  })
})
