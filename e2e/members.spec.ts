import { addMember, callApi, createEmail, PASSWORD, waitForMail } from './support/backend'
import { expect, test } from './support/fixtures'
import { createParties } from './support/sharing'

test('acceptance 6: an invited viewer has no edit controls and cannot edit', async ({
  openPhone,
}) => {
  const { owner, recipient, path, items } = await createParties()
  const ownerPhone = await openPhone(owner, `${path}?tab=members`)
  await ownerPhone.expectText('Only you can see this property')
  await ownerPhone.checkScreen('members-alone')
  await ownerPhone.tap('Invite someone')
  await ownerPhone.fill('Their email', recipient.email)
  await ownerPhone.tap(/^Viewer/)
  await ownerPhone.fill('Message (optional)', 'All the manuals and warranties are in here.')
  await ownerPhone.checkScreen('members-invite')
  await ownerPhone.tap('Send invite')
  await ownerPhone.expectText('Invited')
  await waitForMail(recipient.email, /invited you to Alder House/)

  const phone = await openPhone(recipient, '/inbox')
  await phone.tap(/Invite from Robin Hale/)
  await phone.expectText('Your access')
  await phone.checkScreen('inbox-invite')
  await phone.tap('Accept')
  await phone.tap('Open property')
  await phone.expectText('Combi boiler')
  await expect(phone.getControl(/^(Add|Edit)/)).toHaveCount(0)
  await phone.tap('Members')
  await phone.expectText('Your role: Viewer')
  await phone.checkScreen('members-viewer')
  await expect(phone.getControl('Invite someone')).toHaveCount(0)

  await phone.open(`/items/${items[0].id}/edit`)
  await phone.expectText('You do not have permission')
  await expect(
    recipient.call('PATCH', `${path}/items/${items[0].id}`, { name: 'Renamed' }),
  ).rejects.toThrow('answered 403')
})

test("a role change and then a removal reach the member's phone", async ({ openPhone }) => {
  const { owner, recipient, property, path } = await createParties()
  await addMember(property.id, recipient, 'manager')
  await owner.call('POST', `${path}/members`, { invite_email: createEmail(), role: 'editor' })
  const memberPhone = await openPhone(recipient, `${path}?tab=members`)
  await expect(memberPhone.getControl('Invite someone')).toBeVisible()
  const phone = await openPhone(owner, `${path}?tab=members`)
  await phone.expectText('Sam Reed')
  await phone.checkScreen('members-list')

  await phone.tap(/Sam Reed/)
  await phone.tap(/^Change role/)
  await phone.checkScreen('members-role-sheet')
  await phone.tap(/^Viewer/)
  await expect.poll(async () => (await recipient.call('GET', path)).role).toBe('viewer')
  await memberPhone.synchronise()
  await expect(memberPhone.getControl('Invite someone')).toHaveCount(0)

  await phone.tap(/Sam Reed/)
  await phone.tap('Remove from property')
  await phone.expectText('Remove Sam Reed?')
  await phone.tap('Remove from property')
  await expect.poll(async () => (await recipient.call('GET', '/properties')).data).toEqual([])
  await memberPhone.synchronise()
  await memberPhone.expectText('This is no longer here')
})

test('a group invite waits offline and is accepted in one step', async ({ openPhone }) => {
  const { owner, recipient, path } = await createParties()
  const flat = await owner.call('POST', '/properties', {
    name: 'Flat 3B',
    address: 'Riverside Court, Bath',
  })
  const group = await owner.call('POST', '/groups', { name: 'Riverside' })
  for (const propertyPath of [path, `/properties/${flat.id}`]) {
    await owner.call('PUT', `${propertyPath}/preferences`, { group_id: group.id })
  }
  const ownerPhone = await openPhone(owner, `${path}?tab=members`)
  await ownerPhone.tap('Invite someone')
  await ownerPhone.tap('All of Riverside')
  await ownerPhone.setAirplaneMode(true)
  await ownerPhone.fill('Their email', recipient.email)
  await ownerPhone.checkScreen('members-invite-group')
  await ownerPhone.tap('Send invite')
  await ownerPhone.expectText('Waiting for connection')
  await ownerPhone.checkScreen('members-offline')
  await ownerPhone.setAirplaneMode(false)
  await waitForMail(recipient.email, /2 properties in Riverside/)

  const phone = await openPhone(recipient, '/inbox')
  await phone.tap('Accept')
  await phone.tap('Properties')
  await phone.expectText('Alder House')
  await phone.expectText('Flat 3B')
})

test('a new account finds its invite after verifying', async ({ openPhone }) => {
  const { owner, path } = await createParties()
  const email = createEmail()
  await owner.call('POST', `${path}/members`, { invite_email: email, role: 'editor' })
  const session = await callApi(null, 'POST', '/auth/signup', {
    email,
    password: PASSWORD,
    display_name: 'Sam Reed',
  })
  const phone = await openPhone({ session }, '/inbox')
  await phone.expectText('Expecting something?')
  await phone.checkScreen('inbox-unverified')

  await callApi(session.token, 'POST', '/auth/magic', { email })
  const [code] = (await waitForMail(email, /code/i)).text.match(/\b\d{6}\b/)
  await callApi(session.token, 'POST', '/auth/verify', { email, code })
  await phone.synchronise()
  await phone.expectText('Invite from Robin Hale')
})

test('a member leaves a property', async ({ openPhone }) => {
  const { recipient, property, path } = await createParties()
  await addMember(property.id, recipient, 'editor')
  const phone = await openPhone(recipient, `${path}?tab=members`)
  await phone.tap('Leave this property')
  await phone.tap('Leave')
  await phone.expectText('Add your first property')
  await phone.tap('Inbox')
  await phone.expectText('Nothing waiting for you')
  await phone.checkScreen('inbox-empty')
})

test('invites someone to a group from the list of properties', async ({ openPhone }) => {
  const { owner, recipient, path } = await createParties()
  const group = await owner.call('POST', '/groups', { name: 'Riverside' })
  await owner.call('PUT', `${path}/preferences`, { group_id: group.id })
  const phone = await openPhone(owner)
  await phone.tap('Riverside')
  await phone.tap('Invite someone to this group')
  await phone.fill('Their email', recipient.email)
  await phone.checkScreen('members-invite-from-group')
  await phone.tap('Send invite')
  await waitForMail(recipient.email)
})
