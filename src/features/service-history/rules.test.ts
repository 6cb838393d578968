import { buildItem } from '@test/builders/inventory'
import { buildProperty } from '@test/testAccount'
import { findDueDateError, recordFormSchema, scheduleFormSchema } from './formSchemas'
import { getRepairCover } from './rules'
import { getAxisMaximum, getShareOfPrice, listChartMonths, sumCosts } from './spend'

const TWO_YEARS = { purchase_date: '2024-03-10', warranty_months: 24 }

test.each([
  ['on the last covered day', TWO_YEARS, 'repair', '2026-03-10', 'inside'],
  ['on the day after', TWO_YEARS, 'repair', '2026-03-11', 'outside'],
  ['before the purchase', TWO_YEARS, 'repair', '2024-03-09', 'outside'],
  ['under a lifetime warranty', { has_lifetime_warranty: true }, 'repair', '2060-01-01', 'inside'],
  ['without a warranty', {}, 'repair', '2025-01-01', null],
  ['that is not a repair', TWO_YEARS, 'service', '2025-01-01', null],
])('decides the cover of work %s', (_name, terms, type, date, expectedCover) => {
  expect(getRepairCover(buildItem(buildProperty(), terms), { type, date })).toBe(expectedCover)
})

test('keeps one exact total for each currency', () => {
  const records = [
    { cost: '0.10', currency: 'GBP' },
    { cost: '0.20', currency: 'GBP' },
    { cost: '5.00', currency: 'EUR' },
    { cost: null, currency: 'USD' },
  ]
  expect(sumCosts(records)).toEqual([
    { currency: 'EUR', hundredths: 500 },
    { currency: 'GBP', hundredths: 30 },
  ])
})

test.each([
  ['200.00', 'GBP', 0.25],
  ['200.00', 'EUR', null],
  ['0.00', 'GBP', null],
  [null, 'GBP', null],
])('compares £50 of repairs with a price of %s %s as %s', (price, currency, expectedShare) => {
  expect(getShareOfPrice({ price, currency }, [{ currency: 'GBP', hundredths: 5000 }])).toBe(
    expectedShare,
  )
})

test('charts twelve months across a year end', () => {
  const months = listChartMonths('2026-02-01')
  expect([months.length, months[0], months.at(-1)]).toEqual([12, '2025-03-01', '2026-02-01'])
})

test.each([
  [0, 1000],
  [24_000, 30_000],
  [100_000, 100_000],
])('rounds an axis for %i hundredths up to %i', (hundredths, expectedMaximum) => {
  expect(getAxisMaximum(hundredths)).toBe(expectedMaximum)
})

test('rejects work dated in the future', () => {
  expect(recordFormSchema.shape.date.safeParse('2999-01-01').success).toBe(false)
})

test.each(['', '0', '1.5', '241', 'six'])('rejects an interval of "%s" months', (text) => {
  expect(scheduleFormSchema.shape.interval_months.safeParse(text).success).toBe(false)
})

test('explains a due date less than one interval after the last service', () => {
  const fields = { interval_months: 12, earliest_due_date: '2026-09-01' }
  expect(findDueDateError(fields, '2026-06-10')).toContain('repeat it more often')
})
