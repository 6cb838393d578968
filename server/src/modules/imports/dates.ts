import { isValid } from 'date-fns/isValid'
import { lightFormat } from 'date-fns/lightFormat'
import { parse } from 'date-fns/parse'
import { addCalendarDays } from '@domain/calendarDates'
import { DATE_ORDERS, type DateOrder } from '@domain/imports'
import { findUnanimousValue, type CellResult } from './cells'
import type { DateQuestion } from './schemas'

/** The date that a cell means in each order, or null where it is no date in that order. */
type Readings = Record<DateOrder, string | null>

const MAX_DATE_LENGTH = 60
const TIME_SUFFIX = /(,?\s+(at )?|T)\d{1,2}:\d\d.*$/
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b( of\b)?/i
const STORABLE_DATE = /^(1[89]|2\d)\d\d-/
/** A spreadsheet saves a date cell without a date format as the days since this date. */
const SERIAL_DATE_EPOCH = '1899-12-30'

function splitDate(text: string): string[] {
  const date = text.replace(TIME_SUFFIX, '').replace(WEEKDAY_PREFIX, '').replace(ORDINAL_SUFFIX, '')
  const separatedDate = date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
  // Three letters identify an English month, also when it is written "Sept".
  return separatedDate.match(/\d+|\p{L}+/gu)?.map((part) => part.replace(/(?<=^\D{3}).+/, '')) ?? []
}

function getDateFormat([first = '', second = '', third = '']: string[], order: DateOrder): string {
  const isMonthName = (part: string): boolean => /^\D{3}$/.test(part)
  const year = third.length === 2 ? 'yy' : 'yyyy'
  if (first.length === 4) return isMonthName(second) ? 'yyyy MMM d' : 'yyyy M d'
  if (isMonthName(first)) return `MMM d ${year}`
  if (isMonthName(second)) return `d MMM ${year}`
  return order === 'day_first' ? `d M ${year}` : `M d ${year}`
}

function parseParts(parts: string[], format: string, referenceDate: Date): string | null {
  const date = parse(parts.join(' '), format, referenceDate)
  const calendarDate = isValid(date) ? lightFormat(date, 'yyyy-MM-dd') : ''
  return STORABLE_DATE.test(calendarDate) ? calendarDate : null
}

/** A two-digit year is the one within 50 years of `referenceDate`. */
function listReadings(text: string, referenceDate: Date): Readings {
  if (/^[2-7]\d{4}$/.test(text)) {
    const date = addCalendarDays(SERIAL_DATE_EPOCH, Number(text))
    return { day_first: date, month_first: date }
  }
  const parts = text.length <= MAX_DATE_LENGTH ? splitDate(text.normalize('NFKC')) : []
  const dayFirstFormat = getDateFormat(parts, 'day_first')
  const monthFirstFormat = getDateFormat(parts, 'month_first')
  const dayFirst = parseParts(parts, dayFirstFormat, referenceDate)
  const dependsOnOrder = dayFirstFormat !== monthFirstFormat
  return {
    day_first: dayFirst,
    month_first: dependsOnOrder ? parseParts(parts, monthFirstFormat, referenceDate) : dayFirst,
  }
}

/** Each distinct cell of one date column, with its readings. */
export type DateColumn = Map<string, Readings>

export function readDateColumn(texts: string[], referenceDate: Date): DateColumn {
  return new Map([...new Set(texts)].map((text) => [text, listReadings(text, referenceDate)]))
}

export function hasDates(column: DateColumn): boolean {
  return [...column.values()].some(({ day_first, month_first }) => day_first ?? month_first)
}

/**
 * Null when no cell depends on the order. Without `chosenOrder`, the answer is the order of the
 * cells that only one order fits, and null when there are none or they conflict.
 */
export function findDateQuestion(
  columns: DateColumn[],
  chosenOrder: DateOrder | undefined,
): DateQuestion | null {
  const cells = columns.flatMap((column) => [...column])
  const provenOrders = cells.flatMap(([, readings]) => {
    const possibleOrders = DATE_ORDERS.filter((order) => readings[order])
    return possibleOrders.length === 1 ? possibleOrders : []
  })
  for (const [example, { day_first, month_first }] of cells) {
    if (day_first && month_first && day_first !== month_first) {
      const answer = chosenOrder ?? findUnanimousValue(provenOrders)
      return { answer, example, day_first, month_first }
    }
  }
  return null
}

export function parseDate(
  text: string,
  column: DateColumn,
  order: DateOrder | null,
): CellResult<string> {
  const readings = column.get(text)
  const date = (order && readings?.[order]) ?? readings?.day_first ?? readings?.month_first
  if (!date) return { error: 'invalid_date' }
  const isAmbiguous = !order && date !== (readings?.month_first ?? date)
  return isAmbiguous ? { error: 'ambiguous_date' } : { value: date }
}
