const FIRST_DELAY_MS = 2000
const MAX_DELAY_MS = 5 * 60_000

export function getBackoffDelay(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS)
}

/** Delays the retry of single writes and uploads, so that one of them never holds back the rest. */
export class Backoff {
  private readonly entries = new Map<
    string,
    { failureCount: number; failureTime: number; delayMs: number }
  >()

  constructor(private readonly getTime: () => number) {}

  recordFailure(id: string, minDelayMs = 0): void {
    const failureCount = (this.entries.get(id)?.failureCount ?? 0) + 1
    const delayMs = Math.max(getBackoffDelay(failureCount), minDelayMs)
    this.entries.set(id, { failureCount, failureTime: this.getTime(), delayMs })
  }

  /** The clock can be corrected in either direction, which must not extend the delay. */
  isDeferred(id: string): boolean {
    const entry = this.entries.get(id)
    return !!entry && Math.abs(this.getTime() - entry.failureTime) < entry.delayMs
  }

  reset(): void {
    this.entries.clear()
  }
}
