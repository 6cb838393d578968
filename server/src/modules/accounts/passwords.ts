import { verify } from '@node-rs/argon2'
import type { Dependencies } from '@/dependencies'
import { consumeRateLimit, refundRateLimit } from '@/security/rateLimit'
import { PASSWORD_FAILURES_PER_EMAIL } from './rateLimits'
import { listCredentials } from './repository'
import type { User } from './schemas'

/**
 * Finds the account with this normalised `email` and `password`. The attempt is counted first and
 * refunded on success, so concurrent guesses cannot exceed the limit.
 */
export async function findUserByPassword(
  { database, clock }: Dependencies,
  email: string,
  password: string,
): Promise<User | undefined> {
  await consumeRateLimit(database, PASSWORD_FAILURES_PER_EMAIL, email, clock.now().toISOString())
  for (const { user, passwordHash } of await listCredentials(database, email)) {
    if (passwordHash && (await verify(passwordHash, password))) {
      await refundRateLimit(database, PASSWORD_FAILURES_PER_EMAIL, email)
      return user
    }
  }
  return undefined
}
