import { addCalendarDays } from '@domain/calendarDates'
import { describeTimeLeft } from './warrantyText'

const TODAY = '2026-03-01'

test.each([
  [0, 'Ends today'],
  [1, '1 day left'],
  [90, '90 days left'],
  [91, '3 months left'],
  [730, '24 months left'],
  [1826, '5 years left'],
  [-1, 'Ended yesterday'],
  [-305, 'Ended 10 months ago'],
  [-1100, 'Ended 3 years ago'],
])('describes an end in %i days as "%s"', (dayCount, expectedText) => {
  expect(describeTimeLeft(addCalendarDays(TODAY, dayCount), TODAY)).toBe(expectedText)
})
