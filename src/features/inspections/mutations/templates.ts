import { toTemplateRooms } from '@domain/inspections/drafts'
import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import { createRecord, deleteRecord, updateRecord } from '@/sync/writes'
import { loadDraftRows } from '../../reports/queries'

type Template = Schemas['ReportTemplate']

export async function createTemplate(
  account: Account,
  name: string,
  draftId: string,
): Promise<void> {
  const content = await loadDraftRows(account.database, draftId)
  const body = { id: createId(), name, rooms: toTemplateRooms(content) }
  const record = { ...body, user_id: account.userId, created_at: getCurrentInstant(account) }
  await account.outbox.enqueue({
    description: t('inspections.writes.createTemplate', { name }),
    method: 'POST',
    path: '/report-templates',
    body,
    changes: [createRecord('report_templates', record)],
  })
}

export function renameTemplate(account: Account, template: Template, name: string): Promise<void> {
  return account.outbox.enqueue({
    description: t('inspections.writes.renameTemplate', { name: template.name }),
    method: 'PATCH',
    path: `/report-templates/${template.id}`,
    body: { name },
    changes: [updateRecord('report_templates', template.id, { name })],
  })
}

export function deleteTemplate(account: Account, template: Template): Promise<void> {
  return account.outbox.enqueue({
    description: t('inspections.writes.deleteTemplate', { name: template.name }),
    method: 'DELETE',
    path: `/report-templates/${template.id}`,
    changes: [deleteRecord('report_templates', template.id)],
  })
}
