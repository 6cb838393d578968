export { AlertsScreen } from './AlertsScreen'
export { formatDaysUntilDue } from './dueLabels'
export { useAlertBadgeCount, useReminderPermissionPrompt } from './hooks'
export { ReminderScheduler } from './ReminderScheduler'
