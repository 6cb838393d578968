import { buildTemplateContent } from '@domain/inspections/drafts'
import { createPhoto } from '@domain/inspections/rows'
import { createId } from '@/lib/ids'
import { buildProperty, CREATED_AT } from '../testAccount'

const ROOMS = [
  { name: 'Living room', elements: ['Walls', 'Floor', 'Sofa'] },
  { name: 'Kitchen', elements: ['Oven'] },
]

/** A move-in draft, with the `records` that `renderApp` and `openTestAccount` take. */
export function buildDraft({ property = buildProperty(), rooms = ROOMS, ...fields } = {}) {
  const draft = {
    id: createId(),
    property_id: property.id,
    template: 'move_in',
    title: 'Move-in report',
    date: '2026-01-06',
    inspector_name: 'Robin Hale',
    attendees: [],
    currency: 'GBP',
    status: 'draft',
    baseline_id: null,
    supersedes_id: null,
    holds_late_edits: false,
    counts: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...fields,
  }
  const content = buildTemplateContent(rooms, createId)
  const toRecord = (row) => ({
    ...row,
    property_id: property.id,
    inspection_id: draft.id,
    updated_at: CREATED_AT,
  })
  const records = {
    properties: [property],
    inspections: [draft],
    inspection_rooms: content.rooms.map(toRecord),
    inspection_entries: content.entries.map(toRecord),
    inspection_photos: [],
  }
  function addPhotos(parent, count) {
    const photos = Array.from({ length: count }, (_, position) =>
      createPhoto({
        id: createId(),
        parent_id: parent.id,
        position,
        storage_key: createId(),
        sha256: '0'.repeat(64),
        width: 1600,
        height: 1200,
        source: 'camera',
        added_at: CREATED_AT,
      }),
    )
    records.inspection_photos.push(...photos.map(toRecord))
    return photos
  }
  return {
    draft,
    property,
    rooms: records.inspection_rooms,
    entries: records.inspection_entries,
    records,
    addPhotos,
  }
}
