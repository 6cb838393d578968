import { expect, test } from 'vitest'
import { createMember, pullAll, selectRecords } from '../support/clients'
import {
  buildDelete,
  buildEntryChange,
  buildPhotoChange,
  buildSignedSnapshot,
  buildUpsert,
  createOwnedDraft,
  finaliseDraft,
  findEntry,
  getPastTime,
  getReport,
  listCorrections,
  sendChanges,
  sendSnapshot,
  SIGNER,
} from '../support/inspections'
import { MINUTE_MS, setUpTestServer, START_TIME } from '../support/testServer'

const server = setUpTestServer()

/** The owner has rated the sofa and signed, and the snapshot has not been sent. */
async function createSignedDraft() {
  const draft = await createOwnedDraft(server)
  const { owner, property, id, sofa } = draft
  await sendChanges(owner, id, [buildEntryChange(sofa, { condition: 'good' })])
  const editor = await createMember(server, property.id, 'editor')
  return { ...draft, editor, snapshot: await buildSignedSnapshot(owner, id) }
}

test.each(['before', 'after'])(
  "keeps a colleague's edits that arrive %s the snapshot in one correction",
  async (order) => {
    const { owner, editor, inspection, id, door, sofa, snapshot } = await createSignedDraft()
    const photo = await buildPhotoChange(editor, door)
    if (order === 'after') await sendSnapshot(owner, snapshot)
    await sendChanges(editor, id, [buildEntryChange(door, { note: 'Scuffed' })])
    await sendChanges(editor, id, [photo])
    if (order === 'before') await sendSnapshot(owner, snapshot)

    const corrections = await listCorrections(owner, inspection)
    expect(corrections).toMatchObject([
      { status: 'draft', holds_late_edits: true, photos: [{ id: photo.id, parent_id: door.id }] },
    ])
    expect(findEntry(corrections[0], door).note).toBe('Scuffed')
    expect(findEntry(corrections[0], sofa).condition).toBe('good')
    expect(await getReport(owner, id)).toMatchObject(snapshot)
  },
)

test('keeps an edit that races with the finalise', async () => {
  const { owner, editor, inspection, id, door, snapshot } = await createSignedDraft()
  await Promise.all([
    sendSnapshot(owner, snapshot),
    sendChanges(editor, id, [buildEntryChange(door, { note: 'Scuffed' })]),
  ])
  const [correction] = await listCorrections(owner, inspection)
  expect(findEntry(correction, door).note).toBe('Scuffed')
})

test('keeps a late edit that is older than the signed value', async () => {
  const { owner, editor, inspection, id, sofa, snapshot } = await createSignedDraft()
  await sendSnapshot(owner, snapshot)
  const change = buildEntryChange(sofa, { condition: 'poor', updated_at: getPastTime(30) })
  await sendChanges(editor, id, [change])
  const [correction] = await listCorrections(owner, inspection)
  expect(findEntry(correction, sofa).condition).toBe('poor')
})

test('makes no correction for a late edit that equals the signed value', async () => {
  const { owner, editor, inspection, id, sofa, snapshot } = await createSignedDraft()
  await sendSnapshot(owner, snapshot)
  await sendChanges(editor, id, [buildEntryChange(sofa, { condition: 'good' })])
  expect(await listCorrections(owner, inspection)).toEqual([])
})

test("pulls the rows under the correction's id", async () => {
  const { owner, editor, inspection, id, door, snapshot } = await createSignedDraft()
  await sendChanges(editor, id, [buildEntryChange(door, { note: 'Scuffed' })])
  const { cursors } = await pullAll(editor)
  await sendSnapshot(owner, snapshot)
  const [correction] = await listCorrections(owner, inspection)
  const entries = selectRecords(await pullAll(editor, cursors), 'inspection_entries')
  expect(entries.map((entry) => entry.inspection_id)).toEqual(Array(3).fill(correction.id))
})

test('corrects the correction when an edit arrives after that is final too', async () => {
  const { owner, editor, inspection, id, door, walls, snapshot } = await createSignedDraft()
  await sendSnapshot(owner, snapshot)
  await sendChanges(editor, id, [buildEntryChange(door, { note: 'Scuffed' })])
  const [correction] = await listCorrections(owner, inspection)
  await finaliseDraft(owner, correction.id)
  await sendChanges(editor, id, [buildEntryChange(walls, { note: 'Marked' })])
  const [secondCorrection] = await listCorrections(owner, correction)
  expect(findEntry(secondCorrection, door).note).toBe('Scuffed')
  expect(findEntry(secondCorrection, walls).note).toBe('Marked')
})

test('accepts a snapshot with a photo that its author has since deleted', async () => {
  const { owner, editor, id, door } = await createSignedDraft()
  const photo = await buildPhotoChange(editor, door)
  await sendChanges(editor, id, [photo])
  const snapshot = await buildSignedSnapshot(owner, id)
  await sendChanges(editor, id, [buildDelete('inspection_photos', photo.id)])
  expect((await sendSnapshot(owner, snapshot)).body.counts.photo_count).toBe(1)
})

async function sendSecondSnapshot() {
  const draft = await createSignedDraft()
  const { owner, editor, id, door, snapshot } = draft
  const secondSnapshot = await buildSignedSnapshot(editor, id, [{ ...SIGNER, name: 'Sam Okafor' }])
  findEntry(secondSnapshot, door).note = 'Scuffed'
  await sendSnapshot(owner, snapshot)
  await sendSnapshot(editor, secondSnapshot)
  return { ...draft, secondSnapshot }
}

test('keeps the first snapshot on record when a second arrives', async () => {
  const { owner, id, snapshot } = await sendSecondSnapshot()
  expect(await getReport(owner, id)).toMatchObject(snapshot)
})

test("puts a second snapshot's differences in the correction", async () => {
  const { owner, inspection, door } = await sendSecondSnapshot()
  const [correction] = await listCorrections(owner, inspection)
  expect(findEntry(correction, door).note).toBe('Scuffed')
})

test('keeps a second snapshot and its signatures once, however often it is sent', async () => {
  const { editor, inspection, secondSnapshot } = await sendSecondSnapshot()
  await sendSnapshot(editor, secondSnapshot)
  const [correction] = await listCorrections(editor, inspection)
  const keptSnapshots = selectRecords(await pullAll(editor), 'inspection_snapshots').filter(
    (snapshot) => snapshot.inspection_id === correction.id,
  )
  expect(keptSnapshots).toMatchObject([{ content: JSON.stringify(secondSnapshot) }])
})

test('discards a correction that holds a second snapshot', async () => {
  const { owner, property, inspection } = await sendSecondSnapshot()
  const [correction] = await listCorrections(owner, inspection)
  const response = await owner.delete(`/properties/${property.id}/inspections/${correction.id}`)
  expect(response.status).toBe(204)
})

test('keeps a late edit of the details that arrives after the correction was made', async () => {
  const { owner, editor, inspection, id, door, snapshot } = await createSignedDraft()
  const change = buildUpsert('inspections', id, { title: 'Check-in', updated_at: START_TIME })
  server.clock.advance(MINUTE_MS)
  await sendSnapshot(owner, snapshot)
  await sendChanges(owner, id, [buildEntryChange(door, { note: 'Scuffed' })])
  await sendChanges(editor, id, [change])
  expect(await listCorrections(owner, inspection)).toMatchObject([{ title: 'Check-in' }])
})
