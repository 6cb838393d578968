import { fromHundredths } from '@domain/money'
import { findBest, getSum } from '../statistics'
import { isTotalRow, type AmountRow } from './amountRows'
import type { Field } from './field'
import type { RowKind } from './rowKinds'

const LABEL_SCORES: Partial<Record<RowKind, number>> = {
  final: 5,
  total: 4,
  card: 2.5,
  cash: 1,
  subtotal: 1,
}
const ADJUSTMENT_KINDS: RowKind[] = ['tax', 'charge', 'discount', 'rounding']
/** Cash rounding moves a total by at most this many hundredths. */
const MAX_ROUNDING = 5
const MAX_ADJUSTMENT_COUNT = 8

/** `result` equals an earlier row's `base` plus the taxes, charges and discounts between them. */
interface Sum {
  base: number
  result: number
}

function isPaymentRow({ kind }: AmountRow): boolean {
  return kind === 'cash' || kind === 'card'
}

function isAdjustmentRow({ kind, amount }: AmountRow): boolean {
  return ADJUSTMENT_KINDS.includes(kind) && amount > 0
}

/** Every adjustment is optional, since a tax may be included already, and rounding has either sign. */
function listAdjustedAmounts(base: number, adjustments: AmountRow[]): number[] {
  let amounts = [base]
  for (const { kind, amount } of adjustments.slice(0, MAX_ADJUSTMENT_COUNT)) {
    const signs = kind === 'rounding' ? [1, -1] : [kind === 'discount' ? -1 : 1]
    amounts = amounts.flatMap((sum) => [sum, ...signs.map((sign) => sum + sign * amount)])
  }
  return amounts.filter((amount) => amount !== base)
}

function isRoundedTotal(base: AmountRow, row: AmountRow): boolean {
  const isRounded = row.amount === Math.round(base.amount / MAX_ROUNDING) * MAX_ROUNDING
  return isTotalRow(row) && isRounded && row.amount !== base.amount
}

function findSums(rows: AmountRow[]): Sum[] {
  return rows.flatMap((base, baseIndex) => {
    if (base.kind !== 'subtotal' && !isTotalRow(base)) return []
    return rows
      .slice(baseIndex + 1, baseIndex + 2 + MAX_ADJUSTMENT_COUNT)
      .flatMap((row, offset) => {
        const adjustments = rows
          .slice(baseIndex + 1, baseIndex + 1 + offset)
          .filter(isAdjustmentRow)
        const isSum =
          isRoundedTotal(base, row) ||
          listAdjustedAmounts(base.amount, adjustments).includes(row.amount)
        return isSum && !isAdjustmentRow(row) ? [{ base: base.amount, result: row.amount }] : []
      })
  })
}

/** Each amount tendered, less the change. */
function findPaidAmounts(rows: AmountRow[]): number[] {
  const change = rows.find(({ kind }) => kind === 'change')?.amount ?? 0
  return rows.filter(isPaymentRow).map(({ amount }) => amount - change)
}

/** The last subtotal with everything that follows it, for a receipt whose total is illegible. */
function computeTotal(rows: AmountRow[]): number | undefined {
  const index = rows.findLastIndex(({ kind }) => kind === 'subtotal')
  const subtotal = rows[index]
  const following = rows.slice(index + 1)
  const endIndex = following.findIndex(({ kind }) => !ADJUSTMENT_KINDS.includes(kind))
  const adjustments = following.slice(0, endIndex < 0 ? undefined : endIndex)
  if (!subtotal || adjustments.length === 0) return undefined
  return (
    subtotal.amount +
    getSum(adjustments.map(({ kind, amount }) => (kind === 'discount' ? -amount : amount)))
  )
}

function sumItems(rows: AmountRow[]): number {
  const endIndex = rows.findIndex((row) => row.kind === 'subtotal' || isTotalRow(row))
  return getSum(rows.slice(0, endIndex).map(({ kind, amount }) => (kind === 'item' ? amount : 0)))
}

function scoreLabels(rows: AmountRow[], amount: number): number {
  const firstPaymentIndex = rows.findIndex(isPaymentRow)
  const firstTotalIndex = rows.findIndex(isTotalRow)
  const scores = rows.map((row, index) => {
    if (row.amount !== amount) return 0
    // A balance that follows a total and a payment is what remains after a deposit.
    const isRemainder =
      firstTotalIndex < firstPaymentIndex && firstTotalIndex >= 0 && index > firstPaymentIndex
    const score = LABEL_SCORES[row.kind] ?? 0
    return (isRemainder ? Math.min(score, 2.5) : score) * (row.isGuess ? 0.6 : 1)
  })
  return Math.max(0, ...scores)
}

function assessCandidates(rows: AmountRow[]) {
  const sums = findSums(rows)
  const paidAmounts = findPaidAmounts(rows)
  const computedTotal = computeTotal(rows)
  const itemSum = sumItems(rows)
  const totals = rows.filter((row) => isTotalRow(row) && !row.isGuess).map(({ amount }) => amount)
  const candidates = new Set([
    ...rows.map(({ amount }) => amount),
    ...paidAmounts,
    computedTotal ?? 0,
  ])

  return [...candidates]
    .filter((amount) => amount > 0)
    .map((amount) => {
      const printedRows = rows.filter((row) => row.amount === amount)
      const isPaid = paidAmounts.includes(amount)
      const isSum = amount === computedTotal || sums.some(({ result }) => result === amount)
      const isSuperseded = sums.some(({ base }) => base === amount)
      const isNearTotal = totals.some((total) => Math.abs(total - amount) <= MAX_ROUNDING)
      const hasChange = rows.some(({ kind }) => kind === 'change')
      const score =
        scoreLabels(rows, amount) +
        0.5 * Math.min(3, printedRows.length) +
        (isPaid ? (hasChange || isNearTotal ? 3 : 1) : 0) +
        (isSum ? 2.5 : 0) +
        (amount === itemSum ? 1 : 0) +
        (amount === Math.max(...totals) ? 1 : 0) -
        (isSuperseded ? 3 : 0)
      const isConfirmed =
        isSum || amount === itemSum || printedRows.length > 1 || (isPaid && hasChange)
      const isLegible = printedRows.some(
        (row) => isTotalRow(row) && !row.isGuess && row.confidence > 0.9,
      )
      return { amount, score, isConfirmed, isLegible, isPrinted: printedRows.length > 0 }
    })
}

/** Chooses the amount that the labels and the receipt's own arithmetic support best. */
export function findTotal(rows: AmountRow[]): Field<string> | undefined {
  const candidates = assessCandidates(rows)
  const best = findBest(candidates, ({ score, amount }) => score + amount * Number.EPSILON * 100)
  if (!best || rows.every(({ kind }) => !LABEL_SCORES[kind])) return undefined

  const rivalScores = candidates.filter((other) => other !== best).map(({ score }) => score)
  const lead = best.score - Math.max(0, ...rivalScores)
  let confidence = 0.4
  if (lead >= 1 && best.score >= 4) confidence = 0.65
  if (lead >= 3 && best.isLegible) confidence = 0.85
  if (lead >= 2.5 && best.score >= 7 && best.isConfirmed && best.isPrinted) confidence = 0.97
  return { value: fromHundredths(best.amount), confidence }
}
