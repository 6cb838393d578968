import { useState } from 'react'

const FIRST_LIMIT = 40

interface GrowingLimit {
  limit: number
  /** For `onEndReached`. `loadedCount` is the number of rows that the query last returned. */
  growLimit: (loadedCount: number) => void
}

/** The SQL `limit` of a long list. It doubles, so scrolling to the end reads each row about twice. */
export function useGrowingLimit(): GrowingLimit {
  const [limit, setLimit] = useState(FIRST_LIMIT)
  return { limit, growLimit: (loadedCount) => setLimit(loadedCount < limit ? limit : limit * 2) }
}
