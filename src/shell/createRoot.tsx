import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ComponentType } from 'react'
import type { Platform } from '@/platform/types'
import { createSessionManager, Providers } from './Providers'

/** The root component of the app, on the given device features. */
export function createRoot(platform: Platform): ComponentType {
  void preventAutoHideAsync()
  const sessionManager = createSessionManager(platform)
  const routes = require.context('../app')

  return function Root() {
    return (
      <Providers platform={platform} sessionManager={sessionManager}>
        <ExpoRoot context={routes} />
      </Providers>
    )
  }
}
