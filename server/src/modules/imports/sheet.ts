import { isDeepStrictEqual } from 'node:util'
import { CsvError, parse, type Options } from 'csv-parse/sync'
import { MAX_IMPORT_COLUMNS } from '@domain/imports'
import { MAX_IMPORT_ROWS } from '@domain/limits'
import { ApiError } from '@/http/apiError'
import { unescapeFormula } from '@/modules/exports/formulaEscaping'
import { countKnownHeaders } from './headers'

export interface SheetRow {
  /** The row number that a spreadsheet shows: blank rows count, line breaks in a cell do not. */
  number: number
  cells: string[]
}

export interface Sheet {
  headers: string[]
  headerRowNumber: number
  rows: SheetRow[]
}

const DELIMITERS = [',', ';', '\t', '|']
const HEADER_SEARCH_ROW_COUNT = 30
const MAX_HEADER_LENGTH = 200
/** Bounds the work for a file that is padded with rows of empty cells. */
const MAX_RECORD_COUNT = 10 * MAX_IMPORT_ROWS

/** Anything but the characters that draw a rule or a fence, such as ----- or ```. */
const CONTENT = /[^-=_*`]/

function createRowLimitError(): ApiError {
  return new ApiError(413, 'import_too_many_rows', `file has more than ${MAX_IMPORT_ROWS} rows`)
}

function cleanCell(cell: string): string {
  return cell.trim() ? unescapeFormula(cell).replace(/\r\n?/g, '\n') : ''
}

/** Returns the rows that have content. */
function parseRows(
  text: string,
  options: Pick<Options, 'delimiter' | 'to' | 'skip_records_with_error'>,
): SheetRow[] {
  const rows: SheetRow[] = []
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    ignore_last_delimiters: MAX_IMPORT_COLUMNS + 1,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
    on_record(record, { records, empty_lines }) {
      if (records > MAX_RECORD_COUNT) throw createRowLimitError()
      const cells = record.map(cleanCell)
      if (cells.some((cell) => CONTENT.test(cell)))
        rows.push({ number: records + empty_lines, cells })
      return null
    },
  })
  return rows
}

interface HeaderCandidate {
  delimiter: string
  row: SheetRow
  knownCount: number
  filledCount: number
}

/** The row with the most known headers, or else the first of the widest, under any delimiter. */
function findHeader(text: string): HeaderCandidate | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true }
    return parseRows(text.slice(0, 100_000), options).map((row) => {
      const headers = row.cells.map((cell) => cell.slice(0, MAX_HEADER_LENGTH))
      const filledCount = headers.filter(Boolean).length
      return { delimiter, row, knownCount: countKnownHeaders(headers), filledCount }
    })
  })
  return candidates.sort((a, b) => b.knownCount - a.knownCount || b.filledCount - a.filledCount)[0]
}

function parseAllRows(text: string, delimiter: string): SheetRow[] {
  try {
    return parseRows(text, { delimiter })
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1
    const message = `Row ${rowNumber} has a quoted cell that is not closed before its delimiter`
    throw new ApiError(422, 'import_unclosed_quote', message, {
      fieldErrors: { row: String(rowNumber) },
    })
  }
}

/** Rows above the header are a title, and a repeat of the header is a page break. */
function splitHeader(rows: SheetRow[], headerRow: SheetRow): Sheet {
  return {
    headers: headerRow.cells.map((cell) => cell.trim().slice(0, MAX_HEADER_LENGTH)),
    headerRowNumber: headerRow.number,
    rows: rows.filter(
      ({ number, cells }) =>
        number > headerRow.number && !isDeepStrictEqual(cells, headerRow.cells),
    ),
  }
}

export function readSheet(text: string, hasHeader: boolean): Sheet {
  const header = findHeader(text)
  const rows = parseAllRows(text, header?.delimiter ?? ',')
  const headerRow = header?.row ?? { number: 0, cells: [] }
  const sheet = hasHeader
    ? splitHeader(rows, headerRow)
    : { headers: headerRow.cells.map(() => ''), headerRowNumber: 1, rows }

  if (sheet.rows.length === 0) throw new ApiError(422, 'import_empty', 'file has no data rows')
  if (sheet.rows.length > MAX_IMPORT_ROWS) throw createRowLimitError()
  if (sheet.headers.length > MAX_IMPORT_COLUMNS) {
    const message = `file has more than ${MAX_IMPORT_COLUMNS} columns`
    throw new ApiError(413, 'import_too_many_columns', message)
  }
  return sheet
}
