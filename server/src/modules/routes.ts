import type { FastifyInstance } from 'fastify'
import { accountRoutes } from './accounts/routes'
import { alertRoutes } from './alerts/routes'
import { unsubscribeRoutes } from './alerts/unsubscribeRoutes'
import { documentRoutes } from './documents/routes'
import { exportRoutes } from './exports/routes'
import { importRoutes } from './imports/routes'
import { fileRoutes } from './files/routes'
import { handoverRoutes } from './handovers/routes'
import { inboxRoutes } from './inbox/routes'
import { memberRoutes } from './members/routes'
import { healthRoutes } from './health/routes'
import { linkRoutes } from './links/routes'
import { inspectionRoutes } from './inspections/routes'
import { itemRoutes } from './items/routes'
import { labelRoutes } from './labels/routes'
import { preferenceRoutes } from './preferences/routes'
import { propertyRoutes } from './properties/routes'
import { reportTemplateRoutes } from './reportTemplates/routes'
import { reviewPageRoutes } from './reviews/pageRoutes'
import { reviewLinkRoutes } from './reviews/routes'
import { scanRoutes } from './scans/routes'
import { serviceRecordRoutes } from './services/recordRoutes'
import { serviceScheduleRoutes } from './services/scheduleRoutes'
import { syncRoutes } from './sync/routes'

export async function registerRoutes(app: FastifyInstance): Promise<void> {
  await app.register(healthRoutes)
  await app.register(accountRoutes)
  await app.register(linkRoutes)
  await app.register(propertyRoutes)
  await app.register(preferenceRoutes)
  await app.register(labelRoutes)
  await app.register(itemRoutes)
  await app.register(importRoutes)
  await app.register(exportRoutes)
  await app.register(documentRoutes)
  await app.register(inspectionRoutes)
  await app.register(reportTemplateRoutes)
  await app.register(reviewLinkRoutes)
  await app.register(reviewPageRoutes)
  await app.register(memberRoutes)
  await app.register(handoverRoutes)
  await app.register(inboxRoutes)
  await app.register(fileRoutes)
  await app.register(serviceRecordRoutes)
  await app.register(serviceScheduleRoutes)
  await app.register(alertRoutes)
  await app.register(unsubscribeRoutes)
  await app.register(scanRoutes)
  await app.register(syncRoutes)
}
