import { randomUUID } from 'node:crypto'
import { expect } from '@playwright/test'
import { queryDatabase } from '../../dev/services/database'

export const PASSWORD = 'correct horse battery'

export function queryServerDatabase(sql, values) {
  return queryDatabase(process.env.E2E_DATABASE_URL, sql, values)
}

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@lintel.example`
}

/** Resolves to the response body, and throws unless the status is 2xx. */
export async function callApi(token, method, path, body) {
  const isJson = body && !(body instanceof FormData)
  const response = await fetch(process.env.E2E_API_URL + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`)
  return text ? JSON.parse(text) : null
}

/** A verified account, with helpers that call the API as that user. */
export async function createUser(fields = {}) {
  const session = await callApi(null, 'POST', '/auth/signup', {
    email: createEmail(),
    password: PASSWORD,
    display_name: 'Robin Hale',
    default_currency: 'GBP',
    ...fields,
  })
  await queryServerDatabase('update users set email_verified_at = created_at where id = $1', [
    session.user.id,
  ])
  return {
    ...session.user,
    session,
    call: (method, path, body) => callApi(session.token, method, path, body),
    upload(bytes) {
      const form = new FormData()
      form.append('file', new Blob([bytes]), 'upload')
      return callApi(session.token, 'POST', '/files', form)
    },
  }
}

/** Adds an active member without the invite flow. */
export function addMember(propertyId, user, role) {
  return queryServerDatabase(
    `insert into memberships (id, property_id, user_id, invite_email, role, status, created_at, updated_at)
     values (gen_random_uuid(), $1, $2, $3, $4, 'active', now(), now())`,
    [propertyId, user.id, user.email, role],
  )
}

/** Resolves to the newest mail to `address` whose subject matches. */
export async function waitForMail(address, subjectPattern = /./) {
  const findMessage = async () => {
    const messages = await (await fetch(`${process.env.E2E_MAILBOX_URL}/messages`)).json()
    return messages.find(({ to, subject }) => to === address && subjectPattern.test(subject))
  }
  await expect.poll(findMessage).toBeDefined()
  return findMessage()
}
