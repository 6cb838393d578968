import { buildItem } from '@test/builders/inventory'
import { buildProperty, openTestAccount } from '@test/testAccount'
import { addCalendarDays } from '@domain/calendarDates'
import { getWarrantyStatus, WARRANTY_STATUSES } from '@domain/warranty'
import { listItemEntries, listItemIds, listRooms } from './queries'

const TODAY = '2026-03-01'
const property = buildProperty()
const FILTER = { propertyId: property.id, status: null, searchText: '', today: TODAY }

async function openDatabase(items) {
  return (await openTestAccount({ properties: [property], items })).account.database
}

function buildItems(...fieldSets) {
  return fieldSets.map((fields) => buildItem(property, fields))
}

async function listEntryNames(database, grouping, limit = 40) {
  const { entries } = await listItemEntries(database, FILTER, grouping, limit)
  return entries.map((entry) => entry.item?.name ?? [entry.name, entry.itemCount])
}

test('groups by room in name order, with the items that have no room last', async () => {
  const database = await openDatabase(
    buildItems(
      { name: 'Ladder' },
      { name: 'oven', room: 'kitchen' },
      { name: 'Fridge', room: 'Kitchen' },
      { name: 'Desk', room: 'Étude' },
    ),
  )
  expect(await listEntryNames(database, 'room')).toEqual([
    ['Étude', 1],
    'Desk',
    ['Kitchen', 2],
    'Fridge',
    'oven',
    [null, 1],
    'Ladder',
  ])
})

test('counts a whole section that continues past the limit', async () => {
  const database = await openDatabase(
    buildItems(...['A', 'B', 'C'].map((name) => ({ name, category_name: 'Tools' }))),
  )
  expect(await listEntryNames(database, 'category', 2)).toEqual([['Tools', 3], 'A', 'B'])
})

test.each(WARRANTY_STATUSES)('filters by the same rule as the %s chip', async (status) => {
  const items = buildItems(
    ...[-1, 0, 90, 91].map((dayCount) => ({ warranty_end: addCalendarDays(TODAY, dayCount) })),
    { has_lifetime_warranty: true, warranty_end: '2020-01-01' },
    { warranty_months: 24 },
  )
  const expectedIds = items
    .filter((item) => getWarrantyStatus(item, TODAY) === status)
    .map(({ id }) => id)
  const ids = await listItemIds(await openDatabase(items), { ...FILTER, status })
  expect(ids.sort()).toEqual(expectedIds.sort())
})

test.each(['etagere', 'ÉTAGÈRE', 'blanche etag'])(
  'finds "Étagère blanche" by %s',
  async (searchText) => {
    const items = buildItems({ name: 'Étagère blanche' }, { name: 'Table blanche' })
    expect(await listItemIds(await openDatabase(items), { ...FILTER, searchText })).toEqual([
      items[0].id,
    ])
  },
)

test('treats % in a search as text', async () => {
  const database = await openDatabase(buildItems({ name: 'Rug' }))
  expect(await listItemIds(database, { ...FILTER, searchText: '%' })).toEqual([])
})

test("suggests only this property's rooms", async () => {
  const database = await openDatabase([
    ...buildItems({ room: 'Loft' }, { room: 'Loft' }, {}),
    buildItem(buildProperty(), { room: 'Cellar' }),
  ])
  expect(await listRooms(database, property.id)).toEqual([{ name: 'Loft', itemCount: 2 }])
})

test.each([
  ['room', null],
  ['category', null],
  ['room', 'expired'],
  ['category', 'none'],
])('reads a page by %s with status %s from indexes, with no sort', async (grouping, status) => {
  const database = await openDatabase(buildItems({}))
  const query = jest.spyOn(database, 'query')
  await listItemEntries(database, { ...FILTER, status }, grouping, 40)
  const plans = await Promise.all(
    query.mock.calls.map(([sql, parameters]) =>
      database.query(`explain query plan ${sql}`, parameters),
    ),
  )
  expect(plans.flat().map(({ detail }) => detail)).toEqual([
    expect.stringMatching(/^SEARCH items USING INDEX/),
    expect.stringMatching(/^SEARCH items USING COVERING INDEX/),
  ])
})
