import { EXPIRING_WITHIN_DAYS } from './warranty'

export const SERVICE_ALERT_DAYS = 30

export const ALERT_KINDS = ['warranty', 'service'] as const
export type AlertKind = (typeof ALERT_KINDS)[number]

/** In display order. */
export const ALERT_GROUPS = [
  'service_overdue',
  'warranty_7_days',
  'warranty_30_days',
  'service_due',
  'warranty_90_days',
  'warranty_expired',
] as const
export type AlertGroup = (typeof ALERT_GROUPS)[number]

interface AlertGroupRule {
  kind: AlertKind
  /** The inclusive range of days from today to the due date. A null `minDays` has no bound. */
  minDays: number | null
  maxDays: number
}

export const ALERT_GROUP_RULES: Record<AlertGroup, AlertGroupRule> = {
  service_overdue: { kind: 'service', minDays: null, maxDays: -1 },
  service_due: { kind: 'service', minDays: 0, maxDays: SERVICE_ALERT_DAYS },
  warranty_expired: { kind: 'warranty', minDays: null, maxDays: -1 },
  warranty_7_days: { kind: 'warranty', minDays: 0, maxDays: 7 },
  warranty_30_days: { kind: 'warranty', minDays: 8, maxDays: 30 },
  warranty_90_days: { kind: 'warranty', minDays: 31, maxDays: EXPIRING_WITHIN_DAYS },
}

/** Returns undefined while the due date is too distant for an alert. */
export function findAlertGroup(kind: AlertKind, daysRemaining: number): AlertGroup | undefined {
  return ALERT_GROUPS.find((group) => {
    const rule = ALERT_GROUP_RULES[group]
    const isInRange = daysRemaining >= (rule.minDays ?? -Infinity) && daysRemaining <= rule.maxDays
    return rule.kind === kind && isInRange
  })
}
