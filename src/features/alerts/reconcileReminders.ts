import type { Notifications, ScheduledNotification } from '@/platform/types'

/** Makes the pending notifications equal `schedule`. It stops at the next step after `signal` aborts. */
export async function reconcileReminders(
  notifications: Notifications,
  schedule: ScheduledNotification[],
  signal: AbortSignal,
): Promise<void> {
  const pendingIds = new Set(await notifications.listScheduledIds())
  const expectedIds = new Set(schedule.map(({ id }) => id))

  // Cancelling comes first, so that the count never exceeds the system's limit.
  for (const id of pendingIds) {
    if (signal.aborted) return
    if (!expectedIds.has(id)) await notifications.cancel(id)
  }
  for (const notification of schedule) {
    if (signal.aborted) return
    if (!pendingIds.has(notification.id)) await notifications.schedule(notification)
  }
}
