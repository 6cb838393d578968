import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import type { RecordOf } from '@/database/records'
import { buildSearchCondition } from '@/database/search'

export const RESULTS_PER_KIND = 25

export interface SearchResults {
  properties: Schemas['Property'][]
  items: Schemas['Item'][]
  documents: Schemas['Document'][]
  serviceRecords: Schemas['ServiceRecord'][]
  /** The names of the results' properties, by id. */
  propertyNames: Record<string, string>
}

/** In the order of `SEARCH_INDEX`, so that the scan reads only matching rows and stops at `limit`. */
function findMatches<Name extends 'properties' | 'items' | 'documents' | 'service_records'>(
  database: DatabaseReader,
  table: Name,
  query: string,
  limit: number,
): Promise<RecordOf<Name>[]> {
  const { sql, parameters } = buildSearchCondition('search_text', query)
  return database.list(
    table,
    `where ${sql} and +scope_id in (select id from properties) order by search_text limit ?`,
    [...parameters, limit],
  )
}

export async function searchPortfolio(
  database: DatabaseReader,
  query: string,
  limit: number,
): Promise<SearchResults> {
  const [properties, items, documents, serviceRecords] = await Promise.all([
    findMatches(database, 'properties', query, limit),
    findMatches(database, 'items', query, limit),
    findMatches(database, 'documents', query, limit),
    findMatches(database, 'service_records', query, limit),
  ])
  const propertyIds = new Set(
    [...items, ...documents, ...serviceRecords].map((record) => record.property_id),
  )
  const parents = await database.listByIds('properties', [...propertyIds])
  return {
    properties,
    items,
    documents,
    serviceRecords,
    propertyNames: Object.fromEntries(parents.map(({ id, name }) => [id, name])),
  }
}
