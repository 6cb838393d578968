import { router } from 'expo-router'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import House from 'lucide-react-native/icons/house'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, Skeleton } from '@/components/ui'
import { useLiveQuery, useSyncStatus } from '@/session'
import { loadSyncState } from '@/sync/syncState'

/** An empty list means "no properties" only once this phone has completed a pull. */
export function NoProperties(): ReactElement {
  const { t } = useTranslation()
  const syncState = useLiveQuery(loadSyncState)
  const isBlocked = useSyncStatus(
    ({ isConnected, errorCode }) => !isConnected || errorCode !== null,
  )
  const addProperty = (): void => router.push('/properties/new')

  if (syncState?.completedAt) {
    return (
      <EmptyState
        icon={House}
        title={t('properties.empty.title')}
        message={t('properties.empty.message')}
        action={{ label: t('properties.empty.action'), onPress: addProperty, isAdd: true }}
      />
    )
  }
  if (!syncState || !isBlocked) return <Skeleton />
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.waitingForConnection')}
      message={t('properties.firstSyncMessage')}
      action={{ label: t('properties.add'), onPress: addProperty }}
    />
  )
}
