import { and, eq } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import type { ReportTemplate } from './schemas'
import { reportTemplates as templates } from './tables'

export async function listReportTemplates(
  database: Queryable,
  userId: string,
  query: PageQuery,
): Promise<Page<ReportTemplate>> {
  const condition = and(eq(templates.user_id, userId), isAfterCursor(templates.id, query))
  const rows = database.select().from(templates).where(condition).orderBy(templates.id)
  return toPage(await rows.limit(query.limit + 1), query)
}

export function listReportTemplatesByIds(
  database: Queryable,
  ids: string[],
  userId: string,
): Promise<ReportTemplate[]> {
  const condition = and(eq(templates.user_id, userId), matchesAnyId(templates.id, ids))
  return database.select().from(templates).where(condition)
}

export async function insertReportTemplate(
  transaction: Queryable,
  template: ReportTemplate,
): Promise<void> {
  await transaction.insert(templates).values(template)
}

export async function replaceReportTemplate(
  transaction: Queryable,
  template: ReportTemplate,
): Promise<void> {
  await transaction.update(templates).set(template).where(eq(templates.id, template.id))
}

export async function deleteReportTemplateRow(transaction: Queryable, id: string): Promise<void> {
  await transaction.delete(templates).where(eq(templates.id, id))
}
