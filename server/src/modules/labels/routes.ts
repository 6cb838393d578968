import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, PageQuery } from '@/http/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { LABEL_LISTS } from './lists'
import { listLabels } from './repository'
import { LabelCreate, LabelRecord, LabelUpdate } from './schemas'
import { createLabel, deleteLabel, renameLabel } from './service'

export const labelRoutes: FastifyPluginAsyncTypebox = async (app) => {
  for (const list of LABEL_LISTS) {
    app.get(
      list.path,
      {
        schema: {
          operationId: `list${list.pluralName}`,
          querystring: PageQuery,
          response: { 200: definePage(LabelRecord) },
        },
      },
      ({ user, query }) => listLabels(app.dependencies.database, list.table, user.id, query),
    )

    app.post(
      list.path,
      {
        schema: {
          operationId: `create${list.singularName}`,
          description: 'A name that the list holds in any letter case resolves to that label.',
          body: LabelCreate,
          response: { 201: LabelRecord },
        },
      },
      async (request, reply) => {
        const label = await runWrite(request, (context) => createLabel(context, list, request.body))
        return reply.status(201).send(label)
      },
    )

    app.patch(
      `${list.path}/:id`,
      {
        schema: {
          operationId: `rename${list.singularName}`,
          params: IdParams,
          body: LabelUpdate,
          response: { 200: LabelRecord },
        },
      },
      (request) =>
        runWrite(request, (context) => renameLabel(context, list, request.params.id, request.body)),
    )

    app.delete(
      `${list.path}/:id`,
      {
        schema: {
          operationId: `delete${list.singularName}`,
          params: IdParams,
          response: { 204: NoContent },
        },
      },
      async (request, reply) => {
        await runWrite(request, (context) => deleteLabel(context, list, request.params.id))
        return reply.status(204).send(null)
      },
    )
  }
}
