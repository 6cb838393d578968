import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, PageQuery, RecordParams } from '@/http/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { Item, ItemBulkUpdate, ItemCount, ItemCreate, ItemSelection, ItemUpdate } from './schemas'
import {
  createItem,
  deleteItem,
  deleteItems,
  getItem,
  listItems,
  updateItem,
  updateItems,
} from './service'

export const itemRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/properties/:id/items',
    {
      schema: {
        operationId: 'listItems',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: definePage(Item) },
      },
      // A row is exactly an `Item`, and the native serialiser is faster than the compiled one.
      serializerCompiler: () => JSON.stringify,
    },
    ({ user, params, query }) => listItems(app.dependencies.database, user.id, params.id, query),
  )

  app.post(
    '/properties/:id/items',
    {
      schema: {
        operationId: 'createItem',
        description:
          "`category_id` and `brand_id` name the caller's own labels. Without an id, " +
          "`category_name` and `brand_name` are matched into the caller's lists or created.",
        params: IdParams,
        body: ItemCreate,
        response: { 201: Item },
      },
    },
    async (request, reply) => {
      const { params, body } = request
      const item = await runWrite(request, (context) => createItem(context, params.id, body))
      return reply.status(201).send(item)
    },
  )

  app.post(
    '/properties/:id/items/bulk-update',
    {
      schema: {
        operationId: 'updateItems',
        params: IdParams,
        body: ItemBulkUpdate,
        response: { 200: ItemCount },
      },
    },
    (request) =>
      runWrite(request, (context) => updateItems(context, request.params.id, request.body)),
  )

  app.post(
    '/properties/:id/items/bulk-delete',
    {
      schema: {
        operationId: 'deleteItems',
        params: IdParams,
        body: ItemSelection,
        response: { 200: ItemCount },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        deleteItems(context, request.params.id, request.body.item_ids),
      ),
  )

  app.get(
    '/properties/:id/items/:record_id',
    { schema: { operationId: 'getItem', params: RecordParams, response: { 200: Item } } },
    ({ user, params }) => getItem(app.dependencies.database, user.id, params.id, params.record_id),
  )

  app.patch(
    '/properties/:id/items/:record_id',
    {
      schema: {
        operationId: 'updateItem',
        params: RecordParams,
        body: ItemUpdate,
        response: { 200: Item },
      },
    },
    (request) => {
      const { params, body } = request
      return runWrite(request, (context) => updateItem(context, params.id, params.record_id, body))
    },
  )

  app.delete(
    '/properties/:id/items/:record_id',
    { schema: { operationId: 'deleteItem', params: RecordParams, response: { 204: NoContent } } },
    async (request, reply) => {
      const { params } = request
      await runWrite(request, (context) => deleteItem(context, params.id, params.record_id))
      return reply.status(204).send(null)
    },
  )
}
