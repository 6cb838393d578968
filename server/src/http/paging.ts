import { gt, type Column, type SQL } from 'drizzle-orm'
import type { PageQuery } from './schemas'

export interface Page<Row> {
  data: Row[]
  next_cursor: string | null
}

/** The keyset condition of a list that is ordered by `idColumn`. */
export function isAfterCursor(idColumn: Column, { cursor }: PageQuery): SQL | undefined {
  return cursor ? gt(idColumn, cursor) : undefined
}

/** `rows` is the result of a query with `limit + 1`; the extra row shows that a page follows. */
export function toPage<Row extends { id: string }>(rows: Row[], { limit }: PageQuery): Page<Row> {
  const data = rows.slice(0, limit)
  return { data, next_cursor: rows.length > limit ? (data.at(-1)?.id ?? null) : null }
}
