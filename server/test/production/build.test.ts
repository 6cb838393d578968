import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readdirSync, readFileSync } from 'node:fs'
import { json } from 'node:stream/consumers'
import { afterAll, beforeAll, expect, test } from 'vitest'
import packageJson from '../../package.json'
import { PASSWORD } from '../support/clients'
import { drawScannedPdf } from '../support/receipts'
import { createDeployment, POLL_OPTIONS } from './deployment'

let deployment, server

beforeAll(async () => {
  deployment = await createDeployment()
  server = await deployment.startProcess()
}, 180_000)

afterAll(async () => {
  await server.stop()
  await deployment.remove()
})

function createSignUpRequest() {
  return { email: `${randomUUID()}@lintel.example`, password: PASSWORD, display_name: 'Robin Hale' }
}

function readBuildOutput(extension) {
  return readdirSync('dist', { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(`dist/${name}`, 'utf8'))
}

test('signs up over HTTPS', async () => {
  expect(await server.post('/auth/signup', createSignUpRequest())).toMatchObject({
    status: 201,
    headers: { 'strict-transport-security': expect.stringContaining('max-age=') },
  })
})

test('does not answer plain HTTP', async () => {
  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow(
    'fetch failed',
  )
})

test('sends mail over STARTTLS from its job runner', async () => {
  const { email } = createSignUpRequest()
  await server.post('/auth/magic', { email })
  await expect.poll(() => deployment.mailbox.listMessages(email), POLL_OPTIONS).toHaveLength(1)
})

test('logs no address, name, password, code, token or client address', async () => {
  const account = createSignUpRequest()
  const { body } = await server.post('/auth/signup', account)
  await server.post('/auth/login', { ...account, password: 'an incorrect password' })
  await server.post('/auth/signup', {
    ...account,
    email: `2${account.email}`,
    display_name: 'Robin\0',
  })
  await server.post(`/unknown?email=${account.email}`, {})
  const [page] = await once(
    server.openRequest('GET', `/open/verify?email=${account.email}&code=987654`).end(),
    'response',
  )
  page.resume()
  await server.waitForLog(/"route":"\/open\/\*"/)

  const personalValues = [
    account.email,
    'Robin',
    PASSWORD,
    'incorrect',
    'code=',
    body.token,
    'remoteAddress',
  ]
  expect(personalValues.filter((value) => server.getLog().includes(value))).toEqual([])
})

test('completes a request in progress and exits on SIGTERM', async () => {
  const instance = await deployment.startProcess()
  const request = instance.openRequest('POST', '/auth/signup', { expect: '100-continue' })
  await once(request, 'continue')
  const exitCode = instance.stop()
  await instance.waitForLog(/Shutting down/)

  const [response] = await once(request.end(JSON.stringify(createSignUpRequest())), 'response')
  expect(response.statusCode).toBe(201)
  expect(await exitCode).toBe(0)
})

test('makes a phone pull everything again after reset-epoch', async () => {
  const { token } = (await server.post('/auth/signup', createSignUpRequest())).body
  const pull = async (body) =>
    (await server.post('/sync/pull', body, { authorization: `Bearer ${token}` })).body
  const { cursors, epoch, changes } = await pull({ cursors: {} })
  await deployment.runScript('reset-epoch')
  expect((await pull({ cursors, epoch })).changes).toEqual(changes)
})

test('extracts a receipt with its bundled worker', async () => {
  const { token } = (await server.post('/auth/signup', createSignUpRequest())).body
  const headers = { authorization: `Bearer ${token}` }
  const form = new FormData()
  form.append('file', new Blob([drawScannedPdf()]), 'receipt.pdf')
  const multipart = new Response(form)
  const upload = server.openRequest('POST', '/files', {
    ...headers,
    'content-type': multipart.headers.get('content-type'),
  })
  const [response] = await once(upload.end(Buffer.from(await multipart.arrayBuffer())), 'response')
  const scan = await server.post(
    '/scans',
    { storage_key: (await json(response)).storage_key },
    headers,
  )

  const { body } = await server.post(`/scans/${scan.body.id}/extract`, {}, headers)
  expect(body).toMatchObject({ fields: { total: '342.49' } })
})

test('imports only production dependencies', () => {
  const packageNames = readBuildOutput('.js')
    .flatMap((source) => [...source.matchAll(/^import .*?"((?:@[^/]+\/)?[^/".]+)[^"]*";$/gm)])
    .map(([, name]) => name)
    .filter((name) => !name.startsWith('node:'))
  expect(Object.keys(packageJson.dependencies)).toEqual(
    expect.arrayContaining([...new Set(packageNames)]),
  )
})

test('contains no code from dev/ or test/', () => {
  const sourcePaths = readBuildOutput('.map').flatMap((text) => JSON.parse(text).sources)
  expect(sourcePaths.filter((path) => !/^(\.\.\/)+(src|domain)\//.test(path))).toEqual([])
})
