import { createHash } from 'node:crypto'
import { rm } from 'node:fs/promises'
import { parse } from 'csv-parse/sync'
import { describe, expect, test } from 'vitest'
import { createZipStream } from '@/modules/exports/zipStream'
import {
  createJpeg,
  createMember,
  createProperty,
  createUser,
  uploadPhoto,
} from '../support/clients'
import {
  buildPhotoChange,
  createDraft,
  finaliseDraft,
  PDF_BYTES,
  recordPdf,
  sendChanges,
} from '../support/inspections'
import { setUpTestServer } from '../support/testServer'
import { createTransferInventory, unzip } from './support'

const server = setUpTestServer()

function parseRecords(bytes) {
  return parse(bytes, { bom: true, columns: true })
}

describe('CSV', () => {
  test('lists a property’s items', async () => {
    const { createItem, download } = await createTransferInventory(server)
    await createItem({ purchase_date: '2024-03-10', warranty_months: 24, price: '2150' })
    expect(parseRecords((await download('items')).bytes)).toMatchObject([
      {
        Name: 'Boiler',
        Price: '2150.00',
        Currency: 'GBP',
        'Covered until': '2026-03-10',
        Property: 'Alder House',
      },
    ])
  })

  test('starts with the byte-order mark that Excel needs', async () => {
    const { download } = await createTransferInventory(server)
    expect((await download('items')).bytes.toString('hex', 0, 3)).toBe('efbbbf')
  })

  test('lists the items of all of the caller’s properties and no others', async () => {
    const { owner, createItem } = await createTransferInventory(server)
    await createItem()
    const flat = await createProperty(owner, { name: 'Flat 3B' })
    await owner.post(`/properties/${flat.id}/items`, { name: 'Oven' })
    await (await createTransferInventory(server)).createItem({ name: 'Private' })
    const records = parseRecords((await owner.get('/exports/items')).bytes)
    expect(records).toMatchObject([{ Name: 'Boiler' }, { Name: 'Oven', Property: 'Flat 3B' }])
  })

  test('lists the service history, with formulas as text', async () => {
    const { owner, path, createItem, download } = await createTransferInventory(server)
    const item = await createItem()
    await owner.post(`${path}/service-records`, {
      item_id: item.id,
      date: '2026-01-09',
      type: 'repair',
      cost: '240',
      notes: '=SUM(A1)',
    })
    expect(parseRecords((await download('service-history')).bytes)).toMatchObject([
      { Date: '2026-01-09', Item: 'Boiler', Type: 'Repair', Cost: '240.00', Notes: "'=SUM(A1)" },
    ])
  })
})

describe.each(['summary', 'items', 'service-history', 'archive'])('/exports/%s', (name) => {
  test('is open to a viewer', async () => {
    const { property, download } = await createTransferInventory(server)
    expect((await download(name, await createMember(server, property.id, 'viewer'))).status).toBe(
      200,
    )
  })

  test('is hidden from a removed member', async () => {
    const { property, download } = await createTransferInventory(server)
    const member = await createMember(server, property.id, 'editor', 'removed')
    expect((await download(name, member)).status).toBe(404)
  })

  test('works for an account without properties', async () => {
    expect((await (await createUser(server)).get(`/exports/${name}`)).status).toBe(200)
  })
})

test('the summary counts items and stored bytes', async () => {
  const { createItem, createDocument, download } = await createTransferInventory(server)
  await createItem()
  const { size_bytes } = await createDocument()
  expect((await download('summary')).body).toEqual({
    item_count: 1,
    service_record_count: 0,
    file_count: 1,
    file_bytes: size_bytes,
  })
})

