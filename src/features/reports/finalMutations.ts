import { pickDetails } from '@domain/inspections/rows'
import type { SignedText } from '@domain/inspections/snapshot'
import { countReport } from '@domain/inspections/summary'
import type { Signer, Snapshot } from '@domain/inspections/types'
import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import type { FileSystem } from '@/platform/types'
import { getCurrentInstant, type Account } from '@/sync/account'
import { createRecord, updateRecord } from '@/sync/writes'
import { assertWithinLimits } from './draftMutations'

/**
 * Signs `draft`, the snapshot that the signers saw. If a colleague finalised first, nothing changes
 * on the device, and the server keeps this text with a correction.
 */
export async function finaliseReport(
  account: Account,
  { computeSha256 }: Pick<FileSystem, 'computeSha256'>,
  draft: Snapshot,
  signers: [Signer, ...Signer[]],
): Promise<SignedText> {
  assertWithinLimits(draft)
  const { id, title } = draft
  const finalised_at = getCurrentInstant(account)
  const snapshot = { ...draft, signers, finalised_at }
  const content = JSON.stringify(snapshot)
  const content_hash = await computeSha256(new TextEncoder().encode(content))
  const signed_name = signers[0].name
  const isAlreadyFinal = (await account.database.find('inspections', id))?.status === 'final'

  const changes = [
    updateRecord('inspections', id, {
      ...pickDetails(snapshot),
      status: 'final',
      signed_name,
      finalised_at,
      finalised_by: account.userId,
      content_hash,
      counts: countReport(snapshot),
    }),
    createRecord('inspection_snapshots', {
      id,
      inspection_id: id,
      property_id: snapshot.property.id,
      content,
      content_hash,
      signed_name,
      received_at: finalised_at,
    }),
  ]
  await account.outbox.enqueue({
    description: t('reports.writes.finalise', { title }),
    method: 'POST',
    path: `/inspections/${id}/finalise`,
    body: { signed_name, snapshot: content },
    changes: isAlreadyFinal ? [] : changes,
    barrierId: id,
    isSelfContained: true,
  })
  return { content, content_hash }
}

/** Any editor may record the PDF once the finaliser's account is deleted. */
export function canRecordPdf(inspection: Schemas['Inspection'], userId: string): boolean {
  const { status, pdf_key, finalised_by } = inspection
  return status === 'final' && pdf_key === null && (finalised_by ?? userId) === userId
}

/** Makes the file at `uri`, printed from the snapshot `contentHash`, the PDF on record, once. */
export async function recordPdf(
  account: Account,
  inspectionId: string,
  contentHash: string,
  uri: string,
): Promise<void> {
  const inspection = await account.database.find('inspections', inspectionId)
  if (inspection?.content_hash !== contentHash || !canRecordPdf(inspection, account.userId)) return
  const { storageKey } = await account.files.save(uri)
  await account.outbox.enqueue({
    description: t('reports.writes.pdf', { title: inspection.title }),
    method: 'POST',
    path: `/inspections/${inspectionId}/pdf`,
    body: { storage_key: storageKey, content_hash: contentHash },
    changes: [updateRecord('inspections', inspectionId, { pdf_key: storageKey })],
  })
}
