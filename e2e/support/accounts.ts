import { callApi, createUser, PASSWORD, queryServerDatabase, waitForMail } from './backend'

export const NEW_PASSWORD = 'a brand new password'

export async function readCode(email) {
  return /\d{6}/.exec((await waitForMail(email, /code$/)).subject)[0]
}

export async function createOwner({ isVerified = true, ...fields } = {}) {
  const user = await createUser(fields)
  const property = await user.call('POST', '/properties', { name: 'Alder House' })
  if (!isVerified) {
    await queryServerDatabase('update users set email_verified_at = null where id = $1', [user.id])
    user.session.user.email_verified_at = null
  }
  return { ...user, property }
}

export async function signIn(phone, email, password = PASSWORD) {
  await phone.fill('Email', email)
  await phone.fill('Password', password)
  await phone.tap('Sign in')
}

export function logIn(email, password) {
  return callApi(null, 'POST', '/auth/login', { email, password })
}
