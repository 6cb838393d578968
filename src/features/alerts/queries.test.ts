import { buildItem } from '@test/builders/inventory'
import { buildServiceSchedule } from '@test/builders/services'
import { buildProperty, openTestAccount } from '@test/testAccount'
import { ALERT_GROUPS, findAlertGroup } from '@domain/alerts'
import { addCalendarDays } from '@domain/calendarDates'
import { countAlerts, listAlerts } from './queries'

const TODAY = '2026-06-15'
const DAYS_LEFT = [-400, -1, 0, 7, 8, 30, 31, 90, 91]

async function openPortfolio(properties = [buildProperty()]) {
  const property = properties[0] ?? buildProperty()
  const items = DAYS_LEFT.map((days) =>
    buildItem(property, { warranty_end: addCalendarDays(TODAY, days) }),
  )
  const service_schedules = items.map((item) =>
    buildServiceSchedule(item, { earliest_due_date: item.warranty_end }),
  )
  return (await openTestAccount({ properties, items, service_schedules })).account.database
}

test("puts each alert in the group that the server's rule gives", async () => {
  const alerts = await listAlerts(await openPortfolio(), ALERT_GROUPS, TODAY, 100)
  expect(alerts).toHaveLength(14)
  for (const { kind, days_remaining, group } of alerts)
    expect(group).toBe(findAlertGroup(kind, days_remaining))
})

test('lists the most recently expired warranty first', async () => {
  const alerts = await listAlerts(await openPortfolio(), ['warranty_expired'], TODAY, 100)
  expect(alerts.map((alert) => alert.days_remaining)).toEqual([-1, -400])
})

test('stops at the limit, across groups', async () => {
  const alerts = await listAlerts(await openPortfolio(), ALERT_GROUPS, TODAY, 3)
  expect(alerts.map((alert) => alert.group)).toEqual([
    'service_overdue',
    'service_overdue',
    'warranty_7_days',
  ])
})

test('counts nothing for a property that was deleted offline', async () => {
  expect(await countAlerts(await openPortfolio([]), ['service_due'], TODAY)).toEqual({
    service_due: 0,
  })
})
