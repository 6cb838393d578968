import { buildItem } from '@test/builders/inventory'
import { buildProperty, openTestAccount } from '@test/testAccount'
import { createId } from '@/lib/ids'
import { DEFAULT_FILTER, getPropertyTotals, listPropertyCards, summarisePortfolio } from './queries'

const TODAY = '2026-06-15'

async function listNames(records, filter = {}) {
  const { account } = await openTestAccount(records)
  const cards = await listPropertyCards(
    account.database,
    { ...DEFAULT_FILTER, ...filter },
    TODAY,
    10,
  )
  return cards.map(({ property }) => property.name)
}

function buildItemsEnding(property, endDates) {
  return endDates.map((effective_warranty_end) => buildItem(property, { effective_warranty_end }))
}

test('sorts by name, ignoring case and accents', async () => {
  const properties = ['Zinc', 'élan', 'Alder'].map((name) => buildProperty({ name }))
  expect(await listNames({ properties })).toEqual(['Alder', 'élan', 'Zinc'])
})

test('sorts the nearest expiry first under "Needs attention"', async () => {
  const properties = ['A', 'B', 'C'].map((name) => buildProperty({ name }))
  const items = [
    ...buildItemsEnding(properties[1], ['2027-01-01']),
    ...buildItemsEnding(properties[2], ['2026-07-01']),
  ]
  expect(await listNames({ properties, items }, { sortOrder: 'attention' })).toEqual([
    'C',
    'B',
    'A',
  ])
})

test('counts an owned property with another member as shared', async () => {
  const properties = [buildProperty({ name: 'Private' }), buildProperty({ name: 'Let' })]
  const memberships = [0, 1, 1].map((index) => ({
    id: createId(),
    property_id: properties[index].id,
    status: 'active',
  }))
  expect(await listNames({ properties, memberships }, { collection: 'shared' })).toEqual(['Let'])
})

test('skips ended warranties for the next expiry', async () => {
  const property = buildProperty()
  const { account } = await openTestAccount({
    properties: [property],
    items: buildItemsEnding(property, ['2026-06-14', '2027-01-01', TODAY]),
  })
  const [card] = await listPropertyCards(account.database, DEFAULT_FILTER, TODAY, 10)
  expect(card.nextExpiringItem.effective_warranty_end).toBe(TODAY)
})

test('leaves the items of a deleted property out of the summary', async () => {
  const property = buildProperty()
  const items = [property, buildProperty()].flatMap((parent) => buildItemsEnding(parent, [TODAY]))
  const { account } = await openTestAccount({ properties: [property], items })
  expect((await summarisePortfolio(account.database, TODAY)).expiringCount).toBe(1)
})

test('totals the value of each currency separately', async () => {
  const property = buildProperty()
  const items = [
    ['0.10', 'GBP'],
    ['0.20', 'GBP'],
    ['5.00', 'EUR'],
  ].map(([price, currency]) => buildItem(property, { price, currency }))
  const { account } = await openTestAccount({ properties: [property], items })
  expect((await getPropertyTotals(account.database, property.id, TODAY)).value).toEqual([
    { currency: 'EUR', hundredths: 500 },
    { currency: 'GBP', hundredths: 30 },
  ])
})

test('sorts the numbers in names by value', async () => {
  const properties = ['Flat 10', 'Flat 2'].map((name) => buildProperty({ name }))
  expect(await listNames({ properties })).toEqual(['Flat 2', 'Flat 10'])
})
