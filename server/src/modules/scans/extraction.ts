import type { FastifyBaseLogger } from 'fastify'
import type { Dependencies } from '@/dependencies'
import type { ExtractionOutcome } from '@/extraction/extractor'
import { ApiError } from '@/http/apiError'
import type { User } from '@/modules/accounts/schemas'
import { lockScopes } from '@/modules/sync/scopes'
import { runTransaction } from '@/modules/writes/transaction'
import { updateScanRow } from './repository'
import type { ExtractionResult } from './schemas'
import { getScan } from './service'
import type { ScanRow } from './tables'

/** Longer than a queued extraction can take, so a scan still extracting has lost its server. */
export const ABANDONED_AFTER_MS = 120_000
const RETRY_DETAILS = { retryAfterSeconds: 3 }

interface Attempt {
  user: User
  scanId: string
  key: string
}

/** Returns the scan, with the running extraction if this attempt started one. */
function startExtraction(
  { database, extractor, storage, clock }: Dependencies,
  { user, scanId, key }: Attempt,
): Promise<{ scan: ScanRow; outcome?: Promise<ExtractionOutcome> }> {
  return runTransaction(database, async (transaction) => {
    await lockScopes(transaction, [user.id])
    const scan = await getScan(transaction, user.id, scanId)
    const isReplayedFailure = scan.status === 'failed' && scan.attempt_key === key
    if (!scan.storage_key || scan.extracted || isReplayedFailure) return { scan }

    const now = clock.now()
    if (
      scan.status === 'extracting' &&
      now.getTime() - Date.parse(scan.updated_at) < ABANDONED_AFTER_MS
    ) {
      throw new ApiError(503, 'unavailable', `Scan ${scanId} is being extracted`, RETRY_DETAILS)
    }
    const outcome = extractor.tryExtract({
      path: storage.getPath(scan.storage_key),
      mime: scan.mime,
      defaultCurrency: user.default_currency,
      now: now.toISOString(),
    })
    if (!outcome)
      throw new ApiError(503, 'unavailable', 'The extraction pool is full', RETRY_DETAILS)

    const values = {
      status: 'extracting',
      error: null,
      attempt_key: key,
      updated_at: now.toISOString(),
    } as const
    return { scan: await updateScanRow(transaction, scanId, values), outcome }
  })
}

function storeOutcome(
  { database, clock }: Dependencies,
  { user, scanId, key }: Attempt,
  outcome: ExtractionOutcome,
): Promise<ScanRow> {
  return runTransaction(database, async (transaction) => {
    await lockScopes(transaction, [user.id])
    const scan = await getScan(transaction, user.id, scanId)
    // The scan was saved by hand meanwhile, or a later attempt took it over.
    if (scan.status !== 'extracting' || scan.attempt_key !== key) return scan

    const values: Partial<ScanRow> =
      'extraction' in outcome
        ? { status: 'review', extracted: outcome.extraction }
        : { status: 'failed', error: outcome.failureReason }
    return updateScanRow(transaction, scanId, { ...values, updated_at: clock.now().toISOString() })
  })
}

/**
 * Extracts a scan once and stores the outcome, whether or not the client is still waiting. No
 * transaction is open while the extractor runs.
 */
export async function extractScan(
  dependencies: Dependencies,
  attempt: Attempt,
  log: FastifyBaseLogger,
): Promise<ExtractionResult> {
  const started = await startExtraction(dependencies, attempt)
  const outcome = await started.outcome
  if (outcome && 'failureReason' in outcome) {
    log[outcome.failureReason === 'extraction_failed' ? 'error' : 'info'](
      outcome,
      'Extraction failed',
    )
  }
  const { status, error, extracted } = outcome
    ? await storeOutcome(dependencies, attempt, outcome)
    : started.scan
  return {
    status,
    error,
    fields: extracted?.fields ?? null,
    confidence: extracted?.confidence ?? null,
  }
}
