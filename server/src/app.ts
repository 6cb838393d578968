import { readFileSync } from 'node:fs'
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import Fastify, { type FastifyInstance } from 'fastify'
import type { Configuration } from '@/configuration'
import type { Dependencies } from '@/dependencies'
import { registerRoutes } from '@/modules/routes'
import { authenticationPlugin } from '@/plugins/authentication'
import { epochPlugin } from '@/plugins/epoch'
import { errorsPlugin, sendError } from '@/plugins/errors'
import { createLoggerOptions } from '@/plugins/logging'
import { openApiPlugin } from '@/plugins/openApi'
import { SERVER_TIME_HEADER, transportPlugin } from '@/plugins/transport'
import { validationPlugin } from '@/plugins/validation'

function readTlsOptions(configuration: Configuration): { cert: Buffer; key: Buffer } | null {
  const { TLS_CERTIFICATE_FILE, TLS_KEY_FILE } = configuration
  if (!TLS_CERTIFICATE_FILE || !TLS_KEY_FILE) return null
  return { cert: readFileSync(TLS_CERTIFICATE_FILE), key: readFileSync(TLS_KEY_FILE) }
}

export async function buildApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const { configuration } = dependencies
  const app = Fastify({
    https: readTlsOptions(configuration),
    trustProxy: configuration.TRUSTED_PROXIES ?? false,
    logger: createLoggerOptions(configuration),
    frameworkErrors: sendError,
  })
  app.decorate('dependencies', dependencies)

  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'same-site' } })
  await app.register(cors, {
    origin: configuration.CORS_ORIGINS?.split(',') ?? false,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'retry-after', 'content-disposition'],
    maxAge: 600,
  })
  await app.register(errorsPlugin)
  await app.register(transportPlugin)
  await app.register(validationPlugin)
  await app.register(openApiPlugin)
  await app.register(authenticationPlugin)
  await app.register(epochPlugin)
  await registerRoutes(app)
  return app
}
