import type { DatabaseReader } from '@/database/reader'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import type { Account } from '@/sync/account'
import { listCascadedDeletes } from '@/sync/cascades'
import {
  createRecord,
  deleteRecord,
  pickChangedFields,
  updateRecord,
  type LocalChange,
  type Write,
} from '@/sync/writes'
import { buildAttachmentWrites, type Attachment } from '../documents/mutations'
import { getRecordTitle } from './labels'
import { predictNextDueDate } from './queries'
import type { Item, LoggedWork, ServiceRecord } from './types'

export type RecordFields = Pick<
  ServiceRecord,
  'type' | 'title' | 'date' | 'provider' | 'cost' | 'currency' | 'schedule_id' | 'notes'
>

type RecordReference = Pick<ServiceRecord, 'id' | 'property_id' | 'title' | 'type'>

function getRecordPath(record: RecordReference): string {
  return `/properties/${record.property_id}/service-records/${record.id}`
}

async function listDueDateChanges(
  database: DatabaseReader,
  recordId: string,
  before: LoggedWork | null,
  after: LoggedWork | null,
): Promise<LocalChange[]> {
  const changes = []
  for (const scheduleId of new Set([before?.schedule_id ?? null, after?.schedule_id ?? null])) {
    const dueDate = await predictNextDueDate(database, scheduleId, recordId, after)
    if (scheduleId && dueDate)
      changes.push(updateRecord('service_schedules', scheduleId, { next_due_date: dueDate }))
  }
  return changes
}

/** Each attachment is its own write, so that the record never waits for an upload. */
async function buildAttachWrites(
  account: Account,
  record: RecordReference,
  attachments: Attachment[],
): Promise<Write[]> {
  const rowWrites = attachments.map((attachment): Write => {
    const body = { id: createId(), service_record_id: record.id, document_id: attachment.id }
    return {
      description: t('services.writes.attach', { name: getRecordTitle(record) }),
      method: 'POST',
      path: `/properties/${record.property_id}/service-attachments`,
      body,
      changes: [createRecord('service_attachments', { ...body, property_id: record.property_id })],
    }
  })
  return [...(await buildAttachmentWrites(account, record.property_id, attachments)), ...rowWrites]
}

async function buildDetachWrites(
  database: DatabaseReader,
  record: RecordReference,
  attachments: Attachment[],
): Promise<Write[]> {
  const rows = await database.list('service_attachments', 'where service_record_id = ?', [
    record.id,
  ])
  return rows
    .filter((row) => attachments.some(({ id }) => id === row.document_id))
    .map((row) => ({
      description: t('services.writes.detach', { name: getRecordTitle(record) }),
      method: 'DELETE',
      path: `/properties/${record.property_id}/service-attachments/${row.id}`,
      changes: [deleteRecord('service_attachments', row.id)],
    }))
}

function subtractAttachments(attachments: Attachment[], excluded: Attachment[]): Attachment[] {
  return attachments.filter(({ id }) => !excluded.some((other) => other.id === id))
}

export async function createServiceRecord(
  account: Account,
  item: Pick<Item, 'id' | 'property_id' | 'name'>,
  fields: RecordFields,
  attachments: Attachment[] = [],
): Promise<string> {
  const body = { ...fields, id: createId(), item_id: item.id }
  const record = { ...body, property_id: item.property_id, created_by: account.userId }
  const write: Write = {
    description: t('services.writes.createRecord', { name: item.name }),
    method: 'POST',
    path: `/properties/${item.property_id}/service-records`,
    body,
    changes: [
      createRecord('service_records', record),
      ...(await listDueDateChanges(account.database, record.id, null, record)),
    ],
  }
  await account.outbox.enqueue(write, ...(await buildAttachWrites(account, record, attachments)))
  return record.id
}

/** `record` and `originalAttachments` are what the form started from, so a colleague's other edits survive. */
export async function updateServiceRecord(
  account: Account,
  record: ServiceRecord,
  fields: Partial<RecordFields>,
  originalAttachments: Attachment[] = [],
  attachments = originalAttachments,
): Promise<void> {
  const { database, outbox } = account
  const changedFields = pickChangedFields(record, fields)
  const writes = [
    ...(await buildDetachWrites(
      database,
      record,
      subtractAttachments(originalAttachments, attachments),
    )),
    ...(await buildAttachWrites(
      account,
      record,
      subtractAttachments(attachments, originalAttachments),
    )),
  ]
  if (Object.keys(changedFields).length > 0) {
    writes.unshift({
      description: t('services.writes.updateRecord', { name: getRecordTitle(record) }),
      method: 'PATCH',
      path: getRecordPath(record),
      body: changedFields,
      changes: [
        updateRecord('service_records', record.id, changedFields),
        ...(await listDueDateChanges(database, record.id, record, { ...record, ...changedFields })),
      ],
    })
  }
  await outbox.enqueue(...writes)
}

export async function deleteServiceRecord(
  { database, outbox }: Account,
  record: ServiceRecord,
): Promise<void> {
  await outbox.enqueue({
    description: t('services.writes.deleteRecord', { name: getRecordTitle(record) }),
    method: 'DELETE',
    path: getRecordPath(record),
    changes: [
      deleteRecord('service_records', record.id),
      ...(await listCascadedDeletes(database, 'service_attachments', 'service_record_id', [
        record.id,
      ])),
      ...(await listDueDateChanges(database, record.id, record, null)),
    ],
  })
}
