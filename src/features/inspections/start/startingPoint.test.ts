import { findOpenMoveIn, listCurrentReports } from './startingPoint'

test('suggests the move-in behind a later routine visit', () => {
  const moveIn = { template: 'move_in' }
  expect(findOpenMoveIn([{ template: 'routine' }, moveIn])).toBe(moveIn)
})

test('suggests no move-in of a tenancy that has ended', () => {
  expect(findOpenMoveIn([{ template: 'move_out' }, { template: 'move_in' }])).toBeUndefined()
})

test('offers a correction in place of the report that it supersedes', () => {
  const correction = { id: 'correction', supersedes_id: 'original' }
  expect(listCurrentReports([correction, { id: 'original', supersedes_id: null }])).toEqual([
    correction,
  ])
})
