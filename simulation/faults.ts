import { createRandom } from './support/random'

const FAULT_WEIGHTS = {
  none: 40,
  loseRequest: 2,
  loseResponse: 3,
  duplicateRequest: 2,
  replayLater: 2,
  failBeforeCommit: 2,
  failAfterCommit: 2,
  rejectToken: 1,
  killAfterCommit: 1,
  actDuringRequest: 3,
}
const KILL_PROBABILITY_PER_TRANSACTION = 0.02

function createServerError() {
  const body = JSON.stringify({ code: 'internal_error', message: 'Injected fault' })
  return new Response(body, { status: 500, headers: { 'lintel-server-time': String(Date.now()) } })
}

/** Reads the body, so that the connection is free whatever happens to the response. */
export async function deliverRequest(url, request) {
  const response = await fetch(url, { ...request, signal: undefined })
  const body = await response.text()
  return new Response(body || null, response)
}

function loseConnection() {
  throw new Error('Injected loss of the connection')
}

/** Each fault takes the function that delivers the request to the real server. */
function createFaults(device, { replays, runAction }) {
  return {
    none: (deliver) => deliver(),
    loseRequest: loseConnection,
    loseResponse: (deliver) => deliver().then(loseConnection),
    duplicateRequest: async (deliver) => (await Promise.all([deliver(), deliver()]))[1],
    replayLater(deliver) {
      replays.push(deliver)
      return deliver()
    },
    failBeforeCommit: createServerError,
    failAfterCommit: (deliver) => deliver().then(createServerError),
    rejectToken: (deliver) => deliver({ Authorization: 'Bearer expired' }),
    async killAfterCommit(deliver) {
      await deliver()
      device.kill()
      loseConnection()
    },
    async actDuringRequest(deliver) {
      const response = await deliver()
      await runAction(device)
      return response
    },
  }
}

/** Routes the device's requests and local transactions through `simulation`'s faults. */
export function injectFaults(device, simulation) {
  const faults = createFaults(device, simulation)
  // The two lanes run concurrently, so each has its own stream.
  const [recordRandom, fileRandom, killRandom] = ['records', 'files', 'kills'].map((name) =>
    createRandom(`${simulation.seed}/${device.name}/${name}`),
  )

  device.sendRequest = (url, request) => {
    const { pathname } = new URL(url)
    const random = pathname === '/files' ? fileRandom : recordRandom
    const faultName = simulation.hasFaults ? random.pickName(FAULT_WEIGHTS) : 'none'
    simulation.log(`${device.name} ${request.method} ${pathname}`, faultName)
    return faults[faultName](async (headers) => {
      const response = await deliverRequest(url, {
        ...request,
        headers: { ...request.headers, ...headers },
      })
      await simulation.observeResponse(request.method, pathname, response)
      return response
    })
  }
  device.onTransaction = () => {
    if (!simulation.hasFaults || device.actionCount > 0) return
    if (!killRandom.drawBoolean(KILL_PROBABILITY_PER_TRANSACTION)) return
    simulation.log(device.name, 'killBeforeTransaction')
    device.kill()
  }
}
