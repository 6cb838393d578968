import { sql, type Column, type SQL } from 'drizzle-orm'
import { documents } from '@/modules/documents/tables'
import { inspectionFiles, inspections } from '@/modules/inspections/tables'
import { items } from '@/modules/items/tables'
import { properties } from '@/modules/properties/tables'
import { scans } from '@/modules/scans/tables'
import { files } from './tables'

/** Every column that holds a storage key, with the column that names the row's sync scope. */
const referenceColumns: { key: Column; scope: Column }[] = [
  { key: properties.cover_key, scope: properties.id },
  { key: items.photo_key, scope: items.property_id },
  { key: scans.storage_key, scope: scans.user_id },
  { key: documents.storage_key, scope: documents.property_id },
  { key: inspections.pdf_key, scope: inspections.property_id },
  { key: inspectionFiles.storage_key, scope: inspectionFiles.property_id },
]

/** A subquery, correlated with `files`, of the scopes whose records refer to the file. */
export const referringScopeIds: SQL = sql.join(
  referenceColumns.map(
    ({ key, scope }) =>
      sql`select ${scope} as scope_id from ${key.table} where ${key} = ${files.id}`,
  ),
  sql` union all `,
)
