import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { definePage, IdParams, NoContent, PageQuery, RecordParams } from '@/http/schemas'
import { declineOffer } from '@/modules/inbox/offers'
import { OfferResult } from '@/modules/inbox/schemas'
import { runWrite } from '@/modules/writes/transaction'
import { authoriseRead } from './access'
import { acceptInvite, createInvite, inviteMember, resendInvite } from './invites'
import { listMemberships } from './repository'
import { Invite, InviteCreate, Membership, MembershipCreate, MembershipUpdate } from './schemas'
import { changeRole, getMembership, removeMember } from './service'

export const memberRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/properties/:id/members',
    {
      schema: {
        operationId: 'listMembers',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: definePage(Membership) },
      },
    },
    async ({ user, params, query }) => {
      await authoriseRead(app.dependencies.database, user.id, params.id)
      return listMemberships(app.dependencies.database, params.id, query)
    },
  )

  app.post(
    '/properties/:id/members',
    {
      schema: {
        operationId: 'inviteMember',
        params: IdParams,
        body: MembershipCreate,
        response: { 201: Membership },
      },
    },
    async (request, reply) => {
      const membership = await runWrite(request, (context) =>
        inviteMember(context, app.dependencies.configuration, request.params.id, request.body),
      )
      return reply.status(201).send(membership)
    },
  )

  app.get(
    '/properties/:id/members/:record_id',
    { schema: { operationId: 'getMember', params: RecordParams, response: { 200: Membership } } },
    async ({ user, params }) => {
      await authoriseRead(app.dependencies.database, user.id, params.id)
      return getMembership(app.dependencies.database, params.id, params.record_id)
    },
  )

  app.patch(
    '/properties/:id/members/:record_id',
    {
      schema: {
        operationId: 'updateMember',
        params: RecordParams,
        body: MembershipUpdate,
        response: { 200: Membership },
      },
    },
    (request) =>
      runWrite(request, (context) =>
        changeRole(context, request.params.id, request.params.record_id, request.body),
      ),
  )

  app.delete(
    '/properties/:id/members/:record_id',
    { schema: { operationId: 'removeMember', params: RecordParams, response: { 204: NoContent } } },
    async (request, reply) => {
      const { id, record_id } = request.params
      await runWrite(request, (context) => removeMember(context, id, record_id))
      return reply.status(204).send(null)
    },
  )

  app.post(
    '/properties/:id/members/:record_id/resend',
    {
      schema: { operationId: 'resendInvite', params: RecordParams, response: { 200: Membership } },
    },
    (request) =>
      runWrite(request, (context) =>
        resendInvite(
          context,
          app.dependencies.configuration,
          request.params.id,
          request.params.record_id,
        ),
      ),
  )

  app.post(
    '/invites',
    { schema: { operationId: 'createInvite', body: InviteCreate, response: { 201: Invite } } },
    async (request, reply) => {
      const invite = await runWrite(request, (context) =>
        createInvite(context, app.dependencies.configuration, request.body),
      )
      return reply.status(201).send(invite)
    },
  )

  app.post(
    '/invites/:id/accept',
    { schema: { operationId: 'acceptInvite', params: IdParams, response: { 200: OfferResult } } },
    (request) =>
      runWrite(request, (context) =>
        acceptInvite(context, app.dependencies.configuration, request.params.id),
      ),
  )

  app.post(
    '/invites/:id/decline',
    { schema: { operationId: 'declineInvite', params: IdParams, response: { 200: OfferResult } } },
    (request) =>
      runWrite(request, (context) =>
        declineOffer(context, app.dependencies.configuration, 'invite', request.params.id),
      ),
  )
}
