import { randomUUID } from 'node:crypto'
import { and, eq, getTableName } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { createInvalidReferenceError } from '@/http/apiError'
import { items } from '@/modules/items/tables'
import { changes } from '@/modules/sync/tables'
import type { WriteContext } from '@/modules/writes/transaction'
import type { Document, DocumentLink, NewLink } from './schemas'
import { documentLinks } from './tables'

export function listDocumentLinksByIds(
  database: Queryable,
  ids: string[],
): Promise<DocumentLink[]> {
  return database.select().from(documentLinks).where(matchesAnyId(documentLinks.id, ids))
}

export async function unlinkItems(
  transaction: Queryable,
  documentId: string,
  itemIds: string[],
): Promise<void> {
  if (itemIds.length === 0) return
  await transaction
    .delete(documentLinks)
    .where(
      and(eq(documentLinks.document_id, documentId), matchesAnyId(documentLinks.item_id, itemIds)),
    )
}

/** Maps each of `itemIds` that the property has ever had to whether the item still exists. */
async function getItemExistence(
  database: Queryable,
  propertyId: string,
  itemIds: string[],
): Promise<Map<string, boolean>> {
  const rows = await database
    .select({ id: changes.record_id, itemPropertyId: items.property_id })
    .from(changes)
    .leftJoin(items, eq(items.id, changes.record_id))
    .where(
      and(
        eq(changes.scope_id, propertyId),
        eq(changes.table_name, getTableName(items)),
        matchesAnyId(changes.record_id, itemIds),
      ),
    )
  return new Map(rows.map(({ id, itemPropertyId }) => [id, itemPropertyId === propertyId]))
}

/**
 * A link to an item that was deleted meanwhile is skipped, so a receipt attached offline is still
 * saved. A link replaces one to the same item, so every device ends with the same link id.
 */
export async function linkItems(
  { transaction, now }: WriteContext,
  document: Pick<Document, 'id' | 'property_id'>,
  links: NewLink[],
): Promise<void> {
  const linksByItemId = new Map(links.map((link) => [link.item_id, link]))
  const itemIds = [...linksByItemId.keys()]
  if (itemIds.length === 0) return

  const itemExistence = await getItemExistence(transaction, document.property_id, itemIds)
  const unknownItemId = itemIds.find((id) => !itemExistence.has(id))
  if (unknownItemId) throw createInvalidReferenceError('item_id', unknownItemId)

  const rows = [...linksByItemId.values()]
    .filter((link) => itemExistence.get(link.item_id))
    .map((link) => ({
      id: link.id ?? randomUUID(),
      property_id: document.property_id,
      document_id: document.id,
      item_id: link.item_id,
      updated_at: now,
    }))
  if (rows.length === 0) return
  await unlinkItems(transaction, document.id, itemIds)
  await transaction.insert(documentLinks).values(rows)
}
