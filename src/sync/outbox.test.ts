import { buildProperty, openTestAccount, stubServer } from '@test/testAccount'
import { JPEG_BYTES } from '@test/testPlatform'
import { createId } from '@/lib/ids'
import { createProperty, deleteProperty, updateProperty } from '../features/properties/mutations'
import { listWrites } from './outboxRows'

const NEW_FIELDS = { name: 'Flat A', type: 'flat', address: null, notes: null, cover_key: null }
const EPOCH = createId()

/** An account that has pulled one property. `server` holds the next answers. */
async function openSyncedAccount() {
  const property = buildProperty()
  const context = await openTestAccount()
  const server = {
    changes: [{ table: 'properties', id: property.id, record: property }],
    cursors: { [property.id]: 1 },
    answerWrite: () => ({}),
  }
  const requests = stubServer(context.account.api, (request) =>
    request.path === '/sync/pull'
      ? {
          body: {
            changes: server.changes.splice(0),
            cursors: server.cursors,
            has_more: false,
            epoch: EPOCH,
          },
        }
      : server.answerWrite(request),
  )
  await context.account.sync.synchronise()
  return {
    ...context,
    property,
    server,
    listSentWrites: () => requests.filter(({ path }) => path !== '/sync/pull'),
    readProperty: (id = property.id) => context.account.database.find('properties', id),
  }
}

function answerWithError(status, code) {
  return () => ({ status, body: { code, message: code } })
}

async function synchroniseTimes(account, runCount) {
  for (let index = 0; index < runCount; index++) {
    account.sync.resetBackoff()
    await account.sync.synchronise()
  }
}

async function savePhoto({ account, platform }) {
  const uri = await platform.fileSystem.writeTemporary(JPEG_BYTES, 'photo.jpg')
  return (await account.files.save(uri)).storageKey
}

test('shows an edit before it is sent', async () => {
  const { account, property, readProperty } = await openSyncedAccount()
  await updateProperty(account, property, { name: 'Birch House' })
  expect((await readProperty()).name).toBe('Birch House')
})

test('merges edits that were never attempted', async () => {
  const { account, property, listSentWrites } = await openSyncedAccount()
  await updateProperty(account, property, { name: 'Birch House' })
  await updateProperty(account, property, { notes: 'Gate code 12' })
  await account.sync.synchronise()
  expect(listSentWrites()).toMatchObject([{ body: { name: 'Birch House', notes: 'Gate code 12' } }])
})

test('does not merge into a write that was attempted', async () => {
  const { account, property, server } = await openSyncedAccount()
  server.answerWrite = () => undefined
  await updateProperty(account, property, { name: 'Birch House' })
  await account.sync.synchronise()
  await updateProperty(account, property, { notes: 'Gate code 12' })
  expect(await listWrites(account.database)).toHaveLength(2)
})

test('repeats a write with the same idempotency key', async () => {
  const { account, property, server, listSentWrites } = await openSyncedAccount()
  server.answerWrite = () => undefined
  await updateProperty(account, property, { name: 'Birch House' })
  await synchroniseTimes(account, 2)
  const [firstKey, secondKey] = listSentWrites().map(({ headers }) => headers['Idempotency-Key'])
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey])
})

test('dates an edit after the version that it changes', async () => {
  const property = buildProperty({ updated_at: '2099-01-01T00:00:00.000Z' })
  const { account } = await openTestAccount({ properties: [property] })
  await updateProperty(account, property, { name: 'Birch House' })
  expect((await listWrites(account.database))[0].edit_time).toBe('2099-01-01T00:00:00.001Z')
})

test('keeps an unsent edit on top of a pulled record', async () => {
  const { account, property, server, readProperty } = await openSyncedAccount()
  server.answerWrite = answerWithError(503, 'unavailable')
  await updateProperty(account, property, { name: 'Birch House' })
  server.changes = [
    { table: 'properties', id: property.id, record: { ...property, notes: 'Remote' } },
  ]
  await account.sync.synchronise()
  expect(await readProperty()).toMatchObject({ name: 'Birch House', notes: 'Remote' })
})

test("replaces a sent edit with the server's version", async () => {
  const { account, property, server, readProperty } = await openSyncedAccount()
  await updateProperty(account, property, { name: 'Birch House' })
  const record = { ...property, name: 'Cedar House' }
  server.changes = [{ table: 'properties', id: property.id, record }]
  await account.sync.synchronise()
  expect(await readProperty()).toEqual(record)
})

test('undoes a refused edit', async () => {
  const { account, property, server, readProperty } = await openSyncedAccount()
  server.answerWrite = answerWithError(403, 'forbidden')
  await updateProperty(account, property, { name: 'Birch House' })
  await account.sync.synchronise()
  expect(await readProperty()).toEqual(property)
})

