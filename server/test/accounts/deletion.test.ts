import { existsSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import {
  createClient,
  createMember,
  createProperty,
  createUser,
  uploadPhoto,
} from '../support/clients'
import {
  buildPhotoChange,
  createDraft,
  finaliseDraft,
  getReport,
  sendChanges,
} from '../support/inspections'
import { createParties, getRole } from '../support/sharing'
import { DAY_MS, setUpTestServer, START_TIME } from '../support/testServer'
import { logIn, readLatestMail } from './support'

const server = setUpTestServer()

async function createOwner(fields) {
  const owner = await createUser(server, fields)
  const { storage_key } = await uploadPhoto(owner)
  const property = await createProperty(owner, { cover_key: storage_key })
  return { owner, property }
}

async function runPurge(dayCount = 14) {
  await server.runQueuedJobs()
  server.clock.advance(dayCount * DAY_MS)
  await server.runDailyJob('purge_accounts')
}

async function createDraftWithPhoto(client, propertyId) {
  const draft = await createDraft(client, propertyId)
  const photo = await buildPhotoChange(client, draft.sofa)
  await sendChanges(client, draft.id, [photo])
  return { id: draft.id, storageKey: photo.storage_key }
}

async function createEditor(displayName) {
  const { owner, property } = await createOwner()
  const editor = await createMember(server, property.id, 'editor')
  await editor.patch('/me', { display_name: displayName })
  return { owner, editor, draft: await createDraftWithPhoto(editor, property.id) }
}

function isStored(storageKey) {
  return existsSync(server.dependencies.storage.getPath(storageKey))
}

describe('request', () => {
  test('schedules the deletion in 14 days', async () => {
    const { owner } = await createOwner()
    expect(await owner.post('/me/deletion')).toMatchObject({
      status: 202,
      body: { delete_after: '2026-06-29T12:00:00.000Z' },
    })
  })

  test('revokes every session', async () => {
    const { owner } = await createOwner()
    const otherClient = createClient(server, (await logIn(server, owner.user.email)).body.token)
    await owner.post('/me/deletion')
    expect((await owner.get('/me')).status).toBe(401)
    expect((await otherClient.get('/me')).status).toBe(401)
  })

  test('is confirmed by mail', async () => {
    const { owner } = await createOwner()
    await owner.post('/me/deletion')
    expect((await readLatestMail(server, owner.user.email)).subject).toContain('will be deleted')
  })

  test('is refused with the owned properties that have other active members', async () => {
    const { owner, property } = await createOwner()
    await createMember(server, property.id, 'viewer')
    await createMember(server, (await createProperty(owner)).id, 'viewer', 'removed')
    expect(await owner.post('/me/deletion')).toMatchObject({
      status: 409,
      body: {
        code: 'deletion_blocked',
        blocking_properties: [{ id: property.id, name: 'Alder House', other_member_count: 1 }],
      },
    })
  })

  test.each([
    ['invite', 'invites'],
    ['handOver', 'handovers'],
  ])('cancels a pending %s', async (action, collection) => {
    const parties = await createParties(server)
    await parties[action]()
    await parties.owner.post('/me/deletion')
    const { body } = await parties.recipient.get('/inbox')
    expect(body[collection]).toMatchObject([{ status: 'cancelled' }])
  })

  test('is reported at the next login', async () => {
    const { owner } = await createOwner()
    await owner.post('/me/deletion')
    expect((await logIn(server, owner.user.email)).body.user.deletion_requested_at).toBe(START_TIME)
  })
})

describe('purge', () => {
  test('leaves no row with the id, address or name', async () => {
    const { owner, property } = await createOwner({ display_name: 'Wilhelmina Purged' })
    await owner.post('/me/deletion')
    await runPurge()
    for (const text of [owner.user.id, owner.user.email, 'Wilhelmina', property.id]) {
      expect(await server.listTablesContaining(text)).toEqual([])
    }
  })

  test("leaves no address or name in other people's invites and handovers", async () => {
    const parties = await createParties(server, { display_name: 'Bartholomew Purged' })
    const { owner, recipient, path } = parties
    const fields = { invite_email: recipient.user.email, role: 'editor' }
    await owner.post(`${path}/members`, fields, { 'idempotency-key': 'invite' })
    const [invite] = (await recipient.get('/inbox')).body.invites
    await recipient.post(`/invites/${invite.id}/accept`)
    await parties.handOver({ to_email: 'buyer@lintel.example' })
    await owner.post(`/properties/${(await createProperty(owner)).id}/members`, fields)
    await server.runQueuedJobs()
    expect(await server.listTablesContaining('Bartholomew')).toContain('public.offers')

    await recipient.post('/me/deletion')
    await runPurge()
    expect(await server.listTablesContaining(recipient.user.email)).toEqual([])
    expect(await server.listTablesContaining('Bartholomew')).toEqual([])
  })

  test("keeps the invites of an unverified address's real owner", async () => {
    const { owner, recipient, path, invite } = await createParties(server, { isVerified: false })
    await invite()
    await recipient.post('/me/deletion')
    await runPurge()
    expect((await owner.get(`${path}/members`)).body.data).toContainEqual(
      expect.objectContaining({ invite_email: recipient.user.email, status: 'invited' }),
    )
  })

  test('removes a final report and its photos with their property', async () => {
    const { owner, property } = await createOwner()
    const { id, storageKey } = await createDraftWithPhoto(owner, property.id)
    expect((await finaliseDraft(owner, id)).status).toBe('final')
    await owner.post('/me/deletion')
    await runPurge()
    expect(await server.listTablesContaining(id)).toEqual([])
    expect(isStored(storageKey)).toBe(false)
  })

  test("keeps a draft in another owner's property, without the name", async () => {
    const { owner, editor, draft } = await createEditor('Cornelius Purged')
    await editor.post('/me/deletion')
    await runPurge()
    expect(await server.listTablesContaining('Cornelius')).toEqual([])
    expect((await getReport(owner, draft.id)).photos).toHaveLength(1)
  })

  test("only unlinks the account from a signed report in another owner's property", async () => {
    const { owner, editor, draft } = await createEditor('Signing Inspector')
    await finaliseDraft(editor, draft.id)
    const report = await getReport(owner, draft.id)
    await editor.post('/me/deletion')
    await runPurge()
    expect((await logIn(server, editor.user.email)).status).toBe(401)
    expect(await getReport(owner, draft.id)).toEqual({
      ...report,
      created_by: null,
      finalised_by: null,
    })
  })

  test('removes attached and unattached files', async () => {
    const { owner, property } = await createOwner()
    const storageKeys = [property.cover_key, (await uploadPhoto(owner)).storage_key]
    await owner.post('/me/deletion')
    await runPurge()
    expect(storageKeys.filter(isStored)).toEqual([])
  })

  test("keeps a file that another owner's property refers to", async () => {
    const { owner, property } = await createOwner()
    const manager = await createMember(server, property.id, 'manager')
    const { storage_key } = await uploadPhoto(manager)
    await manager.patch(`/properties/${property.id}`, { cover_key: storage_key })
    await manager.post('/me/deletion')
    await runPurge()
    expect(await server.listTablesContaining(manager.user.id)).toEqual([])
    expect((await owner.get(`/files/${storage_key}`)).status).toBe(200)
  })

  test('keeps the account for the first 13 days', async () => {
    const { owner } = await createOwner()
    await owner.post('/me/deletion')
    await runPurge(13)
    expect((await logIn(server, owner.user.email)).status).toBe(200)
  })

  test('keeps an account whose request was cancelled', async () => {
    const { owner } = await createOwner()
    await owner.post('/me/deletion')
    const client = createClient(server, (await logIn(server, owner.user.email)).body.token)
    await client.delete('/me/deletion')
    await runPurge()
    expect((await client.get('/properties')).body.data).toHaveLength(1)
  })

  describe('of an owner whose property gained members after the request', () => {
    async function purgeOwner() {
      const { owner, property } = await createOwner()
      await owner.post('/me/deletion')
      const viewer = await createMember(server, property.id, 'viewer')
      const editor = await createMember(server, property.id, 'editor')
      await runPurge()
      return { owner, property, viewer, editor }
    }

    test('still removes the account', async () => {
      const { owner } = await purgeOwner()
      expect(await server.listTablesContaining(owner.user.id)).toEqual([])
    })

    test('makes the highest-ranked member the owner, and keeps the others', async () => {
      const { property, viewer, editor } = await purgeOwner()
      expect(await getRole(editor, property.id)).toBe('owner')
      expect(await getRole(viewer, property.id)).toBe('viewer')
    })

    test("keeps the property's files", async () => {
      const { property } = await purgeOwner()
      expect(isStored(property.cover_key)).toBe(true)
    })

    test('tells the new owner', async () => {
      const { editor } = await purgeOwner()
      const { subject } = await readLatestMail(server, editor.user.email)
      expect(subject).toBe('You are now the owner of Alder House')
    })
  })
})
