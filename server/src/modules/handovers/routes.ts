import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, PageQuery } from '@/http/schemas'
import { declineOffer } from '@/modules/inbox/offers'
import { HandoverPreview, OfferResult } from '@/modules/inbox/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { Handover, HandoverAcceptance, HandoverCreate, HandoverResult } from './schemas'
import {
  acceptHandover,
  cancelHandover,
  getHandover,
  getHandoverPreview,
  listHandovers,
  startHandover,
} from './service'

export const handoverRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.post(
    '/properties/:id/handover',
    {
      schema: {
        operationId: 'startHandover',
        params: IdParams,
        body: HandoverCreate,
        response: { 201: Handover },
      },
    },
    async (request, reply) => {
      const handover = await runWrite(request, (context) =>
        startHandover(context, app.dependencies.configuration, request.params.id, request.body),
      )
      return reply.status(201).send(handover)
    },
  )

  app.get(
    '/properties/:id/handovers',
    {
      schema: {
        operationId: 'listHandovers',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: definePage(Handover) },
      },
    },
    (request) => listHandovers(app.dependencies, request.user.id, request.params.id, request.query),
  )

  app.get(
    '/handovers/:id',
    { schema: { operationId: 'getHandover', params: IdParams, response: { 200: Handover } } },
    (request) => getHandover(app.dependencies, request.user.id, request.params.id),
  )

  app.get(
    '/handovers/:id/preview',
    {
      schema: {
        operationId: 'getHandoverPreview',
        params: IdParams,
        response: { 200: HandoverPreview },
      },
    },
    (request) => getHandoverPreview(app.dependencies, request.user.id, request.params.id),
  )

  app.post(
    '/handovers/:id/accept',
    {
      schema: {
        operationId: 'acceptHandover',
        params: IdParams,
        body: HandoverAcceptance,
        response: { 200: HandoverResult },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        acceptHandover(
          context,
          app.dependencies.configuration,
          request.params.id,
          request.body?.keep_member_ids,
        ),
      ),
  )

  app.post(
    '/handovers/:id/decline',
    {
      schema: { operationId: 'declineHandover', params: IdParams, response: { 200: OfferResult } },
    },
    (request) =>
      runWrite(request, (context) =>
        declineOffer(context, app.dependencies.configuration, 'handover', request.params.id),
      ),
  )

  app.post(
    '/handovers/:id/cancel',
    { schema: { operationId: 'cancelHandover', params: IdParams, response: { 200: OfferResult } } },
    (request) => runWrite(request, (context) => cancelHandover(context, request.params.id)),
  )
}
