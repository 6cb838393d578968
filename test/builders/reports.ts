import { buildSnapshot } from '@domain/inspections/snapshot'
import { createId } from '@/lib/ids'
import { CREATED_AT } from '../testAccount'

export function buildSigner(fields = {}) {
  const signature = { path: 'M10 10L200 90', width: 600, height: 300 }
  return { name: 'Robin Hale', role: 'inspector', signature, signed_at: CREATED_AT, ...fields }
}

/** The result of `buildDraft` as the server has it after finalising. */
export function buildFinalReport({ draft, property, records }, { baseline = null } = {}) {
  const content = {
    rooms: records.inspection_rooms,
    entries: records.inspection_entries,
    checks: records.inspection_checks ?? [],
    photos: records.inspection_photos,
  }
  const snapshot = buildSnapshot(
    {
      inspection: draft,
      property,
      content,
      baseline,
      signers: [buildSigner()],
      finalisedAt: CREATED_AT,
    },
    createId,
  )
  const signedFields = {
    content_hash: 'a'.repeat(64),
    signed_name: 'Robin Hale',
    received_at: CREATED_AT,
  }
  const inspection = {
    ...draft,
    ...signedFields,
    status: 'final',
    finalised_by: createId(),
    pdf_key: null,
  }
  const signedText = {
    ...signedFields,
    id: draft.id,
    inspection_id: draft.id,
    property_id: property.id,
    content: JSON.stringify(snapshot),
  }
  return {
    inspection,
    snapshot,
    signedText,
    records: {
      properties: [property],
      inspections: [inspection],
      inspection_snapshots: [signedText],
    },
  }
}
