import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { ABANDONED_AFTER_MS } from '@/modules/scans/extraction'
import {
  createMember,
  createProperty,
  createUser,
  pullAll,
  selectRecords,
  uploadPhoto,
} from './support/clients'
import { createFixedExtractor, FIXED_EXTRACTION } from './support/fixedExtractor'
import { setUpTestServer } from './support/testServer'

const UNREADABLE = { failureReason: 'no_receipt', message: 'Found no total in 0 rows of text' }

const tryExtract = vi.fn(createFixedExtractor().tryExtract)
const server = setUpTestServer({ extractor: { tryExtract } })
let client, scan

beforeEach(async () => {
  tryExtract.mockReset()
  client = await createUser(server)
  scan = await createScan(client)
})

async function createScan(owner) {
  const { storage_key } = await uploadPhoto(owner)
  return (await owner.post('/scans', { id: randomUUID(), storage_key })).body
}

function extract(key = randomUUID()) {
  return client.post(`/scans/${scan.id}/extract`, undefined, { 'idempotency-key': key })
}

/** Starts an extraction that runs until the returned function is called. */
async function startPendingExtraction() {
  let resolveOutcome
  tryExtract.mockReturnValueOnce(new Promise((resolve) => (resolveOutcome = resolve)))
  const response = extract()
  await vi.waitUntil(() => tryExtract.mock.calls.length > 0, 30_000)
  return (outcome) => {
    resolveOutcome(outcome)
    return response
  }
}

function createConfirmation(propertyId, items = [{ name: 'Vacuum', price: '329.99' }]) {
  return { property_id: propertyId, document: { id: randomUUID(), title: 'Receipt' }, items }
}

async function pullRecords(table) {
  return selectRecords(await pullAll(client), table)
}

describe('creating a scan', () => {
  it('returns the existing scan for a repeated id', async () => {
    const { body } = await client.post('/scans', { id: scan.id, storage_key: scan.storage_key })
    expect(body).toEqual(scan)
  })

  it("refuses another user's file", async () => {
    const stranger = await createUser(server)
    expect((await stranger.post('/scans', { storage_key: scan.storage_key })).status).toBe(422)
  })

  it.each([
    ['GET', ''],
    ['DELETE', ''],
    ['POST', '/extract'],
  ])('hides it from another user on %s /scans/:id%s', async (method, suffix) => {
    const stranger = await createUser(server)
    expect((await stranger.send(method, `/scans/${scan.id}${suffix}`)).status).toBe(404)
  })

  it("lists only the user's own scans", async () => {
    await createScan(await createUser(server))
    expect((await client.get('/scans')).body.data).toEqual([scan])
  })
})

describe('extracting a scan', () => {
  it('returns the fields and their confidence', async () => {
    expect((await extract()).body).toEqual({ status: 'review', error: null, ...FIXED_EXTRACTION })
  })

  it('stores the result for the pull', async () => {
    await extract()
    expect(await pullRecords('scans')).toMatchObject([
      { status: 'review', extracted: FIXED_EXTRACTION },
    ])
  })

  it('saves no document', async () => {
    await createProperty(client)
    await extract()
    expect(await pullRecords('documents')).toEqual([])
  })

  it('does not extract a finished scan again', async () => {
    await extract()
    await extract()
    expect(tryExtract).toHaveBeenCalledOnce()
  })

  it('answers 200 with the reason for an unreadable receipt', async () => {
    tryExtract.mockResolvedValueOnce(UNREADABLE)
    expect(await extract()).toMatchObject({
      status: 200,
      body: { status: 'failed', error: 'no_receipt', fields: null },
    })
  })

  it('returns the stored failure to a replayed request', async () => {
    tryExtract.mockResolvedValueOnce(UNREADABLE)
    await extract('first')
    expect((await extract('first')).body.status).toBe('failed')
  })

  it('tries a failed scan again for a new request', async () => {
    tryExtract.mockResolvedValueOnce(UNREADABLE)
    await extract('first')
    expect((await extract('second')).body).toMatchObject({ status: 'review', error: null })
  })

  it('answers 503 with Retry-After when the pool is full', async () => {
    tryExtract.mockReturnValueOnce(undefined)
    expect(await extract()).toMatchObject({ status: 503, headers: { 'retry-after': '3' } })
  })

  it('starts no second extraction while one is running', async () => {
    const finishExtraction = await startPendingExtraction()
    const { status } = await extract()
    await finishExtraction(UNREADABLE)
    expect([status, tryExtract.mock.calls.length]).toEqual([503, 1])
  })

  it('takes over an extraction that its server abandoned', async () => {
    const finishExtraction = await startPendingExtraction()
    server.clock.advance(ABANDONED_AFTER_MS)
    await extract()
    await finishExtraction(UNREADABLE)
    expect(await pullRecords('scans')).toMatchObject([{ status: 'review' }])
  })

  it('leaves a scan saved that was confirmed during its extraction', async () => {
    const property = await createProperty(client)
    const finishExtraction = await startPendingExtraction()
    await client.post(`/scans/${scan.id}/confirm`, createConfirmation(property.id))
    expect((await finishExtraction(UNREADABLE)).body.status).toBe('saved')
  })
})

describe('confirming a scan', () => {
  let property
  const confirm = (body) => client.post(`/scans/${scan.id}/confirm`, body)

  beforeEach(async () => {
    property = await createProperty(client)
  })

  it('saves a receipt that is linked to every item', async () => {
    const items = ['Vacuum', 'Cable'].map((name) => ({ id: randomUUID(), name }))
    await confirm(createConfirmation(property.id, items))
    const [document] = (await client.get(`/properties/${property.id}/documents`)).body.data
    expect(document).toMatchObject({
      kind: 'receipt',
      storage_key: scan.storage_key,
      item_ids: expect.arrayContaining(items.map(({ id }) => id)),
    })
  })

  it('saves nothing if one item is refused', async () => {
    await confirm(
      createConfirmation(property.id, [
        { name: 'Vacuum' },
        { name: 'Cable', photo_key: randomUUID() },
      ]),
    )
    expect(await pullRecords('items')).toEqual([])
  })

  it('has one effect when it is repeated', async () => {
    const confirmation = createConfirmation(property.id)
    await confirm(confirmation)
    await confirm(confirmation)
    expect(await pullRecords('items')).toHaveLength(1)
  })

  it('refuses a second, different confirmation', async () => {
    await confirm(createConfirmation(property.id))
    expect((await confirm(createConfirmation(property.id))).status).toBe(409)
  })

  it('refuses a viewer', async () => {
    client = await createMember(server, property.id, 'viewer')
    scan = await createScan(client)
    expect((await confirm(createConfirmation(property.id))).status).toBe(403)
  })

  it("ends the uploader's access to the file with their membership", async () => {
    client = await createMember(server, property.id, 'editor')
    scan = await createScan(client)
    await confirm(createConfirmation(property.id))
    await server.query("update memberships set status = 'removed' where id = $1", [
      client.membershipId,
    ])
    expect((await client.get(`/files/${scan.storage_key}`)).status).toBe(404)
  })

  it('keeps the receipt when the saved scan is deleted', async () => {
    await confirm(createConfirmation(property.id))
    await client.delete(`/scans/${scan.id}`)
    expect(await pullRecords('documents')).toHaveLength(1)
  })
})
