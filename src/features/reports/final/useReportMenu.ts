import { router } from 'expo-router'
import FileDiff from 'lucide-react-native/icons/file-diff'
import FilePen from 'lucide-react-native/icons/file-pen'
import LogOut from 'lucide-react-native/icons/log-out'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import { useTranslation } from 'react-i18next'
import { showMenu } from '@/components/ui'
import { usePdfActions } from '@/features/pdf'
import { loadReviewAddendum } from '@/features/reviews'
import { useAccount, useLiveQuery } from '@/session'
import { getCurrentInstant } from '@/sync/account'
import { buildAddendumDocument } from '../documents/addendumDocument'
import { buildChangesDocument } from '../documents/reportDocument'
import { createCorrection } from '../draftMutations'
import type { RelatedReports } from '../queries'
import type { StoredReport } from '../useReport'

/** Returns the function that opens a final report's menu, or null if it would be empty. */
export function useReportMenu(
  report: StoredReport,
  related: RelatedReports | undefined,
): (() => Promise<void>) | null {
  const { t } = useTranslation()
  const account = useAccount()
  const { previewPdf } = usePdfActions()
  const { snapshot, outline, canEdit } = report
  const reviews = useLiveQuery(loadReviewAddendum, snapshot.id) ?? []
  const openCorrection = related?.corrections.find(({ status }) => status === 'draft')

  async function openCorrectionDraft(): Promise<void> {
    router.push(`/inspections/${openCorrection?.id ?? (await createCorrection(account, snapshot))}`)
  }

  const actions = [
    canEdit &&
      snapshot.template !== 'move_out' && {
        label: t('reports.finalReport.startMoveOut'),
        detail: t('reports.finalReport.startMoveOutDetail'),
        icon: LogOut,
        onPress: () =>
          router.push(
            `/inspections/new?propertyId=${snapshot.property.id}&baselineId=${snapshot.id}`,
          ),
      },
    outline.isComparison && {
      label: t('reports.changes.pdf'),
      detail: t('reports.changes.subtitle'),
      icon: FileDiff,
      onPress: () => previewPdf(buildChangesDocument(report)),
    },
    reviews.length > 0 && {
      label: t('reports.finalReport.addendum'),
      detail: t('reports.finalReport.addendumDetail'),
      icon: MessagesSquare,
      onPress: () => previewPdf(buildAddendumDocument(report, reviews, getCurrentInstant(account))),
    },
    canEdit && {
      label: t(`reports.finalReport.${openCorrection ? 'continueCorrection' : 'makeCorrection'}`),
      detail: t('reports.finalReport.makeCorrectionDetail'),
      icon: FilePen,
      onPress: openCorrectionDraft,
    },
  ]
  return actions.some(Boolean) ? () => showMenu(snapshot.title, actions) : null
}
