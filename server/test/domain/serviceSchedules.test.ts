import { expect, test } from 'vitest'
import { getNextDueDate } from '@domain/serviceSchedules'

test.each([
  ['is the set date until work is logged', '2026-06-20', 12, null, '2026-06-20'],
  ['counts from late work', '2026-06-20', 12, '2026-09-01', '2027-09-01'],
  ['counts from early work', '2026-06-20', 12, '2026-05-01', '2027-05-01'],
  ['ignores history from before the previous cycle', '2026-06-20', 12, '2023-06-01', '2026-06-20'],
  ['keeps a postponement', '2027-08-01', 12, '2026-06-10', '2027-08-01'],
  ['stops at the end of a shorter month', '2024-01-31', 1, '2024-01-31', '2024-02-29'],
])('the next due date %s', (_name, earliest_due_date, interval_months, lastDate, expected) => {
  expect(getNextDueDate({ earliest_due_date, interval_months }, lastDate)).toBe(expected)
})
