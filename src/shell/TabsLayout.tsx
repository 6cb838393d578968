import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useAlertBadgeCount } from '@/features/alerts'
import { useInboxBadgeCount } from '@/features/inbox'
import { TabBar } from './TabBar'

export function TabsLayout(): ReactElement {
  const badgeCounts = {
    alerts: useAlertBadgeCount(),

    inbox: useInboxBadgeCount(),
  }
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => (
        <TabBar activeRouteName={state.routes[state.index]?.name} badgeCounts={badgeCounts} />
      )}
    />
  )
}
