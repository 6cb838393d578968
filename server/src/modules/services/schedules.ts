import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { getNextDueDate } from '@domain/serviceSchedules'
import type { Queryable } from '@/database/connection'
import { createInvalidReferenceError, requireFound } from '@/http/apiError'
import { items } from '@/modules/items/tables'
import { authoriseWrite } from '@/modules/members/access'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { hasScheduleExisted, requireReferences } from './references'
import { findLastServiceDate, findSchedule } from './repository'
import type { ServiceSchedule, ServiceScheduleCreate, ServiceScheduleUpdate } from './schemas'
import { serviceSchedules } from './tables'

export async function getSchedule(
  database: Queryable,
  propertyId: string,
  id: string,
): Promise<ServiceSchedule> {
  return requireFound(await findSchedule(database, propertyId, id), 'service schedule', id)
}

/**
 * Returns the `schedule_id` to store in `record`. Work that was logged offline against a schedule
 * that has since been deleted is kept, without the link.
 */
export async function resolveScheduleId(
  transaction: Queryable,
  record: { property_id: string; item_id: string },
  id: string | null,
): Promise<string | null> {
  if (!id) return null
  const schedule = await findSchedule(transaction, record.property_id, id)
  if (schedule?.item_id === record.item_id) return id
  if (!schedule && (await hasScheduleExisted(transaction, record.property_id, id))) return null
  throw createInvalidReferenceError('schedule_id', id)
}

export async function refreshNextDueDate(
  transaction: Queryable,
  propertyId: string,
  id: string | null,
): Promise<void> {
  if (!id) return
  const schedule = await getSchedule(transaction, propertyId, id)
  const nextDueDate = getNextDueDate(schedule, await findLastServiceDate(transaction, id))
  if (nextDueDate === schedule.next_due_date) return
  await transaction
    .update(serviceSchedules)
    .set({ next_due_date: nextDueDate })
    .where(eq(serviceSchedules.id, id))
}

export async function createSchedule(
  context: WriteContext,
  propertyId: string,
  { id = randomUUID(), ...fields }: ServiceScheduleCreate,
): Promise<ServiceSchedule> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, now } = context
  const existingSchedule = await findSchedule(transaction, propertyId, id)
  if (existingSchedule) return existingSchedule

  await requireReferences(transaction, propertyId, {
    table: items,
    field: 'item_id',
    ids: [fields.item_id],
  })
  await transaction.insert(serviceSchedules).values({
    ...fields,
    id,
    property_id: propertyId,
    next_due_date: fields.earliest_due_date,
    updated_at: clampEditTime(fields.updated_at, now),
  })
  return getSchedule(transaction, propertyId, id)
}

export async function updateSchedule(
  context: WriteContext,
  propertyId: string,
  id: string,
  fields: ServiceScheduleUpdate,
): Promise<ServiceSchedule> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, now } = context
  const schedule = await getSchedule(transaction, propertyId, id)
  await transaction
    .update(serviceSchedules)
    .set({ ...fields, updated_at: resolveEditTime(fields.updated_at, schedule.updated_at, now) })
    .where(eq(serviceSchedules.id, id))
  await refreshNextDueDate(transaction, propertyId, id)
  return getSchedule(transaction, propertyId, id)
}

/** The schedule's records stay in the item's history. */
export async function deleteSchedule(
  context: WriteContext,
  propertyId: string,
  id: string,
): Promise<void> {
  await authoriseWrite(context, propertyId, 'edit_records')
  await getSchedule(context.transaction, propertyId, id)
  await context.transaction.delete(serviceSchedules).where(eq(serviceSchedules.id, id))
}
