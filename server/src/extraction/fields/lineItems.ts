import { MAX_NAME_LENGTH } from '@domain/limits'
import { fromHundredths, toHundredths } from '@domain/money'
import { MAX_LINE_ITEMS } from '@domain/scans'
import type { LineItem } from '@/modules/scans/schemas'
import type { Row } from '../rows'
import { getSum } from '../statistics'
import { isTotalRow, type AmountRow } from './amountRows'
import { endsWithAmount, findAmounts, removeAmounts } from './amounts'
import { findDateMentions } from './dateMentions'
import type { Field } from './field'
import { isAddress } from './sellerNames'

/** Truncating can split a character, and PostgreSQL's JSON refuses the remaining half. */
const UNPAIRED_SURROGATE = /\p{Cs}/gu
const MAX_WRAPPED_ROW_COUNT = 2
const LEADING_QUANTITY = /^\s*\d{1,2}(\s?[x×]\s|\s|\.\.)/i
const NEGATIVE_AMOUNT = /-\s?[^\w\s]?\d+[.,] ?\d\d\D*$|\d[.,]\d\d-/
const COLUMN_HEADING =
  /\b(qty|quantity|description|price|amount|menge|artikel|preis)\b|^\W*(rm|eur)\b|:/i
const UNITS_AND_CODES =
  /\b(x|stk|pcs?|ea|each|pkt|nos|unit|kg|rm|eur|gbp|usd|sr|zrl?|\w*\d\w*)\b|\P{L}/giu

/** Removes prices, article numbers, the leading quantity and the trailing tax code. */
function cleanDescription(text: string): string {
  const priceIndex = text.search(
    /\s(RM|EUR|[$£€EFf@])? ?\d[\d,]*[.,] ?\d{2,4}(?![\d"a-z]| ?(l|kg|m)\b)/i,
  )
  return removeAmounts(priceIndex > 0 ? text.slice(0, priceIndex) : text)
    .replace(/\b\d{6,}\b|\p{Script=Han}|[$£€@]/gu, ' ')
    .replace(LEADING_QUANTITY, '')
    .replace(/(\s+\d{1,2}\s?[x×]?|[\s*=:x×-]+(?<=\W.?))$/, '')
    .replace(/^[^\p{L}\d(]+/u, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(UNPAIRED_SURROGATE, '')
}

function isDescription(text: string): boolean {
  return text.replace(UNITS_AND_CODES, '').length >= 3
}

function isPriceRow(text: string): boolean {
  return endsWithAmount(text) && !NEGATIVE_AMOUNT.test(text) && findDateMentions(text).length === 0
}

function isDescriptionRow(row: Row | undefined): row is Row {
  return (
    row !== undefined &&
    isDescription(row.text) &&
    findAmounts(row.text).length === 0 &&
    findDateMentions(row.text).length === 0 &&
    !COLUMN_HEADING.test(row.text.replace(/^\w{2,3}:/, ''))
  )
}

/** A wrapped description starts at the row with the quantity, and its price is on its last row. */
function findFirstRow(rows: Row[], rowIndex: number): Row | undefined {
  for (let index = rowIndex; index >= rowIndex - MAX_WRAPPED_ROW_COUNT; index--) {
    const row = rows[index]
    if (index < rowIndex && !isDescriptionRow(row)) break
    if (row && LEADING_QUANTITY.test(row.text) && !isAddress(row.text)) return row
  }
  return rows[rowIndex]
}

/** Returns the priced rows above the first subtotal or total. */
export function findLineItems(
  rows: Row[],
  amountRows: AmountRow[],
  total: string | undefined,
): Field<LineItem[]> {
  const firstItemIndex = amountRows.findIndex(({ kind }) => kind === 'item')
  const endIndex = amountRows.findIndex(
    (row, index) => index > firstItemIndex && (row.kind === 'subtotal' || isTotalRow(row)),
  )
  const itemRows = amountRows
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter(
      ({ kind, amount, rowIndex }) =>
        kind === 'item' && amount > 0 && isPriceRow(rows[rowIndex]?.text ?? ''),
    )

  // A till prints a long description either above or below its price, and does so for every line.
  const neighbourOffset = isDescriptionRow(rows[(itemRows[0]?.rowIndex ?? 0) - 1]) ? -1 : 1
  const lineItems = itemRows.slice(0, MAX_LINE_ITEMS).flatMap(({ rowIndex, amount }) => {
    const ownText = cleanDescription(findFirstRow(rows, rowIndex)?.text ?? '')
    const neighbour = [neighbourOffset, -neighbourOffset]
      .map((offset) => rows[rowIndex + offset])
      .find(isDescriptionRow)
    const description = isDescription(ownText)
      ? ownText
      : neighbour && cleanDescription(neighbour.text)
    return description ? { description, price: fromHundredths(amount) } : []
  })

  const sum = getSum(lineItems.map(({ price }) => toHundredths(price)))
  const isBalanced =
    sum === toHundredths(total ?? '0') ||
    amountRows.some(({ kind, amount }) => kind === 'subtotal' && amount === sum)
  if (lineItems.length === 0) return { value: [], confidence: 0 }
  return { value: lineItems, confidence: isBalanced ? 0.9 : 0.6 }
}
