import {
  TEXT_FIELD_LIMITS,
  type ImportField,
  type RowErrorCode,
  type TextField,
} from '@domain/imports'
import { isPlaceholder, type CellResult } from './cells'
import type { Layout } from './layout'
import { createRowError } from './rowErrors'
import type { RowError } from './schemas'
import type { SheetRow } from './sheet'

/** Reads one row's cells by field, and collects their errors. */
export class RowReader {
  readonly errors: RowError[] = []

  constructor(
    private readonly row: SheetRow,
    readonly layout: Layout,
  ) {}

  getText(field: ImportField): string {
    return this.row.cells[this.layout.mapping.indexOf(field)] ?? ''
  }

  /** The filled cells of a field that can have several columns. */
  listCells(field: ImportField): { index: number; text: string }[] {
    return this.row.cells
      .map((text, index) => ({ index, text }))
      .filter(({ index, text }) => text && this.layout.mapping[index] === field)
  }

  addError(
    code: RowErrorCode,
    field: ImportField,
    details?: { text: string; maxLength: number },
  ): void {
    const index = this.layout.mapping.indexOf(field)
    const header = this.layout.headers[index] ?? ''
    const cell = { index, header, text: details?.text ?? this.getText(field) }
    this.errors.push({
      ...createRowError(code, this.row.number, cell),
      max_length: details?.maxLength,
    })
  }

  /** Lengths are in code points, as the items API counts them. */
  readText(field: TextField, text = this.getText(field)): string | null {
    const maxLength = TEXT_FIELD_LIMITS[field]
    if (
      text.length > maxLength &&
      Array.from(text.slice(0, 2 * maxLength + 1)).length > maxLength
    ) {
      this.addError('too_long', field, { text, maxLength })
    }
    return text || null
  }

  /** Null for an empty cell, a placeholder and an error. */
  readValue<Value>(field: ImportField, parse: (text: string) => CellResult<Value>): Value | null {
    const text = this.getText(field).trim()
    if (isPlaceholder(text)) return null
    const result = parse(text)
    if ('value' in result) return result.value
    this.addError(result.error, field)
    return null
  }
}
