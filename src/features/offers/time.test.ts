import { formatTimeLeft } from './time'

test.each([
  ['2026-06-29T11:59:00Z', '14 days left'],
  ['2026-06-16T13:00:00Z', '1 day left'],
  ['2026-06-16T11:30:00Z', '23 hours left'],
  ['2026-06-15T12:10:00Z', '1 hour left'],
])('formats an expiry at %s as %s', (expiresAt, expectedText) => {
  expect(formatTimeLeft(expiresAt, '2026-06-15T12:00:00Z')).toBe(expectedText)
})
