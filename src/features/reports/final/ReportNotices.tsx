import { router } from 'expo-router'
import FilePen from 'lucide-react-native/icons/file-pen'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { Banner, useAction } from '@/components/ui'
import { useAccount } from '@/session'
import { canRecordPdf } from '../finalMutations'
import type { StoredReport } from '../useReport'
import { useReportPdf } from '../useReportPdf'

interface ReportNoticesProps {
  report: StoredReport
  corrections: Schemas['Inspection'][]
}

export function ReportNotices({ report, corrections }: ReportNoticesProps): ReactElement {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { run: makePdf } = useAction(useReportPdf())
  const correction =
    corrections.findLast(({ status }) => status === 'final') ??
    corrections.find(({ holds_late_edits }) => holds_late_edits)
  return (
    <>
      {correction && (
        <Banner
          icon={FilePen}
          message={t(
            `reports.finalReport.${correction.status === 'final' ? 'superseded' : 'hasLateEdits'}`,
          )}
          onPress={() => router.push(`/inspections/${correction.id}`)}
        />
      )}
      {report.canEdit && canRecordPdf(report.inspection, userId) && (
        <Banner
          tone="accent"
          icon={FileText}
          message={t('reports.finalReport.pdfMissing')}
          onPress={() => makePdf(report, report.canEdit)}
        />
      )}
    </>
  )
}
