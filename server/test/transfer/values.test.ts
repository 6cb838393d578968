import { describe, expect, test } from 'vitest'
import { listErrorCodes, parseColumn, parseCsv } from './support'

async function listValues(field, header, cells, options) {
  return (await parseColumn(header, cells, options)).items.map((item) => item[field])
}

describe('dates', () => {
  const listDates = (cells, options) => listValues('purchase_date', 'Purchased', cells, options)

  test.each([
    '2024-03-25',
    '2024/3/25',
    '20240325',
    '2024-03-25T23:30:00-08:00',
    '25.03.2024',
    '3/25/24',
    '3/25/2024 2:05 PM',
    '25 March 2024',
    '25-Mar-24',
    'Monday, March 25th, 2024',
    '45376',
  ])('reads %s', async (cell) => {
    expect(await listDates([cell])).toEqual(['2024-03-25'])
  })

  test.each(['31/02/2024', '2024', 'March 2024', '03/2024', '1/2/202', 'last spring'])(
    'refuses %s',
    async (cell) => {
      expect(listErrorCodes(await parseColumn('Purchased', [cell]))).toEqual(['invalid_date'])
    },
  )

  test('takes day first from a later row', async () => {
    expect(await listDates(['03/04/2024', '25/12/2023'])).toEqual(['2024-04-03', '2023-12-25'])
  })

  test('takes month first from a later row', async () => {
    expect(await listDates(['03/04/2024', '12/25/2023'])).toEqual(['2024-03-04', '2023-12-25'])
  })

  test('takes the order from the other date column', async () => {
    const { items } = await parseCsv('Item,Purchased,Warranty ends\nLamp,03/04/2024,03/25/2026')
    expect(items[0].purchase_date).toBe('2024-03-04')
  })

  test('asks when no row shows the order', async () => {
    expect(await parseColumn('Purchased', ['03/04/2024'])).toMatchObject({
      items: [],
      validation_errors: [{ code: 'ambiguous_date' }],
      date_question: {
        answer: null,
        example: '03/04/2024',
        day_first: '2024-04-03',
        month_first: '2024-03-04',
      },
    })
  })

  test('asks when rows show both orders', async () => {
    const result = await parseColumn('Purchased', ['03/04/2024', '25/12/2023', '12/25/2023'])
    expect(result.date_question.answer).toBeNull()
  })

  test('does not ask when the order changes nothing', async () => {
    expect((await parseColumn('Purchased', ['05/05/2024'])).date_question).toBeNull()
  })

  test('follows a given order', async () => {
    expect(await listDates(['03/04/2024'], { date_order: 'month_first' })).toEqual(['2024-03-04'])
  })

  test('puts a two-digit purchase year in the past and a warranty year in the future', async () => {
    const { items } = await parseCsv('Item,Purchased,Warranty ends\nClock,25/12/65,25/12/45')
    expect(items).toMatchObject([{ purchase_date: '1965-12-25', warranty_end: '2045-12-25' }])
  })
})

describe('prices', () => {
  const listPrices = (cells, options) => listValues('price', 'Price', cells, options)

  test.each([
    ['19,99', '19.99', 'GBP'],
    ['1 299', '1299.00', 'GBP'],
    ['1.2495E+03', '1249.50', 'GBP'],
    ['１２４９．５０', '1249.50', 'GBP'],
    ['4.5000', '4.50', 'GBP'],
    ['$1,234.56', '1234.56', 'USD'],
    ['1.234,56 €', '1234.56', 'EUR'],
    ['€ 499,-', '499.00', 'EUR'],
    ["CHF 1'250.00", '1250.00', 'CHF'],
    ['120 zł', '120.00', 'PLN'],
    ['n/a', null, 'GBP'],
  ])('reads %s', async (cell, price, currency) => {
    expect((await parseColumn('Price', [cell])).items).toMatchObject([{ price, currency }])
  })

  test.each([
    ['-5', 'not_a_number'],
    ['(5.00)', 'not_a_number'],
    ['#DIV/0!', 'not_a_number'],
    ['about 20', 'not_a_number'],
    ['10-20', 'not_a_number'],
    ['5k', 'unknown_currency'],
    ['300 kr', 'unknown_currency'],
    ['1.2345', 'too_many_decimals'],
    ['12345678901', 'too_large'],
  ])('refuses %s', async (cell, code) => {
    expect(listErrorCodes(await parseColumn('Price', [cell]))).toEqual([code])
  })

  test('takes a decimal comma from another row', async () => {
    expect(await listPrices(['1.200', '19,99'])).toEqual(['1200.00', '19.99'])
  })

  test('takes a decimal point from another row', async () => {
    expect(await listPrices(['1.200', '19.99'])).toEqual(['1.20', '19.99'])
  })

  test('asks when no row shows the separator', async () => {
    expect(await parseColumn('Price', ['1,200', '85'])).toMatchObject({
      validation_errors: [{ row: 2, code: 'ambiguous_amount' }],
      decimal_question: { answer: null, example: '1,200' },
    })
  })

  test('follows a given separator', async () => {
    expect(await listPrices(['1,200'], { decimal_separator: '.' })).toEqual(['1200.00'])
  })

  test('takes the currency from the header', async () => {
    expect(await listValues('currency', 'Price (€)', ['20'])).toEqual(['EUR'])
  })

  test('reads a shared symbol as the chosen currency', async () => {
    expect(await listValues('currency', 'Price', ['$20'], { currency: 'AUD' })).toEqual(['AUD'])
  })

  test('refuses a symbol that contradicts the currency column', async () => {
    expect(listErrorCodes(await parseCsv('Item,Price,Currency\nLamp,€20,USD'))).toEqual([
      'currency_mismatch',
    ])
  })
})

describe('warranties', () => {
  test.each([
    ['Warranty', '24', { warranty_months: 24 }],
    ['Warranty', '1.5 years', { warranty_months: 18 }],
    ['Warranty (years)', '2', { warranty_months: 24 }],
    ['Warranty', 'Lifetime', { has_lifetime_warranty: true }],
    ['Warranty', '25/03/2027', { warranty_end: '2027-03-25', warranty_months: null }],
  ])('reads the column %s with %s', async (header, cell, expected) => {
    expect((await parseColumn(header, [cell])).items).toMatchObject([expected])
  })

  test('refuses a length in days', async () => {
    expect(listErrorCodes(await parseColumn('Warranty', ['90 days']))).toEqual(['invalid_warranty'])
  })
})
