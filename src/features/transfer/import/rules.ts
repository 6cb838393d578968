import {
  isAmbiguityError,
  MULTI_COLUMN_FIELDS,
  type ColumnMapping,
  type ImportField,
} from '@domain/imports'
import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import type { ImportOptions, ImportPreview } from './types'

export interface PreviewSummary {
  readyCount: number
  invalidCount: number
  duplicateCount: number
  hasNameColumn: boolean
  hasOpenQuestion: boolean
}

/** The errors to list. An open question is asked once instead of on each of its rows. */
export function listProblems(preview: ImportPreview): Schemas['ImportRowError'][] {
  return preview.validation_errors.filter((error) => !isAmbiguityError(error))
}

export function summarisePreview(preview: ImportPreview, options: ImportOptions): PreviewSummary {
  const duplicateCount = preview.duplicate_indexes.length
  return {
    readyCount: preview.items.length - (options.skip_duplicates ? duplicateCount : 0),
    invalidCount: new Set(listProblems(preview).map(({ row }) => row)).size,
    duplicateCount,
    hasNameColumn: preview.columns.some(({ field }) => field === 'name'),
    hasOpenQuestion: preview.validation_errors.some(isAmbiguityError),
  }
}

/** A field that takes one column leaves the column that had it. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const isExclusive = !!field && !MULTI_COLUMN_FIELDS.includes(field)
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field
    return isExclusive && currentField === field ? null : currentField
  })
}

export function getColumnTitle(header: string | null, columnIndex: number): string {
  return header || t('transfer.import.column', { number: columnIndex + 1 })
}
