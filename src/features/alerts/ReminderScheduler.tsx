import { router } from 'expo-router'
import pLimit from 'p-limit'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useToday } from '@/lib/useToday'
import { usePlatform } from '@/platform/context'
import { usePermission } from '@/platform/usePermission'
import { useLiveQuery } from '@/session'
import { listDueDateSummaries } from './queries'
import { reconcileReminders } from './reconcileReminders'
import { computeReminderSchedule } from './reminderSchedule'

/** Keeps the phone's pending reminders equal to the account's records, and opens a tapped one. */
export function ReminderScheduler(): null {
  const { notifications, reportCrash } = usePlatform()
  const { status } = usePermission(notifications)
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

  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications])
  return null
}
