import { randomUUID } from 'node:crypto'
import type { TemplateRoom } from '@domain/inspections/types'
import { MAX_ENTRIES_PER_REPORT } from '@domain/limits'
import { ApiError, requireFound } from '@/http/apiError'
import { lockScopes } from '@/modules/sync/scopes'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import {
  deleteReportTemplateRow,
  insertReportTemplate,
  listReportTemplatesByIds,
  replaceReportTemplate,
} from './repository'
import type { ReportTemplate, ReportTemplateCreate, ReportTemplateUpdate } from './schemas'

async function lockOwnTemplate(
  { transaction, user }: WriteContext,
  id: string,
): Promise<ReportTemplate | undefined> {
  await lockScopes(transaction, [user.id])
  const [template] = await listReportTemplatesByIds(transaction, [id], user.id)
  return template
}

function assertElementCount(rooms: TemplateRoom[]): void {
  const elementCount = rooms.flatMap((room) => room.elements).length
  if (elementCount > MAX_ENTRIES_PER_REPORT) {
    const message = `rooms has ${elementCount} elements; the limit is ${MAX_ENTRIES_PER_REPORT}`
    throw new ApiError(422, 'report_too_large', message)
  }
}

export async function createReportTemplate(
  context: WriteContext,
  { id = randomUUID(), name, rooms, updated_at }: ReportTemplateCreate,
): Promise<ReportTemplate> {
  const existingTemplate = await lockOwnTemplate(context, id)
  if (existingTemplate) return existingTemplate
  assertElementCount(rooms)
  const { transaction, user, now } = context
  const times = { created_at: now, updated_at: clampEditTime(updated_at, now) }
  const template = { id, user_id: user.id, name, rooms, ...times }
  await insertReportTemplate(transaction, template)
  return template
}

export async function updateReportTemplate(
  context: WriteContext,
  id: string,
  fields: ReportTemplateUpdate,
): Promise<ReportTemplate> {
  const stored = requireFound(await lockOwnTemplate(context, id), 'report template', id)
  const updated_at = resolveEditTime(fields.updated_at, stored.updated_at, context.now)
  const template = { ...stored, ...fields, updated_at }
  assertElementCount(template.rooms)
  await replaceReportTemplate(context.transaction, template)
  return template
}

export async function deleteReportTemplate(context: WriteContext, id: string): Promise<void> {
  requireFound(await lockOwnTemplate(context, id), 'report template', id)
  await deleteReportTemplateRow(context.transaction, id)
}
