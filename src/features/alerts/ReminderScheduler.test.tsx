import { act, screen, waitFor } from '@testing-library/react-native'
import { buildItem } from '@test/builders/inventory'
import { renderApp } from '@test/renderApp'
import { buildProperty } from '@test/testAccount'
import { createTestPlatform } from '@test/testPlatform'
import { addCalendarDays } from '@domain/calendarDates'
import { getToday } from '@/lib/dates'

const property = buildProperty()
const item = buildItem(property, {
  warranty_end: addCalendarDays(getToday(), 32),
  serial: 'SN-4471',
})
const records = { properties: [property], items: [item] }

async function renderWithReminders() {
  const app = await renderApp('/alerts', { records })
  const { scheduled } = app.platform.notifications
  await waitFor(() => expect(scheduled.size).toBe(2))
  return { ...app, scheduled }
}

test('cancels the reminders of an item that a pull removed', async () => {
  const { account, scheduled } = await renderWithReminders()
  await act(() => account.database.write((batch) => batch.deleteRows('items', [item.id])))
  await waitFor(() => expect(scheduled.size).toBe(0))
})

test('clears the reminders at sign-out', async () => {
  const { sessionManager, scheduled } = await renderWithReminders()
  await act(() => sessionManager.signOut())
  expect(scheduled.size).toBe(0)
})

test('opens the item of the notification that launched the app', async () => {
  const platform = createTestPlatform()
  platform.notifications.subscribeToTaps.mockImplementationOnce((listener) => {
    listener(`/items/${item.id}`)
    return () => undefined
  })
  await renderApp('/', { records, platform })
  expect(await screen.findByText('SN-4471')).toBeVisible()
})
