import type { components, operations } from './schema.generated'

export type Schemas = components['schemas']

/** The JSON request body of an operation, such as `RequestBody<'createProperty'>`. */
export type RequestBody<Name extends keyof operations> = operations[Name] extends {
  requestBody?: { content: { 'application/json': infer Body } }
}
  ? Body
  : never
