import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Linking } from 'react-native'
import { renderApp } from '@test/renderApp'
import { buildUser } from '@test/testAccount'

async function signIn(sessionManager) {
  await act(() => sessionManager.signIn({ token: 'test-token', user: buildUser() }))
}

async function renderSignedOut(initialUrl) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(initialUrl)
  const { sessionManager } = await renderApp('/', { user: null })
  await screen.findByText('Sign in')
  return sessionManager
}

test('opens the link that launched the app after sign-in, above the tabs', async () => {
  await signIn(await renderSignedOut('lintel://services/due'))
  expect(screen).toHavePathname('/services/due')
  expect(router.canGoBack()).toBe(true)
})

test('opens a link that arrived on the sign-in screen after sign-in', async () => {
  const sessionManager = await renderSignedOut(null)
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall
  act(() => listener({ url: 'lintel://inbox' }))
  await signIn(sessionManager)
  expect(screen).toHavePathname('/inbox')
})

test('does not repeat a sign-in link after sign-in', async () => {
  await signIn(await renderSignedOut('lintel://verify?email=robin%40lintel.example&code=012345'))
  expect(screen).toHavePathname('/')
})
