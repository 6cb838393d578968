import { act, fireEvent, screen } from '@testing-library/react-native'
import { buildExtraction, buildScan } from '@test/builders/scans'
import { renderApp } from '@test/renderApp'
import { buildProperty } from '@test/testAccount'
import { createTestPlatform } from '@test/testPlatform'
import { listWrites } from '@/sync/outboxRows'

const TWO_LINES = buildExtraction({
  total: '342.49',
  serial: 'VX482',
  line_items: [
    { description: 'HDMI cable', price: '12.50' },
    { description: 'Vacuum', price: '329.99' },
  ],
})
const FAILED = { status: 'failed', extracted: null, error: 'no_receipt' }

async function openScan(fields, properties = [buildProperty()]) {
  const scan = buildScan(fields)
  const { account } = await renderApp(`/scans/${scan.id}`, {
    records: { scans: [scan], properties },
  })
  return { account, scan }
}

async function saveItems(account) {
  fireEvent.press(await screen.findByText(/^Save .* and receipt$/))
  await screen.findByText('Saved to Alder House')
  const [write] = await listWrites(account.database)
  return write.body.items
}

test('queues a photo that is taken offline', async () => {
  await renderApp('/scan')
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }))
  expect(await screen.findByText('Waiting for connection')).toBeVisible()
})

test('offers Settings when the camera is denied', async () => {
  const platform = createTestPlatform()
  platform.camera.getPermission.mockResolvedValue('denied')
  await renderApp('/scan', { platform })
  expect(await screen.findByText('Open Settings')).toBeVisible()
})

test('saves the most expensive line at its own price by default', async () => {
  const { account } = await openScan({ extracted: TWO_LINES })
  expect(await saveItems(account)).toMatchObject([{ name: 'Vacuum', price: '329.99' }])
})

test('gives the serial number only to the main line', async () => {
  const { account } = await openScan({ extracted: TWO_LINES })
  fireEvent.press(await screen.findByText('HDMI cable'))
  expect(await saveItems(account)).toMatchObject([
    { name: 'Vacuum', serial: 'VX482' },
    { name: 'HDMI cable', serial: null },
  ])
})

test('saves the other line once the default is unticked', async () => {
  const { account } = await openScan({ extracted: TWO_LINES })
  fireEvent.press(await screen.findByText('HDMI cable'))
  fireEvent.press(screen.getByText('Vacuum'))
  expect(await saveItems(account)).toMatchObject([
    { name: 'HDMI cable', price: '12.50', serial: null },
  ])
})

test('saves the other reading of an ambiguous date', async () => {
  const { account } = await openScan({
    extracted: buildExtraction({ alternative_purchase_date: '2026-04-01' }),
  })
  fireEvent.press(await screen.findByRole('checkbox', { name: /Apr/ }))
  expect(await saveItems(account)).toMatchObject([{ purchase_date: '2026-04-01' }])
})

test('asks for the property when saving without one', async () => {
  const flat = buildProperty({ name: 'Flat 3B' })
  await openScan({}, [buildProperty(), flat])
  fireEvent.press(await screen.findByText('Save item and receipt'))
  fireEvent.press(await screen.findByText(flat.name))
  expect(await screen.findByText('Saved to Flat 3B')).toBeVisible()
})

test('does not offer a property where the user is a viewer', async () => {
  await openScan({}, [buildProperty({ role: 'viewer', permissions: ['read'] })])
  expect(await screen.findByText('Add a property')).toBeVisible()
})

test('queues a new extraction for a failed scan', async () => {
  const { account, scan } = await openScan(FAILED)
  fireEvent.press(await screen.findByText('Try again'))
  await screen.findByText('Waiting for connection')
  expect(await listWrites(account.database)).toMatchObject([{ path: `/scans/${scan.id}/extract` }])
})

test('keeps what the user typed when the extraction arrives', async () => {
  const { account, scan } = await openScan({ status: 'extracting', extracted: null })
  fireEvent.press(await screen.findByText('Enter the details yourself'))
  fireEvent.changeText(await screen.findByLabelText('Item'), 'Kettle')
  const extractedScan = { ...scan, status: 'review', extracted: TWO_LINES }
  await act(() => account.database.write((batch) => batch.putRecords('scans', [extractedScan])))
  expect(await saveItems(account)).toMatchObject([{ name: 'Kettle' }])
})
