import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { addCalendarDays, addCalendarMonths, countDaysBetween } from '@domain/calendarDates'
import { getEffectiveWarrantyEnd, getWarrantyStatus } from '@domain/warranty'

const NO_TERMS = {
  purchase_date: null,
  warranty_months: null,
  warranty_end: null,
  has_lifetime_warranty: false,
}

function getStatus(fields, today) {
  const terms = { ...NO_TERMS, ...fields }
  return getWarrantyStatus(
    { ...terms, effective_warranty_end: getEffectiveWarrantyEnd(terms) },
    today,
  )
}

describe.each([
  ['Pacific/Honolulu', 600],
  ['Pacific/Auckland', -780],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone)
  })
  afterAll(() => {
    vi.unstubAllEnvs()
  })

  test('runs in that time zone', () => {
    expect(new Date(2026, 0, 1).getTimezoneOffset()).toBe(januaryOffsetMinutes)
  })

  test.each([
    ['2024-03-10', 24, '2026-03-10'],
    ['2024-01-31', 1, '2024-02-29'],
    ['2024-02-29', 12, '2025-02-28'],
    ['2024-12-31', 2, '2025-02-28'],
    ['2024-03-31', -1, '2024-02-29'],
  ])('%s plus %i months is %s', (date, monthCount, expectedDate) => {
    expect(addCalendarMonths(date, monthCount)).toBe(expectedDate)
  })

  test('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2026-04-01', '2026-04-11')).toBe(10)
  })

  test.each([
    [-1, 'expired'],
    [0, 'expiring'],
    [90, 'expiring'],
    [91, 'active'],
  ])('a warranty that ends in %i days is %s', (dayCount, expectedStatus) => {
    const today = '2026-03-01'
    expect(getStatus({ warranty_end: addCalendarDays(today, dayCount) }, today)).toBe(
      expectedStatus,
    )
  })

  test('months without a purchase date are no warranty', () => {
    expect(getStatus({ warranty_months: 24 }, '2026-03-01')).toBe('none')
  })

  test('a lifetime warranty outlasts a stored end date', () => {
    const fields = { has_lifetime_warranty: true, warranty_end: '2020-01-01' }
    expect(getStatus(fields, '2026-03-01')).toBe('lifetime')
  })
})
