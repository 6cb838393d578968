import { and, eq, ne } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { users } from '@/modules/accounts/tables'
import { documents } from '@/modules/documents/tables'
import type { HandoverPreview } from '@/modules/inbox/schemas'
import { inspections } from '@/modules/inspections/tables'
import { items } from '@/modules/items/tables'
import { memberships } from '@/modules/members/tables'
import { serviceRecords } from '@/modules/services/tables'
import {
  belongsToTransferredItem,
  isTransferredDocument,
  isTransferredItem,
  type HandoverSelection,
} from './repository'

function listOtherMembers(
  database: Queryable,
  propertyId: string,
  recipientEmail: string,
): Promise<HandoverPreview['members']> {
  const { id, role, property_id, status } = memberships
  return database
    .select({ id, role, display_name: users.display_name, email: users.email })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.user_id))
    .where(
      and(
        eq(property_id, propertyId),
        eq(status, 'active'),
        ne(role, 'owner'),
        ne(users.email, recipientEmail),
      ),
    )
    .orderBy(role, users.display_name)
}

/** What the handover would transfer now, selected by the same conditions as the transfer. */
export async function buildPreview(
  database: Queryable,
  handover: HandoverSelection & { to_email: string },
): Promise<HandoverPreview> {
  const { scope, property_id, to_email } = handover
  const isWholeProperty = scope === 'all'
  return {
    scope,
    items: await database
      .select({
        id: items.id,
        name: items.name,
        room: items.room,
        category_name: items.category_name,
      })
      .from(items)
      .where(isTransferredItem(handover))
      .orderBy(items.name),
    documents: await database
      .select({ id: documents.id, title: documents.title, kind: documents.kind })
      .from(documents)
      .where(isTransferredDocument(handover))
      .orderBy(documents.title),
    service_record_count: await database.$count(
      serviceRecords,
      belongsToTransferredItem(handover, serviceRecords),
    ),
    inspection_count: isWholeProperty
      ? await database.$count(inspections, eq(inspections.property_id, property_id))
      : 0,
    members: isWholeProperty ? await listOtherMembers(database, property_id, to_email) : [],
  }
}
