import pLimit from 'p-limit'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { openPath } from '@/lib/openPath'
import { useToday } from '@/lib/useToday'
import { usePlatform } from '@/platform/context'
import { useDevicePermission } from '@/platform/useDevicePermission'
import { useLiveQuery } from '@/session'
import { listDueDateSummaries } from './queries'
import { reconcileReminders } from './reconcileReminders'
import { computeReminderSchedule } from './reminderSchedule'

/** Keeps the phone's pending reminders equal to the account's records, and opens a tapped one. */
export function ReminderScheduler(): null {
  const { notifications, reportCrash } = usePlatform()
  const { status } = useDevicePermission(notifications)
  const summaries = useLiveQuery(listDueDateSummaries, useToday())
  const [runExclusively] = useState(() => pLimit(1))

  useEffect(() => {
    if (!summaries || status !== 'granted') return
    const controller = new AbortController()
    const updateReminders = (): void => {
      runExclusively(() =>
        reconcileReminders(
          notifications,
          computeReminderSchedule(summaries, new Date()),
          controller.signal,
        ),
      ).catch(reportCrash)
    }
    updateReminders()
    // Delivered reminders free their slots, and the time zone can change, while the app is away.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updateReminders()
    })
    return () => {
      controller.abort()
      subscription.remove()
    }
  }, [notifications, reportCrash, runExclusively, status, summaries])

  useEffect(() => notifications.subscribeToTaps(openPath), [notifications])
  return null
}
