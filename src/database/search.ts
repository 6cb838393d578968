import { foldText } from '@domain/text'

/** A search that is ordered by `search_text` scans this index, which is much smaller than the rows. */
export const SEARCH_INDEX = ['search_text', 'scope_id']

/** The value of a `search_text` column. */
export function toSearchText(...values: (string | null | undefined)[]): string {
  return foldText(values.filter(Boolean).join('\n'))
}

/** A condition that holds when `column` contains every word of `query`. `instr` has no wildcards. */
export function buildSearchCondition(
  column: string,
  query: string,
): { sql: string; parameters: string[] } {
  const words = foldText(query).split(/\s+/).filter(Boolean)
  return { sql: words.map(() => `instr(${column}, ?) > 0`).join(' and ') || '1', parameters: words }
}

const SORT_DIGIT_COUNT = 10

/** Sorts as people expect: "Flat 2" before "Flat 10", whatever the case and accents. */
export function toSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(SORT_DIGIT_COUNT, '0'))
}
