import type { Row } from '../rows'
import { findAmounts, getLastAmountLabel, guessAmount } from './amounts'
import { classifyLabel, isProductLabel, normaliseLabel, type RowKind } from './rowKinds'

/** A row that ends in an amount. */
export interface AmountRow {
  rowIndex: number
  kind: RowKind
  /** The rightmost amount, unsigned, in hundredths. */
  amount: number
  /** Whether the amount's decimal point had to be assumed. */
  isGuess: boolean
  confidence: number
}

const TAX_TABLE_HEADING = /(st|vat|tax) ?(summary|analysis|rate|code)|mwst.*netto|netto.*mwst/
const TOTAL_KINDS: RowKind[] = ['final', 'total']

export function isTotalRow({ kind }: AmountRow): boolean {
  return TOTAL_KINDS.includes(kind)
}

/** A label printed above its amount, on a row of its own, still names that amount. */
function classifyRow(rows: Row[], labels: string[], rowIndex: number): RowKind {
  const label = labels[rowIndex] ?? ''
  const previousRow = rows[rowIndex - 1]
  const isBareAmount = label.length <= 3 && previousRow && !/\d/.test(previousRow.text)
  const previousLabel = labels[rowIndex - 1] ?? ''
  const isShortLabel = previousLabel.split(' ').length <= 3 && !/qty|price/.test(previousLabel)
  const kind = classifyLabel(label)
  return kind === 'item' && isBareAmount && isShortLabel ? classifyLabel(previousLabel) : kind
}

export function findAmountRows(rows: Row[]): AmountRow[] {
  const labels = rows.map(({ text }) => normaliseLabel(getLastAmountLabel(text)))
  const hasDecimals = rows.some(({ text }) => findAmounts(text).length > 0)
  const amountRows: AmountRow[] = []
  let isInTaxTable = false

  for (const [rowIndex, { text, boxes }] of rows.entries()) {
    const amounts = findAmounts(text)
    if (amounts.length === 0 && TAX_TABLE_HEADING.test(labels[rowIndex] ?? '')) {
      isInTaxTable = amountRows.some(isTotalRow)
    }
    const labelKind = classifyRow(rows, labels, rowIndex)
    const isTaxTableRow = isInTaxTable && (labelKind === 'total' || labelKind === 'tax')
    const isRoundedTotal = labelKind === 'rounding' && (amounts.at(-1) ?? 0) >= 100
    const kind = isTaxTableRow ? 'note' : isRoundedTotal ? 'total' : labelKind
    const canGuess = kind !== 'item' && kind !== 'note' && !/\d{7}|\bno\b|#|\bid\b/i.test(text)
    const amount = amounts.at(-1) ?? (canGuess ? guessAmount(text, hasDecimals) : undefined)
    if (amount === undefined) continue

    const confidence = boxes.findLast((box) => /\d\d/.test(box.text))?.confidence ?? 0
    amountRows.push({ rowIndex, kind, amount, isGuess: amounts.length === 0, confidence })
  }

  const summaryIndex = amountRows.findIndex(
    (row) =>
      (row.kind === 'subtotal' || isTotalRow(row)) && !isProductLabel(labels[row.rowIndex] ?? ''),
  )
  return amountRows.map((row, index) => {
    const isProduct =
      index < summaryIndex &&
      !row.isGuess &&
      row.kind !== 'note' &&
      row.kind !== 'discount' &&
      isProductLabel(labels[row.rowIndex] ?? '')
    return isProduct ? { ...row, kind: 'item' } : row
  })
}
