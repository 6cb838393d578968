import { expect, test } from './support/fixtures'
import { createInventory, createPdfFile } from './support/inventory'

const HOME_MADE_SHEET = `Alder House contents

Item;Where;Serial No.;Purchased;Cost;Warranty;Insured
Fridge freezer;Kitchen;LB-00412;03/04/2025;899,00;5 years;yes
Combi boiler;Utility room;21-2204;05/02/2022;2.150,00;24;yes
Étagère;Living room;;last spring;89,99;;no
`

function createCsvFile(content, name = 'Contents.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(content) }
}

async function openImport(openPhone, content) {
  const inventory = await createInventory()
  const phone = await openPhone(inventory.user, `/import?propertyId=${inventory.property.id}`)
  await phone.pickFiles('Choose a file', createCsvFile(content))
  return { ...inventory, phone }
}

test('imports a home-made sheet after a question and a problem', async ({ openPhone }) => {
  const { user, path, listItems } = await createInventory()
  const phone = await openPhone(user, path)
  await phone.tap('Import from CSV')
  await phone.expectText('Bring your list with you')
  await phone.checkScreen('import-start')
  await phone.pickFiles('Choose a file', createCsvFile(HOME_MADE_SHEET))
  await phone.expectText('Which date is 03/04/2025?')
  await phone.checkScreen('import-question')
  await phone.tap(/^(3 April|April 3)/)
  await expect(phone.getControl('Import 2 items')).toBeEnabled()
  await phone.tap('Problems')
  await phone.expectText('Row 6')
  await phone.checkScreen('import-problems')
  await phone.tap('Import 2 items')
  await phone.tap('Import the rest')
  await phone.expectText('2 items added')
  await phone.checkScreen('import-done')
  await phone.tap('View items')
  await phone.expectText('Fridge freezer')
  expect(await listItems()).toContainEqual(
    expect.objectContaining({
      name: 'Combi boiler',
      purchase_date: '2022-02-05',
      price: '2150.00',
    }),
  )
})

test('keeps an unreadable value in the notes on request', async ({ openPhone }) => {
  const { phone, listItems } = await openImport(openPhone, 'Item,Purchased\nLamp,last spring')
  await phone.tap('Import rows with problems')
  await phone.tap('Import 1 item')
  await phone.expectText('1 item added')
  expect(await listItems()).toMatchObject([{ name: 'Lamp', notes: 'Purchased: last spring' }])
})

test('imports with a mapping that the user chose', async ({ openPhone }) => {
  const { phone, listItems } = await openImport(openPhone, 'Objet,Pièce,Price\nLampe,Salon,"1,200"')
  await phone.expectText('Choose the column that holds the names.')
  await phone.checkScreen('import-unmapped')
  await phone.tap(/^Objet/)
  await phone.checkScreen('import-field-picker')
  await phone.tap('Name')
  await phone.tap('1200, a whole amount')
  await phone.tap('Import 1 item')
  await phone.expectText('1 item added')
  expect(await listItems()).toMatchObject([{ name: 'Lampe', price: '1200.00' }])
})

test('adds nothing twice when the answer to a confirmation is lost', async ({ openPhone }) => {
  const { phone, listItems } = await openImport(openPhone, 'Item\nLamp\nDesk')
  const loseResponse = async (route) => {
    await phone.expectText(/Sending the file|Adding the items/)
    await phone.checkScreen('import-progress')
    await route.fetch({ headers: await route.request().allHeaders() })
    await route.abort()
  }
  await phone.page.route('**/imports', loseResponse, { times: 1 })
  await phone.tap('Import 2 items')
  await expect.poll(listItems, { timeout: 60_000 }).toHaveLength(2)
  await phone.expectText(/can’t be reached|took too long/)
  await phone.tap('Import 2 items')
  await phone.expectText('2 items added')
  expect(await listItems()).toHaveLength(2)
})

test('keeps the preview offline and continues when back online', async ({ openPhone }) => {
  const { phone } = await openImport(openPhone, 'Item\nLamp')
  await expect(phone.getControl('Import 1 item')).toBeEnabled()
  await phone.setAirplaneMode(true)
  await expect(phone.getControl('Import 1 item')).toBeDisabled()
  await phone.checkScreen('import-offline')
  await phone.setAirplaneMode(false)
  await phone.tap('Import 1 item')
  await phone.expectText('1 item added')
})

test('names the cause and the fix for a file that is not UTF-8', async ({ openPhone }) => {
  const { phone } = await openImport(openPhone, Buffer.from('Item\nÉtagère', 'latin1'))
  await phone.expectText(/isn’t saved as UTF-8.*CSV UTF-8/)
  await phone.checkScreen('import-unreadable')
})

test('recognises the items of its own export', async ({ openPhone }) => {
  const { user, property, createItem } = await createInventory()
  await createItem({ name: '=SUM(A1)', room: 'Study', price: '12.50', purchase_date: '2025-03-04' })
  const phone = await openPhone(user, `/export?propertyId=${property.id}`)
  await phone.tap(/^Items/)
  await phone.tap('Export items')
  const { fileName, bytes } = await phone.readShareSheet()
  expect(fileName).toMatch(/^Items \d{4}-\d\d-\d\d Alder House\.csv$/)

  await phone.open(`/import?propertyId=${property.id}`)
  await phone.pickFiles('Choose a file', createCsvFile(bytes, fileName))
  await phone.tap('Items')
  await phone.expectText('=SUM(A1)')
  await expect(phone.getControl('Nothing to import')).toBeDisabled()
  await phone.checkScreen('import-duplicates')
})

test('shares the whole account as a ZIP', async ({ openPhone }) => {
  const { user, createItem, createDocument } = await createInventory()
  await createItem({ name: 'Combi boiler' })
  await createDocument((await createPdfFile('Manual')).buffer, {
    title: 'Boiler manual',
    kind: 'manual',
  })
  const phone = await openPhone(user, '/export')
  await phone.expectText(/^File · /)
  await phone.checkScreen('export-ready')
  await phone.tap('Export everything')
  const { fileName, bytes } = await phone.readShareSheet()
  expect(fileName).toMatch(/^Lintel .*\.zip$/)
  expect(bytes.toString()).toContain('Properties/Alder House/Documents/Manuals/Boiler manual.pdf')
})

test('says offline that an unsent change would be missing', async ({ openPhone }) => {
  const { user } = await createInventory()
  const phone = await openPhone(user, '/properties/new')
  await phone.getField('Name').waitFor()
  await phone.setAirplaneMode(true)
  await phone.fill('Name', 'Flat 3B')
  await phone.tap(/^(Save|Add) property$|^Save$/)
  await phone.expectText('Flat 3B')
  await phone.open('/export')
  await phone.expectText(/1 change on this phone hasn’t been sent yet/)
  await phone.checkScreen('export-offline')
})
