import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/ui'
import { useTheme } from '@/theme'

interface SyncBannerProps {
  isOffline: boolean
  problemCount: number
  photoCount: number
  copyCount: number
}

export function SyncBanner({
  isOffline,
  problemCount,
  photoCount,
  copyCount,
}: SyncBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const needsAttention = problemCount + copyCount > 0
  if (!isOffline && !needsAttention) return null

  const openSync = (): void => router.push('/sync')
  const offlineMessage =
    photoCount > 0
      ? t('sync.banner.offlinePhotos', { count: photoCount })
      : t('sync.banner.offline')
  return (
    <View style={tw`px-4 pb-2`}>
      {needsAttention ? (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={
            copyCount > 0
              ? t('sync.banner.recovery')
              : t('sync.banner.problems', { count: problemCount })
          }
          onPress={openSync}
        />
      ) : (
        <Banner icon={CloudOff} message={offlineMessage} onPress={openSync} />
      )}
    </View>
  )
}
