import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { fromHundredths, parseAmount, toHundredths } from '@domain/money'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 }
const anyHundredths = fc.integer({ min: 0, max: 999_999_999_999 })

describe.each(['.', ','])('with the locale separator "%s"', (separator) => {
  test.each([
    ['19,99', '19.99'],
    ['$1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1 299', '1299.00'],
    ['1\u202f299,50 €', '1299.50'],
    ["CHF 1'299.50", '1299.50'],
    ['1,23,456.00', '123456.00'],
    ['1.234.567', '1234567.00'],
    ['.5', '0.50'],
    ['0', '0.00'],
  ])('reads %s as %s', (text, amount) => {
    expect(parseAmount(text, separator)).toEqual({ isValid: true, amount })
  })

  test.each([
    ['0.125', 'too_many_decimals'],
    ['1,234.567', 'too_many_decimals'],
    ['12345678901', 'too_large'],
    ['-5', 'not_a_number'],
    ['(5.00)', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['free', 'not_a_number'],
    ['', 'not_a_number'],
  ])('refuses "%s" as %s', (text, reason) => {
    expect(parseAmount(text, separator)).toEqual({ isValid: false, reason })
  })
})

test.each([
  ['1,234', '.'],
  ['1.234', ','],
])('reads %s as thousands where the decimal separator is "%s"', (text, separator) => {
  expect(parseAmount(text, separator)).toEqual({ isValid: true, amount: '1234.00' })
})

test.each([
  ['1.234', '.'],
  ['1,234', ','],
])('refuses the third decimal of %s where the decimal separator is "%s"', (text, separator) => {
  expect(parseAmount(text, separator)).toEqual({ isValid: false, reason: 'too_many_decimals' })
})

test.each([
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
  ['de-CH', '.'],
])('reads back any amount that %s formats', (locale, separator) => {
  const format = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' })
  fc.assert(
    fc.property(anyHundredths, (hundredths) => {
      const { amount } = parseAmount(format.format(hundredths / 100), separator)
      expect(amount).toBe(fromHundredths(hundredths))
    }),
    PROPERTY_OPTIONS,
  )
})

test('converts any storable amount to hundredths exactly', () => {
  fc.assert(
    fc.property(anyHundredths, (hundredths) => {
      expect(toHundredths(fromHundredths(hundredths))).toBe(hundredths)
    }),
    PROPERTY_OPTIONS,
  )
})
