import { router } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import ShieldX from 'lucide-react-native/icons/shield-x'
import type { ReactElement } from 'react'
import type { AlertGroup } from '@domain/alerts'
import { Row, StatusChip } from '@/components/ui'
import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import type { Tone } from '@/theme'
import { formatDaysUntilDue } from './dueLabels'
import type { Alert } from './queries'

const GROUP_STYLES: Record<AlertGroup, { icon: LucideIcon; tone: Tone }> = {
  service_overdue: { icon: CalendarClock, tone: 'danger' },
  service_due: { icon: CalendarClock, tone: 'warning' },
  warranty_7_days: { icon: ShieldAlert, tone: 'danger' },
  warranty_30_days: { icon: ShieldAlert, tone: 'warning' },
  warranty_90_days: { icon: ShieldCheck, tone: 'warning' },
  warranty_expired: { icon: ShieldX, tone: 'secondary' },
}

function formatTimeLeft({ kind, days_remaining: dayCount, due_date }: Alert): string {
  if (kind === 'service') return formatDaysUntilDue(dayCount)
  if (dayCount < 0) return formatDate(due_date)
  return dayCount === 0 ? t('alerts.endsToday') : t('alerts.daysLeft', { count: dayCount })
}

export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { icon, tone } = GROUP_STYLES[alert.group]
  return (
    <Row
      icon={icon}
      tone={tone}
      title={alert.title ?? alert.item_name}
      subtitle={alert.title ? `${alert.item_name} · ${alert.property_name}` : alert.property_name}
      trailing={<StatusChip label={formatTimeLeft(alert)} tone={tone} />}
      onPress={() => router.push(`/items/${alert.item_id}`)}
    />
  )
}
