import type { Schemas } from '@/api/types'
import type { Inventory } from './queries'

export type Selection = Pick<Schemas['Handover'], 'scope' | 'item_ids' | 'document_ids'>

/** The sender's preview, from the device's records, in the shape that the recipient receives. */
export function buildPreview(
  inventory: Inventory,
  { scope, item_ids, document_ids }: Selection,
  recipientEmail: string,
): Schemas['HandoverPreview'] {
  const isWholeProperty = scope === 'all'
  const selectedIds = new Set([...item_ids, ...document_ids])
  const isTransferred = (id: string): boolean => isWholeProperty || selectedIds.has(id)
  const otherMembers = inventory.memberships
    .filter(({ role, invite_email }) => role !== 'owner' && invite_email !== recipientEmail)
    .map(({ id, role, display_name, invite_email: email }) => ({
      id,
      role,
      email,
      display_name: display_name ?? email,
    }))
  return {
    scope,
    items: inventory.items.filter(({ id }) => isTransferred(id)),
    documents: inventory.documents.filter(({ id }) => isTransferred(id)),
    service_record_count: inventory.serviceCounts
      .filter(({ item_id }) => isTransferred(item_id))
      .reduce((total, { record_count }) => total + record_count, 0),
    inspection_count: isWholeProperty ? inventory.inspectionCount : 0,
    members: isWholeProperty ? otherMembers : [],
  }
}

/** The documents that are linked to a selected item and are not selected themselves. */
export function listUnselectedLinkedIds(inventory: Inventory, selection: Selection): string[] {
  const selectedIds = new Set([...selection.item_ids, ...selection.document_ids])
  const documentIds = inventory.links
    .filter(({ item_id, document_id }) => selectedIds.has(item_id) && !selectedIds.has(document_id))
    .map(({ document_id }) => document_id)
  return [...new Set(documentIds)]
}
