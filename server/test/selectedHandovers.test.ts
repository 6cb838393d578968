import pg from 'pg'
import { expect, test, vi } from 'vitest'
import { pullAll, selectRecords, uploadPhoto } from './support/clients'
import { createParties, getRole } from './support/sharing'
import { DAY_MS, setUpTestServer } from './support/testServer'

const server = setUpTestServer()

/** Every record that stays behind has "Private" in its text. */
async function createSelection() {
  const parties = await createParties(server)
  const { owner, recipient, path, createItem, createDocument, handOver } = parties
  const coverKey = (await uploadPhoto(owner)).storage_key
  await owner.patch(path, { notes: 'Private alarm code', cover_key: coverKey })
  const item = await createItem({ brand_name: 'Vaillant', serial: '21-2204' })
  const privateItem = await createItem({
    name: 'Private safe',
    brand_name: 'Private brand',
    photo_key: (await uploadPhoto(owner)).storage_key,
  })
  const document = await createDocument({
    title: 'Manual',
    links: [{ item_id: item.id }, { item_id: privateItem.id }],
  })
  const privateDocument = await createDocument({ title: 'Private invoice', item_id: item.id })
  const addService = (fields) =>
    owner.post(`${path}/service-records`, { date: '2026-01-09', type: 'repair', ...fields })
  await addService({ item_id: item.id, document_ids: [document.id, privateDocument.id] })
  await addService({ item_id: privateItem.id, notes: 'Private repair' })
  await owner.post(`${path}/service-schedules`, {
    item_id: item.id,
    title: 'Gas check',
    interval_months: 12,
    earliest_due_date: '2026-10-14',
  })

  const selection = { scope: 'selected', item_ids: [item.id], document_ids: [document.id] }
  const handover = (await handOver(selection)).body
  return {
    ...parties,
    item,
    document,
    privateItem,
    privateDocument,
    handover,
    privateKeys: [coverKey, privateItem.photo_key, privateDocument.storage_key],
    accept: async () => (await recipient.post(`/handovers/${handover.id}/accept`)).body.property_id,
  }
}

test('gives the recipient a new property, which the sender can view', async () => {
  const { owner, recipient, accept } = await createSelection()
  const copyId = await accept()
  expect(await getRole(recipient, copyId)).toBe('owner')
  expect(await getRole(owner, copyId)).toBe('viewer')
})

test('copies the selection with the links between its records', async () => {
  const { recipient, accept } = await createSelection()
  await accept()
  const pull = await pullAll(recipient)
  const [item] = selectRecords(pull, 'items')
  const [document] = selectRecords(pull, 'documents')
  const [serviceRecord] = selectRecords(pull, 'service_records')
  expect(item).toMatchObject({ name: 'Boiler', serial: '21-2204' })
  expect(serviceRecord.item_id).toBe(item.id)
  expect(selectRecords(pull, 'service_schedules')).toMatchObject([{ item_id: item.id }])
  expect(selectRecords(pull, 'document_links')).toMatchObject([
    { item_id: item.id, document_id: document.id },
  ])
  expect(selectRecords(pull, 'service_attachments')).toMatchObject([
    { service_record_id: serviceRecord.id, document_id: document.id },
  ])
})

test("adds a missing brand to the recipient's list", async () => {
  const { recipient, accept } = await createSelection()
  await accept()
  const pull = await pullAll(recipient)
  const [item] = selectRecords(pull, 'items')
  expect(selectRecords(pull, 'brands')).toContainEqual(
    expect.objectContaining({ id: item.brand_id, name: 'Vaillant' }),
  )
})

test("leaves the sender's original unchanged", async () => {
  const { owner, path, accept } = await createSelection()
  const readOriginal = () =>
    Promise.all(
      ['', '/items', '/documents', '/service-records', '/members'].map(
        async (suffix) => (await owner.get(path + suffix)).body,
      ),
    )
  const originalBefore = await readOriginal()
  await accept()
  expect(await readOriginal()).toEqual(originalBefore)
})

test("mutes the copy's alerts for the sender", async () => {
  const { owner, accept } = await createSelection()
  const copyId = await accept()
  expect(selectRecords(await pullAll(owner), 'property_preferences')).toMatchObject([
    { property_id: copyId, muted: true },
  ])
})

test('exposes nothing unselected in a pull', async () => {
  const { recipient, privateItem, privateDocument, privateKeys, accept } = await createSelection()
  await accept()
  const pullText = JSON.stringify(await pullAll(recipient))
  for (const secret of ['Private', privateItem.id, privateDocument.id, ...privateKeys]) {
    expect(pullText).not.toContain(secret)
  }
})

