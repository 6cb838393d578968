import {
  formatAttendees,
  listCostTotals,
  type LabelledValue,
  type Status,
  type StatusTone,
} from '@domain/inspections/descriptions'
import type { Charge, Photo, Snapshot } from '@domain/inspections/types'
import { t } from '@/i18n'
import { formatDate, toCalendarDate } from '@/lib/dates'
import { formatMoney } from '@/lib/money'
import type { Report } from './report'

export interface ReportStat extends LabelledValue {
  tone?: StatusTone
}

/** The time on the clock where the photo was taken, whatever the device's time zone. */
export function formatPhotoTime({ captured_at, added_at }: Photo): string {
  if (!captured_at)
    return t('reports.photo.addedOn', { date: formatDate(toCalendarDate(added_at)) })
  return `${formatDate(captured_at.slice(0, 10))}, ${captured_at.slice(11, 16)}`
}

/** With the time zone, since a PDF is read in other zones than the one it was printed in. */
export function formatZonedTime(instant: string): string {
  const options = { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' } as const
  return `${formatDate(toCalendarDate(instant))}, ${new Date(instant).toLocaleTimeString(undefined, options)}`
}

/** `prefix` comes first, because a long file name is cut at its end. */
export function formatDocumentTitle(snapshot: Snapshot, prefix?: string): string {
  const title = t('reports.document.title', {
    title: snapshot.title,
    property: snapshot.property.name,
    date: formatDate(snapshot.date),
  })
  return prefix ? t('reports.document.prefixedTitle', { prefix, title }) : title
}

export function describeSize({ summary }: Report): string {
  return [
    t('reports.roomCount', { count: summary.roomCount }),
    t('reports.entryCount', { count: summary.entryCount }),
    t('reports.photoCount', { count: summary.photoCount }),
  ].join(' · ')
}

export function listChargeStatuses({ liability, cost }: Charge, currency: string): Status[] {
  const statuses: Status[] = []
  if (liability) statuses.push({ label: t(`reports.liabilities.${liability}`), tone: 'accent' })
  if (cost) statuses.push({ label: formatMoney(cost, currency, true), tone: 'secondary' })
  return statuses
}

/** The three figures that head a report. */
export function listStats({ outline, summary, snapshot }: Report): ReportStat[] {
  const createStat = (
    key: 'changes' | 'rooms' | 'entries' | 'photos',
    count: number,
  ): ReportStat => ({
    label: t(`reports.stats.${key}`, { count }),
    value: String(count),
  })
  if (!outline.isComparison) {
    return [
      createStat('rooms', summary.roomCount),
      createStat('entries', summary.entryCount),
      createStat('photos', summary.photoCount),
    ]
  }
  return [
    {
      ...createStat('changes', summary.changeCount),
      tone: summary.changeCount ? 'danger' : undefined,
    },
    { label: t('reports.stats.unchanged'), value: String(summary.unchangedCount), tone: 'success' },
    {
      label: t('reports.stats.tenantShare'),
      value: formatMoney(summary.costs.tenant, snapshot.currency, true),
    },
  ]
}

/** When the inspection took place, who was there, and what it is compared with. */
export function listVisitValues({ snapshot }: Report): LabelledValue[] {
  const { date, inspector_name, attendees, baseline } = snapshot
  return [
    { label: t('reports.inspectedOn'), value: formatDate(date, 'long') },
    { label: t('reports.inspectedBy'), value: inspector_name ?? '' },
    { label: t('reports.attendedBy'), value: formatAttendees(attendees) },
    {
      label: t('reports.comparedWith'),
      value: baseline ? `${baseline.title}, ${formatDate(baseline.date)}` : '',
    },
  ].filter(({ value }) => value)
}

/** The amounts by who is liable, then their sum. */
export function listCostValues({ summary, snapshot }: Report): LabelledValue[] {
  return listCostTotals(summary).map(({ label, amount }) => ({
    label,
    value: formatMoney(amount, snapshot.currency),
    isFigure: true,
  }))
}
