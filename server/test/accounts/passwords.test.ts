import { describe, expect, test } from 'vitest'
import { AUTH_REQUESTS_PER_CLIENT } from '@/modules/accounts/rateLimits'
import { createClient, createProperty, createUser, PASSWORD } from '../support/clients'
import { MINUTE_MS, setUpTestServer } from '../support/testServer'
import { createEmail, logIn, readLatestMail, receiveCode, repeat } from './support'

const server = setUpTestServer()
const NEW_PASSWORD = 'a brand new password'

describe('sign-up and login', () => {
  test('ignores letter case and surrounding spaces in the address', async () => {
    const { user } = await createUser(server)
    expect((await logIn(server, ` ${user.email.toUpperCase()} `)).body.user.id).toBe(user.id)
  })

  test('rejects a second sign-up with the same address', async () => {
    const { user } = await createUser(server)
    const { body } = await createClient(server).post('/auth/signup', {
      email: user.email.toUpperCase(),
      password: PASSWORD,
      display_name: 'Second',
    })
    expect(body.code).toBe('email_taken')
  })

  test('gives the same error for an incorrect password and an unknown address', async () => {
    const { user } = await createUser(server)
    const { body } = await logIn(server, user.email, 'incorrect')
    expect(body).toEqual((await logIn(server, createEmail())).body)
  })

  test('stores the password as an argon2id hash', async () => {
    const { user } = await createUser(server)
    const [row] = await server.query('select password_hash from users where id = $1', [user.id])
    expect(row.password_hash).toMatch(/^\$argon2id\$/)
  })

  test('does not store the session token, even with an Idempotency-Key', async () => {
    const { user } = await createUser(server)
    const { body } = await createClient(server).post(
      '/auth/login',
      { email: user.email, password: PASSWORD },
      { 'idempotency-key': 'login' },
    )
    expect(await server.listTablesContaining(body.token)).toEqual([])
  })

  test('revokes the session on logout', async () => {
    const client = await createUser(server)
    await client.post('/auth/logout')
    expect((await client.get('/me')).status).toBe(401)
  })
})

describe('rate limits', () => {
  async function createLockedOutUser() {
    const { user } = await createUser(server)
    await repeat(10, () => logIn(server, user.email, 'incorrect'))
    return user
  }

  test('refuses a login after 10 failures from any clients', async () => {
    const user = await createLockedOutUser()
    expect(await logIn(server, user.email)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
    })
  })

  test('allows a login again after 15 minutes', async () => {
    const user = await createLockedOutUser()
    server.clock.advance(15 * MINUTE_MS)
    expect((await logIn(server, user.email)).status).toBe(200)
  })

  test('does not count successful logins', async () => {
    const { user } = await createUser(server)
    await repeat(10, () => logIn(server, user.email))
    expect((await logIn(server, user.email)).status).toBe(200)
  })

  test('limits one client across addresses', async () => {
    const client = createClient(server)
    await repeat(AUTH_REQUESTS_PER_CLIENT.maxRequestCount, () => client.post('/auth/login', {}))
    const { status } = await client.post('/auth/login', {
      email: createEmail(),
      password: PASSWORD,
    })
    expect(status).toBe(429)
  })
})

describe('password change', () => {
  const change = { current_password: PASSWORD, new_password: NEW_PASSWORD }

  test('replaces the password', async () => {
    const client = await createUser(server)
    await client.put('/me/password', change)
    expect((await logIn(server, client.user.email)).status).toBe(401)
    expect((await logIn(server, client.user.email, NEW_PASSWORD)).status).toBe(200)
  })

  test.each(['incorrect', undefined])(
    'rejects the current password %s without a 401',
    async (password) => {
      const client = await createUser(server)
      const response = await client.put('/me/password', { ...change, current_password: password })
      expect(response).toMatchObject({ status: 422, body: { code: 'invalid_credentials' } })
    },
  )

  test('revokes only the other sessions', async () => {
    const client = await createUser(server)
    const otherClient = createClient(server, (await logIn(server, client.user.email)).body.token)
    await client.put('/me/password', change)
    expect((await client.get('/me')).status).toBe(200)
    expect((await otherClient.get('/me')).status).toBe(401)
  })

  test('sets a first password for an account that was created by code', async () => {
    const email = createEmail()
    const code = await receiveCode(server, email)
    const { body } = await createClient(server).post('/auth/verify', { email, code })
    await createClient(server, body.token).put('/me/password', { new_password: NEW_PASSWORD })
    expect((await logIn(server, email, NEW_PASSWORD)).body.user.has_password).toBe(true)
  })
})

describe('password reset', () => {
  async function resetPassword(email, client = createClient(server)) {
    const code = await receiveCode(server, email, '/auth/password-reset')
    return client.post('/auth/password-reset/confirm', { email, code, new_password: NEW_PASSWORD })
  }

  test('replaces the password', async () => {
    const { user } = await createUser(server)
    await resetPassword(user.email)
    expect((await logIn(server, user.email, NEW_PASSWORD)).body.user.id).toBe(user.id)
  })

  test('revokes earlier sessions', async () => {
    const client = await createUser(server)
    await resetPassword(client.user.email)
    expect((await client.get('/me')).status).toBe(401)
  })

  test('rejects a sign-in code', async () => {
    const { email } = (await createUser(server)).user
    const { body } = await createClient(server).post('/auth/password-reset/confirm', {
      email,
      code: await receiveCode(server, email),
      new_password: NEW_PASSWORD,
    })
    expect(body.code).toBe('invalid_code')
  })

  test('does not open an unverified account to the owner of its address', async () => {
    const registrant = await createUser(server, { isVerified: false })
    await createProperty(registrant)
    const { body } = await resetPassword(registrant.user.email)
    expect((await createClient(server, body.token).get('/properties')).body.data).toEqual([])
  })

  test("keeps an unverified account when the request has that account's session", async () => {
    const client = await createUser(server, { isVerified: false })
    const { body } = await resetPassword(client.user.email, client)
    expect(body).toMatchObject({ token: client.token, user: { id: client.user.id } })
  })

  test('tells only the mailbox that an address has no account', async () => {
    const email = createEmail()
    expect((await createClient(server).post('/auth/password-reset', { email })).status).toBe(202)
    expect((await readLatestMail(server, email)).subject).toBe(
      'No Lintel account uses this address',
    )
  })
})
