import { addCalendarDays } from '../domain/calendarDates'
import { addMember, createUser } from './support/backend'
import { expect, test } from './support/fixtures'
import { createInventory, createPdfFile } from './support/inventory'

function getDateInDays(dayCount) {
  return addCalendarDays(new Date().toISOString().slice(0, 10), dayCount)
}

async function createFurnishedInventory() {
  const inventory = await createInventory()
  const rows = [
    ['Fridge freezer', 'Liebherr', 'Appliances', 'Kitchen', '899', 500],
    ['Built-in oven', 'Neff', 'Appliances', 'Kitchen', '749', 61],
    ['Dishwasher', 'Bosch', 'Appliances', 'Kitchen', '529', -40],
    ['Combi boiler', 'Vaillant', 'Heating', 'Utility room', '2150', 23],
    ['Washing machine', 'Miele', 'Laundry', 'Utility room', '1049', 1400],
  ]
  const items = []
  for (const [name, brand_name, category_name, room, price, dayCount] of rows) {
    const dates = { purchase_date: getDateInDays(-700), warranty_end: getDateInDays(dayCount) }
    const fields = { name, brand_name, category_name, room, price, serial: '21-2204-0010-N4' }
    items.push(await inventory.createItem({ ...fields, ...dates }))
  }
  return { ...inventory, items }
}

test('acceptance 2: a purchase date and months give the warranty end', async ({ openPhone }) => {
  const { user, createItem } = await createInventory()
  const item = await createItem({ name: 'Oven', purchase_date: '2024-03-10', warranty_months: 24 })
  const phone = await openPhone(user, `/items/${item.id}`)
  await phone.expectText('Ended 10 Mar 2026')
  await phone.expectText('Expired')
  await phone.checkScreen('items-detail-expired')
})

test('acceptance 11: deleting a category uncategorises its items', async ({ openPhone }) => {
  const { user, path, createItem, listItems } = await createInventory()
  await createItem({ name: 'Boiler', category_name: 'Heating' })
  await createItem({ name: 'Radiator', category_name: 'Heating' })
  const phone = await openPhone(user, '/labels/categories')
  await phone.expectText('2 items')
  await phone.checkScreen('labels-categories')
  await phone.tap(/Heating/)
  await phone.tap('Delete')
  await phone.checkScreen('labels-delete')
  await phone.tap('Delete')
  await expect.poll(listItems).toMatchObject([{ category_name: null }, { category_name: null }])
  await phone.open(path)
  await phone.tap('By room')
  await phone.tap('By category')
  await phone.expectText('Uncategorised · 2')
})

test('shows the brand as Uncategorised after it is deleted', async ({ openPhone }) => {
  const { user, createItem } = await createInventory()
  const item = await createItem({
    name: 'Boiler',
    category_name: 'Heating',
    brand_name: 'Vaillant',
  })
  const phone = await openPhone(user, '/labels/brands')
  await phone.tap(/Vaillant/)
  await phone.tap('Delete')
  await phone.expectText(/will show Uncategorised as its brand/)
  await phone.tap('Delete')
  await phone.expectText('No brands yet')
  await phone.open(`/items/${item.id}`)
  await phone.expectText('Uncategorised')
  await phone.tap('Edit')
  await phone.getControl('Save item').waitFor()
  await phone.checkScreen('items-edit')
})

test('sends an item with every field that was added offline', async ({ openPhone }) => {
  const { user, path, listItems, listDocuments } = await createInventory()
  const phone = await openPhone(user, path)
  await phone.expectText('No items yet')
  await phone.checkScreen('items-list-empty')
  await phone.setAirplaneMode(true)
  await phone.tap('Add item')
  await phone.fill('Name', 'Washing machine')
  await phone.tap(/^Category:/)
  await phone.checkScreen('items-category-picker')
  await phone.tap('Laundry')
  await phone.tap(/^Brand:/)
  await phone.fill('Search, or type a new one', 'Miele')
  await phone.tap('Add “Miele”')
  await phone.tap(/^Room:/)
  await phone.tap('Utility room')
  await phone.chooseDate('Purchase date', '2024-02-29')
  await phone.fill('Price', '1 049,50')
  await phone.tap('5 years')
  await phone.checkScreen('items-form')
  await phone.tap('Scan barcode')
  await phone.expectText(/Point the camera/)
  await phone.checkScreen('items-barcode')
  await phone.page.evaluate(() => window.device.showBarcode('WM-2204-0010'))
  await phone.tap('Add attachment')
  await phone.pickFiles(/Choose a file/, await createPdfFile('Washer receipt.pdf'))
  await phone.expectText('Washer receipt')
  await phone.tap('More details')
  await phone.fill('Seller', 'Harbour Electrical')
  await phone.checkScreen('items-form-details')
  await phone.tap('Save item')
  await phone.expectText(/Miele · £1,049.50 · Waiting to sync/)

  await phone.setAirplaneMode(false)
  await expect.poll(listDocuments).toMatchObject([{ title: 'Washer receipt', kind: 'receipt' }])
  expect(await listItems()).toMatchObject([
    {
      id: (await listDocuments())[0].item_id,
      category_name: 'Laundry',
      brand_name: 'Miele',
      room: 'Utility room',
      price: '1049.50',
      serial: 'WM-2204-0010',
      seller: 'Harbour Electrical',
      effective_warranty_end: '2029-02-28',
    },
  ])
})

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test(`keeps a date through repeated edits in ${timezoneId}`, async ({ openPhone }) => {
    const { user, createItem, listItems } = await createInventory()
    const item = await createItem({ name: 'Oven', warranty_months: 1 })
    const phone = await openPhone(user, `/items/${item.id}`, { timezoneId })
    await phone.tap('Edit')
    await phone.chooseDate('Purchase date', '2024-01-31')
    await phone.tap('Save item')
    for (const name of ['Oven 2', 'Oven 3']) {
      await phone.tap('Edit')
      await phone.fill('Name', name)
      await phone.tap(/^Purchase date:/)
      await phone.tap('Done')
      await phone.tap('Save item')
    }
    await expect.poll(listItems).toMatchObject([{ name: 'Oven 3', purchase_date: '2024-01-31' }])
    await phone.expectText('Bought 31 Jan 2024')
    await phone.expectText('Ended 29 Feb 2024')
  })
}

