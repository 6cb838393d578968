export const FIXED_EXTRACTION = {
  fields: {
    seller: 'Harbour Electrical',
    purchase_date: '2026-01-04',
    alternative_purchase_date: '2026-04-01',
    total: '329.99',
    currency: 'GBP',
    line_items: [{ description: 'Cordless vacuum cleaner', price: '329.99' }],
    brand: null,
    serial: null,
    warranty_months: 24,
  },
  confidence: {
    seller: 0.95,
    purchase_date: 0.55,
    total: 0.97,
    currency: 0.95,
    line_items: 0.9,
    brand: 0,
    serial: 0,
    warranty_months: 0.85,
  },
}

/** Stands in for the OCR worker pool. */
export function createFixedExtractor() {
  return {
    tryExtract: async () => ({ extraction: FIXED_EXTRACTION }),
    close: async () => undefined,
  }
}
