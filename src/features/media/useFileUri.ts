import { useEffect, useState } from 'react'
import { useAccount, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import type { FileVariant } from '@/sync/fileStore'

interface FileUriState {
  uri?: string
  error?: unknown
  retry: () => void
}

/** The local URI of a stored file, downloaded if need be. It tries again when the signal returns. */
export function useFileUri(storageKey: string, variant: FileVariant = 'original'): FileUriState {
  const { files } = useAccount()
  const isOffline = useSyncStatus(selectIsOffline)
  const [attemptCount, setAttemptCount] = useState(0)
  const [result, setResult] = useState<{ storageKey: string; uri?: string; error?: unknown }>()

  useEffect(() => {
    let isActive = true
    files.getUri(storageKey, variant).then(
      (uri) => isActive && setResult({ storageKey, uri }),
      (error: unknown) => isActive && setResult({ storageKey, error }),
    )
    return () => {
      isActive = false
    }
  }, [files, storageKey, variant, isOffline, attemptCount])

  function retry(): void {
    setResult(undefined)
    setAttemptCount(attemptCount + 1)
  }
  // A recycled list cell must not show the previous record's file.
  return result?.storageKey === storageKey
    ? { uri: result.uri, error: result.error, retry }
    : { retry }
}