test('filters the list by warranty status', async ({ openPhone }) => {
  const { user, path } = await createFurnishedInventory()
  const phone = await openPhone(user, path)
  await phone.expectText('Kitchen · 3')
  await phone.checkScreen('items-list')
  await phone.tap('Any status')
  await phone.tap('Expired')
  await phone.expectText('Kitchen · 1')
  await phone.tap('Expired')
  await phone.tap('Lifetime')
  await phone.expectText('No items match')
  await phone.checkScreen('items-list-no-matches')
})

test('moves the selected items to another room', async ({ openPhone }) => {
  const { user, path, listItems } = await createFurnishedInventory()
  const phone = await openPhone(user, path)
  await phone.tap('Select')
  await phone.tap(/Built-in oven/)
  await phone.tap(/Dishwasher/)
  await phone.checkScreen('items-list-selection')
  await phone.tap('Room')
  await phone.checkScreen('items-room-picker')
  await phone.tap('Garage')
  await phone.expectText('Garage · 2')
  await expect
    .poll(async () => (await listItems()).filter(({ room }) => room === 'Garage'))
    .toHaveLength(2)
})

test('deletes all items at once', async ({ openPhone }) => {
  const { user, path, listItems } = await createFurnishedInventory()
  const phone = await openPhone(user, path)
  await phone.tap('Select')
  await phone.tap('Select all')
  await phone.tap('Delete')
  await phone.expectText('Delete 5 items?')
  await phone.tap('Delete')
  await expect.poll(listItems).toEqual([])
})

test('duplicates an item with its receipt and without its serial number', async ({ openPhone }) => {
  const { user, items, createDocument, listItems, listDocuments } = await createFurnishedInventory()
  const { buffer } = await createPdfFile('Boiler invoice')
  await createDocument(buffer, { title: 'Boiler invoice', kind: 'receipt', item_id: items[3].id })
  const phone = await openPhone(user, `/items/${items[3].id}`)
  await phone.expectText('Boiler invoice')
  await phone.checkScreen('items-detail')
  await phone.tap('More actions')
  await phone.tap(/Duplicate/)
  await phone.fill('Name', 'Second boiler')
  await phone.tap('Save item')
  await expect.poll(async () => (await listDocuments())[0].item_ids).toHaveLength(2)
  expect(await listItems()).toContainEqual(
    expect.objectContaining({ name: 'Second boiler', brand_name: 'Vaillant', serial: null }),
  )
})

test('loads more items as the list scrolls', async ({ openPhone }) => {
  const { user, path, createItem } = await createInventory()
  await Promise.all(
    Array.from({ length: 100 }, (_, index) => createItem({ name: `Chair ${100 + index}` })),
  )
  const phone = await openPhone(user, path)
  await phone.expectText('No room · 100')
  await phone.checkScreen('items-list-searchable')
  await phone.getText('Chair 100').hover()
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000)
    await expect(phone.getText('Chair 199')).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [0] })
})

test('shows a viewer the item without edit controls', async ({ openPhone }) => {
  const { property, createItem } = await createInventory()
  const item = await createItem({
    name: 'Hand-finished oak dining table with two extension leaves and eight carver chairs',
    has_lifetime_warranty: true,
    notes: 'Oil the top twice a year.',
  })
  const viewer = await createUser()
  await addMember(property.id, viewer, 'viewer')
  const phone = await openPhone(viewer, `/items/${item.id}`)
  await phone.expectText('Covered for life')
  await phone.checkScreen('items-detail-read-only')
  await expect(phone.getControl(/Edit|Add|More actions/)).toHaveCount(0)
})

test('converges when a brand added offline already exists', async ({ openPhone }) => {
  const { user, createItem } = await createInventory()
  const phone = await openPhone(user, '/labels/brands')
  await phone.expectText('No brands yet')
  await phone.checkScreen('labels-brands-empty')
  await phone.setAirplaneMode(true)
  await phone.tap('Add brand')
  await phone.fill('Name', 'miele')
  await phone.tap('Save')
  await phone.expectText('miele')
  await createItem({ name: 'Dryer', brand_name: 'Miele' })
  await phone.setAirplaneMode(false)
  await phone.expectText('1 item')
  await expect(phone.getControl(/miele/i)).toHaveCount(1)
})
