import { expect, test } from 'vitest'
import { createMember } from './support/clients'
import { createServicedItem } from './support/services'
import { setUpTestServer } from './support/testServer'

// The test clock starts on 2026-06-15.
const server = setUpTestServer()

async function listGroups(client, query = '') {
  return (await client.get(`/alerts${query}`)).body.data.map((alert) => alert.group)
}

test('describes a warranty that ends in 31 days', async () => {
  const { owner, property, item } = await createServicedItem(server, { warranty_end: '2026-07-16' })
  expect((await owner.get('/alerts')).body.data).toEqual([
    {
      id: item.id,
      kind: 'warranty',
      group: 'warranty_90_days',
      due_date: '2026-07-16',
      days_remaining: 31,
      title: null,
      item_id: item.id,
      item_name: 'Combi boiler',
      property_id: property.id,
      property_name: 'Alder House',
    },
  ])
})

test('lists warranties and services by date', async () => {
  const { owner, addItem, postSchedule } = await createServicedItem(server)
  await addItem({ warranty_end: '2026-09-13' })
  await addItem({ purchase_date: '2024-03-10', warranty_months: 24 })
  await postSchedule({ earliest_due_date: '2026-07-15' })
  await postSchedule({ earliest_due_date: '2026-06-14' })
  expect(await listGroups(owner)).toEqual([
    'warranty_expired',
    'service_overdue',
    'service_due',
    'warranty_90_days',
  ])
})

test('omits distant dates and lifetime warranties', async () => {
  const { owner, addItem, postSchedule } = await createServicedItem(server)
  await addItem({ warranty_end: '2026-09-14' })
  await addItem({ warranty_end: '2026-06-20', has_lifetime_warranty: true })
  await postSchedule({ earliest_due_date: '2026-07-16' })
  expect(await listGroups(owner)).toEqual([])
})

test("groups by the caller's date", async () => {
  const { owner } = await createServicedItem(server, { warranty_end: '2026-06-15' })
  expect(await listGroups(owner, '?today=2026-06-16')).toEqual(['warranty_expired'])
})

test('mutes a property for one member only', async () => {
  const { owner, property, path } = await createServicedItem(server, { warranty_end: '2026-06-20' })
  const viewer = await createMember(server, property.id, 'viewer')
  await owner.put(`${path}/preferences`, { muted: true })
  expect([await listGroups(owner), await listGroups(viewer)]).toEqual([[], ['warranty_7_days']])
})

test.each(['invited', 'removed'])('shows nothing to a member who is %s', async (status) => {
  const { property } = await createServicedItem(server, { warranty_end: '2026-06-20' })
  expect(await listGroups(await createMember(server, property.id, 'editor', status))).toEqual([])
})

test('pages through alerts that share a date', async () => {
  const { owner, addItem } = await createServicedItem(server, { warranty_end: '2026-06-20' })
  await addItem({ warranty_end: '2026-06-20' })
  const { body: firstPage } = await owner.get('/alerts?limit=1')
  const { body: lastPage } = await owner.get(`/alerts?limit=1&cursor=${firstPage.next_cursor}`)
  expect({ ...lastPage, data: [...firstPage.data, ...lastPage.data] }).toEqual(
    (await owner.get('/alerts')).body,
  )
})

test('rejects a cursor with an impossible date', async () => {
  const { owner, item } = await createServicedItem(server)
  expect((await owner.get(`/alerts?cursor=2026-13-40_${item.id}`)).status).toBe(400)
})
