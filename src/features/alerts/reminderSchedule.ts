import { parseISO } from 'date-fns/parseISO'
import { v5 as createNameBasedId } from 'uuid'
import { SERVICE_ALERT_DAYS, type AlertKind } from '@domain/alerts'
import { groupBy } from '@domain/arrays'
import { addCalendarDays } from '@domain/calendarDates'
import { EXPIRING_WITHIN_DAYS } from '@domain/warranty'
import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import type { ScheduledNotification } from '@/platform/types'

/** iOS keeps only 64 pending notifications. */
export const MAX_PENDING_COUNT = 60
const DELIVERY_TIME = '09:00'

const LEAD_DAYS: Record<AlertKind, number[]> = {
  warranty: [EXPIRING_WITHIN_DAYS, 30, 7],
  service: [SERVICE_ALERT_DAYS, 7, 0],
}

/**
 * How many distinct due dates, from today on, decide the whole schedule. After today's, at least
 * `MAX_PENDING_COUNT` of them have their last reminder before any reminder of a later date.
 */
export const DUE_DATE_LIMIT = 1 + MAX_PENDING_COUNT + EXPIRING_WITHIN_DAYS

export type AlertSubject = Pick<
  Schemas['Alert'],
  'kind' | 'title' | 'item_id' | 'item_name' | 'property_id' | 'property_name'
>

/** The `count` warranties or services that share a due date, represented by one of them. */
export interface DueDateSummary extends AlertSubject {
  due_date: string
  count: number
}

interface Reminder extends DueDateSummary {
  leadDays: number
}

type Content = Pick<ScheduledNotification, 'title' | 'body' | 'path'>

function formatHeadline({ kind, leadDays }: Reminder): string {
  return t(`alerts.reminders.${kind}`, { count: leadDays })
}

function formatSubject({ kind, title, item_name, property_name }: Reminder): string {
  return t(`alerts.reminders.${kind}Subject`, {
    title: title ?? '',
    item: item_name,
    property: property_name,
  })
}

function formatLine(reminder: Reminder): string {
  const values = { headline: formatHeadline(reminder), subject: formatSubject(reminder) }
  return reminder.count === 1
    ? t('alerts.reminders.line', values)
    : t('alerts.reminders.lineWithOthers', { ...values, count: reminder.count - 1 })
}

function composeContent(reminders: Reminder[]): Content {
  const count = reminders.reduce((sum, reminder) => sum + reminder.count, 0)
  const onlyReminder = count === 1 ? reminders[0] : undefined
  if (onlyReminder) {
    return {
      title: formatHeadline(onlyReminder),
      body: formatSubject(onlyReminder),
      path: `/items/${onlyReminder.item_id}`,
    }
  }
  const urgentFirst = [...reminders].sort((first, second) => first.leadDays - second.leadDays)
  return {
    title: t('alerts.reminders.combinedTitle', { count }),
    body: urgentFirst.map(formatLine).join('\n'),
    path: '/alerts',
  }
}

/**
 * The notifications that should be pending at `now`: one for each of the nearest days that have a
 * reminder. An id derives from the time and the content, so any change yields a new id.
 */
export function computeReminderSchedule(
  summaries: DueDateSummary[],
  now: Date,
): ScheduledNotification[] {
  const reminders = summaries.flatMap((summary) =>
    LEAD_DAYS[summary.kind].map((leadDays) => ({ ...summary, leadDays })),
  )
  const remindersByDay = groupBy(reminders, ({ due_date, leadDays }) =>
    addCalendarDays(due_date, -leadDays),
  )
  return [...remindersByDay]
    .map(([day, dayReminders]) => ({ date: parseISO(`${day}T${DELIVERY_TIME}`), dayReminders }))
    .filter(({ date }) => date > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_PENDING_COUNT)
    .map(({ date, dayReminders }) => {
      const notification = { ...composeContent(dayReminders), date }
      return {
        ...notification,
        id: createNameBasedId(JSON.stringify(notification), createNameBasedId.URL),
      }
    })
}
