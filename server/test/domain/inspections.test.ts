import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  computeMeterUsage,
  countUnreturnedKeys,
  listEntryChanges,
} from '@domain/inspections/comparison'
import {
  buildComparisonContent,
  buildCorrectionContent,
  buildTemplateContent,
  toTemplateRooms,
} from '@domain/inspections/drafts'
import { buildOutline } from '@domain/inspections/outline'
import { computePhotoGeometry } from '@domain/inspections/photoGeometry'
import { repairContent } from '@domain/inspections/repair'
import {
  createCheck,
  createEntry,
  createPhoto,
  groupRows,
  listRows,
} from '@domain/inspections/rows'
import { summariseReport } from '@domain/inspections/summary'

const ROOMS = [
  { name: 'Hall', elements: ['Door'] },
  { name: 'Living room', elements: ['Walls', 'Sofa'] },
]

function buildPhotos(parentId, photoCount) {
  return Array.from({ length: photoCount }, (_, position) =>
    createPhoto({ id: randomUUID(), parent_id: parentId, position }),
  )
}

/** The sofa has 12 photos, so 2 are in a continuation entry. */
function buildContent() {
  const content = buildTemplateContent(ROOMS, randomUUID)
  for (const entry of content.entries) entry.condition = 'good'
  return repairContent({ ...content, photos: buildPhotos(content.entries[2].id, 12) }, randomUUID)
}

function buildComparison() {
  const baseline = buildContent()
  return { ...buildComparisonContent(baseline, randomUUID), baseline }
}

test('numbers entries by room and position', () => {
  const content = buildTemplateContent(ROOMS, randomUUID)
  content.entries[2].position = -0.5
  const { entries } = buildOutline({ ...content, baseline: null })
  expect(entries.map(({ number, entry }) => `${number} ${entry.element}`)).toEqual([
    '1.1 Door',
    '2.1 Sofa',
    '2.2 Walls',
  ])
})

test('counts a continuation as photos and not as an entry', () => {
  const summary = summariseReport(buildOutline({ ...buildContent(), baseline: null }))
  expect(summary).toMatchObject({ entryCount: 3, checkedCount: 3, photoCount: 12 })
})

test('makes a template of the rooms and elements', () => {
  expect(toTemplateRooms(buildContent())).toEqual(ROOMS)
})

test('gives a correction the same outline under new ids', () => {
  const content = buildContent()
  const correction = buildCorrectionContent(content, randomUUID)
  const allIds = [...listRows(content), ...listRows(correction)].map(({ id }) => id)
  const { entries } = buildOutline({ ...correction, baseline: null })
  expect(new Set(allIds).size).toBe(allIds.length)
  expect(entries.map(({ photos }) => photos.length)).toEqual([0, 0, 10, 2])
})

test('starts a comparison unrated and without changes', () => {
  const summary = summariseReport(buildOutline(buildComparison()))
  expect(summary).toMatchObject({ entryCount: 3, checkedCount: 0, changeCount: 0, photoCount: 0 })
})

test('matches a renamed entry to all of its earlier photos', () => {
  const comparison = buildComparison()
  comparison.entries.find((entry) => entry.element === 'Sofa').element = 'Settee'
  const { before, beforePhotos } = buildOutline(comparison).entries[2]
  expect([before.element, beforePhotos.length]).toEqual(['Sofa', 12])
})

test('lists an earlier entry that the comparison dropped', () => {
  const comparison = buildComparison()
  comparison.entries = comparison.entries.filter((entry) => entry.element !== 'Door')
  expect(buildOutline(comparison).omittedEntries).toMatchObject([
    { entry: { element: 'Door' }, roomName: 'Hall' },
  ])
})

test.each([
  [{ condition: 'good' }, { condition: 'good', note: 'New note' }, []],
  [{ condition: 'good' }, {}, []],
  [{ condition: 'good' }, { condition: 'poor' }, ['condition']],
  [{}, { condition: 'good' }, []],
  [{}, { condition: 'damaged' }, ['condition']],
  [{ condition: 'good' }, { is_missing: true }, ['missing']],
  [{ is_missing: true }, {}, []],
  [{}, { cleanliness: 'needs_cleaning' }, ['cleanliness']],
  [{ quantity: 4 }, { quantity: 3 }, ['quantity']],
  [{}, { liability: 'tenant' }, ['charge']],
  [null, { condition: 'good' }, ['added']],
])('from %j to %j changes %j', (before, after, expected) => {
  expect(listEntryChanges(createEntry(after), before && createEntry(before))).toEqual(expected)
})

test.each([
  [{ reading: '00100.1' }, { reading: '00100.3' }, '0.2'],
  [{ reading: '900' }, { reading: '12' }, null],
  [{ reading: '1', serial: 'A' }, { reading: '12', serial: 'B' }, null],
  [{}, { reading: '12' }, null],
])('meter usage from %j to %j is %j', (before, after, expected) => {
  expect(computeMeterUsage(createCheck(after), createCheck(before))).toBe(expected)
})

test.each([
  [null, 0],
  [3, 1],
  [5, 0],
])('with %j of 4 keys returned, %j are unreturned', (returned_count, expected) => {
  expect(countUnreturnedKeys(createCheck({ issued_count: 4, returned_count }), null)).toBe(expected)
})

test('totals costs by liability over entries and keys', () => {
  const comparison = buildComparison()
  Object.assign(comparison.entries[0], { liability: 'tenant', cost: '0.10' })
  Object.assign(comparison.entries[1], { cost: '5.00' })
  comparison.checks = [createCheck({ id: 'key', kind: 'key', liability: 'tenant', cost: '0.2' })]
  expect(summariseReport(buildOutline(comparison)).costs).toEqual({
    tenant: '0.30',
    landlord: '0.00',
    wear_and_tear: '0.00',
    unassigned: '5.00',
    total: '5.30',
  })
})

test.each([
  [0, { width: 400, height: 200, circle: { cx: 100, cy: 20, r: 20 } }],
  [90, { width: 200, height: 400, circle: { cx: 180, cy: 100, r: 20 } }],
  [180, { width: 400, height: 200, circle: { cx: 300, cy: 180, r: 20 } }],
  [270, { width: 200, height: 400, circle: { cx: 20, cy: 300, r: 20 } }],
])('turns the ring with a photo rotated by %i degrees', (rotation, expected) => {
  const ring = { x: 0.25, y: 0.1, radius: 0.1 }
  expect(computePhotoGeometry({ width: 400, height: 200, rotation, ring })).toMatchObject(expected)
})

test('repair keeps every photo and leaves at most 10 on an entry', () => {
  const photoCounts = fc.array(fc.nat(35), { minLength: 4, maxLength: 4 })
  const property = fc.property(photoCounts, (counts) => {
    const content = buildContent()
    const photos = content.entries.flatMap((entry, index) => buildPhotos(entry.id, counts[index]))
    const repaired = repairContent({ ...content, photos }, randomUUID)
    const groupSizes = [...groupRows(repaired.photos, 'parent_id').values()].map((g) => g.length)
    expect(Math.max(...groupSizes)).toBeLessThanOrEqual(10)
    expect(summariseReport(buildOutline({ ...repaired, baseline: null })).photoCount).toBe(
      photos.length,
    )
  })
  fc.assert(property, { seed: 1, numRuns: 50 })
})
