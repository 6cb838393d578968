import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { deliverPendingOffers } from '@/modules/inbox/offers'
import { createMember, createUser, pullAll, selectRecords } from './support/clients'
import { createParties, createPendingHandover, getRole, listMails } from './support/sharing'
import { setUpTestServer } from './support/testServer'

const server = setUpTestServer()

async function listOwnerIds(propertyId) {
  const rows = await server.query(
    `select user_id from memberships where property_id = $1 and role = 'owner' and status = 'active'`,
    [propertyId],
  )
  return rows.map((row) => row.user_id)
}

describe('starting a handover', () => {
  test("syncs a preview to the recipient's phone", async () => {
    const { recipient, createItem, createDocument, handOver } = await createParties(server)
    await createItem()
    await createDocument()
    await handOver({ message: 'Enjoy the house' })
    expect(selectRecords(await pullAll(recipient), 'offers')).toMatchObject([
      {
        message: 'Enjoy the house',
        preview: { scope: 'all', items: [{ name: 'Boiler' }], documents: [{ title: 'Receipt' }] },
      },
    ])
  })

  test('mails the recipient', async () => {
    const { recipient } = await createPendingHandover(server)
    expect(await listMails(server, recipient)).toMatchObject([
      { subject: 'Robin Hale is handing over Alder House' },
    ])
  })

  test("keeps the handover out of other members' pulls", async () => {
    const { property, recipient } = await createPendingHandover(server)
    const manager = await createMember(server, property.id, 'manager')
    expect(JSON.stringify(await pullAll(manager))).not.toContain(recipient.user.email)
  })

  test('is refused for a manager', async () => {
    const { property, handOver } = await createParties(server)
    expect((await handOver({}, await createMember(server, property.id, 'manager'))).status).toBe(
      403,
    )
  })

  test("refuses the sender's own address", async () => {
    const { owner, handOver } = await createParties(server)
    expect((await handOver({ to_email: owner.user.email.toUpperCase() })).body.code).toBe(
      'own_address',
    )
  })

  test('refuses a second pending handover', async () => {
    const { handOver } = await createPendingHandover(server)
    expect((await handOver()).body.code).toBe('handover_pending')
  })

  test('has a constraint against a second pending handover', async () => {
    const { owner, handover, handoverPath, handOver } = await createPendingHandover(server)
    await owner.post(`${handoverPath}/cancel`)
    await handOver()
    await expect(
      server.query(`update handovers set status = 'pending' where id = $1`, [handover.id]),
    ).rejects.toMatchObject({ constraint: 'handovers_one_pending' })
  })

  test('returns the existing handover when it is repeated', async () => {
    const { handover, handOver } = await createPendingHandover(server)
    expect((await handOver({ id: handover.id })).body).toEqual(handover)
  })

  test('refuses ids with scope all', async () => {
    const { createItem, handOver } = await createParties(server)
    expect((await handOver({ item_ids: [(await createItem()).id] })).status).toBe(400)
  })
})

describe('an unverified account with the address', () => {
  test('sees nothing', async () => {
    const { recipient, handoverPath, invite } = await createPendingHandover(server, {
      isVerified: false,
    })
    await invite()
    expect((await recipient.get('/inbox')).body).toEqual({ invites: [], handovers: [] })
    expect(selectRecords(await pullAll(recipient), 'offers')).toEqual([])
    expect((await recipient.get(handoverPath)).status).toBe(404)
    expect((await recipient.get(`${handoverPath}/preview`)).status).toBe(404)
  })

  test.each(['accept', 'decline'])('cannot %s', async (action) => {
    const { recipient, handoverPath } = await createPendingHandover(server, { isVerified: false })
    expect((await recipient.post(`${handoverPath}/${action}`)).status).toBe(404)
  })

  test('pulls the handover once the address is verified', async () => {
    const { recipient, handover } = await createPendingHandover(server, { isVerified: false })
    const { cursors } = await pullAll(recipient)
    await deliverPendingOffers(server.database, recipient.user)
    expect(selectRecords(await pullAll(recipient, cursors), 'offers')).toMatchObject([
      { id: handover.id },
    ])
  })
})

