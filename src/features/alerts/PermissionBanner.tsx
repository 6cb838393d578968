import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, useAction } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import { useDevicePermission } from '@/platform/useDevicePermission'

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { notifications, openSystemSettings } = usePlatform()
  const { status, request } = useDevicePermission(notifications)
  const isDenied = status === 'denied'
  const { run } = useAction(() => (isDenied ? openSystemSettings() : request()))
  if (!status || status === 'granted') return null
  return (
    <Banner
      icon={isDenied ? BellOff : BellRing}
      tone={isDenied ? 'warning' : 'accent'}
      message={t(`alerts.permission.${status}`)}
      onPress={run}
    />
  )
}
