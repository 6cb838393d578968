import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { hideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactElement } from 'react'
import { ToastHost } from '@/components/ui'
import { useSessionManager, useSessionState } from '@/session'
import { useTheme } from '@/theme'
import { fontAssets } from '@/theme/fonts'
import { useLinkDeferral } from './deferredLink'
import { useStackOptions } from './useStackOptions'

/** Restores the session behind the splash screen. A failure reaches the error boundary. */
function useIsReady(): boolean {
  const sessionManager = useSessionManager()
  const isRestored = useSessionState((state) => state.isRestored)
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const [restoreError, setRestoreError] = useState<unknown>()

  useEffect(() => {
    if (!isRestored) sessionManager.restore().catch(setRestoreError)
  }, [sessionManager, isRestored])
  if (restoreError) throw restoreError
  return isRestored && (areFontsLoaded || !!fontError)
}

export function RootLayout(): ReactElement | null {
  const { isDark } = useTheme()
  const stackOptions = useStackOptions()
  const isSignedIn = useSessionState((state) => state.account !== null)
  const isReady = useIsReady()
  useLinkDeferral()

  useEffect(() => {
    if (isReady) void hideAsync()
  }, [isReady])
  if (!isReady) return null

  return (
    // The navigator's own background shows at the edges of a screen during an iOS transition.
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
        {/* The mail's link reuses a code screen that is already open. */}
        <Stack.Screen name="verify" dangerouslySingular />
      </Stack>
      <ToastHost />
    </ThemeProvider>
  )
}
