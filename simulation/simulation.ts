import assert from 'node:assert/strict'
import { listWrites } from '@/sync/outboxRows'
import { applyAgain } from '../src/features/sync-status/mutations'
import { listProblems } from '../src/features/sync-status/queries'
import { ACTION_WEIGHTS, actions } from './actions'
import { injectFaults } from './faults'
import { loadHistory } from './history'
import * as invariants from './invariants'
import { Device } from './support/device'
import { createRandom } from './support/random'
import { assertEqualsServer } from './support/serverState'
import { insertUser } from './support/users'

const STEP_COUNT = 70
const MAX_SETTLING_ROUND_COUNT = 6
const DAY_MS = 24 * 60 * 60 * 1000
const STEP_WEIGHTS = {
  act: 30,
  synchronise: 8,
  synchroniseAll: 1,
  restart: 1,
  changeClock: 2,
  replayRequest: 2,
  resolveProblem: 4,
}

/** Three devices of two users, who share one property at the start. */
class Simulation {
  hasFaults = false
  replays = []
  notFoundPaths = []
  serverErrors = []
  trace = []
  eventCounts = {}
  markerCount = 0

  constructor(seed, devices) {
    Object.assign(this, { seed, devices, random: createRandom(seed) })
    devices.forEach((device, index) => {
      const name = ['A1', 'A2', 'B'][index]
      const random = createRandom(`${seed}/${name}`)
      Object.assign(device, {
        name,
        random,
        intents: [],
        discardedWrites: [],
        retriedWrites: [],
        actionCount: 0,
      })
      injectFaults(device, this)
    })
  }

  log(subject, eventName) {
    this.trace.push(`${subject} ${eventName}`)
    this.eventCounts[eventName] = (this.eventCounts[eventName] ?? 0) + 1
  }

  async observeResponse(method, path, response) {
    if (response.ok) return
    const { code, message } = await response.clone().json()
    this.log(`  ${path} ${message}:`, code)
    if (response.status >= 500) this.serverErrors.push(`${method} ${path}: ${message}`)
    if (method === 'DELETE' && response.status === 404) this.notFoundPaths.push(path)
  }

  runAction = async (device, actionName = device.random.pickName(ACTION_WEIGHTS)) => {
    if (!device.isRunning || device.actionCount > 0) return
    const { account, random, user } = device
    const otherUser = this.devices.find((other) => other.user !== user).user
    const marker = `marker-${++this.markerCount}.`
    device.actionCount++
    const intent = await actions[actionName]({ device, account, random, otherUser, marker })
      // The other lane can kill the app during an action, which the user then sees fail.
      .catch((error) => void (device.isRunning && device.unexpectedErrors.push(error)))
    device.actionCount--
    if (!intent) return
    device.intents.push({ ...intent, actionName })
    this.log(`${device.name} ${intent.id} ${intent.token}`, actionName)
  }

  async resolveProblem(device) {
    const { database, outbox } = device.account
    const problem = this.random.pickElement(await listProblems(database))
    if (!problem) return
    const writeIds = problem.writes.map(({ id }) => id)
    const isDiscarded = this.random.drawBoolean(0.3)
    this.log(`${device.name} ${problem.writes[0].path}`, isDiscarded ? 'discard' : 'applyAgain')
    device.actionCount++
    if (isDiscarded) device.discardedWrites.push(...invariants.listProblemWrites(problem))
    else device.retriedWrites.push(...problem.writes)
    await (isDiscarded ? outbox.discard(...writeIds) : applyAgain(device.account, problem.writes))
    device.actionCount--
  }

  steps = {
    act: (device) => this.runAction(device),
    synchronise: (device) => device.synchronise(),
    synchroniseAll: () => Promise.all(this.devices.map((device) => device.synchronise())),
    resolveProblem: (device) => this.resolveProblem(device),
    replayRequest: () => this.replays.shift()?.(),
    restart: (device) => {
      this.log(device.name, 'restart')
      device.start()
    },
    changeClock: (device) => {
      device.clockErrorMs = this.random.pickElement([-DAY_MS, 0, DAY_MS])
      this.log(`${device.name} ${device.clockErrorMs}`, 'changeClock')
    },
  }

  async shareProperty() {
    const [owner, secondDevice, colleague] = this.devices
    for (const name of ['createProperty', 'createItem', 'createDraft', 'invite'])
      await this.runAction(owner, name)
    await owner.synchronise()
    await colleague.synchronise()
    await this.runAction(colleague, 'acceptOffer')
    await colleague.synchronise()
    await secondDevice.synchronise()
  }

  /** Without faults, sends everything that can be sent, including writes set aside after 500s. */
  async settle() {
    this.hasFaults = false
    for (const replay of this.replays) await replay()
    for (const device of this.devices) {
      await applyAgain(
        device.account,
        await listWrites(device.account.database, "status = 'failed'"),
      )
      for (let round = 0; (await invariants.listUnsettledWrites(device)).length > 0; round++) {
        assert.ok(round < MAX_SETTLING_ROUND_COUNT, `${device.name} has writes that never settle`)
        await device.synchronise()
      }
    }
    for (const device of this.devices) await device.synchronise()
  }

  async run(pool) {
    await this.shareProperty()
    this.hasFaults = true
    for (let index = 0; index < STEP_COUNT; index++)
      await this.steps[this.random.pickName(STEP_WEIGHTS)](this.random.pickElement(this.devices))
    await this.settle()

    const history = await loadHistory(
      pool,
      this.devices.map(({ user }) => user.id),
    )
    assert.deepEqual(this.serverErrors, [])
    invariants.assertNoDuplicates(history)
    invariants.assertNoRepeatedEdits(history)
    invariants.assertPhotosSurvive(history, this.devices)
    for (const device of this.devices) {
      assert.ifError(device.unexpectedErrors[0])
      await assertEqualsServer(device)
      await invariants.assertIntentsAccountedFor(device, history, this.notFoundPaths)
      await invariants.assertNoFalseConflicts(
        device,
        this.devices.filter((other) => other !== device),
        history,
      )
    }
  }
}

/** Resolves to the seed's trace, its event counts, and the `error` of a violated invariant. */
export async function runSeed(seed, apiUrl, pool) {
  const [owner, colleague] = [await insertUser(pool), await insertUser(pool)]
  const devices = []
  for (const user of [owner, owner, colleague]) devices.push(await Device.open(apiUrl, user))
  const simulation = new Simulation(seed, devices)
  const error = await simulation.run(pool).catch((failure) => failure)
  for (const device of devices) await device.close()
  return { error, trace: simulation.trace, eventCounts: simulation.eventCounts }
}
