import { and, eq, ne, sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { createToken, hashToken } from '@/security/tokens'
import { userColumns } from './repository'
import type { Session, User } from './schemas'
import { sessions, users } from './tables'

export async function createSession(
  database: Queryable,
  user: User,
  now: string,
): Promise<Session> {
  const token = createToken()
  await database
    .insert(sessions)
    .values({ token_hash: hashToken(token), user_id: user.id, created_at: now })
  return { token, user }
}

/** Builds and plans the SQL once, for a caller that looks up a session on every request. */
export function prepareSessionLookup(
  database: Queryable,
): (token: string) => Promise<User | undefined> {
  const statement = database
    .select(userColumns)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .where(eq(sessions.token_hash, sql.placeholder('tokenHash')))
    .prepare('find_session_user')
  return async (token) => (await statement.execute({ tokenHash: hashToken(token) }))[0]
}

export function findSessionUser(database: Queryable, token: string): Promise<User | undefined> {
  return prepareSessionLookup(database)(token)
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.token_hash, hashToken(token)))
}

/** Revokes every session of the user except the one with `retainedToken`. */
export async function revokeSessions(
  transaction: Queryable,
  userId: string,
  retainedToken?: string,
): Promise<void> {
  const isRevoked = retainedToken ? ne(sessions.token_hash, hashToken(retainedToken)) : undefined
  await transaction.delete(sessions).where(and(eq(sessions.user_id, userId), isRevoked))
}
