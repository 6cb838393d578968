import { describe, expect, test } from 'vitest'
import { setUpTestServer } from '../support/testServer'
import { listFields, replaceField } from './fields'
import { ACCOUNT_FIXTURES, PROPERTY_FIXTURES } from './fixtures'
import { OPERATIONS, sendRequest } from './operations'
import { REQUESTS } from './requests'
import { createScenario, parsePlaceholder } from './scenario'

const server = setUpTestServer()
const REFUSAL_STATUSES = [400, 404, 409, 422]

/** The fields of the path and the body that name a fixture's record, or the record to create. */
function listRecordFields(template) {
  return listFields({ ...template, query: undefined })
    .map((field) => ({ ...field, ...parsePlaceholder(field.value) }))
    .filter(({ fixture }) => fixture in PROPERTY_FIXTURES || fixture in ACCOUNT_FIXTURES)
}

const ID_FIELDS = OPERATIONS.flatMap((operation) => {
  const template = REQUESTS[operation.id]
  const fields = listRecordFields(template)
  return fields
    .filter(({ key }) => /^(id|\w+_id|storage_key)$/.test(key))
    .map((field) => ({
      operation,
      template,
      field,
      hasOtherPropertyField: fields.some(
        (other) => other !== field && !other.isNewId && other.fixture in PROPERTY_FIXTURES,
      ),
    }))
})

function toTestCase(idField) {
  return [`${idField.operation.id} ${idField.field.name}`, idField]
}

async function sendWithForeignId({ operation, template, field }, scenario, foreignScenario) {
  const foreignId = (await foreignScenario.get(field.fixture))[field.key]
  const request = replaceField(await scenario.resolve(template), field.path, foreignId)
  return sendRequest(server, await scenario.getCaller(), operation, request)
}

describe.concurrent("refuses an id from another account's records", () => {
  test.each(ID_FIELDS.map(toTestCase))('%s', async (_title, idField) => {
    const scenario = createScenario(server, idField.template.access.callerName)
    const status = await sendWithForeignId(idField, scenario, createScenario(server))
    expect(status).toBeOneOf(REFUSAL_STATUSES)
  })
})

describe.concurrent("refuses an id from the same owner's other property", () => {
  const propertyIdFields = ID_FIELDS.filter(
    ({ field, hasOtherPropertyField }) =>
      field.fixture in PROPERTY_FIXTURES && hasOtherPropertyField,
  )

  test.each(propertyIdFields.map(toTestCase))('%s', async (_title, idField) => {
    const scenario = createScenario(server, idField.template.access.callerName)
    const otherScenario = createScenario(server, 'owner', { owner: scenario.get('owner') })
    expect(await sendWithForeignId(idField, scenario, otherScenario)).toBeOneOf(REFUSAL_STATUSES)
  })
})
