import { useCurrentInstant } from '@/features/offers'
import { useLiveQuery } from '@/session'
import { countOpenOffers } from './queries'

export function useInboxBadgeCount(): number {
  return useLiveQuery(countOpenOffers, useCurrentInstant()) ?? 0
}
