import { buildDocument, buildItem } from '@test/builders/inventory'
import { buildServiceRecord, buildServiceSchedule } from '@test/builders/services'
import { buildProperty, openTestAccount } from '@test/testAccount'
import { listWrites } from '@/sync/outboxRows'
import { findRecordDetail } from './queries'
import { createServiceRecord, deleteServiceRecord, updateServiceRecord } from './recordMutations'
import { updateSchedule } from './scheduleMutations'

/** A yearly schedule that was first due on 2026-06-20 and last done on 2026-06-10. */
async function openScheduledItem() {
  const property = buildProperty()
  const item = buildItem(property)
  const schedule = buildServiceSchedule(item, { next_due_date: '2027-06-10' })
  const record = buildServiceRecord(item, { schedule_id: schedule.id, date: '2026-06-10' })
  const { account } = await openTestAccount({
    properties: [property],
    items: [item],
    service_schedules: [schedule],
    service_records: [record],
  })
  return {
    account,
    property,
    schedule,
    record,
    logWork: (date, attachments) =>
      createServiceRecord(
        account,
        item,
        { type: 'service', date, currency: 'GBP', schedule_id: schedule.id },
        attachments,
      ),
    getDueDate: async () =>
      (await account.database.find('service_schedules', schedule.id)).next_due_date,
    listDocumentIds: async () =>
      (await findRecordDetail(account.database, record.id)).documents.map(({ id }) => id),
  }
}

describe('the next due date, offline', () => {
  test('advances when work is logged', async () => {
    const { logWork, getDueDate } = await openScheduledItem()
    await logWork('2027-06-01')
    expect(await getDueDate()).toBe('2028-06-01')
  })

  test('stays when earlier work is logged', async () => {
    const { logWork, getDueDate } = await openScheduledItem()
    await logWork('2025-12-01')
    expect(await getDueDate()).toBe('2027-06-10')
  })

  test('follows a corrected date', async () => {
    const { account, record, getDueDate } = await openScheduledItem()
    await updateServiceRecord(account, record, { date: '2026-05-01' })
    expect(await getDueDate()).toBe('2027-05-01')
  })

  test('returns when the work is unlinked', async () => {
    const { account, record, getDueDate } = await openScheduledItem()
    await updateServiceRecord(account, record, { schedule_id: null })
    expect(await getDueDate()).toBe('2026-06-20')
  })

  test('returns when the work is deleted', async () => {
    const { account, record, getDueDate } = await openScheduledItem()
    await deleteServiceRecord(account, record)
    expect(await getDueDate()).toBe('2026-06-20')
  })

  test('returns when the unsent work is discarded', async () => {
    const { account, logWork, getDueDate } = await openScheduledItem()
    await logWork('2027-06-01')
    await account.outbox.discard((await listWrites(account.database))[0].id)
    expect(await getDueDate()).toBe('2027-06-10')
  })

  test('follows a changed interval', async () => {
    const { account, schedule, getDueDate } = await openScheduledItem()
    await updateSchedule(account, schedule, { interval_months: 3 })
    expect(await getDueDate()).toBe('2026-09-10')
  })
})

test("queues a record without a reference to its attachment's upload", async () => {
  const { account, property, logWork } = await openScheduledItem()
  const document = buildDocument(property)
  await logWork('2027-06-01', [document])
  const [recordWrite] = await listWrites(account.database)
  expect(recordWrite.dependencies.referencedIds).not.toContain(document.id)
})

test('removes only the attachment that the form removed', async () => {
  const { account, property, record, listDocumentIds } = await openScheduledItem()
  const [removed, addedMeanwhile] = [buildDocument(property), buildDocument(property)]
  await updateServiceRecord(account, record, {}, [], [removed, addedMeanwhile])
  await updateServiceRecord(account, record, {}, [removed], [])
  expect(await listDocumentIds()).toEqual([addedMeanwhile.id])
})

test('queues nothing for an unchanged form', async () => {
  const { account, record } = await openScheduledItem()
  await updateServiceRecord(account, record, { date: record.date })
  expect(await listWrites(account.database)).toEqual([])
})
