import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createClient, createMember, createProperty, createUser } from './support/clients'
import { MINUTE_MS, setUpTestServer, START_TIME } from './support/testServer'

const server = setUpTestServer()

async function createOwnedProperty(fields) {
  const owner = await createUser(server)
  const property = await createProperty(owner, fields)
  return { owner, property, path: `/properties/${property.id}` }
}

test('makes the creator the owner', async () => {
  const { owner, property } = await createOwnedProperty()
  expect(property).toMatchObject({ owner_id: owner.user.id, role: 'owner' })
})

test('requires a session', async () => {
  expect((await createClient(server).get('/properties')).status).toBe(401)
})

test('names the invalid field', async () => {
  const owner = await createUser(server)
  const { body } = await owner.post('/properties', { name: '  ' })
  expect(body).toMatchObject({
    code: 'validation_failed',
    field_errors: { name: expect.any(String) },
  })
})

test('rejects a NUL character', async () => {
  const owner = await createUser(server)
  expect((await owner.post('/properties', { name: 'Flat\0A' })).status).toBe(400)
})

test('ignores a field that is not editable', async () => {
  const { owner, path } = await createOwnedProperty()
  await owner.patch(path, { owner_id: (await createUser(server)).user.id })
  expect((await owner.get(path)).body.owner_id).toBe(owner.user.id)
})

test('creates one property when a create is repeated', async () => {
  const { owner, property } = await createOwnedProperty()
  await owner.post('/properties', { id: property.id, name: property.name })
  expect((await owner.get('/properties')).body.data).toHaveLength(1)
})

test("refuses the id of another user's property", async () => {
  const { property } = await createOwnedProperty()
  const otherUser = await createUser(server)
  expect((await otherUser.post('/properties', { id: property.id, name: 'Copy' })).status).toBe(409)
})

test('pages the list by cursor', async () => {
  const { owner } = await createOwnedProperty()
  await createProperty(owner)
  const firstPage = (await owner.get('/properties?limit=1')).body
  const lastPage = (await owner.get(`/properties?limit=1&cursor=${firstPage.next_cursor}`)).body
  expect(lastPage.next_cursor).toBeNull()
  expect(lastPage.data[0].id).not.toBe(firstPage.data[0].id)
})

test('answers 404 to a non-member', async () => {
  const { path } = await createOwnedProperty()
  expect((await (await createUser(server)).get(path)).status).toBe(404)
})

test('answers 403 to a manager who deletes the property', async () => {
  const { property, path } = await createOwnedProperty()
  const manager = await createMember(server, property.id, 'manager')
  expect((await manager.delete(path)).status).toBe(403)
})

test('refuses an edit older than the stored one', async () => {
  const { owner, path } = await createOwnedProperty()
  const { body } = await owner.patch(path, { name: 'Old', updated_at: '2026-06-15T11:59:00Z' })
  expect(body.code).toBe('stale_write')
})

test("clamps a future edit time to the server's clock", async () => {
  const { owner, path } = await createOwnedProperty()
  const { body } = await owner.patch(path, { name: 'New', updated_at: '2031-01-01T00:00:00Z' })
  expect(body.updated_at).toBe(START_TIME)
})

test('keeps a newer edit when an earlier request is retried', async () => {
  const { owner, path } = await createOwnedProperty()
  const headers = { 'idempotency-key': randomUUID() }
  await owner.patch(path, { name: 'First' }, headers)
  server.clock.advance(MINUTE_MS)
  await owner.patch(path, { name: 'Second' })
  await owner.patch(path, { name: 'First' }, headers)
  expect((await owner.get(path)).body.name).toBe('Second')
})

test('answers a retried delete with success', async () => {
  const { owner, path } = await createOwnedProperty()
  const headers = { 'idempotency-key': randomUUID() }
  await owner.delete(path, headers)
  expect((await owner.delete(path, headers)).status).toBe(204)
})
