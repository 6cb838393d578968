import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { buildTemplateContent } from '@domain/inspections/drafts'
import { createMember, createUser, pullAll, selectRecords } from '../support/clients'
import {
  buildPhotoChange,
  createOwnedDraft,
  finaliseDraft,
  getReport,
  sendChanges,
} from '../support/inspections'
import { setUpTestServer } from '../support/testServer'

const server = setUpTestServer()

function postInspection(client, property, fields) {
  const body = { template: 'blank', title: 'Visit', ...fields }
  return client.post(`/properties/${property.id}/inspections`, body)
}

function buildRoom(entryCount) {
  const elements = Array.from({ length: entryCount }, (_, index) => `Element ${index}`)
  return buildTemplateContent([{ name: 'Hall', elements }], randomUUID)
}

test('fills the details of a draft from its author', async () => {
  const { inspection } = await createOwnedDraft(server)
  expect(inspection).toMatchObject({
    status: 'draft',
    date: '2026-06-15',
    inspector_name: 'Robin Hale',
    currency: 'GBP',
  })
})

test('rates no entry by default', async () => {
  const { owner, id } = await createOwnedDraft(server)
  const { entries } = await getReport(owner, id)
  expect(entries.map((entry) => entry.condition)).toEqual([null, null, null])
})

test('returns the existing draft for a repeated create', async () => {
  const { owner, property, id } = await createOwnedDraft(server)
  const { body } = await postInspection(owner, property, { id })
  expect(body.title).toBe('Move-in report')
})

test('delivers a draft and its photo to another member', async () => {
  const { owner, property, id, sofa } = await createOwnedDraft(server)
  const photo = await buildPhotoChange(owner, sofa)
  await sendChanges(owner, id, [photo])
  const viewer = await createMember(server, property.id, 'viewer')
  const pull = await pullAll(viewer)
  expect(selectRecords(pull, 'inspection_entries')).toHaveLength(3)
  expect(selectRecords(pull, 'inspection_photos')).toMatchObject([
    { captured_at: '2026-06-15T12:30:00+01:00', author_name: 'Robin Hale' },
  ])
  expect((await viewer.get(`/files/${photo.storage_key}`)).status).toBe(200)
})

test('rejects a create from a viewer', async () => {
  const { property } = await createOwnedDraft(server)
  const viewer = await createMember(server, property.id, 'viewer')
  expect((await postInspection(viewer, property)).status).toBe(403)
})

test('hides a report from a non-member', async () => {
  const { id } = await createOwnedDraft(server)
  const stranger = await createUser(server)
  expect((await stranger.get(`/inspections/${id}`)).status).toBe(404)
})

test("does not reach a report through the caller's own property", async () => {
  const { id } = await createOwnedDraft(server)
  const { owner, property } = await createOwnedDraft(server)
  expect((await owner.delete(`/properties/${property.id}/inspections/${id}`)).status).toBe(404)
})

test.each(['baseline_id', 'supersedes_id'])('rejects a %s of another property', async (field) => {
  const { id } = await createOwnedDraft(server)
  const { owner, property } = await createOwnedDraft(server)
  const { body } = await postInspection(owner, property, { [field]: id })
  expect(body.code).toBe('invalid_reference')
})

test("rejects a row id that another report's row has", async () => {
  const { rooms } = await createOwnedDraft(server)
  const { owner, property } = await createOwnedDraft(server)
  expect((await postInspection(owner, property, { rooms })).status).toBe(409)
})

test('rejects an entry whose room is not in the request', async () => {
  const { owner, property } = await createOwnedDraft(server)
  const { body } = await postInspection(owner, property, { entries: buildRoom(1).entries })
  expect(body.code).toBe('invalid_reference')
})

test('accepts 1,000 entries with the longest notes', async () => {
  const { owner, property } = await createOwnedDraft(server)
  const { rooms, entries } = buildRoom(1000)
  const longEntries = entries.map((entry) => ({ ...entry, note: 'x'.repeat(10_000) }))
  const { body } = await postInspection(owner, property, { rooms, entries: longEntries })
  expect((await finaliseDraft(owner, body.id)).counts.entry_count).toBe(1000)
})

test('rejects 1,001 entries', async () => {
  const { owner, property } = await createOwnedDraft(server)
  const { body } = await postInspection(owner, property, buildRoom(1001))
  expect(body.code).toBe('report_too_large')
})

test('rejects an eleventh photo in a create', async () => {
  const { owner, property } = await createOwnedDraft(server)
  const content = buildRoom(1)
  const photo = await buildPhotoChange(owner, content.entries[0])
  const photos = Array.from({ length: 11 }, () => ({ ...photo, id: randomUUID() }))
  const { body } = await postInspection(owner, property, { ...content, photos })
  expect(body.code).toBe('too_many_photos')
})

test("pulls a deleted draft's rows as deletes", async () => {
  const { owner, property, id } = await createOwnedDraft(server)
  const { cursors } = await pullAll(owner)
  await owner.delete(`/properties/${property.id}/inspections/${id}`)
  expect(selectRecords(await pullAll(owner, cursors), 'inspection_rooms')).toEqual([null, null])
})

test("removes a deleted account's name from its photos", async () => {
  const { owner, property, id, sofa } = await createOwnedDraft(server)
  const editor = await createMember(server, property.id, 'editor')
  await sendChanges(editor, id, [await buildPhotoChange(editor, sofa)])
  await server.query('delete from scopes where id = $1', [editor.user.id])
  expect((await getReport(owner, id)).photos).toMatchObject([{ author_name: null }])
})
