import { describe, expect, test } from 'vitest'
import { createMember, pullAll, selectRecords } from './support/clients'
import { createParties, getRole } from './support/sharing'
import { setUpTestServer } from './support/testServer'

const server = setUpTestServer()

async function createTeam(role) {
  const parties = await createParties(server)
  const member = await createMember(server, parties.property.id, role)
  const { data } = (await parties.owner.get(`${parties.path}/members`)).body
  const ownerMembership = data.find((membership) => membership.role === 'owner')
  return {
    ...parties,
    member,
    memberPath: `${parties.path}/members/${member.membershipId}`,
    ownerPath: `${parties.path}/members/${ownerMembership.id}`,
  }
}

describe('changing a role', () => {
  test("sends the new permissions in the member's next pull", async () => {
    const { owner, member, memberPath } = await createTeam('editor')
    const { cursors } = await pullAll(member)
    await owner.patch(memberPath, { role: 'viewer' })
    const [property] = selectRecords(await pullAll(member, cursors), 'properties')
    expect(property).toMatchObject({ role: 'viewer', permissions: ['read'] })
  })

  test('refuses the owner role', async () => {
    const { owner, memberPath } = await createTeam('manager')
    expect((await owner.patch(memberPath, { role: 'owner' })).status).toBe(400)
  })

  test("refuses the owner's own demotion", async () => {
    const { owner, ownerPath } = await createTeam('manager')
    expect((await owner.patch(ownerPath, { role: 'viewer' })).status).toBe(403)
  })

  test('refuses an editor who promotes themself', async () => {
    const { member, memberPath } = await createTeam('editor')
    expect((await member.patch(memberPath, { role: 'manager' })).status).toBe(403)
  })

  test('revokes the invites of a demoted manager', async () => {
    const { owner, member, memberPath, recipient, invite } = await createTeam('manager')
    const { id } = (await invite({}, member)).body
    await owner.patch(memberPath, { role: 'editor' })
    expect((await recipient.post(`/invites/${id}/accept`)).body.code).toBe('offer_closed')
  })
})

describe('removing a member', () => {
  test.each([
    ['manager', 'editor', 204],
    ['manager', 'viewer', 204],
    ['manager', 'manager', 403],
    ['editor', 'viewer', 403],
    ['viewer', 'viewer', 403],
  ])('answers role %s removing role %s with %i', async (actorRole, targetRole, expectedStatus) => {
    const { property, memberPath } = await createTeam(targetRole)
    const actor = await createMember(server, property.id, actorRole)
    expect((await actor.delete(memberPath)).status).toBe(expectedStatus)
  })

  test('refuses to remove the owner', async () => {
    const { member, ownerPath } = await createTeam('manager')
    expect((await member.delete(ownerPath)).status).toBe(403)
  })

  test("drops the property's scope from the member's next pull", async () => {
    const { owner, property, member, memberPath } = await createTeam('editor')
    const { cursors } = await pullAll(member)
    await owner.delete(memberPath)
    expect((await pullAll(member, cursors)).cursors).not.toHaveProperty(property.id)
  })

  test("deletes the member's preferences for the property", async () => {
    const { owner, property, path, member, memberPath } = await createTeam('editor')
    await owner.put(`${path}/preferences`, { muted: true })
    await member.put(`${path}/preferences`, { muted: true })
    await owner.delete(memberPath)
    expect(
      await server.query('select user_id from property_preferences where property_id = $1', [
        property.id,
      ]),
    ).toEqual([{ user_id: owner.user.id }])
  })

  test("hides the removed member's address from later members", async () => {
    const { owner, property, member, memberPath } = await createTeam('editor')
    await owner.delete(memberPath)
    const laterMember = await createMember(server, property.id, 'viewer')
    expect(JSON.stringify(await pullAll(laterMember))).not.toContain(member.user.email)
  })

  test('revokes the invites of a removed manager', async () => {
    const { owner, member, memberPath, recipient, invite } = await createTeam('manager')
    const { id } = (await invite({}, member)).body
    await owner.delete(memberPath)
    expect((await recipient.post(`/invites/${id}/accept`)).body.code).toBe('offer_closed')
  })

  test("refuses the id of another property's membership", async () => {
    const { member } = await createTeam('viewer')
    const { owner, path } = await createParties(server)
    expect((await owner.delete(`${path}/members/${member.membershipId}`)).status).toBe(404)
  })
})

describe('leaving', () => {
  test('ends the access of a viewer', async () => {
    const { property, member, memberPath } = await createTeam('viewer')
    await member.delete(memberPath)
    expect(await getRole(member, property.id)).toBeUndefined()
  })

  test('is refused for the owner', async () => {
    const { owner, ownerPath } = await createTeam('viewer')
    expect((await owner.delete(ownerPath)).status).toBe(403)
  })
})
