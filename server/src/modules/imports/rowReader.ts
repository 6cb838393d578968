import {
  isValueError,
  TEXT_FIELD_LIMITS,
  type ImportField,
  type RowErrorCode,
  type TextField,
} from '@domain/imports'
import { cutToLength, isPlaceholder, type CellResult } from './cells'
import { getHeaderLabel } from './headers'
import type { Layout } from './layout'
import { createRowError } from './rowErrors'
import type { RowError } from './schemas'
import type { SheetRow } from './sheet'

/** Reads one row's cells by field, and collects their errors. */
export class RowReader {
  readonly errors: RowError[] = []
  /** With `keep_invalid_values`: the invalid cells, as lines for the notes. */
  readonly keptLines: string[] = []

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
    text = this.getText(field),
    maxLength?: number,
  ): void {
    const index = this.layout.mapping.indexOf(field)
    const header = this.layout.headers[index] ?? ''
    if (this.layout.keepsInvalidValues && isValueError({ code, field })) {
      this.keptLines.push(`${getHeaderLabel(header || field)}: ${text}`)
      return
    }
    const error = createRowError(code, this.row.number, { field, index, header, text })
    this.errors.push({ ...error, max_length: maxLength })
  }

  /** A text above its limit is an error, and is returned cut. The limits count code points. */
  readText(field: TextField, text = this.getText(field)): string | null {
    const maxLength = TEXT_FIELD_LIMITS[field]
    const cutText = cutToLength(text, maxLength)
    if (cutText !== text) this.addError('too_long', field, text, maxLength)
    return cutText || null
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
