import 'react-native-get-random-values'
import { Linking } from 'react-native'
import type { Platform } from '../types'
import { resolveApiUrl } from './apiUrl'
import { camera } from './camera'
import { createConnectivity } from './connectivity'
import { createCrashReporter } from './crashReporting'
import { DatePicker } from './DatePicker'
import { fileSystem } from './fileSystem'
import { haptics } from './haptics'
import { images } from './images'
import { createNotifications } from './notifications'
import { Pager } from './Pager'
import { PdfViewer } from './PdfViewer'
import { pickers } from './pickers'
import { printer } from './printer'
import { sharing } from './sharing'
import { openSqlStore } from './sqlStore'
import { createSecureStore, createSettingsStore } from './stores'

export function createNativePlatform(): Platform {
  const settings = createSettingsStore()
  return {
    reportCrash: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__),
    openDatabase: openSqlStore,
    secureStore: createSecureStore(settings),
    settings,
    connectivity: createConnectivity(),
    fileSystem,
    images,
    pickers,
    camera,
    notifications: createNotifications(),
    printer,
    sharing,
    haptics,
    openSystemSettings: () => Linking.openSettings(),
    PdfViewer,
    Pager,
    DatePicker,
  }
}
