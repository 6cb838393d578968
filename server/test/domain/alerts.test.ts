import { expect, test } from 'vitest'
import { findAlertGroup } from '@domain/alerts'

test.each([
  ['warranty', -1, 'warranty_expired'],
  ['warranty', 0, 'warranty_7_days'],
  ['warranty', 7, 'warranty_7_days'],
  ['warranty', 8, 'warranty_30_days'],
  ['warranty', 30, 'warranty_30_days'],
  ['warranty', 31, 'warranty_90_days'],
  ['warranty', 90, 'warranty_90_days'],
  ['warranty', 91, undefined],
  ['service', -1, 'service_overdue'],
  ['service', 0, 'service_due'],
  ['service', 30, 'service_due'],
  ['service', 31, undefined],
])('puts a %s with %i days remaining in %s', (kind, daysRemaining, expectedGroup) => {
  expect(findAlertGroup(kind, daysRemaining)).toBe(expectedGroup)
})
