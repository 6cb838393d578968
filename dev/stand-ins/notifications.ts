import type { Notifications } from '@/platform/types'
import { createPermissionGate, device, subscribeToDevice } from './device'

/** Keeps the schedule and delivers nothing. `device.tapNotification(path)` simulates a tap. */
export const notifications: Notifications = {
  ...createPermissionGate('notificationPermission'),
  listScheduledIds: async () => device.getState().notifications.map(({ id }) => id),
  schedule: async (notification) =>
    device.setState({ notifications: [...device.getState().notifications, notification] }),
  cancel: async (id) =>
    device.setState({
      notifications: device.getState().notifications.filter((each) => each.id !== id),
    }),
  cancelAll: async () => device.setState({ notifications: [] }),
  subscribeToTaps: (listener) => subscribeToDevice('notification', listener),
}
