import { randomUUID } from 'node:crypto'
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, PageQuery } from '@/http/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { extractScan } from './extraction'
import { listScans } from './repository'
import { ExtractionResult, Scan, ScanConfirmation, ScanCreate } from './schemas'
import { confirmScan, createScan, deleteScan, getScan } from './service'

export const scanRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/scans',
    {
      schema: {
        operationId: 'listScans',
        querystring: PageQuery,
        response: { 200: definePage(Scan) },
      },
    },
    (request) => listScans(app.dependencies.database, request.user.id, request.query),
  )

  app.post(
    '/scans',
    { schema: { operationId: 'createScan', body: ScanCreate, response: { 201: Scan } } },
    async (request, reply) => {
      const scan = await runWrite(request, (context) => createScan(context, request.body))
      return reply.status(201).send(scan)
    },
  )

  app.get(
    '/scans/:id',
    { schema: { operationId: 'getScan', params: IdParams, response: { 200: Scan } } },
    (request) => getScan(app.dependencies.database, request.user.id, request.params.id),
  )

  app.post(
    '/scans/:id/extract',
    {
      schema: { operationId: 'extractScan', params: IdParams, response: { 200: ExtractionResult } },
    },
    ({ user, params, headers, log }) => {
      const key = headers['idempotency-key']?.toString() ?? randomUUID()
      return extractScan(app.dependencies, { user, scanId: params.id, key }, log)
    },
  )

  app.post(
    '/scans/:id/confirm',
    {
      schema: {
        operationId: 'confirmScan',
        params: IdParams,
        body: ScanConfirmation,
        response: { 200: Scan },
      },
    },
    (request) =>
      runWrite(request, (context) => confirmScan(context, request.params.id, request.body)),
  )

  app.delete(
    '/scans/:id',
    { schema: { operationId: 'deleteScan', params: IdParams, response: { 204: NoContent } } },
    async (request, reply) => {
      await runWrite(request, (context) => deleteScan(context, request.params.id))
      return reply.status(204).send(null)
    },
  )
}
