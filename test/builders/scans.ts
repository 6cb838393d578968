import { createId } from '@/lib/ids'
import { CREATED_AT } from '../testAccount'

export function buildExtraction(fields = {}, confidence = {}) {
  return {
    fields: {
      seller: 'Harbour Electrical',
      purchase_date: '2026-01-04',
      alternative_purchase_date: null,
      total: '329.99',
      currency: 'GBP',
      line_items: [{ description: 'Cordless vacuum cleaner', price: '329.99' }],
      brand: null,
      serial: null,
      warranty_months: null,
      ...fields,
    },
    confidence: {
      seller: 0.95,
      purchase_date: 0.97,
      total: 0.97,
      currency: 0.95,
      line_items: 0.9,
      brand: 0,
      serial: 0,
      warranty_months: 0,
      ...confidence,
    },
  }
}

export function buildScan(fields = {}) {
  return {
    id: createId(),
    user_id: createId(),
    storage_key: createId(),
    mime: 'image/jpeg',
    size_bytes: 120_000,
    status: 'review',
    extracted: buildExtraction(),
    error: null,
    document_id: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...fields,
  }
}
