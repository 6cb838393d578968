import type { ReportDetails } from '@domain/inspections/types'
import { t } from '@/i18n'
import type { Account } from '@/sync/account'
import { deleteRecord, updateRecord } from '@/sync/writes'
import { loadDraftRows } from '../../reports/queries'
import { buildChangeWrite, listDeleteChanges, type Draft } from './changeWrites'

export function updateDetails(
  account: Account,
  draft: Draft,
  fields: Partial<ReportDetails>,
): Promise<void> {
  return account.outbox.enqueue(
    buildChangeWrite(draft, {
      description: t('inspections.writes.details', { title: draft.title }),
      body: { action: 'upsert', table: 'inspections', id: draft.id, ...fields },
      changes: [updateRecord('inspections', draft.id, fields)],
    }),
  )
}

export async function deleteDraft(account: Account, draft: Draft): Promise<void> {
  const content = await loadDraftRows(account.database, draft.id)
  await account.outbox.enqueue({
    description: t('inspections.writes.deleteDraft', { title: draft.title }),
    method: 'DELETE',
    path: `/properties/${draft.property_id}/inspections/${draft.id}`,
    changes: [deleteRecord('inspections', draft.id), ...listDeleteChanges(content)],
  })
}
