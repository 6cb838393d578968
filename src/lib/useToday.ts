import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { getToday } from './dates'

const CHECK_INTERVAL_MS = 60_000

/** The device's calendar date, kept current in a screen that stays mounted past midnight. */
export function useToday(): string {
  const [today, setToday] = useState(getToday)
  useEffect(() => {
    const refreshDate = (): void => setToday(getToday())
    const timer = setInterval(refreshDate, CHECK_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', refreshDate)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [])
  return today
}
