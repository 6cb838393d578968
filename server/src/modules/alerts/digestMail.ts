import { ALERT_GROUPS, type AlertGroup } from '@domain/alerts'
import type { MailContent, MailList } from '@/mail/template'
import type { Alert } from './schemas'

const MAX_ROWS_PER_GROUP = 15

const GROUP_HEADINGS: Record<AlertGroup, string> = {
  service_overdue: 'Services overdue',
  service_due: 'Services due soon',
  warranty_7_days: 'Warranties ending within 7 days',
  warranty_30_days: 'Warranties ending within 30 days',
  warranty_90_days: 'Warranties ending within 90 days',
  warranty_expired: 'Warranties that have ended',
}

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' })
const dayFormat = new Intl.RelativeTimeFormat('en-GB', { numeric: 'auto' })

function describeAlert({ kind, title, item_name, days_remaining }: Alert): string {
  const relativeDay = dayFormat.format(days_remaining, 'day')
  const isPast = days_remaining < 0
  return kind === 'service'
    ? `${item_name}: ${title} ${isPast ? 'was' : 'is'} due ${relativeDay}`
    : `${item_name}: warranty ${isPast ? 'ended' : 'ends'} ${relativeDay}`
}

function toRow({ title, item_name, property_name, due_date }: Alert): MailList['rows'][number] {
  return {
    title: title ? `${title} for ${item_name}` : item_name,
    detail: `${property_name}, ${dateFormat.format(new Date(due_date))}`,
  }
}

function composeList(group: AlertGroup, alerts: Alert[]): MailList {
  const groupAlerts = alerts.filter((alert) => alert.group === group)
  const rows = groupAlerts.slice(0, MAX_ROWS_PER_GROUP).map(toRow)
  const omittedCount = groupAlerts.length - rows.length
  if (omittedCount > 0) rows.push({ title: `and ${omittedCount} more`, detail: 'listed in Lintel' })
  return { heading: GROUP_HEADINGS[group], rows }
}

export function composeDigest(alerts: Alert[]): MailContent & { subject: string } {
  const onlyAlert = alerts.length === 1 ? alerts[0] : undefined
  const subject = onlyAlert ? describeAlert(onlyAlert) : `You have ${alerts.length} new alerts`
  return {
    subject,
    heading: subject,
    paragraphs: [],
    lists: ALERT_GROUPS.map((group) => composeList(group, alerts)).filter(
      ({ rows }) => rows.length > 0,
    ),
    footnote: 'Lintel writes only when something changes. You can mute a property in Alerts.',
  }
}
