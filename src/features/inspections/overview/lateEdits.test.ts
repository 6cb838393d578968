import { buildDraft } from '@test/builders/drafts'
import { buildOutline } from '@domain/inspections/outline'
import { pickContent } from '@domain/inspections/rows'
import { listLateEdits } from './lateEdits'

function listEditsAfter(editDraft) {
  const fixture = buildDraft()
  const { rooms, entries, records } = fixture
  const content = { rooms, entries, checks: [], photos: records.inspection_photos }
  const signedContent = pickContent(content)
  editDraft(fixture)
  return listLateEdits(buildOutline({ ...content, baseline: null }), signedContent)
}

test('lists nothing for a draft that equals the signed report', () => {
  expect(listEditsAfter(() => undefined)).toEqual([])
})

test('lists an entry whose only edit is a photo', () => {
  const edits = listEditsAfter(({ entries, addPhotos }) => addPhotos(entries[2], 1))
  expect(edits).toMatchObject([{ name: '1.3 Sofa', kind: 'edited' }])
})

test('lists a deleted entry and not those that it renumbers', () => {
  expect(listEditsAfter(({ entries }) => entries.shift())).toMatchObject([
    { name: '1.1 Walls', kind: 'deleted' },
  ])
})
