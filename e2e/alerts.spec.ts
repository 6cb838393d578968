import { addCalendarDays } from '../domain/calendarDates'
import { queryServerDatabase } from './support/backend'
import { expect, test } from './support/fixtures'
import { createInventory } from './support/inventory'

// In London, summer time starts on 28 March 2027.
const TODAY = '2027-03-01'
const NOW = `${TODAY}T12:00:00Z`

async function listReminders(phone) {
  const { notifications } = await phone.getDeviceState()
  return notifications.sort((first, second) => first.date.localeCompare(second.date))
}

async function createAlertingInventory() {
  const inventory = await createInventory()
  const daysLeftByName = {
    Dishwasher: -40,
    'Tumble dryer': 5,
    'Combi boiler': 23,
    'Built-in oven': 61,
  }
  const items = {}
  for (const [name, daysLeft] of Object.entries(daysLeftByName)) {
    items[name] = await inventory.createItem({
      name,
      warranty_end: addCalendarDays(TODAY, daysLeft),
    })
  }
  for (const [title, daysLeft] of [
    ['Gas safety check', -6],
    ['Filter change', 12],
  ]) {
    await inventory.user.call('POST', `${inventory.path}/service-schedules`, {
      item_id: items['Combi boiler'].id,
      title,
      interval_months: 12,
      earliest_due_date: addCalendarDays(TODAY, daysLeft),
    })
  }
  return inventory
}

test('acceptance 5: a warranty that ends in 31 days gets its reminders and is listed', async ({
  openPhone,
}) => {
  const { user, path } = await createInventory()
  const phone = await openPhone(user, path, { now: NOW })
  await phone.tap('Add item')
  await phone.fill('Name', 'Combi boiler')
  await phone.tap('End date')
  await phone.chooseDate('Warranty end date', '2027-04-01')
  await phone.tap('Save item')
  await expect
    .poll(() => listReminders(phone))
    .toMatchObject([
      { title: 'Warranty ends in 30 days', date: '2027-03-02T09:00:00.000Z' },
      { title: 'Warranty ends in 7 days', date: '2027-03-25T09:00:00.000Z' },
    ])
  await phone.open('/alerts?filter=expiring')
  await expect(phone.getControl(/Combi boiler.*31 days left/)).toBeVisible()
})

test('keeps the nearest 60 reminders of 500 items at 09:00 across a clock change', async ({
  openPhone,
}) => {
  const { user, property } = await createInventory()
  await queryServerDatabase(
    `insert into items (id, property_id, name, currency, warranty_end, created_at, updated_at)
     select gen_random_uuid(), $1, 'Item ' || number, 'GBP', $2::date + number, now(), now()
     from generate_series(1, 500) as number`,
    [property.id, TODAY],
  )
  const phone = await openPhone(user, '/alerts', { now: NOW })
  await phone.tap(/^Turn on reminders/)
  const expectedDates = Array.from({ length: 60 }, (_, index) =>
    addCalendarDays(TODAY, index + 1),
  ).map((day) => `${day}T${day < '2027-03-28' ? '09' : '08'}:00:00.000Z`)
  await expect
    .poll(async () => (await listReminders(phone)).map(({ date }) => date))
    .toEqual(expectedDates)
})

test('lists the same alerts as the API', async ({ openPhone }) => {
  const { user } = await createAlertingInventory()
  const phone = await openPhone(user, '/alerts', { now: NOW })
  const { data: alerts } = await user.call('GET', `/alerts?today=${TODAY}`)
  await expect(phone.getControl(/Alder House/)).toHaveCount(alerts.length)
  for (const alert of alerts) await phone.expectText(alert.title ?? alert.item_name)
  await phone.checkScreen('alerts-list')
})

test('counts everything except expired warranties in the badge', async ({ openPhone }) => {
  const phone = await openPhone((await createAlertingInventory()).user, '/', { now: NOW })
  await expect(phone.getControl(/^Alerts/)).toContainText('5')
})

test('still opens an item from the list when notifications are denied', async ({ openPhone }) => {
  const phone = await openPhone((await createAlertingInventory()).user, '/alerts', { now: NOW })
  await phone.setDeviceState({ notificationPermission: 'denied' })
  await phone.open('/alerts')
  await phone.expectText(/^Notifications are off/)
  await phone.tap('Expired')
  await expect(phone.getControl(/Alder House/)).toHaveCount(1)
  await phone.checkScreen('alerts-denied')
  await phone.tap(/Dishwasher/)
  await phone.expectText('Ended 20 Jan 2027')
})

test('cancels the alerts and reminders of a muted property', async ({ openPhone }) => {
  const { user } = await createAlertingInventory()
  const phone = await openPhone(user, '/alerts', { now: NOW })
  await phone.tap(/^Turn on reminders/)
  await expect.poll(() => listReminders(phone)).not.toEqual([])
  await phone.tap('Mute properties')
  await phone.page.getByRole('switch', { name: 'Alder House' }).click()
  await expect.poll(() => listReminders(phone)).toEqual([])
  await phone.checkScreen('alerts-mute')
  await phone.tap('Back')
  await phone.expectText('1 property is muted')
  await phone.checkScreen('alerts-empty')
  await expect.poll(async () => (await user.call('GET', `/alerts?today=${TODAY}`)).data).toEqual([])
})

test('opens the item of a tapped reminder', async ({ openPhone }) => {
  const { user, createItem } = await createInventory()
  await createItem({ name: 'Oven', serial: 'SN-4471', warranty_end: addCalendarDays(TODAY, 20) })
  const phone = await openPhone(user, '/alerts', { now: NOW })
  await phone.tap(/^Turn on reminders/)
  await expect.poll(() => listReminders(phone)).toHaveLength(1)
  await phone.page.evaluate(() =>
    window.device.tapNotification(window.device.getState().notifications[0].path),
  )
  await phone.expectText('SN-4471')
})
