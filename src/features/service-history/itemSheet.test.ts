import { buildDocument, buildItem } from '@test/builders/inventory'
import { buildServiceRecord } from '@test/builders/services'
import { buildProperty } from '@test/testAccount'
import { buildItemSheet } from './itemSheet'

const property = buildProperty()
const receipt = buildDocument(property)

function buildBlocks({ item = buildItem(property), ...fields }) {
  const defaults = { property, records: [], proofs: [], unavailableIds: [], today: '2026-06-15' }
  return buildItemSheet({ ...defaults, item, ...fields }).blocks
}

test.each(['ecoTEC 832', 'SN-4471', '£2,150.00', 'In warranty until', 'Diverter valve'])(
  'prints %s',
  (expectedText) => {
    const item = buildItem(property, {
      model_number: 'ecoTEC 832',
      serial: 'SN-4471',
      price: '2150.00',
      warranty_end: '2027-02-03',
    })
    const records = [buildServiceRecord(item, { title: 'Diverter valve' })]
    expect(buildBlocks({ item, records }).join('')).toContain(expectedText)
  },
)

test("keeps users' markup as text", () => {
  const text = '<img src=x>'
  const item = buildItem(property, { name: text, serial: text })
  const records = [buildServiceRecord(item, { title: text, provider: text, notes: text })]
  expect(buildBlocks({ item, records }).join('')).not.toContain(text)
})

test("leaves out the item's notes", () => {
  const item = buildItem(property, { notes: 'Key safe code 4471' })
  expect(buildBlocks({ item }).join('')).not.toContain('Key safe')
})

test("appends a PDF receipt's pages", () => {
  expect(buildBlocks({ proofs: [receipt] }).at(-1).pdfKey).toBe(receipt.storage_key)
})

test('names a receipt that cannot be included', () => {
  const blocks = buildBlocks({ proofs: [receipt], unavailableIds: [receipt.id] })
  expect(String(blocks.at(-1))).toContain('Boiler receipt could not be included')
})
