import { addCalendarDays, addCalendarMonths } from './calendarDates'

export const EXPIRING_WITHIN_DAYS = 90
export const MAX_WARRANTY_MONTHS = 1200

export const WARRANTY_STATUSES = ['active', 'expiring', 'expired', 'lifetime', 'none'] as const
export type WarrantyStatus = (typeof WARRANTY_STATUSES)[number]

export interface WarrantyTerms {
  purchase_date: string | null
  warranty_months: number | null
  warranty_end: string | null
  has_lifetime_warranty: boolean
}

export interface WarrantyCover {
  effective_warranty_end: string | null
  has_lifetime_warranty: boolean
}

/** The last covered date. The generated column `items.effective_warranty_end` has the same rule. */
export function getEffectiveWarrantyEnd(terms: WarrantyTerms): string | null {
  if (terms.has_lifetime_warranty) return null
  if (terms.warranty_end) return terms.warranty_end
  if (!terms.purchase_date || terms.warranty_months === null) return null
  return addCalendarMonths(terms.purchase_date, terms.warranty_months)
}

/** The latest end date that counts as expiring on `today`. */
export function getLastExpiringDate(today: string): string {
  return addCalendarDays(today, EXPIRING_WITHIN_DAYS)
}

/** `today` is the calendar date where the user is. A warranty still covers its end date. */
export function getWarrantyStatus(cover: WarrantyCover, today: string): WarrantyStatus {
  if (cover.has_lifetime_warranty) return 'lifetime'
  if (!cover.effective_warranty_end) return 'none'
  if (cover.effective_warranty_end < today) return 'expired'
  return cover.effective_warranty_end <= getLastExpiringDate(today) ? 'expiring' : 'active'
}
