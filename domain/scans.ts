export const SCAN_STATUSES = ['queued', 'extracting', 'review', 'saved', 'failed'] as const

/** Why a scan failed. The app has a sentence for each one. */
export const SCAN_FAILURE_REASONS = [
  'no_receipt',
  'corrupt_file',
  'password_protected',
  'image_too_large',
  'timeout',
  'extraction_failed',
] as const
export type ScanFailureReason = (typeof SCAN_FAILURE_REASONS)[number]

/** A field with a lower confidence is highlighted for the user to check. */
export const HIGH_CONFIDENCE = 0.8
export const MAX_LINE_ITEMS = 100
