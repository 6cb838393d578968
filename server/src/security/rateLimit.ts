import { eq, lt, sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow } from '@/database/queries'
import type { Dependencies } from '@/dependencies'
import { ApiError } from '@/http/apiError'
import { rateLimitWindows as windows } from './tables'
import { hashToken } from './tokens'

export interface RateLimit {
  name: string
  maxRequestCount: number
  windowSeconds: number
}

function getKeyHash(limit: RateLimit, subject: string): string {
  return hashToken(`${limit.name}:${subject}`)
}

/**
 * Counts one request by `subject` in PostgreSQL, so that all instances share the limit. Pass the
 * pool to count failed requests too; a transaction's rollback undoes the count.
 */
export async function consumeRateLimit(
  database: Queryable,
  limit: RateLimit,
  subject: string,
  now: string,
): Promise<void> {
  const isExpired = sql`${windows.expires_at} <= ${now}`
  const rows = await database
    .insert(windows)
    .values({
      key_hash: getKeyHash(limit, subject),
      request_count: 1,
      expires_at: new Date(Date.parse(now) + limit.windowSeconds * 1000).toISOString(),
    })
    .onConflictDoUpdate({
      target: windows.key_hash,
      set: {
        request_count: sql`case when ${isExpired} then 1 else ${windows.request_count} + 1 end`,
        expires_at: sql`case when ${isExpired} then excluded.expires_at else ${windows.expires_at} end`,
      },
    })
    .returning()
  const window = getSingleRow(rows)
  if (window.request_count > limit.maxRequestCount) {
    const message = `${limit.name} allows ${limit.maxRequestCount} requests in ${limit.windowSeconds} s`
    const retryAfterSeconds = Math.ceil((Date.parse(window.expires_at) - Date.parse(now)) / 1000)
    throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds })
  }
}

/** Uncounts one request, for a limit that applies to failures only. */
export async function refundRateLimit(
  database: Queryable,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .update(windows)
    .set({ request_count: sql`greatest(${windows.request_count} - 1, 0)` })
    .where(eq(windows.key_hash, getKeyHash(limit, subject)))
}

export async function deleteExpiredRateLimits({ database, clock }: Dependencies): Promise<void> {
  await database.delete(windows).where(lt(windows.expires_at, clock.now().toISOString()))
}
