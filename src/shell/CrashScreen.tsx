import type { ErrorBoundaryProps } from 'expo-router'
import { hideAsync } from 'expo-splash-screen'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ErrorState } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import { useTheme } from '@/theme'

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { reportCrash } = usePlatform()
  useEffect(() => {
    reportCrash(error)
    void hideAsync()
  }, [error, reportCrash])

  return (
    <View style={tw`flex-1 bg-background`}>
      <ErrorState message={t('common.crash.message')} onRetry={retry} />
    </View>
  )
}
