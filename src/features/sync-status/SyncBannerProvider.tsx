import type { ReactElement, ReactNode } from 'react'
import { ScreenBannerContext } from '@/components/ui'
import { useLiveQuery, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { countUnsent } from '@/sync/queries'
import { SyncBanner } from './SyncBanner'

/** Puts the offline and refused-change banner on every screen below it. */
export function SyncBannerProvider({ children }: { children: ReactNode }): ReactElement {
  const isOffline = useSyncStatus(selectIsOffline)
  const { problemCount = 0, photoCount = 0, copyCount = 0 } = useLiveQuery(countUnsent) ?? {}
  const banner = (isOffline || problemCount + copyCount > 0) && (
    <SyncBanner
      isOffline={isOffline}
      problemCount={problemCount}
      photoCount={photoCount}
      copyCount={copyCount}
    />
  )
  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>
}
