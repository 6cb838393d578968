import { expect, test } from 'vitest'
import {
  buildEntryChange,
  buildPhotoChange,
  buildUpsert,
  createOwnedDraft,
  findEntry,
  getReport,
  sendChanges,
} from '../support/inspections'
import { setUpTestServer } from '../support/testServer'

const server = setUpTestServer()

test('applies a batch whose title has a NUL character', async () => {
  const { owner, id } = await createOwnedDraft(server)
  await sendChanges(owner, id, [buildUpsert('inspections', id, { title: 'a\0b' })])
  expect((await getReport(owner, id)).title).toBe('a\uFFFDb')
})

test("applies a change whose write_id is also the request's Idempotency-Key", async () => {
  const { owner, id, sofa } = await createOwnedDraft(server)
  const change = buildEntryChange(sofa, { note: 'Torn' })
  const headers = { 'idempotency-key': change.write_id }
  await owner.post(`/inspections/${id}/changes`, { changes: [change] }, headers)
  expect(findEntry(await getReport(owner, id), sofa).note).toBe('Torn')
})

test.each([
  ['2026-02-28T12:00:00', null],
  ['2026-02-30T12:00:00', 'validation_failed'],
])('answers a photo captured at %s with the error %s', async (captured_at, expectedCode) => {
  const { owner, id, sofa } = await createOwnedDraft(server)
  const change = await buildPhotoChange(owner, sofa, { captured_at })
  expect(await sendChanges(owner, id, [change])).toEqual([expectedCode])
})
