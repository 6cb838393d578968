import { customType } from 'drizzle-orm/pg-core'

/** A `timestamptz` read and written as an ISO 8601 string, the form that the API uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
})

export const MONEY_PRECISION = { precision: 12, scale: 2 } as const
