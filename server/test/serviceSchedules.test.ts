import { expect, test } from 'vitest'
import { createMember, pullAll, selectRecords } from './support/clients'
import { createServicedItem } from './support/services'
import { MINUTE_MS, setUpTestServer } from './support/testServer'

const server = setUpTestServer()

/** A yearly schedule that is first due on 2026-06-20. */
async function createScheduledItem() {
  const fixture = await createServicedItem(server)
  const { body: schedule } = await fixture.postSchedule()
  const schedulePath = `${fixture.path}/service-schedules/${schedule.id}`
  return {
    ...fixture,
    schedule,
    schedulePath,
    async logWork(date, client) {
      const { body } = await fixture.postRecord({ date, schedule_id: schedule.id }, client)
      return `${fixture.path}/service-records/${body.id}`
    },
    getDueDate: async () => (await fixture.owner.get(schedulePath)).body.next_due_date,
  }
}

test('advances by one interval from the date of the work', async () => {
  const { logWork, getDueDate } = await createScheduledItem()
  await logWork('2026-06-10')
  expect(await getDueDate()).toBe('2027-06-10')
})

test('does not advance for a record outside the schedule', async () => {
  const { postRecord, getDueDate } = await createScheduledItem()
  await postRecord()
  expect(await getDueDate()).toBe('2026-06-20')
})

test('does not move back for a back-dated record', async () => {
  const { logWork, getDueDate } = await createScheduledItem()
  await logWork('2026-06-10')
  await logWork('2025-08-01')
  expect(await getDueDate()).toBe('2027-06-10')
})

test('advances once when two members log the same work', async () => {
  const { property, logWork, getDueDate } = await createScheduledItem()
  const editor = await createMember(server, property.id, 'editor')
  await Promise.all([logWork('2026-06-10'), logWork('2026-06-10', editor)])
  expect(await getDueDate()).toBe('2027-06-10')
})

test('follows a corrected date', async () => {
  const { owner, logWork, getDueDate } = await createScheduledItem()
  await owner.patch(await logWork('2026-06-10'), { date: '2026-05-01' })
  expect(await getDueDate()).toBe('2027-05-01')
})

test('is due again when the work is deleted', async () => {
  const { owner, logWork, getDueDate } = await createScheduledItem()
  await owner.delete(await logWork('2026-06-10'))
  expect(await getDueDate()).toBe('2026-06-20')
})

test('updates both schedules when a record moves between them', async () => {
  const { owner, path, postSchedule, logWork } = await createScheduledItem()
  const { body: otherSchedule } = await postSchedule({ interval_months: 6 })
  await owner.patch(await logWork('2026-06-10'), { schedule_id: otherSchedule.id })
  const { body } = await owner.get(`${path}/service-schedules`)
  expect(body.data.map((row) => row.next_due_date).sort()).toEqual(['2026-06-20', '2026-12-10'])
})

test('applies a changed interval to the last service', async () => {
  const { owner, schedulePath, logWork, getDueDate } = await createScheduledItem()
  await logWork('2026-06-10')
  await owner.patch(schedulePath, { interval_months: 3 })
  expect(await getDueDate()).toBe('2026-09-10')
})

test('pulls an advanced date with an unchanged edit time', async () => {
  const { owner, schedule, logWork } = await createScheduledItem()
  const { cursors } = await pullAll(owner)
  server.clock.advance(MINUTE_MS)
  await logWork('2026-06-10')
  expect(selectRecords(await pullAll(owner, cursors), 'service_schedules')).toEqual([
    { ...schedule, next_due_date: '2027-06-10' },
  ])
})

test("keeps a deleted schedule's records", async () => {
  const { owner, schedulePath, logWork } = await createScheduledItem()
  const recordPath = await logWork('2026-06-10')
  await owner.delete(schedulePath)
  expect((await owner.get(recordPath)).body).toMatchObject({ schedule_id: null })
})

test('keeps work that arrives after its schedule was deleted', async () => {
  const { owner, schedulePath, logWork } = await createScheduledItem()
  await owner.delete(schedulePath)
  expect((await owner.get(await logWork('2026-06-10'))).body).toMatchObject({ schedule_id: null })
})

test("rejects a record that names another item's schedule", async () => {
  const { schedule, addItem, postRecord } = await createScheduledItem()
  const { body } = await postRecord({ item_id: (await addItem()).id, schedule_id: schedule.id })
  expect(body.field_errors).toHaveProperty('schedule_id')
})

test('rejects every write from a viewer', async () => {
  const { property, schedulePath, postSchedule } = await createScheduledItem()
  const viewer = await createMember(server, property.id, 'viewer')
  const responses = [
    await postSchedule({}, viewer),
    await viewer.patch(schedulePath, { title: 'Edited' }),
    await viewer.delete(schedulePath),
  ]
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403])
})
