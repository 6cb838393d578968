import { Redirect, router, useLocalSearchParams } from 'expo-router'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Lock from 'lucide-react-native/icons/lock'
import Signature from 'lucide-react-native/icons/signature'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { listRows } from '@domain/inspections/rows'
import { parseSnapshot } from '@domain/inspections/snapshot'
import type { Signer } from '@domain/inspections/types'
import {
  Banner,
  Button,
  confirmAction,
  EmptyState,
  ForbiddenScreen,
  goBack,
  RecordFallbackScreen,
  Row,
  RowGroup,
  Screen,
  ScrollScreen,
} from '@/components/ui'
import { usePdfActions } from '@/features/pdf'
import { formatDate } from '@/lib/dates'
import { usePlatform } from '@/platform/context'
import { useAccount, useLiveQuery } from '@/session'
import { buildReportDocument } from '../documents/reportDocument'
import { finaliseReport } from '../finalMutations'
import { buildReport } from '../report'
import { useReport, type StoredReport } from '../useReport'
import { useReportPdf } from '../useReportPdf'
import { ChangesRow } from '../views/ChangesRow'
import { SecondVersions } from '../views/SecondVersions'
import { SummaryCard } from '../views/SummaryCard'
import { SignersSection } from './SignersSection'
import { findSignatures, type Signatures } from './storedSignatures'
import { UnratedSection } from './UnratedSection'
import { useSigning, type Signing } from './useSigning'

function OutdatedNotice({
  current,
  signing,
}: {
  current: StoredReport
  signing: Signing
}): ReactNode {
  const { t } = useTranslation()

  async function confirmSigningAgain(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reports.finalise.signAgainTitle'),
      message: t('reports.finalise.signAgainMessage'),
      confirmLabel: t('reports.finalise.signAgain'),
    })
    if (isConfirmed) await signing.clearSigners()
  }

  if (current.inspection.status === 'final')
    return <Banner icon={TriangleAlert} message={t('reports.finalise.finalisedElsewhere')} />
  return (
    <Banner
      icon={TriangleAlert}
      message={t('reports.finalise.changedSinceSigning')}
      onPress={confirmSigningAgain}
    />
  )
}

interface FinaliseFormProps {
  current: StoredReport
  signatures: Signatures | null
}

function FinaliseForm({ current, signatures }: FinaliseFormProps): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const { fileSystem, haptics } = usePlatform()
  const { previewPdf } = usePdfActions()
  const getReportPdf = useReportPdf()
  const signing = useSigning(current, signatures)
  const [isSaving, setIsSaving] = useState(false)
  const { report, signers } = signing
  const { snapshot, summary } = report
  const [firstSigner, ...otherSigners] = signers
  const isFinal = current.inspection.status === 'final'

  async function confirmAndFinalise(allSigners: [Signer, ...Signer[]]): Promise<void> {
    const count = summary.countsByState.not_inspected
    const warning = count > 0 ? `${t('reports.finalise.confirmUnrated', { count })} ` : ''
    const isConfirmed = await confirmAction({
      title: t('reports.finalise.confirmTitle'),
      message: warning + t('reports.finalise.confirmMessage'),
      confirmLabel: t('reports.finalise.confirm'),
    })
    if (!isConfirmed) return

    setIsSaving(true)
    const signedText = await finaliseReport(account, fileSystem, snapshot, allSigners).catch(
      (error: unknown) => {
        setIsSaving(false)
        throw error
      },
    )
    haptics.playSuccess()
    router.dismissTo(`/inspections/${snapshot.id}`)
    await signing.clearSigners()
    if (!isFinal)
      await getReportPdf(
        buildReport(parseSnapshot(signedText.content), signedText.content_hash),
        true,
      )
  }

  if (isFinal && !firstSigner && !isSaving) return <Redirect href={`/inspections/${snapshot.id}`} />
  const footer = firstSigner ? (
    <Button
      icon={Lock}
      label={t('reports.finalise.submit')}
      onPress={() => confirmAndFinalise([firstSigner, ...otherSigners])}
    />
  ) : (
    <Button
      icon={Signature}
      label={t('reports.finalise.signFirst')}
      onPress={() =>
        signing.addSigner(signing.expectedParties[0] ?? { name: '', role: 'inspector' })
      }
    />
  )
  return (
    <ScrollScreen title={t('reports.finalise.title')} footer={footer}>
      <SummaryCard report={report} detail={`${snapshot.title}, ${formatDate(snapshot.date)}`} />
      {signing.isOutdated && !isSaving && <OutdatedNotice current={current} signing={signing} />}
      <SignersSection signing={signing} />
      <UnratedSection report={report} />
      <RowGroup>
        {report.outline.isComparison && <ChangesRow inspectionId={snapshot.id} />}
        <Row
          title={t('reports.finalise.preview')}
          subtitle={t('reports.finalise.previewDetail')}
          hasChevron
          onPress={() => previewPdf(buildReportDocument(report))}
        />
      </RowGroup>
      <SecondVersions inspectionId={snapshot.id} />
    </ScrollScreen>
  )
}

export function FinaliseScreen(): ReactElement {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const report = useReport(id)
  const signatures = useLiveQuery(findSignatures, id)
  if (!report) return <RecordFallbackScreen record={report} />
  if (signatures === undefined) return <RecordFallbackScreen record={undefined} />
  if (!report.canEdit) return <ForbiddenScreen />
  if (listRows(report.snapshot).length > 0)
    return <FinaliseForm current={report} signatures={signatures} />
  return (
    <Screen title={t('reports.finalise.title')}>
      <EmptyState
        icon={ClipboardList}
        title={t('reports.finalise.empty.title')}
        message={t('reports.finalise.empty.message')}
        action={{ label: t('common.missing.action'), onPress: goBack }}
      />
    </Screen>
  )
}
