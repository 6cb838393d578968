import { createUser } from './support/backend'
import { expect, test } from './support/fixtures'
import { photographReceipt, printReceipt } from './support/receipts'

const EXTRACTION_TIMEOUT = { timeout: 60_000 }
const RECEIPT = `Harbour Electrical Ltd
12 Quay Street, Bristol BS1 4DJ
Date: 23/03/2026 14:05
HDMI cable|12.50
Dyson cordless vacuum|329.99
Serial No: VX4827395
2 year guarantee included
TOTAL|342.49
VISA|342.49`
const AMBIGUOUS_INVOICE = `Quayside Lamps
Invoice date: 04/01/2026
Brass floor lamp|150.00
Subtotal|150.00
Delivery|9.00
Total|159.00`

async function openScanTab(openPhone) {
  const user = await createUser()
  const property = await user.call('POST', '/properties', { name: 'Alder House' })
  const phone = await openPhone(user, '/scan')
  await phone.expectText('No receipts yet')
  const listRecords = async (name) =>
    (await user.call('GET', `/properties/${property.id}/${name}`)).data
  return { user, property, phone, listRecords }
}

async function startCamera(phone) {
  await phone.setCameraImages([await photographReceipt(phone, RECEIPT)])
  await phone.tap('Allow camera')
  await phone.expectText('Fit the whole receipt in the frame')
}

async function pickPdf(phone, text) {
  const buffer = await printReceipt(phone, text)
  await phone.pickFiles('Choose a PDF invoice', {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer,
  })
}

async function pickPhoto(phone, text) {
  const buffer = await photographReceipt(phone, text)
  await phone.pickFiles('Choose from library', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  })
}

function waitForText(phone, text) {
  return expect(phone.getText(text).first()).toBeVisible(EXTRACTION_TIMEOUT)
}

test('acceptance 3: a confirmed scan becomes an item and a receipt', async ({ openPhone }) => {
  const { phone, listRecords } = await openScanTab(openPhone)
  await phone.checkScreen('scan-permission')
  await startCamera(phone)
  await phone.checkScreen('scan-camera')
  await phone.tap('Take photo')
  await waitForText(phone, 'Check receipt')
  await expect(phone.getField('Seller')).toHaveValue('Harbour Electrical Ltd')
  await phone.checkScreen('scan-review')
  expect(await listRecords('items')).toEqual([])

  await phone.tap('Save item and receipt')
  await phone.expectText('Saved to Alder House')
  await phone.checkScreen('scan-saved')
  await expect
    .poll(() => listRecords('items'))
    .toMatchObject([
      {
        name: 'Dyson cordless vacuum',
        price: '329.99',
        currency: 'GBP',
        purchase_date: '2026-03-23',
        brand_name: 'Dyson',
        serial: 'VX4827395',
        warranty_months: 24,
      },
    ])
  const [item] = await listRecords('items')
  expect(await listRecords('documents')).toMatchObject([{ kind: 'receipt', item_ids: [item.id] }])
})

test('acceptance 4: a scan waits in airplane mode, across a restart, and then moves to review', async ({
  openPhone,
}) => {
  const { phone } = await openScanTab(openPhone)
  await phone.setAirplaneMode(true)
  await startCamera(phone)
  await phone.tap('Take photo')
  await phone.expectText('Waiting for connection')
  await phone.checkScreen('scan-list-waiting')
  await phone.open('/scan')
  await phone.tap(/^Receipt.*Waiting for connection/)
  await phone.checkScreen('scan-waiting')
  await phone.tap('Back')

  await phone.setAirplaneMode(false)
  await waitForText(phone, 'Ready to check')
  await phone.checkScreen('scan-list-ready')
})

test('saves several ticked lines with one receipt', async ({ openPhone }) => {
  const { phone, listRecords } = await openScanTab(openPhone)
  await pickPdf(phone, RECEIPT)
  await waitForText(phone, 'Check receipt')
  await phone.tap(/HDMI cable/)
  await phone.checkScreen('scan-review-several')
  await phone.tap('Save 2 items and receipt')
  await expect.poll(async () => (await listRecords('documents'))[0]?.item_ids).toHaveLength(2)
})

test('points out an ambiguous date and a likely duplicate', async ({ openPhone }) => {
  const { user, property, phone } = await openScanTab(openPhone)
  const lamp = { name: 'Floor lamp', price: '150.00', purchase_date: '2026-01-04' }
  await user.call('POST', `/properties/${property.id}/items`, lamp)
  await pickPdf(phone, AMBIGUOUS_INVOICE)
  await waitForText(phone, /This could also be 1 April 2026/)
  await phone.expectText('You may have saved this already: Floor lamp, in Alder House.')
  await phone.checkScreen('scan-review-warnings')
})

test('lets the user enter an unreadable receipt by hand, with no sync problem', async ({
  openPhone,
}) => {
  const { phone, listRecords } = await openScanTab(openPhone)
  await pickPhoto(phone, 'Fire exit\nKeep clear')
  await waitForText(phone, /No receipt was found/)
  await phone.checkScreen('scan-failed')
  await phone.tap('Enter the details yourself')
  await phone.fill('Item', 'Kettle')
  await phone.checkScreen('scan-manual')
  await phone.tap('Save item and receipt')
  await expect.poll(() => listRecords('documents')).toMatchObject([{ title: 'Kettle receipt' }])
  await phone.open('/sync')
  await phone.expectText('Everything is up to date')
})

test('deletes a scan that is being read', async ({ openPhone }) => {
  const { user, phone } = await openScanTab(openPhone)
  let releaseExtraction
  const release = new Promise((resolve) => (releaseExtraction = resolve))
  await phone.page.route('**/extract', (route) => release.then(() => route.continue()))
  await pickPhoto(phone, RECEIPT)
  await phone.expectText('Reading your receipt')
  await phone.checkScreen('scan-reading')
  await phone.tap('Delete scan')
  await phone.tap('Delete')
  await phone.expectText('No receipts yet')
  const deletion = phone.page.waitForResponse(
    (response) => response.request().method() === 'DELETE',
    EXTRACTION_TIMEOUT,
  )
  releaseExtraction()
  await deletion
  expect((await user.call('GET', '/scans')).data).toEqual([])
})

test('reads a PDF without the camera permission, and shows it full screen', async ({
  openPhone,
}) => {
  const { phone } = await openScanTab(openPhone)
  await phone.setDeviceState({ cameraPermission: 'denied' })
  await phone.open('/scan')
  await phone.expectText('Open Settings')
  await phone.checkScreen('scan-permission-denied')
  await pickPdf(phone, RECEIPT)
  await waitForText(phone, 'Check receipt')
  await phone.tap('View receipt')
  await expect(phone.page.getByRole('dialog', { name: 'PDF invoice' })).toBeVisible()
  await phone.checkScreen('scan-pdf')
})