describe('accepting the whole property', () => {
  test('makes the recipient the owner and the sender a viewer', async () => {
    const { owner, recipient, property, path, accept } = await createPendingHandover(server)
    expect((await accept()).body).toEqual({ property_id: property.id })
    expect((await recipient.get(path)).body).toMatchObject({
      role: 'owner',
      owner_id: recipient.user.id,
    })
    expect(await getRole(owner, property.id)).toBe('viewer')
  })

  test('promotes a recipient who is already a member', async () => {
    const { property, handOver } = await createParties(server)
    const editor = await createMember(server, property.id, 'editor')
    const { id } = (await handOver({ to_email: editor.user.email })).body
    await editor.post(`/handovers/${id}/accept`)
    expect(await getRole(editor, property.id)).toBe('owner')
  })

  test('removes the members whom the recipient does not keep', async () => {
    const { property, accept } = await createPendingHandover(server)
    const keptMember = await createMember(server, property.id, 'manager')
    const otherMember = await createMember(server, property.id, 'editor')
    await accept({ keep_member_ids: [keptMember.membershipId] })
    expect(await getRole(keptMember, property.id)).toBe('manager')
    expect(await getRole(otherMember, property.id)).toBeUndefined()
  })

  test('refuses to keep a membership of another property', async () => {
    const { accept } = await createPendingHandover(server)
    expect((await accept({ keep_member_ids: [randomUUID()] })).body.code).toBe('invalid_reference')
  })

  test('revokes pending invites', async () => {
    const { invite, accept } = await createPendingHandover(server)
    const invitee = await createUser(server)
    const { id } = (await invite({ invite_email: invitee.user.email })).body
    await accept()
    expect((await invitee.post(`/invites/${id}/accept`)).body.code).toBe('offer_closed')
  })

  test("matches categories by name into the recipient's list", async () => {
    const { recipient, path, createItem, accept } = await createPendingHandover(server)
    const category = (await recipient.post('/categories', { name: 'Plant room' })).body
    const item = await createItem({ category_name: 'PLANT ROOM' })
    await accept()
    expect((await recipient.get(`${path}/items/${item.id}`)).body).toMatchObject({
      category_id: category.id,
      category_name: 'Plant room',
    })
  })

  test('lets the sender leave afterwards', async () => {
    const { owner, path, accept } = await createPendingHandover(server)
    await accept()
    const { data } = (await owner.get(`${path}/members`)).body
    const { id } = data.find((membership) => membership.user_id === owner.user.id)
    expect((await owner.delete(`${path}/members/${id}`)).status).toBe(204)
  })

  test('answers 404 to the sender', async () => {
    const { owner, handoverPath } = await createPendingHandover(server)
    expect((await owner.post(`${handoverPath}/accept`)).status).toBe(404)
  })
})

describe('the preview', () => {
  test('includes records that were added while pending', async () => {
    const { recipient, handoverPath, createItem } = await createPendingHandover(server)
    await createItem()
    expect((await recipient.get(`${handoverPath}/preview`)).body.items).toHaveLength(1)
  })

  test('leaves out records that were added after a decline', async () => {
    const { recipient, handoverPath, createItem } = await createPendingHandover(server)
    await recipient.post(`${handoverPath}/decline`)
    await createItem()
    expect((await recipient.get(`${handoverPath}/preview`)).body.items).toEqual([])
  })
})

describe('concurrent requests', () => {
  const ROUNDS = [1, 2, 3, 4, 5]

  test.each(ROUNDS)('leave one owner when accept races cancel (round %i)', async (round) => {
    const { owner, recipient, property, handoverPath, accept } = await createPendingHandover(server)
    const cancel = () => owner.post(`${handoverPath}/cancel`)
    const [acceptance, cancellation] =
      round % 2
        ? await Promise.all([accept(), cancel()])
        : (await Promise.all([cancel(), accept()])).reverse()
    const winner = acceptance.status === 200 ? recipient : owner
    expect([acceptance.status, cancellation.status].sort()).toEqual([200, 409])
    expect(await listOwnerIds(property.id)).toEqual([winner.user.id])
  })

  test('leave one owner after two accepts', async () => {
    const { recipient, property, accept } = await createPendingHandover(server)
    const responses = await Promise.all([accept(), accept()])
    expect(responses.map(({ status }) => status)).toEqual([200, 200])
    expect(await listOwnerIds(property.id)).toEqual([recipient.user.id])
  })

  test('start one of two handovers', async () => {
    const { handOver } = await createParties(server)
    const responses = await Promise.all([handOver(), handOver()])
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409])
  })
})

describe('closing a handover', () => {
  test.each([
    ['recipient', 'accept', 'owner', 'Your handover of Alder House was accepted'],
    ['recipient', 'decline', 'owner', 'Your handover of Alder House was declined'],
    ['owner', 'cancel', 'recipient', 'The handover of Alder House was cancelled'],
  ])('by the %s with %s mails the %s', async (actor, action, addressee, expectedSubject) => {
    const parties = await createPendingHandover(server)
    await parties[actor].post(`${parties.handoverPath}/${action}`)
    const mails = await listMails(server, parties[addressee])
    expect(mails.map(({ subject }) => subject)).toContain(expectedSubject)
  })

  test('by a decline prevents a later accept', async () => {
    const { recipient, handoverPath, accept } = await createPendingHandover(server)
    await recipient.post(`${handoverPath}/decline`)
    expect((await accept()).body.code).toBe('offer_closed')
  })

  test('is refused for a manager', async () => {
    const { property, handoverPath } = await createPendingHandover(server)
    const manager = await createMember(server, property.id, 'manager')
    expect((await manager.post(`${handoverPath}/cancel`)).status).toBe(403)
  })

  test("by deleting the property updates the recipient's inbox", async () => {
    const { owner, recipient, path } = await createPendingHandover(server)
    await owner.delete(path)
    expect((await recipient.get('/inbox')).body.handovers).toMatchObject([{ status: 'cancelled' }])
  })
})
