import { expect, test } from 'vitest'
import { setUpTestServer } from '../support/testServer'
import { listInputFaults } from './malformedInput'
import { BODY_FAULTS, URL_AND_HEADER_FAULTS } from './malformedMessages'
import { encodeRequest, OPERATIONS } from './operations'

const server = setUpTestServer()

test.concurrent.each(OPERATIONS)('$id survives a malformed HTTP message', async (operation) => {
  const faults = { ...URL_AND_HEADER_FAULTS, ...(operation.method !== 'GET' && BODY_FAULTS) }
  const variants = Object.entries(faults).map(([description, corruptMessage]) => [
    description,
    async (request) => corruptMessage(await encodeRequest(operation, request)),
  ])
  expect(await listInputFaults(server, operation, Object.fromEntries(variants))).toEqual([])
})
