import { and, sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { createInvalidReferenceError } from '@/http/apiError'
import type { WriteContext } from '@/modules/writes/transaction'
import { referringScopeIds } from './references'
import { files, type FileRow } from './tables'

/** A file is readable in the scopes that refer to it, and by its uploader while none does. */
export function listReadableFiles(
  database: Queryable,
  userId: string,
  storageKeys: string[],
): Promise<FileRow[]> {
  const isReadable = sql`coalesce(
    (
      select bool_or(reference.scope_id = ${userId} or exists (
        select from memberships
        where property_id = reference.scope_id and user_id = ${userId} and status = 'active'
      ))
      from (${referringScopeIds}) as reference
    ),
    ${files.uploaded_by} = ${userId}
  )`
  return database
    .select()
    .from(files)
    .where(and(matchesAnyId(files.id, storageKeys), isReadable))
}

/** Call before storing any storage key: a record may refer only to files that its author can read. */
export async function authoriseFileReferences(
  { transaction, user }: WriteContext,
  storageKeys: (string | null | undefined)[],
): Promise<Map<string, FileRow>> {
  const keys = storageKeys.filter((key) => typeof key === 'string')
  const rows = keys.length ? await listReadableFiles(transaction, user.id, keys) : []
  const filesByKey = new Map(rows.map((row) => [row.id, row]))
  const unreadableKey = keys.find((key) => !filesByKey.has(key))
  if (unreadableKey) throw createInvalidReferenceError('storage_key', unreadableKey)
  return filesByKey
}
