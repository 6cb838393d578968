import { router } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FileText from 'lucide-react-native/icons/file-text'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import {
  Button,
  ButtonRow,
  IconButton,
  RecordFallbackScreen,
  Row,
  RowGroup,
  ScrollScreen,
  UpdatedAt,
} from '@/components/ui'
import { usePdfActions, type PdfFile } from '@/features/pdf'
import { ReviewSummaryRow } from '@/features/reviews'
import { useSyncRefreshControl } from '@/features/sync-status'
import { formatDate, toCalendarDate } from '@/lib/dates'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { describeSize } from '../format'
import { loadRelatedReports } from '../queries'
import { useReport, type StoredReport } from '../useReport'
import { useReportPdf } from '../useReportPdf'
import { ChangesRow } from '../views/ChangesRow'
import { SecondVersions } from '../views/SecondVersions'
import { SummaryCard } from '../views/SummaryCard'
import { Findings } from './Findings'
import { RecordSection } from './RecordSection'
import { RelatedSection } from './RelatedSection'
import { ReportNotices } from './ReportNotices'
import { useReportMenu } from './useReportMenu'

function PdfButtons({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const getReportPdf = useReportPdf()
  const { viewPdf, sharePdf } = usePdfActions()

  async function openPdf(open: (file: PdfFile) => Promise<void>): Promise<void> {
    const file = await getReportPdf(report, report.canEdit)
    if (file) await open(file)
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={FileText}
        label={t('reports.finalReport.viewPdf')}
        onPress={() => openPdf(viewPdf)}
        style={tw`grow`}
      />
      <Button
        icon={Share}
        label={t('common.share')}
        onPress={() => openPdf(sharePdf)}
        style={tw`grow`}
      />
    </ButtonRow>
  )
}

function FinalReport({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation()
  const { inspection, snapshot } = report
  const related = useLiveQuery(loadRelatedReports, inspection)
  const showReportMenu = useReportMenu(report, related)
  const refreshControl = useSyncRefreshControl()
  const signedLine = t('reports.finalReport.signedBy', {
    count: Math.max(snapshot.signers.length, 1),
    name: snapshot.signers[0]?.name ?? inspection.signed_name ?? '',
    date: formatDate(toCalendarDate(snapshot.finalised_at ?? inspection.updated_at)),
  })

  return (
    <ScrollScreen
      title={snapshot.title}
      actions={
        showReportMenu && (
          <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={showReportMenu} />
        )
      }
      footer={<PdfButtons report={report} />}
      refreshControl={refreshControl}
    >
      <SummaryCard report={report} detail={signedLine} />
      <ReportNotices report={report} corrections={related?.corrections ?? []} />
      <Findings report={report} />
      <RowGroup>
        <ReviewSummaryRow inspection={inspection} />
        {report.outline.isComparison && <ChangesRow inspectionId={inspection.id} />}
        <Row
          title={t('reports.finalReport.fullReport')}
          subtitle={describeSize(report)}
          hasChevron
          onPress={() => router.push(`/inspections/${inspection.id}/report`)}
        />
      </RowGroup>
      <RecordSection report={report} />
      <SecondVersions inspectionId={inspection.id} />
      {related && <RelatedSection related={related} />}
      <UpdatedAt instant={inspection.updated_at} />
    </ScrollScreen>
  )
}

export function FinalReportScreen({
  inspection,
}: {
  inspection: Schemas['Inspection']
}): ReactElement {
  const report = useReport(inspection.id)
  return report ? <FinalReport report={report} /> : <RecordFallbackScreen record={report} />
}
