import { createHash, randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createMember, pullAll, selectRecords, uploadPhoto } from '../support/clients'
import {
  buildDelete,
  buildEntryChange,
  buildPhotoChange,
  buildSignedSnapshot,
  createComparison,
  createOwnedDraft,
  finaliseDraft,
  getReport,
  listCorrections,
  PDF_BYTES,
  recordPdf,
  sendChanges,
  sendSnapshot,
} from '../support/inspections'
import { DAY_MS, setUpTestServer, START_TIME } from '../support/testServer'

const server = setUpTestServer()

async function createSignedDraft() {
  const draft = await createOwnedDraft(server)
  const { owner, id, sofa } = draft
  const photo = await buildPhotoChange(owner, sofa)
  await sendChanges(owner, id, [photo, buildEntryChange(sofa, { condition: 'good' })])
  return { ...draft, photo, snapshot: await buildSignedSnapshot(owner, id) }
}

async function createFinalReport() {
  const draft = await createSignedDraft()
  return { ...draft, inspection: (await sendSnapshot(draft.owner, draft.snapshot)).body }
}

function sendText(client, id, snapshot) {
  return client.post(`/inspections/${id}/finalise`, { signed_name: 'Robin Hale', snapshot })
}

test('stores the text unchanged, with its SHA-256', async () => {
  const { owner, id, snapshot } = await createSignedDraft()
  const text = JSON.stringify({ ...snapshot, title: 'Έκθεση 报告 تقرير' }, null, 3)
  const { body } = await sendText(owner, id, text)
  expect(body.content_hash).toBe(createHash('sha256').update(text).digest('hex'))
  expect(selectRecords(await pullAll(owner), 'inspection_snapshots')).toMatchObject([
    { id, content: text },
  ])
})

test('accepts the body of GET /inspections/:id as a snapshot', async () => {
  const { owner, id } = await createSignedDraft()
  const { body } = await sendText(owner, id, JSON.stringify(await getReport(owner, id)))
  expect(body).toMatchObject({ status: 'final', signed_name: 'Robin Hale' })
})

test('records the signing time and the receipt time separately', async () => {
  const { owner, snapshot } = await createSignedDraft()
  server.clock.advance(3 * DAY_MS)
  expect((await sendSnapshot(owner, snapshot)).body).toMatchObject({
    finalised_at: START_TIME,
    received_at: '2026-06-18T12:00:00.000Z',
  })
})

test('stores counts for lists', async () => {
  const { inspection } = await createFinalReport()
  expect(inspection.counts).toEqual({
    room_count: 2,
    entry_count: 3,
    photo_count: 1,
    change_count: 0,
    signer_count: 1,
  })
})

test('renders a final report from its snapshot, not from the renamed property', async () => {
  const { owner, property, id } = await createFinalReport()
  await owner.patch(`/properties/${property.id}`, { name: 'Renamed' })
  expect((await getReport(owner, id)).property.name).toBe('Alder House')
})

test('makes no correction when the snapshot has every edit, however often it is sent', async () => {
  const { owner, inspection, snapshot } = await createFinalReport()
  expect((await sendSnapshot(owner, snapshot)).status).toBe(200)
  expect(await listCorrections(owner, inspection)).toEqual([])
})

test.each([
  ['text that is not JSON', () => '{'],
  ['an unknown format version', (snapshot) => JSON.stringify({ ...snapshot, format_version: 2 })],
  ["another report's id", (snapshot) => JSON.stringify({ ...snapshot, id: snapshot.rooms[0].id })],
  ['markup in a signature', (snapshot) => JSON.stringify(snapshot).replace('M10 60', '<script>')],
  ['a lone surrogate', (snapshot) => JSON.stringify(snapshot).replace('Sofa', '\ud83d')],
])('rejects a snapshot with %s', async (_description, buildText) => {
  const { owner, id, snapshot } = await createSignedDraft()
  expect((await sendText(owner, id, buildText(snapshot))).body.code).toBe('validation_failed')
})

test("rejects a snapshot that misstates a photo's SHA-256", async () => {
  const { owner, snapshot } = await createSignedDraft()
  snapshot.photos[0].sha256 = '0'.repeat(64)
  expect((await sendSnapshot(owner, snapshot)).body.code).toBe('photo_mismatch')
})

test('accepts a snapshot whose cover photo the server no longer shares', async () => {
  const { owner, property, snapshot } = await createSignedDraft()
  const editor = await createMember(server, property.id, 'editor')
  snapshot.property.cover_key = (await uploadPhoto(owner)).storage_key
  expect((await sendSnapshot(editor, snapshot)).status).toBe(200)
  expect((await editor.get(`/files/${snapshot.property.cover_key}`)).status).toBe(404)
})

test('finalises a comparison with the earlier values', async () => {
  const { owner, id } = await createFinalReport()
  const comparison = await createComparison(owner, id)
  const sofa = (await getReport(owner, comparison.id)).entries.find((e) => e.element === 'Sofa')
  await sendChanges(owner, comparison.id, [buildEntryChange(sofa, { condition: 'damaged' })])
  expect((await finaliseDraft(owner, comparison.id)).counts.change_count).toBe(1)
})

