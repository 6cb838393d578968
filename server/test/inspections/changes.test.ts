import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { expect, test, vi } from 'vitest'
import { buildOutline } from '@domain/inspections/outline'
import { createMember, createUser } from '../support/clients'
import {
  buildDelete,
  buildEntryChange,
  buildPhotoChange,
  buildUpsert,
  createOwnedDraft,
  findEntry,
  getPastTime,
  getReport,
  PDF_BYTES,
  sendChanges,
} from '../support/inspections'
import { setUpTestServer } from '../support/testServer'

const server = setUpTestServer()

async function createSharedDraft() {
  const draft = await createOwnedDraft(server)
  return { ...draft, editor: await createMember(server, draft.property.id, 'editor') }
}

function buildPhotoChanges(client, parent, photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => buildPhotoChange(client, parent)))
}

function buildNewEntries(room, entryCount) {
  return Array.from({ length: entryCount }, () =>
    buildUpsert('inspection_entries', randomUUID(), { room_id: room.id, element: 'Shelf' }),
  )
}

test('changes only the fields that an upsert names', async () => {
  const { owner, id, sofa } = await createOwnedDraft(server)
  await sendChanges(owner, id, [buildEntryChange(sofa, { note: 'Torn', cost: '120' })])
  await sendChanges(owner, id, [buildEntryChange(sofa, { condition: 'damaged' })])
  expect(findEntry(await getReport(owner, id), sofa)).toMatchObject({
    note: 'Torn',
    cost: '120.00',
    condition: 'damaged',
  })
})

test('edits the details', async () => {
  const { owner, id } = await createOwnedDraft(server)
  const attendees = [{ name: 'Sam Okafor', role: 'tenant' }]
  await sendChanges(owner, id, [buildUpsert('inspections', id, { attendees })])
  expect(await getReport(owner, id)).toMatchObject({ title: 'Move-in report', attendees })
})

test("keeps a meter reading's leading zeros", async () => {
  const { owner, id } = await createOwnedDraft(server)
  const meter = { kind: 'meter', name: 'Gas', reading: '00421.50' }
  await sendChanges(owner, id, [buildUpsert('inspection_checks', randomUUID(), meter)])
  expect((await getReport(owner, id)).checks).toMatchObject([meter])
})

test('applies the valid changes around an invalid one', async () => {
  const { owner, id, door, walls, sofa } = await createOwnedDraft(server)
  const errorCodes = await sendChanges(owner, id, [
    buildEntryChange(door, { condition: 'good' }),
    buildEntryChange(walls, { condition: 'superb' }),
    { write_id: randomUUID(), table: 'users', storage_key: 7 },
    buildEntryChange(sofa, { condition: 'fair' }),
  ])
  expect(errorCodes).toEqual([null, 'validation_failed', 'validation_failed', null])
  expect(findEntry(await getReport(owner, id), sofa).condition).toBe('fair')
})

test('rejects a batch whose change has no write_id', async () => {
  const { owner, id } = await createOwnedDraft(server)
  expect((await owner.post(`/inspections/${id}/changes`, { changes: [{}] })).status).toBe(400)
})

test('stores a note that has a NUL and a lone surrogate', async () => {
  const { owner, id, sofa } = await createOwnedDraft(server)
  await sendChanges(owner, id, [buildEntryChange(sofa, { note: 'a\0b\ud83d 🛋' })])
  expect(findEntry(await getReport(owner, id), sofa).note).toBe('a\uFFFDb\uFFFD 🛋')
})

test('rejects changes from a viewer', async () => {
  const { property, id } = await createOwnedDraft(server)
  const viewer = await createMember(server, property.id, 'viewer')
  expect((await viewer.post(`/inspections/${id}/changes`, { changes: [] })).status).toBe(403)
})

test('refuses the older of two edits of one entry', async () => {
  const { owner, editor, id, sofa } = await createSharedDraft()
  await sendChanges(owner, id, [buildEntryChange(sofa, { note: 'A', updated_at: getPastTime(5) })])
  const olderChange = buildEntryChange(sofa, { note: 'B', updated_at: getPastTime(10) })
  expect(await sendChanges(editor, id, [olderChange])).toEqual(['stale_write'])
})

test('does not let a late retry undo a newer edit', async () => {
  const { owner, id, sofa } = await createOwnedDraft(server)
  const firstChange = buildEntryChange(sofa, { note: 'First' })
  await sendChanges(owner, id, [firstChange])
  await sendChanges(owner, id, [buildEntryChange(sofa, { note: 'Second' })])
  expect(await sendChanges(owner, id, [firstChange])).toEqual([null])
  expect(findEntry(await getReport(owner, id), sofa).note).toBe('Second')
})

test('refuses an edit of a deleted entry', async () => {
  const { owner, editor, id, sofa } = await createSharedDraft()
  await sendChanges(owner, id, [buildDelete('inspection_entries', sofa.id)])
  const change = buildEntryChange(sofa, { note: 'Torn' })
  expect(await sendChanges(editor, id, [change])).toEqual(['not_found'])
})

test("does not edit another report's entry", async () => {
  const { sofa } = await createOwnedDraft(server)
  const { owner, id } = await createOwnedDraft(server)
  const change = buildEntryChange(sofa, { note: 'Torn' })
  expect(await sendChanges(owner, id, [change])).toEqual(['not_found'])
})

