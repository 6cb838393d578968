import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const APPLICATION_ID = 'app.lintel.mobile'
const CAMERA_PERMISSION =
  'Lintel uses the camera to photograph rooms, items and receipts, and to read serial numbers.'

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
    // Libraries declare these. The system pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    ],
  },
  plugins: [
    'expo-router',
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

export default config
