import { z } from 'zod'
import { SERVICE_TYPES } from '@domain/inventory'
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits'
import { getNextDueDate, MAX_INTERVAL_MONTHS } from '@domain/serviceSchedules'
import { createOptionalText, createRequiredText, optionalAmountText } from '@/components/ui'
import type { Attachment } from '@/features/documents'
import { t } from '@/i18n'
import { formatDate, getToday } from '@/lib/dates'
import type { ScheduleFields } from './scheduleMutations'

export const recordFormSchema = z.object({
  type: z.enum(SERVICE_TYPES),
  title: createOptionalText(MAX_TEXT_LENGTH),
  date: z.string().refine((date) => date <= getToday(), t('services.form.futureDate')),
  provider: createOptionalText(MAX_TEXT_LENGTH),
  cost: optionalAmountText,
  currency: z.string(),
  schedule_id: z.string().nullable(),
  notes: createOptionalText(MAX_NOTE_LENGTH),
  attachments: z.custom<Attachment[]>(),
})

export const scheduleFormSchema = z.object({
  title: createRequiredText(MAX_NAME_LENGTH),
  interval_months: z
    .string()
    .transform(Number)
    .refine(
      (months) => Number.isInteger(months) && months >= 1 && months <= MAX_INTERVAL_MONTHS,
      t('services.schedule.invalidInterval', { max: MAX_INTERVAL_MONTHS }),
    ),
  earliest_due_date: z.string(),
  provider: createOptionalText(MAX_TEXT_LENGTH),
})

/** A chosen date has no effect when it is less than one interval after the last service. */
export function findDueDateError(
  fields: ScheduleFields,
  lastServiceDate: string | null,
): string | undefined {
  const nextDueDate = getNextDueDate(fields, lastServiceDate)
  if (!lastServiceDate || nextDueDate === fields.earliest_due_date) return undefined
  return t('services.schedule.tooEarly', {
    lastDate: formatDate(lastServiceDate),
    date: formatDate(nextDueDate),
  })
}
