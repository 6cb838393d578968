import { countDaysBetween } from '@domain/calendarDates'
import { EXPIRING_WITHIN_DAYS, type WarrantyStatus } from '@domain/warranty'
import { t } from '@/i18n'
import type { Tone } from '@/theme'

const DAYS_PER_MONTH = 365.25 / 12
const MAX_DISPLAYED_MONTH_COUNT = 35

export const WARRANTY_TONES: Record<WarrantyStatus, Tone> = {
  active: 'success',
  expiring: 'warning',
  expired: 'danger',
  lifetime: 'success',
  none: 'secondary',
}

/** Exact days within the expiring period, and the nearest month or year beyond it. */
export function describeTimeLeft(endDate: string, today: string): string {
  const signedDayCount = countDaysBetween(today, endDate)
  if (signedDayCount === 0) return t('items.warranty.endsToday')

  const hasEnded = signedDayCount < 0
  const dayCount = Math.abs(signedDayCount)
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH)
  if (dayCount <= EXPIRING_WITHIN_DAYS) {
    return t(`items.warranty.${hasEnded ? 'endedDaysAgo' : 'daysLeft'}`, { count: dayCount })
  }
  if (monthCount <= MAX_DISPLAYED_MONTH_COUNT) {
    return t(`items.warranty.${hasEnded ? 'endedMonthsAgo' : 'monthsLeft'}`, { count: monthCount })
  }
  const yearCount = Math.round(monthCount / 12)
  return t(`items.warranty.${hasEnded ? 'endedYearsAgo' : 'yearsLeft'}`, { count: yearCount })
}
