import FileText from 'lucide-react-native/icons/file-text'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { parseSnapshot, type SignedText } from '@domain/inspections/snapshot'
import { Row, RowGroup, SectionHeader } from '@/components/ui'
import { usePdfActions } from '@/features/pdf'
import { useLiveQuery } from '@/session'
import { buildSecondVersionDocument } from '../documents/reportDocument'
import { listSecondSnapshots } from '../queries'
import { buildReport } from '../report'
import { SignerRow } from './SignerRow'

function SecondVersion({ signedText }: { signedText: SignedText }): ReactElement {
  const { t } = useTranslation()
  const { previewPdf } = usePdfActions()
  const snapshot = useMemo(() => parseSnapshot(signedText.content), [signedText.content])
  return (
    <RowGroup>
      {snapshot.signers.map((signer, index) => (
        <SignerRow key={index} signer={signer} />
      ))}
      <Row
        icon={FileText}
        title={t('reports.finalReport.secondVersion')}
        subtitle={t('reports.finalReport.secondVersionDetail')}
        hasChevron
        onPress={() =>
          previewPdf(buildSecondVersionDocument(buildReport(snapshot, signedText.content_hash)))
        }
      />
    </RowGroup>
  )
}

/** The signatures of colleagues who finalised the same draft after the report went on record. */
export function SecondVersions({ inspectionId }: { inspectionId: string }): ReactNode {
  const { t } = useTranslation()
  const signedTexts = useLiveQuery(listSecondSnapshots, inspectionId)
  if (!signedTexts?.length) return null
  return (
    <>
      <SectionHeader title={t('reports.finalReport.secondVersions')} />
      {signedTexts.map((signedText) => (
        <SecondVersion key={signedText.id} signedText={signedText} />
      ))}
    </>
  )
}
