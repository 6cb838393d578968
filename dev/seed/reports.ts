import { addCalendarDays } from '@domain/calendarDates'
import { buildComparisonContent, buildTemplateContent } from '@domain/inspections/drafts'
import { createCheck, createPhoto } from '@domain/inspections/rows'
import { buildSnapshot } from '@domain/inspections/snapshot'
import type { Photo, ReportContent, ReportDetails, Signer } from '@domain/inspections/types'
import type { Schemas } from '@/api/types'
import { getToday } from '@/lib/dates'
import { createId } from '@/lib/ids'
import { drawRoom } from '../drawings/room'
import { postRecord, uploadDrawing, type SeedClient } from './client'

const SURFACES = ['Door', 'Ceiling', 'Walls', 'Floor', 'Windows', 'Lights and sockets']
const ROOMS = [
  { name: 'Hall', elements: SURFACES },
  { name: 'Living room', elements: [...SURFACES, 'Sofa', 'Curtains'] },
  { name: 'Kitchen', elements: [...SURFACES, 'Worktops', 'Oven', 'Fridge freezer'] },
  { name: 'Bedroom', elements: [...SURFACES, 'Wardrobe'] },
  { name: 'Bathroom', elements: [...SURFACES, 'Shower', 'Basin'] },
]
const SIGNATURE = {
  path: 'M20 90C40 10 60 10 55 90S110 20 105 75s40-40 45-5 40-30 50 0 50-10 80-15',
  width: 300,
  height: 120,
}
const TENANT = { name: 'Sam Whitlock', role: 'tenant' } as const

async function createDrawnPhoto(
  client: SeedClient,
  parentId: string,
  variant: number,
  date: string,
): Promise<Photo> {
  const { storage_key, sha256 } = await uploadDrawing(client, drawRoom(variant))
  const capturedAt = `${date}T10:${10 + variant}:00`
  return createPhoto({
    id: createId(),
    parent_id: parentId,
    storage_key,
    sha256,
    width: 1600,
    height: 1200,
    source: 'camera',
    captured_at: `${capturedAt}+00:00`,
    added_at: `${capturedAt}.000Z`,
    author_id: client.user.id,
    author_name: client.user.display_name,
  })
}

async function buildMoveInContent(client: SeedClient, date: string): Promise<ReportContent> {
  const content = buildTemplateContent(ROOMS, createId)
  for (const [index, entry] of content.entries.entries()) {
    Object.assign(
      entry,
      index % 9 === 3
        ? { condition: 'fair', note: 'Light wear near the doorway.' }
        : { condition: 'good' },
    )
    if (entry.element === 'Sofa' || entry.element === 'Walls')
      content.photos.push(await createDrawnPhoto(client, entry.id, content.photos.length, date))
  }
  content.checks = [
    createCheck({
      id: createId(),
      position: 0,
      kind: 'meter',
      name: 'Electricity',
      meter_type: 'electricity',
      serial: 'E21L04417',
      location: 'Hall cupboard',
      reading: '18422',
      unit: 'kWh',
    }),
    createCheck({ id: createId(), position: 1, kind: 'key', name: 'Front door', issued_count: 2 }),
    createCheck({
      id: createId(),
      position: 2,
      kind: 'alarm',
      name: 'Smoke alarm',
      location: 'Hall',
    }),
  ]
  return content
}

/** A signed move-in report from a year ago, and a half-finished move-out that compares with it. */
export async function seedReports(client: SeedClient, propertyId: string): Promise<void> {
  const path = `/properties/${propertyId}/inspections`
  const property = (await client.http.get<Schemas['Property']>(`/properties/${propertyId}`)).data
  const date = addCalendarDays(getToday(), -370)
  const details: ReportDetails = {
    template: 'move_in',
    title: 'Move-in report',
    date,
    inspector_name: client.user.display_name,
    attendees: [TENANT],
    currency: 'GBP',
  }
  const content = await buildMoveInContent(client, date)
  const id = await postRecord(client, path, { ...details, ...content })

  const finalisedAt = `${date}T11:05:00.000Z`
  const parties = [{ name: client.user.display_name, role: 'landlord' } as const, TENANT]
  const signers: Signer[] = parties.map((party) => ({
    ...party,
    signature: SIGNATURE,
    signed_at: finalisedAt,
  }))
  const snapshot = buildSnapshot(
    {
      inspection: { ...details, id, supersedes_id: null },
      property,
      content,
      baseline: null,
      signers,
      finalisedAt,
    },
    createId,
  )
  await client.http.post(`/inspections/${id}/finalise`, {
    signed_name: client.user.display_name,
    snapshot: JSON.stringify(snapshot),
  })

  const moveOut = buildComparisonContent(content, createId)
  for (const [index, entry] of moveOut.entries.slice(0, 20).entries()) {
    entry.condition = content.entries[index]?.condition ?? null
    if (entry.element !== 'Sofa') continue
    Object.assign(entry, {
      condition: 'damaged',
      note: 'Tear of about 8 cm on the left seat cushion.',
      liability: 'tenant',
      cost: '120.00',
    })
    moveOut.photos.push(await createDrawnPhoto(client, entry.id, 2, getToday()))
  }
  await postRecord(client, path, {
    ...details,
    ...moveOut,
    template: 'move_out',
    title: 'Move-out report',
    date: getToday(),
    baseline_id: id,
  })
}
