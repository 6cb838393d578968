import { Ajv, type Options } from 'ajv'
import addFormats from 'ajv-formats'
import fastifyPlugin from 'fastify-plugin'
import { componentSchemas } from '@/http/schemas'

/** `removeAdditional` lets a service spread a validated body into a row. */
export function createValidator(options: Options = {}): Ajv {
  const validator = new Ajv({
    removeAdditional: 'all',
    useDefaults: true,
    allowUnionTypes: true,
    ...options,
  })
  addFormats(validator)
  return validator.addSchema(componentSchemas)
}

/** Coerces query strings and path parameters only. In a body, coercion would turn null into 0. */
export const validationPlugin = fastifyPlugin(async (app) => {
  const bodyValidator = createValidator()
  const urlValidator = createValidator({ coerceTypes: true })
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? bodyValidator : urlValidator).compile(schema),
  )

  // HTTP clients, axios among them, name a type for an absent body, which Fastify would then parse.
  app.addHook('onRequest', async ({ raw: { headers } }) => {
    const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0
    if (!hasBody) delete headers['content-type']
  })
})
