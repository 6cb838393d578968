import { PDFDocument } from 'pdf-lib'
import { addMember, createUser } from './support/backend'
import { expect, test } from './support/fixtures'
import { createInventory, createPdfFile } from './support/inventory'

const NOW = '2027-01-11T12:00:00Z'
const BOILER = {
  name: 'Combi boiler',
  brand_name: 'Vaillant',
  room: 'Utility room',
  model_number: 'ecoTEC 832',
  serial: '21-2204-0010-N4',
  seller: 'Avon Heating',
  price: '2150',
  purchase_date: '2022-02-03',
  warranty_months: 60,
}

async function createBoiler() {
  const inventory = await createInventory()
  const { user, path } = inventory
  const item = await inventory.createItem(BOILER)
  const post = (list, fields) =>
    user.call('POST', `${path}/${list}`, { item_id: item.id, ...fields })
  const list = async (name) => (await user.call('GET', `${path}/${name}`)).data
  return { ...inventory, item, post, list }
}

async function createServicedBoiler() {
  const boiler = await createBoiler()
  const provider = 'Avon Heating'
  const schedule = await boiler.post('service-schedules', {
    title: 'Gas safety check',
    interval_months: 12,
    earliest_due_date: '2026-01-05',
    provider,
  })
  const addRecord = (type, date, title, cost, fields) =>
    boiler.post('service-records', { type, date, title, cost, provider, ...fields })
  await addRecord('install', '2022-02-03', 'Installed', '380')
  await addRecord('service', '2026-01-05', 'Annual service', '95', { schedule_id: schedule.id })
  const repair = await addRecord('repair', '2026-10-14', 'Diverter valve replaced', '240', {
    notes: 'No hot water while the heating was on.',
  })
  return { ...boiler, schedule, repair }
}

/** Adds a second property, in a group, whose costs are in euros. */
async function createPortfolio() {
  const boiler = await createServicedBoiler()
  const { user } = boiler
  const oven = await boiler.createItem({ name: 'Built-in oven' })
  for (const [date, type, cost] of [
    ['2026-03-02', 'repair', '130'],
    ['2026-06-18', 'install', '160'],
    ['2026-10-02', 'service', '60'],
  ]) {
    await boiler.post('service-records', {
      item_id: oven.id,
      date,
      type,
      cost,
      provider: 'Sparkle',
    })
  }
  const path = `/properties/${(await user.call('POST', '/properties', { name: 'Casa Azul' })).id}`
  await user.call('PUT', `${path}/preferences`, { group_name: 'Algarve' })
  const item_id = (await user.call('POST', `${path}/items`, { name: 'Pool pump' })).id
  await user.call('POST', `${path}/service-records`, {
    item_id,
    date: '2026-08-20',
    type: 'repair',
    title: 'Seal replaced',
    cost: '85.50',
    currency: 'EUR',
  })
  for (const [title, earliest_due_date] of [
    ['Filter change', '2027-01-20'],
    ['Winter cover', '2027-10-01'],
  ]) {
    await user.call('POST', `${path}/service-schedules`, {
      item_id,
      title,
      earliest_due_date,
      interval_months: 3,
    })
  }
  return boiler
}

test('sends a repair and its invoice that were added offline', async ({ openPhone }) => {
  const { user, item, list } = await createServicedBoiler()
  const phone = await openPhone(user, `/items/${item.id}`, { now: NOW })
  await phone.expectText('£715 in total')
  await phone.setAirplaneMode(true)
  await phone.tap('Add service record')
  await phone.fill('What was done', 'Fan replaced')
  await phone.checkScreen('services-form')
  await phone.tap('Avon Heating')
  await phone.fill('Cost', '190,50')
  await phone.tap('Add attachment')
  await phone.pickFiles(/^Choose a file/, await createPdfFile('Invoice.pdf'))
  await phone.expectText('Invoice')
  await phone.tap('Save record')
  await phone.expectText('20% of its £2,150 price')
  await phone.getText('2 repairs, 2 inside the warranty').scrollIntoViewIfNeeded()
  await phone.checkScreen('services-item-section')
  await phone.tap(/Fan replaced/)
  await phone.checkScreen('services-record')

  await phone.setAirplaneMode(false)
  await expect
    .poll(() => list('service-records'))
    .toContainEqual(
      expect.objectContaining({
        cost: '190.50',
        provider: 'Avon Heating',
        date: '2027-01-11',
        document_ids: [expect.any(String)],
      }),
    )
})

test('edits a record', async ({ openPhone }) => {
  const { user, repair, path } = await createServicedBoiler()
  const phone = await openPhone(user, `/services/${repair.id}`, { now: NOW })
  await phone.tap('Edit')
  await phone.chooseDate('Date', '2027-01-12')
  await phone.tap('Save record')
  await phone.expectText('Choose today or an earlier date')
  await phone.checkScreen('services-form-error')
  await phone.chooseDate('Date', '2026-10-15')
  await phone.tap('Save record')
  await expect
    .poll(() => user.call('GET', `${path}/service-records/${repair.id}`))
    .toMatchObject({ date: '2026-10-15', cost: '240.00' })
})

test('deletes a record', async ({ openPhone }) => {
  const { user, item, list } = await createServicedBoiler()
  const phone = await openPhone(user, `/items/${item.id}`, { now: NOW })
  await phone.tap(/Diverter valve replaced/)
  await phone.tap('Delete')
  await phone.tap('Delete record')
  await phone.expectText('£475 in total')
  await expect.poll(() => list('service-records')).toHaveLength(2)
})

