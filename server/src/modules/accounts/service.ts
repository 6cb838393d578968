import { randomUUID } from 'node:crypto'
import { hash } from '@node-rs/argon2'
import { FALLBACK_CURRENCY } from '@domain/accounts'
import { normaliseEmail } from '@domain/text'
import type { Queryable } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import { ApiError } from '@/http/apiError'
import { findUserByPassword } from './passwords'
import { insertUser, isEmailHeld } from './repository'
import type { LoginRequest, Session, SignUpRequest, User } from './schemas'
import { createSession } from './sessions'

interface NewAccount {
  email: string
  display_name: string
  default_currency?: string
  password_hash?: string
}

export function createInvalidCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'email and password do not match an account')
}

export async function assertEmailAvailable(database: Queryable, email: string): Promise<void> {
  if (await isEmailHeld(database, email)) {
    throw new ApiError(409, 'email_taken', 'An account with this email already exists')
  }
}

export function createAccount(
  transaction: Queryable,
  { default_currency = FALLBACK_CURRENCY, ...fields }: NewAccount,
  now: string,
): Promise<User> {
  return insertUser(transaction, {
    ...fields,
    id: randomUUID(),
    default_currency,
    created_at: now,
    updated_at: now,
  })
}

export async function signUp(
  { database, clock }: Dependencies,
  request: SignUpRequest,
): Promise<Session> {
  const email = normaliseEmail(request.email)
  await assertEmailAvailable(database, email)
  const account = {
    email,
    password_hash: await hash(request.password),
    display_name: request.display_name.trim(),
    default_currency: request.default_currency,
  }
  const now = clock.now().toISOString()
  return database.transaction(async (transaction) =>
    createSession(transaction, await createAccount(transaction, account, now), now),
  )
}

export async function logIn(dependencies: Dependencies, request: LoginRequest): Promise<Session> {
  const user = await findUserByPassword(
    dependencies,
    normaliseEmail(request.email),
    request.password,
  )
  if (!user) throw createInvalidCredentialsError()
  return createSession(dependencies.database, user, dependencies.clock.now().toISOString())
}
