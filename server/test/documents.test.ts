import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createMember, createUser, pullAll, selectRecords, uploadPhoto } from './support/clients'
import { createInventory } from './support/inventory'
import { setUpTestServer } from './support/testServer'

const server = setUpTestServer()

test('takes the type and size from the stored file', async () => {
  const { owner, createDocument } = await createInventory(server)
  const document = await createDocument({ mime: 'application/pdf', size_bytes: 1 })
  const { bytes } = await owner.get(`/files/${document.storage_key}`)
  expect(document).toMatchObject({ mime: 'image/jpeg', size_bytes: bytes.length })
})

test('returns the stored document for a repeated id', async () => {
  const { createDocument } = await createInventory(server)
  const document = await createDocument()
  expect(await createDocument({ id: document.id, title: 'Manual' })).toEqual(document)
})

test("refuses another user's file", async () => {
  const { storage_key } = await uploadPhoto(await createUser(server))
  const { createDocument } = await createInventory(server)
  expect((await createDocument({ storage_key })).code).toBe('invalid_reference')
})

test('links the item in item_id', async () => {
  const { createItem, createDocument } = await createInventory(server)
  const { id } = await createItem()
  expect(await createDocument({ item_id: id })).toMatchObject({ item_id: id, item_ids: [id] })
})

test('pulls links under their client-made ids', async () => {
  const { owner, createItem, createDocument } = await createInventory(server)
  const links = [
    { id: randomUUID(), item_id: (await createItem()).id },
    { id: randomUUID(), item_id: (await createItem()).id },
  ]
  await createDocument({ links })
  const records = selectRecords(await pullAll(owner), 'document_links')
  expect(new Set(records.map(({ id, item_id }) => ({ id, item_id })))).toEqual(new Set(links))
})

test("refuses a link to another property's item", async () => {
  const foreignItem = await (await createInventory(server)).createItem()
  const { createDocument } = await createInventory(server)
  expect((await createDocument({ item_id: foreignItem.id })).code).toBe('invalid_reference')
})

test('saves a document whose item was deleted meanwhile', async () => {
  const { owner, path, createItem, createDocument } = await createInventory(server)
  const item = await createItem()
  await owner.delete(`${path}/items/${item.id}`)
  expect(await createDocument({ item_id: item.id })).toMatchObject({ item_ids: [] })
})

test('keeps the documents of a deleted item', async () => {
  const { owner, path, createItem, createDocument } = await createInventory(server)
  const item = await createItem()
  const { id } = await createDocument({ item_id: item.id })
  await owner.delete(`${path}/items/${item.id}`)
  expect((await owner.get(`${path}/documents`)).body.data).toMatchObject([{ id, item_id: null }])
})

test("keeps both members' concurrent links", async () => {
  const { owner, property, path, createItem, createDocument } = await createInventory(server)
  const editor = await createMember(server, property.id, 'editor')
  const itemIds = [(await createItem()).id, (await createItem()).id]
  const documentPath = `${path}/documents/${(await createDocument()).id}`
  await Promise.all([
    owner.post(`${documentPath}/links`, { links: [{ item_id: itemIds[0] }] }),
    editor.post(`${documentPath}/links`, { links: [{ item_id: itemIds[1] }] }),
  ])
  expect((await owner.get(documentPath)).body.item_ids.sort()).toEqual(itemIds.sort())
})

test('leaves one link when two devices link the same item', async () => {
  const { owner, path, createItem, createDocument } = await createInventory(server)
  const item = await createItem()
  const { id } = await createDocument({ item_id: item.id })
  const link = { id: randomUUID(), item_id: item.id }
  await owner.post(`${path}/documents/${id}/links`, { links: [link] })
  expect(selectRecords(await pullAll(owner), 'document_links')).toMatchObject([null, link])
})

test('unlinks only the named item', async () => {
  const { owner, path, createItem, createDocument } = await createInventory(server)
  const [kept, unlinked] = [await createItem(), await createItem()]
  const { id } = await createDocument({ links: [{ item_id: kept.id }, { item_id: unlinked.id }] })
  const { body } = await owner.post(`${path}/documents/${id}/links`, {
    unlinked_item_ids: [unlinked.id],
  })
  expect(body.item_ids).toEqual([kept.id])
})

test('replaces the links when item_id changes', async () => {
  const { owner, path, createItem, createDocument } = await createInventory(server)
  const { id } = await createDocument({ item_id: (await createItem()).id })
  const item = await createItem()
  const { body } = await owner.patch(`${path}/documents/${id}`, { item_id: item.id })
  expect(body.item_ids).toEqual([item.id])
})

test('keeps the links through a rename', async () => {
  const { owner, path, createItem, createDocument } = await createInventory(server)
  const document = await createDocument({ item_id: (await createItem()).id })
  const { body } = await owner.patch(`${path}/documents/${document.id}`, { title: 'Invoice' })
  expect(body).toEqual({ ...document, title: 'Invoice' })
})

const WRITES = [
  ['update', (client, path) => client.patch(path, { title: 'Changed' })],
  ['link change', (client, path) => client.post(`${path}/links`, {})],
  ['delete', (client, path) => client.delete(path)],
]

test.each(WRITES)('rejects a document %s from a viewer', async (_name, write) => {
  const { property, path, createDocument } = await createInventory(server)
  const viewer = await createMember(server, property.id, 'viewer')
  const { id } = await createDocument()
  expect((await write(viewer, `${path}/documents/${id}`)).status).toBe(403)
})

test.each(WRITES)("rejects a %s of another property's document", async (_name, write) => {
  const { id } = await (await createInventory(server)).createDocument()
  const { owner, path } = await createInventory(server)
  expect((await write(owner, `${path}/documents/${id}`)).status).toBe(404)
})
