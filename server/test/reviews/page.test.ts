import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createJpeg, pullAll, selectRecords } from '../support/clients'
import {
  buildDelete,
  buildPhotoChange,
  createComparison,
  createDraft,
  finaliseDraft,
  getReport,
  PDF_BYTES,
  recordPdf,
  sendChanges,
} from '../support/inspections'
import { createLink, createReview, createVisitor } from '../support/reviews'
import { DAY_MS, MINUTE_MS, setUpTestServer, START_TIME } from '../support/testServer'

const server = setUpTestServer()

async function listComments(client) {
  return selectRecords(await pullAll(client), 'review_comments')
}

test("shows the report's SHA-256 and receipt time", async () => {
  const { inspection, visitor } = await createReview(server)
  const { body } = await visitor.get()
  expect(body).toContain(inspection.content_hash)
  expect(body).toMatch(/Received by Lintel.*15 Jun 2026, 12:00 UTC/)
})

test('is not indexed, cached or named as a referrer', async () => {
  const { visitor } = await createReview(server)
  expect((await visitor.get()).headers).toMatchObject({
    'x-robots-tag': expect.stringContaining('noindex'),
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  })
})

test('escapes markup in notes, comments and names', async () => {
  const markup = '<img src=x>'
  const { visitor } = await createReview(server, markup)
  await visitor.submit('/comments', { body: markup })
  await visitor.submit('/acknowledgement', { name: markup })
  expect((await visitor.get()).body.match(/&#60;img src=x&#62;/g)).toHaveLength(3)
})

test('answers an unknown token with a page', async () => {
  const response = await createVisitor(server, '/review/unknown').get()
  expect(response).toMatchObject({ status: 404, body: expect.stringContaining('<h1>') })
})

test('does not count a fetch by a mail scanner as opened', async () => {
  const { visitor, getLink } = await createReview(server)
  await visitor.get()
  expect((await getLink()).opened_at).toBeNull()
})

test('records the first opening', async () => {
  const { visitor, getLink } = await createReview(server)
  await visitor.post('/opened')
  server.clock.advance(MINUTE_MS)
  await visitor.post('/opened')
  expect((await getLink()).opened_at).toBe(START_TIME)
})

test('keeps the first acknowledgement', async () => {
  const { visitor, getLink } = await createReview(server)
  await visitor.submit('/acknowledgement', { name: ' Samuel Okafor ' })
  await visitor.submit('/acknowledgement', { name: 'Someone Else' })
  expect(await getLink()).toMatchObject({
    acknowledged_name: 'Samuel Okafor',
    acknowledged_at: START_TIME,
  })
})

test('leaves the signed report unchanged by a review', async () => {
  const { owner, id, sofa, visitor } = await createReview(server)
  const report = await getReport(owner, id)
  await visitor.submit('/comments', { entry_id: sofa.id, body: 'Not so' })
  await visitor.submit('/acknowledgement', { name: 'Sam' })
  expect(await getReport(owner, id)).toEqual(report)
})

test('stores a comment that is submitted twice once', async () => {
  const { owner, visitor } = await createReview(server)
  await Promise.all([1, 2].map(() => visitor.submit('/comments', { body: 'Not so' })))
  expect(await listComments(owner)).toHaveLength(1)
})

test('accepts the longest comment that the browser allows', async () => {
  const { visitor } = await createReview(server)
  const body = '漢\r\n'.repeat(1000)
  expect((await visitor.submit('/comments', { body })).status).toBe(303)
})

test.each([
  ['is blank', { body: '  ' }],
  ['is too long', { body: 'x'.repeat(2001) }],
  ['has a NUL', { body: 'a\0' }],
  ['names an entry outside the report', { body: 'Hello', entry_id: randomUUID() }],
])('refuses a comment that %s', async (_description, fields) => {
  const { owner, visitor } = await createReview(server)
  expect([400, 422]).toContain((await visitor.submit('/comments', fields)).status)
  expect(await listComments(owner)).toEqual([])
})

test("hides one recipient's comments from another", async () => {
  const { owner, id, visitor } = await createReview(server)
  await visitor.submit('/comments', { body: 'Private remark' })
  const otherVisitor = createVisitor(server, (await createLink(owner, id)).body.path)
  expect((await otherVisitor.get()).body).not.toContain('Private remark')
})

test('is read-only after 7 days', async () => {
  const { visitor } = await createReview(server)
  server.clock.advance(7 * DAY_MS)
  const { body } = await visitor.get()
  expect(body).toContain('Torn cushion')
  expect(body).not.toContain('<textarea')
  expect((await visitor.submit('/acknowledgement', { name: 'Sam' })).status).toBe(409)
})

test('gives back the text of a comment that came too late', async () => {
  const { visitor } = await createReview(server)
  server.clock.advance(7 * DAY_MS)
  expect(await visitor.submit('/comments', { body: 'My long comment' })).toMatchObject({
    status: 409,
    body: expect.stringContaining('My long comment'),
  })
})

test('serves a photo at full size', async () => {
  const { photo, visitor } = await createReview(server)
  expect((await visitor.get(`/files/${photo.storage_key}`)).bytes).toEqual(await createJpeg())
})

test("serves the earlier report's photos in a comparison", async () => {
  const { owner, id, photo } = await createReview(server)
  const comparison = await createComparison(owner, id)
  await finaliseDraft(owner, comparison.id)
  const visitor = createVisitor(server, (await createLink(owner, comparison.id)).body.path)
  expect((await visitor.get(`/photos/${photo.id}`)).status).toBe(200)
  expect((await visitor.get(`/files/${photo.storage_key}/thumbnail`)).status).toBe(200)
})

test("serves neither another report's photo nor one deleted before signing", async () => {
  const { owner, property, photo } = await createReview(server)
  const { id, sofa } = await createDraft(owner, property.id)
  const deletedPhoto = await buildPhotoChange(owner, sofa)
  await sendChanges(owner, id, [deletedPhoto])
  await sendChanges(owner, id, [buildDelete('inspection_photos', deletedPhoto.id)])
  await finaliseDraft(owner, id)
  const visitor = createVisitor(server, (await createLink(owner, id)).body.path)
  expect((await visitor.get(`/files/${photo.storage_key}`)).status).toBe(404)
  expect((await visitor.get(`/files/${deletedPhoto.storage_key}`)).status).toBe(404)
})

test('says when a signed correction supersedes the report', async () => {
  const { owner, property, id, visitor } = await createReview(server)
  const correction = await createDraft(owner, property.id, { supersedes_id: id })
  await finaliseDraft(owner, correction.id)
  expect((await visitor.get()).body).toContain('A corrected version')
})

test('serves the PDF on record', async () => {
  const { owner, id, visitor } = await createReview(server)
  await recordPdf(owner, id)
  expect((await visitor.get('/pdf')).bytes).toEqual(PDF_BYTES)
})

test.each([
  ['the same bytes', PDF_BYTES, 'This is the PDF on record'],
  ['one more byte', Buffer.concat([PDF_BYTES, Buffer.from(' ')]), 'This is not the PDF on record'],
  ['25 MB', Buffer.alloc(25 * 1024 * 1024), 'This is not the PDF on record'],
])('checks a file of %s', async (_description, bytes, expectedTitle) => {
  const { owner, id, visitor } = await createReview(server)
  await recordPdf(owner, id)
  expect((await visitor.checkPdf(bytes)).body).toContain(`<h1>${expectedTitle}</h1>`)
})

test('refuses a PDF check without a file', async () => {
  const { visitor } = await createReview(server)
  expect((await visitor.submit('/pdf-check', {})).status).toBe(400)
})

test('limits PDF checks by one client', async () => {
  const { visitor } = await createReview(server)
  await Promise.all(Array.from({ length: 20 }, () => visitor.checkPdf(PDF_BYTES)))
  expect((await visitor.checkPdf(PDF_BYTES)).status).toBe(429)
})

test.each(['title', 'text', 'figures'])('serves the %s font', async (name) => {
  const { bytes } = await createVisitor(server, '/review-assets/fonts/').get(name)
  expect(bytes.subarray(0, 4).toString()).toBe('wOF2')
})
