import { stringify } from 'csv-stringify/sync'
import { escapeFormula } from './formulaEscaping'

/** Maps each header to the function that gives a row's cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null | undefined>

/** Excel reads UTF-8 only after a byte-order mark. Quotes protect a cell's surrounding spaces. */
export function formatCsv<Row>(columns: CsvColumns<Row>, rows: Row[]): string {
  const cellGetters = Object.values(columns)
  const records = rows.map((row) => cellGetters.map((getCell) => getCell(row)))
  return stringify([Object.keys(columns), ...records], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /^\s|\s$|[;\t\r\n]/,
    cast: { string: escapeFormula },
  })
}
