import { fileURLToPath } from 'node:url'
import pLimit from 'p-limit'
import workerpool from 'workerpool'
import type { ExtractionOutcome, ExtractionRequest, ReceiptExtractor } from './extractor'

interface WorkerPoolOptions {
  workerCount: number
  timeoutMs?: number
  workerPath?: string
}

const DEFAULT_TIMEOUT_MS = 50_000

/** The worker is TypeScript beside this file in development, and a bundle beside main.js after a build. */
const IS_SOURCE = import.meta.url.endsWith('.ts')
const WORKER_PATH = fileURLToPath(
  new URL(IS_SOURCE ? 'worker.ts' : 'extraction/worker.js', import.meta.url),
)

/** Makes glibc return the large tensors' memory, which halves a worker's peak resident size. */
export const ALLOCATOR_SETTINGS = {
  MALLOC_ARENA_MAX: '1',
  MALLOC_MMAP_THRESHOLD_: String(8 * 2 ** 20),
  MALLOC_TRIM_THRESHOLD_: String(64 * 2 ** 20),
}

/**
 * Extracts in child processes, so that a crash in native code fails one scan and not the server.
 * A process starts when it is first needed. Each has room for one running and one waiting scan.
 */
export function createWorkerPoolExtractor({
  workerCount,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  workerPath = WORKER_PATH,
}: WorkerPoolOptions): ReceiptExtractor {
  const pool = workerpool.pool(workerPath, {
    workerType: 'process',
    maxWorkers: workerCount,
    forkOpts: {
      // Workers parse untrusted files, so they inherit none of the server's secrets.
      env: ALLOCATOR_SETTINGS,
      ...(IS_SOURCE && { execArgv: ['--import', 'tsx'], cwd: new URL('../..', import.meta.url) }),
    },
  })
  // workerpool stops draining its own queue after a process crashes, so scans wait here instead.
  const queue = pLimit(workerCount)

  async function extract(request: ExtractionRequest): Promise<ExtractionOutcome> {
    try {
      return await pool.exec('extract', [request]).timeout(timeoutMs)
    } catch (error) {
      const isTimeout = error instanceof workerpool.Promise.TimeoutError
      return { failureReason: isTimeout ? 'timeout' : 'extraction_failed', message: String(error) }
    }
  }

  return {
    tryExtract: (request) =>
      queue.pendingCount < workerCount ? queue(extract, request) : undefined,
    async close() {
      await pool.terminate()
    },
  }
}
