import { describe, expect, test } from 'vitest'
import { setUpTestServer } from '../support/testServer'
import { listFields, replaceField } from './fields'
import { listInputFaults } from './malformedInput'
import { listMalformedValues } from './malformedValues'
import { encodeRequest, OPERATIONS } from './operations'
import { REQUESTS } from './requests'

const server = setUpTestServer()

const OPERATIONS_WITH_FIELDS = OPERATIONS.filter(({ id }) => listFields(REQUESTS[id]).length > 0)

describe.concurrent.each(OPERATIONS_WITH_FIELDS)('$id', (operation) => {
  const fields = listFields(REQUESTS[operation.id])

  test.each(fields)('refuses or safely stores a malformed $name', async ({ path, value }) => {
    const variants = Object.keys(listMalformedValues(value)).map((description) => [
      description,
      (request) => {
        const validValue = path.reduce((container, key) => container[key], request)
        const malformedValue = listMalformedValues(validValue)[description]
        return encodeRequest(operation, replaceField(request, path, malformedValue))
      },
    ])
    expect(await listInputFaults(server, operation, Object.fromEntries(variants))).toEqual([])
  })
})
