import { createEntry, sortByPosition } from '@domain/inspections/rows'
import {
  appendPhrase,
  computeMove,
  getUniqueName,
  planRestRated,
  planRestUnchanged,
  planUndo,
} from './editingRules'

function buildItem(fields = {}, beforeFields = null) {
  const entry = createEntry({ id: 'entry', room_id: 'room', element: 'Walls', ...fields })
  return { entry, before: beforeFields && createEntry({ ...entry, ...beforeFields }) }
}

function buildRows(...positions) {
  return positions.map((position, index) => ({ id: 'abc'[index], position }))
}

describe('computeMove', () => {
  test('changes only the moved row', () => {
    const rows = buildRows(0, 1, 2)
    expect(computeMove(rows, rows[2], 1)).toEqual([{ id: 'c', position: 0.5 }])
  })

  test('moves a row to the start', () => {
    const rows = buildRows(0, 1)
    expect(computeMove(rows, rows[1], 0)).toEqual([{ id: 'b', position: -1 }])
  })

  test('moves a row between two rows of equal position', () => {
    const rows = buildRows(4, 4, 5)
    expect(sortByPosition(computeMove(rows, rows[2], 1)).map(({ id }) => id)).toEqual([
      'a',
      'c',
      'b',
    ])
  })
})

test.each([
  ['Hall', ['Kitchen'], 'Hall'],
  ['Hall', ['Hall'], 'Hall 2'],
  ['Bedroom 1', ['Bedroom 1', 'Bedroom 2'], 'Bedroom 3'],
  ['Bedroom', ['Bedroom 1', 'Bedroom 2'], 'Bedroom 3'],
  ['x'.repeat(80), ['x'.repeat(80)], `${'x'.repeat(78)} 2`],
])('names %s among %j as %s', (name, usedNames, expected) => {
  expect(getUniqueName(name, usedNames)).toBe(expected)
})

test.each([
  ['', 'Stain.'],
  ['Torn ', 'Torn. Stain.'],
  ['Torn!', 'Torn! Stain.'],
  ['Torn (left)', 'Torn (left). Stain.'],
  ['破了。', '破了。 Stain.'],
])('appends a phrase to %j as a sentence', (note, expected) => {
  expect(appendPhrase(note, 'Stain')).toBe(expected)
})

test.each([
  ['rated', { condition: 'poor' }],
  ['missing', { is_missing: true }],
  ['continuation', { continues_id: 'other' }],
])('rating the rest skips a %s entry', (_, fields) => {
  expect(planRestRated([buildItem(fields)], 'good')).toEqual([])
})

describe('planRestUnchanged', () => {
  test('copies the earlier rating', () => {
    const rating = { condition: 'fair', cleanliness: 'clean', quantity: 2, is_missing: false }
    expect(planRestUnchanged([buildItem({}, rating)])).toMatchObject([{ rating }])
  })

  test('keeps a cleanliness that was already recorded', () => {
    const item = buildItem({ cleanliness: 'dirty' }, { condition: 'good', cleanliness: 'clean' })
    expect(planRestUnchanged([item])).toMatchObject([{ rating: { cleanliness: 'dirty' } }])
  })

  test('skips entries that have no earlier rating', () => {
    expect(planRestUnchanged([buildItem(), buildItem({}, {})])).toEqual([])
  })
})

describe('planUndo', () => {
  const edits = planRestRated([buildItem()], 'good')

  test('restores the previous rating', () => {
    expect(planUndo([buildItem({ condition: 'good' })], edits)).toMatchObject([
      { rating: { condition: null } },
    ])
  })

  test('leaves an entry that was rated again', () => {
    expect(planUndo([buildItem({ condition: 'poor' })], edits)).toEqual([])
  })
})
