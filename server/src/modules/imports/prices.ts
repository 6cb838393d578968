import { parseAmount, type DecimalSeparator } from '@domain/money'
import { findUnanimousValue, type CellResult } from './cells'
import { findCurrencyCode } from './currencies'
import type { DecimalQuestion } from './schemas'

/** A number with a currency before or after it. "499,-" is a whole amount. */
const PRICE =
  /^([^\d.,\-−(]*)(?:(?<=\p{L})\.)?([.,]?\d[\d.,]{0,30}?)(?:[.,][-–]{1,2})?([^\d.,\-−)]*)\.?$/u
/** One separator before three digits can mark decimals or thousands. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/

/** A spreadsheet saves a number as its cell shows it, which can be 1.2495E+03. */
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?E[+-]?\d\d?$/i
const MAX_SYMBOL_LENGTH = 4

function normaliseNumber(text: string): string {
  const compactText = text.normalize('NFKC').replace(/[\s'’]/g, '')
  if (!SCIENTIFIC_NUMBER.test(compactText)) return compactText
  // Six decimals cannot be mistaken for a group of thousands.
  return Number(compactText.replace(',', '.')).toFixed(6)
}

function splitPrice(text: string): { digits: string; symbol: string } {
  const [, prefix = '', digits = '', suffix = ''] = PRICE.exec(normaliseNumber(text)) ?? []
  return { digits, symbol: prefix + suffix }
}

/** The decimal separator that an unambiguous number shows, if it has any separator. */
function findProvenSeparator(digits: string): DecimalSeparator | null {
  const separators = digits.replace(/\d/g, '')
  if (!separators || AMBIGUOUS_NUMBER.test(digits)) return null
  if (separators.endsWith(',,')) return '.'
  if (separators.endsWith('..')) return ','
  return separators.endsWith(',') ? ',' : '.'
}

/** Null when no cell depends on the separator; otherwise as `findDateQuestion`. */
export function findDecimalQuestion(
  texts: string[],
  chosenSeparator: DecimalSeparator | undefined,
): DecimalQuestion | null {
  const numbers = texts.map((text) => splitPrice(text).digits)
  const example = numbers.find((digits) => AMBIGUOUS_NUMBER.test(digits))
  if (!example) return null
  const provenSeparators = numbers.flatMap((digits) => findProvenSeparator(digits) ?? [])
  return { answer: chosenSeparator ?? findUnanimousValue(provenSeparators), example }
}

export interface Price {
  amount: string
  /** Null when the cell has no symbol or code. */
  currency: string | null
}

export function parsePrice(
  text: string,
  columnSeparator: DecimalSeparator | null,
  expectedCurrency: string,
): CellResult<Price> {
  const { digits, symbol } = splitPrice(text)
  if (symbol.length > MAX_SYMBOL_LENGTH) return { error: 'not_a_number' }
  if (!columnSeparator && AMBIGUOUS_NUMBER.test(digits)) return { error: 'ambiguous_amount' }

  const separator = findProvenSeparator(digits) ?? columnSeparator ?? '.'
  // Accounting formats pad to three or four decimals.
  const paddingZeros = separator === '.' ? /(?<=\.\d\d)0+$/ : /(?<=,\d\d)0+$/
  const parsed = parseAmount(digits.replace(paddingZeros, ''), separator)
  if (!parsed.isValid) return { error: parsed.reason }

  const currency = symbol ? findCurrencyCode(symbol, expectedCurrency) : null
  if (currency === undefined) return { error: 'unknown_currency' }
  return { value: { amount: parsed.amount, currency } }
}
