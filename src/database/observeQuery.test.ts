import { buildProperty, openTestAccount } from '@test/testAccount'
import { observeQuery } from './observeQuery'

const flushQueries = () => new Promise(setImmediate)

async function observePropertyCount() {
  const { database } = (await openTestAccount()).account
  const observer = { onResult: jest.fn(), onError: jest.fn(), isPaused: jest.fn(() => true) }
  const countProperties = (reader) => reader.queryNumber('select count(*) from properties')
  const observation = observeQuery(database, countProperties, observer)
  await flushQueries()
  return {
    async addProperty() {
      await database.write((batch) => batch.putRecords('properties', [buildProperty()]))
      await flushQueries()
    },
    async resume() {
      observer.isPaused.mockReturnValue(false)
      observation.refresh()
      await flushQueries()
    },
    listResults: () => observer.onResult.mock.calls.flat(),
  }
}

test('runs the query after each write to its table', async () => {
  const { addProperty, resume, listResults } = await observePropertyCount()
  await resume()
  await addProperty()
  await addProperty()
  expect(listResults()).toEqual([0, 1, 2])
})

test('runs the query once for all writes made while paused', async () => {
  const { addProperty, resume, listResults } = await observePropertyCount()
  await addProperty()
  await addProperty()
  await resume()
  expect(listResults()).toEqual([0, 2])
})

test('does not run the query on resuming when nothing changed', async () => {
  const { resume, listResults } = await observePropertyCount()
  await resume()
  expect(listResults()).toEqual([0])
})
