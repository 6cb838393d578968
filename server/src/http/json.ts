import { ApiError } from './apiError'

/** Parses a request field that holds JSON text. */
export function parseJsonText(text: string, field: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw new ApiError(400, 'validation_failed', `${field} is not JSON text`)
  }
}
