/** Every `code` in an API error. The app has a sentence for each one. */
export const ERROR_CODES = [
  'validation_failed',
  'unauthenticated',
  'invalid_credentials',
  'email_taken',
  'email_not_verified',
  'forbidden',
  'not_found',
  'conflict',
  'stale_write',
  'invalid_reference',
  'payload_too_large',
  'file_too_large',
  'unsupported_file_type',
  'image_too_large',
  'corrupt_file',
  'rate_limited',
  'tls_required',
  'storage_full',
  'unavailable',
  'internal_error',
] as const
export type ErrorCode = (typeof ERROR_CODES)[number]
