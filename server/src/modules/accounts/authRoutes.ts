import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import Type from 'typebox'
import { NoContent } from '@/http/schemas'
import { getBearerToken } from '@/plugins/authentication'
import { consumeRateLimit } from '@/security/rateLimit'
import { AUTH_REQUESTS_PER_CLIENT } from './rateLimits'
import {
  EmailRequest,
  LoginRequest,
  PasswordResetRequest,
  Session,
  SignUpRequest,
  VerifyRequest,
} from './schemas'
import { logIn, signUp } from './service'
import { deleteSession } from './sessions'
import { resetPassword, sendCode, verifyEmail } from './verification'

const MailQueued = Type.Object({})

/** These routes do not use `runWrite`, which would store the session token in its result. */
export const authRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app

  app.addHook('onRequest', async (request) => {
    if (!request.routeOptions.config.isPublic) return
    const now = dependencies.clock.now().toISOString()
    await consumeRateLimit(dependencies.database, AUTH_REQUESTS_PER_CLIENT, request.ip, now)
  })

  app.post(
    '/auth/signup',
    {
      config: { isPublic: true },
      schema: { operationId: 'signUp', body: SignUpRequest, response: { 201: Session } },
    },
    async (request, reply) => reply.status(201).send(await signUp(dependencies, request.body)),
  )

  app.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: { operationId: 'logIn', body: LoginRequest, response: { 200: Session } },
    },
    (request) => logIn(dependencies, request.body),
  )

  app.post(
    '/auth/magic',
    {
      config: { isPublic: true },
      schema: { operationId: 'sendSignInCode', body: EmailRequest, response: { 202: MailQueued } },
    },
    async (request, reply) => {
      await sendCode(dependencies, request.body.email, 'sign_in', request.ip)
      return reply.status(202).send({})
    },
  )

  app.post(
    '/auth/verify',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'verifyEmail',
        description:
          "Verifying an unverified account needs that account's session or `password`. " +
          'With neither, the address moves to a new, empty account.',
        body: VerifyRequest,
        response: { 200: Session },
      },
    },
    (request) =>
      verifyEmail(dependencies, request.body, getBearerToken(request.headers.authorization)),
  )

  app.post(
    '/auth/password-reset',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'sendPasswordResetCode',
        body: EmailRequest,
        response: { 202: MailQueued },
      },
    },
    async (request, reply) => {
      await sendCode(dependencies, request.body.email, 'password_reset', request.ip)
      return reply.status(202).send({})
    },
  )

  app.post(
    '/auth/password-reset/confirm',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'resetPassword',
        body: PasswordResetRequest,
        response: { 200: Session },
      },
    },
    (request) =>
      resetPassword(dependencies, request.body, getBearerToken(request.headers.authorization)),
  )

  app.post(
    '/auth/logout',
    { schema: { operationId: 'logOut', response: { 204: NoContent } } },
    async (request, reply) => {
      const token = getBearerToken(request.headers.authorization)
      if (token) await deleteSession(dependencies.database, token)
      return reply.status(204).send(null)
    },
  )
}
