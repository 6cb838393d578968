import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { DEFAULT_CATEGORY_NAMES } from '@domain/inventory'
import { createMember, createUser, pullAll, selectRecords } from './support/clients'
import { createInventory } from './support/inventory'
import { MINUTE_MS, setUpTestServer } from './support/testServer'

const server = setUpTestServer()

test('gives a new account the default categories', async () => {
  const categories = selectRecords(await pullAll(await createUser(server)), 'categories')
  expect(categories.map(({ name }) => name).sort()).toEqual(DEFAULT_CATEGORY_NAMES)
})

describe.each([
  ['/categories', 'categories'],
  ['/brands', 'brands'],
  ['/groups', 'property_groups'],
])('%s', (path, table) => {
  test('resolves an existing name to that label', async () => {
    const client = await createUser(server)
    const label = (await client.post(path, { name: 'Étage' })).body
    expect((await client.post(path, { id: randomUUID(), name: ' étage' })).body).toEqual(label)
  })

  test("pulls a duplicate's id as deleted", async () => {
    const client = await createUser(server)
    await client.post(path, { name: 'Riverside' })
    const id = randomUUID()
    await client.post(path, { id, name: 'riverside' })
    expect((await pullAll(client)).changes).toContainEqual({ table, id, record: null })
  })

  test("does not reveal another user's label through a duplicate's id", async () => {
    const { id } = (await (await createUser(server)).post(path, { name: 'Private' })).body
    const client = await createUser(server)
    await client.post(path, { name: 'Riverside' })
    await client.post(path, { id, name: 'Riverside' })
    expect((await pullAll(client)).changes).toContainEqual({ table, id, record: null })
  })

  test('refuses a rename to a name that the list holds', async () => {
    const client = await createUser(server)
    await client.post(path, { name: 'Riverside' })
    const { id } = (await client.post(path, { name: 'Hillside' })).body
    expect((await client.patch(`${path}/${id}`, { name: 'RIVERSIDE' })).body.code).toBe('conflict')
  })

  test("refuses to delete another user's label", async () => {
    const { id } = (await (await createUser(server)).post(path, { name: 'Private' })).body
    expect((await (await createUser(server)).delete(`${path}/${id}`)).status).toBe(404)
  })
})

test('uncategorises both items of a deleted category', async () => {
  const { owner, createItem } = await createInventory(server)
  const { category_id } = await createItem({ category_name: 'Heating' })
  await createItem({ category_id })
  const { cursors } = await pullAll(owner)
  await owner.delete(`/categories/${category_id}`)
  const uncategorised = { category_id: null, category_name: null }
  expect(selectRecords(await pullAll(owner, cursors), 'items')).toMatchObject([
    uncategorised,
    uncategorised,
  ])
})

test("renames a brand on its items without changing the items' edit time", async () => {
  const { owner, createItem, getItem } = await createInventory(server)
  const item = await createItem({ brand_name: 'Bosh' })
  server.clock.advance(MINUTE_MS)
  await owner.patch(`/brands/${item.brand_id}`, { name: 'Bosch' })
  expect(await getItem(item.id)).toEqual({ ...item, brand_name: 'Bosch' })
})

test('renames the brand of items created during the rename', async () => {
  const { owner, path, createItem } = await createInventory(server)
  const { id } = (await owner.post('/brands', { name: 'Bosh' })).body
  await Promise.all([
    ...Array.from({ length: 4 }, () => createItem({ brand_id: id })),
    owner.patch(`/brands/${id}`, { name: 'Bosch' }),
  ])
  const items = (await owner.get(`${path}/items`)).body.data
  expect(items.map((item) => item.brand_name)).toEqual(Array(4).fill('Bosch'))
})

test.each([
  ['rename', (client, path) => client.patch(path, { name: 'Changed' })],
  ['delete', (client, path) => client.delete(path)],
])("keeps an item's brand after a %s by a member who can no longer edit", async (_name, write) => {
  const { property, path, getItem } = await createInventory(server)
  const editor = await createMember(server, property.id, 'editor')
  const item = (await editor.post(`${path}/items`, { name: 'Oven', brand_name: 'Neff' })).body
  await server.query("update memberships set role = 'viewer' where id = $1", [editor.membershipId])
  await write(editor, `/brands/${item.brand_id}`)
  expect((await getItem(item.id)).brand_name).toBe('Neff')
})
