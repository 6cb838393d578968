import { parse } from 'csv-parse/sync'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addCalendarDays } from '@domain/calendarDates'
import { fromHundredths } from '@domain/money'
import { createProperty } from '../support/clients'
import { setUpTestServer } from '../support/testServer'
import { createTransferInventory } from './support'

const server = setUpTestServer()
const RUN_OPTIONS = { seed: 20260615, numRuns: 25 }

const fragment = fc.oneof(
  fc.constantFrom(
    '=SUM(A1)',
    '+1',
    '-2',
    '@cmd',
    '＝',
    '="007"',
    "'",
    '"',
    ',',
    ';',
    '\t',
    '\n',
    ' ',
    '\u00a0',
    'Name',
    'Total',
    'n/a',
  ),
  fc.string({ unit: 'grapheme', maxLength: 2 }),
  fc.string({ maxLength: 4 }),
)
const text = fc
  .array(fragment, { minLength: 1, maxLength: 4 })
  .map((fragments) => fragments.join(''))
  .filter((value) => value.trim() !== '' && [...value].length <= 40)
const date = fc
  .integer({ min: 0, max: 60_000 })
  .map((dayCount) => addCalendarDays('1900-01-01', dayCount))
const item = fc.record(
  {
    name: text,
    category_name: fc.option(text),
    brand_name: fc.option(text),
    model_number: fc.option(text),
    serial: fc.option(text),
    room: fc.option(text),
    purchase_date: fc.option(date),
    price: fc.option(fc.integer({ min: 0, max: 999_999_999_999 }).map(fromHundredths)),
    currency: fc.constantFrom('GBP', 'EUR', 'JPY', 'USD'),
    seller: fc.option(text),
    warranty_months: fc.option(fc.integer({ min: 0, max: 1200 })),
    warranty_end: fc.option(date),
    has_lifetime_warranty: fc.boolean(),
    notes: fc.option(text),
  },
  { noNullPrototype: true },
)

/** Runs `check` with the inventory and the exported CSV of each generated list of items. */
async function checkExports(check) {
  const inventory = await createTransferInventory(server)
  const property = fc.asyncProperty(
    fc.array(item, { minLength: 1, maxLength: 8 }),
    async (items) => {
      await server.query('delete from items')
      for (const fields of items) expect(await inventory.createItem(fields)).toHaveProperty('id')
      await check(inventory, (await inventory.download('items')).bytes)
    },
  )
  await fc.assert(property, RUN_OPTIONS)
}

function listContents(items) {
  return items.map(({ id, property_id, ...fields }) => JSON.stringify(fields)).sort()
}

test('export then import returns the same items', () =>
  checkExports(async ({ owner, listItems }, csv) => {
    const path = `/properties/${(await createProperty(owner)).id}`
    expect(await owner.upload(csv, {}, `${path}/imports`)).toMatchObject({ status: 201 })
    const importedItems = (await owner.get(`${path}/items`)).body.data
    expect(listContents(importedItems)).toEqual(listContents(await listItems()))
  }))

test('no exported cell starts a formula', () =>
  checkExports((_, csv) => {
    const cells = parse(csv, { bom: true }).flat()
    expect(cells.filter((cell) => /^\s*[=+\-@＝]|^\t/.test(cell))).toEqual([])
  }))
