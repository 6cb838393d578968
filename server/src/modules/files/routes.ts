import multipart from '@fastify/multipart'
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import Type from 'typebox'
import { ALLOWED_MIME_TYPES, MAX_FILE_BYTES } from '@domain/limits'
import { requireFound } from '@/http/apiError'
import { defineComponent, defineEnum, Id } from '@/http/schemas'
import { listReadableFiles } from './access'
import { BinaryResponse, sendFile } from './sendFile'
import type { FileRow } from './tables'
import { ensureThumbnail } from './thumbnails'
import { storeUpload } from './upload'

const KeyParams = Type.Object({ key: Id })
const StoredFile = defineComponent(
  'StoredFile',
  Type.Object({
    storage_key: Id,
    mime: defineEnum(ALLOWED_MIME_TYPES),
    size_bytes: Type.Integer(),
    sha256: Type.String(),
  }),
)

export const fileRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 4 } })

  async function getReadableFile(userId: string, key: string): Promise<FileRow> {
    const [file] = await listReadableFiles(app.dependencies.database, userId, [key])
    return requireFound(file, 'file', key)
  }

  app.post(
    '/files',
    {
      schema: {
        operationId: 'uploadFile',
        description: 'Takes a multipart body with `file` and, optionally, a client-made `id`.',
        consumes: ['multipart/form-data'],
        response: { 201: StoredFile },
      },
    },
    async (request, reply) => {
      try {
        const file = await storeUpload(app.dependencies, request.user.id, request.parts())
        return reply.status(201).send({ ...file, storage_key: file.id })
      } finally {
        // After a failed disk write the parser stops reading. The client would block on the rest of
        // its body, and so would the next request on the connection.
        request.raw.unpipe().resume()
      }
    },
  )

  app.get(
    '/files/:key',
    { schema: { operationId: 'getFile', params: KeyParams, response: { 200: BinaryResponse } } },
    async (request, reply) => {
      const file = await getReadableFile(request.user.id, request.params.key)
      await sendFile(reply, app.dependencies.storage.getPath(file.id), file.mime)
    },
  )

  app.get(
    '/files/:key/thumbnail',
    {
      schema: { operationId: 'getThumbnail', params: KeyParams, response: { 200: BinaryResponse } },
    },
    async (request, reply) => {
      const file = await getReadableFile(request.user.id, request.params.key)
      await sendFile(reply, await ensureThumbnail(app.dependencies.storage, file), 'image/jpeg')
    },
  )
}
