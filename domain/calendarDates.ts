// A calendar date is a `YYYY-MM-DD` string. Arithmetic uses UTC, which has no daylight saving, so no
// result depends on the time zone of the phone or the server.

export const DAY_MS = 24 * 60 * 60 * 1000

export function formatUtcDate(date: Date): string {
  return date.toISOString().slice(0, 10)
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return formatUtcDate(new Date(Date.parse(calendarDate) + dayCount * DAY_MS))
}

/** Clamps to the last day of a shorter month: 2024-01-31 plus 1 month is 2024-02-29. */
export function addCalendarMonths(calendarDate: string, monthCount: number): string {
  const start = new Date(calendarDate)
  const year = start.getUTCFullYear()
  const monthIndex = start.getUTCMonth() + monthCount
  const lastDayOfMonthMs = Date.UTC(year, monthIndex + 1, 0)
  const sameDayMs = Date.UTC(year, monthIndex, start.getUTCDate())
  return formatUtcDate(new Date(Math.min(sameDayMs, lastDayOfMonthMs)))
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS
}
