import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { buildDraft } from '@test/builders/drafts'
import { buildFinalReport } from '@test/builders/reports'
import { renderApp } from '@test/renderApp'
import { buildProperty } from '@test/testAccount'
import { listWrites } from '@/sync/outboxRows'
import { findSignatures } from './finalise/storedSignatures'

const VIEWER_PROPERTY = buildProperty({ role: 'viewer', permissions: ['read'] })

async function renderSignedDraft() {
  const built = buildDraft()
  const app = await renderApp(`/inspections/${built.draft.id}/finalise`, { records: built.records })
  fireEvent.press(await screen.findByText('Sign the report'))
  await screen.findByLabelText('Signature pad')
  act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { x: 10, y: 10 },
      { x: 90, y: 40 },
    ]),
  )
  await act(async () => fireEvent.press(screen.getByText('Save signature')))
  await screen.findByText('Finalise report')
  return { ...built, ...app }
}

async function renderFinalReport(property) {
  const { inspection, records } = buildFinalReport(buildDraft({ property }))
  const app = await renderApp(`/inspections/${inspection.id}`, { records })
  await screen.findByText('Not sent yet')
  return { inspection, ...app }
}

test('opens the room of an unrated entry', async () => {
  const { draft, records } = buildDraft()
  await renderApp(`/inspections/${draft.id}/finalise`, { records })
  fireEvent.press(await screen.findByText('Kitchen'))
  expect(await screen.findByText('2.1 Oven')).toBeVisible()
})

test('says how many entries will print as not inspected', async () => {
  await renderSignedDraft()
  fireEvent.press(screen.getByText('Finalise report'))
  expect(await screen.findByText(/^4 entries will print as “Not inspected”/)).toBeOnTheScreen()
})

test('offers to sign again when the draft changes after a signature', async () => {
  const { account, entries } = await renderSignedDraft()
  await act(() =>
    account.database.write((batch) =>
      batch.putRecords('inspection_entries', [{ ...entries[0], condition: 'poor' }]),
    ),
  )
  fireEvent.press(await screen.findByText(/has changed since it was signed/))
  const confirmButton = await screen.findByText('Sign again')
  await act(async () => fireEvent.press(confirmButton))
  expect(await screen.findByText('Sign the report')).toBeVisible()
})

test('keeps the signatures when the disk is full', async () => {
  const { account } = await renderSignedDraft()
  jest.spyOn(account.database, 'write').mockRejectedValueOnce(new Error('database or disk is full'))
  fireEvent.press(screen.getByText('Finalise report'))
  fireEvent.press(await screen.findByText('Finalise'))
  expect(await screen.findByText(/This phone is out of space/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Signature of Robin Hale')).toBeVisible()
})

test('deletes the stored signatures once the report is final', async () => {
  const { account, draft, platform } = await renderSignedDraft()
  // Jest has no font files, so the print that follows is left pending.
  jest.spyOn(platform.fileSystem, 'readBase64').mockReturnValue(new Promise(() => {}))
  fireEvent.press(screen.getByText('Finalise report'))
  fireEvent.press(await screen.findByText('Finalise'))
  await screen.findByText('View PDF', { includeHiddenElements: true })
  await waitFor(async () => expect(await findSignatures(account.database, draft.id)).toBeNull())
})

test('does not let a viewer sign', async () => {
  const { draft, records } = buildDraft({ property: VIEWER_PROPERTY })
  await renderApp(`/inspections/${draft.id}/finalise`, { records })
  expect(await screen.findByText('You do not have permission')).toBeVisible()
})

test('does not offer to sign an empty report', async () => {
  const { draft, records } = buildDraft({ rooms: [] })
  await renderApp(`/inspections/${draft.id}/finalise`, { records })
  expect(await screen.findByText('Nothing to sign yet')).toBeVisible()
})

test('opens a new draft for a correction', async () => {
  const { account, inspection } = await renderFinalReport()
  fireEvent.press(screen.getByLabelText('More actions'))
  fireEvent.press(await screen.findByText('Make a correction'))
  await screen.findByText(/This corrects a signed report/)
  expect(await listWrites(account.database)).toMatchObject([
    { body: { supersedes_id: inspection.id } },
  ])
})

test('offers a viewer no correction or move-out', async () => {
  await renderFinalReport(VIEWER_PROPERTY)
  expect(screen.queryByLabelText('More actions')).toBeNull()
})
