import { randomUUID } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'
import { normaliseEmail } from '@domain/text'
import type { Dependencies } from '@/dependencies'
import { ApiError } from '@/http/apiError'
import { findCredentials, insertUser } from './repository'
import type { LoginRequest, Session, SignUpRequest } from './schemas'
import { createSession } from './sessions'

const DEFAULT_CURRENCY = 'USD'

export async function signUp(
  { database, clock }: Dependencies,
  request: SignUpRequest,
): Promise<Session> {
  const email = normaliseEmail(request.email)
  if (await findCredentials(database, email)) {
    throw new ApiError(409, 'email_taken', 'An account with this email already exists')
  }
  const passwordHash = await hash(request.password)
  const now = clock.now().toISOString()
  return database.transaction(async (transaction) => {
    const user = await insertUser(transaction, {
      id: randomUUID(),
      email,
      password_hash: passwordHash,
      display_name: request.display_name.trim(),
      default_currency: request.default_currency ?? DEFAULT_CURRENCY,
      created_at: now,
      updated_at: now,
    })
    return createSession(transaction, user, now)
  })
}

export async function logIn(
  { database, clock }: Dependencies,
  request: LoginRequest,
): Promise<Session> {
  const credentials = await findCredentials(database, normaliseEmail(request.email))
  if (!credentials?.passwordHash || !(await verify(credentials.passwordHash, request.password))) {
    throw new ApiError(401, 'invalid_credentials', 'email and password do not match an account')
  }
  return createSession(database, credentials.user, clock.now().toISOString())
}
