import { customType } from 'drizzle-orm/pg-core'

/**
 * Converts `2026-06-15 12:00:00.5+00` to `2026-06-15T12:00:00.500Z`. Every connection uses UTC and
 * the ISO date style, and slicing is much faster than a round trip through `Date`.
 */
export function toIsoInstant(timestamp: string): string {
  const milliseconds = timestamp.slice(20, -'+00'.length).padEnd(3, '0')
  return `${timestamp.slice(0, 10)}T${timestamp.slice(11, 19)}.${milliseconds}Z`
}

/** A `timestamptz` read and written as an ISO 8601 string, the form that the API uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toIsoInstant,
})

export const MONEY_PRECISION = { precision: 12, scale: 2 } as const
