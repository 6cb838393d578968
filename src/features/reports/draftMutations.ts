import { buildCorrectionContent } from '@domain/inspections/drafts'
import { findExceededLimit } from '@domain/inspections/limits'
import { pickDetails } from '@domain/inspections/rows'
import type { ReportContent, ReportDetails, Snapshot } from '@domain/inspections/types'
import { t } from '@/i18n'
import { AppError } from '@/lib/appError'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import { createRecord } from '@/sync/writes'

export interface NewDraft {
  propertyId: string
  details: ReportDetails
  content: ReportContent
  /** The final report that it is compared with. */
  baselineId?: string | null
  /** The final report that it corrects. */
  supersedesId?: string | null
}

export function assertWithinLimits(content: ReportContent): void {
  const exceededLimit = findExceededLimit(content)
  if (exceededLimit) throw new AppError('report_too_large', exceededLimit)
}

/** Creates an inspection with its rows in one request, and resolves to its id. */
export async function createDraft(
  account: Account,
  { propertyId, details, content, baselineId = null, supersedesId = null }: NewDraft,
): Promise<string> {
  assertWithinLimits(content)
  const id = createId()
  const fields = {
    id,
    ...pickDetails(details),
    baseline_id: baselineId,
    supersedes_id: supersedesId,
  }
  const { rooms, entries, checks, photos } = content
  const parentIds = { property_id: propertyId, inspection_id: id }
  await account.outbox.enqueue({
    description: t('reports.writes.create', { title: details.title }),
    method: 'POST',
    path: `/properties/${propertyId}/inspections`,
    body: { ...fields, rooms, entries, checks, photos },
    changes: [
      createRecord('inspections', {
        ...fields,
        property_id: propertyId,
        status: 'draft',
        holds_late_edits: false,
        counts: null,
        signed_name: null,
        finalised_at: null,
        finalised_by: null,
        received_at: null,
        content_hash: null,
        pdf_key: null,
        created_by: account.userId,
        created_at: getCurrentInstant(account),
      }),
      ...rooms.map((room) => createRecord('inspection_rooms', { ...room, ...parentIds })),
      ...entries.map((entry) => createRecord('inspection_entries', { ...entry, ...parentIds })),
      ...checks.map((check) => createRecord('inspection_checks', { ...check, ...parentIds })),
      ...photos.map((photo) => createRecord('inspection_photos', { ...photo, ...parentIds })),
    ],
  })
  return id
}

/** A new draft copy of the final report `snapshot`. Resolves to its id. */
export function createCorrection(account: Account, snapshot: Snapshot): Promise<string> {
  return createDraft(account, {
    propertyId: snapshot.property.id,
    details: snapshot,
    content: buildCorrectionContent(snapshot, createId),
    baselineId: snapshot.baseline?.id,
    supersedesId: snapshot.id,
  })
}
