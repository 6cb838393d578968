import { buildProperty, openTestAccount } from '@test/testAccount'
import { listWrites } from '@/sync/outboxRows'
import { MAX_INLINE_TEXT_LENGTH } from './reader'

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024
const LONG_TEXT = 'a墙😀'.repeat(MAX_INLINE_TEXT_LENGTH * 2)

/** Fails a query as Android's cursor does. */
async function openAccountWithRowLimit(records) {
  const { account } = await openTestAccount(records)
  const { store } = account.database
  const runQuery = store.query
  store.query = async (sql, parameters) => {
    const rows = await runQuery(sql, parameters)
    const isTooLarge = (row) =>
      Buffer.byteLength(Object.values(row).join('')) > ANDROID_ROW_LIMIT_BYTES
    if (rows.some(isTooLarge)) throw new Error('Row too big to fit into CursorWindow')
    return rows
  }
  return account
}

test('reads a record above the row limit', async () => {
  const property = buildProperty({ notes: LONG_TEXT })
  const { database } = await openAccountWithRowLimit({ properties: [property] })
  expect((await database.find('properties', property.id)).notes === LONG_TEXT).toBe(true)
})

test('reads a queued write above the row limit', async () => {
  const { database, outbox } = await openAccountWithRowLimit()
  await outbox.enqueue({
    description: 'Large',
    method: 'POST',
    path: '/large',
    body: { text: LONG_TEXT },
    changes: [],
  })
  const [write] = await listWrites(database)
  expect(write.body.text === LONG_TEXT).toBe(true)
})
