import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { renderApp } from '@test/renderApp'
import { stubServer } from '@test/testAccount'

const EMAIL = 'robin@lintel.example'

test('keeps the typed credentials when the server is unreachable', async () => {
  await renderApp('/sign-in', { user: null })
  fireEvent.changeText(await screen.findByLabelText('Email'), EMAIL)
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse')
  fireEvent.press(screen.getByText('Sign in'))
  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse')
})

test('shows an error beside a short password', async () => {
  await renderApp('/sign-up', { user: null })
  fireEvent.changeText(await screen.findByLabelText('Password'), 'short')
  fireEvent.press(screen.getByText('Create account'))
  expect(await screen.findByText('Use at least 8 characters')).toBeVisible()
})

test('submits a pasted code without its spaces, and never replaces an account unasked', async () => {
  const { sessionManager } = await renderApp(`/verify?email=${EMAIL}`, { user: null })
  const requests = stubServer(sessionManager.api, () => ({
    status: 400,
    body: { code: 'invalid_code' },
  }))
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), ' 012 345 ')
  await screen.findByText(/wrong or has expired/)
  expect(requests).toMatchObject([
    { body: { email: EMAIL, code: '012345', may_replace_account: false } },
  ])
})

test('submits the code of a link that arrives while the code screen is open', async () => {
  const { sessionManager } = await renderApp(`/verify?email=${EMAIL}`, { user: null })
  stubServer(sessionManager.api, () => ({ status: 409, body: { code: 'password_required' } }))
  await screen.findByText('Check your email')
  act(() => router.navigate(`/verify?email=${EMAIL}&code=012345`))
  expect(await screen.findByText('Is this account yours?')).toBeVisible()
  expect(router.canGoBack()).toBe(false)
})
