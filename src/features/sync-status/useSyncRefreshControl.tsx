import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useAccount } from '@/session'
import { useTheme } from '@/theme'

/** Pull to refresh, for the `refreshControl` of a list or `ScrollScreen`. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { sync } = useAccount()
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true)
    sync.resetBackoff()
    await sync.synchroniseRecords()
    setIsRefreshing(false)
    await sync.synchronise()
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  )
}
