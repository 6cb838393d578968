import { v7 } from 'uuid'

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

/** Time-ordered, which keeps the indexes on both sides compact. */
export function createId(): string {
  return v7()
}

export function extractIds(text: string): string[] {
  return [...new Set(text.match(ID_PATTERN))]
}
