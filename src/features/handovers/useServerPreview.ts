import { useQuery } from '@tanstack/react-query'
import type { Schemas } from '@/api/types'
import { useAccount } from '@/session'

/** The server's current preview. Undefined while it loads, offline, and unless `isEnabled`. */
export function useServerPreview(
  handoverId: string,
  isEnabled: boolean,
): Schemas['HandoverPreview'] | undefined {
  const { api } = useAccount()
  const { data } = useQuery({
    queryKey: ['handoverPreview', handoverId],
    queryFn: () =>
      api.request<Schemas['HandoverPreview']>('GET', `/handovers/${handoverId}/preview`),
    enabled: isEnabled,
  })
  return isEnabled ? data : undefined
}