test('exposes nothing unselected through any GET operation', async () => {
  const selection = await createSelection()
  const { recipient, property, handover, privateItem, privateDocument } = selection
  const ids = [await selection.accept(), property.id, handover.id]
  const urls = Object.entries(server.app.swagger().paths)
    .filter(([, operations]) => operations.get)
    .flatMap(([template]) => ids.map((id) => template.replace('{id}', id)))
    .flatMap((template) =>
      [privateItem, privateDocument].map(({ id }) => template.replace('{record_id}', id)),
    )
    .filter((url) => !url.includes('{'))
  expect(urls).toContain(`/properties/${ids[0]}/items`)
  for (const url of new Set(urls)) {
    expect((await recipient.get(url)).bytes.toString(), url).not.toContain('Private')
  }
})

test('exposes no unselected file', async () => {
  const { recipient, privateKeys, accept } = await createSelection()
  await accept()
  for (const key of privateKeys) expect((await recipient.get(`/files/${key}`)).status).toBe(404)
})

test('exposes no file before acceptance', async () => {
  const { recipient, document } = await createSelection()
  expect((await recipient.get(`/files/${document.storage_key}`)).status).toBe(404)
})

test('skips a selected item that was deleted while pending', async () => {
  const { owner, recipient, path, item, accept } = await createSelection()
  await owner.delete(`${path}/items/${item.id}`)
  expect((await recipient.get(`/properties/${await accept()}/items`)).body.data).toEqual([])
})

test('makes one copy after two concurrent accepts', async () => {
  const { recipient, accept } = await createSelection()
  await Promise.all([accept(), accept()])
  expect((await recipient.get('/properties')).body.data).toHaveLength(1)
})

test('refuses an empty selection', async () => {
  const { handOver } = await createParties(server)
  expect((await handOver({ scope: 'selected', item_ids: [] })).status).toBe(400)
})

test.each([
  ['item_ids', 'createItem'],
  ['document_ids', 'createDocument'],
])('refuses %s of another property', async (field, factoryName) => {
  const foreignRecord = await (await createParties(server))[factoryName]()
  const { handOver } = await createParties(server)
  const { body } = await handOver({ scope: 'selected', [field]: [foreignRecord.id] })
  expect(body.code).toBe('invalid_reference')
})

async function countAcceptStatements(itemCount) {
  const { recipient, property, handOver } = await createParties(server)
  const rows = await server.query(
    `insert into items (id, property_id, name, brand_name, currency, created_at, updated_at)
     select gen_random_uuid(), $1, 'Item ' || number, 'Brand ' || number % 50, 'GBP', now(), now()
     from generate_series(1, $2) as number returning id`,
    [property.id, itemCount],
  )
  const { id } = (await handOver({ scope: 'selected', item_ids: rows.map((row) => row.id) })).body
  const querySpy = vi.spyOn(pg.Client.prototype, 'query')
  const { body } = await recipient.post(`/handovers/${id}/accept`)
  const statementCount = querySpy.mock.calls.length
  querySpy.mockRestore()
  const copies = await server.query('select id from items where property_id = $1', [
    body.property_id,
  ])
  expect(copies).toHaveLength(itemCount)
  return statementCount
}

test('accepts 5,000 items with as many SQL statements as 1 item', async () => {
  const singleItemCount = await countAcceptStatements(1)
  expect(singleItemCount).toBeGreaterThan(0)
  expect(await countAcceptStatements(5000)).toBe(singleItemCount)
})

test.each(['selected', 'all'])(
  "keeps the recipient's files after the sender is purged (scope %s)",
  async (scope) => {
    const { owner, recipient, createDocument, handOver } = await createParties(server)
    const document = await createDocument()
    const documentIds = scope === 'selected' ? [document.id] : []
    const { id } = (await handOver({ scope, document_ids: documentIds })).body
    await recipient.post(`/handovers/${id}/accept`)
    await owner.post('/me/deletion')
    server.clock.advance(30 * DAY_MS)
    await server.runDailyJob('purge_accounts')
    await server.runDailyJob('clean_up_files')
    expect(await server.query('select id from users where id = $1', [owner.user.id])).toEqual([])
    expect((await recipient.get(`/files/${document.storage_key}`)).bytes).toHaveLength(
      document.size_bytes,
    )
  },
)
