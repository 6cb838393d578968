import type { Schemas } from '@/api/types'
import type { Account } from '@/sync/account'
import type { ImportFile, ImportOptions, ImportPreview } from './types'

export interface ImportRequest {
  propertyId: string
  file: ImportFile
  options: ImportOptions
}

export interface ImportProgress {
  phase: 'sending' | 'saving' | 'syncing'
  fraction: number
}

/** The share of the progress bar that is full when each later phase starts. */
const SAVING_FRACTION = 0.5
const SYNCING_FRACTION = 0.8

function toFormFields(options: ImportOptions): Record<string, string> {
  return Object.fromEntries(
    Object.entries(options)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  )
}

export function fetchPreview(
  { api }: Account,
  { propertyId, file, options }: ImportRequest,
  signal: AbortSignal,
): Promise<ImportPreview> {
  return api.upload(`/properties/${propertyId}/imports/preview`, file.uri, toFormFields(options), {
    signal,
  })
}

/** Resolves when the new items are on this phone, or when the attempt to pull them has ended. */
export async function confirmImport(
  { api, sync }: Account,
  { propertyId, file, options }: ImportRequest,
  reportProgress: (progress: ImportProgress) => void,
): Promise<Schemas['ImportResult']> {
  function reportSentBytes(byteCount: number): void {
    const sentFraction = Math.min(byteCount / (file.sizeBytes || 1), 1)
    reportProgress({
      phase: sentFraction < 1 ? 'sending' : 'saving',
      fraction: sentFraction * SAVING_FRACTION,
    })
  }

  reportSentBytes(0)
  const result = await api.upload<Schemas['ImportResult']>(
    `/properties/${propertyId}/imports`,
    file.uri,
    toFormFields({ ...options, skip_invalid_rows: true }),
    { headers: { 'Idempotency-Key': file.id }, onProgress: reportSentBytes },
  )
  reportProgress({ phase: 'syncing', fraction: SYNCING_FRACTION })
  await sync.synchroniseRecords()
  return result
}
