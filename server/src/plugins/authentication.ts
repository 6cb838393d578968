import fastifyPlugin from 'fastify-plugin'
import { ApiError } from '@/http/apiError'
import type { User } from '@/modules/accounts/schemas'
import { prepareSessionLookup } from '@/modules/accounts/sessions'

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route requires a session unless it sets this. */
    isPublic?: boolean
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: User
  }
}

export function getBearerToken(authorization: string | undefined): string | undefined {
  return /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1]
}

export const authenticationPlugin = fastifyPlugin(async (app) => {
  app.decorateRequest('user')
  const findSessionUser = prepareSessionLookup(app.dependencies.database)

  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return
    const token = getBearerToken(request.headers.authorization)
    const user = token && (await findSessionUser(token))
    if (!user) {
      throw new ApiError(401, 'unauthenticated', 'The Authorization header has no valid session')
    }
    request.user = user
  })
})
