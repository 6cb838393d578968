import { act, fireEvent, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { buildItem } from '@test/builders/inventory'
import { renderApp } from '@test/renderApp'
import { buildProperty } from '@test/testAccount'

/** Android calls the newest listener first, and stops at the first that returns true. */
function stubBackButton() {
  const listeners = new Set()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  return () => act(async () => [...listeners].reverse().some((listener) => listener()))
}

async function renderSelection() {
  const property = buildProperty()
  const items = [buildItem(property, { name: 'Kettle' })]
  await renderApp(`/properties/${property.id}`, { records: { properties: [property], items } })
  fireEvent(await screen.findByText('Kettle'), 'longPress')
  await screen.findByText('1 selected')
}

test('ends the selection on Android back, and stays on the property', async () => {
  const pressBack = stubBackButton()
  await renderSelection()
  await pressBack()
  expect(screen.queryByText('1 selected')).toBeNull()
  expect(screen.getByText('Kettle')).toBeOnTheScreen()
})

test('closes a sheet on Android back, and keeps the selection under it', async () => {
  const pressBack = stubBackButton()
  await renderSelection()
  fireEvent.press(screen.getByText('Delete'))
  await screen.findByLabelText('Close')
  await pressBack()
  expect(screen.queryByLabelText('Close')).toBeNull()
  expect(screen.getByText('1 selected')).toBeOnTheScreen()
})
