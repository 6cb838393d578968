import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { showToast } from '@/components/ui'
import { getErrorMessage } from '@/i18n'
import { AppError } from '@/lib/appError'
import { PlatformContext } from '@/platform/context'
import type { Platform } from '@/platform/types'
import { SessionContext } from '@/session/context'
import { SessionManager } from '@/session/sessionManager'
import { ThemeProvider } from '@/theme'

export function createSessionManager(platform: Platform): SessionManager {
  return new SessionManager(platform, (code) =>
    showToast(getErrorMessage(new AppError(code, code)), 'error'),
  )
}

interface ProvidersProps {
  platform: Platform
  sessionManager: SessionManager
  children: ReactNode
}

export function Providers({ platform, sessionManager, children }: ProvidersProps): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: 0 } } }),
  )
  useEffect(() => () => queryClient.clear(), [queryClient])
  return (
    <PlatformContext value={platform}>
      <SessionContext value={sessionManager}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider settings={platform.settings}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </QueryClientProvider>
      </SessionContext>
    </PlatformContext>
  )
}
