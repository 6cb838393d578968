import { CONTENT_TABLES } from '@domain/inspections/enums'
import { pickDetails } from '@domain/inspections/rows'
import { parseSnapshot } from '@domain/inspections/snapshot'
import type { Snapshot } from '@domain/inspections/types'
import type { RecordOf } from '@/database/records'
import { t } from '@/i18n'
import { mapCorrectedIds, type RecordCopy } from '@/sync/recovery'
import type { LocalChange, Write } from '@/sync/writes'
import { LABEL_PATHS } from '../labels/mutations'

/** The device's present records that decide how a copy is sent. */
export interface RecoveryContext {
  inspections: Map<string, RecordOf<'inspections'>>
  groups: Map<string, RecordOf<'property_groups'>>
}

type Request = Pick<Write, 'method' | 'path' | 'body'>

/** A record comes after those that it refers to. */
const TABLE_ORDER: RecordCopy['table'][] = [
  'categories',
  'brands',
  'property_groups',
  'report_templates',
  'scans',
  'properties',
  'property_preferences',
  'items',
  'documents',
  'document_links',
  'service_schedules',
  'service_records',
  'service_attachments',
  'inspection_snapshots',
  'inspections',
  ...CONTENT_TABLES,
]

function describeCopy({ record }: RecordCopy): string {
  const name =
    ('name' in record && record.name) ||
    ('title' in record && record.title) ||
    ('element' in record && record.element)
  return name ? t('sync.recovery.write', { name }) : t('sync.recovery.unnamedWrite')
}

function toChange({ table, status, record }: RecordCopy): LocalChange {
  return {
    action: status === 'missing' ? 'create' : 'update',
    table,
    id: record.id,
    fields: record,
  }
}

/** The record keeps its own edit time, so that the newest device's copy wins. */
function buildWrite(copy: RecordCopy, request: Request): Write {
  const editTime = 'updated_at' in copy.record ? copy.record.updated_at : undefined
  return { ...request, description: describeCopy(copy), changes: [toChange(copy)], editTime }
}

function buildSave(copy: RecordCopy, path: string, body: object = copy.record): Write {
  return copy.status === 'missing'
    ? buildWrite(copy, { method: 'POST', path, body })
    : buildWrite(copy, { method: 'PATCH', path: `${path}/${copy.record.id}`, body })
}

/** The photo is a write of its own, because this device may have the record but not the file. */
function buildSaveWithPhoto(
  copy: RecordCopy,
  path: string,
  body: object,
  [photoField, photoKey]: [string, string | null],
): Write[] {
  if (!photoKey) return [buildSave(copy, path, body)]
  return [
    buildSave(copy, path, { ...body, [photoField]: undefined }),
    buildSave({ ...copy, status: 'outdated' }, path, { [photoField]: photoKey }),
  ]
}

function buildUpsert(copy: RecordCopy, inspectionId: string, table: string, row: object): Write {
  const body = { ...row, action: 'upsert', table }
  const path = `/inspections/${inspectionId}/changes`
  return { ...buildWrite(copy, { method: 'POST', path, body }), isBatched: true }
}

/** Brings the backup's draft up to the signed text; its older values would become a correction. */
function buildDraftUpdates(copy: RecordCopy, snapshot: Snapshot): Write[] {
  const { id, rooms, entries, checks, photos } = snapshot
  const rowsByTable = {
    inspections: [{ id, ...pickDetails(snapshot) }],
    inspection_rooms: rooms,
    inspection_entries: entries,
    inspection_checks: checks,
    inspection_photos: photos,
  }
  const editTime = 'received_at' in copy.record ? (copy.record.received_at ?? undefined) : undefined
  return Object.entries(rowsByTable).flatMap(([table, rows]) =>
    rows.map((row) => ({ ...buildUpsert(copy, id, table, row), changes: [], editTime })),
  )
}

/** The server creates the inspection from the signed text if it has none. */
function buildFinalise(
  copy: RecordCopy & { table: 'inspection_snapshots' },
  copies: RecordCopy[],
  { inspections }: RecoveryContext,
): Write[] {
  const { content, signed_name } = copy.record
  const snapshot = parseSnapshot(content)
  const isOnRecord = copy.record.id === snapshot.id
  const inspectionCopies = copies.filter(
    ({ table, record }) => isOnRecord && table === 'inspections' && record.id === snapshot.id,
  )
  const hasDraft = isOnRecord && inspections.get(snapshot.id)?.status === 'draft'
  const write: Write = {
    description: t('reports.writes.finalise', { title: snapshot.title }),
    method: 'POST',
    path: `/inspections/${snapshot.id}/finalise`,
    body: { signed_name, snapshot: content },
    changes: [copy, ...inspectionCopies].map(toChange),
    barrierId: snapshot.id,
    isSelfContained: true,
  }
  return [...(hasDraft ? buildDraftUpdates(copy, snapshot) : []), write]
}

