import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildItem } from '@test/builders/inventory'
import { renderApp } from '@test/renderApp'
import { buildProperty } from '@test/testAccount'
import { createTestPlatform } from '@test/testPlatform'
import { listWrites } from '@/sync/outboxRows'

async function renderEditor(fields = {}, { property = buildProperty(), platform } = {}) {
  const item = buildItem(property, fields)
  const records = { properties: [property], items: [item] }
  return renderApp(`/items/${item.id}/edit`, { records, platform })
}

async function saveAndReadBody(account) {
  fireEvent.press(screen.getByText('Save item'))
  await waitFor(() => expect(screen.queryByText('Save item')).toBeNull())
  return (await act(() => listWrites(account.database)))[0].body
}

test.each([
  ['months', { purchase_date: '2024-03-10', warranty_months: 18, price: '19.90' }],
  ['months and an end date', { warranty_months: 12, warranty_end: '2030-01-01' }],
  ['a lifetime warranty', { warranty_end: '2030-01-01', has_lifetime_warranty: true }],
])('sends only the new name of an item with %s', async (_name, fields) => {
  const { account } = await renderEditor(fields)
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Old boiler')
  expect(await saveAndReadBody(account)).toEqual({ name: 'Old boiler' })
})

test('clears the end date when a length is chosen', async () => {
  const { account } = await renderEditor({ warranty_end: '2030-01-01' })
  fireEvent.press(await screen.findByText('2 years'))
  expect(await saveAndReadBody(account)).toEqual({ warranty_end: null, warranty_months: 24 })
})

test('says that warranty months need a purchase date', async () => {
  await renderEditor({ warranty_months: 24 })
  expect(await screen.findByText(/Add the purchase date/)).toBeVisible()
})

test('shows a typed price back as it was read', async () => {
  await renderEditor()
  fireEvent.changeText(await screen.findByLabelText('Price'), '1.234,56')
  expect(await screen.findByText('£1,234.56')).toBeVisible()
})

test.each([
  ['Price', '1.234', 'Use at most two decimals'],
  ['Warranty length in months', '1.5', 'Enter a whole number from 0 to 1200'],
])('refuses %s %s', async (label, text, expectedError) => {
  await renderEditor({ warranty_months: 18 })
  fireEvent.changeText(await screen.findByLabelText(label), text)
  fireEvent.press(screen.getByText('Save item'))
  expect(await screen.findByText(expectedError)).toBeVisible()
})

test('asks for the notification permission after a warranty is saved', async () => {
  const platform = createTestPlatform()
  platform.notifications.getPermission.mockResolvedValue('undetermined')
  const { account } = await renderEditor({ purchase_date: '2026-01-05' }, { platform })
  fireEvent.press(await screen.findByText('5 years'))
  await saveAndReadBody(account)
  expect(platform.notifications.requestPermission).toHaveBeenCalledTimes(1)
})

test('does not show the form to a viewer', async () => {
  await renderEditor({}, { property: buildProperty({ role: 'viewer', permissions: ['read'] }) })
  expect(await screen.findByText('You do not have permission')).toBeVisible()
})
