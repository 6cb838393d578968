import { z } from 'zod'
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits'
import { createOptionalText, createRequiredText, optionalAmountText } from '@/components/ui'
import { toWarrantyFields, toWarrantyValues, warrantySchema } from '@/features/item-detail'
import { t } from '@/i18n'
import { formatAmountInput } from '@/lib/money'
import type { Confirmation } from '../mutations'
import type { Extraction } from '../types'

const itemSchema = z.object({
  /** The receipt's line that this item came from. */
  lineIndex: z.number(),
  name: createRequiredText(MAX_NAME_LENGTH),
  price: optionalAmountText,
  brand_name: z.string().nullable(),
  category_name: z.string().nullable(),
  serial: createOptionalText(MAX_TEXT_LENGTH),
})

export const reviewSchema = z.object({
  items: z.array(itemSchema).min(1, t('scans.review.chooseLine')),
  seller: createOptionalText(MAX_TEXT_LENGTH),
  purchase_date: z.string().nullable(),
  currency: z.string(),
  warranty: warrantySchema,
  property_id: z.string().min(1, t('scans.review.chooseProperty')),
})

export type ReviewInput = z.input<typeof reviewSchema>
export type ReviewOutput = z.output<typeof reviewSchema>

/** The most expensive line, or 0 for a receipt without lines. */
function findMainLineIndex(extraction: Extraction | null): number {
  const prices = extraction?.fields.line_items.map(({ price }) => Number(price)) ?? []
  return Math.max(0, prices.indexOf(Math.max(...prices)))
}

/** A receipt names one brand and serial number at most, which are taken to be the main line's. */
export function buildItemValues(
  extraction: Extraction | null,
  lineIndex: number,
): ReviewInput['items'][number] {
  const fields = extraction?.fields
  const line = fields?.line_items[lineIndex]
  const details = lineIndex === findMainLineIndex(extraction) ? fields : undefined
  return {
    lineIndex,
    name: line?.description ?? '',
    price: formatAmountInput(line?.price ?? fields?.total),
    brand_name: details?.brand ?? null,
    category_name: null,
    serial: details?.serial ?? '',
  }
}

export function buildInitialValues(
  extraction: Extraction | null,
  defaultCurrency: string,
  propertyId = '',
): ReviewInput {
  const fields = extraction?.fields
  return {
    items: [buildItemValues(extraction, findMainLineIndex(extraction))],
    seller: fields?.seller ?? '',
    purchase_date: fields?.purchase_date ?? null,
    currency: fields?.currency ?? defaultCurrency,
    warranty: toWarrantyValues({ warranty_months: fields?.warranty_months }),
    property_id: propertyId,
  }
}

export function toConfirmation({
  items,
  warranty,
  property_id: propertyId,
  ...sharedFields
}: ReviewOutput): Confirmation {
  const subject = sharedFields.seller ?? items[0]?.name ?? ''
  return {
    propertyId,
    documentTitle: t('scans.documentTitle', { subject: subject.slice(0, MAX_NAME_LENGTH) }),
    items: items.map(({ lineIndex, ...fields }) => ({
      ...sharedFields,
      ...toWarrantyFields(warranty),
      ...fields,
    })),
  }
}
