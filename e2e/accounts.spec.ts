import { createOwner, logIn, NEW_PASSWORD, readCode, signIn } from './support/accounts'
import { callApi, createEmail, createUser, PASSWORD, waitForMail } from './support/backend'
import { expect, test } from './support/fixtures'

const EMPTY_ACCOUNT_TEXT = 'Add your first property'

/** Requests a code and resolves to the path that the mail's link opens in the app. */
async function requestLinkPath(email) {
  await callApi(null, 'POST', '/auth/magic', { email })
  const [pageUrl] = /http\S+/.exec((await waitForMail(email, /code$/)).text)
  const [, appPath] = /href="lintel:\/(.*?)"/.exec(await (await fetch(pageUrl)).text())
  return appPath.replaceAll('&#38;', '&')
}

test.describe('signing in', () => {
  test('creates an account that works at once', async ({ openPhone }) => {
    const phone = await openPhone()
    await phone.expectText('Email me a code')
    await phone.checkScreen('auth-sign-in')
    await phone.tap(/Create an account/)
    await phone.fill('Your name', 'Robin Hale')
    await phone.checkScreen('auth-sign-up')
    await phone.fill('Email', createEmail())
    await phone.fill('Password', PASSWORD)
    await phone.tap('Create account')
    await phone.expectText(EMPTY_ACCOUNT_TEXT)
  })

  test('offers a code when the address is taken', async ({ openPhone }) => {
    const phone = await openPhone(null, `/sign-up?email=${(await createUser()).email}`)
    await phone.fill('Your name', 'Robin Hale')
    await phone.fill('Password', PASSWORD)
    await phone.tap('Create account')
    await phone.expectText('Sign in with a code instead')
    await phone.checkScreen('auth-sign-up-taken')
  })

  test('accepts the password after a wrong one', async ({ openPhone }) => {
    const { email } = await createOwner()
    const phone = await openPhone()
    await signIn(phone, email, 'incorrect')
    await phone.expectText('That email and password don’t match.')
    await signIn(phone, email)
    await phone.expectText('Alder House')
  })

  test('creates an account from a typed code', async ({ openPhone }) => {
    const email = createEmail()
    const phone = await openPhone()
    await phone.fill('Email', email)
    await phone.tap('Email me a code')
    await phone.expectText('Sign in with a code')
    await phone.checkScreen('auth-email-code')
    await phone.tap('Send code')
    const code = await readCode(email)
    await phone.fill('6-digit code', code === '482915' ? '482916' : '482915')
    await phone.expectText(/wrong or has expired/)
    await phone.checkScreen('auth-code-wrong')
    await phone.fill('6-digit code', code)
    await phone.expectText(EMPTY_ACCOUNT_TEXT)
  })

  test('signs in from the link in the mail', async ({ openPhone }) => {
    const { email } = await createOwner({ email: `tag+${createEmail()}` })
    const phone = await openPhone(null, await requestLinkPath(email))
    await phone.expectText('Alder House')
  })

  test("stays in its account when another account's link is opened", async ({ openPhone }) => {
    const phone = await openPhone(await createOwner(), await requestLinkPath(createEmail()))
    await phone.expectText('This is for another account')
    await phone.checkScreen('auth-other-account')
    await phone.tap('Go back')
    await phone.expectText('Alder House')
  })

  test('resets a forgotten password', async ({ openPhone }) => {
    const { email } = await createOwner()
    const phone = await openPhone()
    await phone.fill('Email', email)
    await phone.tap('Forgot password?')
    await phone.getControl('Send code').waitFor()
    await phone.checkScreen('auth-forgot-password')
    await phone.tap('Send code')
    await phone.fill('6-digit code', await readCode(email))
    await phone.fill('New password', NEW_PASSWORD)
    await phone.checkScreen('auth-reset-password')
    await phone.tap('Save password')
    await phone.expectText('Alder House')
    expect(await logIn(email, NEW_PASSWORD)).toHaveProperty('token')
  })

  test('explains a session that was revoked elsewhere', async ({ openPhone }) => {
    const user = await createUser()
    await user.call('POST', '/auth/logout')
    const phone = await openPhone(user)
    await phone.expectText(/You were signed out/)
    await phone.checkScreen('auth-sign-in-expired')
  })
})

test.describe('an unverified account', () => {
  test('corrects its address and verifies it', async ({ openPhone }) => {
    const phone = await openPhone(await createOwner({ isVerified: false }), '/profile')
    const email = createEmail()
    await phone.expectText('Verify your email')
    await phone.checkScreen('profile-unverified')
    await phone.tap('Change email')
    await phone.fill('Email', email)
    await phone.checkScreen('auth-correct-email')
    await phone.tap('Save email')
    await phone.expectText(email)
    await phone.tap('Send code')
    await phone.fill('6-digit code', await readCode(email))
    await phone.expectText('Verified')
  })

  test('needs its password on another phone', async ({ openPhone }) => {
    const { email } = await createOwner({ isVerified: false })
    const phone = await openPhone(null, await requestLinkPath(email))
    await phone.fill('Password', PASSWORD)
    await phone.checkScreen('auth-unverified-account')
    await phone.tap('Continue')
    await phone.expectText('Alder House')
  })

  test("gives the address's owner an empty account", async ({ openPhone }) => {
    const { email } = await createOwner({ isVerified: false })
    const phone = await openPhone(null, await requestLinkPath(email))
    await phone.tap('Start a new account')
    await phone.expectText(EMPTY_ACCOUNT_TEXT)
  })

  test('is not opened by a password reset on another phone', async ({ openPhone }) => {
    const { email } = await createOwner({ isVerified: false })
    await callApi(null, 'POST', '/auth/password-reset', { email })
    const phone = await openPhone(null, `/reset-password?email=${email}`)
    await phone.fill('6-digit code', await readCode(email))
    await phone.fill('New password', NEW_PASSWORD)
    await phone.tap('Save password')
    await phone.expectText('Is this account yours?')
    await phone.checkScreen('auth-reset-unverified')
    await phone.tap('Start a new account')
    await phone.expectText(EMPTY_ACCOUNT_TEXT)
  })

  test('keeps its records under another address after losing its own', async ({ openPhone }) => {
    const { email } = await createOwner({ isVerified: false })
    await callApi(null, 'POST', '/auth/magic', { email })
    await callApi(null, 'POST', '/auth/verify', { email, code: await readCode(email) })
    const phone = await openPhone()
    await signIn(phone, email)
    await phone.expectText('Choose another email')
    await phone.checkScreen('auth-address-released')
    await phone.fill('Email', createEmail())
    await phone.tap('Save email')
    await expect(phone.getControl(/Alder House/).first()).toBeVisible()
  })
})
