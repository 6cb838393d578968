import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, PageQuery, RecordParams } from '@/http/schemas'
import { authoriseRead } from '@/modules/members/access'
import { runWrite } from '@/modules/writes/transaction'
import { applyChanges, ChangesEnvelope } from './changes'
import { finaliseInspection } from './finalise'
import { recordPdf } from './pdf'
import { listInspections } from './repository'
import {
  ChangeResults,
  ChangesRequest,
  FinaliseRequest,
  Inspection,
  InspectionCreate,
  InspectionReport,
  InspectionUpdate,
  PdfRequest,
} from './schemas'
import { createInspection, deleteInspection, getReport, updateInspection } from './service'
import { validator } from './validation'

/** Above the largest comparison: two reports with every note at its limit, in 4-byte characters. */
const MAX_REPORT_BYTES = 128 * 1024 * 1024

export const inspectionRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/properties/:id/inspections',
    {
      schema: {
        operationId: 'listInspections',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: definePage(Inspection) },
      },
    },
    async ({ user, params, query }) => {
      await authoriseRead(app.dependencies.database, user.id, params.id)
      return listInspections(app.dependencies.database, params.id, query)
    },
  )

  app.post(
    '/properties/:id/inspections',
    {
      bodyLimit: MAX_REPORT_BYTES,
      schema: {
        operationId: 'createInspection',
        params: IdParams,
        body: InspectionCreate,
        response: { 201: Inspection },
      },
    },
    async (request, reply) => {
      const inspection = await runWrite(request, (context) =>
        createInspection(context, request.params.id, request.body),
      )
      return reply.status(201).send(inspection)
    },
  )

  app.get(
    '/properties/:id/inspections/:record_id',
    {
      schema: {
        operationId: 'getPropertyInspection',
        params: RecordParams,
        response: { 200: InspectionReport },
      },
    },
    ({ user, params }) =>
      getReport(app.dependencies.database, user.id, params.record_id, params.id),
  )

  app.patch(
    '/properties/:id/inspections/:record_id',
    {
      schema: {
        operationId: 'updateInspection',
        params: RecordParams,
        body: InspectionUpdate,
        response: { 200: Inspection },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        updateInspection(context, request.params.id, request.params.record_id, request.body),
      ),
  )

  app.delete(
    '/properties/:id/inspections/:record_id',
    {
      schema: {
        operationId: 'deleteInspection',
        params: RecordParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      const { id, record_id } = request.params
      await runWrite(request, (context) => deleteInspection(context, id, record_id))
      return reply.status(204).send(null)
    },
  )

  app.get(
    '/inspections/:id',
    {
      schema: {
        operationId: 'getInspection',
        params: IdParams,
        response: { 200: InspectionReport },
      },
    },
    ({ user, params }) => getReport(app.dependencies.database, user.id, params.id),
  )

  app.post(
    '/inspections/:id/changes',
    {
      bodyLimit: MAX_REPORT_BYTES,
      schema: {
        operationId: 'applyInspectionChanges',
        params: IdParams,
        body: ChangesRequest,
        response: { 200: ChangeResults },
      },
      validatorCompiler: ({ schema, httpPart }) =>
        validator.compile(httpPart === 'body' ? ChangesEnvelope : schema),
    },
    (request) =>
      runWrite(request, (context) =>
        applyChanges(context, request.params.id, request.body.changes),
      ),
  )

  app.post(
    '/inspections/:id/finalise',
    {
      bodyLimit: MAX_REPORT_BYTES,
      schema: {
        operationId: 'finaliseInspection',
        params: IdParams,
        body: FinaliseRequest,
        response: { 200: Inspection },
      },
    },
    (request) =>
      runWrite(request, (context) => finaliseInspection(context, request.params.id, request.body)),
  )

  app.post(
    '/inspections/:id/pdf',
    {
      schema: {
        operationId: 'recordInspectionPdf',
        params: IdParams,
        body: PdfRequest,
        response: { 200: Inspection },
      },
    },
    (request) =>
      runWrite(request, (context) => recordPdf(context, request.params.id, request.body)),
  )
}
