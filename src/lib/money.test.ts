import { formatMoney, formatTotals } from './money'

test('shows one total for each currency', () => {
  const totals = [
    { currency: 'GBP', hundredths: 33_550 },
    { currency: 'EUR', hundredths: 12_000 },
  ]
  expect(formatTotals(totals)).toBe('£335.50 + €120')
})

test('keeps the decimals of a whole amount unless compact', () => {
  expect(formatMoney('2150.00', 'GBP')).toBe('£2,150.00')
})
