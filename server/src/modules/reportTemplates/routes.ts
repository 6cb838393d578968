import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, PageQuery } from '@/http/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { listReportTemplates } from './repository'
import { ReportTemplate, ReportTemplateCreate, ReportTemplateUpdate } from './schemas'
import { createReportTemplate, deleteReportTemplate, updateReportTemplate } from './service'

export const reportTemplateRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/report-templates',
    {
      schema: {
        operationId: 'listReportTemplates',
        querystring: PageQuery,
        response: { 200: definePage(ReportTemplate) },
      },
    },
    ({ user, query }) => listReportTemplates(app.dependencies.database, user.id, query),
  )

  app.post(
    '/report-templates',
    {
      schema: {
        operationId: 'createReportTemplate',
        body: ReportTemplateCreate,
        response: { 201: ReportTemplate },
      },
    },
    async (request, reply) => {
      const template = await runWrite(request, (context) =>
        createReportTemplate(context, request.body),
      )
      return reply.status(201).send(template)
    },
  )

  app.patch(
    '/report-templates/:id',
    {
      schema: {
        operationId: 'updateReportTemplate',
        params: IdParams,
        body: ReportTemplateUpdate,
        response: { 200: ReportTemplate },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        updateReportTemplate(context, request.params.id, request.body),
      ),
  )

  app.delete(
    '/report-templates/:id',
    {
      schema: {
        operationId: 'deleteReportTemplate',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await runWrite(request, (context) => deleteReportTemplate(context, request.params.id))
      return reply.status(204).send(null)
    },
  )
}
