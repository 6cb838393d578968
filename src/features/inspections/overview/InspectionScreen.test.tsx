import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildDraft } from '@test/builders/drafts'
import { renderApp } from '@test/renderApp'
import { buildProperty } from '@test/testAccount'

test('continues in the first room that has an unrated entry', async () => {
  const { draft, entries, records } = buildDraft()
  for (const entry of entries.slice(0, 3)) entry.condition = 'good'
  await renderApp(`/inspections/${draft.id}`, { records })
  fireEvent.press(await screen.findByText('Continue'))
  expect(await screen.findByText('2.1 Oven')).toBeVisible()
})

test('deletes a draft after saying how many photos go with it', async () => {
  const { draft, entries, records, addPhotos } = buildDraft()
  addPhotos(entries[0], 2)
  const { account } = await renderApp(`/inspections/${draft.id}`, { records })
  fireEvent.press(await screen.findByLabelText('More actions'))
  fireEvent.press(await screen.findByText('Delete draft'))
  await screen.findByText(/^Its 2 photos/)
  fireEvent.press(screen.getByText('Delete draft'))
  await waitFor(async () => expect(await account.database.list('inspections')).toEqual([]))
})

test('does not let a viewer start an inspection', async () => {
  const property = buildProperty({ role: 'viewer', permissions: ['read'] })
  await renderApp(`/inspections/new?propertyId=${property.id}`, {
    records: { properties: [property] },
  })
  expect(await screen.findByText('You do not have permission')).toBeVisible()
})
