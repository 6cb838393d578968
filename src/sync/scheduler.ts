import { AppState } from 'react-native'
import type { Connectivity } from '@/platform/types'
import type { Account } from './account'
import { getBackoffDelay } from './backoff'
import { countUnsent } from './queries'

const WRITE_DELAY_MS = 400
const POLL_INTERVAL_MS = 60_000

/** Syncs on launch, foreground, reconnect, after a write, and periodically. Returns `stop`. */
export function startSyncScheduler(
  { sync, outbox, database }: Account,
  connectivity: Connectivity,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let incompleteRunCount = 0
  let isActive = true

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer)
    if (isActive) timer = setTimeout(() => void runSync(), delayMs)
  }

  async function runSync(): Promise<void> {
    if (!sync.status.getState().isConnected) return
    timer = undefined
    await sync.synchronise()
    const { waitingCount } = await countUnsent(database)
    const isComplete = waitingCount === 0 && !sync.status.getState().errorCode
    incompleteRunCount = isComplete ? 0 : incompleteRunCount + 1
    // A write made during the run has already scheduled the next one.
    if (timer) return
    scheduleRun(
      isComplete
        ? POLL_INTERVAL_MS
        : Math.min(getBackoffDelay(incompleteRunCount), POLL_INTERVAL_MS),
    )
  }

  function runNow(): void {
    incompleteRunCount = 0
    sync.resetBackoff()
    scheduleRun(0)
  }

  outbox.onQueued = () => scheduleRun(WRITE_DELAY_MS)
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') runNow()
  })
  const unsubscribe = connectivity.subscribe((isConnected) => {
    sync.status.setState({ isConnected })
    if (isConnected) runNow()
  })

  return () => {
    isActive = false
    clearTimeout(timer)
    appStateSubscription.remove()
    unsubscribe()
  }
}
