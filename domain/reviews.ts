import { DAY_MS } from './calendarDates'

export const DEFAULT_REVIEW_DAYS = 7
export const MAX_REVIEW_DAYS = 30
export const MAX_COMMENT_LENGTH = 2000
export const MAX_COMMENTS_PER_LINK = 1000
export const MAX_LINKS_PER_REPORT = 50

/** `open` takes comments and an acknowledgement, `closed` is read-only, and `revoked` shows nothing. */
export type ReviewAccess = 'open' | 'closed' | 'revoked'

export function getReviewAccess(
  link: { expires_at: string; revoked_at: string | null },
  now: Date,
): ReviewAccess {
  if (link.revoked_at) return 'revoked'
  return now.getTime() < Date.parse(link.expires_at) ? 'open' : 'closed'
}

export function getReviewExpiry(sentAt: string, dayCount: number): string {
  return new Date(Date.parse(sentAt) + dayCount * DAY_MS).toISOString()
}

/** Rounds to the nearest day, and is 1 throughout the last day. */
export function countDaysLeft(link: { expires_at: string }, now: Date): number {
  return Math.max(1, Math.round((Date.parse(link.expires_at) - now.getTime()) / DAY_MS))
}
