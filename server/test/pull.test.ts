import { gunzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { syncSources } from '@/modules/sync/sources'
import { PULL_PAGE_SIZE } from '@/modules/sync/service'
import { createMember, createProperty, createUser, pullAll, selectRecords } from './support/clients'
import { createInventory } from './support/inventory'
import { setUpTestServer } from './support/testServer'

const server = setUpTestServer()

async function createSyncedMember() {
  const owner = await createUser(server)
  const property = await createProperty(owner)
  const member = await createMember(server, property.id, 'editor')
  return { owner, property, member, cursors: (await pullAll(member)).cursors }
}

function insertInvites(propertyId, rowCount) {
  return server.query(
    `insert into memberships (id, property_id, invite_email, role, status, created_at, updated_at)
     select gen_random_uuid(), $1, n || '@lintel.example', 'viewer', 'invited', now(), now()
     from generate_series(1, $2) as n`,
    [propertyId, rowCount],
  )
}

test('has a source for exactly the tracked tables', async () => {
  const rows = await server.query(
    "select tgrelid::regclass::text as name from pg_trigger where tgname = 'record_insert'",
  )
  expect(rows.map(({ name }) => name).sort()).toEqual(Object.keys(syncSources).sort())
})

test('compresses a page for a client that accepts gzip', async () => {
  const { member } = await createSyncedMember()
  const { bytes } = await member.post('/sync/pull', { cursors: {} }, { 'accept-encoding': 'gzip' })
  expect(JSON.parse(gunzipSync(bytes))).toEqual(await pullAll(member))
})

test('returns nothing when the cursors are current', async () => {
  const { member, cursors } = await createSyncedMember()
  expect((await pullAll(member, cursors)).changes).toEqual([])
})

test("returns another member's edit", async () => {
  const { owner, property, member, cursors } = await createSyncedMember()
  await owner.patch(`/properties/${property.id}`, { name: 'Renamed' })
  expect(selectRecords(await pullAll(member, cursors), 'properties')).toMatchObject([
    { name: 'Renamed' },
  ])
})

test('returns new permissions after a role change', async () => {
  const { member, cursors } = await createSyncedMember()
  await server.query("update memberships set role = 'viewer' where id = $1", [member.membershipId])
  const [property] = selectRecords(await pullAll(member, cursors), 'properties')
  expect(property.permissions).toEqual(['read'])
})

test('returns a deleted record as null', async () => {
  const { owner, member } = await createSyncedMember()
  const { cursors } = await pullAll(owner)
  await server.query('delete from memberships where id = $1', [member.membershipId])
  expect(selectRecords(await pullAll(owner, cursors), 'memberships')).toEqual([null])
})

test('omits the cursor of a deleted property', async () => {
  const { owner, property, member, cursors } = await createSyncedMember()
  await owner.delete(`/properties/${property.id}`)
  expect((await pullAll(member, cursors)).cursors).not.toHaveProperty(property.id)
})

test('returns nothing for the cursor of a property that the user cannot access', async () => {
  const { property } = await createSyncedMember()
  const { changes } = await pullAll(await createUser(server), { [property.id]: 0 })
  expect(JSON.stringify(changes)).not.toContain(property.id)
})

test('returns every record once across pages', async () => {
  const { property, member, cursors } = await createSyncedMember()
  await insertInvites(property.id, PULL_PAGE_SIZE + 5)
  expect(selectRecords(await pullAll(member, cursors), 'memberships')).toHaveLength(
    PULL_PAGE_SIZE + 5,
  )
})

test('returns every property in the first page', async () => {
  const owner = await createUser(server)
  await insertInvites((await createProperty(owner)).id, PULL_PAGE_SIZE)
  await insertInvites((await createProperty(owner)).id, PULL_PAGE_SIZE)
  const { body } = await owner.post('/sync/pull', { cursors: {} })
  expect(selectRecords(body, 'properties')).toHaveLength(2)
})

test('ignores cursors from another epoch', async () => {
  const { member, cursors } = await createSyncedMember()
  const { body } = await member.post('/sync/pull', { cursors, epoch: member.user.id })
  expect(selectRecords(body, 'properties')).toHaveLength(1)
})

test('never returns the password hash', async () => {
  expect(JSON.stringify(await pullAll(await createUser(server)))).not.toContain('argon2')
})

test('pulls a deleted id as deleted after another account has reused it', async () => {
  const [first, second] = [await createInventory(server), await createInventory(server)]
  const { id } = await first.createItem()
  await first.owner.delete(`${first.path}/items/${id}`)
  await second.createItem({ id, name: 'Safe' })
  expect(selectRecords(await pullAll(first.owner), 'items')).toEqual([null])
})
