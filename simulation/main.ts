import { fork } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, writeFile } from 'node:fs/promises'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { startApiServer } from '../dev/services/apiServer'
import { findFreePort } from '../dev/services/http'
import { PROJECT_DIRECTORY } from '../dev/services/paths'
import { startTemporaryBackend } from '../dev/services/temporaryBackend'
import { installHistory } from './history'

const USAGE = 'Usage: npm run simulate -- [first seed] [last seed] [worker count]'
const TRACE_DIRECTORY = join(PROJECT_DIRECTORY, 'simulation/traces')
const PROGRESS_INTERVAL = 50

function parseArguments() {
  const numbers = process.argv.slice(2).map(Number)
  const [firstSeed = 1, lastSeed = numbers[0] ?? 1000, workerCount = availableParallelism()] =
    numbers
  if (!numbers.every(Number.isInteger) || lastSeed < firstSeed || workerCount < 1)
    throw new Error(USAGE)
  const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index)
  return { seeds, workerCount: Math.min(workerCount, seeds.length) }
}

/** Takes seeds from the shared queue until it is empty. Each worker has a server instance of its own. */
async function runWorker(server, databaseUrl, seedQueue, onResult) {
  const worker = fork(join(__dirname, 'worker.ts'), [server.url, databaseUrl])
  const crash = once(worker, 'exit').then(([exitCode]) => {
    if (exitCode !== 0) throw new Error(`A worker exited with code ${exitCode}`)
  })
  while (seedQueue.length > 0) {
    const seed = seedQueue.shift()
    worker.send(seed)
    const [result] = await Promise.race([once(worker, 'message'), crash])
    await onResult(seed, result)
  }
  worker.disconnect()
}

async function runWorkers({ server, settings }, workerCount, seedQueue, onResult) {
  const runWithNewServer = async () => {
    const newServer = await startApiServer({ ...settings, PORT: String(await findFreePort()) })
    await runWorker(newServer, settings.DATABASE_URL, seedQueue, onResult).finally(newServer.stop)
  }
  await Promise.all([
    runWorker(server, settings.DATABASE_URL, seedQueue, onResult),
    ...Array.from({ length: workerCount - 1 }, runWithNewServer),
  ])
}

async function main() {
  const { seeds, workerCount } = parseArguments()
  const backend = await startTemporaryBackend()
  // The seeds that have started finish, so that the temporary database is removed.
  process.on('SIGTERM', () => seeds.splice(0))
  const totals = { seeds: 0, failedSeeds: 0, events: {} }

  async function recordResult(seed, { failure, trace, eventCounts }) {
    for (const [name, count] of Object.entries(eventCounts))
      totals.events[name] = (totals.events[name] ?? 0) + count
    if (failure) totals.failedSeeds++
    if (++totals.seeds % PROGRESS_INTERVAL === 0)
      console.log(`${totals.seeds} seeds, ${totals.failedSeeds} failed`)
    if (!failure) return
    const tracePath = join(TRACE_DIRECTORY, `${seed}.log`)
    await mkdir(TRACE_DIRECTORY, { recursive: true })
    await writeFile(tracePath, [...trace, failure].join('\n'))
    console.error(`Seed ${seed}: ${failure.split('\n')[0]} (${tracePath})`)
  }

  try {
    const pool = new pg.Pool({ connectionString: backend.settings.DATABASE_URL })
    await installHistory(pool).finally(() => pool.end())
    await runWorkers(backend, workerCount, seeds, recordResult)
  } finally {
    await backend.stop()
  }
  console.log(totals)
  process.exitCode = totals.failedSeeds > 0 ? 1 : 0
}

void main()
