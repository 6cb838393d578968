import { t } from '@/i18n'
import type { ServiceRecord } from './types'

export const PRESET_INTERVALS = [1, 3, 6, 12] as const

export function getRecordTitle(record: Pick<ServiceRecord, 'title' | 'type'>): string {
  return record.title || t(`services.types.${record.type}`)
}

export function formatInterval(monthCount: number): string {
  const preset = PRESET_INTERVALS.find((interval) => interval === monthCount)
  if (preset) return t(`services.schedule.intervals.every${preset}`)
  return monthCount % 12 === 0
    ? t('services.schedule.everyYears', { count: monthCount / 12 })
    : t('services.schedule.everyMonths', { count: monthCount })
}