test('rejects a comparison that alters the earlier values', async () => {
  const { owner, id } = await createFinalReport()
  const snapshot = await buildSignedSnapshot(owner, (await createComparison(owner, id)).id)
  snapshot.baseline.entries[0].condition = 'poor'
  expect((await sendSnapshot(owner, snapshot)).body.code).toBe('invalid_reference')
})

test.each(['patch', 'delete'])('refuses to %s a final report', async (method) => {
  const { owner, property, id } = await createFinalReport()
  const path = `/properties/${property.id}/inspections/${id}`
  const { body } = await (method === 'patch' ? owner.patch(path, {}) : owner.delete(path))
  expect(body.code).toBe('inspection_final')
})

test.each([
  "update inspection_snapshots set content = '{}' where id = $1",
  'delete from inspection_snapshots where id = $1',
  "update inspections set status = 'draft' where id = $1",
  'update inspections set received_at = null where id = $1',
  'update inspections set pdf_key = null where id = $1',
  'update inspections set supersedes_id = id where id = $1',
  'delete from inspections where id = $1',
])('the database refuses: %s', async (statement) => {
  const { owner, id } = await createFinalReport()
  await recordPdf(owner, id)
  await expect(server.query(statement, [id])).rejects.toThrow('is refused')
})

test('deletes final reports with their property', async () => {
  const { owner, property, id } = await createFinalReport()
  await finaliseDraft(owner, (await createComparison(owner, id)).id)
  expect((await owner.delete(`/properties/${property.id}`)).status).toBe(204)
  expect(await server.query('select from inspection_snapshots where id = $1', [id])).toEqual([])
})

test("outlives the finaliser's account", async () => {
  const { owner, property, id, snapshot } = await createSignedDraft()
  const editor = await createMember(server, property.id, 'editor')
  await sendSnapshot(editor, snapshot)
  await server.query('delete from scopes where id = $1', [editor.user.id])
  expect(await getReport(owner, id)).toMatchObject({ status: 'final', finalised_by: null })
})

test('keeps signed photos and releases deleted ones after the retention period', async () => {
  const { owner, id, door, photo } = await createSignedDraft()
  const deletedPhoto = await buildPhotoChange(owner, door)
  await sendChanges(owner, id, [deletedPhoto])
  await sendChanges(owner, id, [buildDelete('inspection_photos', deletedPhoto.id)])
  await finaliseDraft(owner, id)
  for (const job of ['release_deleted_photos', 'clean_up_files', 'clean_up_files']) {
    server.clock.advance(31 * DAY_MS)
    await server.runDailyJob(job)
  }
  expect((await owner.get(`/files/${photo.storage_key}`)).status).toBe(200)
  expect((await owner.get(`/files/${deletedPhoto.storage_key}`)).status).toBe(404)
})

test('shares the PDF on record with every member', async () => {
  const { owner, property, id } = await createFinalReport()
  const { pdf_key } = (await recordPdf(owner, id)).body
  const viewer = await createMember(server, property.id, 'viewer')
  expect((await viewer.get(`/files/${pdf_key}`)).bytes).toEqual(PDF_BYTES)
})

test('refuses a second PDF', async () => {
  const { owner, id } = await createFinalReport()
  await recordPdf(owner, id)
  expect((await recordPdf(owner, id)).body.code).toBe('inspection_final')
})

test('refuses a PDF from a member who did not finalise', async () => {
  const { property, id } = await createFinalReport()
  const editor = await createMember(server, property.id, 'editor')
  expect((await recordPdf(editor, id)).status).toBe(403)
})

test('refuses a PDF for a draft', async () => {
  const { owner, id } = await createSignedDraft()
  expect((await recordPdf(owner, id)).body.code).toBe('inspection_draft')
})

test('refuses an image as the PDF', async () => {
  const { owner, id, photo } = await createFinalReport()
  const { body } = await owner.post(`/inspections/${id}/pdf`, { storage_key: photo.storage_key })
  expect(body.code).toBe('unsupported_file_type')
})

test('does not record a PDF that was printed from another snapshot', async () => {
  const { owner, id } = await createFinalReport()
  const { storage_key } = (await owner.upload(PDF_BYTES)).body
  const request = { storage_key, content_hash: '0'.repeat(64) }
  expect((await owner.post(`/inspections/${id}/pdf`, request)).body.pdf_key).toBeNull()
})

test('records a signed report whose draft was deleted', async () => {
  const { owner, property, id, snapshot } = await createSignedDraft()
  await owner.delete(`/properties/${property.id}/inspections/${id}`)
  expect((await sendSnapshot(owner, snapshot)).body).toMatchObject({ id, status: 'final' })
})

test('does not create an inspection from the snapshot of a viewer', async () => {
  const { property, snapshot } = await createSignedDraft()
  const viewer = await createMember(server, property.id, 'viewer')
  expect((await sendSnapshot(viewer, { ...snapshot, id: randomUUID() })).status).toBe(403)
})
