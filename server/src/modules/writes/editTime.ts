import { ApiError } from '@/http/apiError'

/** The `updated_at` to store: the client's edit time, but never later than the server's `now`. */
export function clampEditTime(requestedTime: string | undefined, now: string): string {
  const requestedMs = Date.parse(requestedTime ?? now)
  return requestedMs < Date.parse(now) ? new Date(requestedMs).toISOString() : now
}

/** Last write wins: returns the `updated_at` to store, or refuses an edit older than `storedTime`. */
export function resolveEditTime(
  requestedTime: string | undefined,
  storedTime: string,
  now: string,
): string {
  // Another instance's clock can be ahead of `now`; an edit made at present is still the newest.
  const editTime = clampEditTime(requestedTime, storedTime > now ? storedTime : now)
  if (editTime < storedTime) {
    throw new ApiError(409, 'stale_write', `updated_at ${editTime} is older than ${storedTime}`)
  }
  return editTime
}
