import { expect, test } from 'vitest'
import { pullAll, selectRecords } from './support/clients'
import { createPendingHandover, listMails } from './support/sharing'
import { DAY_MS, setUpTestServer } from './support/testServer'

const server = setUpTestServer()

test.each([
  [14 * DAY_MS - 1, 'pending'],
  [14 * DAY_MS, 'expired'],
])('after %i ms reads as %s without the daily job', async (elapsedMs, expectedStatus) => {
  const { getStatus } = await createPendingHandover(server)
  server.clock.advance(elapsedMs)
  expect(await getStatus()).toBe(expectedStatus)
})

test('prevents an accept', async () => {
  const { accept } = await createPendingHandover(server)
  server.clock.advance(15 * DAY_MS)
  expect((await accept()).body.code).toBe('offer_expired')
})

test('allows a new handover', async () => {
  const { handOver, getStatus } = await createPendingHandover(server)
  server.clock.advance(15 * DAY_MS)
  expect((await handOver()).status).toBe(201)
  expect(await getStatus()).toBe('expired')
})

test('is synced to both sides by the daily job', async () => {
  const { owner, recipient } = await createPendingHandover(server)
  server.clock.advance(15 * DAY_MS)
  await server.runDailyJob('expire_offers')
  expect(selectRecords(await pullAll(owner), 'handovers')).toMatchObject([{ status: 'expired' }])
  expect(selectRecords(await pullAll(recipient), 'offers')).toMatchObject([{ status: 'expired' }])
})

test('is mailed to the sender once', async () => {
  const { owner } = await createPendingHandover(server)
  server.clock.advance(15 * DAY_MS)
  await server.runDailyJob('expire_offers')
  await server.runDailyJob('expire_offers')
  expect(await listMails(server, owner)).toMatchObject([
    { subject: 'Your handover of Alder House has expired' },
  ])
})
