import { describe, expect, test } from 'vitest'
import { createClient, createProperty, createUser, PASSWORD } from '../support/clients'
import { createParties } from '../support/sharing'
import { MINUTE_MS, setUpTestServer, START_TIME } from '../support/testServer'
import {
  createEmail,
  getIncorrectCode,
  logIn,
  readLatestMail,
  receiveCode,
  repeat,
} from './support'

const server = setUpTestServer()

function verify(fields, client = createClient(server)) {
  return client.post('/auth/verify', fields)
}

async function requestCode(email = createEmail()) {
  return { email, code: await receiveCode(server, email) }
}

describe('codes', () => {
  test('signs in to a verified account', async () => {
    const { user } = await createUser(server)
    const { body } = await verify(await requestCode(user.email))
    expect((await createClient(server, body.token).get('/me')).body.id).toBe(user.id)
  })

  test('creates a verified account for a new address', async () => {
    const fields = await requestCode('robin.hale+flat@lintel.example')
    expect((await verify({ ...fields, default_currency: 'EUR' })).body.user).toMatchObject({
      display_name: 'Robin Hale',
      default_currency: 'EUR',
      email_verified_at: START_TIME,
      has_password: false,
    })
  })

  test('mails a link that carries the address and the code', async () => {
    const fields = await requestCode(`a+b.${createEmail()}`)
    const url = new URL(/https:\S+/.exec((await readLatestMail(server, fields.email)).text)[0])
    expect(url.pathname).toBe('/open/verify')
    expect(Object.fromEntries(url.searchParams)).toEqual(fields)
  })

  test('accepts only one of two concurrent uses', async () => {
    const fields = await requestCode()
    const responses = await Promise.all([verify(fields), verify(fields)])
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400])
  })

  test.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes answers %i', async (minuteCount, expectedStatus) => {
    const fields = await requestCode()
    server.clock.advance(minuteCount * MINUTE_MS)
    expect((await verify(fields)).status).toBe(expectedStatus)
  })

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i incorrect attempts answers %i', async (attemptCount, expectedStatus) => {
    const fields = await requestCode()
    await repeat(attemptCount, () => verify({ ...fields, code: getIncorrectCode(fields.code) }))
    expect((await verify(fields)).status).toBe(expectedStatus)
  })

  test("rejects another address's code", async () => {
    const { code } = await requestCode()
    expect((await verify({ email: createEmail(), code })).body.code).toBe('invalid_code')
  })

  test('stores the code as a hash', async () => {
    const { email } = await requestCode()
    const [row] = await server.query('select code_hash from email_codes where email = $1', [email])
    expect(row.code_hash).toMatch(/^\$argon2id\$/)
  })

  test('refuses a sixth code for one address in 15 minutes', async () => {
    const email = createEmail()
    const send = () => createClient(server).post('/auth/magic', { email })
    await repeat(5, send)
    expect((await send()).status).toBe(429)
  })

  test('removes expired codes daily', async () => {
    const { email } = await requestCode()
    server.clock.advance(16 * MINUTE_MS)
    await server.runDailyJob('delete_expired_codes')
    expect(await server.listTablesContaining(email)).toEqual([])
  })
})

describe('an unverified account', () => {
  async function createRegistrant() {
    const registrant = await createUser(server, { isVerified: false })
    const property = await createProperty(registrant)
    return { registrant, property, fields: await requestCode(registrant.user.email) }
  }

  test('is verified from its own session, which continues', async () => {
    const { registrant, fields } = await createRegistrant()
    expect((await verify(fields, registrant)).body).toMatchObject({
      token: registrant.token,
      user: { id: registrant.user.id, email_verified_at: START_TIME },
    })
  })

  test('is verified from another device with its password', async () => {
    const { registrant, fields } = await createRegistrant()
    const { body } = await verify({ ...fields, password: PASSWORD })
    expect(body.user).toMatchObject({ id: registrant.user.id, email_verified_at: START_TIME })
  })

  test('keeps its address after an incorrect password', async () => {
    const { registrant, fields } = await createRegistrant()
    expect((await verify({ ...fields, password: 'incorrect' })).body.code).toBe(
      'invalid_credentials',
    )
    expect((await registrant.get('/me')).body.email_released_at).toBeNull()
  })

  test('asks for the password and keeps the code valid when may_replace_account is false', async () => {
    const { fields } = await createRegistrant()
    expect((await verify({ ...fields, may_replace_account: false })).body.code).toBe(
      'password_required',
    )
    expect((await verify({ ...fields, password: PASSWORD })).status).toBe(200)
  })

  test("gives the address's owner a new, empty account", async () => {
    const { fields } = await createRegistrant()
    const { body } = await verify(fields)
    expect((await createClient(server, body.token).get('/properties')).body.data).toEqual([])
  })

  test("is not verified by another account's session", async () => {
    const { registrant, fields } = await createRegistrant()
    await verify(fields, await createUser(server))
    expect((await registrant.get('/me')).body).toMatchObject({
      email_verified_at: null,
      email_released_at: START_TIME,
    })
  })

  test('keeps its data and its login after releasing the address', async () => {
    const { property, fields } = await createRegistrant()
    await verify(fields)
    const client = createClient(server, (await logIn(server, fields.email)).body.token)
    expect((await client.get('/properties')).body.data).toMatchObject([{ id: property.id }])
  })

  test('chooses another address after releasing its own', async () => {
    const { registrant, fields } = await createRegistrant()
    await verify(fields)
    const email = createEmail()
    expect((await registrant.put('/me/email', { email })).body).toMatchObject({
      email,
      email_released_at: null,
    })
  })

  test('cannot take back a released address', async () => {
    const { registrant, fields } = await createRegistrant()
    await verify(fields)
    const { body } = await registrant.put('/me/email', { email: fields.email })
    expect(body.code).toBe('email_taken')
  })

  test('cannot verify a corrected address with the code of its earlier one', async () => {
    const { registrant, fields } = await createRegistrant()
    const email = createEmail()
    await Promise.all([registrant.put('/me/email', { email }), verify(fields, registrant)])
    const { body } = await registrant.get('/me')
    expect(body).not.toMatchObject({ email, email_verified_at: START_TIME })
  })
})

test('refuses to change a verified address', async () => {
  const client = await createUser(server)
  const { body } = await client.put('/me/email', { email: createEmail() })
  expect(body.code).toBe('email_already_verified')
})

describe('an invite to an unverified address', () => {
  async function createInvitedRegistrant() {
    const { recipient, invite } = await createParties(server, { isVerified: false })
    await invite()
    return { registrant: recipient, fields: await requestCode(recipient.user.email) }
  }

  test('appears once the account verifies it', async () => {
    const { registrant, fields } = await createInvitedRegistrant()
    await verify(fields, registrant)
    expect((await registrant.get('/inbox')).body.invites).toHaveLength(1)
  })

  test("goes to the address's owner and not to the registrant", async () => {
    const { registrant, fields } = await createInvitedRegistrant()
    const addressOwner = createClient(server, (await verify(fields)).body.token)
    expect((await addressOwner.get('/inbox')).body.invites).toHaveLength(1)
    expect((await registrant.get('/inbox')).body.invites).toEqual([])
  })
})
