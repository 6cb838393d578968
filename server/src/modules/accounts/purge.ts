import { subDays } from 'date-fns/subDays'
import { eq, lte, or, sql } from 'drizzle-orm'
import { DELETION_DELAY_DAYS } from '@domain/accounts'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import type { Dependencies } from '@/dependencies'
import { runForEach } from '@/jobs/runForEach'
import { deleteUnreferencedFiles } from '@/modules/files/cleanUp'
import { referringScopeIds } from '@/modules/files/references'
import { files } from '@/modules/files/tables'
import { deleteScopes } from '@/modules/sync/scopes'
import { runTransaction } from '@/modules/writes/transaction'
import { listOwnedPropertyIds, lockOwnedProperties } from './deletion'
import { erasePersonalData } from './erasure'
import { lockUser } from './repository'
import { transferSharedProperties } from './succession'
import { users } from './tables'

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

/** Deletes the account's rows if it is still due, and returns the files that may now be unused. */
async function deleteAccountRows(
  transaction: Queryable,
  userId: string,
  deadline: string,
  now: string,
): Promise<string[]> {
  const user = await lockUser(transaction, userId)
  if (!user.deletion_requested_at || user.deletion_requested_at > deadline) return []
  await lockOwnedProperties(transaction, userId)
  await transferSharedProperties(transaction, userId, now)
  const propertyIds = await listOwnedPropertyIds(transaction, userId)

  const fileIds = await listCandidateFileIds(transaction, userId, [userId, ...propertyIds])
  await erasePersonalData(transaction, user)
  await deleteScopes(transaction, propertyIds)
  await deleteScopes(transaction, [userId])
  return fileIds
}

/** Removes each account whose deletion delay has passed. */
export async function purgeAccounts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies
  const deadline = subDays(clock.now(), DELETION_DELAY_DAYS).toISOString()
  const dueUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletion_requested_at, deadline))

  await runForEach(dueUsers, async ({ id }) => {
    const fileIds = await runTransaction(database, (transaction) =>
      deleteAccountRows(transaction, id, deadline, clock.now().toISOString()),
    )
    await deleteUnreferencedFiles(dependencies, matchesAnyId(files.id, fileIds))
  })
}
