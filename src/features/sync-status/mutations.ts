import { indexById } from '@domain/arrays'
import { extractIds } from '@/lib/ids'
import type { Account } from '@/sync/account'
import { IS_OFFERED, listCopies, type RecordCopy } from '@/sync/recovery'
import type { QueuedWrite } from '@/sync/writes'
import { listUploadableCopies } from './queries'
import { buildRecoveryWrites } from './recoveryWrites'

export async function applyAgain(
  { database, files, outbox }: Account,
  writes: QueuedWrite[],
): Promise<void> {
  // The server deletes an uploaded file that no record has referred to for 14 days.
  const writesWithoutFiles = writes.filter(({ error_code }) => error_code === 'invalid_reference')
  await database.write((batch) => files.requeueUploads(batch, writesWithoutFiles))
  await outbox.applyAgain(...writes.map(({ id }) => id))
}

/** Queues the records and files that a restored server lacks, ahead of the unsent writes. */
export async function uploadCopies({ database, files, outbox, userId }: Account): Promise<void> {
  await database.write(async (batch) => {
    const copies = await listUploadableCopies(database, userId)
    const groupCopies = copies.flatMap(({ table, record }) =>
      table === 'property_groups' ? [record] : [],
    )
    const writes = buildRecoveryWrites(copies, {
      inspections: indexById(await database.list('inspections')),
      groups: indexById([...(await database.list('property_groups')), ...groupCopies]),
    })
    await files.requeueUploads(batch, await outbox.prependWrites(batch, writes))
    const listKeys = (status: RecordCopy['status']): string[] =>
      copies.filter((copy) => copy.status === status).map(({ id }) => id)
    batch.deleteRows('recovery_records', listKeys('outdated'))
    // A create has no effect if another device was first, so the next pull compares these again.
    batch.updateRows('recovery_records', listKeys('missing'), { status: 'queued' })
  })
  outbox.onQueued()
}

export async function discardCopies({ database, files, outbox }: Account): Promise<void> {
  const missingCopies = await database.write((batch) => {
    batch.execute('recovery_records', `delete from recovery_records where ${IS_OFFERED}`)
    return listCopies(database, "status = 'missing'")
  })
  await files.removeCopies(new Set(extractIds(JSON.stringify(missingCopies))))
  outbox.onQueued()
}
