import type { Schemas } from '@/api/types'
import type { PickedFile } from '@/platform/types'

export type ImportOptions = Schemas['ImportOptions']
export type ImportPreview = Schemas['ImportPreview']

export interface ImportFile extends PickedFile {
  /** The import's idempotency key: however often it is confirmed, one pick adds its items once. */
  id: string
}

/** The props of every part of the review. */
export interface ReviewProps {
  preview: ImportPreview
  options: ImportOptions
  onChange: (changes: ImportOptions) => void
}
