import { buildDraft } from '@test/builders/drafts'
import { buildFinalReport } from '@test/builders/reports'
import { createEntry } from '@domain/inspections/rows'
import { toBaseline } from '@domain/inspections/snapshot'
import { listPhotos } from '@/features/pdf/photos'
import { createId } from '@/lib/ids'
import { buildReport } from '../report'
import { buildChangesDocument, buildReportDocument } from './reportDocument'

const listKeys = (photos) => photos.map(({ storage_key }) => storage_key).sort()
const listPrintedKeys = ({ blocks }) =>
  [...new Set(listPhotos(blocks.join('')).map(({ storageKey }) => storageKey))].sort()

/** The walls are damaged, with 3 earlier photos, 10 new ones and 1 in a continuation. */
function buildComparison() {
  const moveIn = buildDraft()
  moveIn.entries[0].condition = 'good'
  const earlierPhotos = moveIn.addPhotos(moveIn.entries[0], 3)
  const moveOut = buildDraft()
  const [walls, floor] = moveOut.entries
  Object.assign(walls, { condition: 'damaged', baseline_id: moveIn.entries[0].id })
  const continuation = createEntry({
    id: createId(),
    room_id: walls.room_id,
    element: 'Walls',
    continues_id: walls.id,
  })
  moveOut.entries.push(continuation)
  const changePhotos = [
    ...earlierPhotos,
    ...moveOut.addPhotos(walls, 10),
    ...moveOut.addPhotos(continuation, 1),
  ]
  const otherPhotos = [...moveOut.addPhotos(floor, 2), ...moveOut.addPhotos(moveOut.rooms[1], 1)]
  const baseline = toBaseline(buildFinalReport(moveIn).signedText)
  const { snapshot, inspection } = buildFinalReport(moveOut, { baseline })
  return { report: buildReport(snapshot, inspection.content_hash), changePhotos, otherPhotos }
}

test('prints every photo of a comparison, and the earlier photos of its changes', () => {
  const { report, changePhotos, otherPhotos } = buildComparison()
  expect(listPrintedKeys(buildReportDocument(report))).toEqual(
    listKeys([...changePhotos, ...otherPhotos]),
  )
})

test('prints only the photos of changes in the changes-only PDF', () => {
  const { report, changePhotos } = buildComparison()
  expect(listPrintedKeys(buildChangesDocument(report))).toEqual(listKeys(changePhotos))
})

test('captions a photo with the clock time where it was taken', () => {
  const draft = buildDraft()
  draft.addPhotos(draft.entries[0], 1)
  draft.records.inspection_photos[0].captured_at = '2026-01-06T23:50:00-08:00'
  const { blocks } = buildReportDocument(buildReport(buildFinalReport(draft).snapshot, null))
  expect(blocks.join('')).toMatch(/(6 Jan|Jan 6,) 2026, 23:50/)
})

test('escapes every text that a user typed', () => {
  const text = '<script>x</script>'
  const draft = buildDraft({
    title: text,
    inspector_name: text,
    rooms: [{ name: text, elements: [text] }],
  })
  Object.assign(draft.property, { name: text, address: text })
  Object.assign(draft.entries[0], { note: text, condition: 'poor' })
  draft.addPhotos(draft.entries[0], 1)
  draft.records.inspection_photos[0].caption = text
  const { blocks } = buildReportDocument(buildReport(buildFinalReport(draft).snapshot, null))
  expect(blocks.join('')).not.toContain('<script>')
})
