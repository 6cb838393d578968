import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Row, StatusChip } from '@/components/ui'
import { useLiveQuery } from '@/session'
import { countComments, listLinks } from './queries'
import { describeReview } from './status'

/** A row for a final report's `RowGroup`. */
export function ReviewSummaryRow({ inspection }: { inspection: { id: string } }): ReactElement {
  const { t } = useTranslation()
  const links = useLiveQuery(listLinks, inspection.id)
  const count = useLiveQuery(countComments, inspection.id)
  return (
    <Row
      title={t('reviews.title')}
      subtitle={links ? describeReview(links, new Date()) : t('common.loading')}
      trailing={
        !!count && <StatusChip tone="accent" label={t('reviews.commentCount', { count })} />
      }
      hasChevron
      onPress={() => router.push(`/inspections/${inspection.id}/review-link`)}
    />
  )
}
