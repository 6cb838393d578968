import pLimit from 'p-limit'
import type { SqlStore } from '@/platform/types'
import { DatabaseReader } from './reader'
import { schema } from './schema'
import { WriteBatch } from './writeBatch'

type ChangeListener = (changedTables: ReadonlySet<string>) => void

/** One account's records on the device. Only the sync layer writes to its synced tables. */
export class LocalDatabase extends DatabaseReader {
  private readonly runExclusively = pLimit(1)
  private readonly listeners = new Set<ChangeListener>()

  constructor(private readonly store: SqlStore) {
    super(store)
  }

  /**
   * No other write runs during `prepare`, so what it reads stays true until the batch commits. Its
   * reads do not see the batch's own statements.
   */
  write<Result>(prepare: (batch: WriteBatch) => Promise<Result> | Result): Promise<Result> {
    return this.runExclusively(async () => {
      const batch = new WriteBatch()
      const result = await prepare(batch)
      if (batch.statements.length > 0) {
        await this.store.execute(batch.statements)
        for (const listener of this.listeners) listener(batch.changedTables)
      }
      return result
    })
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  clear(): Promise<void> {
    return this.write((batch) => {
      for (const table of Object.keys(schema.tables)) batch.execute(table, `delete from ${table}`)
    })
  }
}
