import CameraIcon from 'lucide-react-native/icons/camera'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import { useDevicePermission } from '@/platform/useDevicePermission'
import { useTheme } from '@/theme'

/** Asks for the camera permission, and shows its children only once that is granted. */
export function CameraGate({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { camera, openSystemSettings } = usePlatform()
  const { status, request } = useDevicePermission(camera)
  useEffect(() => void request(), [request])

  if (!status) return null
  if (status === 'granted') return <>{children}</>
  const isDenied = status === 'denied'
  return (
    <View style={tw`flex-1 bg-background`}>
      <EmptyState
        icon={CameraIcon}
        title={t('media.cameraTitle')}
        message={t(isDenied ? 'media.cameraDenied' : 'media.cameraUndetermined')}
        action={
          isDenied
            ? { label: t('common.openSettings'), onPress: openSystemSettings }
            : { label: t('media.allowCamera'), onPress: request }
        }
      />
    </View>
  )
}
