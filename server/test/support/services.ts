import { createProperty, createUser } from './clients'

/** A new owner with one property and one item, and helpers that write to that item. */
export async function createServicedItem(server, itemFields = {}, userFields = {}) {
  const owner = await createUser(server, userFields)
  const property = await createProperty(owner)
  const path = `/properties/${property.id}`
  const addItem = async (fields) =>
    (await owner.post(`${path}/items`, { name: 'Combi boiler', ...fields })).body
  const item = await addItem(itemFields)

  const postRecord = (fields, client = owner) =>
    client.post(`${path}/service-records`, {
      item_id: item.id,
      date: '2026-06-10',
      type: 'service',
      ...fields,
    })
  const postSchedule = (fields, client = owner) =>
    client.post(`${path}/service-schedules`, {
      item_id: item.id,
      title: 'Gas check',
      interval_months: 12,
      earliest_due_date: '2026-06-20',
      ...fields,
    })
  return { owner, property, path, item, addItem, postRecord, postSchedule }
}
