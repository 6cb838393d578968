import { findAlertGroup } from '@domain/alerts'
import { countDaysBetween } from '@domain/calendarDates'
import { getWarrantyStatus } from '@domain/warranty'
import type { Item, Property, ServiceRecord } from './types'

export type RepairCover = 'inside' | 'outside'

/** Null for other kinds of work, and for an item without a warranty. */
export function getRepairCover(
  item: Item,
  { type, date }: Pick<ServiceRecord, 'type' | 'date'>,
): RepairCover | null {
  const status = getWarrantyStatus(item, date)
  if (type !== 'repair' || status === 'none') return null
  const precedesPurchase = item.purchase_date !== null && date < item.purchase_date
  return status === 'expired' || precedesPurchase ? 'outside' : 'inside'
}

export const DUE_PERIODS = ['overdue', 'soon', 'later'] as const
export type DuePeriod = (typeof DUE_PERIODS)[number]

export function getDuePeriod(dueDate: string, today: string): DuePeriod {
  const group = findAlertGroup('service', countDaysBetween(today, dueDate))
  if (!group) return 'later'
  return group === 'service_overdue' ? 'overdue' : 'soon'
}

export function canEditRecords(property: Property | null | undefined): boolean {
  return property?.permissions.includes('edit_records') ?? false
}
