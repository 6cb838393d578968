import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { cancelPendingOffers, OFFER_RATE_LIMIT } from '@/modules/inbox/offers'
import { createMember, createProperty, createUser, pullAll, selectRecords } from './support/clients'
import { createParties, getRole, listMails } from './support/sharing'
import { DAY_MS, setUpTestServer, START_TIME } from './support/testServer'

const server = setUpTestServer()

async function createInvited(fields) {
  const parties = await createParties(server)
  const membership = (await parties.invite(fields)).body
  return {
    ...parties,
    membership,
    memberPath: `${parties.path}/members/${membership.id}`,
    answer: (action) => parties.recipient.post(`/invites/${membership.id}/${action}`),
  }
}

async function listInvites(client) {
  return (await client.get('/inbox')).body.invites
}

describe('sending an invite', () => {
  test('does not reveal whether the address has an account', async () => {
    const { membership } = await createInvited()
    expect(membership).toMatchObject({ status: 'invited', user_id: null, display_name: null })
  })

  test("syncs the sender, message and property to the recipient's phone", async () => {
    const { recipient } = await createInvited({ message: 'Welcome' })
    expect(selectRecords(await pullAll(recipient), 'offers')).toMatchObject([
      {
        sender_name: 'Robin Hale',
        message: 'Welcome',
        properties: [{ name: 'Alder House', role: 'editor' }],
      },
    ])
  })

  test('matches the address without case or surrounding spaces', async () => {
    const { recipient, invite } = await createParties(server)
    await invite({ invite_email: ` ${recipient.user.email.toUpperCase()} ` })
    expect(await listInvites(recipient)).toHaveLength(1)
  })

  test('gives no access before it is accepted', async () => {
    const { recipient, path } = await createInvited()
    expect((await recipient.get(path)).status).toBe(404)
  })

  test('has one effect when it is repeated', async () => {
    const { recipient, membership, invite } = await createInvited()
    expect((await invite({ id: membership.id })).status).toBe(201)
    expect(await listMails(server, recipient)).toHaveLength(1)
  })

  test('requires a verified sender', async () => {
    const sender = await createUser(server, { isVerified: false })
    const { id } = await createProperty(sender)
    const request = { invite_email: 'sam@lintel.example', role: 'viewer' }
    const { body } = await sender.post(`/properties/${id}/members`, request)
    expect(body.code).toBe('email_not_verified')
  })

  test('refuses the owner role', async () => {
    const { invite } = await createParties(server)
    expect((await invite({ role: 'owner' })).status).toBe(400)
  })

  test("refuses the sender's own address", async () => {
    const { owner, invite } = await createParties(server)
    expect((await invite({ invite_email: owner.user.email })).body.code).toBe('own_address')
  })

  test('refuses an address that is already invited', async () => {
    const { invite } = await createInvited()
    expect((await invite()).body.code).toBe('already_invited')
  })

  test('refuses an active member', async () => {
    const { invite, answer } = await createInvited()
    await answer('accept')
    expect((await invite()).body.code).toBe('already_member')
  })

  test('replaces an expired invite', async () => {
    const { invite } = await createInvited()
    server.clock.advance(15 * DAY_MS)
    expect((await invite()).status).toBe(201)
  })

  test('is rate-limited, together with resending', async () => {
    const { owner, memberPath, invite } = await createInvited()
    for (let count = 1; count < OFFER_RATE_LIMIT.maxRequestCount; count++) {
      await owner.post(`${memberPath}/resend`)
    }
    expect((await invite({ invite_email: 'next@lintel.example' })).status).toBe(429)
    await server.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    )
  })
})

describe("an invite's mail", () => {
  test('links to the inbox', async () => {
    const { recipient } = await createInvited()
    const [mail] = await listMails(server, recipient)
    expect(mail.subject).toBe('Robin Hale invited you to Alder House')
    expect(mail.text).toContain('https://lintel.example/open/inbox')
  })

  test('keeps markup in the message as text', async () => {
    const { recipient } = await createInvited({ message: '<img src=x>' })
    const [mail] = await listMails(server, recipient)
    expect(mail.html).toContain('&#60;img src=x&#62;')
  })

  test('goes out later when SMTP is down', async () => {
    await server.runQueuedJobs()
    server.mailbox.isDown = true
    const { recipient } = await createInvited()
    const mailsWhileDown = await listMails(server, recipient)
    server.mailbox.isDown = false
    expect(mailsWhileDown).toEqual([])
    expect(await listInvites(recipient)).toHaveLength(1)
    expect(await listMails(server, recipient)).toHaveLength(1)
  })

  test.each([
    ['accept', 'Your invite to Alder House was accepted'],
    ['decline', 'Your invite to Alder House was declined'],
  ])('tells the sender of an %s', async (action, expectedSubject) => {
    const { owner, answer } = await createInvited()
    await answer(action)
    expect(await listMails(server, owner)).toMatchObject([{ subject: expectedSubject }])
  })
})

