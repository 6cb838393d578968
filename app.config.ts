import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Lintel',
  slug: 'lintel',
  version: '1.0.0',
  scheme: 'lintel',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.lintel.mobile' },
  android: { package: 'app.lintel.mobile' },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-camera',
    'expo-image-picker',
    'expo-notifications',
  ],
  experiments: { typedRoutes: true },
}

export default config
