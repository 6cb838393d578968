import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildOutline } from '@domain/inspections/outline'
import { summariseReport } from '@domain/inspections/summary'
import { createMember } from '../support/clients'
import {
  buildDelete,
  buildPhotoChange,
  createDraft,
  createOwnedDraft,
  finaliseDraft,
  getReport,
  listCorrections,
  sendChanges,
} from '../support/inspections'
import { setUpTestServer } from '../support/testServer'

const server = setUpTestServer()

const stepArbitrary = fc.record({
  action: fc.constantFrom('photos', 'photos', 'delete_entry', 'delete_room', 'finalise'),
  entryName: fc.constantFrom('door', 'walls', 'sofa'),
  photoCount: fc.integer({ min: 1, max: 10 }),
})

async function getLatestReport(client, inspection) {
  const [correction] = await listCorrections(client, inspection)
  return correction ? getLatestReport(client, correction) : getReport(client, inspection.id)
}

test("keeps every photo of an offline editor, in any order of a colleague's deletes and finalises", async () => {
  const { owner, property, door } = await createOwnedDraft(server)
  const editor = await createMember(server, property.id, 'editor')
  const photo = await buildPhotoChange(editor, door)

  async function runStep(draft, { action, entryName, photoCount }) {
    const entry = draft[entryName]
    if (action === 'finalise') {
      await finaliseDraft(owner, (await getLatestReport(owner, draft.inspection)).id)
    } else if (action === 'delete_entry') {
      await sendChanges(owner, draft.id, [buildDelete('inspection_entries', entry.id)])
    } else if (action === 'delete_room') {
      await sendChanges(owner, draft.id, [buildDelete('inspection_rooms', entry.room_id)])
    } else {
      const changes = Array.from({ length: photoCount }, () => ({
        ...photo,
        write_id: randomUUID(),
        id: randomUUID(),
        parent_id: entry.id,
      }))
      await sendChanges(editor, draft.id, changes)
    }
  }

  const invariant = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async (steps) => {
    const draft = await createDraft(owner, property.id)
    for (const step of steps) await runStep(draft, step)
    const outline = buildOutline(await getLatestReport(owner, draft.inspection))
    const expectedCount = steps
      .filter(({ action }) => action === 'photos')
      .reduce((total, { photoCount }) => total + photoCount, 0)
    expect(summariseReport(outline).photoCount).toBe(expectedCount)
  })
  await fc.assert(invariant, { seed: 1, numRuns: 15 })
})
