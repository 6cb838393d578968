import { addCalendarMonths } from './calendarDates'

export const MAX_INTERVAL_MONTHS = 240
export const MAX_SERVICE_ATTACHMENTS = 100

interface Recurrence {
  interval_months: number
  earliest_due_date: string
}

/**
 * One interval after the latest logged service, but never before the date that the user set.
 * The result depends on no earlier result, so the order in which records arrive has no effect.
 */
export function getNextDueDate(schedule: Recurrence, lastServiceDate: string | null): string {
  if (!lastServiceDate) return schedule.earliest_due_date
  const recurrenceDate = addCalendarMonths(lastServiceDate, schedule.interval_months)
  return recurrenceDate > schedule.earliest_due_date ? recurrenceDate : schedule.earliest_due_date
}
