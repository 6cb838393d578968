import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { HIGH_CONFIDENCE } from '@domain/scans'
import { ExtractionError } from '@/extraction/extractionError'
import { parseReceipt } from '@/extraction/parseReceipt'
import { layOutBoxes, RECEIPT_TEXT } from '../support/receipts'

function parse(rows, defaultCurrency = 'GBP') {
  return parseReceipt([layOutBoxes(rows.join('\n'))], {
    defaultCurrency,
    now: '2026-06-15T12:00:00Z',
  })
}

const TOTAL = 'Total|10.00'

describe('total', () => {
  it.each([
    ['is the subtotal plus tax', ['Subtotal|100.00', 'Tax|8.25', 'Total|108.25'], '108.25'],
    ['is not the cash tendered', ['Total|18.40', 'Cash|50.00', 'Change|31.60'], '18.40'],
    ['follows cash rounding', ['Total|18.42', 'Rounding|-0.02', 'Total|18.40'], '18.40'],
    ['follows a discount', ['Total|80.00', 'Discount|-8.00', 'Total|72.00'], '72.00'],
    ['is not a suggested tip', ['Total|40.00', 'Suggested tip 20% total|48.00'], '40.00'],
    [
      'is not the balance after a deposit',
      ['Total|900.00', 'Deposit paid|200.00', 'Balance due|700.00'],
      '900.00',
    ],
    ['is not a row of the tax table', ['Total|12.00', 'VAT summary', 'Total|2.00'], '12.00'],
    [
      'is not a product named like a label',
      ['Total Clean steam mop|40.00', 'Bucket|5.00', 'Total|45.00'],
      '45.00',
    ],
    ['is tendered minus change where it is illegible', ['Cash|50.00', 'Change|31.60'], '18.40'],
    [
      'is computed from the subtotal where it is illegible',
      ['Subtotal|20.00', 'Tax|1.50'],
      '21.50',
    ],
    ['survives a misread label', ['Kettle|30.00', 'Tota1|25.00'], '25.00'],
    ['may be printed below its label', ['Kettle|30.00', 'Amount due', '25.00'], '25.00'],
    ['may have a decimal comma and groups', ['Summe EUR|1.299,00'], '1299.00'],
    ['may have no decimals', ['Total|$1,299'], '1299.00'],
  ])('%s', (_, rows, expected) => {
    expect(parse(rows).fields.total).toBe(expected)
  })

  it('has low confidence when it is computed and not printed', () => {
    expect(parse(['Cash|50.00', 'Change|31.60']).confidence.total).toBeLessThan(HIGH_CONFIDENCE)
  })
})

describe('purchase date', () => {
  it.each([
    ['23/03/2026', '2026-03-23'],
    ['03/23/26', '2026-03-23'],
    ['2026-03-04', '2026-03-04'],
    ['04.03.26', '2026-03-04'],
    ['4th March 2026', '2026-03-04'],
    ['Mar 4, 2026', '2026-03-04'],
    ['4. März 2026', '2026-03-04'],
    ['4 février 2026', '2026-02-04'],
    ['23/03/202614:05', '2026-03-23'],
    ['23/O3/2O26', '2026-03-23'],
    ['Mon Mar 23 20:49:53 2026', '2026-03-23'],
    ['2303/2026', '2026-03-23'],
    ['31/02/2026', null],
  ])('reads %s as %s', (text, expected) => {
    expect(parse([text, TOTAL]).fields.purchase_date).toBe(expected)
  })

  it('puts the month first under a US address', () => {
    expect(parse(['Austin, TX 78701', '01/04/2026', TOTAL]).fields.purchase_date).toBe('2026-01-04')
  })

  it('offers the other reading of an ambiguous date', () => {
    expect(parse(['04/01/2026', TOTAL]).fields).toMatchObject({
      purchase_date: '2026-01-04',
      alternative_purchase_date: '2026-04-01',
    })
  })

  it('has low confidence when only the default currency suggests the order', () => {
    expect(parse(['04/01/2026', TOTAL]).confidence.purchase_date).toBeLessThan(HIGH_CONFIDENCE)
  })

  it('takes the order from another date on the receipt', () => {
    expect(parse(['Date: 04/01/2026', 'Return by 04/29/2026', TOTAL]).fields).toMatchObject({
      purchase_date: '2026-04-01',
      alternative_purchase_date: null,
    })
  })

  it('prefers the invoice date to the due date', () => {
    const { fields } = parse(['Due date: 30 May 2026', 'Invoice date: 30 April 2026', TOTAL])
    expect(fields.purchase_date).toBe('2026-04-30')
  })

  it('has low confidence in the future', () => {
    expect(parse(['23/03/2029', TOTAL]).confidence.purchase_date).toBeLessThan(HIGH_CONFIDENCE)
  })
})

