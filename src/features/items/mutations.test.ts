import { buildDocument, buildDocumentLink, buildItem, buildLabel } from '@test/builders/inventory'
import { buildServiceRecord, buildServiceSchedule } from '@test/builders/services'
import { buildProperty, buildUser, openTestAccount } from '@test/testAccount'
import { createId } from '@/lib/ids'
import { listWrites } from '@/sync/outboxRows'
import { createItem, deleteItems, updateItem, updateItems } from './mutations'

const user = buildUser()
const property = buildProperty()

async function openAccount(records = {}) {
  return (await openTestAccount({ properties: [property], ...records }, { user })).account
}

test("shows a new item's warranty end before it is sent", async () => {
  const account = await openAccount()
  const fields = { name: 'Oven', currency: 'GBP', purchase_date: '2024-03-10', warranty_months: 24 }
  const id = await createItem(account, property.id, fields)
  expect((await account.database.find('items', id)).effective_warranty_end).toBe('2026-03-10')
})

test('sends a brand by name, and counts it under its label at once', async () => {
  const brand = buildLabel(user, 'Miele')
  const account = await openAccount({ brands: [brand] })
  const fields = { name: 'Dryer', currency: 'GBP', brand_name: 'Miele' }
  const id = await createItem(account, property.id, fields)
  expect((await listWrites(account.database))[0].body).toEqual({ id, ...fields })
  expect((await account.database.find('items', id)).brand_id).toBe(brand.id)
})

test("works out the warranty end from a colleague's newer purchase date", async () => {
  const original = buildItem(property, { purchase_date: '2024-03-10' })
  const account = await openAccount({ items: [{ ...original, purchase_date: '2025-01-31' }] })
  await updateItem(account, original, { purchase_date: '2024-03-10', warranty_months: 1 })
  expect(await account.database.find('items', original.id)).toMatchObject({
    purchase_date: '2025-01-31',
    effective_warranty_end: '2025-02-28',
  })
})

test('keeps the document of a removed attachment', async () => {
  const [item, document] = [buildItem(property), buildDocument(property)]
  const account = await openAccount({
    items: [item],
    documents: [document],
    document_links: [buildDocumentLink(document, item)],
  })
  await updateItem(account, item, {}, { added: [], removed: [document] })
  expect(await account.database.list('document_links')).toEqual([])
  expect(await account.database.list('documents')).toEqual([document])
})

test('changes more items than SQLite has parameters in one request', async () => {
  const items = Array.from({ length: 1200 }, () => buildItem(property))
  const account = await openAccount({ items })
  await updateItems(
    account,
    property.id,
    items.map(({ id }) => id),
    { room: 'Loft' },
  )
  expect(await listWrites(account.database)).toHaveLength(1)
  expect(await account.database.queryNumber("select count(*) from items where room = 'Loft'")).toBe(
    1200,
  )
})

test("deletes an item's service history and links with it", async () => {
  const [item, document] = [buildItem(property), buildDocument(property)]
  const record = buildServiceRecord(item)
  const dependants = {
    service_records: [record],
    service_schedules: [buildServiceSchedule(item)],
    service_attachments: [
      { id: createId(), property_id: property.id, service_record_id: record.id },
    ],
    document_links: [buildDocumentLink(document, item)],
  }
  const account = await openAccount({ items: [item], documents: [document], ...dependants })
  await deleteItems(account, property.id, [item.id])
  const remainingRecords = await Promise.all(
    Object.keys(dependants).map((table) => account.database.list(table)),
  )
  expect(remainingRecords.flat()).toEqual([])
})
