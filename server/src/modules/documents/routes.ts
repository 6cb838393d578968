import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, PageQuery, RecordParams } from '@/http/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { DocumentCreate, DocumentLinkChanges, DocumentUpdate, LinkedDocument } from './schemas'
import {
  changeDocumentLinks,
  createDocument,
  deleteDocument,
  getDocument,
  listDocuments,
  updateDocument,
} from './service'

export const documentRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/properties/:id/documents',
    {
      schema: {
        operationId: 'listDocuments',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: definePage(LinkedDocument) },
      },
    },
    ({ user, params, query }) =>
      listDocuments(app.dependencies.database, user.id, params.id, query),
  )

  app.post(
    '/properties/:id/documents',
    {
      schema: {
        operationId: 'createDocument',
        params: IdParams,
        body: DocumentCreate,
        response: { 201: LinkedDocument },
      },
    },
    async (request, reply) => {
      const document = await runWrite(request, (context) =>
        createDocument(context, request.params.id, request.body),
      )
      return reply.status(201).send(document)
    },
  )

  app.get(
    '/properties/:id/documents/:record_id',
    {
      schema: {
        operationId: 'getDocument',
        params: RecordParams,
        response: { 200: LinkedDocument },
      },
    },
    ({ user, params }) =>
      getDocument(app.dependencies.database, user.id, params.id, params.record_id),
  )

  app.patch(
    '/properties/:id/documents/:record_id',
    {
      schema: {
        operationId: 'updateDocument',
        description: "A changed `item_id` replaces all of the document's links.",
        params: RecordParams,
        body: DocumentUpdate,
        response: { 200: LinkedDocument },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        updateDocument(context, request.params.id, request.params.record_id, request.body),
      ),
  )

  app.post(
    '/properties/:id/documents/:record_id/links',
    {
      schema: {
        operationId: 'changeDocumentLinks',
        description: "Adds and removes links, and leaves the document's other links in place.",
        params: RecordParams,
        body: DocumentLinkChanges,
        response: { 200: LinkedDocument },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        changeDocumentLinks(context, request.params.id, request.params.record_id, request.body),
      ),
  )

  app.delete(
    '/properties/:id/documents/:record_id',
    {
      schema: { operationId: 'deleteDocument', params: RecordParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      const { params } = request
      await runWrite(request, (context) => deleteDocument(context, params.id, params.record_id))
      return reply.status(204).send(null)
    },
  )
}
