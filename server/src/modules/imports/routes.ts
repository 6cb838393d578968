import multipart from '@fastify/multipart'
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import type { FastifyRequest } from 'fastify'
import { MAX_FILE_BYTES } from '@domain/limits'
import { IdParams } from '@/http/schemas'
import { assertPermission, authoriseRead } from '@/modules/members/access'
import { runWrite } from '@/modules/writes/transaction'
import { readImportForm } from './form'
import { readImport, type ParsedImport } from './readImport'
import { ImportOptions, ImportPreview, ImportResult } from './schemas'
import { importItems, listDuplicateIndexes } from './service'

const FORM_DESCRIPTION =
  'Takes a multipart body with a CSV `file` and any fields of `ImportOptions`, with `mapping` as JSON text.'

export const importRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const fieldCount = Object.keys(ImportOptions.properties).length
  await app.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: fieldCount },
  })

  /** Runs before the write transaction, so that parsing never holds the property's lock. */
  async function readRequest(
    request: FastifyRequest,
    propertyId: string,
  ): Promise<{ parsedImport: ParsedImport; options: ImportOptions }> {
    const { database, clock } = app.dependencies
    const { bytes, options } = await readImportForm(request.parts())
    assertPermission(await authoriseRead(database, request.user.id, propertyId), 'edit_records')
    const defaults = { currency: request.user.default_currency, now: clock.now() }
    return { parsedImport: await readImport(bytes, options, defaults), options }
  }

  app.post(
    '/properties/:id/imports/preview',
    {
      schema: {
        operationId: 'previewImport',
        description: `${FORM_DESCRIPTION} Saves nothing.`,
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: ImportPreview },
      },
    },
    async (request) => {
      const { id } = request.params
      const { parsedImport } = await readRequest(request, id)
      const duplicateIndexes = await listDuplicateIndexes(
        app.dependencies.database,
        id,
        parsedImport.items,
      )
      return { ...parsedImport, duplicate_indexes: duplicateIndexes }
    },
  )

  app.post(
    '/properties/:id/imports',
    {
      schema: {
        operationId: 'importItems',
        description: `${FORM_DESCRIPTION} Adds all of the preview's items or none, once for each Idempotency-Key.`,
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 201: ImportResult },
      },
    },
    async (request, reply) => {
      const { id } = request.params
      const { parsedImport, options } = await readRequest(request, id)
      const result = await runWrite(request, (context) =>
        importItems(context, id, parsedImport, options),
      )
      return reply.status(201).send(result)
    },
  )
}
