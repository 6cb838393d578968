import { z } from 'zod'
import { MAX_QUANTITY, METER_READING_PATTERN } from '@domain/inspections/limits'
import { t } from '@/i18n'
import { getDecimalSeparator } from '@/lib/money'

const countError = t('inspections.entry.countError', { max: MAX_QUANTITY })

export const optionalCountText = z
  .string()
  .trim()
  .regex(/^\d*$/, countError)
  .transform((text) => (text ? Number(text) : null))
  .refine((count) => (count ?? 0) <= MAX_QUANTITY, countError)

/** A trailing separator is a reading that is still being typed. Leading zeros are kept. */
export const optionalReadingText = z
  .string()
  .transform(
    (text) =>
      text.replace(/\s/g, '').replace(getDecimalSeparator(), '.').replace(/\.$/, '') || null,
  )
  .refine(
    (reading) => reading === null || METER_READING_PATTERN.test(reading),
    t('inspections.checks.readingError'),
  )
