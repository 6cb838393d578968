import { addDays } from 'date-fns/addDays'
import { and, count, eq, ne } from 'drizzle-orm'
import { DELETION_DELAY_DAYS } from '@domain/accounts'
import type { Queryable } from '@/database/connection'
import { ApiError } from '@/http/apiError'
import { cancelPendingOffers } from '@/modules/inbox/offers'
import { memberships } from '@/modules/members/tables'
import { properties } from '@/modules/properties/tables'
import { lockScopes } from '@/modules/sync/scopes'
import type { WriteContext } from '@/modules/writes/transaction'
import { enqueueDeletionMail } from './mails'
import { lockUser, updateUserRow } from './repository'
import type { BlockingProperty, DeletionSchedule, User } from './schemas'
import { revokeSessions } from './sessions'

/** The properties that the user owns and that have other active members. */
export function listBlockingProperties(
  database: Queryable,
  userId: string,
): Promise<BlockingProperty[]> {
  return database
    .select({ id: properties.id, name: properties.name, other_member_count: count() })
    .from(properties)
    .innerJoin(memberships, eq(memberships.property_id, properties.id))
    .where(
      and(
        eq(properties.owner_id, userId),
        eq(memberships.status, 'active'),
        ne(memberships.user_id, userId),
      ),
    )
    .groupBy(properties.id)
    .orderBy(properties.name)
}

export async function listOwnedPropertyIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.owner_id, userId))
  return rows.map((row) => row.id)
}

/** Stops members joining the user's properties until commit. */
export async function lockOwnedProperties(transaction: Queryable, userId: string): Promise<void> {
  await lockScopes(transaction, [userId, ...(await listOwnedPropertyIds(transaction, userId))])
}

export async function requestDeletion(context: WriteContext): Promise<DeletionSchedule> {
  const { transaction, now } = context
  const user = await lockUser(transaction, context.user.id)
  await lockOwnedProperties(transaction, user.id)
  const blockingProperties = await listBlockingProperties(transaction, user.id)
  if (blockingProperties.length > 0) {
    const message = `Owned properties with other active members: ${blockingProperties.length}`
    throw new ApiError(409, 'deletion_blocked', message, {
      extraFields: { blocking_properties: blockingProperties },
    })
  }

  const requestTime = user.deletion_requested_at ?? now
  await updateUserRow(transaction, user.id, { deletion_requested_at: requestTime })
  await revokeSessions(transaction, user.id)
  await cancelPendingOffers(transaction, user.id, now)
  if (user.email_verified_at && !user.deletion_requested_at) {
    await enqueueDeletionMail(transaction, user.email)
  }
  return { delete_after: addDays(requestTime, DELETION_DELAY_DAYS).toISOString() }
}

export function cancelDeletion({ transaction, user }: WriteContext): Promise<User> {
  return updateUserRow(transaction, user.id, { deletion_requested_at: null })
}
