import { parseAmount, toHundredths } from '@domain/money'

/** Two decimals that are not part of a date, a time, a percentage, a measure or a longer number. */
const AMOUNT =
  /(?<![\d.,/]|\d:)(\d{1,3}(?:[.,'’\u00a0]\d{3})+|\d{1,7}|(?<![a-z]))(?:\. ?|,| \.)(\d\d)(?![.,:/]?\d| ?%| ?(?:kg|lbs?|ltr|litres?|mm|cm)\b|(?<=\d)[lm]\b)/gi
/** A trailing number whose decimal point is faded or absent: "63 60", "22-60", "1,299". */
const TRAILING_NUMBER =
  /(?<![\d.,/#-])(\d{1,3}(?:[.,]\d{3})+|\d{1,6})(?:[ :;-]+(\d\d))?[^\d%]{0,4}$/

const MAX_TAX_CODE_LENGTH = 5

/** Letters that OCR reads in place of digits, where digits surround them. */
function repairDigits(text: string): string {
  return text
    .replace(/(?<=\d[.,]?)[Oo](?=[\dOo.,]|\b)|(?<![A-Za-z](?<!RM))[Oo](?=[.,]\d\d)/g, '0')
    .replace(/(\d), (\d\d)(?=\D{0,4}$)/g, '$1,$2')
    .replace(/(?<=^|[^\d.,\s]\s*)(\d{1,3}) (\d{3},\d\d)(?= ?(?:€|EUR))/g, '$1$2')
}

function parseHundredths(text: string): number[] {
  const parsed = parseAmount(text, '.')
  return parsed.isValid ? [toHundredths(parsed.amount)] : []
}

/** Returns the unsigned amounts in `text`, in hundredths, from left to right. */
export function findAmounts(text: string): number[] {
  return [...repairDigits(text).matchAll(AMOUNT)].flatMap(([, integer = '', fraction]) =>
    parseHundredths(`${integer.replace(/\D/g, '')}.${fraction}`),
  )
}

/**
 * Reads the number at the end of a row that has no well-formed amount. `hasDecimals` says whether
 * the receipt prints decimals elsewhere, which makes "1315" 13.15 with a lost point.
 */
export function guessAmount(text: string, hasDecimals: boolean): number | undefined {
  const [, integer, fraction] = TRAILING_NUMBER.exec(text) ?? []
  if (!integer) return undefined
  const digits = integer.replace(/\D/g, '')
  if (fraction) return Number(digits + fraction)
  if (!hasDecimals || digits !== integer) return Number(digits) * 100
  return digits.length >= 3 ? Number(digits) : undefined
}

/** Returns the text that names the last amount, for a row such as "Saved 0.00 Total 6.85". */
export function getLastAmountLabel(text: string): string {
  const labels = repairDigits(text).replace(AMOUNT, '\n').split('\n')
  const lastLabel = labels.at(-2) ?? ''
  return labels.length > 2 && /[a-z]{5}/i.test(lastLabel) ? lastLabel : text
}

/** Whether at most a tax code or a currency follows the last amount, as it does in a price column. */
export function endsWithAmount(text: string): boolean {
  const parts = repairDigits(text).replace(AMOUNT, '\n').split('\n')
  return parts.length > 1 && (parts.at(-1) ?? '').trim().length <= MAX_TAX_CODE_LENGTH
}

export function removeAmounts(text: string): string {
  return repairDigits(text).replace(AMOUNT, ' ')
}
