import { parse as parseQueryString } from 'node:querystring'
import formBody from '@fastify/formbody'
import multipart from '@fastify/multipart'
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import type { FastifyError, FastifyReply } from 'fastify'
import { MAX_FILE_BYTES } from '@domain/limits'
import { HtmlPage, sendPage } from '@/http/page'
import { NoContent } from '@/http/schemas'
import { prepareErrorReply } from '@/plugins/errors'
import { consumeRateLimit, type RateLimit } from '@/security/rateLimit'
import { reviewFileRoutes } from './fileRoutes'
import { getCommentAnchor } from './page/comments'
import { renderErrorPage, renderPdfCheckPage } from './page/messagePages'
import { renderPhotoPage } from './page/photoPage'
import { renderReportPage } from './page/reportPage'
import { getPagePaths, loadReviewView } from './page/view'
import {
  acknowledgeReport,
  authoriseToken,
  hashUpload,
  recordOpening,
  submitComment,
} from './recipient'
import { findRecordedPdf } from './repository'
import { AcknowledgementForm, CommentForm, TokenParams, TokenRecordParams } from './schemas'

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Counted for each client address on the review page's routes. */
    clientLimit?: RateLimit
  }
}

const MAX_FORM_BYTES = 64 * 1024
const PAGE_LIMIT = { name: 'review_pages', maxRequestCount: 1000, windowSeconds: 600 }
const FORM_LIMIT = { name: 'review_forms', maxRequestCount: 120, windowSeconds: 600 }
const PDF_CHECK_LIMIT = { name: 'review_pdf_checks', maxRequestCount: 20, windowSeconds: 600 }

const pageConfig = { isPublic: true, clientLimit: PAGE_LIMIT }
const formConfig = { isPublic: true, clientLimit: FORM_LIMIT }
const redirectResponse = { 303: NoContent }

/** A browser counts a line break as one character against `maxlength`, and then sends two. */
function parseForm(text: string): Record<string, unknown> {
  return parseQueryString(text.replaceAll('%0D%0A', '%0A'))
}

export const reviewPageRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app
  await app.register(formBody, { bodyLimit: MAX_FORM_BYTES, parser: parseForm })
  await app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } })

  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-robots-tag', 'noindex, nofollow, noarchive')
    const { clientLimit } = request.routeOptions.config
    const now = dependencies.clock.now().toISOString()
    if (clientLimit) await consumeRateLimit(dependencies.database, clientLimit, request.ip, now)
  })

  app.setErrorHandler<FastifyError, { Params: { token?: string } }>((error, request, reply) => {
    const { code } = prepareErrorReply(error, request, reply)
    const token = encodeURIComponent(request.params.token ?? '')
    const paths = getPagePaths(dependencies.configuration, token)
    return sendPage(reply, renderErrorPage(paths, code, request))
  })

  function redirectToReport(reply: FastifyReply, token: string, anchor: string): FastifyReply {
    const { reportPath } = getPagePaths(dependencies.configuration, token)
    return reply.redirect(`${reportPath}#${anchor}`, 303)
  }

  await app.register(reviewFileRoutes)

  app.get(
    '/review/:token',
    {
      config: pageConfig,
      schema: { operationId: 'getReviewPage', params: TokenParams, response: { 200: HtmlPage } },
    },
    async ({ params }, reply) =>
      sendPage(reply, renderReportPage(await loadReviewView(dependencies, params.token))),
  )

  app.get(
    '/review/:token/photos/:id',
    {
      config: pageConfig,
      schema: {
        operationId: 'getReviewPhotoPage',
        params: TokenRecordParams,
        response: { 200: HtmlPage },
      },
    },
    async ({ params }, reply) =>
      sendPage(reply, renderPhotoPage(await loadReviewView(dependencies, params.token), params.id)),
  )

  // The page's script calls this. Mail scanners and chat previews fetch the page without it.
  app.post(
    '/review/:token/opened',
    {
      config: formConfig,
      schema: {
        operationId: 'recordReviewOpening',
        params: TokenParams,
        response: { 204: NoContent },
      },
    },
    async ({ params }, reply) => {
      await recordOpening(dependencies, params.token)
      return reply.status(204).send(null)
    },
  )

  app.post(
    '/review/:token/comments',
    {
      config: formConfig,
      schema: {
        operationId: 'submitReviewComment',
        consumes: ['application/x-www-form-urlencoded'],
        params: TokenParams,
        body: CommentForm,
        response: redirectResponse,
      },
    },
    async ({ params, body }, reply) => {
      await submitComment(dependencies, params.token, body)
      return redirectToReport(reply, params.token, getCommentAnchor(body.entry_id ?? null))
    },
  )

  app.post(
    '/review/:token/acknowledgement',
    {
      config: formConfig,
      schema: {
        operationId: 'acknowledgeReview',
        consumes: ['application/x-www-form-urlencoded'],
        params: TokenParams,
        body: AcknowledgementForm,
        response: redirectResponse,
      },
    },
    async ({ params, body }, reply) => {
      await acknowledgeReport(dependencies, params.token, body.name.trim())
      return redirectToReport(reply, params.token, 'acknowledge')
    },
  )

  app.post(
    '/review/:token/pdf-check',
    {
      config: { isPublic: true, clientLimit: PDF_CHECK_LIMIT },
      schema: {
        operationId: 'checkReviewPdf',
        description: 'Takes a multipart body with `file`, which is hashed and not stored.',
        consumes: ['multipart/form-data'],
        params: TokenParams,
        response: { 200: HtmlPage },
      },
    },
    async (request, reply) => {
      const link = await authoriseToken(dependencies.database, request.params.token)
      const uploadHash = await hashUpload(request.parts())
      const pdf = await findRecordedPdf(dependencies.database, link.inspection_id)
      const paths = getPagePaths(dependencies.configuration, link.token)
      return sendPage(reply, renderPdfCheckPage(paths, pdf?.sha256, uploadHash))
    },
  )
}
