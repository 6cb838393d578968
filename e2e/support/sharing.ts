import { createUser } from './backend'

const ITEMS = [
  ['Combi boiler', 'Utility room'],
  ['Fridge freezer', 'Kitchen'],
  ['Built-in oven', 'Kitchen'],
  ['Dishwasher', 'Kitchen'],
  ['Washing machine', 'Utility room'],
  ['Wall safe', 'Bedroom'],
]

/** An owner with a furnished house, and a second account that has no access to it yet. */
export async function createParties() {
  const owner = await createUser()
  const recipient = await createUser({ display_name: 'Sam Reed' })
  const property = await owner.call('POST', '/properties', {
    name: 'Alder House',
    address: '14 Alder Road, Bristol',
  })
  const path = `/properties/${property.id}`
  const items = await Promise.all(
    ITEMS.map(([name, room]) => owner.call('POST', `${path}/items`, { name, room })),
  )
  return { owner, recipient, property, path, items }
}
