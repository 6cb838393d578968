import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { IdParams } from '@/http/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { PropertyPreference, PropertyPreferenceUpdate } from './schemas'
import { setPropertyPreference } from './service'

export const preferenceRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.put(
    '/properties/:id/preferences',
    {
      schema: {
        operationId: 'setPropertyPreference',
        description: "Sets the caller's group and mute. An omitted field keeps its value.",
        params: IdParams,
        body: PropertyPreferenceUpdate,
        response: { 200: PropertyPreference },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        setPropertyPreference(context, request.params.id, request.body),
      ),
  )
}
