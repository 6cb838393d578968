import pLimit from 'p-limit'
import { useEffect, useState } from 'react'
import type { Baseline } from '@domain/inspections/types'
import { useAccount, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'

/** Below the file store's own limit, so that the photos on screen do not wait for all of these. */
const CONCURRENCY = 2

interface DownloadProgress {
  savedCount: number
  failedCount: number
}

const NO_PROGRESS: DownloadProgress = { savedCount: 0, failedCount: 0 }

/** Saves the earlier report's photos to the device, and resumes when the signal returns. */
export function useBaselineDownload({
  photos,
}: Baseline): DownloadProgress & { retry: () => void } {
  const { files } = useAccount()
  const isOffline = useSyncStatus(selectIsOffline)
  const [attemptCount, setAttemptCount] = useState(0)
  const [progress, setProgress] = useState(NO_PROGRESS)

  useEffect(() => {
    let isActive = true
    const counts = { ...NO_PROGRESS }
    async function savePhoto(storageKey: string): Promise<void> {
      if (!isActive) return
      const request = isOffline ? files.findUri(storageKey) : files.getUri(storageKey)
      const uri = await request.catch(() => null)
      counts[uri ? 'savedCount' : 'failedCount']++
      if (isActive) setProgress({ ...counts })
    }
    void pLimit(CONCURRENCY).map(photos, (photo) => savePhoto(photo.storage_key))
    return () => {
      isActive = false
    }
  }, [files, photos, isOffline, attemptCount])

  return { ...progress, retry: () => setAttemptCount(attemptCount + 1) }
}