test('keeps the values of a refused edit', async () => {
  const { account, property, server } = await openSyncedAccount()
  server.answerWrite = answerWithError(403, 'forbidden')
  await updateProperty(account, property, { name: 'Birch House' })
  await account.sync.synchronise()
  expect(await listWrites(account.database)).toMatchObject([
    { status: 'refused', error_code: 'forbidden', body: { name: 'Birch House' } },
  ])
})

test('holds the writes that depend on a refused create', async () => {
  const { account, server, readProperty, listSentWrites } = await openSyncedAccount()
  server.answerWrite = answerWithError(409, 'conflict')
  const id = await createProperty(account, NEW_FIELDS)
  await updateProperty(account, await readProperty(id), { name: 'Flat B' })
  await synchroniseTimes(account, 2)
  expect(listSentWrites().map(({ method }) => method)).toEqual(['POST'])
})

test('shows a refused edit again after "apply again"', async () => {
  const { account, property, server, readProperty } = await openSyncedAccount()
  server.answerWrite = answerWithError(409, 'stale_write')
  await updateProperty(account, property, { name: 'Birch House' })
  await account.sync.synchronise()
  await account.outbox.applyAgain((await listWrites(account.database))[0].id)
  expect((await readProperty()).name).toBe('Birch House')
})

test('sets a write aside after five server errors', async () => {
  const { account, property, server, listSentWrites } = await openSyncedAccount()
  server.answerWrite = answerWithError(500, 'internal_error')
  await updateProperty(account, property, { name: 'Birch House' })
  await synchroniseTimes(account, 7)
  expect(listSentWrites()).toHaveLength(5)
})

test('keeps a write pending when a Wi-Fi sign-in page answers 200', async () => {
  const { account, property, server } = await openSyncedAccount()
  server.answerWrite = () => ({ status: 200, body: '<html>Sign in</html>', headers: {} })
  await updateProperty(account, property, { name: 'Birch House' })
  await account.sync.synchronise()
  expect(await listWrites(account.database)).toMatchObject([{ status: 'pending' }])
})

test('treats the delete of a deleted record as done', async () => {
  const { account, property, server } = await openSyncedAccount()
  server.answerWrite = answerWithError(404, 'not_found')
  await deleteProperty(account, property)
  await account.sync.synchronise()
  expect(await listWrites(account.database)).toEqual([])
})

test('sends a later write while an earlier one waits for its upload', async () => {
  const context = await openSyncedAccount()
  await createProperty(context.account, { ...NEW_FIELDS, cover_key: await savePhoto(context) })
  await updateProperty(context.account, context.property, { name: 'Birch House' })
  await context.account.sync.synchronise()
  expect(context.listSentWrites().map(({ method }) => method)).toEqual(['PATCH'])
})

test('purges a property whose cursor is missing from the pull', async () => {
  const { account, server, readProperty } = await openSyncedAccount()
  server.cursors = {}
  await account.sync.synchronise()
  expect(await readProperty()).toBeNull()
})

test('does not purge a property that has not been sent', async () => {
  const { account, server, readProperty } = await openSyncedAccount()
  server.answerWrite = answerWithError(503, 'unavailable')
  const id = await createProperty(account, NEW_FIELDS)
  await account.sync.synchronise()
  expect(await readProperty(id)).toMatchObject(NEW_FIELDS)
})

test('keeps the outbox when the session expires', async () => {
  const { account, property, server, sessionManager, user } = await openSyncedAccount()
  server.answerWrite = answerWithError(401, 'unauthenticated')
  await updateProperty(account, property, { name: 'Birch House' })
  await account.sync.synchronise()
  expect(sessionManager.state.getState().account).toBeNull()
  await sessionManager.signIn({ token: 'new-token', user })
  expect(await listWrites(sessionManager.state.getState().account.database)).toHaveLength(1)
})

describe('discardUnattemptedCreate', () => {
  async function queueProperty() {
    const context = await openSyncedAccount()
    return { ...context, id: await createProperty(context.account, NEW_FIELDS) }
  }

  test('sends nothing for a create that no request has carried', async () => {
    const { account, id, listSentWrites, readProperty } = await queueProperty()
    expect(await account.outbox.discardUnattemptedCreate(id)).toBe(true)
    await account.sync.synchronise()
    expect(listSentWrites()).toEqual([])
    expect(await readProperty(id)).toBeNull()
  })

  test('keeps a create whose response was lost', async () => {
    const { account, id, server } = await queueProperty()
    server.answerWrite = () => undefined
    await account.sync.synchronise()
    expect(await account.outbox.discardUnattemptedCreate(id)).toBe(false)
    expect(await listWrites(account.database)).toHaveLength(1)
  })
})
