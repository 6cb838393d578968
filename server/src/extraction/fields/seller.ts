import { distance } from 'fastest-levenshtein'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { foldText } from '@domain/text'
import { getHorizontalOverlap, type Row } from '../rows'
import { findBest, getMedian, getSum } from '../statistics'
import type { TextBox } from '../textBox'
import { endsWithAmount, findAmounts } from './amounts'
import { findDateMentions } from './dateMentions'
import { compactText, type Field } from './field'
import {
  cleanSellerName,
  findDomainNames,
  findLegalForm,
  isIntroduced,
  hasTradeWord,
  isTradeWord,
  isAddress,
  isBoilerplate,
  isContactDetail,
} from './sellerNames'

/** A run of boxes on one row, without a column gap. */
interface Cell {
  text: string
  rowIndex: number
  boxes: TextBox[]
}

interface Candidate extends Cell {
  name: string
}

const MIN_HEADER_ROW_COUNT = 2
const MAX_HEADER_ROW_COUNT = 10
const PARTY_BLOCK_ROW_COUNT = 4
/** A gap of this many line heights separates two columns. */
const MIN_COLUMN_GAP = 2
const SENTENCE_WORD = /\b(you|your|our|we|us|it|to|for|is|sie|ihren?)\b/i
const SELLER_HEADING = /^(seller|supplier|vendor|sold by|from|verkaufer|vendeur)\W*$/
const BUYER_HEADING =
  /^((bill|ship|sold|deliver|invoice)(ed)? to|customer|client|buyer|kaufer|kunde\b|\w+ (address|adresse)|\w*(empfanger|anschrift|adres))/

function splitCells(row: Row, rowIndex: number): Cell[] {
  const groups: TextBox[][] = []
  for (const box of row.boxes) {
    const group = groups.at(-1)
    const previous = group?.at(-1)
    if (group && previous && -getHorizontalOverlap(previous, box) < MIN_COLUMN_GAP * box.height)
      group.push(box)
    else groups.push([box])
  }
  return groups.map((boxes) => ({ text: boxes.map(({ text }) => text).join(' '), rowIndex, boxes }))
}

/** Whether `text` is the second line of a name, such as "& Sons", "Ltd" or "Hardware". */
function isContinuation(text: string, previousText: string): boolean {
  const legalForm = findLegalForm(text)
  const ownWords = text
    .slice(0, legalForm?.index)
    .replace(/\(.*\)/, '')
    .trim()
  return (
    text.startsWith('&') ||
    previousText.endsWith('&') ||
    isTradeWord(ownWords) ||
    (!!legalForm && ownWords.length < 3)
  )
}

function listCandidates(cells: Cell[]): Candidate[] {
  return cells
    .map((cell) => {
      const below = cells.find(({ rowIndex }) => rowIndex === cell.rowIndex + 1)
      return below && isContinuation(below.text, cell.text)
        ? { ...cell, text: `${cell.text} ${below.text}` }
        : cell
    })
    .map((cell) => ({ ...cell, name: cleanSellerName(cell.text) }))
    .filter(({ name, text }) => {
      const letterCount = name.replace(/\P{L}/gu, '').length
      const isName =
        findLegalForm(name)?.index !== 0 &&
        letterCount >= 2 &&
        letterCount >= name.length * 0.5 &&
        name.length <= MAX_NAME_LENGTH
      return isName && findAmounts(text).length === 0 && findDateMentions(text).length === 0
    })
}

function isUnderHeading(candidate: Candidate, headings: Cell[]): boolean {
  return headings.some(({ rowIndex, boxes }) => {
    const rowOffset = candidate.rowIndex - rowIndex
    const isAligned = boxes.some((heading) =>
      candidate.boxes.some((box) => getHorizontalOverlap(heading, box) > 0),
    )
    return rowOffset >= 0 && rowOffset <= PARTY_BLOCK_ROW_COUNT && isAligned
  })
}

function isSimilarName(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [first, second]
    .map(compactText)
    .sort((a, b) => a.length - b.length)
  return (
    (shorter.length >= 4 && longer.includes(shorter)) ||
    distance(shorter, longer) <= longer.length * 0.2
  )
}

/** Whether the text could be a name at all, wherever it is on the page. */
function isPlausibleName({ name, text, rowIndex }: Candidate): boolean {
  // "Mill Road Hardware" and "Total Kitchen Store" are names when they head the receipt.
  const isHeadline = rowIndex <= 1 && hasTradeWord(name) && !/\d|thank|www/i.test(text)
  if (isHeadline || findLegalForm(text)) return true
  const isSentence = name.split(' ').length > 8 || name.startsWith('(') || SENTENCE_WORD.test(name)
  const isLabelled = /:\s*\S/.test(text) && !isIntroduced(text)
  return (
    !isSentence && !isLabelled && !isAddress(text) && !isContactDetail(name) && !isBoilerplate(name)
  )
}

