import { and, eq, type Column, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import { documents } from '@/modules/documents/tables'
import { items } from '@/modules/items/tables'
import type { Handover } from './schemas'
import { handovers } from './tables'

export type HandoverSelection = Pick<
  Handover,
  'property_id' | 'scope' | 'item_ids' | 'document_ids'
>

/** Matches rows of the handover's property whose `idColumn` is one of `selectedIds`. */
function isTransferred(
  { property_id, scope }: HandoverSelection,
  propertyColumn: Column,
  idColumn: Column,
  selectedIds: string[],
): SQL | undefined {
  return and(
    eq(propertyColumn, property_id),
    scope === 'selected' ? matchesAnyId(idColumn, selectedIds) : undefined,
  )
}

export function isTransferredItem(selection: HandoverSelection): SQL | undefined {
  return isTransferred(selection, items.property_id, items.id, selection.item_ids)
}

export function isTransferredDocument(selection: HandoverSelection): SQL | undefined {
  return isTransferred(selection, documents.property_id, documents.id, selection.document_ids)
}

export function belongsToTransferredItem(
  selection: HandoverSelection,
  table: { property_id: Column; item_id: Column },
): SQL | undefined {
  return isTransferred(selection, table.property_id, table.item_id, selection.item_ids)
}

export async function findHandover(database: Queryable, id: string): Promise<Handover | undefined> {
  const [handover] = await database.select().from(handovers).where(eq(handovers.id, id))
  return handover
}

export async function findPendingHandover(
  database: Queryable,
  propertyId: string,
): Promise<Handover | undefined> {
  const [handover] = await database
    .select()
    .from(handovers)
    .where(and(eq(handovers.property_id, propertyId), eq(handovers.status, 'pending')))
  return handover
}

/** A handover names an address and holds a message, so other members do not receive it. */
export function listHandoversByIds(
  database: Queryable,
  ids: string[],
  userId: string,
): Promise<Handover[]> {
  return database
    .select()
    .from(handovers)
    .where(and(matchesAnyId(handovers.id, ids), eq(handovers.from_user, userId)))
}

export async function listSentHandovers(
  database: Queryable,
  userId: string,
  propertyId: string,
  query: PageQuery,
): Promise<Page<Handover>> {
  const rows = await database
    .select()
    .from(handovers)
    .where(
      and(
        eq(handovers.property_id, propertyId),
        eq(handovers.from_user, userId),
        isAfterCursor(handovers.id, query),
      ),
    )
    .orderBy(handovers.id)
    .limit(query.limit + 1)
  return toPage(rows, query)
}

export async function insertHandover(transaction: Queryable, handover: Handover): Promise<void> {
  await transaction.insert(handovers).values(handover)
}
