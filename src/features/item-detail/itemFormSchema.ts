import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits'
import { MAX_WARRANTY_MONTHS } from '@domain/warranty'
import { createOptionalText, createRequiredText, optionalAmountText } from '@/components/ui'
import type { Attachment } from '@/features/documents'
import type { ItemFields, NewItemFields } from '@/features/items'
import { t } from '@/i18n'
import { formatAmountInput } from '@/lib/money'

export const WARRANTY_CHOICES = [
  'none',
  'oneYear',
  'twoYears',
  'fiveYears',
  'lifetime',
  'months',
  'date',
] as const
export type WarrantyChoice = (typeof WARRANTY_CHOICES)[number]

const PRESET_MONTHS: Partial<Record<WarrantyChoice, number>> = {
  oneYear: 12,
  twoYears: 24,
  fiveYears: 60,
}

export const warrantySchema = z
  .object({ choice: z.enum(WARRANTY_CHOICES), months: z.string(), endDate: z.string().nullable() })
  .refine(({ choice, months }) => choice !== 'months' || isValidMonthCount(months), {
    path: ['months'],
    error: t('items.form.invalidMonths', { max: MAX_WARRANTY_MONTHS }),
  })
  .refine(({ choice, endDate }) => choice !== 'date' || !!endDate, {
    path: ['endDate'],
    error: t('items.form.endDateRequired'),
  })
export type WarrantyValues = z.input<typeof warrantySchema>

function isValidMonthCount(text: string): boolean {
  return /^\s*\d+\s*$/.test(text) && Number(text) <= MAX_WARRANTY_MONTHS
}

/** A choice clears only the terms that would override it, and leaves the others as they are. */
export function toWarrantyFields({ choice, months, endDate }: WarrantyValues): ItemFields {
  if (choice === 'lifetime') return { has_lifetime_warranty: true }
  if (choice === 'date') return { has_lifetime_warranty: false, warranty_end: endDate }
  const typedMonthCount = choice === 'months' && isValidMonthCount(months) ? Number(months) : null
  return {
    has_lifetime_warranty: false,
    warranty_end: null,
    warranty_months: PRESET_MONTHS[choice] ?? typedMonthCount,
  }
}

function getWarrantyChoice(fields: ItemFields): WarrantyChoice {
  if (fields.has_lifetime_warranty) return 'lifetime'
  if (fields.warranty_end) return 'date'
  if (typeof fields.warranty_months !== 'number') return 'none'
  return (
    WARRANTY_CHOICES.find((choice) => PRESET_MONTHS[choice] === fields.warranty_months) ?? 'months'
  )
}

export function toWarrantyValues(fields: ItemFields): WarrantyValues {
  return {
    choice: getWarrantyChoice(fields),
    months: fields.warranty_months?.toString() ?? '',
    endDate: fields.warranty_end ?? null,
  }
}

export interface ItemFormResult {
  fields: NewItemFields
  attachments: Attachment[]
}

export const itemFormSchema = z
  .object({
    name: createRequiredText(MAX_NAME_LENGTH),
    category_name: z.string().nullable(),
    brand_name: z.string().nullable(),
    room: z.string().nullable(),
    purchase_date: z.string().nullable(),
    price: optionalAmountText,
    currency: z.string(),
    warranty: warrantySchema,
    serial: createOptionalText(MAX_TEXT_LENGTH),
    model_number: createOptionalText(MAX_TEXT_LENGTH),
    seller: createOptionalText(MAX_TEXT_LENGTH),
    notes: createOptionalText(MAX_NOTE_LENGTH),
    photo_key: z.string().nullable(),
    attachments: z.custom<Attachment[]>(),
  })
  .transform(({ warranty, attachments, ...fields }): ItemFormResult => ({
    fields: { ...fields, ...toWarrantyFields(warranty) },
    attachments,
  }))

export type ItemFormValues = z.input<typeof itemFormSchema>
export type ItemFormControl = Control<ItemFormValues, unknown, ItemFormResult>

export function toFormValues({ fields, attachments }: ItemFormResult): ItemFormValues {
  return {
    name: fields.name,
    category_name: fields.category_name ?? null,
    brand_name: fields.brand_name ?? null,
    room: fields.room ?? null,
    purchase_date: fields.purchase_date ?? null,
    price: formatAmountInput(fields.price),
    currency: fields.currency,
    warranty: toWarrantyValues(fields),
    serial: fields.serial ?? '',
    model_number: fields.model_number ?? '',
    seller: fields.seller ?? '',
    notes: fields.notes ?? '',
    photo_key: fields.photo_key ?? null,
    attachments,
  }
}
