import { randomInt } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm'
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPT_COUNT,
  type CodePurpose,
} from '@domain/accounts'
import type { Queryable } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import { ApiError } from '@/http/apiError'
import { emailCodes } from './tables'

export type StoredCode = typeof emailCodes.$inferSelect

function createInvalidCodeError(): ApiError {
  return new ApiError(400, 'invalid_code', 'code is incorrect, expired, used or out of attempts', {
    fieldErrors: { code: 'is not valid' },
  })
}

function matchesCode({ email, code_hash }: StoredCode): SQL | undefined {
  return and(eq(emailCodes.email, email), eq(emailCodes.code_hash, code_hash))
}

/** Replaces the address's earlier code for `purpose`, and returns the new one in plain text. */
export async function issueCode(
  transaction: Queryable,
  email: string,
  purpose: CodePurpose,
  now: string,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')
  const values = {
    // A fast hash of six digits is reversed at once, so this uses the password hash.
    code_hash: await hash(code),
    attempt_count: 0,
    expires_at: addMinutes(now, CODE_LIFETIME_MINUTES).toISOString(),
  }
  await transaction
    .insert(emailCodes)
    .values({ email, purpose, ...values })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.purpose], set: values })
  return code
}

/**
 * Checks `code` without consuming it. The attempt is committed before the comparison, so neither a
 * rollback nor concurrent requests give extra attempts.
 */
export async function checkCode(
  { database, clock }: Dependencies,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<StoredCode> {
  const [storedCode] = await database
    .update(emailCodes)
    .set({ attempt_count: sql`${emailCodes.attempt_count} + 1` })
    .where(
      and(
        eq(emailCodes.email, email),
        eq(emailCodes.purpose, purpose),
        lt(emailCodes.attempt_count, MAX_CODE_ATTEMPT_COUNT),
        gt(emailCodes.expires_at, clock.now().toISOString()),
      ),
    )
    .returning()
  if (!storedCode || !(await verify(storedCode.code_hash, code))) throw createInvalidCodeError()

  // A correct code is sent again when the server asks for a password, so it costs no attempt.
  await database
    .update(emailCodes)
    .set({ attempt_count: sql`${emailCodes.attempt_count} - 1` })
    .where(matchesCode(storedCode))
  return storedCode
}

/** Of concurrent requests that passed `checkCode`, only one passes this. */
export async function consumeCode(transaction: Queryable, storedCode: StoredCode): Promise<void> {
  const { rowCount } = await transaction.delete(emailCodes).where(matchesCode(storedCode))
  if (rowCount === 0) throw createInvalidCodeError()
}

export async function deleteExpiredCodes({ database, clock }: Dependencies): Promise<void> {
  await database.delete(emailCodes).where(lt(emailCodes.expires_at, clock.now().toISOString()))
}
