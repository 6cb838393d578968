import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { sql } from 'drizzle-orm'
import Type from 'typebox'

export const healthRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      logLevel: 'warn',
      schema: {
        operationId: 'getHealth',
        response: { 200: Type.Object({ status: Type.String() }) },
      },
    },
    async () => {
      await app.dependencies.database.execute(sql`select 1`)
      return { status: 'ok' }
    },
  )
}