test('deletes a room with its entries and named photos', async () => {
  const { owner, id, rooms, sofa } = await createOwnedDraft(server)
  const photo = await buildPhotoChange(owner, sofa)
  const deletion = buildDelete('inspection_rooms', rooms[1].id, { photo_ids: [photo.id] })
  await sendChanges(owner, id, [photo])
  await sendChanges(owner, id, [deletion])
  expect(await getReport(owner, id)).toMatchObject({
    rooms: [{ name: 'Hall' }],
    entries: [{ element: 'Door' }],
    photos: [],
  })
})

test('refuses to delete a room whose entry has a newer edit', async () => {
  const { owner, editor, id, rooms, sofa } = await createSharedDraft()
  await sendChanges(editor, id, [buildEntryChange(sofa, { note: 'Torn' })])
  const deletion = buildDelete('inspection_rooms', rooms[1].id, { updated_at: getPastTime(5) })
  expect(await sendChanges(owner, id, [deletion])).toEqual(['stale_write'])
})

test.each(['before', 'after'])(
  "recovers a colleague's photo that arrives %s its entry's delete",
  async (order) => {
    const { owner, editor, id, sofa } = await createSharedDraft()
    const photo = await buildPhotoChange(editor, sofa)
    if (order === 'before') await sendChanges(editor, id, [photo])
    await sendChanges(owner, id, [buildDelete('inspection_entries', sofa.id)])
    if (order === 'after') await sendChanges(editor, id, [photo])
    expect(buildOutline(await getReport(owner, id)).rooms.at(-1)).toMatchObject({
      room: { name: 'Recovered' },
      photos: [{ id: photo.id }],
    })
  },
)

test("moves two editors' photos beyond 10 to a continuation entry", async () => {
  const { owner, editor, id, walls } = await createSharedDraft()
  const ownerPhotos = await buildPhotoChanges(owner, walls, 7)
  const editorPhotos = await buildPhotoChanges(editor, walls, 6)
  await Promise.all([sendChanges(owner, id, ownerPhotos), sendChanges(editor, id, editorPhotos)])
  const { entries } = buildOutline(await getReport(owner, id)).rooms[1]
  expect(entries.map(({ entry, photos }) => [entry.element, photos.length])).toEqual([
    ['Walls', 10],
    ['Walls', 3],
    ['Sofa', 0],
  ])
})

test('moves and marks a photo but keeps its evidence', async () => {
  const { owner, id, door, sofa } = await createOwnedDraft(server)
  const photo = await buildPhotoChange(owner, sofa)
  const edits = { parent_id: door.id, rotation: 90, ring: { x: 0.5, y: 0.25, radius: 0.1 } }
  const forgery = { captured_at: '2020-01-01T00:00:00Z', source: 'library' }
  await sendChanges(owner, id, [
    photo,
    buildUpsert('inspection_photos', photo.id, { ...edits, ...forgery }),
  ])
  expect((await getReport(owner, id)).photos).toMatchObject([
    { ...edits, captured_at: photo.captured_at, source: 'camera' },
  ])
})

test('refuses a photo whose file has another SHA-256', async () => {
  const { owner, id, sofa } = await createOwnedDraft(server)
  const photo = await buildPhotoChange(owner, sofa, { sha256: '0'.repeat(64) })
  expect(await sendChanges(owner, id, [photo])).toEqual(['photo_mismatch'])
})

test("refuses a stranger's file as a photo", async () => {
  const { owner, id, sofa } = await createOwnedDraft(server)
  const photo = await buildPhotoChange(await createUser(server), sofa)
  expect(await sendChanges(owner, id, [photo])).toEqual(['invalid_reference'])
})

test('refuses a PDF as a photo', async () => {
  const { owner, id, sofa } = await createOwnedDraft(server)
  const photo = await buildPhotoChange(owner, sofa, (await owner.upload(PDF_BYTES)).body)
  expect(await sendChanges(owner, id, [photo])).toEqual(['unsupported_file_type'])
})

test('keeps an edit whose linked item is not in the property, without the link', async () => {
  const { owner, id, sofa } = await createOwnedDraft(server)
  await sendChanges(owner, id, [buildEntryChange(sofa, { item_id: randomUUID(), note: 'Torn' })])
  expect(findEntry(await getReport(owner, id), sofa)).toMatchObject({ item_id: null, note: 'Torn' })
})

test('refuses only the entries beyond 1,000', async () => {
  const { owner, id, rooms } = await createOwnedDraft(server)
  const errorCodes = await sendChanges(owner, id, buildNewEntries(rooms[0], 998))
  expect(errorCodes).toEqual([...Array(997).fill(null), 'report_too_large'])
})

test('runs as many statements for 300 changes as for 1', async () => {
  const { owner, id, rooms } = await createOwnedDraft(server)
  async function countStatements(changeCount) {
    const query = vi.spyOn(pg.Client.prototype, 'query')
    await sendChanges(owner, id, buildNewEntries(rooms[0], changeCount))
    const statementCount = query.mock.calls.length
    query.mockRestore()
    return statementCount
  }
  expect(await countStatements(300)).toBe(await countStatements(1))
})
