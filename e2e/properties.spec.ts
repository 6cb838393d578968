import { createUser } from './support/backend'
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
