import { subDays } from 'date-fns/subDays'
import { lt } from 'drizzle-orm'
import type { Dependencies } from '@/dependencies'
import { idempotencyKeys } from './tables'

/** Covers a phone that lost a response and is next used for the same inspection a year later. */
export const IDEMPOTENCY_KEY_RETENTION_DAYS = 400

export async function deleteExpiredIdempotencyKeys({
  database,
  clock,
}: Dependencies): Promise<void> {
  const deadline = subDays(clock.now(), IDEMPOTENCY_KEY_RETENTION_DAYS).toISOString()
  await database.delete(idempotencyKeys).where(lt(idempotencyKeys.created_at, deadline))
}
