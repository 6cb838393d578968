import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Button,
  RecordFallbackScreen,
  Row,
  RowGroup,
  ScreenBannerContext,
  ScrollScreen,
  SectionHeader,
  Text,
} from '@/components/ui'
import { formatDateTime } from '@/lib/dates'
import { useAccount, useLiveQuery } from '@/session'
import { countUnsent } from '@/sync/queries'
import { useTheme } from '@/theme'
import { ProblemCard } from './ProblemCard'
import { listProblems, listWaitingWrites } from './queries'
import { RecoveryCard } from './RecoveryCard'
import { SyncSummaryCard } from './SyncSummaryCard'

const VISIBLE_PROBLEM_COUNT = 30

export function SyncScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { sync } = useAccount()
  const counts = useLiveQuery(countUnsent)
  const problems = useLiveQuery(listProblems) ?? []
  const waitingWrites = useLiveQuery(listWaitingWrites) ?? []
  if (!counts) return <RecordFallbackScreen record={counts} />
  const hiddenCount = counts.waitingCount - waitingWrites.length

  function syncNow(): Promise<void> {
    sync.resetBackoff()
    return sync.synchronise()
  }

  return (
    <ScreenBannerContext value={null}>
      <ScrollScreen
        title={t('sync.title')}
        footer={
          <Button
            variant={counts.copyCount > 0 ? 'secondary' : 'primary'}
            icon={RefreshCw}
            label={t('sync.syncNow')}
            onPress={syncNow}
          />
        }
      >
        <SyncSummaryCard counts={counts} />
        {counts.copyCount > 0 && <RecoveryCard />}
        {problems.length > 0 && <SectionHeader title={t('sync.problemsHeading')} />}
        {problems.slice(0, VISIBLE_PROBLEM_COUNT).map((problem) => (
          <ProblemCard key={problem.writes[0].id} problem={problem} />
        ))}
        {waitingWrites.length > 0 && (
          <>
            <SectionHeader title={t('sync.waitingHeading')} />
            <RowGroup>
              {waitingWrites.map(({ id, description, edit_time }) => (
                <Row key={id} title={description} subtitle={formatDateTime(edit_time)} />
              ))}
              {hiddenCount > 0 && <Row title={t('sync.moreWaiting', { count: hiddenCount })} />}
            </RowGroup>
          </>
        )}
        <Text variant="detail" style={tw`px-4 py-2 text-center`}>
          {t('sync.explanation')}
        </Text>
      </ScrollScreen>
    </ScreenBannerContext>
  )
}
