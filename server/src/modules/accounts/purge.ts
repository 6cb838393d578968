import { subDays } from 'date-fns/subDays'
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm'
import { DELETION_DELAY_DAYS } from '@domain/accounts'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import type { Dependencies } from '@/dependencies'
import { deleteUnreferencedFiles } from '@/modules/files/cleanUp'
import { referringScopeIds } from '@/modules/files/references'
import { files } from '@/modules/files/tables'
import { offers } from '@/modules/inbox/tables'
import { memberships } from '@/modules/members/tables'
import { deleteScopes } from '@/modules/sync/scopes'
import { idempotencyKeys } from '@/modules/writes/tables'
import { runTransaction } from '@/modules/writes/transaction'
import { listBlockingProperties, lockOwnedProperties } from './deletion'
import { lockUser } from './repository'
import type { User } from './schemas'
import { emailCodes, users } from './tables'

/** The files that the user uploaded, and those that a record in `scopeIds` refers to. */
async function listCandidateFileIds(
  transaction: Queryable,
  userId: string,
  scopeIds: string[],
): Promise<string[]> {
  const isInScopes = sql`exists (
    select from (${referringScopeIds}) as reference
    where reference.scope_id = any(${sql.param(scopeIds)}::uuid[])
  )`
  const rows = await transaction
    .select({ id: files.id })
    .from(files)
    .where(or(eq(files.uploaded_by, userId), isInScopes))
  return rows.map((row) => row.id)
}

/** A handover's preview is a snapshot that names the property's members. */
async function eraseFromPreviews(transaction: Queryable, email: string): Promise<void> {
  const otherMembers = sql`jsonb_path_query_array(
    ${offers.preview}, '$.members[*] ? (@.email != $email)', ${JSON.stringify({ email })}::jsonb
  )`
  await transaction
    .update(offers)
    .set({ preview: sql`jsonb_set(${offers.preview}, '{members}', ${otherMembers})` })
    .where(sql`${offers.preview} @> ${JSON.stringify({ members: [{ email }] })}::jsonb`)
}

/** Removes the address from rows that have no foreign key to the user. */
async function eraseEmail(transaction: Queryable, { email }: User): Promise<void> {
  await eraseFromPreviews(transaction, email)
  await transaction.delete(emailCodes).where(eq(emailCodes.email, email))
  await transaction
    .delete(memberships)
    .where(and(eq(memberships.invite_email, email), isNull(memberships.user_id)))
  await transaction
    .delete(idempotencyKeys)
    .where(sql`strpos(${idempotencyKeys.result}::text, ${JSON.stringify(email)}) > 0`)
}

/** Deletes the account's rows if it is still due, and returns the files that may now be unused. */
async function deleteAccountRows(
  transaction: Queryable,
  userId: string,
  deadline: string,
): Promise<string[]> {
  const user = await lockUser(transaction, userId)
  if (!user.deletion_requested_at || user.deletion_requested_at > deadline) return []
  const propertyIds = await lockOwnedProperties(transaction, userId)
  if ((await listBlockingProperties(transaction, userId)).length > 0) return []

  const fileIds = await listCandidateFileIds(transaction, userId, [userId, ...propertyIds])
  // An unverified address may be someone else's, and so may the invites that were sent to it.
  if (user.email_verified_at) await eraseEmail(transaction, user)
  await deleteScopes(transaction, propertyIds)
  await deleteScopes(transaction, [userId])
  return fileIds
}

/** Removes each account whose deletion delay has passed. One failure does not hold back the rest. */
export async function purgeAccounts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies
  const deadline = subDays(clock.now(), DELETION_DELAY_DAYS).toISOString()
  const dueUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletion_requested_at, deadline))

  const errors: unknown[] = []
  for (const { id } of dueUsers) {
    try {
      const fileIds = await runTransaction(database, (transaction) =>
        deleteAccountRows(transaction, id, deadline),
      )
      await deleteUnreferencedFiles(dependencies, matchesAnyId(files.id, fileIds))
    } catch (error) {
      errors.push(error)
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `Failed to purge ${errors.length} of ${dueUsers.length} accounts`,
    )
  }
}
