import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { buildComparisonContent, buildTemplateContent } from '@domain/inspections/drafts'
import { createCheck } from '@domain/inspections/rows'
import { drawRoom } from '../../dev/drawings/room'
import { createUser } from './backend'

const ROOMS = [
  { name: 'Living room', elements: ['Walls', 'Sofa', 'Curtains'] },
  { name: 'Kitchen', elements: ['Oven', 'Floor'] },
]

export function drawPhoto(variant) {
  return sharp(Buffer.from(drawRoom(variant)))
    .jpeg()
    .toBuffer()
}

/** Uploads `bytes`, and resolves to a photo row under `parent`. */
export async function uploadPhoto(user, parent, bytes, fields = {}) {
  const { storage_key, sha256 } = await user.upload(bytes)
  const { width, height } = await sharp(bytes).metadata()
  return {
    id: randomUUID(),
    parent_id: parent.id,
    storage_key,
    sha256,
    width,
    height,
    source: 'camera',
    captured_at: '2026-01-06T14:05:00+01:00',
    added_at: '2026-01-06T13:05:00.000Z',
    ...fields,
  }
}

export async function postDraft(user, property, fields) {
  const { id } = await user.call('POST', `/properties/${property.id}/inspections`, {
    template: 'move_in',
    title: 'Move-in report',
    date: '2026-01-06',
    attendees: [{ name: 'Sam Okafor', role: 'tenant' }],
    ...fields,
  })
  return { ...fields, user, property, id, path: `/inspections/${id}` }
}

export async function finaliseByApi({ user, path }) {
  const snapshot = JSON.stringify(await user.call('GET', path))
  return user.call('POST', `${path}/finalise`, { signed_name: 'Robin Hale', snapshot })
}

/** A draft with two rooms and three photos. The curtains are unrated. `notes` is by element. */
export async function createMoveIn(notes = {}) {
  const user = await createUser()
  const property = await user.call('POST', '/properties', {
    name: 'Flat 3B',
    address: 'Riverside Court, Bath',
  })
  const { rooms, entries } = buildTemplateContent(ROOMS, randomUUID)
  const conditions = { Walls: 'fair', Sofa: 'good', Oven: 'poor', Floor: 'good' }
  for (const entry of entries) {
    Object.assign(entry, {
      condition: conditions[entry.element] ?? null,
      note: notes[entry.element] ?? null,
    })
  }
  const [walls, sofa, , oven] = entries
  const photos = [
    await uploadPhoto(user, walls, await drawPhoto(0)),
    await uploadPhoto(user, sofa, await drawPhoto(1)),
    await uploadPhoto(user, oven, await drawPhoto(2), { rotation: 90 }),
  ]
  const checks = [
    createCheck({
      id: randomUUID(),
      kind: 'meter',
      name: 'Electricity',
      reading: '18422',
      unit: 'kWh',
    }),
    createCheck({ id: randomUUID(), kind: 'key', name: 'Front door', issued_count: 3 }),
  ]
  return postDraft(user, property, { rooms, entries, checks, photos })
}

/** A draft that compares with a final move-in: a torn sofa, electricity used and a key lost. */
export async function createMoveOut() {
  const moveIn = await createMoveIn()
  await finaliseByApi(moveIn)
  const { rooms, entries, checks } = buildComparisonContent(moveIn, randomUUID)
  entries.forEach((entry, index) => (entry.condition = moveIn.entries[index].condition))
  const sofa = Object.assign(entries[1], {
    condition: 'damaged',
    note: 'Tear of about 8 cm on the left seat cushion.',
    liability: 'tenant',
    cost: '120.00',
  })
  Object.assign(checks[0], { reading: '20510' })
  Object.assign(checks[1], { returned_count: 2, liability: 'tenant', cost: '15.00' })
  const photo = await uploadPhoto(moveIn.user, sofa, await drawPhoto(3), {
    captured_at: '2027-01-11T10:15:00+00:00',
    ring: { x: 0.3, y: 0.65, radius: 0.12 },
  })
  return postDraft(moveIn.user, moveIn.property, {
    template: 'move_out',
    title: 'Move-out report',
    date: '2027-01-11',
    baseline_id: moveIn.id,
    rooms,
    entries,
    checks,
    photos: [photo],
  })
}

export async function drawSignature({ page }) {
  const pad = page.getByRole('img', { name: 'Signature pad' })
  await pad.hover()
  const { x, y, width, height } = await pad.boundingBox()
  for (let step = 0; step <= 24; step++) {
    const angle = step * 0.9
    await page.mouse.move(
      x + width * (0.15 + step * 0.028 + 0.04 * Math.cos(angle)),
      y + height * (0.5 + (0.3 - step * 0.008) * Math.sin(angle)),
    )
    if (step === 0) await page.mouse.down()
  }
  await page.mouse.up()
}

export async function signReport(phone, controlName = 'Sign the report') {
  await phone.tap(controlName)
  await drawSignature(phone)
  await phone.tap('Save signature')
}

/** From the signed review screen, until the PDF has been made. */
export async function confirmFinalise(phone) {
  await phone.tap('Finalise report')
  await phone.tap('Finalise')
  await phone.getControl('View PDF').waitFor({ timeout: 120_000 })
  await phone.getText(/The PDF isn’t made yet/).waitFor({ state: 'hidden', timeout: 120_000 })
}

export async function sharePdf(phone, controlName = 'Share') {
  await phone.tap(controlName)
  return phone.readShareSheet()
}
