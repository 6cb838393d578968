import type { Party, Signer, Snapshot } from '@domain/inspections/types'
import type { DatabaseReader } from '@/database/reader'
import type { Account } from '@/sync/account'

const TABLE = 'draft_signatures'

export interface Signatures {
  /** The draft as it was at the first signature. */
  snapshot: Snapshot
  /** Each signer with the party that the form started from, since the name can be edited there. */
  entries: { party: Party; signer: Signer }[]
}

export async function findSignatures(
  database: DatabaseReader,
  inspectionId: string,
): Promise<Signatures | null> {
  const [row] = await database.queryLongText({
    table: TABLE,
    textColumns: ['value'],
    clauses: 'where id = ?',
    parameters: [inspectionId],
  })
  return row ? JSON.parse(row.value) : null
}

/** Also deletes the signatures of drafts that no longer exist on the device. */
export function storeSignatures({ database }: Account, signatures: Signatures): Promise<void> {
  return database.write((batch) => {
    batch.execute(TABLE, `delete from ${TABLE} where id not in (select id from inspections)`)
    batch.putRows(TABLE, [{ id: signatures.snapshot.id, value: JSON.stringify(signatures) }])
  })
}

export function deleteSignatures({ database }: Account, inspectionId: string): Promise<void> {
  return database.write((batch) => batch.deleteRows(TABLE, [inspectionId]))
}
