import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { getEffectiveWarrantyEnd } from '@domain/warranty'
import { createMember, createUser, pullAll, selectRecords, uploadPhoto } from './support/clients'
import { createInventory } from './support/inventory'
import { MINUTE_MS, setUpTestServer, START_TIME } from './support/testServer'

const server = setUpTestServer()

describe('create', () => {
  test("requires only a name, and uses the account's currency", async () => {
    const { owner, path } = await createInventory(server)
    const response = await owner.post(`${path}/items`, { name: 'Kettle' })
    expect(response).toMatchObject({ status: 201, body: { name: 'Kettle', currency: 'GBP' } })
  })

  test('returns the stored item for a repeated id', async () => {
    const { createItem } = await createInventory(server)
    const item = await createItem()
    expect(await createItem({ id: item.id, name: 'Oven' })).toEqual(item)
  })

  test("refuses the id of another property's item", async () => {
    const foreignItem = await (await createInventory(server)).createItem()
    const { createItem } = await createInventory(server)
    expect((await createItem({ id: foreignItem.id })).code).toBe('conflict')
  })

  test('returns a price with two decimal places', async () => {
    const { createItem } = await createInventory(server)
    expect((await createItem({ price: '1299' })).price).toBe('1299.00')
  })

  test.each([
    ['price', '1.234'],
    ['price', '-5'],
    ['price', 19.99],
    ['purchase_date', '2025-02-29'],
    ['purchase_date', '2025-02-01T00:00:00Z'],
    ['warranty_months', 1201],
    ['currency', 'pounds'],
    ['name', ' '],
  ])('refuses %s %j', async (field, value) => {
    const { createItem } = await createInventory(server)
    expect((await createItem({ [field]: value })).field_errors).toHaveProperty(field)
  })

  test("refuses another user's photo", async () => {
    const { createItem } = await createInventory(server)
    const { storage_key } = await uploadPhoto(await createUser(server))
    expect((await createItem({ photo_key: storage_key })).code).toBe('invalid_reference')
  })

  test.each([
    [{ purchase_date: '2024-03-10', warranty_months: 24 }, '2026-03-10'],
    [{ purchase_date: '2024-01-31', warranty_months: 1 }, '2024-02-29'],
    [{ purchase_date: '2024-02-29', warranty_months: 12 }, '2025-02-28'],
    [
      { purchase_date: '2024-03-10', warranty_months: 24, warranty_end: '2025-01-01' },
      '2025-01-01',
    ],
    [{ warranty_months: 24 }, null],
    [{ warranty_end: '2025-01-01', has_lifetime_warranty: true }, null],
  ])('agrees with the app that %j ends on %s', async (terms, expectedEnd) => {
    const item = await (await createInventory(server)).createItem(terms)
    expect(item.effective_warranty_end).toBe(expectedEnd)
    expect(getEffectiveWarrantyEnd(item)).toBe(expectedEnd)
  })
})

describe('labels', () => {
  test('matches a category name in any letter case', async () => {
    const { createItem } = await createInventory(server)
    expect((await createItem({ category_name: ' HEATING ' })).category_name).toBe('Heating')
  })

  test('creates one brand for concurrent items in two properties', async () => {
    const { owner, path } = await createInventory(server)
    const otherPath = `/properties/${(await owner.post('/properties', { name: 'Flat' })).body.id}`
    const [first, second] = await Promise.all([
      owner.post(`${path}/items`, { name: 'Oven', brand_name: 'Électrolux' }),
      owner.post(`${otherPath}/items`, { name: 'Hob', brand_name: 'électrolux' }),
    ])
    expect(second.body.brand_id).toBe(first.body.brand_id)
    expect((await owner.get('/brands')).body.data).toHaveLength(1)
  })

  test('copies the name of a brand given by id', async () => {
    const { owner, createItem } = await createInventory(server)
    const brand = (await owner.post('/brands', { name: 'Miele' })).body
    expect((await createItem({ brand_id: brand.id })).brand_name).toBe('Miele')
  })

  test("refuses another user's brand id", async () => {
    const brand = (await (await createUser(server)).post('/brands', { name: 'Miele' })).body
    const { createItem } = await createInventory(server)
    expect((await createItem({ brand_id: brand.id })).field_errors).toHaveProperty('brand_id')
  })

  test("keeps the owner's labels when an editor sends the whole item back", async () => {
    const { property, path, createItem } = await createInventory(server)
    const item = await createItem({ category_name: 'Heating', brand_name: 'Vaillant' })
    const editor = await createMember(server, property.id, 'editor')
    expect((await editor.patch(`${path}/items/${item.id}`, item)).body).toEqual(item)
  })

  test.each(['category_id', 'category_name'])(
    'clears the category for a null %s',
    async (field) => {
      const { owner, path, createItem } = await createInventory(server)
      const item = await createItem({ category_name: 'Heating' })
      const { body } = await owner.patch(`${path}/items/${item.id}`, { [field]: null })
      expect(body).toMatchObject({ category_id: null, category_name: null })
    },
  )
})

