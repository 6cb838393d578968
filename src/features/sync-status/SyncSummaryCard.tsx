import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Divider, Row, Stat, Text } from '@/components/ui'
import { formatDateTime } from '@/lib/dates'
import { useLiveQuery, useSyncStatus } from '@/session'
import { selectIsOffline, type SyncStatus } from '@/sync/engine'
import type { UnsentCounts } from '@/sync/queries'
import { loadSyncState } from '@/sync/syncState'
import { useTheme } from '@/theme'

const APPEARANCES = {
  offline: { icon: CloudOff, tone: 'warning' },
  recovery: { icon: CloudAlert, tone: 'warning' },
  problems: { icon: CloudAlert, tone: 'danger' },
  syncing: { icon: CloudUpload, tone: 'accent' },
  waiting: { icon: CloudUpload, tone: 'warning' },
  upToDate: { icon: CloudCheck, tone: 'success' },
} as const

function getSummary(status: SyncStatus, counts: UnsentCounts): keyof typeof APPEARANCES {
  if (selectIsOffline(status)) return 'offline'
  if (counts.copyCount > 0) return 'recovery'
  if (counts.problemCount > 0) return 'problems'
  if (status.isSyncing) return 'syncing'
  return counts.waitingCount > 0 || status.errorCode ? 'waiting' : 'upToDate'
}

export function SyncSummaryCard({ counts }: { counts: UnsentCounts }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const status = useSyncStatus((current) => current)
  const completedAt = useLiveQuery(loadSyncState)?.completedAt
  const summary = getSummary(status, counts)
  const errorCode = status.errorCode ?? (counts.waitingCount > 0 ? status.uploadErrorCode : null)
  const attentionCount = counts.problemCount + counts.copyCount
  return (
    <Card isHighlighted style={tw`gap-3 pt-1`}>
      <Row
        {...APPEARANCES[summary]}
        title={t(`sync.status.${summary}`)}
        subtitle={
          completedAt
            ? t('sync.lastSynced', { time: formatDateTime(completedAt) })
            : t('sync.neverSynced')
        }
      />
      {!!errorCode && <Text variant="detail">{t(`errors.${errorCode}`)}</Text>}
      <Divider />
      <View style={tw`flex-row gap-3`}>
        <Stat value={counts.waitingCount} label={t('sync.changesWaiting')} />
        <Stat value={counts.photoCount} label={t('sync.photosWaiting')} />
        <Stat
          value={attentionCount}
          label={t('sync.needAttention')}
          color={attentionCount > 0 ? 'danger' : 'title'}
        />
      </View>
    </Card>
  )
}
