export type DecimalSeparator = '.' | ','

export type ParsedAmount =
  | { isValid: true; amount: string }
  | { isValid: false; reason: 'not_a_number' | 'too_many_decimals' | 'too_large' }

/** The integer digits of a `numeric(12, 2)` column. */
const MAX_INTEGER_DIGITS = 10
const AMOUNT_WITH_CURRENCY = /^[^\d.,\-−(]*([\d.,]+)[^\d\-−)]*$/
const GROUPED_INTEGER = /^\d*$|^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/

function findDecimalIndex(digits: string, localeSeparator: DecimalSeparator): number {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','))
  const separator = digits[index]
  if (!separator || digits.indexOf(separator) !== index) return -1
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)
  return isAmbiguous && separator !== localeSeparator ? -1 : index
}

/**
 * Parses a typed amount into a decimal string with two places. `localeSeparator` decides only the
 * ambiguous forms `1.234` and `1,234`.
 */
export function parseAmount(text: string, localeSeparator: DecimalSeparator): ParsedAmount {
  const digits = AMOUNT_WITH_CURRENCY.exec(text.replace(/[\s'’]/g, ''))?.[1]
  if (!digits || !/\d/.test(digits)) return { isValid: false, reason: 'not_a_number' }

  const decimalIndex = findDecimalIndex(digits, localeSeparator)
  const groupedInteger = decimalIndex < 0 ? digits : digits.slice(0, decimalIndex)
  const fraction = decimalIndex < 0 ? '' : digits.slice(decimalIndex + 1)
  if (!GROUPED_INTEGER.test(groupedInteger)) return { isValid: false, reason: 'not_a_number' }
  if (fraction.length > 2) return { isValid: false, reason: 'too_many_decimals' }

  const integer = groupedInteger.replace(/[.,]/g, '').replace(/^0+/, '') || '0'
  if (integer.length > MAX_INTEGER_DIGITS) return { isValid: false, reason: 'too_large' }
  return { isValid: true, amount: `${integer}.${fraction.padEnd(2, '0')}` }
}

/** Sums are computed in integer hundredths, which are exact. */
export function toHundredths(amount: string): number {
  return Math.round(Number(amount) * 100)
}

export function fromHundredths(hundredths: number): string {
  return (hundredths / 100).toFixed(2)
}
