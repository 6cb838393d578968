import { randomUUID } from 'node:crypto'
import { createClient, PASSWORD } from '../support/clients'

export function createEmail() {
  return `${randomUUID()}@lintel.example`
}

export async function readLatestMail(server, email) {
  await server.runQueuedJobs()
  return server.mailbox.listMessages(email).at(-1)
}

/** Requests a code at `path` and reads it from the mail. */
export async function receiveCode(server, email, path = '/auth/magic') {
  await createClient(server).post(path, { email })
  return /^\d{6}$/m.exec((await readLatestMail(server, email)).text)[0]
}

export function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000'
}

export function logIn(server, email, password = PASSWORD) {
  return createClient(server).post('/auth/login', { email, password })
}

export async function repeat(count, action) {
  for (let index = 0; index < count; index++) await action()
}
