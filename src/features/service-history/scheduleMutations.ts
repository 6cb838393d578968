import { getNextDueDate } from '@domain/serviceSchedules'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import type { Account } from '@/sync/account'
import { createRecord, deleteRecord, pickChangedFields, updateRecord } from '@/sync/writes'
import { findLastServiceDate } from './queries'
import type { Item, ServiceSchedule } from './types'

export type ScheduleFields = Pick<
  ServiceSchedule,
  'title' | 'interval_months' | 'earliest_due_date' | 'provider'
>

function getSchedulePath(schedule: ServiceSchedule): string {
  return `/properties/${schedule.property_id}/service-schedules/${schedule.id}`
}

export async function createSchedule(
  account: Account,
  item: Pick<Item, 'id' | 'property_id'>,
  fields: ScheduleFields,
): Promise<string> {
  const body = { ...fields, id: createId(), item_id: item.id }
  await account.outbox.enqueue({
    description: t('services.writes.createSchedule', { name: fields.title }),
    method: 'POST',
    path: `/properties/${item.property_id}/service-schedules`,
    body,
    changes: [
      createRecord('service_schedules', {
        ...body,
        property_id: item.property_id,
        next_due_date: fields.earliest_due_date,
      }),
    ],
  })
  return body.id
}

export async function updateSchedule(
  account: Account,
  schedule: ServiceSchedule,
  fields: Partial<ScheduleFields>,
): Promise<void> {
  const changedFields = pickChangedFields(schedule, fields)
  if (Object.keys(changedFields).length === 0) return
  const lastServiceDate = await findLastServiceDate(account.database, schedule.id)
  const nextDueDate = getNextDueDate({ ...schedule, ...changedFields }, lastServiceDate)
  await account.outbox.enqueue({
    description: t('services.writes.updateSchedule', { name: schedule.title }),
    method: 'PATCH',
    path: getSchedulePath(schedule),
    body: changedFields,
    changes: [
      updateRecord('service_schedules', schedule.id, {
        ...changedFields,
        next_due_date: nextDueDate,
      }),
    ],
  })
}

/** Its records stay; the next pull clears their `schedule_id`. */
export function deleteSchedule(account: Account, schedule: ServiceSchedule): Promise<void> {
  return account.outbox.enqueue({
    description: t('services.writes.deleteSchedule', { name: schedule.title }),
    method: 'DELETE',
    path: getSchedulePath(schedule),
    changes: [deleteRecord('service_schedules', schedule.id)],
  })
}
