import * as Scheduler from 'expo-notifications'
import { t } from 'i18next'
import type { Notifications } from '../types'
import { toPermissionStatus } from './permissions'

const CHANNEL_ID = 'reminders'

/** Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Scheduler.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('common.reminders'),
    importance: Scheduler.AndroidImportance.DEFAULT,
  })
}

export function createNotifications(): Notifications {
  Scheduler.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    getPermission: () => Scheduler.getPermissionsAsync().then(toPermissionStatus),
    async requestPermission() {
      await createChannel()
      return toPermissionStatus(await Scheduler.requestPermissionsAsync())
    },
    async listScheduledIds() {
      const requests = await Scheduler.getAllScheduledNotificationsAsync()
      return requests.map(({ identifier }) => identifier)
    },
    async schedule({ id, title, body, date, path }) {
      await createChannel()
      await Scheduler.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path } },
        trigger: { type: Scheduler.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      })
    },
    cancel: (id) => Scheduler.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Scheduler.cancelAllScheduledNotificationsAsync()
      await Scheduler.dismissAllNotificationsAsync()
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Scheduler.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path
        if (typeof path !== 'string') return
        Scheduler.clearLastNotificationResponse()
        listener(path)
      }
      handleResponse(Scheduler.getLastNotificationResponse())
      const subscription = Scheduler.addNotificationResponseReceivedListener(handleResponse)
      return () => subscription.remove()
    },
  }
}
