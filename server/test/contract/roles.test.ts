import { describe, expect, test } from 'vitest'
import { setUpTestServer } from '../support/testServer'
import { CALLER_NAMES } from './fixtures'
import { OPERATIONS, sendRequest } from './operations'
import { REQUESTS } from './requests'
import { createScenario } from './scenario'

const server = setUpTestServer()

test('states an expectation for exactly the operations in openapi.json', () => {
  expect(Object.keys(REQUESTS).sort()).toEqual(OPERATIONS.map(({ id }) => id).sort())
})

describe.concurrent.each(OPERATIONS)('$id', (operation) => {
  test.each(CALLER_NAMES)('answers the %s caller as stated', async (callerName) => {
    const template = REQUESTS[operation.id]
    const scenario = createScenario(server, callerName)
    const request = await scenario.resolve(template)
    expect(await sendRequest(server, await scenario.getCaller(), operation, request)).toBe(
      template.access.refusals[callerName] ?? operation.successStatus,
    )
  })
})
