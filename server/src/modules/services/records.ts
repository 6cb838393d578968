import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { requireFound } from '@/http/apiError'
import { items } from '@/modules/items/tables'
import { authoriseWrite } from '@/modules/members/access'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { replaceAttachments } from './attachments'
import { requireReferences } from './references'
import { findRecord } from './repository'
import { refreshNextDueDate, resolveScheduleId } from './schedules'
import type { ServiceRecordCreate, ServiceRecordDetail, ServiceRecordUpdate } from './schemas'
import { serviceRecords } from './tables'

export async function getRecord(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<ServiceRecordDetail> {
  return requireFound(await findRecord(database, propertyId, id), 'service record', id)
}

export async function createRecord(
  context: WriteContext,
  propertyId: string,
  { id = randomUUID(), document_ids, ...fields }: ServiceRecordCreate,
): Promise<ServiceRecordDetail> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, user, now } = context
  const existingRecord = await findRecord(transaction, propertyId, id)
  if (existingRecord) return existingRecord

  await requireReferences(transaction, propertyId, {
    table: items,
    field: 'item_id',
    ids: [fields.item_id],
  })
  const record = {
    ...fields,
    id,
    property_id: propertyId,
    currency: fields.currency ?? user.default_currency,
    created_by: user.id,
    updated_at: clampEditTime(fields.updated_at, now),
  }
  const scheduleId = await resolveScheduleId(transaction, record, fields.schedule_id ?? null)
  await transaction.insert(serviceRecords).values({ ...record, schedule_id: scheduleId })
  if (document_ids) await replaceAttachments(context, record, document_ids)
  await refreshNextDueDate(transaction, propertyId, scheduleId)
  return getRecord(transaction, propertyId, id)
}

export async function updateRecord(
  context: WriteContext,
  propertyId: string,
  id: string,
  { document_ids, ...fields }: ServiceRecordUpdate,
): Promise<ServiceRecordDetail> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, now } = context
  const record = await getRecord(transaction, propertyId, id)
  const editTime = resolveEditTime(fields.updated_at, record.updated_at, now)
  const scheduleId =
    fields.schedule_id === undefined
      ? record.schedule_id
      : await resolveScheduleId(transaction, record, fields.schedule_id)

  await transaction
    .update(serviceRecords)
    .set({ ...fields, schedule_id: scheduleId, updated_at: editTime })
    .where(eq(serviceRecords.id, id))
  if (document_ids) await replaceAttachments(context, record, document_ids)
  for (const affectedId of new Set([record.schedule_id, scheduleId])) {
    await refreshNextDueDate(transaction, propertyId, affectedId)
  }
  return getRecord(transaction, propertyId, id)
}

export async function deleteRecord(
  context: WriteContext,
  propertyId: string,
  id: string,
): Promise<void> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction } = context
  const record = await getRecord(transaction, propertyId, id)
  await transaction.delete(serviceRecords).where(eq(serviceRecords.id, id))
  await refreshNextDueDate(transaction, propertyId, record.schedule_id)
}
