import { randomInt, randomUUID } from 'node:crypto'
import sharp from 'sharp'

export const PASSWORD = 'correct horse battery'

/** Each method resolves to `{ status, body, headers, bytes }`. Each client has its own address. */
export function createClient(server, token) {
  const remoteAddress = `127.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`
  async function send(method, url, payload, headers = {}) {
    const response = await server.app.inject({
      method,
      url,
      payload,
      remoteAddress,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    })
    const { 'content-type': type, 'content-encoding': encoding } = response.headers
    const isJson = type?.includes('json') && !encoding && response.body
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.body,
      headers: response.headers,
      bytes: response.rawPayload,
    }
  }
  return {
    token,
    send,
    get: (url, headers) => send('GET', url, undefined, headers),
    post: (url, body, headers) => send('POST', url, body, headers),
    put: (url, body, headers) => send('PUT', url, body, headers),
    patch: (url, body, headers) => send('PATCH', url, body, headers),
    delete: (url, headers) => send('DELETE', url, undefined, headers),
    upload(bytes, fields = {}, url = '/files', headers = {}) {
      const form = new FormData()
      form.append('file', new Blob([bytes]), 'upload')
      for (const [name, value] of Object.entries(fields)) form.append(name, value)
      return send('POST', url, form, headers)
    },
  }
}

/** Signs up a new account and returns its client, with `user`. */
export async function createUser(server, { isVerified = true, ...fields } = {}) {
  const { body } = await createClient(server).post('/auth/signup', {
    email: `${randomUUID()}@lintel.example`,
    password: PASSWORD,
    display_name: 'Robin Hale',
    default_currency: 'GBP',
    ...fields,
  })
  if (isVerified) {
    await server.query('update users set email_verified_at = created_at where id = $1', [
      body.user.id,
    ])
  }
  return { ...createClient(server, body.token), user: body.user }
}

export async function createProperty(client, fields = {}) {
  return (await client.post('/properties', { name: 'Alder House', ...fields })).body
}

/** Adds `user` to a property without the invite flow, and returns the membership's id. */
export async function insertMembership(server, propertyId, user, role, status) {
  const id = randomUUID()
  await server.query(
    `insert into memberships (id, property_id, user_id, invite_email, role, status, created_at, updated_at)
     values ($1, $2, $3, $4, $5, $6, $7, $7)`,
    [id, propertyId, user.id, user.email, role, status, server.clock.now()],
  )
  return id
}

/** Adds a new account to a property without the invite flow. */
export async function createMember(server, propertyId, role, status = 'active') {
  const client = await createUser(server)
  const membershipId = await insertMembership(server, propertyId, client.user, role, status)
  return { ...client, membershipId }
}

export function createJpeg({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer()
}

export async function uploadPhoto(client, options) {
  return (await client.upload(await createJpeg(options))).body
}

/** Pulls every page and returns the changes and the final cursors. */
export async function pullAll(client, cursors = {}) {
  const { body } = await client.post('/sync/pull', { cursors })
  if (!body.has_more) return body
  const remainder = await pullAll(client, body.cursors)
  return { ...remainder, changes: [...body.changes, ...remainder.changes] }
}

export function selectRecords({ changes }, table) {
  return changes.filter((change) => change.table === table).map((change) => change.record)
}
