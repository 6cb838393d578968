import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'

/** One version counter for each property and each user. `id` is that property's or user's id. */
export const scopes = pgTable('scopes', {
  id: uuid().primaryKey(),
  version: bigint({ mode: 'number' }).notNull().default(0),
})

/**
 * The latest version of each synced record, maintained by the `track_changes` triggers. A row whose
 * record no longer exists is a tombstone.
 */
export const changes = pgTable(
  'changes',
  {
    scope_id: uuid()
      .notNull()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    table_name: text().notNull(),
    record_id: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.record_id, table.table_name, table.scope_id] }),
    index().on(table.scope_id, table.version),
  ],
)

/** One row. A restore from backup replaces it, which makes every phone pull from version 0. */
export const databaseEpoch = pgTable('database_epoch', {
  epoch: uuid().primaryKey().defaultRandom(),
})
