import { assignField } from './rules'

test('a field leaves the column that had it', () => {
  expect(assignField(['name', 'seller'], 1, 'name')).toEqual([null, 'name'])
})

test('several columns can be notes', () => {
  expect(assignField(['notes', null], 1, 'notes')).toEqual(['notes', 'notes'])
})
