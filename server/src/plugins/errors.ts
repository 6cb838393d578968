import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import fastifyPlugin from 'fastify-plugin'
import { findDatabaseError } from '@/database/queries'
import { ApiError } from '@/http/apiError'

const RETRY_DETAILS = { retryAfterSeconds: 5 }
const CONNECTION_FAILURE =
  /ECONNREFUSED|ECONNRESET|Connection terminated|not queryable|timeout exceeded/

function convertValidationError(error: FastifyError): ApiError {
  const fieldErrors = Object.fromEntries(
    (error.validation ?? []).map(({ instancePath, params, message }) => [
      [instancePath.slice(1), params.missingProperty].filter(Boolean).join('/'),
      message ?? 'is invalid',
    ]),
  )
  return new ApiError(400, 'validation_failed', error.message, { fieldErrors })
}

function convertSqlState(sqlState: string, constraint = 'unnamed'): ApiError | undefined {
  if (sqlState === '23505') {
    return new ApiError(409, 'conflict', `A value violates the unique constraint ${constraint}`)
  }
  if (sqlState === '23503') {
    return new ApiError(422, 'invalid_reference', `An id violates the foreign key ${constraint}`)
  }
  // Class 22 is "data exception": a NUL character, or a date or number out of range.
  if (sqlState.startsWith('22') || sqlState === '23514') {
    return new ApiError(400, 'validation_failed', `A value cannot be stored (SQLSTATE ${sqlState})`)
  }
  if (/^(08|40|53|57P)/.test(sqlState)) {
    return new ApiError(503, 'unavailable', `The database returned ${sqlState}`, RETRY_DETAILS)
  }
  return undefined
}

function convertError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error
  if (error.validation) return convertValidationError(error)
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') {
    return new ApiError(507, 'storage_full', 'STORAGE_DIRECTORY has no free space', RETRY_DETAILS)
  }
  const databaseError = findDatabaseError(error)
  if (databaseError?.code) return convertSqlState(databaseError.code, databaseError.constraint)
  if (error.statusCode === 413) return new ApiError(413, 'payload_too_large', error.message)
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'validation_failed', error.message)
  }
  const rootError = error.cause instanceof Error ? error.cause : error
  if (
    CONNECTION_FAILURE.test(`${'code' in rootError ? rootError.code : ''} ${rootError.message}`)
  ) {
    return new ApiError(503, 'unavailable', 'The database is unreachable', RETRY_DETAILS)
  }
  return undefined
}

/** Logs a failure and sets the reply's status and headers. The caller sends the body. */
export function prepareErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): ApiError {
  const apiError =
    convertError(error) ?? new ApiError(500, 'internal_error', `Request ${request.id} failed`)
  const { statusCode, details } = apiError
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed')
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds)
  reply.status(statusCode)
  return apiError
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = prepareErrorReply(error, request, reply)
  reply
    .type('application/json')
    .send({ ...details.extraFields, code, message, field_errors: details.fieldErrors })
}

export const errorsPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler(sendError)
  app.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `No ${request.method} operation has this path`)
  })
})
