import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import Type from 'typebox'
import { html, type SafeHtml } from '@domain/html'
import { HtmlPage, sendPage } from '@/http/page'
import { Email } from '@/http/schemas'
import { Code } from '@/modules/accounts/schemas'
import { APP_URL_SCHEME } from './appLinks'

const APP_PATH = /^[a-z0-9-]+(\/[a-z0-9-]+)*$/

const SignInQuery = Type.Object({
  email: Type.Optional(Email),
  code: Type.Optional(Code),
})

function renderBody(appUrl: string, code: string | undefined): SafeHtml {
  return html`<section class="card centred">
    <h1>Continue in Lintel</h1>
    <p>Open this page on the phone that has Lintel installed.</p>
    <p><a class="button" href="${appUrl}">Open Lintel</a></p>
    ${code && html`<p class="secondary">Or type this code in the app:</p><p class="code">${code}</p>`}
  </section>`
}

export const linkRoutes: FastifyPluginAsyncTypebox = async (app) => {
  // This page consumes no code, so a mail scanner that follows the link does no harm.
  app.get(
    '/open/*',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'openAppLink',
        params: Type.Object({ '*': Type.String() }),
        querystring: SignInQuery,
        response: { 200: HtmlPage },
      },
    },
    async (request, reply) => {
      const path = APP_PATH.test(request.params['*']) ? request.params['*'] : ''
      const query = new URLSearchParams(request.query).toString()
      const appUrl = `${APP_URL_SCHEME}://${path}${query && `?${query}`}`
      return sendPage(reply, { title: 'Open Lintel', body: renderBody(appUrl, request.query.code) })
    },
  )
}
