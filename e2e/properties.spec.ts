import { addMember, createUser, queryServerDatabase } from './support/backend'
import { expect, test } from './support/fixtures'

async function addFirstProperty(phone, name) {
  await phone.tap('Add your first property')
  await phone.fill('Name', name)
  await phone.tap('Save property')
}

test('acceptance 1: a new account starts empty and shows its first property', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createUser())
  await phone.expectText('Add your first property')
  await phone.checkScreen('properties-empty')
  await addFirstProperty(phone, 'Flat A')
  await expect(phone.getControl(/Flat A/)).toHaveCount(1)
})

test('sends a property that was added offline, after a restart', async ({ openPhone }) => {
  const user = await createUser()
  const phone = await openPhone(user)
  await phone.expectText('Add your first property')
  await phone.setAirplaneMode(true)
  await addFirstProperty(phone, 'Flat A')
  await phone.expectText('Flat A')
  await phone.open('/sync')
  await phone.expectText('Add property “Flat A”')
  await phone.checkScreen('sync-offline')
  await phone.setAirplaneMode(false)
  await phone.expectText('Everything is up to date')
  expect((await user.call('GET', '/properties')).data).toMatchObject([{ name: 'Flat A' }])
})

test('asks before discarding a form with edits', async ({ openPhone }) => {
  const phone = await openPhone(await createUser())
  await phone.tap('Add your first property')
  await phone.fill('Name', 'Flat A')
  await phone.checkScreen('property-form')
  await phone.tap('Back')
  await phone.expectText('Discard your changes?')
  await phone.checkScreen('discard-sheet')
})

test('uploads a cover photo taken with the camera', async ({ openPhone }) => {
  const user = await createUser()
  const phone = await openPhone(user, '/properties/new')
  await phone.fill('Name', 'Flat A')
  await phone.tap('Add photo')
  await phone.tap('Take photo')
  await phone.checkScreen('camera')
  await phone.tap('Take photo')
  await phone.tap('Save property')
  await expect
    .poll(async () => (await user.call('GET', '/properties')).data[0]?.cover_key)
    .toBeTruthy()
})

test('keeps an edit that the server refuses, and shows why', async ({ openPhone }) => {
  const [owner, manager] = [await createUser(), await createUser()]
  const property = await owner.call('POST', '/properties', { name: 'Flat A' })
  await addMember(property.id, manager, 'manager')
  const phone = await openPhone(manager)
  await phone.tap(/^Flat A/)
  await phone.setAirplaneMode(true)
  await phone.tap('More actions')
  await phone.tap('Edit property')
  await phone.fill('Notes', 'Stopcock is under the sink')
  await phone.checkScreen('property-edit')
  await phone.tap('Save property')
  await queryServerDatabase("update memberships set role = 'viewer' where user_id = $1", [
    manager.id,
  ])
  await phone.setAirplaneMode(false)
  await phone.tap('1 change needs your attention.')
  await phone.expectText('You do not have permission')
  await phone.expectText('Stopcock is under the sink')
  await phone.checkScreen('sync-refused')
})

test('deletes a property after confirmation', async ({ openPhone }) => {
  const user = await createUser()
  await user.call('POST', '/properties', { name: 'Flat A' })
  const phone = await openPhone(user)
  await phone.tap(/^Flat A/)
  await phone.tap('More actions')
  await phone.tap('Delete property')
  await phone.expectText('Delete Flat A?')
  await phone.tap('Delete property')
  await expect.poll(async () => (await user.call('GET', '/properties')).data).toEqual([])
})

test('holds an 80-character name', async ({ openPhone }) => {
  const user = await createUser()
  const name = 'The Old Rectory and Coach House at Saint Bartholomew’s, Upper Slaughter, Unit 12'
  await user.call('POST', '/properties', { name, type: 'flat' })
  const phone = await openPhone(user)
  await phone.expectText(name)
  await phone.checkScreen('properties-long-name')
  await phone.tap(/^The Old Rectory/)
  await phone.expectText('Owner')
  await phone.checkScreen('property-long-name')
})

test('says when a property was removed by someone else', async ({ openPhone }) => {
  const user = await createUser()
  const property = await user.call('POST', '/properties', { name: 'Flat A' })
  const phone = await openPhone(user)
  await phone.tap(/^Flat A/)
  await user.call('DELETE', `/properties/${property.id}`)
  await phone.synchronise()
  await phone.expectText('This is no longer here')
  await phone.checkScreen('record-removed')
})

test('leads from an unknown link to the list', async ({ openPhone }) => {
  const phone = await openPhone(await createUser(), '/unknown')
  await phone.expectText('This is no longer here')
  await phone.checkScreen('route-not-found')
  await phone.tap('Go back')
  await phone.expectText('Add your first property')
})
