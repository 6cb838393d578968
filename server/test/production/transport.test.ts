import { afterAll, beforeAll, expect, test } from 'vitest'
import { buildApp } from '@/app'
import { createMailer } from '@/mail/mailer'
import { setUpTestServer } from '../support/testServer'

const server = setUpTestServer()
const PROXY_ADDRESS = '127.0.0.2'
let configuration, app

beforeAll(async () => {
  configuration = {
    ...server.dependencies.configuration,
    NODE_ENV: 'production',
    TRUSTED_PROXIES: PROXY_ADDRESS,
  }
  app = await buildApp({ ...server.dependencies, configuration })
})

afterAll(() => app.close())

function openPage(remoteAddress, protocol) {
  return app.inject({
    url: '/open/inbox',
    remoteAddress,
    headers: { 'x-forwarded-proto': protocol },
  })
}

test('accepts a request that the trusted proxy received over HTTPS', async () => {
  expect((await openPage(PROXY_ADDRESS, 'https')).statusCode).toBe(200)
})

test('refuses a request that the trusted proxy received over HTTP', async () => {
  expect((await openPage(PROXY_ADDRESS, 'http')).json().code).toBe('tls_required')
})

test('ignores X-Forwarded-Proto from any other address', async () => {
  expect((await openPage('127.0.0.3', 'https')).json().code).toBe('tls_required')
})

test('answers a health check over HTTP', async () => {
  expect((await app.inject({ url: '/health' })).statusCode).toBe(200)
})

test.each(['', '?ignoreTLS=true', '?opportunisticTLS=true'])(
  'sends no mail to a server without STARTTLS, with the SMTP_URL query "%s"',
  async (query) => {
    const mailer = createMailer({ ...configuration, SMTP_URL: server.mailbox.url + query })
    const mail = { to: 'robin@lintel.example', subject: 'Code', html: '', text: '' }
    await expect(mailer.send(mail)).rejects.toThrow('STARTTLS')
  },
)
