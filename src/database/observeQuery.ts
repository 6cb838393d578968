import { coalesceCalls } from '@/lib/coalesce'
import type { LocalDatabase } from './localDatabase'
import { DatabaseReader } from './reader'

interface QueryObserver<Result> {
  onResult(result: Result): void
  onError(error: unknown): void
  /** While this is true, a write only marks the result as stale. */
  isPaused(): boolean
}

export interface QueryObservation {
  /** Runs the query if its result is stale and the observer is not paused. */
  refresh(): void
  stop(): void
}

/** Runs `query` now, and again after each write to a table that its SQL names. */
export function observeQuery<Result>(
  database: LocalDatabase,
  query: (reader: DatabaseReader) => Promise<Result>,
  observer: QueryObserver<Result>,
): QueryObservation {
  let isActive = true
  let isStale = false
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
  function refresh(): void {
    if (!isStale || observer.isPaused()) return
    isStale = false
    void runQuery()
  }
  const unsubscribe = database.subscribe((changedTables) => {
    isStale ||= [...changedTables].some((table) => sqlWords.has(table))
    refresh()
  })
  void runQuery()

  return {
    refresh,
    stop() {
      isActive = false
      unsubscribe()
    },
  }
}
