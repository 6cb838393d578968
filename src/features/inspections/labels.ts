import type { LucideIcon } from 'lucide-react-native'
import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Gauge from 'lucide-react-native/icons/gauge'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import {
  getBaselineLabel,
  getEntryStatus,
  listEntryDetails,
  type Status,
} from '@domain/inspections/descriptions'
import type { CheckKind, InspectionTemplate } from '@domain/inspections/enums'
import type { Outline, OutlineCheck, OutlineEntry } from '@domain/inspections/outline'
import type { Baseline, Charge, TemplateRoom } from '@domain/inspections/types'
import { LIABILITY_LABELS } from '@domain/inspections/wording'
import { t } from '@/i18n'
import { formatMoney } from '@/lib/money'
import { joinDetails } from '@/lib/text'

export const TEMPLATE_ICONS: Record<InspectionTemplate, LucideIcon> = {
  move_in: LogIn,
  move_out: LogOut,
  routine: CalendarCheck,
  blank: ClipboardList,
}

export const CHECK_ICONS: Record<CheckKind, LucideIcon> = {
  meter: Gauge,
  key: KeyRound,
  alarm: AlarmSmoke,
}

export function selectChecks(outline: Outline, kind: CheckKind): OutlineCheck[] {
  return { meter: outline.meters, key: outline.keys, alarm: outline.alarms }[kind]
}

export function formatProgress(checkedCount: number, entryCount: number): string {
  if (entryCount === 0) return t('inspections.overview.noEntries')
  return t('inspections.progress', { checkedCount, entryCount })
}

export function formatSize(roomCount: number, entryCount: number): string {
  return joinDetails(
    t('inspections.roomCount', { count: roomCount }),
    t('inspections.entryCount', { count: entryCount }),
  )
}

export function formatTemplateSize(rooms: TemplateRoom[]): string {
  return formatSize(rooms.length, rooms.flatMap((room) => room.elements).length)
}

/** Such as "Move-in: Good · Clean". Null when the report is not a comparison. */
export function formatEarlierRating(
  { entry, before }: OutlineEntry,
  baseline: Baseline | null,
): string | null {
  if (!baseline || entry.continues_id) return null
  if (!before) return t('inspections.entry.added')
  const statuses = [getEntryStatus(before), ...listEntryDetails(before)]
  const value = joinDetails(...statuses.map(({ label }) => label))
  return t('inspections.earlierValue', { label: getBaselineLabel(baseline), value })
}

export function listChargeStatuses({ liability, cost }: Charge, currency: string): Status[] {
  const label = joinDetails(
    liability && LIABILITY_LABELS[liability],
    cost && formatMoney(cost, currency, true),
  )
  return label ? [{ label, tone: 'accent' }] : []
}
