import { expect, test } from 'vitest'
import { toIsoInstant } from '@/database/columns'

test.each([
  ['2026-06-15 12:00:00+00', '2026-06-15T12:00:00.000Z'],
  ['2026-06-15 12:00:00.5+00', '2026-06-15T12:00:00.500Z'],
  ['2026-06-15 12:00:00.007+00', '2026-06-15T12:00:00.007Z'],
])("converts PostgreSQL's %s to %s", (timestamp, expectedInstant) => {
  expect(toIsoInstant(timestamp)).toBe(expectedInstant)
})
