import { optionalCountText, optionalReadingText } from './inputSchemas'

test.each([
  ['00421', '00421'],
  ['18 240.5', '18240.5'],
  ['421.', '421'],
  ['', null],
])('reads the meter reading %j as %j', (text, expected) => {
  expect(optionalReadingText.parse(text)).toBe(expected)
})

test.each(['12a', '-4', '1.2345', '1,234', '1234567890123'])(
  'refuses the meter reading %j',
  (text) => {
    expect(optionalReadingText.safeParse(text).success).toBe(false)
  },
)

test('reads a quantity of 0 as 0 and not as unset', () => {
  expect(optionalCountText.parse('0')).toBe(0)
})

test.each(['1.5', '-1', '10000'])('refuses the quantity %j', (text) => {
  expect(optionalCountText.safeParse(text).success).toBe(false)
})
