import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import { NoContent } from '@/http/schemas'
import { getBearerToken } from '@/plugins/authentication'
import { LoginRequest, Session, SignUpRequest } from './schemas'
import { logIn, signUp } from './service'
import { deleteSession } from './sessions'

export const accountRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.post(
    '/auth/signup',
    {
      config: { isPublic: true },
      schema: { operationId: 'signUp', body: SignUpRequest, response: { 201: Session } },
    },
    async (request, reply) => reply.status(201).send(await signUp(app.dependencies, request.body)),
  )

  app.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: { operationId: 'logIn', body: LoginRequest, response: { 200: Session } },
    },
    (request) => logIn(app.dependencies, request.body),
  )

  app.post(
    '/auth/logout',
    { schema: { operationId: 'logOut', response: { 204: NoContent } } },
    async (request, reply) => {
      const token = getBearerToken(request.headers.authorization)
      if (token) await deleteSession(app.dependencies.database, token)
      return reply.status(204).send(null)
    },
  )
}
