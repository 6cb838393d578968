import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, RecordParams } from '@/http/schemas'
import { authoriseRead } from '@/modules/members/access'
import { runWrite } from '@/modules/writes/transaction'
import { createAttachment, deleteAttachment } from './attachments'
import { createRecord, deleteRecord, getRecord, updateRecord } from './records'
import { listRecords } from './repository'
import {
  ServiceAttachment,
  ServiceAttachmentCreate,
  ServiceListQuery,
  ServiceRecordCreate,
  ServiceRecordDetail,
  ServiceRecordUpdate,
} from './schemas'

export const serviceRecordRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/properties/:id/service-records',
    {
      schema: {
        operationId: 'listServiceRecords',
        params: IdParams,
        querystring: ServiceListQuery,
        response: { 200: definePage(ServiceRecordDetail) },
      },
    },
    async ({ user, params, query }) => {
      await authoriseRead(app.dependencies.database, user.id, params.id)
      return listRecords(app.dependencies.database, params.id, query)
    },
  )

  app.get(
    '/properties/:id/service-records/:record_id',
    {
      schema: {
        operationId: 'getServiceRecord',
        params: RecordParams,
        response: { 200: ServiceRecordDetail },
      },
    },
    async ({ user, params }) => {
      await authoriseRead(app.dependencies.database, user.id, params.id)
      return getRecord(app.dependencies.database, params.id, params.record_id)
    },
  )

  app.patch(
    '/properties/:id/service-records/:record_id',
    {
      schema: {
        operationId: 'updateServiceRecord',
        params: RecordParams,
        body: ServiceRecordUpdate,
        response: { 200: ServiceRecordDetail },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        updateRecord(context, request.params.id, request.params.record_id, request.body),
      ),
  )

  app.post(
    '/properties/:id/service-records',
    {
      schema: {
        operationId: 'createServiceRecord',
        params: IdParams,
        body: ServiceRecordCreate,
        response: { 201: ServiceRecordDetail },
      },
    },
    async (request, reply) => {
      const record = await runWrite(request, (context) =>
        createRecord(context, request.params.id, request.body),
      )
      return reply.status(201).send(record)
    },
  )

  app.delete(
    '/properties/:id/service-records/:record_id',
    {
      schema: {
        operationId: 'deleteServiceRecord',
        params: RecordParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await runWrite(request, (context) =>
        deleteRecord(context, request.params.id, request.params.record_id),
      )
      return reply.status(204).send(null)
    },
  )

  app.post(
    '/properties/:id/service-attachments',
    {
      schema: {
        operationId: 'createServiceAttachment',
        params: IdParams,
        body: ServiceAttachmentCreate,
        response: { 201: ServiceAttachment },
      },
    },
    async (request, reply) => {
      const attachment = await runWrite(request, (context) =>
        createAttachment(context, request.params.id, request.body),
      )
      return reply.status(201).send(attachment)
    },
  )

  app.delete(
    '/properties/:id/service-attachments/:record_id',
    {
      schema: {
        operationId: 'deleteServiceAttachment',
        params: RecordParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await runWrite(request, (context) =>
        deleteAttachment(context, request.params.id, request.params.record_id),
      )
      return reply.status(204).send(null)
    },
  )
}