describe('update', () => {
  test('keeps the fields that the request omits', async () => {
    const { owner, path, createItem } = await createInventory(server)
    const item = await createItem({ brand_name: 'Neff', purchase_date: '2024-03-10' })
    const { body } = await owner.patch(`${path}/items/${item.id}`, { room: 'Kitchen' })
    expect(body).toEqual({ ...item, room: 'Kitchen' })
  })

  test('refuses an edit older than the stored one', async () => {
    const { owner, path, createItem } = await createInventory(server)
    server.clock.advance(MINUTE_MS)
    const item = await createItem()
    const { body } = await owner.patch(`${path}/items/${item.id}`, { updated_at: START_TIME })
    expect(body.code).toBe('stale_write')
  })
})

describe('access', () => {
  const WRITES = [
    ['create', (client, path) => client.post(`${path}/items`, { name: 'Oven' })],
    ['update', (client, path, id) => client.patch(`${path}/items/${id}`, { name: 'Oven' })],
    ['delete', (client, path, id) => client.delete(`${path}/items/${id}`)],
    [
      'bulk update',
      (client, path, id) =>
        client.post(`${path}/items/bulk-update`, { item_ids: [id], room: 'Hall' }),
    ],
    [
      'bulk delete',
      (client, path, id) => client.post(`${path}/items/bulk-delete`, { item_ids: [id] }),
    ],
  ]

  test.each(WRITES)('rejects an item %s from a viewer', async (_name, write) => {
    const { property, path, createItem } = await createInventory(server)
    const viewer = await createMember(server, property.id, 'viewer')
    expect((await write(viewer, path, (await createItem()).id)).status).toBe(403)
  })

  test.each(WRITES)("leaves another property's item unchanged by a %s", async (_name, write) => {
    const { createItem, getItem } = await createInventory(server)
    const item = await createItem()
    const other = await createInventory(server)
    await write(other.owner, other.path, item.id)
    expect(await getItem(item.id)).toEqual(item)
  })

  test('hides the list from a non-member', async () => {
    const { path } = await createInventory(server)
    expect((await (await createUser(server)).get(`${path}/items`)).status).toBe(404)
  })
})

describe('bulk changes', () => {
  test('changes the room and category of the selected items only', async () => {
    const { owner, path, createItem, getItem } = await createInventory(server)
    const [selected, unselected] = [await createItem(), await createItem()]
    const changes = { room: 'Loft', category_name: 'Tools' }
    await owner.post(`${path}/items/bulk-update`, { item_ids: [selected.id], ...changes })
    expect(await getItem(selected.id)).toMatchObject(changes)
    expect(await getItem(unselected.id)).toEqual(unselected)
  })

  test('changes nothing when one item has a newer edit', async () => {
    const { owner, path, createItem, getItem } = await createInventory(server)
    const olderItem = await createItem()
    server.clock.advance(MINUTE_MS)
    const { body } = await owner.post(`${path}/items/bulk-update`, {
      item_ids: [olderItem.id, (await createItem()).id],
      room: 'Loft',
      updated_at: START_TIME,
    })
    expect(body.code).toBe('stale_write')
    expect(await getItem(olderItem.id)).toEqual(olderItem)
  })

  test('deletes the selected items that still exist', async () => {
    const { owner, path, createItem } = await createInventory(server)
    const itemIds = [(await createItem()).id, randomUUID()]
    const { body } = await owner.post(`${path}/items/bulk-delete`, { item_ids: itemIds })
    expect(body).toEqual({ item_count: 1 })
  })
})

describe('list and pull', () => {
  test('pages through every item once, in the shape of a single item', async () => {
    const { owner, path, createItem } = await createInventory(server)
    const items = [await createItem({ price: '19.90' }), await createItem(), await createItem()]
    const firstPage = (await owner.get(`${path}/items?limit=2`)).body
    const lastPage = (await owner.get(`${path}/items?limit=2&cursor=${firstPage.next_cursor}`)).body
    expect([...firstPage.data, ...lastPage.data]).toEqual(
      items.toSorted((left, right) => (left.id < right.id ? -1 : 1)),
    )
    expect(lastPage.next_cursor).toBeNull()
  })

  test('returns an empty page for a property with no items', async () => {
    const { owner, path } = await createInventory(server)
    expect((await owner.get(`${path}/items`)).body).toEqual({ data: [], next_cursor: null })
  })

  test("gives a member the names of the owner's labels", async () => {
    const { property, createItem } = await createInventory(server)
    const item = await createItem({ category_name: 'Heating', brand_name: 'Vaillant' })
    const viewer = await createMember(server, property.id, 'viewer')
    expect(selectRecords(await pullAll(viewer), 'items')).toEqual([item])
  })
})