describe('seller', () => {
  it.each([
    [
      'is the first name above the address',
      ['SALES RECEIPT', 'Quayside Lamps', '4 Mill Road'],
      'Quayside Lamps',
    ],
    ['is the company, without its number', ['QL', 'Quayside Ltd (0482913)'], 'Quayside Ltd'],
    [
      'may wrap onto a second line',
      ['Quayside Lamps', '& Shades', '4 Mill Road'],
      'Quayside Lamps & Shades',
    ],
    ['follows a greeting', ['Welcome to Quayside Lamps', '4 Mill Road'], 'Quayside Lamps'],
    [
      'is not the customer',
      ['Quayside Lamps', '4 Mill Road', 'Bill to:', 'Alder Lettings Ltd'],
      'Quayside Lamps',
    ],
    [
      'comes from the web address if no name is legible',
      ['4 Mill Road', 'www.quayside.co.uk'],
      'Quayside',
    ],
    ['is null if nothing names it', ['4 Mill Road'], null],
  ])('%s', (_, rows, expected) => {
    expect(parse([...rows, TOTAL]).fields.seller).toBe(expected)
  })
})

describe('currency', () => {
  it.each([
    ['Total CHF|10.00', 'CHF'],
    ['MwSt 19%|1,60', 'EUR'],
    ['Bristol BS1 4DJ', 'GBP'],
    ['Austin, TX 78701', 'USD'],
    ['ABN 12 345 678 901 $10.00', 'AUD'],
    ['Thank you', 'SEK'],
  ])('reads "%s" as %s for a user whose default is SEK', (row, expected) => {
    expect(parse([row, TOTAL], 'SEK').fields.currency).toBe(expected)
  })
})

describe('line items', () => {
  it.each([
    ['drops the quantity and the unit price', ['2 x Desk lamp 5.00|10.00']],
    ['takes a description from the row above', ['Desk lamp', '5012345678900 2 x 5.00|10.00']],
    ['takes the first row of a wrapped description', ['1 Desk lamp', 'brushed steel|10.00']],
    ['skips a reduction', ['Desk lamp|10.00', 'Multibuy|-2.00']],
  ])('%s', (_, rows) => {
    expect(parse([...rows, TOTAL]).fields.line_items).toEqual([
      { description: 'Desk lamp', price: '10.00' },
    ])
  })

  it('truncates a long description between characters', () => {
    const [{ description }] = parse([`${'a'.repeat(79)}🔌|10.00`, TOTAL]).fields.line_items
    expect(description).toBe('a'.repeat(79))
  })

  it('keeps a product whose name contains a payment word', () => {
    expect(parse(['Memory card reader|10.00', TOTAL]).fields.line_items).toHaveLength(1)
  })
})

describe('product details', () => {
  it('reads the brand, serial number and warranty', () => {
    expect(parse([RECEIPT_TEXT]).fields).toMatchObject({
      brand: 'Dyson',
      serial: 'VX4827395',
      warranty_months: 24,
    })
  })

  it('has low confidence in a serial number with a zero or an O', () => {
    expect(parse(['S/N: VX40O7395', TOTAL]).confidence.serial).toBeLessThan(HIGH_CONFIDENCE)
  })

  it('ignores an offer of extended cover', () => {
    expect(parse(['Ask about our 5 year warranty', TOTAL]).fields.warranty_months).toBeNull()
  })
})

describe('text that is not a receipt', () => {
  it.each([
    ['a sign', ['Fire exit', 'Keep clear']],
    ['a dated notice', ['Residents meeting', '23 March 2026']],
    ['a price list', ['Coffee|2.50', 'Tea|2.00', 'Scone|2.00', 'Juice|2.00']],
    ['a price tag', ['Desk lamp|19.99']],
  ])('rejects %s', (_, rows) => {
    expect(() => parse(rows)).toThrow(ExtractionError)
  })

  it('returns only amounts that the database can store', () => {
    const row = fc.stringMatching(/^(Total|Tax|Cash|Change|Subtotal|Lamp)\|[\d., -]{1,16}$/)
    fc.assert(
      fc.property(fc.array(row), (rows) => {
        expect(parse([...rows, TOTAL]).fields.total).toMatch(/^\d{1,10}\.\d\d$/)
      }),
      { seed: 1 },
    )
  })
})
