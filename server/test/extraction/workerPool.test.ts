import { fileURLToPath } from 'node:url'
import { describe, expect, it, onTestFinished } from 'vitest'
import { createWorkerPoolExtractor } from '@/extraction/workerPool'

function createExtractor(options) {
  const workerPath = fileURLToPath(new URL('../support/faultyWorker.ts', import.meta.url))
  const extractor = createWorkerPoolExtractor({ workerCount: 1, workerPath, ...options })
  onTestFinished(() => extractor.close())
  return extractor
}

describe('the worker pool', () => {
  it('fails only the scan whose worker crashed', async () => {
    const extractor = createExtractor()
    const outcomes = await Promise.all(
      ['crash', 'succeed'].map((path) => extractor.tryExtract({ path })),
    )
    expect(outcomes).toMatchObject([{ failureReason: 'extraction_failed' }, { extraction: {} }])
  })

  it('times out a running scan and one that waited behind it', async () => {
    const extractor = createExtractor({ timeoutMs: 500 })
    const outcomes = await Promise.all(
      ['hang', 'hang'].map((path) => extractor.tryExtract({ path })),
    )
    expect(outcomes).toMatchObject([{ failureReason: 'timeout' }, { failureReason: 'timeout' }])
  })

  it('refuses a scan beyond one running and one waiting', async () => {
    const extractor = createExtractor()
    const outcomes = [1, 2, 3].map(() => extractor.tryExtract({ path: 'succeed' }))
    expect(await Promise.all(outcomes)).toMatchObject([
      { extraction: {} },
      { extraction: {} },
      undefined,
    ])
  })
})
