import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useAccount, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { listUnsentIds } from '@/sync/queries'
import { fetchPreview, type ImportRequest } from './requests'
import type { ImportPreview } from './types'

export interface PreviewState {
  /** The latest preview that loaded. It stays on screen while a change of options loads or fails. */
  preview: ImportPreview | undefined
  /** Whether `preview` belongs to the request's options. */
  isCurrent: boolean
  error: Error | null
  retry: () => Promise<unknown>
}

/** Waits while the phone is offline, and loads by itself when the connection returns. */
export function useImportPreview(request: ImportRequest): PreviewState {
  const account = useAccount()
  const isOffline = useSyncStatus(selectIsOffline)
  // The server's result does not depend on `skip_duplicates`.
  const options = { ...request.options, skip_duplicates: undefined }
  const { data, error, refetch } = useQuery({
    queryKey: ['importPreview', request.file.id, options],
    async queryFn({ signal }) {
      const unsentIds = await listUnsentIds(account.database, 'properties')
      if (unsentIds.includes(request.propertyId)) await account.sync.synchroniseRecords()
      return fetchPreview(account, { ...request, options }, signal)
    },
    enabled: !isOffline,
    staleTime: Infinity,
  })
  const [latestPreview, setLatestPreview] = useState(data)
  if (data && data !== latestPreview) setLatestPreview(data)
  return { preview: data ?? latestPreview, isCurrent: !!data, error, retry: refetch }
}
