import fc from 'fast-check'
import { buildItem } from '@test/builders/inventory'
import { buildPreference, buildServiceSchedule } from '@test/builders/services'
import { buildProperty, openTestAccount } from '@test/testAccount'
import { addCalendarDays } from '@domain/calendarDates'
import { toCalendarDate } from '@/lib/dates'
import { listDueDateSummaries } from './queries'
import { computeReminderSchedule, MAX_PENDING_COUNT } from './reminderSchedule'

const TODAY = '2026-06-15'
const property = buildProperty()

function buildCoveredItem(daysLeft, fields) {
  return buildItem(property, { warranty_end: addCalendarDays(TODAY, daysLeft), ...fields })
}

async function computeSchedule(records, time = '12:00') {
  const { account } = await openTestAccount({ properties: [property], ...records })
  const summaries = await listDueDateSummaries(account.database, TODAY)
  return computeReminderSchedule(summaries, new Date(`${TODAY}T${time}`))
}

test('schedules the 30-day and 7-day reminders of a warranty that ends in 31 days', async () => {
  const item = buildCoveredItem(31)
  const content = { body: 'Combi boiler at Alder House', path: `/items/${item.id}` }
  expect(await computeSchedule({ items: [item] })).toMatchObject([
    { ...content, title: 'Warranty ends in 30 days', date: new Date('2026-06-16T09:00') },
    { ...content, title: 'Warranty ends in 7 days', date: new Date('2026-07-09T09:00') },
  ])
})

test.each([
  ['08:59', 1],
  ['09:00', 0],
])("at %s keeps %i of today's reminders", async (time, expectedCount) => {
  expect(await computeSchedule({ items: [buildCoveredItem(7)] }, time)).toHaveLength(expectedCount)
})

test('reminds of a service before it is due and on the day', async () => {
  const item = buildItem(property)
  const service_schedules = [buildServiceSchedule(item, { earliest_due_date: '2026-08-01' })]
  const schedule = await computeSchedule({ items: [item], service_schedules })
  expect(schedule.map(({ title }) => title)).toEqual([
    'Service due in 30 days',
    'Service due in 7 days',
    'Service due today',
  ])
})

test("combines a day's reminders, most urgent first", async () => {
  const items = [buildCoveredItem(31, { name: 'Oven' }), buildCoveredItem(8), buildCoveredItem(8)]
  expect((await computeSchedule({ items }))[0]).toMatchObject({
    title: '3 reminders',
    body: 'Warranty ends in 7 days: Combi boiler at Alder House and 1 more\nWarranty ends in 30 days: Oven at Alder House',
    path: '/alerts',
  })
})

test('schedules nothing for a muted property', async () => {
  const property_preferences = [buildPreference(property, { muted: true })]
  expect(await computeSchedule({ items: [buildCoveredItem(31)], property_preferences })).toEqual([])
})

test('gives a reminder a new id when its item is renamed', async () => {
  const item = buildCoveredItem(8)
  const [original] = await computeSchedule({ items: [item] })
  const [renamed] = await computeSchedule({ items: [{ ...item, name: 'Boiler' }] })
  expect(renamed.id).not.toBe(original.id)
})

test('leaves out no nearer reminder for a later one, with 500 items', async () => {
  const daysLeftLists = fc
    .integer({ min: 100, max: 4000 })
    .chain((max) => fc.array(fc.integer({ min: -10, max }), { minLength: 500, maxLength: 500 }))

  const keepsNearestReminders = fc.asyncProperty(daysLeftLists, async (daysLeftList) => {
    const offsets = daysLeftList.flatMap((daysLeft) => [daysLeft - 90, daysLeft - 30, daysLeft - 7])
    const expected = [...new Set(offsets.filter((offset) => offset > 0))]
      .sort((first, second) => first - second)
      .slice(0, MAX_PENDING_COUNT)
      .map((offset) => [
        addCalendarDays(TODAY, offset),
        offsets.filter((other) => other === offset).length,
      ])

    const schedule = await computeSchedule({
      items: daysLeftList.map((daysLeft) => buildCoveredItem(daysLeft)),
    })
    const countReminders = (title) => Number(/^(\d+) reminders$/.exec(title)?.[1] ?? 1)
    expect(
      schedule.map(({ date, title }) => [toCalendarDate(date), countReminders(title)]),
    ).toEqual(expected)
  })
  await fc.assert(keepsNearestReminders, { seed: 7, numRuns: 12 })
})
