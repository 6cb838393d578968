import { MAX_LABEL_LENGTH } from '@domain/limits'
import { foldText } from '@domain/text'
import { MAX_WARRANTY_MONTHS } from '@domain/warranty'
import type { LineItem } from '@/modules/scans/schemas'
import type { Row } from '../rows'
import { findBest } from '../statistics'
import { MANUFACTURERS } from './manufacturers'
import type { Field } from './field'

const SERIAL =
  /\b(?:serial ?(?:number|no|nr)?|s\/n|sn(?=\s?:)|serien-?(?:nummer|nr)|serienummer|imei)[\s.:#]*((?=[a-z/-]*\d)[a-z\d][a-z\d/-]{4,39})/i
const TILL_HARDWARE = /\b(tse|terminal|pos|till|kasse)\b/i
/** Characters that OCR confuses with each other. */
const AMBIGUOUS_CHARACTERS = /[O0I1l]/

const BRAND_LABEL =
  /^(?:brand|make|manufacturer|marke|hersteller|merk|marque)\s?:\s*(\p{L}[\p{L}\d &'-]*)/iu

const WARRANTY_WORD = /warrant|guarantee|garantie|gewahrleistung/
const DURATION =
  /\b(\d{1,3}|one|two|three|four|five|ten)[ -]*(?:(years?|yrs?|jahre?n?|jaar|ans?)|months?|mths?|monate?n?|maanden|mois)/
const NUMBER_WORDS: Record<string, number> = { one: 1, two: 2, three: 3, four: 4, five: 5, ten: 10 }
/** An offer to buy cover is not cover. */
const WARRANTY_OFFER = /\bask\b|available|upgrade|\bextend\b|\badd\b|up to|register/

export function findSerial(rows: Row[]): Field<string> | undefined {
  for (const { text, boxes } of rows) {
    const value = SERIAL.exec(text)?.[1]
    if (!value || TILL_HARDWARE.test(text)) continue
    const isTextLayer = boxes.every(({ confidence }) => confidence === 1)
    const isCertain =
      isTextLayer ||
      (!AMBIGUOUS_CHARACTERS.test(value) && boxes.every(({ confidence }) => confidence > 0.9))
    return { value, confidence: isCertain ? 0.9 : 0.5 }
  }
  return undefined
}

/** Returns a labelled brand, or the manufacturer that the most expensive line names. */
export function findBrand(rows: Row[], lineItems: LineItem[]): Field<string> | undefined {
  const labelledBrand = rows.map(({ text }) => BRAND_LABEL.exec(text)?.[1]).find(Boolean)
  if (labelledBrand)
    return { value: labelledBrand.slice(0, MAX_LABEL_LENGTH).trim(), confidence: 0.85 }

  const description = findBest(lineItems, ({ price }) => Number(price))?.description ?? ''
  const words = ` ${foldText(description).replace(/[^a-z'&]+/g, ' ')} `
  const value = MANUFACTURERS.find((name) => words.includes(` ${foldText(name)} `))
  return value ? { value, confidence: 0.85 } : undefined
}

export function findWarrantyMonths(rows: Row[]): Field<number> | undefined {
  const durations = rows.flatMap((row) => {
    const text = foldText(row.text)
    const [, count, yearUnit] = DURATION.exec(text) ?? []
    if (!count || !WARRANTY_WORD.test(text) || WARRANTY_OFFER.test(text)) return []
    const months = (NUMBER_WORDS[count] ?? Number(count)) * (yearUnit ? 12 : 1)
    return months > 0 && months <= MAX_WARRANTY_MONTHS ? months : []
  })
  const [value] = durations
  return value ? { value, confidence: new Set(durations).size === 1 ? 0.85 : 0.5 } : undefined
}
