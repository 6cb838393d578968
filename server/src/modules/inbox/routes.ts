import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { Inbox } from './schemas'
import { getInbox } from './service'

export const inboxRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get('/inbox', { schema: { operationId: 'getInbox', response: { 200: Inbox } } }, (request) =>
    getInbox(app.dependencies, request.user),
  )
}
