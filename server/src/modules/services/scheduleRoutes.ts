import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, RecordParams } from '@/http/schemas'
import { authoriseRead } from '@/modules/members/access'
import { runWrite } from '@/modules/writes/transaction'
import { listSchedules } from './repository'
import { createSchedule, deleteSchedule, getSchedule, updateSchedule } from './schedules'
import {
  ServiceListQuery,
  ServiceSchedule,
  ServiceScheduleCreate,
  ServiceScheduleUpdate,
} from './schemas'

export const serviceScheduleRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/properties/:id/service-schedules',
    {
      schema: {
        operationId: 'listServiceSchedules',
        params: IdParams,
        querystring: ServiceListQuery,
        response: { 200: definePage(ServiceSchedule) },
      },
    },
    async ({ user, params, query }) => {
      await authoriseRead(app.dependencies.database, user.id, params.id)
      return listSchedules(app.dependencies.database, params.id, query)
    },
  )

  app.get(
    '/properties/:id/service-schedules/:record_id',
    {
      schema: {
        operationId: 'getServiceSchedule',
        params: RecordParams,
        response: { 200: ServiceSchedule },
      },
    },
    async ({ user, params }) => {
      await authoriseRead(app.dependencies.database, user.id, params.id)
      return getSchedule(app.dependencies.database, params.id, params.record_id)
    },
  )

  app.patch(
    '/properties/:id/service-schedules/:record_id',
    {
      schema: {
        operationId: 'updateServiceSchedule',
        params: RecordParams,
        body: ServiceScheduleUpdate,
        response: { 200: ServiceSchedule },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        updateSchedule(context, request.params.id, request.params.record_id, request.body),
      ),
  )

  app.post(
    '/properties/:id/service-schedules',
    {
      schema: {
        operationId: 'createServiceSchedule',
        params: IdParams,
        body: ServiceScheduleCreate,
        response: { 201: ServiceSchedule },
      },
    },
    async (request, reply) => {
      const schedule = await runWrite(request, (context) =>
        createSchedule(context, request.params.id, request.body),
      )
      return reply.status(201).send(schedule)
    },
  )

  app.delete(
    '/properties/:id/service-schedules/:record_id',
    {
      schema: {
        operationId: 'deleteServiceSchedule',
        params: RecordParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await runWrite(request, (context) =>
        deleteSchedule(context, request.params.id, request.params.record_id),
      )
      return reply.status(204).send(null)
    },
  )
}
