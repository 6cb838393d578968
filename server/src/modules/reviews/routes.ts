import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams } from '@/http/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { ReplyCreate, ReviewComment, ReviewLink, ReviewLinkCreate } from './schemas'
import { createLink, createReply, listLinks, revokeLink } from './service'

export const reviewLinkRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/inspections/:id/review-links',
    {
      schema: {
        operationId: 'listReviewLinks',
        params: IdParams,
        response: { 200: definePage(ReviewLink) },
      },
    },
    async ({ user, params }) => ({
      data: await listLinks(app.dependencies.database, user.id, params.id),
      next_cursor: null,
    }),
  )

  app.post(
    '/inspections/:id/review-links',
    {
      schema: {
        operationId: 'createReviewLink',
        params: IdParams,
        body: ReviewLinkCreate,
        response: { 201: ReviewLink },
      },
    },
    async (request, reply) => {
      const link = await runWrite(request, (context) =>
        createLink(context, app.dependencies.configuration, request.params.id, request.body),
      )
      return reply.status(201).send(link)
    },
  )

  app.post(
    '/review-links/:id/revoke',
    {
      schema: { operationId: 'revokeReviewLink', params: IdParams, response: { 200: ReviewLink } },
    },
    (request) => runWrite(request, (context) => revokeLink(context, request.params.id)),
  )

  app.post(
    '/review-links/:id/replies',
    {
      schema: {
        operationId: 'createReviewReply',
        params: IdParams,
        body: ReplyCreate,
        response: { 201: ReviewComment },
      },
    },
    async (request, reply) => {
      const comment = await runWrite(request, (context) =>
        createReply(context, app.dependencies.configuration, request.params.id, request.body),
      )
      return reply.status(201).send(comment)
    },
  )
}
