import { expect, test } from 'vitest'
import {
  createMember,
  createProperty,
  createUser,
  pullAll,
  selectRecords,
} from '../support/clients'
import { createParties } from '../support/sharing'
import { MINUTE_MS, setUpTestServer, START_TIME } from '../support/testServer'
import { createEmail } from './support'

const server = setUpTestServer()

test('saves the name, currency and digest setting', async () => {
  const client = await createUser(server)
  const fields = { display_name: 'Sam Okafor', default_currency: 'EUR', is_digest_enabled: false }
  await client.patch('/me', fields)
  expect((await client.get('/me')).body).toMatchObject(fields)
})

test('ignores fields that are not editable', async () => {
  const client = await createUser(server, { isVerified: false })
  const { body } = await client.patch('/me', {
    email: createEmail(),
    email_verified_at: START_TIME,
  })
  expect(body).toMatchObject({ email: client.user.email, email_verified_at: null })
})

test('rejects an edit that is older than the stored one', async () => {
  const client = await createUser(server)
  server.clock.advance(MINUTE_MS)
  await client.patch('/me', { display_name: 'Newer' })
  const { body } = await client.patch('/me', { display_name: 'Older', updated_at: START_TIME })
  expect(body.code).toBe('stale_write')
})

test("sends a new name to other members' next pull", async () => {
  const owner = await createUser(server)
  const member = await createMember(server, (await createProperty(owner)).id, 'viewer')
  const { cursors } = await pullAll(owner)
  await member.patch('/me', { display_name: 'Sam Okafor' })
  expect(selectRecords(await pullAll(owner, cursors), 'memberships')).toMatchObject([
    { id: member.membershipId, display_name: 'Sam Okafor' },
  ])
})

test('leaves no copy of a corrected address', async () => {
  const client = await createUser(server, { isVerified: false })
  await createProperty(client)
  await client.put('/me/email', { email: createEmail() })
  expect(await server.listTablesContaining(client.user.email)).toEqual([])
})

test("sends a new name to an invited person's next pull", async () => {
  const { owner, recipient, invite } = await createParties(server)
  await invite()
  const { cursors } = await pullAll(recipient)
  await owner.patch('/me', { display_name: 'Olive Marsh' })
  expect(selectRecords(await pullAll(recipient, cursors), 'offers')).toMatchObject([
    { sender_name: 'Olive Marsh' },
  ])
})
