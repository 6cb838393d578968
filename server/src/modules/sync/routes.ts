import compress from '@fastify/compress'
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { PullRequest, PullResponse } from './schemas'
import { pullChanges } from './service'

export const syncRoutes: FastifyPluginAsyncTypebox = async (app) => {
  // A full page is about 1 MB of repetitive JSON, which a weak signal cannot fetch within the app's
  // timeout. Request bodies stay uncompressed, so that the body limit bounds their size.
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false })

  app.post(
    '/sync/pull',
    { schema: { operationId: 'pullChanges', body: PullRequest, response: { 200: PullResponse } } },
    (request) => pullChanges(app.dependencies.database, request.user.id, request.body),
  )
}
