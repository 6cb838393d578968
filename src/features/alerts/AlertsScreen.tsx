import { router, useLocalSearchParams } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ALERT_GROUPS, type AlertGroup } from '@domain/alerts'
import {
  Banner,
  ChipRow,
  ChoiceChip,
  EmptyState,
  GroupedList,
  IconButton,
  Screen,
  Skeleton,
} from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useToday } from '@/lib/useToday'
import { useGrowingLimit, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { AlertRow } from './AlertRow'
import { PermissionBanner } from './PermissionBanner'
import {
  countAlerts,
  listAlerts,
  listMutedPropertyIds,
  sumAlertCounts,
  type AlertCounts,
} from './queries'

interface AlertFilter {
  key: 'all' | 'expiring' | 'services' | 'expired'
  groups: readonly AlertGroup[]
}

const DEFAULT_FILTER: AlertFilter = { key: 'all', groups: ALERT_GROUPS }
const FILTERS: AlertFilter[] = [
  DEFAULT_FILTER,
  { key: 'expiring', groups: ['warranty_7_days', 'warranty_30_days', 'warranty_90_days'] },
  { key: 'services', groups: ['service_overdue', 'service_due'] },
  { key: 'expired', groups: ['warranty_expired'] },
]

const openMuteScreen = (): void => router.push('/muted-properties')
const openDueList = (): void => router.push('/services/due')

function Notices(): ReactElement {
  const { t } = useTranslation()
  const mutedCount = useLiveQuery(listMutedPropertyIds)?.length ?? 0
  return (
    <>
      <PermissionBanner />
      {mutedCount > 0 && (
        <Banner
          icon={BellOff}
          tone="secondary"
          message={t('alerts.mute.count', { count: mutedCount })}
          onPress={openMuteScreen}
        />
      )}
    </>
  )
}

interface AlertListProps {
  groups: readonly AlertGroup[]
  counts: AlertCounts
  today: string
}

function AlertList({ groups, counts, today }: AlertListProps): ReactElement {
  const { t } = useTranslation()
  const { limit, growLimit } = useGrowingLimit()
  const alerts = useLiveQuery(listAlerts, groups, today, limit)
  const refreshControl = useSyncRefreshControl()
  if (!alerts) return <Skeleton />
  return (
    <GroupedList
      rows={alerts}
      getKey={(alert) => alert.id}
      getGroup={(alert) => alert.group}
      describeGroup={(group) => ({
        title: t(`alerts.groups.${group}`),
        detail: counts[group]?.toLocaleString(),
      })}
      renderRow={(alert) => <AlertRow alert={alert} />}
      onEndReached={growLimit}
      refreshControl={refreshControl}
      header={<Notices />}
      ListEmptyComponent={
        <EmptyState
          icon={Bell}
          title={t('alerts.emptyFilter.title')}
          message={t('alerts.emptyFilter.message')}
        />
      }
    />
  )
}

function FilteredAlerts(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const today = useToday()
  const filterKey = useLocalSearchParams<{ filter?: string }>().filter
  const filter = FILTERS.find(({ key }) => key === filterKey) ?? DEFAULT_FILTER
  const counts = useLiveQuery(countAlerts, ALERT_GROUPS, today)
  if (!counts) return <Skeleton />

  if (sumAlertCounts(counts, ALERT_GROUPS) === 0) {
    return (
      <>
        <View style={tw`gap-3 px-4`}>
          <Notices />
        </View>
        <EmptyState
          icon={Bell}
          title={t('alerts.empty.title')}
          message={t('alerts.empty.message')}
          action={{ label: t('alerts.empty.action'), onPress: openDueList }}
        />
      </>
    )
  }
  return (
    <>
      <View style={tw`px-4 pb-1`}>
        <ChipRow isScrollable>
          {FILTERS.map(({ key, groups }) => (
            <ChoiceChip
              key={key}
              label={t(`alerts.filters.${key}`, { count: sumAlertCounts(counts, groups) })}
              isSelected={key === filter.key}
              onPress={() => router.setParams({ filter: key })}
            />
          ))}
        </ChipRow>
      </View>
      <AlertList key={filter.key} groups={filter.groups} counts={counts} today={today} />
    </>
  )
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen
      isTabRoot
      title={t('common.tabs.alerts')}
      actions={
        <>
          <IconButton icon={CalendarClock} label={t('services.due.title')} onPress={openDueList} />
          <IconButton icon={BellOff} label={t('alerts.mute.title')} onPress={openMuteScreen} />
        </>
      }
    >
      <FilteredAlerts />
    </Screen>
  )
}