test('advances a recurring service when its work is logged', async ({ openPhone }) => {
  const { user, list } = await createBoiler()
  const phone = await openPhone(user, '/services/due', { now: NOW })
  await phone.getControl('Add recurring service').waitFor()
  await phone.checkScreen('services-due-empty')
  await phone.tap('Add recurring service')
  await phone.tap(/Combi boiler/)
  await phone.fill('Name', 'Gas safety check')
  await phone.chooseDate('Next due', '2027-01-05')
  await phone.tap(/^Usual provider:/)
  await phone.fill('Search, or type a new one', 'Avon Heating')
  await phone.tap('Add “Avon Heating”')
  await phone.checkScreen('services-schedule-form')
  await phone.tap('Save recurring service')
  await phone.tap(/6 days late/)
  await phone.tap('Log this service')
  await phone.expectText('The next one will be due on 11 January 2028.')
  await phone.tap('Save record')
  await phone.expectText('11 Jan 2028')
  await phone.checkScreen('services-schedule')
  await expect
    .poll(() => list('service-schedules'))
    .toMatchObject([{ next_due_date: '2028-01-11' }])
})

test('shows an overdue service at the top of the item that its alert opens', async ({
  openPhone,
}) => {
  const phone = await openPhone((await createPortfolio()).user, '/alerts', { now: NOW })
  await phone.tap(/^Gas safety check/)
  await phone.getControl('Add service record').waitFor()
  await expect(phone.getControl(/^Gas safety check.*6 days late/s)).toBeInViewport({ ratio: 1 })
  await phone.checkScreen('services-item-overdue')
})

test('postpones a recurring service', async ({ openPhone }) => {
  const { user, schedule, list } = await createServicedBoiler()
  const phone = await openPhone(user, `/services/schedules/${schedule.id}`, { now: NOW })
  await phone.tap('Edit')
  await phone.chooseDate('Next due', '2027-03-01')
  await phone.checkScreen('services-schedule-edit')
  await phone.tap('Save recurring service')
  await expect
    .poll(() => list('service-schedules'))
    .toMatchObject([{ next_due_date: '2027-03-01' }])
})

test('lists what is due across properties', async ({ openPhone }) => {
  const phone = await openPhone((await createPortfolio()).user, '/services/due', { now: NOW })
  await expect(phone.getControl(/Alder House|Casa Azul/)).toHaveText([
    /Gas safety check.*6 days late/s,
    /Filter change.*In 9 days/s,
    /Winter cover/,
  ])
  await phone.checkScreen('services-due')
})

test('filters the timeline and totals each currency apart', async ({ openPhone }) => {
  const phone = await openPhone((await createPortfolio()).user, '/services', { now: NOW })
  await phone.expectText('£1,065')
  await phone.expectText('€85.50')
  await expect(phone.page.getByRole('img', { name: 'Oct 2026: £300' })).toBeVisible()
  await phone.checkScreen('services-timeline')

  await phone.tap('Dates')
  await phone.tap('Choose dates')
  await phone.chooseDate('From', '2026-04-01')
  await phone.checkScreen('services-date-range')
  await phone.tap('Show records')
  await phone.expectText('4 records · All properties')
  await phone.tap('Type')
  await phone.tap('Repairs')
  await phone.expectText('2 records · All properties')
  await phone.tap('Group')
  await phone.tap('Algarve')
  await phone.expectText('1 record · All properties')
  await phone.tap('Provider')
  await phone.tap('Sparkle')
  await phone.expectText('No records match')
  await phone.checkScreen('services-timeline-no-matches')
  await phone.tap('Clear filters')
  await phone.expectText('7 records · All properties')
})

test('loads older records as the timeline scrolls', async ({ openPhone }) => {
  const { user, property, post } = await createServicedBoiler()
  for (let index = 0; index < 90; index++)
    await post('service-records', { type: 'service', date: '2026-05-01' })
  const phone = await openPhone(user, `/services?propertyId=${property.id}`)
  await phone.getText('93 records · Alder House').hover()
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000)
    expect(await phone.getText('Installed').isVisible()).toBe(true)
  }).toPass()
})

test('offers a viewer no way to add a record', async ({ openPhone }) => {
  const { property } = await createBoiler()
  const viewer = await createUser()
  await addMember(property.id, viewer, 'viewer')
  const phone = await openPhone(viewer)
  await phone.expectText('Alder House')
  await phone.open(`/services?propertyId=${property.id}`)
  await phone.expectText('No service history yet')
  await phone.checkScreen('services-timeline-empty')
  await expect(phone.getControl('Add service record')).toHaveCount(0)
})

test("shares an item's sheet and its receipt as one PDF", async ({ openPhone }) => {
  const { user, item, createDocument } = await createServicedBoiler()
  const { buffer } = await createPdfFile('Till receipt 8841')
  await createDocument(buffer, { kind: 'receipt', title: 'Boiler receipt', item_id: item.id })
  const phone = await openPhone(user, `/items/${item.id}`, { now: NOW })
  await phone.expectText('Boiler receipt')
  await phone.tap('Send to repairer or manufacturer')
  await phone.tap('Share PDF')
  const { fileName, bytes } = await phone.readShareSheet()
  const pageCount = (await PDFDocument.load(bytes)).getPageCount()
  expect({ fileName, pageCount }).toEqual({
    fileName: 'Combi boiler service sheet.pdf',
    pageCount: 2,
  })
})
