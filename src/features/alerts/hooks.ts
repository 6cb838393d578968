import { ALERT_GROUPS } from '@domain/alerts'
import { useToday } from '@/lib/useToday'
import { usePlatform } from '@/platform/context'
import { useDevicePermission } from '@/platform/useDevicePermission'
import { useLiveQuery } from '@/session'
import { countAlerts, sumAlertCounts } from './queries'

/** An expired warranty needs no action, so it would keep the badge lit for ever. */
const BADGE_GROUPS = ALERT_GROUPS.filter((group) => group !== 'warranty_expired')

export function useAlertBadgeCount(): number {
  return sumAlertCounts(useLiveQuery(countAlerts, BADGE_GROUPS, useToday()) ?? {}, BADGE_GROUPS)
}

/**
 * Returns the function to call after saving a warranty or a recurring service. It shows the
 * system's prompt unless the user has already answered it, and never rejects.
 */
export function useReminderPermissionPrompt(): () => Promise<void> {
  const { notifications, reportCrash } = usePlatform()
  const { status, request } = useDevicePermission(notifications)
  return async () => {
    if (status === 'undetermined') await request().catch(reportCrash)
  }
}
