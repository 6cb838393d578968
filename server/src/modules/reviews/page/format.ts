import type { Photo } from '@domain/inspections/types'

const LOCALE = 'en-GB'
const dateFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' })
const timeFormat = new Intl.DateTimeFormat(LOCALE, {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
})

export function formatDate(date: string): string {
  return dateFormat.format(new Date(date))
}

export function formatInstant(instant: string): string {
  return `${timeFormat.format(new Date(instant))} UTC`
}

/** The time on the clock where the photo was taken, whatever the reader's time zone. */
export function formatPhotoTime({ captured_at, added_at }: Photo): string {
  if (!captured_at) return `Added on ${formatDate(added_at.slice(0, 10))}`
  return timeFormat.format(new Date(`${captured_at.slice(0, 19)}Z`))
}

export function formatMoney(amount: string, currency: string): string {
  const options = { style: 'currency', currency, trailingZeroDisplay: 'stripIfInteger' } as const
  return new Intl.NumberFormat(LOCALE, options).format(Number(amount))
}
