import { buildMembership } from '@test/builders/sharing'
import { buildProperty, CREATED_AT, openTestAccount } from '@test/testAccount'
import { listWrites } from '@/sync/outboxRows'
import { sendInvite } from './mutations'
import { findInviteGroup, listMemberships } from './queries'

const house = buildProperty()
const flat = buildProperty({ name: 'Flat 3B' })

async function inviteToBoth(memberships = []) {
  const { account } = await openTestAccount({ properties: [house, flat], memberships })
  await sendInvite(account, {
    email: 'sam@lintel.example',
    role: 'viewer',
    message: null,
    properties: [house, flat],
    groupName: 'Riverside',
  })
  return account.database
}

test('queues a group invite as one request', async () => {
  expect(await listWrites(await inviteToBoth())).toMatchObject([
    {
      path: '/invites',
      body: { memberships: [{ property_id: house.id }, { property_id: flat.id }] },
    },
  ])
})

test('leaves out a property that the address already has', async () => {
  const [write] = await listWrites(await inviteToBoth([buildMembership(house)]))
  expect(write.body.memberships).toMatchObject([{ property_id: flat.id }])
})

test('refuses an address that has every property', async () => {
  await expect(inviteToBoth([buildMembership(house), buildMembership(flat)])).rejects.toMatchObject(
    {
      code: 'already_member',
    },
  )
})

test('replaces an expired invite', async () => {
  const expiredInvite = buildMembership(house, { status: 'invited', invite_expires_at: CREATED_AT })
  const database = await inviteToBoth([expiredInvite])
  expect(await listMemberships(database, house.id)).toMatchObject([{ role: 'viewer' }])
})

test("offers only the group's properties in which the user may invite", async () => {
  const viewedProperty = buildProperty({ role: 'viewer', permissions: ['read'] })
  const group = { id: 'group', user_id: 'user', name: 'Riverside' }
  const { account } = await openTestAccount({
    properties: [house, flat, viewedProperty],
    property_groups: [group],
    property_preferences: [house, viewedProperty].map(({ id }) => ({
      id,
      user_id: 'user',
      property_id: id,
      group_id: group.id,
      muted: false,
    })),
  })
  expect((await findInviteGroup(account.database, group.id)).properties).toEqual([house])
})
