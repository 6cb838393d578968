import { Database, Model, Q } from '@nozbe/watermelondb'
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite'
import { migrations } from '@/database/migrations'
import { schema } from '@/database/schema'
import type { SqlStore } from '../types'

class OutboxWrite extends Model {
  static table = 'outbox'
}

/**
 * Uses WatermelonDB's raw interface. Its record cache never evicts, so writing through models would
 * keep every synced row in memory.
 */
export async function openSqlStore(name: string): Promise<SqlStore> {
  const adapter = new SQLiteAdapter({ dbName: name, schema, migrations, jsi: false })
  await adapter.initializingPromise
  const database = new Database({ adapter, modelClasses: [OutboxWrite] })
  // A raw query can read any table; the collection only provides the entry point.
  const collection = database.get(OutboxWrite.table)

  return {
    query: (sql, parameters) =>
      collection.query(Q.unsafeSqlQuery(sql, parameters)).unsafeFetchRaw(),
    execute: (sqls) => database.write(() => database.adapter.unsafeExecute({ sqls })),
  }
}
