import { act, renderRouter } from 'expo-router/testing-library'
import { FlatList } from 'react-native'
import { createSessionManager, Providers } from '@/shell/Providers'
import { buildUser, openTestAccount, stubServer } from './testAccount'
import { createTestPlatform } from './testPlatform'

// The batching period keeps a list's timer from setting state outside `act`.
FlatList.defaultProps = { updateCellsBatchingPeriod: 3_600_000 }

/** Renders the real routes at `path`, offline. `user: null` starts signed out. */
export async function renderApp(
  path,
  { records = {}, user = buildUser(), platform = createTestPlatform() } = {},
) {
  const sessionManager = createSessionManager(platform)
  stubServer(sessionManager.api, () => undefined)
  const { account } = user ? await openTestAccount(records, { platform, user, sessionManager }) : {}
  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <Providers platform={platform} sessionManager={sessionManager}>
        {children}
      </Providers>
    ),
  })
  // renderRouter turns fake timers on, which would stall the database's callbacks.
  jest.useRealTimers()
  await act(() => new Promise(setImmediate))
  return { account, platform, user, sessionManager }
}
