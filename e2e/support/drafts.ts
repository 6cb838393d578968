import { randomUUID } from 'node:crypto'
import { expect } from '@playwright/test'
import { buildTemplateContent } from '@domain/inspections/drafts'
import { createUser } from './backend'
import { finaliseByApi, postDraft, uploadPhoto } from './reports'

export const ROOMS = [
  { name: 'Living room', elements: ['Walls', 'Floor', 'Sofa'] },
  { name: 'Kitchen', elements: ['Oven', 'Worktops'] },
]

export async function createOwnedProperty(fields = {}) {
  const owner = await createUser()
  const property = await owner.call('POST', '/properties', {
    name: 'Flat 3B',
    type: 'flat',
    address: 'Riverside Court, Bath',
    ...fields,
  })
  return { owner, property, startPath: `/inspections/new?propertyId=${property.id}` }
}

/** A move-in draft on the server. `editEntry` gives an entry's fields; `photos` are on the Sofa. */
export async function createServerDraft({
  rooms = ROOMS,
  checks = [],
  photos = [],
  editEntry = (entry) => entry,
} = {}) {
  const { owner, property, startPath } = await createOwnedProperty()
  const content = buildTemplateContent(rooms, randomUUID)
  const sofa = content.entries.find(({ element }) => element === 'Sofa')
  const draft = await postDraft(owner, property, {
    attendees: [],
    rooms: content.rooms,
    entries: content.entries.map((entry) => ({ ...entry, ...editEntry(entry) })),
    checks: checks.map((check, position) => ({ id: randomUUID(), position, ...check })),
    photos: await Promise.all(
      photos.map((bytes, position) => uploadPhoto(owner, sofa, bytes, { position })),
    ),
  })
  const { id } = draft
  const getReport = () => owner.call('GET', draft.path)
  return {
    owner,
    property,
    id,
    startPath,
    path: `/inspections/${id}`,
    roomPath: `/inspections/${id}/rooms/${content.rooms[0].id}`,
    tabPath: `/properties/${property.id}?tab=inspections`,
    getReport,
    getEntry: async (name) => (await getReport()).entries.find(({ element }) => element === name),
    finalise: () => finaliseByApi(draft),
  }
}

export function getRating(phone, element, condition) {
  return phone.page
    .getByRole('radiogroup', { name: `Condition of ${element}`, exact: true })
    .getByRole('radio', { name: condition })
}

/** Takes `count` photos without leaving the camera. */
export async function takePhotos(phone, name, count) {
  await phone.tap(`Take photos of ${name}`)
  for (let index = 1; index <= count; index++) {
    await phone.tap('Take photo')
    await expect(phone.page.getByLabel(new RegExp(`^${index} of \\d+$`))).toBeVisible()
  }
  await phone.tap('Done')
}

export function getThumbnails(phone, name) {
  return phone.getControl(new RegExp(`^Photo \\d+ of ${name}$`))
}

/** The server's version of the report on screen. It has no rows until the server has it. */
export function fetchOpenReport(phone, user) {
  const id = new URL(phone.page.url()).pathname.split('/')[2]
  return user
    .call('GET', `/inspections/${id}`)
    .catch(() => ({ rooms: [], entries: [], photos: [] }))
}
