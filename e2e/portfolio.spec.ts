import { DEMO_LOGINS, DEMO_PASSWORD } from '../dev/seed/logins'
import { seedDemoIfEmpty } from '../dev/seed/seedDemo'
import { callApi } from './support/backend'
import { expect, test } from './support/fixtures'
import { readPdf } from './support/pdf'

// These tests share the demo portfolio and do not change it.
test.describe.configure({ mode: 'default' })
let landlord

test.beforeAll(async () => {
  await seedDemoIfEmpty(process.env.E2E_API_URL, process.env.E2E_DATABASE_URL)
  landlord = {
    session: await callApi(null, 'POST', '/auth/login', {
      email: DEMO_LOGINS.landlord.email,
      password: DEMO_PASSWORD,
    }),
  }
})

test('leads from the attention summary to the overdue service', async ({ openPhone }) => {
  const phone = await openPhone(landlord)
  await phone.expectText('Gas check overdue')
  await phone.checkScreen('properties-list')
  await phone.tap(/Service overdue/)
  await phone.expectText(/Flat 7A/)
})

test('filters the list by a named group', async ({ openPhone }) => {
  const phone = await openPhone(landlord)
  await phone.tap('Riverside')
  await expect(phone.getControl(/\d+ items/)).toHaveText([/Flat 3B/, /Flat 7A/])
  await phone.checkScreen('properties-group')
})

test('lists the groups in Profile', async ({ openPhone }) => {
  const phone = await openPhone(landlord, '/profile')
  await phone.tap(/^Groups/)
  await phone.expectText('Riverside')
  await phone.checkScreen('labels-groups')
})

test('explains a filter that matches nothing', async ({ openPhone }) => {
  const phone = await openPhone(landlord)
  await phone.tap('Mine')
  await phone.tap('Sort')
  await phone.tap('Commercial')
  await phone.checkScreen('properties-filter')
  await phone.tap('Show properties')
  await phone.expectText('No properties here')
  await phone.checkScreen('properties-filter-empty')
})

test('opens an item from a search by brand', async ({ openPhone }) => {
  const phone = await openPhone(landlord)
  await phone.fill(/^Search properties/, 'HONDA')
  await phone.tap(/Lawn mower/)
  await phone.expectText('Serial number')
})

test('finds service records by provider', async ({ openPhone }) => {
  const phone = await openPhone(landlord)
  await phone.fill(/^Search properties/, 'bath')
  await phone.expectText('Drain pump replaced')
  await phone.checkScreen('search-results')
})

test('says when a search finds nothing', async ({ openPhone }) => {
  const phone = await openPhone(landlord)
  await phone.fill(/^Search properties/, '100%')
  await phone.expectText('Nothing found')
  await phone.checkScreen('search-empty')
})

test('shares an inventory PDF with serial numbers and the total value', async ({ openPhone }) => {
  const phone = await openPhone(landlord)
  await phone.tap(/^Alder House/)
  await phone.expectText('Value of 12 items')
  await phone.checkScreen('property-items')
  await phone.tap('Share inventory')
  await phone.tap(/^Share( PDF)?$/)
  const { bytes } = await phone.readShareSheet()
  expect((await readPdf(bytes)).pages.join(' ')).toMatch(/£10,896\.49.*VA-2204-/s)
})

test('asks for the typed name before deleting a property with a signed report', async ({
  openPhone,
}) => {
  const phone = await openPhone(landlord)
  await phone.tap(/^Flat 3B/)
  await phone.tap('More actions')
  await phone.checkScreen('property-menu')
  await phone.tap('Delete property')
  await phone.expectText(/1 signed report\. 1 other member will lose access/)
  await phone.tap('Delete property')
  await phone.expectText('Type “Flat 3B” exactly')
  await phone.checkScreen('property-delete')
})

test('shows when a property was last updated', async ({ openPhone }) => {
  const phone = await openPhone(landlord)
  await phone.tap(/^Orchard Cottage/)
  await phone.expectText('Value of 6 items')
  await phone.checkScreen('property-handover-pending')
  await phone.tap(/^Orchard Cottage/)
  await phone.expectText(/^Updated /)
  await phone.checkScreen('property-about')
})
