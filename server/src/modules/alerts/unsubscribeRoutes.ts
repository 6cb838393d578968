import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { html } from '@domain/html'
import { HtmlPage, sendPage, type PageContent } from '@/http/page'
import { runTransaction } from '@/modules/writes/transaction'
import { TokenParams } from './schemas'
import { disableDigest, findSubscriber } from './unsubscribe'

const CONFIRMATION_PAGE: PageContent = {
  title: 'Unsubscribe',
  body: html`<form class="card centred" method="post">
    <h1>Stop reminder emails?</h1>
    <p>You will get no more emails about warranties and services. Reminders on your phone continue.</p>
    <p><button class="button">Unsubscribe</button></p>
  </form>`,
}

const UNSUBSCRIBED_PAGE: PageContent = {
  title: 'Unsubscribed',
  body: html`<section class="card centred">
    <h1>You are unsubscribed</h1>
    <p>To get reminder emails again, turn them on under Profile in Lintel.</p>
  </section>`,
}

const UNKNOWN_TOKEN_PAGE: PageContent = {
  title: 'Link not recognised',
  body: html`<section class="card centred">
    <h1>This link does not work</h1>
    <p>You can turn reminder emails off under Profile in Lintel.</p>
  </section>`,
}

const config = { isPublic: true }
const schema = { params: TokenParams, response: { 200: HtmlPage, 404: HtmlPage } }

export const unsubscribeRoutes: FastifyPluginAsyncTypebox = async (app) => {
  // A one-click POST (RFC 8058) is URL-encoded or multipart, and its body carries no information.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined)

  // Mail scanners follow links, so a GET changes nothing.
  app.get(
    '/unsubscribe/:token',
    { config, schema: { ...schema, operationId: 'getUnsubscribePage' } },
    async (request, reply) => {
      const subscriber = await findSubscriber(app.dependencies.database, request.params.token)
      if (!subscriber) return sendPage(reply.status(404), UNKNOWN_TOKEN_PAGE)
      return sendPage(reply, subscriber.is_digest_enabled ? CONFIRMATION_PAGE : UNSUBSCRIBED_PAGE)
    },
  )

  app.post(
    '/unsubscribe/:token',
    { config, schema: { ...schema, operationId: 'unsubscribeFromDigest' } },
    async (request, reply) => {
      const subscriber = await findSubscriber(app.dependencies.database, request.params.token)
      if (!subscriber) return sendPage(reply.status(404), UNKNOWN_TOKEN_PAGE)
      await runTransaction(app.dependencies.database, (transaction) =>
        disableDigest(transaction, subscriber.id),
      )
      return sendPage(reply, UNSUBSCRIBED_PAGE)
    },
  )
}
