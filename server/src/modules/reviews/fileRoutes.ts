import { createRequire } from 'node:module'
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import Type from 'typebox'
import { formatReference } from '@domain/inspections/snapshot'
import { MAX_IMAGE_EDGE } from '@domain/limits'
import { requireFound } from '@/http/apiError'
import { defineEnum } from '@/http/schemas'
import { renderJpeg } from '@/modules/files/images'
import { BinaryResponse, sendFile } from '@/modules/files/sendFile'
import type { FileRow } from '@/modules/files/tables'
import { ensureThumbnail } from '@/modules/files/thumbnails'
import { PAGE_SCRIPT } from './page/script'
import { authoriseToken } from './recipient'
import { findRecordedPdf, findSignedFile } from './repository'
import { TokenParams, TokenRecordParams } from './schemas'

const FONT_MODULES = {
  title: '@fontsource-variable/dm-sans/files/dm-sans-latin-wght-normal.woff2',
  text: '@fontsource-variable/source-sans-3/files/source-sans-3-latin-wght-normal.woff2',
  figures: '@fontsource/space-mono/files/space-mono-latin-700-normal.woff2',
}
const FontParams = Type.Object({ name: defineEnum(['title', 'text', 'figures']) })
const FONT_CACHE_CONTROL = 'public, max-age=604800'
/** Brief, so that a revoked link's photos do not stay in the browser. */
const PHOTO_CACHE_CONTROL = 'private, max-age=600'

const THUMBNAIL_LIMIT = { name: 'review_thumbnails', maxRequestCount: 5000, windowSeconds: 600 }
const PHOTO_LIMIT = { name: 'review_photos', maxRequestCount: 600, windowSeconds: 600 }
const PDF_LIMIT = { name: 'review_pdfs', maxRequestCount: 30, windowSeconds: 600 }

const response = { 200: BinaryResponse }

export const reviewFileRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app

  async function getSignedFile({ token, id }: { token: string; id: string }): Promise<FileRow> {
    const link = await authoriseToken(dependencies.database, token)
    const file = await findSignedFile(dependencies.database, link.inspection_id, id)
    return requireFound(file, 'file', id)
  }

  app.get(
    '/review/:token/files/:id',
    {
      config: { isPublic: true, clientLimit: PHOTO_LIMIT },
      schema: { operationId: 'getReviewPhoto', params: TokenRecordParams, response },
    },
    async ({ params }, reply) => {
      const file = await getSignedFile(params)
      const path = dependencies.storage.getPath(file.id)
      if (file.mime !== 'image/heic') return sendFile(reply, path, file.mime, PHOTO_CACHE_CONTROL)
      // Only Safari displays HEIC.
      const jpeg = await renderJpeg(path, file.mime, MAX_IMAGE_EDGE)
      return reply.type('image/jpeg').send(jpeg)
    },
  )

  app.get(
    '/review/:token/files/:id/thumbnail',
    {
      config: { isPublic: true, clientLimit: THUMBNAIL_LIMIT },
      schema: { operationId: 'getReviewThumbnail', params: TokenRecordParams, response },
    },
    async ({ params }, reply) => {
      const path = await ensureThumbnail(dependencies.storage, await getSignedFile(params))
      await sendFile(reply, path, 'image/jpeg', PHOTO_CACHE_CONTROL)
    },
  )

  app.get(
    '/review/:token/pdf',
    {
      config: { isPublic: true, clientLimit: PDF_LIMIT },
      schema: { operationId: 'getReviewPdf', params: TokenParams, response },
    },
    async ({ params }, reply) => {
      const { inspection_id } = await authoriseToken(dependencies.database, params.token)
      const pdf = await findRecordedPdf(dependencies.database, inspection_id)
      const { id, mime } = requireFound(pdf, 'PDF', inspection_id)
      const fileName = `Inspection report ${formatReference(inspection_id)}.pdf`
      reply.header('content-disposition', `attachment; filename="${fileName}"`)
      await sendFile(reply, dependencies.storage.getPath(id), mime)
    },
  )

  app.get(
    '/review-assets/page.js',
    { config: { isPublic: true }, schema: { operationId: 'getReviewScript', response } },
    (_request, reply) => reply.type('text/javascript; charset=utf-8').send(PAGE_SCRIPT),
  )

  app.get(
    '/review-assets/fonts/:name',
    {
      config: { isPublic: true },
      schema: { operationId: 'getReviewFont', params: FontParams, response },
    },
    async ({ params }, reply) => {
      const path = createRequire(import.meta.url).resolve(FONT_MODULES[params.name])
      await sendFile(reply, path, 'font/woff2', FONT_CACHE_CONTROL)
    },
  )
}
