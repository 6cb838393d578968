import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'
import { version } from './package.json'

const APPLICATION_ID = 'app.lintel.mobile'
const CAMERA_PERMISSION =
  'Lintel uses the camera to photograph rooms, items and receipts, and to read serial numbers.'

/** Libraries and their dependencies merge these into the manifest, and the app uses none. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The system pickers need no storage permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.ACCESS_WIFI_STATE',
  // From expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // From expo-notifications: push messages, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

/** The App Store answers in store/data-safety.md must list the same types. */
const ACCOUNT_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhysicalAddress',
  'UserID',
  'PhotosorVideos',
  'PurchaseHistory',
  'OtherUserContent',
]

/** The reason codes of React Native, Expo's modules and Sentry. */
const REQUIRED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
}

const config: ExpoConfig = {
  name: 'Lintel',
  slug: 'lintel',
  version,
  scheme: 'lintel',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" ends the app without this.
      NSPhotoLibraryAddUsageDescription: 'Lintel saves a photo to your library when you ask it to.',
      // Without this, dates and money would follow the app's one language and not the device.
      CFBundleAllowMixedLocalizations: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [...ACCOUNT_DATA_TYPES, 'CrashData'].map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: ACCOUNT_DATA_TYPES.includes(type),
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0C1220',
    },
    // Two phones restored from one backup would both replay its outbox.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    // The app is in English, so a right-to-left device language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Lintel adds the photos that you choose to your properties, items and reports.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0EA5E9' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#EEF1F6',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
    // This plugin uploads source maps during a native build, and fails without credentials.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  experiments: { typedRoutes: true },
}

// expo-notifications adds the push entitlement. Local reminders do not need it, and with it a build
// cannot be signed by a free Apple account or by a profile without the push capability.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment']
  return entitlements
})
