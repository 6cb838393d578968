import { DrizzleQueryError } from 'drizzle-orm'
import type { FastifyServerOptions } from 'fastify'
import type { Configuration } from '@/configuration'
import { findDatabaseError } from '@/database/queries'

// Query errors repeat their bound parameters in the message, so only the SQL text is logged.
function serialiseError(error: Error): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '))
  const message =
    error instanceof DrizzleQueryError
      ? `SQLSTATE ${findDatabaseError(error)?.code ?? 'unknown'} in: ${error.query}`
      : error.message
  return { type: error.name, message, stack: frames.join('\n') }
}

/** Logs the route pattern and not the URL or client address, which can identify a person. */
export function createLoggerOptions(configuration: Configuration): FastifyServerOptions['logger'] {
  return {
    level: configuration.LOG_LEVEL,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: serialiseError,
    },
  }
}