/** Whether the text is whole words, unlike the fragments that OCR makes of a logo or a stamp. */
function isLegibleName(candidate: Candidate): boolean {
  return (
    /\p{L}{4}|\p{Lu}\p{Ll}{2}|^[A-Z&]{2,3}$/u.test(candidate.name) &&
    !/[#[\]_]/.test(candidate.name) &&
    getLegibility(candidate) > 0.3
  )
}

function scoreCandidates(rows: Row[], cells: Cell[]): (Candidate & { score: number })[] {
  const candidates = listCandidates(cells).filter(isPlausibleName)
  const priceIndex = rows.findIndex(({ text }) => endsWithAmount(text) && !isAddress(text))
  const headerRowCount = Math.min(
    MAX_HEADER_ROW_COUNT,
    priceIndex < MIN_HEADER_ROW_COUNT ? Infinity : priceIndex,
  )
  const compactRows = rows.map(({ text }) => compactText(text))
  const domainNames = rows.flatMap(({ text }) => findDomainNames(text)).map(compactText)
  const medianHeight = getMedian(cells.flatMap(({ boxes }) => boxes.map(({ height }) => height)))
  const sellerHeadings = cells.filter(({ text }) => SELLER_HEADING.test(foldText(text)))
  const buyerHeadings = cells.filter(({ text }) => BUYER_HEADING.test(foldText(text)))
  const addressIndex = rows.findIndex(
    ({ text }) => isAddress(text) && !isBoilerplate(text) && !findLegalForm(text),
  )
  const firstName = candidates.find(
    (candidate) => isLegibleName(candidate) && /^[^a-z].{3}/.test(candidate.name),
  )

  return candidates.map((candidate) => {
    const { name, text, rowIndex, boxes } = candidate
    const compactName = compactText(name)
    const firstWord = compactText(name.replace(/^the /i, '').split(' ')[0] ?? '')
    const isHeader = rowIndex < headerRowCount
    const isCompany = findLegalForm(text) !== null
    const isRepeated =
      compactName.length >= 4 &&
      compactRows.some(
        (other, index) => Math.abs(index - rowIndex) > 1 && other.includes(compactName),
      )
    const hasDomain = domainNames.some(
      (domain) =>
        compactName.startsWith(domain) || (firstWord.length >= 4 && domain.startsWith(firstWord)),
    )
    const isLarge = boxes.some(({ height }) => height > 1.3 * medianHeight)
    const isPartialLogo =
      isLarge &&
      candidates.some(
        (other) =>
          other.rowIndex < headerRowCount &&
          other.name.length > name.length &&
          isSimilarName(other.name, name),
      )
    const signs: [applies: boolean, weight: number][] = [
      [isCompany, isHeader ? 8 : 4.5],
      [/\bco\.$/i.test(name), -3.5],
      [isHeader && !isCompany && hasTradeWord(name) && name.includes(' '), 1.5],
      [isHeader && /enterprise|trading/i.test(name), 4],
      [isIntroduced(text), 2.5],
      [isUnderHeading(candidate, sellerHeadings) && !SELLER_HEADING.test(foldText(name)), 6],
      [isUnderHeading(candidate, buyerHeadings), -5],
      [isHeader, 3 - 0.25 * rowIndex],
      [isHeader && candidate === firstName, 1.5],
      [isHeader && rowIndex < addressIndex, 1],
      [isHeader && isLarge, 0.5],
      [isPartialLogo, -2.5],
      [isHeader && isRepeated, 0.5],
      [hasDomain, 2],
      [isBoilerplate(name), -2],
      [!isLegibleName(candidate), -3.5],
      [/^[a-z]/.test(name) && !isRepeated, -1.5],
    ]
    return { ...candidate, score: getSum(signs.map(([applies, weight]) => (applies ? weight : 0))) }
  })
}

function getLegibility({ boxes }: Cell): number {
  return Math.min(...boxes.map(({ confidence }) => confidence))
}

/** Prefers the registered company, which is who a warranty claim is made against, to a logo. */
export function findSeller(rows: Row[]): Field<string> | undefined {
  const cells = rows.flatMap(splitCells)
  const candidates = scoreCandidates(rows, cells)
  const best = findBest(candidates, ({ score }) => score)
  if (!best || best.score < 3) {
    const [domainName] = rows.flatMap(({ text }) => findDomainNames(text))
    return domainName
      ? { value: domainName.replace(/^./, (letter) => letter.toUpperCase()), confidence: 0.4 }
      : undefined
  }

  const rivals = candidates.filter(({ name }) => !isSimilarName(name, best.name))
  const lead = best.score - Math.max(0, ...rivals.map(({ score }) => score))
  let confidence = best.score >= 4 ? 0.65 : 0.4
  if (
    best.score >= 5.5 &&
    lead >= 2 &&
    rows.some(({ text }) => isAddress(text) || isContactDetail(text)) &&
    getLegibility(best) > 0.5 &&
    best.name.length > 4
  )
    confidence = 0.88
  if (best.score >= 8 && lead >= 2.5) confidence = 0.95
  return { value: best.name, confidence }
}
