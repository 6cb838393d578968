import { expect, test } from 'vitest'
import { readConfiguration } from '@/configuration'

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/lintel',
  PUBLIC_URL: 'https://lintel.example',
  SMTP_URL: 'smtps://mail.lintel.example',
  STORAGE_DIRECTORY: '/var/lib/lintel',
  TRUSTED_PROXIES: 'loopback',
}

test('defaults to production', () => {
  expect(readConfiguration(ENVIRONMENT)).toMatchObject({ NODE_ENV: 'production', PORT: 3000 })
})

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  const { [name]: omitted, ...environment } = ENVIRONMENT
  expect(() => readConfiguration(environment)).toThrow(name)
})

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://localhost/lintel'],
  ['PUBLIC_URL', 'http://lintel.example'],
  ['PUBLIC_URL', 'https://lintel.example/'],
  ['SMTP_URL', 'mail.lintel.example'],
  ['TLS_KEY_FILE', 'key-without-certificate.pem'],
])('rejects %s=%s', (name, value) => {
  expect(() => readConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(name)
})
