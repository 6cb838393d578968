import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, PageQuery } from '@/http/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { listProperties } from './repository'
import { Property, PropertyCreate, PropertyUpdate } from './schemas'
import { createProperty, deleteProperty, getProperty, updateProperty } from './service'

export const propertyRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/properties',
    {
      schema: {
        operationId: 'listProperties',
        querystring: PageQuery,
        response: { 200: definePage(Property) },
      },
    },
    (request) => listProperties(app.dependencies.database, request.user.id, request.query),
  )

  app.post(
    '/properties',
    {
      schema: { operationId: 'createProperty', body: PropertyCreate, response: { 201: Property } },
    },
    async (request, reply) => {
      const property = await runWrite(request, (context) => createProperty(context, request.body))
      return reply.status(201).send(property)
    },
  )

  app.get(
    '/properties/:id',
    { schema: { operationId: 'getProperty', params: IdParams, response: { 200: Property } } },
    (request) => getProperty(app.dependencies.database, request.user.id, request.params.id),
  )

  app.patch(
    '/properties/:id',
    {
      schema: {
        operationId: 'updateProperty',
        params: IdParams,
        body: PropertyUpdate,
        response: { 200: Property },
      },
    },
    (request) =>
      runWrite(request, (context) => updateProperty(context, request.params.id, request.body)),
  )

  app.delete(
    '/properties/:id',
    { schema: { operationId: 'deleteProperty', params: IdParams, response: { 204: NoContent } } },
    async (request, reply) => {
      await runWrite(request, (context) => deleteProperty(context, request.params.id))
      return reply.status(204).send(null)
    },
  )
}
