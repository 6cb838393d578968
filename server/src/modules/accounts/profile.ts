import { hash } from '@node-rs/argon2'
import { eq } from 'drizzle-orm'
import { normaliseEmail } from '@domain/text'
import type { Queryable } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import { ApiError } from '@/http/apiError'
import { offers } from '@/modules/inbox/tables'
import { memberships } from '@/modules/members/tables'
import { republishReviewsBy } from '@/modules/reviews/repository'
import { lockScopes } from '@/modules/sync/scopes'
import { resolveEditTime } from '@/modules/writes/editTime'
import { runTransaction, type WriteContext } from '@/modules/writes/transaction'
import { findUserByPassword } from './passwords'
import { lockUser, updateUserRow } from './repository'
import type { PasswordChange, ProfileUpdate, User } from './schemas'
import { assertEmailAvailable } from './service'
import { revokeSessions } from './sessions'

/** Rewrites the user's membership rows, so that other members pull the new name or address. */
async function republishMemberships(transaction: Queryable, user: User): Promise<void> {
  const isOwnRow = eq(memberships.user_id, user.id)
  const rows = await transaction
    .select({ propertyId: memberships.property_id })
    .from(memberships)
    .where(isOwnRow)
  await lockScopes(
    transaction,
    rows.map((row) => row.propertyId),
  )
  await transaction.update(memberships).set({ invite_email: user.email }).where(isOwnRow)
}

/** Rewrites the offers that the user sent, so that their recipients pull the new `sender_name`. */
async function republishOffers(transaction: Queryable, userId: string): Promise<void> {
  await transaction.update(offers).set({ sender_id: userId }).where(eq(offers.sender_id, userId))
}

export async function updateProfile(
  { transaction, user, now }: WriteContext,
  fields: ProfileUpdate,
): Promise<User> {
  const storedUser = await lockUser(transaction, user.id)
  const updatedUser = await updateUserRow(transaction, user.id, {
    ...fields,
    display_name: fields.display_name?.trim(),
    updated_at: resolveEditTime(fields.updated_at, storedUser.updated_at, now),
  })
  if (updatedUser.display_name !== storedUser.display_name) {
    await republishMemberships(transaction, updatedUser)
    await republishOffers(transaction, user.id)
    await republishReviewsBy(transaction, user.id)
  }
  return updatedUser
}

export async function correctEmail(
  { transaction, user }: WriteContext,
  requestedEmail: string,
): Promise<User> {
  const email = normaliseEmail(requestedEmail)
  const storedUser = await lockUser(transaction, user.id)
  if (storedUser.email_verified_at) {
    throw new ApiError(409, 'email_already_verified', 'Only an unverified email can be changed')
  }
  if (storedUser.email === email && !storedUser.email_released_at) return storedUser

  await assertEmailAvailable(transaction, email)
  const updatedUser = await updateUserRow(transaction, user.id, { email, email_released_at: null })
  await republishMemberships(transaction, updatedUser)
  return updatedUser
}

/** Sets or changes the password, and revokes every session except the one with `token`. */
export async function changePassword(
  dependencies: Dependencies,
  user: User,
  { current_password = '', new_password }: PasswordChange,
  token: string | undefined,
): Promise<User> {
  if (user.has_password) {
    const matchedUser = await findUserByPassword(dependencies, user.email, current_password)
    // Not 401, which would sign the caller out.
    if (matchedUser?.id !== user.id) {
      throw new ApiError(422, 'invalid_credentials', 'current_password is incorrect', {
        fieldErrors: { current_password: 'is incorrect' },
      })
    }
  }
  const passwordHash = await hash(new_password)
  return runTransaction(dependencies.database, async (transaction) => {
    await revokeSessions(transaction, user.id, token)
    return updateUserRow(transaction, user.id, { password_hash: passwordHash })
  })
}
