import type { Schemas } from '@/api/types'
import type { Account } from '@/sync/account'

export async function fetchBlockingProperties({
  api,
}: Account): Promise<Schemas['BlockingProperty'][]> {
  const check = await api.request<{ blocking_properties: Schemas['BlockingProperty'][] }>(
    'GET',
    '/me/deletion',
  )
  return check.blocking_properties
}
