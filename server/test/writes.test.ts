import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { IDEMPOTENCY_KEY_RETENTION_DAYS } from '@/modules/writes/cleanUp'
import { createUser, pullAll, uploadPhoto } from './support/clients'
import { getPastTime } from './support/inspections'
import { DAY_MS, setUpTestServer } from './support/testServer'

const server = setUpTestServer()

function createProperty(client, headers) {
  return client.post('/properties', { name: 'Alder House' }, headers)
}

test.each([
  ['keeps', 0, 1],
  ['deletes', 1, 0],
])('%s an idempotency key %i days after its retention', async (_, extraDayCount, keyCount) => {
  const key = randomUUID()
  await createProperty(await createUser(server), { 'idempotency-key': key })
  server.clock.advance((IDEMPOTENCY_KEY_RETENTION_DAYS + extraDayCount) * DAY_MS)
  await server.runDailyJob('delete_expired_idempotency_keys')
  expect(await server.query('select from idempotency_keys where key = $1', [key])).toHaveLength(
    keyCount,
  )
})

test('accepts a write from the current epoch', async () => {
  const client = await createUser(server)
  const { epoch } = await pullAll(client)
  expect((await createProperty(client, { 'lintel-epoch': epoch })).status).toBe(201)
})

test('refuses a write from another epoch', async () => {
  const response = await createProperty(await createUser(server), { 'lintel-epoch': randomUUID() })
  expect(response).toMatchObject({ status: 409, body: { code: 'epoch_changed' } })
})

describe('an offline edit that follows an offline create', () => {
  const CREATE_TIME = getPastTime(60)
  const EDIT_TIME = getPastTime(59)

  async function createOwner() {
    const owner = await createUser(server)
    const property = (await createProperty(owner)).body
    return { owner, property, id: randomUUID(), path: `/properties/${property.id}` }
  }

  test('changes the role of an invite', async () => {
    const { owner, id, path } = await createOwner()
    const invite = { id, invite_email: 'sam@lintel.example', role: 'viewer' }
    await owner.post(`${path}/members`, { ...invite, updated_at: CREATE_TIME })
    const edit = { role: 'editor', updated_at: EDIT_TIME }
    expect((await owner.patch(`${path}/members/${id}`, edit)).status).toBe(200)
  })

  test.each([
    ['items', { name: 'Oven' }],
    ['documents', { title: 'Oven receipt' }],
  ])('changes the %s of a scanned receipt', async (table, fields) => {
    const { owner, property, id, path } = await createOwner()
    const { storage_key } = await uploadPhoto(owner)
    const scan = (await owner.post('/scans', { storage_key })).body
    await owner.post(`/scans/${scan.id}/confirm`, {
      property_id: property.id,
      document: { id, title: 'Receipt' },
      items: [{ id, name: 'Boiler' }],
      updated_at: CREATE_TIME,
    })
    const edit = { ...fields, updated_at: EDIT_TIME }
    expect((await owner.patch(`${path}/${table}/${id}`, edit)).status).toBe(200)
  })
})
