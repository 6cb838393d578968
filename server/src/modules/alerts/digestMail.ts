import { ALERT_GROUPS, type AlertGroup } from '@domain/alerts'
import type { MailContent } from '@/mail/template'
import type { Alert } from './schemas'

const MAX_LINES_PER_GROUP = 15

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

function formatLine({ title, item_name, property_name, due_date }: Alert): string {
  const subject = title ? `${title} for ${item_name}` : item_name
  return `• ${subject}, ${property_name}: ${dateFormat.format(new Date(due_date))}`
}

function formatGroup(group: AlertGroup, alerts: Alert[]): string[] {
  const lines = alerts.filter((alert) => alert.group === group).map(formatLine)
  if (lines.length === 0) return []
  const omittedCount = lines.length - MAX_LINES_PER_GROUP
  const omissionNote = omittedCount > 0 ? [`and ${omittedCount} more`] : []
  return [
    [GROUP_HEADINGS[group], ...lines.slice(0, MAX_LINES_PER_GROUP), ...omissionNote].join('\n'),
  ]
}

export function composeDigest(alerts: Alert[]): MailContent & { subject: string } {
  const onlyAlert = alerts.length === 1 ? alerts[0] : undefined
  const subject = onlyAlert ? describeAlert(onlyAlert) : `You have ${alerts.length} new alerts`
  return {
    subject,
    heading: subject,
    paragraphs: ALERT_GROUPS.flatMap((group) => formatGroup(group, alerts)),
    footnote: 'Lintel writes only when something changes. You can mute a property in Alerts.',
  }
}
