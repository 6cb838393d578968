import type { ScanFailureReason } from '@domain/scans'

/** A file that cannot be read, as opposed to a fault in the extractor. */
export class ExtractionError extends Error {
  constructor(
    readonly reason: ScanFailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options)
  }
}
