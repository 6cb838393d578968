import { buildItem } from '@test/builders/inventory'
import { buildPreference, buildServiceRecord, buildServiceSchedule } from '@test/builders/services'
import { buildProperty, openTestAccount } from '@test/testAccount'
import { countSchedules, listSchedules } from './dueQueries'
import { listProviders } from './queries'
import { sumByCurrency } from './spend'
import { listMonthlySpend, listTimeline } from './timelineQueries'

const [house, flat, deletedProperty] = [buildProperty(), buildProperty(), buildProperty()]
const [boiler, oven, lift] = [buildItem(house), buildItem(house), buildItem(flat)]
const orphanedItem = buildItem(deletedProperty)

async function openPortfolio() {
  const { account } = await openTestAccount({
    properties: [house, flat],
    items: [boiler, oven, lift, orphanedItem],
    property_preferences: [buildPreference(flat, { group_id: 'riverside' })],
    service_records: [
      buildServiceRecord(boiler, {
        title: 'Valve',
        date: '2026-01-01',
        provider: 'Avon Héating',
        cost: '240.00',
      }),
      buildServiceRecord(oven, {
        title: 'Clean',
        date: '2026-01-31',
        provider: 'Sparkle',
        cost: '40.50',
        type: 'service',
      }),
      buildServiceRecord(lift, {
        title: 'Cable',
        date: '2026-02-01',
        provider: 'avon heating',
        cost: '900.00',
        currency: 'EUR',
      }),
      buildServiceRecord(lift, { title: 'Motor', date: '2026-03-01', provider: 'Otis' }),
      buildServiceRecord(orphanedItem, { title: 'Orphaned', cost: '1.00' }),
    ],
    service_schedules: [
      buildServiceSchedule(lift, { title: 'Later', earliest_due_date: '2026-07-16' }),
      buildServiceSchedule(oven, { title: 'Today', earliest_due_date: '2026-06-15' }),
      buildServiceSchedule(boiler, { title: 'Late', earliest_due_date: '2026-06-14' }),
      buildServiceSchedule(orphanedItem),
    ],
  })
  return account.database
}

const listTitles = (entries) => entries.map(({ row }) => row.title)

test.each([
  ['nothing', {}, ['Motor', 'Cable', 'Clean', 'Valve']],
  ['property', { propertyId: house.id }, ['Clean', 'Valve']],
  ['item', { itemId: boiler.id }, ['Valve']],
  ['group', { groupId: 'riverside' }, ['Motor', 'Cable']],
  ['inclusive dates', { startDate: '2026-01-31', endDate: '2026-02-01' }, ['Cable', 'Clean']],
  ['type', { type: 'service' }, ['Clean']],
  ['provider in any spelling', { providerKey: 'avon heating' }, ['Cable', 'Valve']],
  ['provider and property', { providerKey: 'avon heating', propertyId: flat.id }, ['Cable']],
])('filters the timeline by %s', async (_name, filter, expectedTitles) => {
  expect(listTitles(await listTimeline(await openPortfolio(), filter, 50))).toEqual(expectedTitles)
})

test('loads only the newest records up to the limit', async () => {
  expect(listTitles(await listTimeline(await openPortfolio(), {}, 1))).toEqual(['Motor'])
})

test('totals each currency apart', async () => {
  expect(sumByCurrency(await listMonthlySpend(await openPortfolio(), {}))).toEqual([
    { currency: 'EUR', hundredths: 90_000 },
    { currency: 'GBP', hundredths: 28_050 },
  ])
})

test('puts the first and the last day of a month in that month', async () => {
  const spend = await listMonthlySpend(await openPortfolio(), { propertyId: house.id })
  expect(spend.map(({ month }) => month)).toEqual(['2026-01-01', '2026-01-01'])
})

test("suggests the item's own provider first, then the most recent", async () => {
  const providers = await listProviders(await openPortfolio(), oven.id)
  expect(providers.map(({ name }) => name)).toEqual(['Sparkle', 'Otis', 'avon heating'])
})

test('lists the schedules of every property by due date', async () => {
  expect(listTitles(await listSchedules(await openPortfolio(), null, 50))).toEqual([
    'Late',
    'Today',
    'Later',
  ])
})

test("counts one property's schedules by period", async () => {
  expect(await countSchedules(await openPortfolio(), house.id, '2026-06-15')).toEqual({
    overdue: 1,
    soon: 1,
    later: 0,
  })
})
