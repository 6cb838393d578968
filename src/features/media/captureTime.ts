import { formatISO } from 'date-fns/formatISO'

const EXIF_DATE_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/

/** The EXIF capture time in ISO 8601 with its offset. Without one, the device's zone is assumed. */
export function readCaptureTime(exif: Record<string, unknown> | null): string | null {
  const match = EXIF_DATE_TIME.exec(String(exif?.DateTimeOriginal))
  if (!match) return null
  const localTime = `${match[1]}-${match[2]}-${match[3]}T${match[4]}`
  const date = new Date(localTime)
  if (!(date.getFullYear() >= 1900)) return null
  const offset = String(exif?.OffsetTimeOriginal)
  return /^[+-]\d\d:\d\d$/.test(offset) ? localTime + offset : formatISO(date)
}
