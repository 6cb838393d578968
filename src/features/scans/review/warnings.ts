import { HIGH_CONFIDENCE } from '@domain/scans'
import { toWarrantyFields } from '@/features/item-detail'
import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import type { Extraction } from '../types'
import { buildItemValues, type ReviewInput } from './reviewValues'

export interface ItemWarnings {
  price?: string
  serial?: string
}

export interface ReviewWarnings {
  seller?: string
  purchase_date?: string
  currency?: string
  warranty_months?: string
  items: ItemWarnings[]
}

/** A warning stands until the user changes the value that was read. */
function describeDoubt<Value>(
  value: Value,
  readValue: Value,
  confidence: number,
): string | undefined {
  if (value !== readValue || confidence >= HIGH_CONFIDENCE) return undefined
  return t(value ? 'scans.review.uncertain' : 'scans.review.notFound')
}

function describeDateDoubt(
  date: string | null,
  { fields, confidence }: Extraction,
): string | undefined {
  const doubt = describeDoubt(date, fields.purchase_date, confidence.purchase_date)
  const alternative = fields.alternative_purchase_date
  return doubt && alternative
    ? t('scans.review.ambiguousDate', { date: formatDate(alternative, 'long') })
    : doubt
}

function getItemWarnings(item: ReviewInput['items'][number], extraction: Extraction): ItemWarnings {
  const { fields, confidence } = extraction
  const readItem = buildItemValues(extraction, item.lineIndex)
  const priceConfidence = fields.line_items.length > 0 ? confidence.line_items : confidence.total
  return {
    price: describeDoubt(item.price, readItem.price, priceConfidence),
    serial: item.serial
      ? describeDoubt(item.serial, readItem.serial, confidence.serial)
      : undefined,
  }
}

export function getWarnings(
  values: ReviewInput,
  extraction: Extraction | null,
  today: string,
): ReviewWarnings {
  const isFuture = values.purchase_date !== null && values.purchase_date > today
  const futureWarning = isFuture ? t('scans.review.futureDate') : undefined
  if (!extraction) return { purchase_date: futureWarning, items: [] }

  const { fields, confidence } = extraction
  const currencyDoubt = describeDoubt(values.currency, fields.currency, confidence.currency)
  const warrantyMonths = toWarrantyFields(values.warranty).warranty_months
  const warrantyDoubt = describeDoubt(
    warrantyMonths,
    fields.warranty_months,
    confidence.warranty_months,
  )
  return {
    seller: describeDoubt(values.seller, fields.seller ?? '', confidence.seller),
    purchase_date: futureWarning ?? describeDateDoubt(values.purchase_date, extraction),
    currency: currencyDoubt && t('scans.review.uncertainCurrency'),
    warranty_months: warrantyMonths ? warrantyDoubt : undefined,
    items: values.items.map((item) => getItemWarnings(item, extraction)),
  }
}

export function countWarnings({ items, ...sharedWarnings }: ReviewWarnings): number {
  return [sharedWarnings, ...items].flatMap((warnings) => Object.values(warnings)).filter(Boolean)
    .length
}
