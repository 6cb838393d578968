import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { createMember, createUser, pullAll, selectRecords, uploadPhoto } from './support/clients'
import { createServicedItem } from './support/services'
import { MINUTE_MS, setUpTestServer, START_TIME } from './support/testServer'

const server = setUpTestServer()

async function createDocumentId({ owner, path }) {
  const { storage_key } = await uploadPhoto(owner)
  const fields = { kind: 'receipt', title: 'Invoice', storage_key }
  return (await owner.post(`${path}/documents`, fields)).body.id
}

async function createRecordWithDocument() {
  const fixture = await createServicedItem(server)
  const documentId = await createDocumentId(fixture)
  const { body: record } = await fixture.postRecord({ document_ids: [documentId] })
  const recordPath = `${fixture.path}/service-records/${record.id}`
  const attach = (fields) =>
    fixture.owner.post(`${fixture.path}/service-attachments`, {
      service_record_id: record.id,
      ...fields,
    })
  const listDocumentIds = async () => (await fixture.owner.get(recordPath)).body.document_ids
  return { ...fixture, documentId, record, recordPath, attach, listDocumentIds }
}

test("stores a cost in the author's default currency", async () => {
  const { postRecord } = await createServicedItem(server)
  expect(await postRecord({ cost: '95.5' })).toMatchObject({
    status: 201,
    body: { date: '2026-06-10', cost: '95.50', currency: 'GBP', document_ids: [] },
  })
})

test.each([{ cost: '-1' }, { cost: '1.234' }, { date: '2026-02-30' }, { type: 'paint' }])(
  'rejects %j',
  async (fields) => {
    const { postRecord } = await createServicedItem(server)
    expect(Object.keys((await postRecord(fields)).body.field_errors)).toEqual(Object.keys(fields))
  },
)

test('creates one record when a create is repeated', async () => {
  const { owner, path, postRecord } = await createServicedItem(server)
  const id = randomUUID()
  await Promise.all([postRecord({ id }), postRecord({ id })])
  expect((await owner.get(`${path}/service-records`)).body.data).toHaveLength(1)
})

test("lists one item's records", async () => {
  const { owner, path, item, addItem, postRecord } = await createServicedItem(server)
  const { body: record } = await postRecord()
  await postRecord({ item_id: (await addItem()).id })
  expect((await owner.get(`${path}/service-records?item_id=${item.id}`)).body.data).toEqual([
    record,
  ])
})

test('rejects an edit older than the stored one', async () => {
  const { owner, recordPath } = await createRecordWithDocument()
  server.clock.advance(MINUTE_MS)
  await owner.patch(recordPath, { notes: 'Newer' })
  const { body } = await owner.patch(recordPath, { notes: 'Older', updated_at: START_TIME })
  expect(body.code).toBe('stale_write')
})

test("pulls the deletion of a deleted item's records", async () => {
  const { owner, path, item, record } = await createRecordWithDocument()
  const { cursors } = await pullAll(owner)
  await owner.delete(`${path}/items/${item.id}`)
  expect((await pullAll(owner, cursors)).changes).toContainEqual({
    table: 'service_records',
    id: record.id,
    record: null,
  })
})

describe('access', () => {
  test('rejects every write from a viewer', async () => {
    const { property, path, record, recordPath, documentId, postRecord } =
      await createRecordWithDocument()
    const viewer = await createMember(server, property.id, 'viewer')
    const attachment = { service_record_id: record.id, document_id: documentId }
    const responses = [
      await postRecord({}, viewer),
      await viewer.patch(recordPath, { notes: 'Edited' }),
      await viewer.delete(recordPath),
      await viewer.post(`${path}/service-attachments`, attachment),
      await viewer.delete(`${path}/service-attachments/${randomUUID()}`),
    ]
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403])
  })

  test.each(['service-records', 'service-schedules'])(
    'hides %s from a non-member',
    async (list) => {
      const { path } = await createServicedItem(server)
      expect((await (await createUser(server)).get(`${path}/${list}`)).status).toBe(404)
    },
  )

  test("does not reach a record through another property's path", async () => {
    const { record } = await createRecordWithDocument()
    const { owner, path } = await createServicedItem(server)
    expect((await owner.get(`${path}/service-records/${record.id}`)).status).toBe(404)
  })

  test("rejects another property's item", async () => {
    const { item } = await createServicedItem(server)
    const { postRecord } = await createServicedItem(server)
    expect((await postRecord({ item_id: item.id })).body.code).toBe('invalid_reference')
  })

  test("rejects another property's document", async () => {
    const { documentId } = await createRecordWithDocument()
    const { postRecord } = await createServicedItem(server)
    expect((await postRecord({ document_ids: [documentId] })).body.code).toBe('invalid_reference')
  })
})

describe('attachments', () => {
  test('replaces the set that an update names', async () => {
    const fixture = await createRecordWithDocument()
    const otherId = await createDocumentId(fixture)
    await fixture.owner.patch(fixture.recordPath, { document_ids: [otherId, otherId] })
    expect(await fixture.listDocumentIds()).toEqual([otherId])
  })

  test("keeps a colleague's addition through an edit of the record", async () => {
    const fixture = await createRecordWithDocument()
    await fixture.attach({ document_id: await createDocumentId(fixture) })
    await fixture.owner.patch(fixture.recordPath, { notes: 'Edited' })
    expect(await fixture.listDocumentIds()).toHaveLength(2)
  })

  test('leaves one row when two devices attach the same document', async () => {
    const { owner, documentId, attach } = await createRecordWithDocument()
    const id = randomUUID()
    await attach({ id, document_id: documentId })
    const rows = selectRecords(await pullAll(owner), 'service_attachments').filter(Boolean)
    expect(rows).toMatchObject([{ id }])
  })

  test('detaches a document', async () => {
    const { owner, path, listDocumentIds } = await createRecordWithDocument()
    const [attachment] = selectRecords(await pullAll(owner), 'service_attachments')
    await owner.delete(`${path}/service-attachments/${attachment.id}`)
    expect(await listDocumentIds()).toEqual([])
  })

  test("keeps a deleted record's document", async () => {
    const { owner, path, recordPath, documentId } = await createRecordWithDocument()
    await owner.delete(recordPath)
    expect((await owner.get(`${path}/documents/${documentId}`)).status).toBe(200)
  })
})
