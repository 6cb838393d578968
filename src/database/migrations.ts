import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations'

/** A new schema version needs a step here: without one, WatermelonDB erases the database. */
export const migrations = schemaMigrations({ migrations: [] })
