import { and, eq } from 'drizzle-orm'
import type { FastifyRequest } from 'fastify'
import type { Database, Queryable } from '@/database/connection'
import { findDatabaseError, getSingleRow } from '@/database/queries'
import { ApiError } from '@/http/apiError'
import type { User } from '@/modules/accounts/schemas'
import { idempotencyKeys } from './tables'

/** The first argument of every service function that writes. */
export interface WriteContext {
  transaction: Queryable
  user: User
  /** The server's time at the start of the request, in ISO 8601. */
  now: string
}

const DEADLOCK_SQLSTATE = '40P01'
const MAX_ATTEMPT_COUNT = 4
const MAX_KEY_LENGTH = 200

export async function runTransaction<Result>(
  database: Database,
  execute: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await database.transaction(execute)
    } catch (error) {
      const isDeadlock = findDatabaseError(error)?.code === DEADLOCK_SQLSTATE
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error
    }
  }
}

async function executeOnce<Result>(
  context: WriteContext,
  key: string,
  operation: string,
  execute: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const { transaction, user, now } = context
  const matchesKey = and(eq(idempotencyKeys.user_id, user.id), eq(idempotencyKeys.key, key))

  // A concurrent duplicate blocks on this insert until the first request commits.
  const { rowCount } = await transaction
    .insert(idempotencyKeys)
    .values({ user_id: user.id, key, operation, created_at: now })
    .onConflictDoNothing()
  if (rowCount === 0) {
    const stored = getSingleRow(await transaction.select().from(idempotencyKeys).where(matchesKey))
    if (stored.operation !== operation) {
      throw new ApiError(409, 'conflict', `Idempotency-Key was used for ${stored.operation}`)
    }
    // The same operation stored this value, so it has the operation's result type.
    return stored.result as Result
  }

  const result = await execute(context)
  if (result != null) await transaction.update(idempotencyKeys).set({ result }).where(matchesKey)
  return result
}

/** Runs an authenticated write in one transaction, at most once for each `Idempotency-Key`. */
export function runWrite<Result>(
  request: Pick<FastifyRequest, 'server' | 'headers' | 'method' | 'url' | 'user'>,
  execute: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const { database, clock } = request.server.dependencies
  const key = request.headers['idempotency-key']?.toString()
  if (key && key.length > MAX_KEY_LENGTH) {
    throw new ApiError(400, 'validation_failed', `Idempotency-Key exceeds ${MAX_KEY_LENGTH} bytes`)
  }
  const now = clock.now().toISOString()
  return runTransaction(database, (transaction) => {
    const context = { transaction, user: request.user, now }
    return key
      ? executeOnce(context, key, `${request.method} ${request.url}`, execute)
      : execute(context)
  })
}
