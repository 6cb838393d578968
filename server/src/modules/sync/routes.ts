import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { PullRequest, PullResponse } from './schemas'
import { pullChanges } from './service'

export const syncRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.post(
    '/sync/pull',
    { schema: { operationId: 'pullChanges', body: PullRequest, response: { 200: PullResponse } } },
    (request) => pullChanges(app.dependencies.database, request.user.id, request.body),
  )
}
