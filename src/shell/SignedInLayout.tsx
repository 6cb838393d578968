import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { OverlayHost } from '@/components/ui'
import { ReminderScheduler } from '@/features/alerts'
import { AccountGate } from '@/features/auth'
import { SyncBannerProvider } from '@/features/sync-status'
import { useSessionState } from '@/session'
import { AccountProvider } from './AccountProvider'
import { useDeferredLink } from './deferredLink'
import { useStackOptions } from './useStackOptions'

export function SignedInLayout(): ReactElement | null {
  const account = useSessionState((state) => state.account)
  const stackOptions = useStackOptions()
  useDeferredLink()
  if (!account) return null
  return (
    <AccountProvider account={account}>
      <OverlayHost>
        <AccountGate>
          <SyncBannerProvider>
            <Stack screenOptions={stackOptions} />
          </SyncBannerProvider>
        </AccountGate>
      </OverlayHost>
      <ReminderScheduler />
    </AccountProvider>
  )
}
