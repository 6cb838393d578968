import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { formatUtcDate } from '@domain/calendarDates'
import { listAlerts } from './repository'
import { AlertPage, AlertQuery } from './schemas'

export const alertRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/alerts',
    {
      schema: { operationId: 'listAlerts', querystring: AlertQuery, response: { 200: AlertPage } },
    },
    ({ user, query }) => {
      const { database, clock } = app.dependencies
      const today = query.today ?? formatUtcDate(clock.now())
      return listAlerts(database, user.id, { ...query, today })
    },
  )
}
