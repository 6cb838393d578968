import type { ErrorCode } from '@domain/errorCodes'

interface ApiErrorDetails {
  fieldErrors?: Record<string, string>
  retryAfterSeconds?: number
  /** Further response fields, which the route's schema for this status must declare. */
  extraFields?: Record<string, unknown>
}

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message)
  }
}

export function createNotFoundError(recordType: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `No accessible ${recordType} has id ${id}`)
}

export function requireFound<Row>(row: Row | undefined, recordType: string, id: string): Row {
  if (row === undefined) throw createNotFoundError(recordType, id)
  return row
}

/** For an id in a request body that names a missing record, or one outside the caller's reach. */
export function createInvalidReferenceError(field: string, id: string): ApiError {
  return new ApiError(422, 'invalid_reference', `${field} ${id} is not an accessible record`, {
    fieldErrors: { [field]: 'is not an accessible record' },
  })
}
