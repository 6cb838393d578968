import { describe, expect, test } from 'vitest'
import { createClient, pullAll, selectRecords } from './support/clients'
import { createServicedItem } from './support/services'
import { DAY_MS, setUpTestServer } from './support/testServer'

// The test clock starts on 2026-06-15.
const server = setUpTestServer()

/** Runs the job `dayCount` days later and returns every digest that `client` has received. */
async function runDigest(client, dayCount = 0) {
  server.clock.advance(dayCount * DAY_MS)
  await server.runDailyJob('send_digests')
  await server.runQueuedJobs()
  return server.mailbox
    .listMessages(client.user.email)
    .filter((message) => message.text.includes('/unsubscribe/'))
}

function createExpiringItem(userFields) {
  return createServicedItem(server, { warranty_end: '2026-07-15' }, userFields)
}

test("combines a day's alerts in one mail", async () => {
  const { owner, postSchedule } = await createExpiringItem()
  await postSchedule()
  const [{ text }] = await runDigest(owner)
  expect(text).toContain('within 30 days\n• Combi boiler (Alder House, 15 July 2026)')
  expect(text).toContain('due soon\n• Gas check for Combi boiler (Alder House, 20 June 2026)')
})

test('mails once for each threshold', async () => {
  const { owner } = await createServicedItem(server, { warranty_end: '2026-09-14' })
  for (const dayCount of [0, 1, 0, 1, 59, 1, 22, 1, 7]) await runDigest(owner, dayCount)
  expect((await runDigest(owner, 1)).map((message) => message.subject)).toEqual([
    'Combi boiler: warranty ends in 90 days',
    'Combi boiler: warranty ends in 30 days',
    'Combi boiler: warranty ends in 7 days',
    'Combi boiler: warranty ended yesterday',
  ])
})

test('mails once when two instances run the job together', async () => {
  const { owner } = await createExpiringItem()
  await Promise.all([server.runDailyJob('send_digests'), server.runDailyJob('send_digests')])
  expect(await runDigest(owner)).toHaveLength(1)
})

test('catches up on a threshold that a missed day crossed', async () => {
  const { owner } = await createExpiringItem()
  await runDigest(owner)
  expect((await runDigest(owner, 26)).at(-1).subject).toBe('Combi boiler: warranty ends in 4 days')
})

test("reports a service's next cycle", async () => {
  const { owner, postSchedule, postRecord } = await createServicedItem(server)
  const { body: schedule } = await postSchedule()
  await runDigest(owner)
  await postRecord({ schedule_id: schedule.id, date: '2026-06-15' })
  expect((await runDigest(owner, 364)).at(-1).subject).toBe(
    'Combi boiler: Gas check is due tomorrow',
  )
})

test('omits a warranty that had ended when its item was entered', async () => {
  const { owner } = await createServicedItem(server, { warranty_end: '2026-06-10' })
  expect(await runDigest(owner)).toEqual([])
})

test('omits a muted property', async () => {
  const { owner, path } = await createExpiringItem()
  await owner.put(`${path}/preferences`, { muted: true })
  expect(await runDigest(owner)).toEqual([])
})

test('skips an unverified address', async () => {
  const { owner } = await createExpiringItem({ isVerified: false })
  expect(await runDigest(owner)).toEqual([])
})

test('counts the lines that a long group omits', async () => {
  const { owner, addItem } = await createExpiringItem()
  for (let index = 0; index < 17; index++) await addItem({ warranty_end: '2026-07-15' })
  expect((await runDigest(owner))[0].text).toContain('and 3 more')
})

test('keeps markup in a name as text', async () => {
  const fields = { name: '<img src=x>', warranty_end: '2026-07-15' }
  const { owner } = await createServicedItem(server, fields)
  expect((await runDigest(owner))[0].html).not.toContain('<img')
})

describe('unsubscribing', () => {
  async function receiveDigest() {
    const { owner } = await createExpiringItem()
    const [message] = await runDigest(owner)
    const getHeader = (name) => message.headerLines.find(({ key }) => key === name).line
    const path = new URL(/<(.+)>/.exec(getHeader('list-unsubscribe'))[1]).pathname
    return { owner, path, getHeader }
  }

  function postOneClickForm(path) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' }
    return createClient(server).post(path, 'List-Unsubscribe=One-Click', headers)
  }

  test('advertises one-click support', async () => {
    const { getHeader } = await receiveDigest()
    expect(getHeader('list-unsubscribe-post')).toContain('List-Unsubscribe=One-Click')
  })

  test('stops later digests', async () => {
    const { owner, path } = await receiveDigest()
    await postOneClickForm(path)
    expect(await runDigest(owner, 23)).toHaveLength(1)
  })

  test("turns off the app's switch from a multipart request", async () => {
    const { owner, path } = await receiveDigest()
    const { cursors } = await pullAll(owner)
    const form = new FormData()
    form.append('List-Unsubscribe', 'One-Click')
    await createClient(server).post(path, form)
    const [user] = selectRecords(await pullAll(owner, cursors), 'users')
    expect(user.is_digest_enabled).toBe(false)
  })

  test('changes nothing when the link is only opened', async () => {
    const { owner, path } = await receiveDigest()
    expect((await createClient(server).get(path)).body).toContain('Stop reminder emails?')
    expect(await runDigest(owner, 23)).toHaveLength(2)
  })

  test('answers 404 for an unknown token', async () => {
    expect((await postOneClickForm('/unsubscribe/unknown')).status).toBe(404)
  })
})
