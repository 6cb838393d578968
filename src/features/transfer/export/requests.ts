import { createFileName } from '@domain/fileNames'
import type { Schemas } from '@/api/types'
import type { TaskControls } from '@/components/ui'
import { formatFileSize } from '@/features/documents'
import { t } from '@/i18n'
import { getToday } from '@/lib/dates'
import type { Account } from '@/sync/account'

/** Each is the last segment of its API path. */
export const EXPORT_FORMATS = ['archive', 'items', 'service-history'] as const
export type ExportFormat = (typeof EXPORT_FORMATS)[number]

export interface ExportedFile {
  uri: string
  fileName: string
  mime: string
}

function getExportPath(name: ExportFormat | 'summary', propertyId: string | undefined): string {
  return `/exports/${name}${propertyId ? `?property_id=${propertyId}` : ''}`
}

export function fetchExportSummary(
  { api }: Account,
  propertyId: string | undefined,
): Promise<Schemas['ExportSummary']> {
  return api.request('GET', getExportPath('summary', propertyId))
}

/** Without `property`, the export covers the whole account. */
export async function downloadExport(
  account: Account,
  format: ExportFormat,
  property: Schemas['Property'] | undefined,
  { signal, reportProgress }: TaskControls,
): Promise<ExportedFile> {
  // A download hides the response's status, so this call is also the one that reports a refusal.
  const { file_bytes: fileBytes } = await fetchExportSummary(account, property?.id)
  const isArchive = format === 'archive'
  const scope = property?.name ?? t('transfer.export.accountScope')
  const title = t(`transfer.export.formats.${format}.fileName`, { scope, date: getToday() })
  const fileName = createFileName(title, isArchive ? 'zip' : 'csv')

  function reportReceivedBytes(byteCount: number): void {
    const totalBytes = Math.max(isArchive ? fileBytes : 0, byteCount)
    const sizes = { received: formatFileSize(byteCount), total: formatFileSize(totalBytes) }
    reportProgress(byteCount / totalBytes, t('transfer.export.progress', sizes))
  }

  const uri = await account.api.download(getExportPath(format, property?.id), fileName, {
    signal,
    onProgress: reportReceivedBytes,
  })
  return { uri, fileName, mime: isArchive ? 'application/zip' : 'text/csv' }
}
