import { appSchema, tableSchema, type ColumnSchema, type TableSchema } from '@nozbe/watermelondb'
import { syncedTables } from './records'

function defineColumns(type: ColumnSchema['type'], names: string[]): ColumnSchema[] {
  return names.map((name) => ({ name, type, isOptional: true }))
}

const syncedTableSchemas: TableSchema[] = Object.entries(syncedTables).map(
  ([name, { columns, indexes }]) =>
    tableSchema({
      name,
      columns: [
        ...defineColumns('string', ['scope_id', 'record']),
        ...Object.entries(columns).flatMap(([column, { type }]) => defineColumns(type, [column])),
      ],
      // WatermelonDB declares single-column indexes only.
      unsafeSql: (createTableSql) =>
        createTableSql +
        [['scope_id'], ...indexes]
          .map(
            (parts, index) => `create index "${name}_${index}" on "${name}" (${parts.join(', ')});`,
          )
          .join(''),
    }),
)

export const schema = appSchema({
  version: 1,
  tables: [
    ...syncedTableSchemas,
    tableSchema({
      name: 'outbox',
      columns: [
        ...defineColumns('number', ['sequence', 'attempt_count', 'server_error_count']),
        ...defineColumns('string', ['status', 'error_code', 'edit_time', 'description', 'method']),
        ...defineColumns('string', ['path', 'body', 'changes', 'dependencies']),
      ],
    }),
    // The server's version of each record that has a write in the outbox.
    tableSchema({
      name: 'server_records',
      columns: defineColumns('string', ['table_name', 'record_id', 'record']),
    }),
    // Files that are saved on the device and not yet on the server. `id` is the storage key.
    tableSchema({
      name: 'uploads',
      columns: [...defineColumns('string', ['mime']), ...defineColumns('number', ['saved_time'])],
    }),
    // What the device had before the server was restored from a backup.
    tableSchema({
      name: 'recovery_records',
      columns: defineColumns('string', ['table_name', 'record_id', 'record', 'status']),
    }),
    // Signatures collected before finalising. `id` is the inspection's. They are never synced.
    tableSchema({ name: 'draft_signatures', columns: defineColumns('string', ['value']) }),
    tableSchema({ name: 'sync_state', columns: defineColumns('string', ['value']) }),
  ],
})
