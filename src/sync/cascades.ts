import { splitIntoChunks } from '@domain/arrays'
import { createPlaceholders, MAX_SQL_PARAMETERS, type DatabaseReader } from '@/database/reader'
import type { TableName } from '@/database/records'
import { deleteRecord, type LocalChange } from './writes'

/** The deletes that the server cascades to the rows of `table` whose `column` is in `parentIds`. */
export async function listCascadedDeletes(
  database: DatabaseReader,
  table: TableName,
  column: string,
  parentIds: readonly string[],
): Promise<LocalChange[]> {
  const chunks = await Promise.all(
    splitIntoChunks(parentIds, MAX_SQL_PARAMETERS).map((ids) =>
      database.query<{ id: string }>(
        `select id from ${table} where ${column} in (${createPlaceholders(ids)})`,
        ids,
      ),
    ),
  )
  return chunks.flat().map(({ id }) => deleteRecord(table, id))
}
