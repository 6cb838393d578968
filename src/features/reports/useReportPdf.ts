import { MAX_FILE_BYTES } from '@domain/limits'
import { showToast } from '@/components/ui'
import { usePdfActions, type PdfFile } from '@/features/pdf'
import { t } from '@/i18n'
import { useAccount } from '@/session'
import { buildReportDocument } from './documents/reportDocument'
import { recordPdf } from './finalMutations'
import { formatDocumentTitle } from './format'
import type { Report } from './report'

/**
 * Returns a function that gives a final report's PDF: the one on record, or else a new print, which
 * goes on record if this user finalised the report. It resolves to undefined when cancelled.
 */
export function useReportPdf(): (report: Report, canEdit: boolean) => Promise<PdfFile | undefined> {
  const account = useAccount()
  const { printPdf } = usePdfActions()

  return async (report, canEdit) => {
    const { snapshot, contentHash } = report
    const pdfKey = (await account.database.find('inspections', snapshot.id))?.pdf_key
    if (pdfKey)
      return { title: formatDocumentTitle(snapshot), uri: await account.files.getUri(pdfKey) }

    const pdf = await printPdf(buildReportDocument(report))
    if (!pdf || !canEdit || !contentHash) return pdf
    if (pdf.sizeBytes > MAX_FILE_BYTES) showToast(t('reports.finalReport.pdfTooLarge'), 'error')
    else await recordPdf(account, snapshot.id, contentHash, pdf.uri)
    return pdf
  }
}
