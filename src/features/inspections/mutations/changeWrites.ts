import type { ContentTable } from '@domain/inspections/enums'
import type { Check, Entry, Photo, ReportContent, Room } from '@domain/inspections/types'
import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import { deleteRecord, type LocalChange, type Write } from '@/sync/writes'

export type Draft = Pick<Schemas['Inspection'], 'id' | 'property_id' | 'title'>

interface ContentRows {
  inspection_rooms: Room
  inspection_entries: Entry
  inspection_checks: Check
  inspection_photos: Photo
}
export type ContentRow<Table extends ContentTable = ContentTable> = ContentRows[Table]

export function getRowName(row: ContentRow): string {
  if ('element' in row) return row.element
  return 'name' in row ? row.name : t('inspections.writes.photo')
}

/** Every edit of a draft has this path, so the outbox sends any number of them in one request. */
export function buildChangeWrite(
  draft: Draft,
  write: Pick<Write, 'description' | 'changes'> & { body: object },
): Write {
  return { ...write, method: 'POST', path: `/inspections/${draft.id}/changes`, isBatched: true }
}

export function buildCreateWrite<Table extends ContentTable>(
  draft: Draft,
  table: Table,
  row: ContentRow<Table>,
): Write {
  const fields = { ...row, property_id: draft.property_id, inspection_id: draft.id }
  return buildChangeWrite(draft, {
    description: t('inspections.writes.add', { name: getRowName(row), title: draft.title }),
    body: { action: 'upsert', table, ...row },
    changes: [{ action: 'create', table, id: row.id, fields }],
  })
}

export function buildUpdateWrite<Table extends ContentTable>(
  draft: Draft,
  table: Table,
  row: ContentRow<Table>,
  fields: Partial<ContentRow<Table>>,
): Write {
  return buildChangeWrite(draft, {
    description: t('inspections.writes.update', { name: getRowName(row), title: draft.title }),
    body: { action: 'upsert', table, id: row.id, ...fields },
    changes: [{ action: 'update', table, id: row.id, fields }],
  })
}

export function listDeleteChanges(content: Partial<ReportContent>): LocalChange[] {
  const { rooms = [], entries = [], checks = [], photos = [] } = content
  return [
    ...rooms.map(({ id }) => deleteRecord('inspection_rooms', id)),
    ...entries.map(({ id }) => deleteRecord('inspection_entries', id)),
    ...checks.map(({ id }) => deleteRecord('inspection_checks', id)),
    ...photos.map(({ id }) => deleteRecord('inspection_photos', id)),
  ]
}
