import { zipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import { createJpeg } from '../support/clients'
import { listErrorCodes, parseCsv } from './support'

const ROWS = [
  ['Item', 'Serial No.', 'Purchased', 'Cost', 'Notes'],
  ['Étagère', '00412', '25/03/2024', '1249.50', 'Oak; two shelves'],
  ['Sofa, blue', 'S-9', '04/01/2023', '899.00', 'Line one\nline two'],
]
const EXPECTED_ITEMS = [
  {
    name: 'Étagère',
    serial: '00412',
    purchase_date: '2024-03-25',
    price: '1249.50',
    currency: 'GBP',
    notes: 'Oak; two shelves',
  },
  {
    name: 'Sofa, blue',
    serial: 'S-9',
    purchase_date: '2023-01-04',
    price: '899.00',
    currency: 'GBP',
    notes: 'Line one\nline two',
  },
]

function formatRows(delimiter = ',') {
  const quote = (cell) => (cell.includes(delimiter) || cell.includes('\n') ? `"${cell}"` : cell)
  return ROWS.map((row) => `${row.map(quote).join(delimiter)}\n`).join('')
}
const CLEAN = formatRows()

test.each([
  ['nothing unusual', CLEAN],
  ['semicolons', formatRows(';')],
  ['tabs', formatRows('\t')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['CRLF line endings', CLEAN.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN.replace('\n', '\r\n')],
  ['decimal commas', formatRows(';').replace('1249.50', '1.249,50').replace('899.00', '899,00')],
  ['currency symbols', CLEAN.replace('1249.50', '"£1,249.50"').replace('899.00', '899 GBP')],
  ['blank rows', `\n${CLEAN.replace('shelves\n', 'shelves\n\n,,,,\n  \n')}\n\n`],
  ['a title above the header', `Contents, Alder House\nUpdated in May\n\n${formatRows(';')}`],
  ["Excel's separator line", `sep=;\n${formatRows(';')}`],
  ['spaces around cells', formatRows(' , ').replace('Sofa, blue', '"Sofa, blue"')],
  ['a rule under the header', CLEAN.replace('\n', '\n---,---\n')],
  ['a repeated header', CLEAN.replace('shelves\n', `shelves\n${ROWS[0].join()}\n`)],
])('reads the same items from a file with %s', async (_, content) => {
  expect(await parseCsv(content)).toMatchObject({ items: EXPECTED_ITEMS, validation_errors: [] })
})

test('keeps an inch mark in an unquoted cell', async () => {
  expect((await parseCsv('Item\n55" television')).items[0].name).toBe('55" television')
})

describe('other inventories', () => {
  test('maps a Homebox export', async () => {
    const { items } = await parseCsv(
      'HB.import_ref,HB.location,HB.quantity,HB.name,HB.description,HB.serial_number,HB.manufacturer,HB.purchase_from,HB.purchase_price,HB.purchase_time,HB.lifetime_warranty,HB.warranty_expires,HB.field.Colour,HB.sold_price\n' +
        "7,Loft / Shelf,2,Drill,Cordless,'+4471,Makita,Tool Barn,89.5,2022-05-06,true,0001-01-01,Teal,0",
    )
    expect(items).toMatchObject([
      {
        name: 'Drill',
        room: 'Loft / Shelf',
        serial: '+4471',
        brand_name: 'Makita',
        seller: 'Tool Barn',
        price: '89.50',
        purchase_date: '2022-05-06',
        has_lifetime_warranty: true,
        warranty_end: null,
        notes: 'Cordless\nColour: Teal\nQuantity: 2',
      },
    ])
  })

  test('maps a Snipe-IT export', async () => {
    const { items } = await parseCsv(
      'Company,Asset Name,Asset Tag,Model,Model No.,Category,Serial,Purchased,Cost,Warranty,Supplier,Location\n' +
        'Acme,Front desk laptop,A-17,ThinkPad,T14,Laptops,PF3,1/23/23,1200.00,36 months,Insight,Reception',
    )
    expect(items).toMatchObject([
      {
        name: 'Front desk laptop',
        model_number: 'T14',
        category_name: 'Laptops',
        serial: 'PF3',
        purchase_date: '2023-01-23',
        warranty_months: 36,
        seller: 'Insight',
        room: 'Reception',
        notes: 'Asset Tag: A-17\nModel: ThinkPad',
      },
    ])
  })

  test('names an unnamed Snipe-IT asset after its model', async () => {
    const { items } = await parseCsv('Asset Name,Asset Tag,Model\n,A-17,ThinkPad')
    expect(items).toMatchObject([{ name: 'ThinkPad' }])
  })

  test('turns Sortly folders into rooms, not items', async () => {
    const { items } = await parseCsv(
      'Entry Name,Entry Type,Price,Value,Primary Folder,Subfolder-level1\nBench,Folder,,,Garage,\nVice,Item,40,80,Garage,Bench',
    )
    expect(items).toMatchObject([{ name: 'Vice', price: '40.00', room: 'Garage / Bench' }])
  })
})

describe('the mapping', () => {
  test('puts the notes before labelled lines, whatever the column order', async () => {
    const { items } = await parseCsv('Tags,Item,Notes\nbrass,Lamp,From Gran')
    expect(items[0].notes).toBe('From Gran\nTags: brass')
  })

  test('reports each column with its field and an example', async () => {
    expect((await parseCsv('Item,Insured\nLamp,\nDesk,yes')).columns).toEqual([
      { header: 'Item', field: 'name', example: 'Lamp' },
      { header: 'Insured', field: null, example: 'yes' },
    ])
  })

  test('asks for a name column when no header is one', async () => {
    const result = await parseCsv('Ding;Raum\nLampe;Flur')
    expect(result).toMatchObject({ items: [], validation_errors: [{ code: 'no_name_column' }] })
  })

  test('follows a given mapping', async () => {
    const { items } = await parseCsv('Ding;Raum\nLampe;Flur', { mapping: ['name', 'room'] })
    expect(items).toMatchObject([{ name: 'Lampe', room: 'Flur' }])
  })

  test('reads the first row as an item when the file has no header', async () => {
    const { items } = await parseCsv('Lamp,Hall\nDesk,Study', {
      has_header: false,
      mapping: ['name', 'room'],
    })
    expect(items).toMatchObject([{ name: 'Lamp' }, { name: 'Desk' }])
  })

  test.each([[['name']], [['name', 'name']]])(
    'refuses the mapping %j for two columns',
    async (mapping) => {
      await expect(parseCsv('A,B\n1,2', { mapping })).rejects.toMatchObject({ statusCode: 400 })
    },
  )
})

describe('row errors', () => {
  test('give the row number that a spreadsheet shows, the column and the value', async () => {
    const result = await parseCsv('My things\n\nItem,Bought\n"Two\nlines",\n\nLamp,31/02/2024')
    expect(result.validation_errors).toMatchObject([
      { row: 6, column: 'Bought', column_index: 1, value: '31/02/2024', code: 'invalid_date' },
    ])
  })

  test('list every fault of a row', async () => {
    expect(listErrorCodes(await parseCsv('Item,Price\n,cheap'))).toEqual([
      'missing_name',
      'not_a_number',
    ])
  })

  test('refuse a long name instead of cutting it', async () => {
    const result = await parseCsv(`Item\n${'n'.repeat(81)}\n${'🛋'.repeat(80)}`)
    expect(result.validation_errors).toMatchObject([{ row: 2, code: 'too_long', max_length: 80 }])
  })

  test('catch an unquoted decimal comma', async () => {
    expect(listErrorCodes(await parseCsv('Item,Price\nLamp,19,99'))).toEqual(['extra_cells'])
  })

  test('keep a total from becoming an item', async () => {
    expect(listErrorCodes(await parseCsv('Item,Price\nLamp,20\nTotal,20'))).toEqual(['total_row'])
  })
})

describe('keep_invalid_values', () => {
  const options = { keep_invalid_values: true }

  test('moves an invalid value into the notes', async () => {
    const { items } = await parseCsv('Item,Bought,Notes\nLamp,last spring,Brass', options)
    expect(items).toMatchObject([{ purchase_date: null, notes: 'Brass\nBought: last spring' }])
  })

  test('cuts a long name and keeps all of it in the notes', async () => {
    const { items } = await parseCsv(`Item\n${'n'.repeat(81)}`, options)
    expect(items).toMatchObject([{ name: `${'n'.repeat(79)}…`, notes: `Item: ${'n'.repeat(81)}` }])
  })

  test('still asks about an ambiguous date', async () => {
    expect(listErrorCodes(await parseCsv('Item,Bought\nLamp,03/04/2024', options))).toEqual([
      'ambiguous_date',
    ])
  })
})

describe('an unreadable file', () => {
  const workbook = zipSync({
    '[Content_Types].xml': Buffer.from(
      '<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>',
    ),
  })

  test.each([
    ['Windows-1252 text', Buffer.from(CLEAN, 'latin1'), 'import_not_utf8'],
    ['UTF-16 text', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'import_not_utf8'],
    [
      'UTF-16 text without a byte-order mark',
      Buffer.from('Item\nLamp', 'utf16le'),
      'import_not_utf8',
    ],
    ['an .xlsx workbook', workbook, 'import_workbook'],
    [
      'an .xls workbook',
      Buffer.from('d0cf11e0a1b11ae1'.padEnd(128, '0'), 'hex'),
      'import_workbook',
    ],
    ['an empty file', '', 'import_empty'],
    ['a header alone', 'Item,Room\n', 'import_empty'],
    ['10,001 rows', `Item\n${'Lamp\n'.repeat(10_001)}`, 'import_too_many_rows'],
    ['201 columns', `Item${',x'.repeat(200)}\nLamp`, 'import_too_many_columns'],
  ])('names the cause for %s', async (_, content, code) => {
    await expect(parseCsv(content)).rejects.toMatchObject({ code })
  })

  test('names the cause for a photo', async () => {
    await expect(parseCsv(await createJpeg())).rejects.toMatchObject({ code: 'import_not_csv' })
  })

  test('names the row where an unclosed quote starts', async () => {
    await expect(parseCsv('Item,Room\nLamp,Hall\n\n"Desk,Study\nSofa,Den')).rejects.toMatchObject({
      code: 'import_unclosed_quote',
      details: { fieldErrors: { row: '4' } },
    })
  })
})
