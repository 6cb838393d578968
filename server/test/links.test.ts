import { expect, test } from 'vitest'
import { createAppLink } from '@/modules/links/appLinks'
import { createClient } from './support/clients'
import { setUpTestServer } from './support/testServer'

const server = setUpTestServer()

function openLink(path) {
  return createClient(server).get(createAppLink(server.dependencies.configuration, path))
}

test('links to the same path in the app', async () => {
  const { body } = await openLink('inbox')
  expect(body).toContain('href="lintel://inbox"')
})

test('passes the sign-in parameters to the app', async () => {
  const { body } = await openLink('verify?email=a%2Bb%40lintel.example&code=012345')
  expect(body).toContain('href="lintel://verify?email=a%2Bb%40lintel.example&#38;code=012345"')
})

test('links to the first screen when the path is malformed', async () => {
  const { body } = await openLink('%22%3E%3Cimg%20src=x%3E')
  expect(body).toContain('href="lintel://"')
})

test('forbids caching the page', async () => {
  expect((await openLink('inbox')).headers['cache-control']).toBe('no-store')
})
