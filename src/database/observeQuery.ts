import { coalesceCalls } from '@/lib/coalesce'
import type { LocalDatabase } from './localDatabase'
import { DatabaseReader } from './reader'

/** Runs `query` now, and again after each write to a table that its SQL names. */
export function observeQuery<Result>(
  database: LocalDatabase,
  query: (reader: DatabaseReader) => Promise<Result>,
  observer: { onResult: (result: Result) => void; onError: (error: unknown) => void },
): () => void {
  let isActive = true
  const sqlWords = new Set<string>()
  const reader = new DatabaseReader({
    query(sql, parameters) {
      for (const word of sql.split(/\W+/)) sqlWords.add(word)
      return database.query(sql, parameters)
    },
  })

  const runQuery = coalesceCalls(async () => {
    try {
      const result = await query(reader)
      if (isActive) observer.onResult(result)
    } catch (error) {
      if (isActive) observer.onError(error)
    }
  })
  const unsubscribe = database.subscribe((changedTables) => {
    if ([...changedTables].some((table) => sqlWords.has(table))) void runQuery()
  })
  void runQuery()

  return () => {
    isActive = false
    unsubscribe()
  }
}