function buildInspectionWrites(copy: RecordCopy & { table: 'inspections' }): Write[] {
  const { id, property_id, status, pdf_key, content_hash, holds_late_edits } = copy.record
  if (status === 'final') {
    const body = { storage_key: pdf_key, content_hash }
    const request: Request = { method: 'POST', path: `/inspections/${id}/pdf`, body }
    return pdf_key ? [buildWrite({ ...copy, status: 'outdated' }, request)] : []
  }
  // The server makes such a draft again when its rows arrive as late edits.
  if (holds_late_edits && copy.status === 'missing') return []
  return [buildSave(copy, `/properties/${property_id}/inspections`)]
}

function buildCopyWrites(
  copy: RecordCopy,
  copies: RecordCopy[],
  context: RecoveryContext,
): Write[] {
  const propertyPath = 'property_id' in copy.record ? `/properties/${copy.record.property_id}` : ''
  switch (copy.table) {
    case 'categories':
    case 'brands':
    case 'property_groups':
      return [buildSave(copy, LABEL_PATHS[copy.table])]
    case 'report_templates':
      return [buildSave(copy, '/report-templates')]
    case 'scans':
      return copy.status === 'missing' && copy.record.storage_key ? [buildSave(copy, '/scans')] : []
    case 'properties':
      return buildSaveWithPhoto(copy, '/properties', copy.record, [
        'cover_key',
        copy.record.cover_key,
      ])
    case 'property_preferences': {
      const { muted, group_id } = copy.record
      const body = { muted, group_name: (group_id && context.groups.get(group_id)?.name) ?? null }
      return [buildWrite(copy, { method: 'PUT', path: `${propertyPath}/preferences`, body })]
    }
    case 'items': {
      // Labels go by name, because their ids can belong to another member's list.
      const body = { ...copy.record, category_id: undefined, brand_id: undefined }
      return buildSaveWithPhoto(copy, `${propertyPath}/items`, body, ['photo_key', body.photo_key])
    }
    case 'documents':
      return [buildSave(copy, `${propertyPath}/documents`)]
    case 'document_links': {
      const path = `${propertyPath}/documents/${copy.record.document_id}/links`
      return [buildWrite(copy, { method: 'POST', path, body: { links: [copy.record] } })]
    }
    case 'service_schedules':
      return [buildSave(copy, `${propertyPath}/service-schedules`)]
    case 'service_records':
      return [buildSave(copy, `${propertyPath}/service-records`)]
    case 'service_attachments':
      return [buildSave(copy, `${propertyPath}/service-attachments`)]
    case 'inspection_snapshots':
      return buildFinalise(copy, copies, context)
    case 'inspections':
      return buildInspectionWrites(copy)
    default:
      return []
  }
}

function buildRowWrites(
  copy: RecordCopy,
  correctedIds: Map<string, string>,
  { inspections }: RecoveryContext,
): Write[] {
  if (!('position' in copy.record)) return []
  const { inspection_id } = copy.record
  // Another device has uploaded the signed report, which is later than this draft.
  if (inspections.get(inspection_id)?.status === 'final') return []
  const correctedId = inspections.has(inspection_id) ? undefined : correctedIds.get(inspection_id)
  return [buildUpsert(copy, correctedId ?? inspection_id, copy.table, copy.record)]
}

/** A report is signed after the one that it compares with or corrects. */
function getSortKey({ record }: RecordCopy): string {
  return 'content' in record ? `${record.received_at} ${record.id}` : record.id
}

/** The writes that put `copies` back on the server. */
export function buildRecoveryWrites(copies: RecordCopy[], context: RecoveryContext): Write[] {
  const correctedIds = mapCorrectedIds(copies)
  return TABLE_ORDER.flatMap((table) =>
    copies
      .filter((copy) => copy.table === table)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
      .flatMap((copy) => [
        ...buildCopyWrites(copy, copies, context),
        ...buildRowWrites(copy, correctedIds, context),
      ]),
  )
}
