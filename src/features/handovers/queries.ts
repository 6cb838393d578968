import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'

/** Everything in a property that a handover can transfer or affect. */
export interface Inventory {
  items: Schemas['Item'][]
  documents: Schemas['Document'][]
  links: { item_id: string; document_id: string }[]
  serviceCounts: { item_id: string; record_count: number }[]
  inspectionCount: number
  memberships: Schemas['Membership'][]
}

export async function loadInventory(
  database: DatabaseReader,
  propertyId: string,
): Promise<Inventory> {
  const inProperty = 'where scope_id = ?'
  const [items, documents, links, serviceCounts, inspectionCount, memberships] = await Promise.all([
    database.list('items', `${inProperty} order by sort_name`, [propertyId]),
    database.list('documents', `${inProperty} order by search_text`, [propertyId]),
    database.list('document_links', inProperty, [propertyId]),
    database.query<Inventory['serviceCounts'][number]>(
      `select item_id, count(*) as record_count from service_records ${inProperty} group by item_id`,
      [propertyId],
    ),
    database.queryNumber(`select count(*) from inspections ${inProperty}`, [propertyId]),
    database.list('memberships', `${inProperty} and status = 'active'`, [propertyId]),
  ])
  return { items, documents, links, serviceCounts, inspectionCount, memberships }
}

/** Only the latest handover of a property can be pending. */
export async function findLatestHandover(
  database: DatabaseReader,
  propertyId: string,
): Promise<Schemas['Handover'] | null> {
  const [handover] = await database.list(
    'handovers',
    'where scope_id = ? order by created_time desc limit 1',
    [propertyId],
  )
  return handover ?? null
}
