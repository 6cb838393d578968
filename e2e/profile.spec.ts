import { createOwner, logIn, NEW_PASSWORD, readCode, signIn } from './support/accounts'
import { addMember, createUser, PASSWORD, queryServerDatabase } from './support/backend'
import { expect, test } from './support/fixtures'

test.describe('profile', () => {
  test('sends a name and currency that were changed offline', async ({ openPhone }) => {
    const user = await createUser()
    const phone = await openPhone(user, '/profile')
    await phone.expectText('Verified')
    await phone.checkScreen('profile')
    await phone.setAirplaneMode(true)
    await phone.tap('Change name')
    await phone.fill('Your name', 'Sam Okafor')
    await phone.tap('Save')
    await phone.tap(/^Default currency/)
    await phone.tap(/^EUR/)
    await phone.setAirplaneMode(false)
    await expect
      .poll(() => user.call('GET', '/me'))
      .toMatchObject({ display_name: 'Sam Okafor', default_currency: 'EUR' })
  })

  test('keeps the chosen theme after a restart', async ({ openPhone }) => {
    const phone = await openPhone(await createUser(), '/profile')
    await phone.tap(/^Theme/)
    await phone.tap('Dark')
    await phone.open('/profile')
    await expect(phone.getControl('Theme Dark')).toBeVisible()
  })

  test('changes the password', async ({ openPhone }) => {
    const user = await createUser()
    const phone = await openPhone(user, '/account/password')
    await phone.fill('Current password', 'incorrect')
    await phone.fill('New password', NEW_PASSWORD)
    await phone.tap('Save password')
    await phone.expectText('That password is not right.')
    await phone.checkScreen('auth-change-password')
    await phone.fill('Current password', PASSWORD)
    await phone.tap('Save password')
    await phone.expectText('Your password is saved')
    expect(await logIn(user.email, NEW_PASSWORD)).toHaveProperty('token')
  })

  test('resets a forgotten password while signed in', async ({ openPhone }) => {
    const user = await createOwner({ isVerified: false })
    const phone = await openPhone(user, '/profile')
    await phone.tap('Change password')
    await phone.tap('Forgot password?')
    await phone.fill('6-digit code', await readCode(user.email))
    await phone.fill('New password', NEW_PASSWORD)
    await phone.tap('Save password')
    await phone.expectText('Verified')
    expect((await logIn(user.email, NEW_PASSWORD)).user.id).toBe(user.id)
  })

  test('warns before a sign-out discards an unsent change', async ({ openPhone }) => {
    const phone = await openPhone(await createUser(), '/profile')
    await phone.expectText('Verified')
    await phone.setAirplaneMode(true)
    await phone.tap('Email digest')
    await phone.expectText('1 change not sent')
    await phone.getControl('Sign out').scrollIntoViewIfNeeded()
    await phone.checkScreen('profile-end')
    await phone.tap('Sign out')
    await phone.expectText('1 change has not been sent')
    await phone.checkScreen('profile-sign-out-warning')
    await phone.tap('Discard and sign out')
    await phone.expectText('Email me a code')
  })
})

test.describe('data deletion', () => {
  test('lists a shared property and refuses the request', async ({ openPhone }) => {
    const owner = await createOwner()
    await addMember(owner.property.id, await createUser(), 'viewer')
    const phone = await openPhone(owner, '/account/deletion')
    await phone.expectText('Hand over 1 property first')
    await phone.checkScreen('profile-deletion-blocked')
    await expect(phone.getControl('Delete my account')).toBeDisabled()
  })

  test('allows the request once the last member has gone', async ({ openPhone }) => {
    const owner = await createOwner()
    const member = await createUser()
    await addMember(owner.property.id, member, 'viewer')
    const phone = await openPhone(owner, '/account/deletion')
    await phone.expectText('Hand over 1 property first')
    await queryServerDatabase("update memberships set status = 'removed' where user_id = $1", [
      member.id,
    ])
    await phone.synchronise()
    await expect(phone.getControl('Delete my account')).toBeEnabled()
  })

  test('waits for the connection to return', async ({ openPhone }) => {
    const phone = await openPhone(await createUser(), '/profile')
    await phone.expectText('Verified')
    await phone.setAirplaneMode(true)
    await phone.tap('Request data deletion')
    await phone.expectText('We can’t check your account')
    await phone.checkScreen('profile-deletion-offline')
    await phone.setAirplaneMode(false)
    await phone.expectText('Delete my account')
  })

  test('signs out, and can be cancelled at the next sign-in', async ({ openPhone }) => {
    const owner = await createOwner()
    const phone = await openPhone(owner, '/account/deletion')
    await phone.expectText('Export your data')
    await phone.checkScreen('profile-deletion')
    await phone.tap('Delete my account')
    await phone.tap('Delete and sign out')
    await signIn(phone, owner.email)
    await phone.expectText('Keep your account?')
    await phone.checkScreen('auth-deletion-pending')
    await phone.tap('Keep my account')
    await expect(phone.getControl(/Alder House/).first()).toBeVisible()
  })
})
