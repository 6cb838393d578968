import { addDays } from 'date-fns/addDays'
import { formatUtcDate } from '@domain/calendarDates'
import type { Extraction } from '@/modules/scans/schemas'
import { ExtractionError } from './extractionError'
import type { ReceiptContext } from './extractor'
import { findAmountRows } from './fields/amountRows'
import { findCurrency } from './fields/currency'
import { findLineItems } from './fields/lineItems'
import { findBrand, findSerial, findWarrantyMonths } from './fields/product'
import { findPurchaseDate } from './fields/purchaseDate'
import { findSeller } from './fields/seller'
import { findTotal } from './fields/total'
import { groupRows } from './rows'
import type { TextBox } from './textBox'

/** Turns the text boxes of each page into fields. A field that is not printed is null. */
export function parseReceipt(
  pages: TextBox[][],
  { defaultCurrency, now }: ReceiptContext,
): Extraction {
  const rows = pages.flatMap(groupRows)
  const amountRows = findAmountRows(rows)
  const total = findTotal(amountRows)
  const currency = findCurrency(rows.map(({ text }) => text).join('\n'), defaultCurrency)
  // East of UTC, a shop's date can be a day ahead.
  const date = findPurchaseDate(rows, currency, formatUtcDate(addDays(now, 1)))
  const lineItems = findLineItems(rows, amountRows, total?.value)

  // Signs, labels and menus have words, and some have prices or a date, but they have no total.
  if (!total && !(date && amountRows.length > 0)) {
    throw new ExtractionError('no_receipt', `Found no total in ${rows.length} rows of text`)
  }

  const seller = findSeller(rows)
  const brand = findBrand(rows, lineItems.value)
  const serial = findSerial(rows)
  const warrantyMonths = findWarrantyMonths(rows)
  return {
    fields: {
      seller: seller?.value ?? null,
      purchase_date: date?.value ?? null,
      alternative_purchase_date: date?.alternative ?? null,
      total: total?.value ?? null,
      currency: currency.value,
      line_items: lineItems.value,
      brand: brand?.value ?? null,
      serial: serial?.value ?? null,
      warranty_months: warrantyMonths?.value ?? null,
    },
    confidence: {
      seller: seller?.confidence ?? 0,
      purchase_date: date?.confidence ?? 0,
      total: total?.confidence ?? 0,
      currency: currency.confidence,
      line_items: lineItems.confidence,
      brand: brand?.confidence ?? 0,
      serial: serial?.confidence ?? 0,
      warranty_months: warrantyMonths?.confidence ?? 0,
    },
  }
}
