import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { Row, RowGroup, SectionHeader, StatusChip } from '@/components/ui'
import { formatDate } from '@/lib/dates'
import type { RelatedReports } from '../queries'

function RelatedRow({
  relation,
  inspection,
}: {
  relation: string
  inspection: Schemas['Inspection']
}): ReactElement {
  const { t } = useTranslation()
  const { id, title, date, status } = inspection
  return (
    <Row
      title={relation}
      subtitle={`${title}, ${formatDate(date)}`}
      trailing={
        <StatusChip
          label={t(`reports.${status}`)}
          tone={status === 'final' ? 'success' : 'secondary'}
        />
      }
      hasChevron
      onPress={() => router.push(`/inspections/${id}`)}
    />
  )
}

export function RelatedSection({ related }: { related: RelatedReports }): ReactNode {
  const { t } = useTranslation()
  const links = [
    { relation: t('reports.finalReport.corrects'), inspection: related.superseded },
    ...related.corrections.map((inspection) => ({
      relation: t('reports.finalReport.correction'),
      inspection,
    })),
    { relation: t('reports.comparedWith'), inspection: related.baseline },
    ...related.comparisons.map((inspection) => ({
      relation: t('reports.finalReport.comparison'),
      inspection,
    })),
  ].flatMap(({ relation, inspection }) => (inspection ? { relation, inspection } : []))
  if (links.length === 0) return null
  return (
    <>
      <SectionHeader title={t('reports.finalReport.related')} />
      <RowGroup>
        {links.map((link) => (
          <RelatedRow key={link.inspection.id} {...link} />
        ))}
      </RowGroup>
    </>
  )
}
