import { subDays } from 'date-fns/subDays'
import { and, isNotNull, isNull, lt, not, sql, type SQL } from 'drizzle-orm'
import type { Dependencies } from '@/dependencies'
import { referringScopeIds } from './references'
import { files } from './tables'

/** Long enough for a phone that uploaded a file and then lost its signal to send the record. */
export const UNREFERENCED_FILE_GRACE_DAYS = 14

const isReferenced = sql`exists (${referringScopeIds})`

/** Deletes the rows and bytes of the files that match `condition` and that no record refers to. */
export async function deleteUnreferencedFiles(
  { database, storage }: Dependencies,
  condition: SQL,
): Promise<void> {
  const deletedFiles = await database
    .delete(files)
    .where(and(condition, not(isReferenced)))
    .returning({ id: files.id })
  for (const { id } of deletedFiles) await storage.remove(id)
}

export async function cleanUpFiles(dependencies: Dependencies): Promise<void> {
  const { database, storage, clock } = dependencies
  const now = clock.now()
  await database
    .update(files)
    .set({ unreferenced_since: null })
    .where(and(isNotNull(files.unreferenced_since), isReferenced))
  await database
    .update(files)
    .set({ unreferenced_since: now.toISOString() })
    .where(and(isNull(files.unreferenced_since), not(isReferenced)))
  const deadline = subDays(now, UNREFERENCED_FILE_GRACE_DAYS).toISOString()
  await deleteUnreferencedFiles(dependencies, lt(files.unreferenced_since, deadline))
  await storage.removeTemporaryFiles(subDays(now, 1))
}
