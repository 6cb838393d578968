import { expect, test } from 'vitest'
import { createMember, createUser, pullAll, selectRecords } from './support/clients'
import { createInventory } from './support/inventory'
import { MINUTE_MS, setUpTestServer, START_TIME } from './support/testServer'

const server = setUpTestServer()

async function pullPreferences(client) {
  return selectRecords(await pullAll(client), 'property_preferences')
}

test("combines two devices' first writes into one row with the property's id", async () => {
  const { owner, property, path } = await createInventory(server)
  await Promise.all([
    owner.put(`${path}/preferences`, { muted: true }),
    owner.put(`${path}/preferences`, { group_name: 'Riverside' }),
  ])
  const [group] = (await owner.get('/groups')).body.data
  expect(await pullPreferences(owner)).toMatchObject([
    { id: property.id, muted: true, group_id: group.id },
  ])
})

test("keeps a viewer's preference apart from the owner's", async () => {
  const { owner, property, path } = await createInventory(server)
  const viewer = await createMember(server, property.id, 'viewer')
  await owner.put(`${path}/preferences`, { muted: false })
  await viewer.put(`${path}/preferences`, { muted: true })
  expect(await pullPreferences(owner)).toMatchObject([{ muted: false }])
  expect(await pullPreferences(viewer)).toMatchObject([{ muted: true }])
})

test('refuses a non-member', async () => {
  const { path } = await createInventory(server)
  const client = await createUser(server)
  expect((await client.put(`${path}/preferences`, { muted: true })).status).toBe(404)
})

test("refuses another user's group", async () => {
  const group = (await (await createUser(server)).post('/groups', { name: 'Private' })).body
  const { owner, path } = await createInventory(server)
  expect((await owner.put(`${path}/preferences`, { group_id: group.id })).status).toBe(422)
})

test('refuses an edit older than the stored one', async () => {
  const { owner, path } = await createInventory(server)
  server.clock.advance(MINUTE_MS)
  await owner.put(`${path}/preferences`, { muted: true })
  const { body } = await owner.put(`${path}/preferences`, { muted: false, updated_at: START_TIME })
  expect(body.code).toBe('stale_write')
})

test('ungroups the properties of a deleted group', async () => {
  const { owner, path } = await createInventory(server)
  const { body } = await owner.put(`${path}/preferences`, { group_name: 'Riverside' })
  const { cursors } = await pullAll(owner)
  await owner.delete(`/groups/${body.group_id}`)
  expect(selectRecords(await pullAll(owner, cursors), 'property_preferences')).toMatchObject([
    { group_id: null },
  ])
})
