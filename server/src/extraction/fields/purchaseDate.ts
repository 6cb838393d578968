import type { Row } from '../rows'
import { findBest, getSum } from '../statistics'
import { findDateMentions, type DateMention } from './dateMentions'
import type { Field } from './field'

export interface PurchaseDate extends Field<string> {
  /** The date with day and month swapped, unless the receipt itself rules that out. */
  alternative?: string
}

interface LocatedMention extends DateMention {
  row: Row
}

const ISSUE_LABEL =
  /(invoice|order|purchase|sales?|receipt|transaction) ?date|date of (issue|purchase)|rechnungs?datum|rechnung.*vom|factuurdatum|facture.*du\b|date de factur/
const DATE_LABEL = /dat[eu]|fecha|tarikh/
const OTHER_DATE_LABEL =
  /\bdue\b|expir|\bexp\b|valid|until|till\b\W*$|before|\bby\W*$|through|thru|\bfrom\b|\bends?\b|return|deliver|dispatch|warranty|guarantee|since|birth|fallig|\bbis\b|liefer|leistung|bestellung|verval|echeance|livraison/
const TIME = /\d:\s?\d\d/
const LABEL_LENGTH = 40

/** Returns whether the month comes first, if a date on the receipt is valid in one order only. */
function findPrintedOrder(mentions: DateMention[]): boolean | undefined {
  const numericMentions = mentions.filter(
    ({ hasFixedOrder, isDamaged }) => !hasFixedOrder && !isDamaged,
  )
  const fixedDates = mentions
    .filter(({ hasFixedOrder }) => hasFixedOrder)
    .map(({ dayFirst }) => dayFirst)
  for (const { dayFirst, monthFirst } of numericMentions) {
    if (dayFirst === monthFirst) continue
    if (!dayFirst || fixedDates.includes(monthFirst ?? '')) return true
    if (!monthFirst || fixedDates.includes(dayFirst)) return false
  }
  return undefined
}

function scoreMention({ precedingText, row, isDamaged }: LocatedMention): number {
  const label = precedingText.slice(-LABEL_LENGTH)
  if (OTHER_DATE_LABEL.test(label) && !ISSUE_LABEL.test(label)) return 0.2
  const labelScore = ISSUE_LABEL.test(precedingText) ? 8 : Number(DATE_LABEL.test(label))
  return (1 + labelScore + Number(TIME.test(row.text))) * (isDamaged ? 0.5 : 1)
}

function getLegibility({ row }: LocatedMention): number {
  const dateBox = row.boxes.find(({ text }) => findDateMentions(text).length > 0)
  return dateBox?.confidence ?? Math.min(...row.boxes.map(({ confidence }) => confidence))
}

/** `currency` decides the order of day and month where the receipt's own dates do not. */
export function findPurchaseDate(
  rows: Row[],
  currency: Field<string>,
  latestDate: string,
): PurchaseDate | undefined {
  const mentions = rows.flatMap((row) =>
    findDateMentions(row.text).map((mention) => ({ ...mention, row })),
  )
  const printedOrder = findPrintedOrder(mentions)
  const isMonthFirst = printedOrder ?? currency.value === 'USD'

  const readings = mentions.flatMap((mention) => {
    const { dayFirst, monthFirst } = mention
    const dates = (isMonthFirst ? [monthFirst, dayFirst] : [dayFirst, monthFirst]).filter(
      (date) => date !== undefined,
    )
    const [value, alternative] = new Set(dates)
    if (!value) return []
    const score = scoreMention(mention) * (value > latestDate ? 0.3 : 1)
    return {
      mention,
      value,
      score,
      alternative: printedOrder === undefined ? alternative : undefined,
    }
  })
  const getSupport = (date: string) =>
    getSum(readings.map(({ value, score }) => (value === date ? score : 0)))
  const best = findBest(readings, ({ value }) => getSupport(value))
  if (!best) return undefined

  const { value, alternative } = best
  const agreeing = readings
    .filter((reading) => reading.value === value)
    .map(({ mention }) => mention)
  const isLegible =
    agreeing.length > 1 || (!best.mention.isDamaged && getLegibility(best.mention) > 0.6)
  const isContested = readings.some(
    (other) => other.value !== value && getSupport(other.value) > getSupport(value) / 2,
  )
  const isOrderKnown = !alternative || currency.confidence > 0.9

  let confidence = 0.97
  if (!isLegible || isContested) confidence = 0.7
  if (!isOrderKnown || value > latestDate || getSupport(value) < 0.5) confidence = 0.55
  return { value, alternative, confidence }
}
