import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'
import { useEffect, useState } from 'react'
import { t } from '@/i18n'
import { useAccount } from '@/session'
import { getCurrentInstant } from '@/sync/account'

const HOURS_PER_DAY = 24

/** The server's time, refreshed every minute, so that an offer on screen expires without a sync. */
export function useCurrentInstant(): string {
  const account = useAccount()
  const [now, setNow] = useState(() => getCurrentInstant(account))
  useEffect(() => {
    const interval = setInterval(() => setNow(getCurrentInstant(account)), millisecondsInMinute)
    return () => clearInterval(interval)
  }, [account])
  return now
}

export function formatTimeLeft(expiresAt: string, now: string): string {
  const hourCount = (Date.parse(expiresAt) - Date.parse(now)) / millisecondsInHour
  return hourCount < HOURS_PER_DAY
    ? t('offers.hoursLeft', { count: Math.max(Math.floor(hourCount), 1) })
    : t('offers.daysLeft', { count: Math.round(hourCount / HOURS_PER_DAY) })
}
