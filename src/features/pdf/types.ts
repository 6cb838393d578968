import type { SafeHtml } from '@domain/html'
import type { PageLayout, Platform } from '@/platform/types'
import type { FileStore } from '@/sync/fileStore'

/** A stored PDF whose pages are inserted. `fallback` is printed if it is absent or encrypted. */
export interface PdfAttachment {
  pdfKey: string
  fallback: SafeHtml
}

/**
 * Self-contained markup with at most about 20 photos, or an attachment. A long document is printed
 * in sections, and a section can end after any block.
 */
export type PdfBlock = SafeHtml | PdfAttachment

export interface PdfDocument {
  /** The PDF's title and the stem of its file name. */
  title: string
  /** Stamped on every page beside the page number, in a font with Latin letters only. */
  reference: string
  /** Stamped across every page, such as "DRAFT". */
  watermark?: string
  /** CSS that follows the base styles. */
  styles?: string
  blocks: PdfBlock[]
}

export interface PdfFile {
  title: string
  uri: string
}

export interface CreatedPdf extends PdfFile {
  sizeBytes: number
  pageCount: number
}

export interface PdfTools extends Pick<Platform, 'fileSystem' | 'images' | 'printer'> {
  files: Pick<FileStore, 'getUri' | 'findUri'>
  layout: PageLayout
  /** Resolves to `@font-face` rules with data URIs. */
  loadFontFaces: () => Promise<string>
}
