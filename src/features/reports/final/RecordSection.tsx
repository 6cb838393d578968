import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatReference } from '@domain/inspections/snapshot'
import { Row, RowGroup, SectionHeader, Text, ValueRow } from '@/components/ui'
import { formatDateTime } from '@/lib/dates'
import { useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { useTheme } from '@/theme'
import type { StoredReport } from '../useReport'
import { SignerRow } from '../views/SignerRow'

/** Who signed, and what identifies the signed text. */
export function RecordSection({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isOffline = useSyncStatus(selectIsOffline)
  const { id, received_at, signed_name } = report.inspection
  const { signers } = report.snapshot
  const unsentLabel = t(isOffline ? 'common.waitingForConnection' : 'reports.finalReport.sending')
  return (
    <>
      <SectionHeader title={t('reports.finalReport.signatures')} />
      <RowGroup>
        {signers.map((signer, index) => (
          <SignerRow key={index} signer={signer} />
        ))}
        {signers.length === 0 && <Row title={signed_name ?? ''} />}
      </RowGroup>
      <SectionHeader title={t('reports.finalReport.onRecord')} />
      <RowGroup>
        <ValueRow label={t('reports.reference')} value={formatReference(id)} isFigure />
        <ValueRow
          label={t('reports.finalReport.receivedAt')}
          value={received_at ? formatDateTime(received_at) : unsentLabel}
        />
        <View style={tw`gap-1 py-3`}>
          <Text variant="detail">{t('reports.hash')}</Text>
          <Text variant="mono" selectable>
            {report.contentHash}
          </Text>
        </View>
      </RowGroup>
    </>
  )
}
