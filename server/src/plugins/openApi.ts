import swagger from '@fastify/swagger'
import fastifyPlugin from 'fastify-plugin'
import { componentSchemas, ErrorResponse } from '@/http/schemas'

export const openApiPlugin = fastifyPlugin(async (app) => {
  for (const schema of componentSchemas) app.addSchema(schema)

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lintel API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: (schema) => String(schema.$id) },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...schema,
        security: route.config?.isPublic ? [] : [{ session: [] }],
        response: Object.assign({ default: ErrorResponse }, schema?.response),
      },
    }),
  })
})
