import assert from 'node:assert/strict'
import { before, describe, test } from 'node:test'
import { createBackup, restoreBackup } from '../support/backup'
import { setUpBackend } from '../support/fixture'
import { scenarios } from './restoreScenarios'

const fixture = setUpBackend()

// A restore takes seconds, so all scenarios share one: each is a generator that yields to it.
describe('after a restore from backup', () => {
  const runs = Object.entries(scenarios).map(([name, run]) => ({ name, steps: run(fixture) }))

  before(async () => {
    const { settings } = fixture.backend
    for (const { steps } of runs) await steps.next()
    const directory = await createBackup(settings)
    for (const { steps } of runs) await steps.next()
    await fixture.backend.server.stop()
    await restoreBackup(settings, directory)
    await fixture.startServer()
  })

  for (const { name, steps } of runs) {
    test(name, async () => assert.ok((await steps.next()).done))
  }
})
