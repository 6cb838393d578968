import pg from 'pg'
import { expect, test, vi } from 'vitest'
import { createMember, createUser, pullAll, selectRecords } from '../support/clients'
import { setUpTestServer } from '../support/testServer'
import { createTransferInventory } from './support'

const server = setUpTestServer()
const CSV =
  'Item,Category,Brand,Purchased,Warranty\nBoiler, heating ,Vaillant,2024-03-10,24\nKettle,Kitchen,vaillant,,'
const CSV_WITH_ERROR = 'Item,Price\nLamp,20\nDesk,cheap'

test('a preview returns items and errors', async () => {
  const { preview } = await createTransferInventory(server)
  expect(await preview(CSV_WITH_ERROR)).toMatchObject({
    status: 200,
    body: {
      items: [{ name: 'Lamp', price: '20.00', currency: 'GBP' }],
      validation_errors: [{ row: 3, column: 'Price', code: 'not_a_number' }],
    },
  })
})

test('a preview saves nothing', async () => {
  const { preview } = await createTransferInventory(server)
  await preview('Item,Brand\nPreviewed lamp,Previewed brand')
  expect(await server.listTablesContaining('Previewed')).toEqual([])
})

test('a preview takes its options from the form', async () => {
  const { preview } = await createTransferInventory(server)
  const fields = {
    mapping: '["name",null,"purchase_date"]',
    date_order: 'day_first',
    has_header: 'false',
  }
  const { body } = await preview('Lamp,x,03/04/2024', fields)
  expect(body.items).toMatchObject([{ name: 'Lamp', purchase_date: '2024-04-03' }])
})

test.each([
  { mapping: '[' },
  { mapping: '["owner"]' },
  { date_order: 'any' },
  { currency: 'pounds' },
])('refuses the option %j', async (fields) => {
  const { preview } = await createTransferInventory(server)
  expect((await preview('Item\nLamp', fields)).status).toBe(400)
})

test('refuses a file above the size limit', async () => {
  const { preview } = await createTransferInventory(server)
  expect((await preview(Buffer.alloc(21 * 2 ** 20, 'a'))).body.code).toBe('file_too_large')
})

test('refuses a body that is not multipart', async () => {
  const { owner, path } = await createTransferInventory(server)
  expect((await owner.post(`${path}/imports/preview`, {})).status).toBe(400)
})

test.each(['preview', 'confirm'])(
  '%s refuses a viewer and hides the property from a stranger',
  async (call) => {
    const { property, path } = await createTransferInventory(server)
    const url = `${path}/imports${call === 'preview' ? '/preview' : ''}`
    const viewer = await createMember(server, property.id, 'viewer')
    expect((await viewer.upload(CSV, {}, url)).status).toBe(403)
    expect((await (await createUser(server)).upload(CSV, {}, url)).status).toBe(404)
  },
)

test('imported items reach the pull', async () => {
  const { confirm, owner } = await createTransferInventory(server)
  expect(await confirm(CSV)).toMatchObject({ status: 201, body: { item_count: 2 } })
  expect(selectRecords(await pullAll(owner), 'items')).toContainEqual(
    expect.objectContaining({
      name: 'Boiler',
      effective_warranty_end: '2026-03-10',
      created_by: owner.user.id,
    }),
  )
})

test('matches labels into the lists, ignoring letter case', async () => {
  const { confirm, listItems } = await createTransferInventory(server)
  await confirm(CSV)
  const items = await listItems()
  expect(items.map((item) => item.category_name).sort()).toEqual(['Heating', 'Kitchen'])
  expect(items.map((item) => item.brand_id)).toEqual([expect.any(String), items[0].brand_id])
})

test('adds nothing when a row is invalid', async () => {
  const { confirm, listItems } = await createTransferInventory(server)
  expect((await confirm(CSV_WITH_ERROR)).body.code).toBe('import_invalid')
  expect(await listItems()).toEqual([])
})

test('leaves invalid rows out on request', async () => {
  const { confirm } = await createTransferInventory(server)
  const { body } = await confirm(CSV_WITH_ERROR, { skip_invalid_rows: 'true' })
  expect(body).toMatchObject({ item_count: 1, invalid_row_count: 1 })
})

test('never leaves a row out for an unanswered question', async () => {
  const { confirm } = await createTransferInventory(server)
  const { status } = await confirm('Item,Bought\nLamp,\nDesk,03/04/2024', {
    skip_invalid_rows: 'true',
  })
  expect(status).toBe(422)
})

test('leaves no item or label behind when the insert fails', async () => {
  const { confirm } = await createTransferInventory(server)
  await server.query("alter table items add constraint refused_name check (name <> 'Refused')")
  await confirm('Item,Brand\nRolled back lamp,Rolled back brand\nRefused,')
  expect(await server.listTablesContaining('Rolled back')).toEqual([])
})

test('two simultaneous confirmations with one key add the items once', async () => {
  const { confirm, listItems } = await createTransferInventory(server)
  const headers = { 'idempotency-key': 'first-import' }
  const responses = await Promise.all([confirm(CSV, {}, headers), confirm(CSV, {}, headers)])
  expect(responses.map(({ body }) => body.item_count)).toEqual([2, 2])
  expect(await listItems()).toHaveLength(2)
})

test('a preview marks one row as a duplicate for each stored item', async () => {
  const { preview, createItem } = await createTransferInventory(server)
  await createItem({ name: 'Chair', price: '40' })
  const { body } = await preview('Item,Price\nChair,55\nchair,40\nChair,40')
  expect(body.duplicate_indexes).toEqual([1])
})

test('leaves duplicates out on request', async () => {
  const { confirm } = await createTransferInventory(server)
  await confirm(CSV)
  const { body } = await confirm(`${CSV}\nToaster,,,,`, { skip_duplicates: 'true' })
  expect(body).toMatchObject({ item_count: 1, duplicate_count: 2 })
})

test('runs as many statements for 10,000 rows as for 2', async () => {
  async function countStatements(rowCount) {
    const { confirm } = await createTransferInventory(server)
    const rows = Array.from(
      { length: rowCount },
      (_, index) => `Lamp,Category ${index % 50},Brand ${index % 90}`,
    )
    const query = vi.spyOn(pg.Client.prototype, 'query')
    const { body } = await confirm(['Item,Category,Brand', ...rows].join('\n'))
    const statementCount = query.mock.calls.length
    query.mockRestore()
    expect(body.item_count).toBe(rowCount)
    return statementCount
  }
  expect(await countStatements(10_000)).toBe(await countStatements(2))
})
