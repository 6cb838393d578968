import { expect, test } from 'vitest'
import { createUser, pullAll, selectRecords } from '../support/clients'
import { setUpTestServer } from '../support/testServer'

const server = setUpTestServer()
const FIELDS = { name: 'Studio', rooms: [{ name: 'Hall', elements: ['Door', 'Walls'] }] }

async function createTemplate() {
  const owner = await createUser(server)
  const { body } = await owner.post('/report-templates', FIELDS)
  return { owner, id: body.id, path: `/report-templates/${body.id}` }
}

test('syncs a template to its owner', async () => {
  const { owner } = await createTemplate()
  expect(selectRecords(await pullAll(owner), 'report_templates')).toMatchObject([FIELDS])
})

test('renames a template and keeps its rooms', async () => {
  const { owner, path } = await createTemplate()
  await owner.patch(path, { name: 'Bedsit' })
  const { body } = await owner.get('/report-templates')
  expect(body.data).toMatchObject([{ ...FIELDS, name: 'Bedsit' }])
})

test('deletes a template', async () => {
  const { owner, path } = await createTemplate()
  await owner.delete(path)
  expect((await owner.get('/report-templates')).body.data).toEqual([])
})

test("does not delete another user's template", async () => {
  const { owner, id, path } = await createTemplate()
  await (await createUser(server)).delete(path)
  expect((await owner.get('/report-templates')).body.data).toMatchObject([{ id }])
})

test('rejects a template with more elements than a report allows', async () => {
  const owner = await createUser(server)
  const rooms = [{ name: 'Hall', elements: Array(1001).fill('Shelf') }]
  const { body } = await owner.post('/report-templates', { name: 'Huge', rooms })
  expect(body.code).toBe('report_too_large')
})
