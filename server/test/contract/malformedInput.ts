import { sendMessage } from './operations'
import { listPullFaults } from './pulledRecords'
import { REQUESTS } from './requests'
import { createScenario } from './scenario'

/**
 * Sends one message for each of `variants`, which maps a description to a function from a valid
 * request to a message. Describes each server error, and each accepted write that breaks the pull.
 */
export async function listInputFaults(server, operation, variants) {
  const template = REQUESTS[operation.id]
  const faults = []
  let scenario
  for (const [description, buildMessage] of Object.entries(variants)) {
    scenario ??= createScenario(server, template.access.callerName)
    const message = await buildMessage(await scenario.resolve(template))
    const status = await sendMessage(server, await scenario.getCaller(), message)
    if (status >= 500) faults.push(`${description}: answered ${status}`)
    if (status >= 400 || operation.method === 'GET') continue

    const pullFaults = await listPullFaults(await scenario.get('owner'))
    faults.push(...pullFaults.map((fault) => `${description}: ${fault}`))
    // An accepted write can use up its records, which would hide the next variant behind a refusal.
    scenario = undefined
  }
  return faults
}
