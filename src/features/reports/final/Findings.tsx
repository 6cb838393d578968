import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { listStateCounts } from '@domain/inspections/descriptions'
import { Card, RowGroup, SectionHeader, Text } from '@/components/ui'
import { EntryComments } from '@/features/reviews'
import { ChipList } from '../chips'
import { listChanges, listDefectiveEntries, type Report } from '../report'
import { ChangeCard } from '../views/ChangeCard'
import { EntryView } from '../views/EntryView'

/** The rest are one tap away, so that the rows below stay within reach. */
const PREVIEW_COUNT = 2

function PreviewHeader({ title, total }: { title: string; total: number }): ReactElement {
  const { t } = useTranslation()
  const detail =
    total > PREVIEW_COUNT
      ? t('reports.changes.shownCount', { count: PREVIEW_COUNT, total })
      : undefined
  return <SectionHeader title={title} detail={detail} />
}

function ChangesPreview({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation()
  const changes = listChanges(report.outline)
  const costliestChanges = [...changes]
    .sort((first, second) => Number(second.entry.cost) - Number(first.entry.cost))
    .slice(0, PREVIEW_COUNT)
  // An entry that was not inspected counts as neither changed nor unchanged.
  const hasUnratedEntries = report.summary.countsByState.not_inspected > 0
  return (
    <>
      {hasUnratedEntries && <ChipList statuses={listStateCounts(report.summary)} />}
      <PreviewHeader title={t('reports.changes.heading')} total={changes.length} />
      {costliestChanges.map((change) => (
        <ChangeCard key={change.entry.id} report={report} change={change}>
          <EntryComments entryId={change.entry.id} inspectionId={report.snapshot.id} />
        </ChangeCard>
      ))}
      {changes.length === 0 && (
        <Card>
          <Text>{t('reports.changes.none')}</Text>
        </Card>
      )}
    </>
  )
}

/** The main changes of a comparison, or else the ratings and the first defects. */
export function Findings({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation()
  if (report.outline.isComparison) return <ChangesPreview report={report} />
  const defects = listDefectiveEntries(report.outline)
  return (
    <>
      <ChipList statuses={listStateCounts(report.summary)} />
      {defects.length > 0 && (
        <>
          <PreviewHeader title={t('reports.finalReport.needsAttention')} total={defects.length} />
          <RowGroup>
            {defects.slice(0, PREVIEW_COUNT).map((defect) => (
              <EntryView key={defect.entry.id} report={report} outlineEntry={defect} hasRoomName />
            ))}
          </RowGroup>
        </>
      )}
    </>
  )
}
