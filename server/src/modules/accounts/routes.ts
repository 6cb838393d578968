import type { FastifyPluginAsync } from 'fastify'
import { authRoutes } from './authRoutes'
import { profileRoutes } from './profileRoutes'

export const accountRoutes: FastifyPluginAsync = async (app) => {
  await app.register(authRoutes)
  await app.register(profileRoutes)
}
