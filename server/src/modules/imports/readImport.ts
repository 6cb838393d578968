import { convertRow } from './convertRow'
import { decodeText } from './decodeText'
import { decideLayout, type ImportDefaults } from './layout'
import { createExcerpt, createRowError } from './rowErrors'
import type { ImportOptions, ImportPreview } from './schemas'
import { readSheet } from './sheet'

export type ParsedImport = Omit<ImportPreview, 'duplicate_indexes'>

/** The preview and the import both call this, so an import adds exactly what was previewed. */
export async function readImport(
  bytes: Buffer,
  options: ImportOptions,
  defaults: ImportDefaults,
): Promise<ParsedImport> {
  const sheet = readSheet(await decodeText(bytes), options.has_header ?? true)
  const layout = decideLayout(sheet, options, defaults)
  const results = layout.mapping.includes('name')
    ? sheet.rows.map((row) => convertRow(row, layout))
    : [{ item: undefined, errors: [createRowError('no_name_column', sheet.headerRowNumber)] }]

  return {
    items: results.flatMap(({ item }) => item ?? []),
    validation_errors: results.flatMap(({ errors }) => errors),
    columns: sheet.headers.map((header, index) => {
      const example = sheet.rows.find(({ cells }) => cells[index])?.cells[index]
      return {
        header,
        field: layout.mapping[index] ?? null,
        example: example ? createExcerpt(example) : null,
      }
    }),
    currency: layout.currency,
    date_question: layout.dateQuestion,
    decimal_question: layout.decimalQuestion,
  }
}
