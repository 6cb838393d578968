import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { buildDraft } from '@test/builders/drafts'
import { buildItem } from '@test/builders/inventory'
import { renderApp } from '@test/renderApp'
import { updateRow } from '../mutations/rows'

const mockRenderedTitles = []

// Each card has one header, so the header's renders are the card's.
jest.mock('../controls/ExpandableHeader', () => {
  const { ExpandableHeader } = jest.requireActual('../controls/ExpandableHeader')
  return {
    ExpandableHeader(props) {
      mockRenderedTitles.push(props.title)
      return <ExpandableHeader {...props} />
    },
  }
})

async function openRoom(fixture = buildDraft()) {
  const { draft, rooms, entries, records } = fixture
  const { account } = await renderApp(`/inspections/${draft.id}/rooms/${rooms[0].id}`, { records })
  await screen.findByText('1.1 Walls')
  const findWalls = () => account.database.find('inspection_entries', entries[0].id)
  const expectWalls = (fields) =>
    waitFor(async () => expect(await findWalls()).toMatchObject(fields))
  return { ...fixture, account, expectWalls }
}

function rateWalls(label) {
  fireEvent.press(within(screen.getByLabelText('Condition of Walls')).getByText(label))
}

function typeNote(text) {
  fireEvent.press(screen.getByText('1.1 Walls'))
  fireEvent.changeText(screen.getByLabelText('Note on Walls'), text)
}

test('re-renders only the rated entry and the progress', async () => {
  await openRoom()
  mockRenderedTitles.length = 0
  rateWalls('Fair')
  await screen.findByLabelText('1 of 3 checked')
  expect(mockRenderedTitles).toEqual(['1.1 Walls'])
})

test('opens the note of an entry that is rated damaged', async () => {
  await openRoom()
  rateWalls('Damaged')
  await screen.findByLabelText('1 of 3 checked')
  expect(screen.getByLabelText('Note on Walls')).toBeVisible()
})

test('undoes rating the rest of the room', async () => {
  await openRoom()
  rateWalls('Fair')
  await screen.findByLabelText('1 of 3 checked')
  fireEvent.press(screen.getByText('Rest good'))
  await screen.findByLabelText('3 of 3 checked')
  fireEvent.press(screen.getByText('Undo'))
  expect(await screen.findByLabelText('1 of 3 checked')).toBeVisible()
})

test('saves a note at once when the app goes to the background', async () => {
  const { account } = await openRoom()
  const enqueue = jest.spyOn(account.outbox, 'enqueue')
  typeNote('Scuffed')
  const [, listener] = AppState.addEventListener.mock.lastCall
  listener('background')
  expect(enqueue.mock.lastCall[0].body.note).toBe('Scuffed')
  await act(() => enqueue.mock.results[0].value)
})

test('saves a note when the room is left', async () => {
  const { expectWalls } = await openRoom()
  typeNote('Scuffed')
  fireEvent.press(screen.getByText('Next room'))
  await screen.findByText('2.1 Oven')
  await expectWalls({ note: 'Scuffed' })
})

test('keeps the typed note on screen when another version is stored', async () => {
  const { account, draft, entries, expectWalls } = await openRoom()
  typeNote('Scuffed ')
  await expectWalls({ note: 'Scuffed' })
  await act(() =>
    updateRow(account, draft, 'inspection_entries', entries[0], {
      note: 'Other',
      condition: 'fair',
    }),
  )
  await screen.findByLabelText('1 of 3 checked')
  expect(screen.getByLabelText('Note on Walls')).toHaveDisplayValue('Scuffed ')
})

test('clears the condition of an entry that is marked missing', async () => {
  const { expectWalls } = await openRoom()
  rateWalls('Poor')
  fireEvent.press(await screen.findByText('Missing'))
  await expectWalls({ is_missing: true, condition: null })
})

test('adds an inventory item of the room as a linked entry', async () => {
  const fixture = buildDraft()
  const item = buildItem(fixture.property, { name: 'Television', room: 'living room' })
  const { account } = await openRoom({ ...fixture, records: { ...fixture.records, items: [item] } })
  fireEvent.press(screen.getByText('Add entry'))
  fireEvent.press(await screen.findByText('Television'))
  await screen.findByText('1.4 Television')
  expect(await account.database.list('inspection_entries')).toContainEqual(
    expect.objectContaining({ item_id: item.id }),
  )
})

test('records a cost that is typed with a decimal comma', async () => {
  const { expectWalls } = await openRoom(buildDraft({ template: 'move_out' }))
  fireEvent.press(screen.getByText('1.1 Walls'))
  fireEvent.press(screen.getByText('Cost'))
  fireEvent.changeText(await screen.findByLabelText('Cost in GBP'), '19,99')
  fireEvent.press(screen.getByText('Save'))
  await expectWalls({ cost: '19.99' })
})

test('records cleanliness without rating the condition', async () => {
  const { expectWalls } = await openRoom()
  fireEvent.press(screen.getByText('1.1 Walls'))
  fireEvent.press(screen.getByText('Cleanliness'))
  fireEvent.press(await screen.findByText('Needs cleaning'))
  await expectWalls({ cleanliness: 'needs_cleaning', condition: null })
})
