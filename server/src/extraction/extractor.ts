import type { AllowedMimeType } from '@domain/limits'
import type { ScanFailureReason } from '@domain/scans'
import type { Extraction } from '@/modules/scans/schemas'

/** What the user's account and the clock add to the text of a receipt. */
export interface ReceiptContext {
  defaultCurrency: string
  /** The current time, in ISO 8601. */
  now: string
}

export interface ExtractionRequest extends ReceiptContext {
  path: string
  mime: AllowedMimeType
}

export type ExtractionOutcome =
  { extraction: Extraction } | { failureReason: ScanFailureReason; message: string }

export interface ReceiptExtractor {
  /**
   * Starts an extraction, or returns undefined if there is no capacity. The promise never rejects:
   * a timeout or a crash is an outcome, like an unreadable file.
   */
  tryExtract(request: ExtractionRequest): Promise<ExtractionOutcome> | undefined
  close(): Promise<void>
}
