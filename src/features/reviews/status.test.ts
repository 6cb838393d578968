import { buildReviewLink } from '@test/builders/reviews'
import { CREATED_AT } from '@test/testAccount'
import { formatDate, toCalendarDate } from '@/lib/dates'
import { describeReview } from './status'

const SENT_DATE = formatDate(toCalendarDate(CREATED_AT))

function describeLinks(linkFields, now = CREATED_AT) {
  return describeReview(
    linkFields.map((fields) => buildReviewLink({}, fields)),
    new Date(now),
  )
}

test.each([
  [[], 'Not sent yet'],
  [[{ isUnsent: true }], 'Waiting to send'],
  [[{}], 'Sent today · 7 days to comment'],
  [[{ opened_at: CREATED_AT }], 'Opened today · 7 days to comment'],
  [[{ revoked_at: CREATED_AT }], 'Revoked today'],
  [[{ revoked_at: CREATED_AT }, {}], 'Sent today · 7 days to comment'],
  [[{ acknowledged_at: CREATED_AT }, {}], '1 of 2 acknowledged'],
])('describes the links %j as "%s"', (linkFields, expected) => {
  expect(describeLinks(linkFields)).toBe(expected)
})

test('counts the last hour as one day', () => {
  expect(describeLinks([{}], '2026-01-12T08:00:00Z')).toBe(`Sent ${SENT_DATE} · 1 day to comment`)
})

test('ends a link at its expiry', () => {
  expect(describeLinks([{}], '2026-01-12T09:00:00Z')).toBe('Ended today')
})

test('keeps an acknowledgement after the link is revoked', () => {
  const fields = { acknowledged_at: CREATED_AT, revoked_at: '2026-02-01T09:00:00Z' }
  expect(describeLinks([fields], fields.revoked_at)).toBe(`Acknowledged ${SENT_DATE}`)
})
