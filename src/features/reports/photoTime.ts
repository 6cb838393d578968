import type { Photo } from '@domain/inspections/types'
import { t } from '@/i18n'
import { formatDate, toCalendarDate } from '@/lib/dates'

/** The time on the clock where the photo was taken, whatever the device's time zone. */
export function formatPhotoTime({ captured_at, added_at }: Photo): string {
  if (!captured_at)
    return t('reports.photo.addedOn', { date: formatDate(toCalendarDate(added_at)) })
  return `${formatDate(captured_at.slice(0, 10))}, ${captured_at.slice(11, 16)}`
}
