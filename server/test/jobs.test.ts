import { expect, test } from 'vitest'
import { runForEach } from '@/jobs/runForEach'
import { enqueueMail } from '@/mail/queue'
import { setUpTestServer } from './support/testServer'

const server = setUpTestServer()

test('processes the remaining values after a failure, and then fails', async () => {
  const processedValues = []
  const result = runForEach([1, 2], async (value) => {
    if (value === 1) throw new Error('value is 1')
    processedValues.push(value)
  })
  await expect(result).rejects.toThrow(AggregateError)
  expect(processedValues).toEqual([2])
})

test.each([
  ['deletes', 0, false],
  ['keeps', 1, true],
])('%s a mail with %i remaining attempts', async (_action, remainingCount, isKept) => {
  const to = `${crypto.randomUUID()}@lintel.example`
  await enqueueMail(server.database, { to, subject: 'Hello', heading: 'Hello', paragraphs: [] })
  await server.query(
    `select graphile_worker.reschedule_jobs(array[id], attempts => max_attempts - $1)
     from graphile_worker.jobs`,
    [remainingCount],
  )
  await server.runDailyJob('delete_undeliverable_mail')
  expect((await server.listTablesContaining(to)).length > 0).toBe(isKept)
})
