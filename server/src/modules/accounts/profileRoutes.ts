import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { runWrite } from '@/modules/writes/transaction'
import { getBearerToken } from '@/plugins/authentication'
import { cancelDeletion, listBlockingProperties, requestDeletion } from './deletion'
import { changePassword, correctEmail, updateProfile } from './profile'
import {
  DeletionCheck,
  DeletionRefusal,
  DeletionSchedule,
  EmailRequest,
  PasswordChange,
  ProfileUpdate,
  User,
} from './schemas'

export const profileRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/me',
    { schema: { operationId: 'getProfile', response: { 200: User } } },
    async (request) => request.user,
  )

  app.patch(
    '/me',
    { schema: { operationId: 'updateProfile', body: ProfileUpdate, response: { 200: User } } },
    (request) => runWrite(request, (context) => updateProfile(context, request.body)),
  )

  app.put(
    '/me/email',
    { schema: { operationId: 'correctEmail', body: EmailRequest, response: { 200: User } } },
    (request) => runWrite(request, (context) => correctEmail(context, request.body.email)),
  )

  app.put(
    '/me/password',
    { schema: { operationId: 'changePassword', body: PasswordChange, response: { 200: User } } },
    (request) => {
      const token = getBearerToken(request.headers.authorization)
      return changePassword(app.dependencies, request.user, request.body, token)
    },
  )

  app.get(
    '/me/deletion',
    { schema: { operationId: 'checkDeletion', response: { 200: DeletionCheck } } },
    async (request) => ({
      blocking_properties: await listBlockingProperties(app.dependencies.database, request.user.id),
    }),
  )

  app.post(
    '/me/deletion',
    {
      schema: {
        operationId: 'requestDeletion',
        response: { 202: DeletionSchedule, 409: DeletionRefusal },
      },
    },
    async (request, reply) => reply.status(202).send(await runWrite(request, requestDeletion)),
  )

  app.delete(
    '/me/deletion',
    { schema: { operationId: 'cancelDeletion', response: { 200: User } } },
    (request) => runWrite(request, cancelDeletion),
  )
}
