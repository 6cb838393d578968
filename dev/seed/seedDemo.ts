import { drawHouse } from '../drawings/house'
import { drawRoom } from '../drawings/room'
import { queryDatabase } from '../services/database'
import { postRecord, signUpDemoUser, uploadDrawing, type SeedClient } from './client'
import { seedInventory, type InventoryPlan } from './inventory'
import { DEMO_LOGINS } from './logins'
import { seedReports } from './reports'

interface PropertyPlan extends InventoryPlan {
  name: string
  type: string
  address: string
  cover?: string
  group?: string
}

async function seedProperty(
  client: SeedClient,
  { name, type, address, cover, group, ...plan }: PropertyPlan,
): Promise<string> {
  const coverKey = cover && (await uploadDrawing(client, cover)).storage_key
  const id = await postRecord(client, '/properties', { name, type, address, cover_key: coverKey })
  if (group) await client.http.put(`/properties/${id}/preferences`, { group_name: group })
  await seedInventory(client, id, plan)
  return id
}

async function shareProperty(
  owner: SeedClient,
  propertyId: string,
  member: SeedClient,
  role: string,
): Promise<void> {
  await postRecord(owner, `/properties/${propertyId}/members`, {
    invite_email: member.user.email,
    role,
  })
  const { data } = await member.http.get<{ invites: { id: string; status: string }[] }>('/inbox')
  for (const { id } of data.invites.filter(({ status }) => status === 'pending'))
    await member.http.post(`/invites/${id}/accept`, {})
}

export async function seedDemo(apiUrl: string, databaseUrl: string): Promise<void> {
  const landlord = await signUpDemoUser(apiUrl, databaseUrl, DEMO_LOGINS.landlord)
  const agent = await signUpDemoUser(apiUrl, databaseUrl, DEMO_LOGINS.agent)
  const buyer = await signUpDemoUser(apiUrl, databaseUrl, DEMO_LOGINS.buyer)
  const riverside = { type: 'flat', address: 'Riverside Court, Bath', group: 'Riverside' }

  await seedProperty(landlord, {
    name: 'Alder House',
    type: 'house',
    address: '14 Alder Road, Bristol',
    cover: drawHouse(0),
    itemCount: 12,
    warrantyOffsetDays: 0,
    gasCheckDueInDays: 276,
  })
  const flatId = await seedProperty(landlord, {
    ...riverside,
    name: 'Flat 3B',
    cover: drawRoom(0),
    itemCount: 9,
    warrantyOffsetDays: 240,
    gasCheckDueInDays: 150,
  })
  await seedProperty(landlord, {
    ...riverside,
    name: 'Flat 7A',
    cover: drawRoom(1),
    itemCount: 10,
    warrantyOffsetDays: 170,
    gasCheckDueInDays: -12,
  })
  const cottageId = await seedProperty(landlord, {
    name: 'Orchard Cottage',
    type: 'house',
    address: '3 Orchard Lane, Wells',
    cover: drawHouse(1),
    itemCount: 6,
    warrantyOffsetDays: -17,
    gasCheckDueInDays: 21,
  })
  const studioId = await seedProperty(agent, {
    name: 'Mill Lane studio',
    type: 'commercial',
    address: '2 Mill Lane, Frome',
    itemCount: 4,
    warrantyOffsetDays: 300,
    gasCheckDueInDays: 200,
  })

  await seedReports(landlord, flatId)
  await shareProperty(landlord, flatId, agent, 'manager')
  await shareProperty(agent, studioId, landlord, 'viewer')
  await postRecord(landlord, `/properties/${cottageId}/handover`, {
    to_email: buyer.user.email,
    scope: 'all',
    message: 'Welcome to Orchard Cottage. The boiler paperwork is all here.',
  })
}

export async function seedDemoIfEmpty(apiUrl: string, databaseUrl: string): Promise<void> {
  const rows = await queryDatabase(databaseUrl, 'select from users where email = $1', [
    DEMO_LOGINS.landlord.email,
  ])
  if (rows.length === 0) await seedDemo(apiUrl, databaseUrl)
}
