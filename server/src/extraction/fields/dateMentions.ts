import { formatISO } from 'date-fns/formatISO'
import { isExists } from 'date-fns/isExists'
import { de } from 'date-fns/locale/de'
import { enGB } from 'date-fns/locale/en-GB'
import { es } from 'date-fns/locale/es'
import { fr } from 'date-fns/locale/fr'
import { it } from 'date-fns/locale/it'
import { nl } from 'date-fns/locale/nl'
import { foldText } from '@domain/text'

/** A printed date. Both readings are set only for numbers that make a date in either order. */
export interface DateMention {
  dayFirst?: string
  monthFirst?: string
  /** Whether the form allows one order only: a month's name, a leading year or dots. */
  hasFixedOrder: boolean
  /** Whether a separator was missing or misread. */
  isDamaged: boolean
  precedingText: string
}

const MIN_YEAR = 1990
const MAX_YEAR = 2060
const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const

const MONTH_NUMBERS = new Map([
  ['sept', 9],
  ...[enGB, de, fr, nl, es, it].flatMap(({ localize }) =>
    MONTH_INDEXES.flatMap((index) =>
      (['wide', 'abbreviated'] as const).map(
        (width) =>
          [foldText(localize.month(index, { width })).replace('.', ''), index + 1] as const,
      ),
    ),
  ),
])

const MONTH = `(?<month>${[...MONTH_NUMBERS.keys()].sort((a, b) => b.length - a.length).join('|')})`
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th|er)?'
/** A time may follow the year without a space. */
const YEAR =
  '(?<year>(?:19|20)\\d\\d(?!\\d|:\\d\\d(?![\\d:]))|20\\d\\d(?=\\d\\d?:\\d\\d)|\\d\\d(?![\\d:]|[.,]\\d\\d\\b(?!:))|\\d\\d(?=\\d\\d?:\\d\\d))'
const START = '(?<!\\d|\\d[/.-])'

const FIXED_ORDER_PATTERNS = [
  `${START}(?<year>20\\d\\d) ?[-/.] ?(?<month>\\d\\d?) ?[-/.] ?(?<day>\\d\\d?)(?!\\d(?!\\d?:))`,
  `${START}${DAY}[-/., ]*(?:of |de )?${MONTH}[-/.,' ]*(?:de )?${YEAR}`,
  `(?<![a-z])${MONTH}[-/., ]*${DAY}[-/.,'′’ ]+${YEAR}`,
  `(?<![a-z])${MONTH} ?${DAY} ?\\d\\d:\\d\\d(?::\\d\\d)? ?(?<year>20\\d\\d)`,
  `${START}(?<year>20\\d\\d)[-/. ]${MONTH}[-/. ](?<day>\\d\\d?)(?!\\d)`,
].map((source) => new RegExp(source, 'g'))

const NUMERIC_PATTERN = new RegExp(
  `${START}(?<day>\\d\\d?) ?(?<separator>[-/.]) ?(?<month>\\d\\d?) ?\\k<separator> ?${YEAR}(?![-/]\\d{3})`,
  'g',
)

/** A slash read as 1 or 7, a dot read as a comma or colon, or no separator at all. */
const DAMAGED_PATTERNS = [
  `${START}(?<day>\\d\\d)[-/.,:17 ]{1,2}(?<month>\\d\\d)[-/.,:17 ]{0,2}(?<year>20\\d\\d)(?!\\d(?!\\d?:))`,
  `${START}(?<day>\\d\\d)[-/.,](?<month>\\d\\d)[-/.,: ](?<year>\\d\\d)(?= +\\d\\d?:\\d\\d)`,
  `(?<![\\da-z#])(?<year>20\\d\\d)(?<month>\\d\\d)(?<day>\\d\\d)(?= +\\d\\d?:\\d\\d)`,
  `${START}(?<day>\\d\\d)(?<month>\\d\\d)/(?<year>20\\d\\d)(?![\\d/])`,
  `(?<=dat(?:e|um)\\W*)(?<day>\\d\\d)\\W?(?<month>\\d\\d)\\W?${YEAR}`,
].map((source) => new RegExp(source, 'g'))

function toCalendarDate(year = '', month = '', day = ''): string | undefined {
  const fullYear = Number(year) + (year.length === 2 ? 2000 : 0)
  const monthIndex = (MONTH_NUMBERS.get(month) ?? Number(month)) - 1
  if (fullYear < MIN_YEAR || fullYear > MAX_YEAR || !isExists(fullYear, monthIndex, Number(day))) {
    return undefined
  }
  return formatISO(new Date(fullYear, monthIndex, Number(day)), { representation: 'date' })
}

function matchMentions(text: string, patterns: RegExp[]): DateMention[] {
  return patterns
    .flatMap((pattern) =>
      [...text.matchAll(pattern)].map(({ groups = {}, index }) => {
        const { year, month, day, separator } = groups
        const dayFirst = toCalendarDate(year, month, day)
        const hasFixedOrder =
          FIXED_ORDER_PATTERNS.includes(pattern) || (separator === '.' && !!dayFirst)
        return {
          dayFirst,
          monthFirst: hasFixedOrder ? undefined : toCalendarDate(year, day, month),
          hasFixedOrder,
          isDamaged: DAMAGED_PATTERNS.includes(pattern),
          precedingText: text.slice(0, index),
        }
      }),
    )
    .filter(({ dayFirst, monthFirst }) => dayFirst ?? monthFirst)
}

/** Undoes the usual OCR errors: letters for digits, and spaces dropped or inserted. */
function repairDateText(rowText: string): string {
  return foldText(rowText)
    .replace(/(?<=[\d/])o(?=[\d/])|(?<![a-z])o(?=\d[-/.])/g, '0')
    .replace(/(?<=[\d/])[li](?=[\d/])/g, '1')
    .replace(/(\d:\d\d)(?=\d\d?[/-]\d\d?[/-])/g, '$1 ')
    .replace(/(?<=\d[-/ ]?)[hn](?=a[ry][-/ ]?\d)/g, 'm')
    .replace(/0ct/g, 'oct')
    .replace(/n0v/g, 'nov')
    .replace(/ju[1i](?![a-z])/g, 'jul')
    .replace(
      /(?<=[/.-]\d) (?=\d[/.-])|(?<=\/2) (?=0\d\d)|(?<=\/20) (?=\d\d(?![\d:]))|(?<=\/20\d) (?=\d\b)/g,
      '',
    )
}

export function findDateMentions(rowText: string): DateMention[] {
  const text = repairDateText(rowText)
  const mentions = matchMentions(text, [...FIXED_ORDER_PATTERNS, NUMERIC_PATTERN])
  return mentions.length > 0 ? mentions : matchMentions(text, DAMAGED_PATTERNS)
}
