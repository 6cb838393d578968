import { AxiosError } from 'axios'
import { createId } from '@/lib/ids'
import { SessionManager } from '@/session/sessionManager'
import { createTestPlatform } from './testPlatform'

export const CREATED_AT = '2026-01-05T09:00:00.000Z'

/** Answers the client's requests with `handler({ method, path, body, headers })`. */
export function stubServer(api, handler) {
  const requests = []
  api.http.defaults.adapter = async (config) => {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      body: config.data && JSON.parse(config.data),
      headers: config.headers,
    }
    requests.push(request)
    const response = await handler(request)
    if (!response) throw new AxiosError('Network Error', 'ERR_NETWORK')
    const { status = 200, body = null, headers = { 'lintel-server-time': Date.now() } } = response
    return { status, data: JSON.stringify(body), headers, config }
  }
  return requests
}

export function buildUser(fields = {}) {
  return {
    id: createId(),
    email: 'robin@lintel.example',
    email_verified_at: CREATED_AT,
    email_released_at: null,
    has_password: true,
    display_name: 'Robin Hale',
    default_currency: 'GBP',
    is_digest_enabled: true,
    deletion_requested_at: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...fields,
  }
}

export function buildProperty(fields = {}) {
  return {
    id: createId(),
    owner_id: createId(),
    name: 'Alder House',
    type: 'house',
    address: '14 Alder Road, Bristol',
    notes: null,
    cover_key: null,
    role: 'owner',
    permissions: [
      'read',
      'edit_records',
      'edit_property',
      'manage_members',
      'hand_over',
      'delete_property',
    ],
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...fields,
  }
}

/** A signed-in account with no signal. `records` maps table names to what the server had sent. */
export async function openTestAccount(
  records = {},
  {
    platform = createTestPlatform(),
    user = buildUser(),
    sessionManager = new SessionManager(platform, jest.fn()),
  } = {},
) {
  await sessionManager.signIn({ token: 'test-token', user })
  const { account } = sessionManager.state.getState()
  for (const api of [sessionManager.api, account.api]) stubServer(api, () => undefined)
  account.outbox.onQueued = () => undefined
  await account.database.write((batch) => {
    for (const [table, tableRecords] of Object.entries(records))
      batch.putRecords(table, tableRecords)
  })
  return { account, platform, user, sessionManager }
}
