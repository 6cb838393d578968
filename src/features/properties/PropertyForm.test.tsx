import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { renderApp } from '@test/renderApp'
import { buildProperty } from '@test/testAccount'
import { listWrites } from '@/sync/outboxRows'

test('shows an error beside an empty name', async () => {
  await renderApp('/properties/new')
  fireEvent.press(await screen.findByText('Save property'))
  expect(await screen.findByText('Fill this in')).toBeVisible()
})

test('queues only the changed fields of an edit', async () => {
  const property = buildProperty()
  const { account } = await renderApp(`/properties/${property.id}/edit`, {
    records: { properties: [property] },
  })
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Birch House')
  fireEvent.press(screen.getByText('Save property'))
  await waitFor(async () => expect(await listWrites(account.database)).toHaveLength(1))
  expect((await listWrites(account.database))[0].body).toEqual({ name: 'Birch House' })
})

test('does not show the form to a viewer', async () => {
  const property = buildProperty({ role: 'viewer', permissions: ['read'] })
  await renderApp(`/properties/${property.id}/edit`, { records: { properties: [property] } })
  expect(await screen.findByText('You do not have permission')).toBeVisible()
})
