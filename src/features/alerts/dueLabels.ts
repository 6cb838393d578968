import { t } from '@/i18n'

export function formatDaysUntilDue(dayCount: number): string {
  if (dayCount === 0) return t('services.due.today')
  return t(dayCount < 0 ? 'services.due.daysLate' : 'services.due.inDays', {
    count: Math.abs(dayCount),
  })
}