describe('the archive', () => {
  test('holds CSVs, documents and photos under readable names', async () => {
    const { owner, createItem, createDocument, download } = await createTransferInventory(server)
    await createItem({ name: 'Étagère', photo_key: (await uploadPhoto(owner)).storage_key })
    await createDocument({ title: 'Shelf receipt', kind: 'receipt' })
    const files = unzip(await download('archive'))
    expect(Object.keys(files).sort()).toEqual([
      'Alder House/Documents.csv',
      'Alder House/Documents/Receipts/Shelf receipt.jpg',
      'Alder House/Items.csv',
      'Alder House/Photos/Étagère.jpg',
      'Alder House/Property.csv',
      'Alder House/Recurring services.csv',
      'Alder House/Service history.csv',
    ])
    expect(files['Alder House/Photos/Étagère.jpg']).toEqual(await createJpeg())
  })

  test('indexes each document with its items and a safe, distinct path', async () => {
    const { createItem, createDocument, download } = await createTransferInventory(server)
    const item = await createItem()
    for (const title of ['Manual', 'manual', '../../a/b', 'CON']) {
      await createDocument({ title, kind: 'manual', item_id: item.id })
      server.clock.advance(1000)
    }
    const records = parseRecords(unzip(await download('archive'))['Alder House/Documents.csv'])
    expect(records).toMatchObject(
      ['Manual', 'manual (2)', 'a b', 'CON_'].map((stem) => ({
        Items: 'Boiler',
        File: `Documents/Manuals/${stem}.jpg`,
      })),
    )
  })

  test('holds a final report’s PDF, photos and signed text', async () => {
    const { owner, property, download } = await createTransferInventory(server)
    const { id, sofa } = await createDraft(owner, property.id, { date: '2026-01-06' })
    await sendChanges(owner, id, [await buildPhotoChange(owner, sofa)])
    const { content_hash } = await finaliseDraft(owner, id)
    await recordPdf(owner, id)
    const files = unzip(await download('archive'))
    const directory = 'Alder House/Reports/2026-01-06 Move-in report'
    expect(files[`${directory}/Report.pdf`]).toEqual(PDF_BYTES)
    expect(files[`${directory}/Photos/2.2 Sofa.jpg`]).toEqual(await createJpeg())
    expect(
      createHash('sha256').update(files[`${directory}/Signed record.json`]).digest('hex'),
    ).toBe(content_hash)
  })

  test('holds a draft’s entries', async () => {
    const { owner, property, download } = await createTransferInventory(server)
    await createDraft(owner, property.id, { date: '2026-01-06' })
    const files = unzip(await download('archive'))
    const [record] = parseRecords(
      files['Alder House/Reports/2026-01-06 Draft - Move-in report/Entries.csv'],
    )
    expect(record).toMatchObject({
      Number: '1.1',
      Room: 'Hall',
      Entry: 'Door',
      Condition: 'Not inspected',
    })
  })

  test('of an account keeps equally named properties apart, and holds unsaved scans', async () => {
    const { owner } = await createTransferInventory(server)
    await createProperty(owner)
    await owner.post('/scans', { storage_key: (await uploadPhoto(owner)).storage_key })
    expect(Object.keys(unzip(await owner.get('/exports/archive')))).toEqual(
      expect.arrayContaining([
        'Account.csv',
        'Properties/Alder House/Items.csv',
        'Properties/Alder House (2)/Items.csv',
        'Unsaved scans/Receipt 2026-06-15.jpg',
      ]),
    )
  })

  test('fails instead of ending early when a stored file is missing', async () => {
    const { storage } = server.dependencies
    const { storage_key: storageKey } = await uploadPhoto(await createUser(server))
    await rm(storage.getPath(storageKey))
    const stream = createZipStream([{ path: 'Photo.jpg', storageKey }], storage, server.clock.now())
    await expect(stream.toArray()).rejects.toMatchObject({ code: 'ENOENT' })
  })

  test('stops reading entries when the client disconnects', async () => {
    const hasStopped = new Promise((resolve) => {
      async function* generateEndlessEntries() {
        try {
          for (let index = 0; ; index++) yield { path: `${index}.csv`, text: 'Name' }
        } finally {
          resolve(true)
        }
      }
      const stream = createZipStream(
        generateEndlessEntries(),
        server.dependencies.storage,
        server.clock.now(),
      )
      stream.once('data', () => stream.destroy())
    })
    expect(await hasStopped).toBe(true)
  })
})
