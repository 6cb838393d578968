import type { Schemas } from '@/api/types'
import type { DatabaseReader } from './reader'

export function listProperties(database: DatabaseReader): Promise<Schemas['Property'][]> {
  return database.list('properties', 'order by sort_name')
}

export async function listEditableProperties(
  database: DatabaseReader,
): Promise<Schemas['Property'][]> {
  const properties = await listProperties(database)
  return properties.filter(({ permissions }) => permissions.includes('edit_records'))
}
