import { expect, test } from 'vitest'
import { createUser } from '../support/clients'
import { getReport } from '../support/inspections'
import { createInventory } from '../support/inventory'
import { createParties, createPendingHandover } from '../support/sharing'
import { setUpTestServer } from '../support/testServer'

// What a client sends that knows the documented fields and none of the app's conventions.
const server = setUpTestServer()

async function createInspection(entries) {
  const { owner, path } = await createInventory(server)
  const body = { template: 'routine', title: 'Visit', entries }
  return { owner, response: await owner.post(`${path}/inspections`, body) }
}

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'accepts a request without a body whose Content-Type is %s',
  async (contentType) => {
    const client = await createUser(server)
    const { status } = await client.post('/auth/logout', undefined, { 'content-type': contentType })
    expect(status).toBe(204)
  },
)

test('creates the rooms that entries name', async () => {
  const { owner, response } = await createInspection([
    { room: 'Kitchen', element: 'Oven' },
    { room: 'Hall', element: 'Door' },
    { room: 'Kitchen', element: 'Sink' },
  ])
  const { rooms, entries } = await getReport(owner, response.body.id)
  const getRoomName = (entry) => rooms.find(({ id }) => id === entry.room_id).name
  expect(rooms).toHaveLength(2)
  expect(entries.map(getRoomName)).toEqual(['Kitchen', 'Hall', 'Kitchen'])
})

test('refuses an entry without a room', async () => {
  const { response } = await createInspection([{ element: 'Oven' }])
  expect(response.status).toBe(400)
})

test('finalises the report exactly as GET returned it', async () => {
  const { owner, response } = await createInspection([{ room: 'Hall', element: 'Door' }])
  const snapshot = JSON.stringify(await getReport(owner, response.body.id))
  const url = `/inspections/${response.body.id}/finalise`
  const { body } = await owner.post(url, { signed_name: 'Robin Hale', snapshot })
  expect(body.status).toBe('final')
})

test("lists an invite in the inbox with its membership's fields", async () => {
  const { invite, recipient } = await createParties(server)
  const { id, property_id, invite_email, role } = (await invite()).body
  const { invites } = (await recipient.get('/inbox')).body
  expect(invites).toMatchObject([{ id, property_id, invite_email, role }])
})

test("lists a handover in the inbox with the handover's fields", async () => {
  const { handover, recipient } = await createPendingHandover(server)
  const { id, property_id, to_email, scope, status } = handover
  const { handovers } = (await recipient.get('/inbox')).body
  expect(handovers).toMatchObject([{ id, property_id, to_email, scope, status }])
})
