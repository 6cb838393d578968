import { eq } from 'drizzle-orm'
import type { Configuration } from '@/configuration'
import type { Queryable } from '@/database/connection'
import { users } from '@/modules/accounts/tables'
import { lockScopes } from '@/modules/sync/scopes'
import { createToken, hashToken } from '@/security/tokens'
import { unsubscribeTokens } from './tables'

/** Each mail has its own token, because only hashes are stored. Tokens do not expire. */
export async function createUnsubscribeUrl(
  transaction: Queryable,
  configuration: Configuration,
  userId: string,
): Promise<string> {
  const token = createToken()
  await transaction
    .insert(unsubscribeTokens)
    .values({ token_hash: hashToken(token), user_id: userId })
  return `${configuration.PUBLIC_URL}/unsubscribe/${token}`
}

export async function findSubscriber(
  database: Queryable,
  token: string,
): Promise<{ id: string; is_digest_enabled: boolean } | undefined> {
  const [subscriber] = await database
    .select({ id: users.id, is_digest_enabled: users.is_digest_enabled })
    .from(unsubscribeTokens)
    .innerJoin(users, eq(users.id, unsubscribeTokens.user_id))
    .where(eq(unsubscribeTokens.token_hash, hashToken(token)))
  return subscriber
}

export async function disableDigest(transaction: Queryable, userId: string): Promise<void> {
  await lockScopes(transaction, [userId])
  await transaction.update(users).set({ is_digest_enabled: false }).where(eq(users.id, userId))
}
