import * as Sentry from '@sentry/react-native'
import { removePersonalFields } from './crashEvent'

export function createCrashReporter(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return (error) => console.error(error)
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: removePersonalFields,
  })
  return (error) => void Sentry.captureException(error)
}
