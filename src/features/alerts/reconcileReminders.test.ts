import { createTestPlatform } from '@test/testPlatform'
import { reconcileReminders } from './reconcileReminders'

function buildSchedule(...ids) {
  return ids.map((id) => ({ id }))
}

function createNotifications(...pendingIds) {
  const { notifications } = createTestPlatform()
  for (const id of pendingIds) notifications.scheduled.set(id, { id })
  return notifications
}

test('replaces the pending notifications with the schedule', async () => {
  const notifications = createNotifications('obsolete', 'current')
  await reconcileReminders(
    notifications,
    buildSchedule('current', 'new'),
    new AbortController().signal,
  )
  expect(await notifications.listScheduledIds()).toEqual(['current', 'new'])
})

test('does not schedule a pending notification again', async () => {
  const notifications = createNotifications('current')
  jest.spyOn(notifications, 'schedule')
  await reconcileReminders(notifications, buildSchedule('current'), new AbortController().signal)
  expect(notifications.schedule).not.toHaveBeenCalled()
})

test('schedules nothing more after an abort', async () => {
  const notifications = createNotifications()
  const controller = new AbortController()
  jest.spyOn(notifications, 'schedule').mockImplementation(async () => controller.abort())
  await reconcileReminders(notifications, buildSchedule('first', 'second'), controller.signal)
  expect(notifications.schedule).toHaveBeenCalledTimes(1)
})
