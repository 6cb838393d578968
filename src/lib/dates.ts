import { lightFormat } from 'date-fns/lightFormat'

// A calendar date is a `YYYY-MM-DD` string. It is formatted in UTC, so no time zone can shift it.
const dateFormats = {
  short: new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  }),
  long: new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }),
  monthAndYear: new Intl.DateTimeFormat(undefined, {
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  }),
  month: new Intl.DateTimeFormat(undefined, { month: 'short', timeZone: 'UTC' }),
  monthInitial: new Intl.DateTimeFormat(undefined, { month: 'narrow', timeZone: 'UTC' }),
}

/** The calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | string): string {
  return lightFormat(new Date(instant), 'yyyy-MM-dd')
}

export function getToday(): string {
  return toCalendarDate(new Date())
}

/** The first day of the month of `date`. */
export function getMonth(date: string): string {
  return `${date.slice(0, 7)}-01`
}

export function formatDate(date: string, style: keyof typeof dateFormats = 'short'): string {
  return dateFormats[style].format(new Date(`${date}T00:00:00Z`))
}

export function formatTime(instant: string): string {
  return new Date(instant).toLocaleTimeString(undefined, { hour: '2-digit', minute: '2-digit' })
}

export function formatDateTime(instant: string): string {
  return `${formatDate(toCalendarDate(instant))}, ${formatTime(instant)}`
}
