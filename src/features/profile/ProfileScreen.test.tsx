import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { renderApp } from '@test/renderApp'
import { buildProperty, openTestAccount, stubServer } from '@test/testAccount'
import { createTestPlatform } from '@test/testPlatform'
import { listWrites } from '@/sync/outboxRows'
import { requestDeletion } from './mutations'

test('queues the digest switch while offline', async () => {
  const { account } = await renderApp('/profile')
  fireEvent(await screen.findByLabelText('Email digest'), 'valueChange', false)
  await screen.findByText('1 change not sent')
  expect(await listWrites(account.database)).toMatchObject([
    { method: 'PATCH', path: '/me', body: { is_digest_enabled: false } },
  ])
})

test('opens Settings when notifications are denied', async () => {
  const platform = createTestPlatform()
  platform.notifications.getPermission.mockResolvedValue('denied')
  await renderApp('/profile', { platform })
  fireEvent.press(await screen.findByText('Turn on in Settings for reminders'))
  await waitFor(() => expect(platform.openSystemSettings).toHaveBeenCalled())
})

test('clears the phone after a deletion request, even if a sync saw the revocation first', async () => {
  const property = buildProperty()
  const { account, sessionManager } = await openTestAccount({ properties: [property] })
  stubServer(account.api, async ({ path }) => {
    if (path !== '/me/deletion') return { status: 401, body: { code: 'unauthenticated' } }
    await account.sync.synchroniseRecords()
    return { status: 202 }
  })
  await requestDeletion(sessionManager, account)
  expect(await account.database.find('properties', property.id)).toBeNull()
})
