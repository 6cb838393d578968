import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { listItemDocuments } from '@/features/documents'

export interface ItemDetail {
  item: Schemas['Item']
  property: Schemas['Property']
  documents: Schemas['Document'][]
}

/** Null when the item or its property is gone. */
export async function findItemDetail(
  database: DatabaseReader,
  id: string,
): Promise<ItemDetail | null> {
  const item = await database.find('items', id)
  const property = item && (await database.find('properties', item.property_id))
  if (!item || !property) return null
  return { item, property, documents: await listItemDocuments(database, id) }
}