describe('answering an invite', () => {
  test('grants the role on acceptance', async () => {
    const { recipient, property, answer } = await createInvited()
    await answer('accept')
    expect(await getRole(recipient, property.id)).toBe('editor')
  })

  test('grants a role that was changed while the invite was pending', async () => {
    const { owner, recipient, property, memberPath, answer } = await createInvited()
    await owner.patch(memberPath, { role: 'viewer' })
    expect((await listInvites(recipient))[0].properties[0].role).toBe('viewer')
    await answer('accept')
    expect(await getRole(recipient, property.id)).toBe('viewer')
  })

  test.each(['accept', 'decline'])('succeeds when %s is repeated', async (action) => {
    const { answer } = await createInvited()
    await answer(action)
    expect((await answer(action)).status).toBe(200)
  })

  test('does not readmit a removed member who accepts again', async () => {
    const { owner, recipient, property, memberPath, answer } = await createInvited()
    await answer('accept')
    await owner.delete(memberPath)
    await answer('accept')
    expect(await getRole(recipient, property.id)).toBeUndefined()
  })

  test('takes a declined invite off the member list', async () => {
    const { owner, memberPath, answer } = await createInvited()
    await answer('decline')
    expect((await owner.get(memberPath)).status).toBe(404)
  })

  test('answers 404 to another account', async () => {
    const { membership } = await createInvited()
    const stranger = await createUser(server)
    expect((await stranger.post(`/invites/${membership.id}/accept`)).status).toBe(404)
  })

  test('refuses a revoked invite', async () => {
    const { owner, memberPath, answer } = await createInvited()
    await owner.delete(memberPath)
    expect((await answer('accept')).body.code).toBe('offer_closed')
  })

  test('refuses an invite after 14 days', async () => {
    const { answer } = await createInvited()
    server.clock.advance(14 * DAY_MS)
    expect((await answer('accept')).body.code).toBe('offer_expired')
  })

  test('accepts an expired invite once it is resent', async () => {
    const { owner, memberPath, answer } = await createInvited()
    server.clock.advance(15 * DAY_MS)
    await server.runDailyJob('expire_offers')
    await owner.post(`${memberPath}/resend`)
    expect((await answer('accept')).status).toBe(200)
  })
})

describe('cancellation', () => {
  test('follows the deletion of the property', async () => {
    const { owner, recipient, path } = await createInvited()
    await owner.delete(path)
    expect(await listInvites(recipient)).toMatchObject([{ status: 'cancelled' }])
  })

  test.each(['owner', 'recipient'])("follows the %s's deletion request", async (party) => {
    const parties = await createInvited()
    await cancelPendingOffers(server.database, parties[party].user.id, START_TIME)
    expect(await listInvites(parties.recipient)).toMatchObject([{ status: 'cancelled' }])
  })

  test('is open to a manager for their own invite of a manager', async () => {
    const { property, path, invite } = await createParties(server)
    const manager = await createMember(server, property.id, 'manager')
    const { id } = (await invite({ role: 'manager' }, manager)).body
    expect((await manager.delete(`${path}/members/${id}`)).status).toBe(204)
  })
})

describe('a group invite', () => {
  async function inviteToGroup(extraMemberships = []) {
    const parties = await createParties(server)
    const { owner, property, recipient, path } = parties
    const secondProperty = await createProperty(owner, { name: 'Flat 3B' })
    const membershipId = randomUUID()
    const response = await owner.post('/invites', {
      invite_email: recipient.user.email,
      role: 'viewer',
      group_name: 'Riverside',
      memberships: [
        { id: membershipId, property_id: property.id },
        { property_id: secondProperty.id },
        ...extraMemberships,
      ],
    })
    return { ...parties, response, memberPath: `${path}/members/${membershipId}` }
  }

  async function listPropertyNames(client) {
    return (await client.get('/properties')).body.data.map(({ name }) => name).sort()
  }

  test('is accepted in one step', async () => {
    const { recipient, response } = await inviteToGroup()
    await recipient.post(`/invites/${response.body.id}/accept`)
    expect(await listPropertyNames(recipient)).toEqual(['Alder House', 'Flat 3B'])
  })

  test('sends one mail', async () => {
    const { recipient } = await inviteToGroup()
    expect(await listMails(server, recipient)).toMatchObject([
      { subject: 'Robin Hale invited you to 2 properties in Riverside' },
    ])
  })

  test('keeps the other properties when one is revoked', async () => {
    const { owner, recipient, response, memberPath } = await inviteToGroup()
    await owner.delete(memberPath)
    await recipient.post(`/invites/${response.body.id}/accept`)
    expect(await listPropertyNames(recipient)).toEqual(['Flat 3B'])
  })

  test("is refused whole when it names someone else's property", async () => {
    const { property } = await createParties(server)
    const { recipient, response } = await inviteToGroup([{ property_id: property.id }])
    expect(response.status).toBe(404)
    expect(await listInvites(recipient)).toEqual([])
  })

  test("renews only a manager's own property when that manager resends it", async () => {
    const { property, recipient, memberPath } = await inviteToGroup()
    const manager = await createMember(server, property.id, 'manager')
    server.clock.advance(15 * DAY_MS)
    await manager.post(`${memberPath}/resend`)
    expect(await listInvites(recipient)).toMatchObject([
      { status: 'pending', properties: [{ name: 'Alder House' }] },
      { status: 'expired', properties: [{ name: 'Flat 3B' }] },
    ])
  })
})
