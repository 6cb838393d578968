import { MAX_ENTRIES_PER_REPORT, MAX_PHOTOS_PER_ENTRY } from '../limits'
import type { ReportContent } from './types'

export const MAX_ROOMS_PER_REPORT = 200
export const MAX_CHECKS_PER_REPORT = 200
export const MAX_PHOTOS_PER_REPORT = MAX_ENTRIES_PER_REPORT * MAX_PHOTOS_PER_ENTRY
export const MAX_PARTIES_PER_REPORT = 20
export const MAX_QUANTITY = 9999
export const MAX_SIGNATURE_PATH_LENGTH = 200_000

/** Digits with up to three decimals. Leading zeros are kept, as the meter shows them. */
export const METER_READING_PATTERN = /^\d{1,12}(\.\d{1,3})?$/

/** Describes the first row count of `content` that is above its limit. */
export function findExceededLimit(content: ReportContent): string | undefined {
  const entryCount = content.entries.filter((entry) => entry.continues_id === null).length
  const continuationCount = content.entries.length - entryCount
  const exceeded = [
    { name: 'rooms', rowCount: content.rooms.length, limit: MAX_ROOMS_PER_REPORT },
    { name: 'entries', rowCount: entryCount, limit: MAX_ENTRIES_PER_REPORT },
    { name: 'continuations', rowCount: continuationCount, limit: MAX_ENTRIES_PER_REPORT },
    { name: 'checks', rowCount: content.checks.length, limit: MAX_CHECKS_PER_REPORT },
    { name: 'photos', rowCount: content.photos.length, limit: MAX_PHOTOS_PER_REPORT },
  ].find(({ rowCount, limit }) => rowCount > limit)
  return (
    exceeded && `${exceeded.name} has ${exceeded.rowCount} rows; the limit is ${exceeded.limit}`
  )
}
