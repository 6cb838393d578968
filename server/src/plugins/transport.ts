import fastifyPlugin from 'fastify-plugin'
import { ApiError } from '@/http/apiError'

/** Epoch milliseconds. The app derives its clock offset from this header. */
export const SERVER_TIME_HEADER = 'lintel-server-time'

export const transportPlugin = fastifyPlugin(async (app) => {
  const { clock, configuration } = app.dependencies

  app.addHook('onRequest', async (request, reply) => {
    reply.header(SERVER_TIME_HEADER, clock.now().getTime())
    const isHealthCheck = request.routeOptions.url === '/health'
    if (configuration.NODE_ENV === 'production' && request.protocol !== 'https' && !isHealthCheck) {
      throw new ApiError(426, 'tls_required', `Expected https; received ${request.protocol}`)
    }
  })

  // Closing drops only the connections that are idle at that moment. Without this, one that was
  // busy would stay open for its keep-alive period and outlast the shutdown timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1
  })
})
