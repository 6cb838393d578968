import { Backoff } from './backoff'

function isDeferredAfter(elapsedMs) {
  let time = 0
  const backoff = new Backoff(() => time)
  backoff.recordFailure('write')
  time += elapsedMs
  return backoff.isDeferred('write')
}

test('defers a retry for two seconds', () => {
  expect([1999, 2000].map(isDeferredAfter)).toEqual([true, false])
})

test('does not defer a retry for a day when the clock is set back by one', () => {
  expect(isDeferredAfter(-24 * 60 * 60 * 1000)).toBe(false)
})
