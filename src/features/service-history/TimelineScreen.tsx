import { router, useLocalSearchParams } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import Wrench from 'lucide-react-native/icons/wrench'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Button,
  EmptyState,
  GroupedList,
  IconButton,
  MissingScreen,
  Screen,
  Skeleton,
} from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { formatDate, getMonth } from '@/lib/dates'
import { formatTotals } from '@/lib/money'
import { joinDetails } from '@/lib/text'
import { useGrowingLimit, useLiveQuery, useRecord } from '@/session'
import { useTheme } from '@/theme'
import { RecordRow } from './RecordRow'
import { sumByCurrency } from './spend'
import { SpendCard } from './SpendCard'
import {
  EMPTY_SELECTION,
  TimelineFilterBar,
  toTimelineFilter,
  type TimelineScope,
} from './TimelineFilterBar'
import {
  hasTimelineRecords,
  listMonthlySpend,
  listTimeline,
  type TimelineFilter,
} from './timelineQueries'
import { useItemChooser } from './useItemChooser'

interface TimelineListProps {
  filter: TimelineFilter
  scopeName: string
  onClearFilters: () => void
}

function TimelineList({ filter, scopeName, onClearFilters }: TimelineListProps): ReactElement {
  const { t } = useTranslation()
  const { limit, growLimit } = useGrowingLimit()
  const entries = useLiveQuery(listTimeline, filter, limit)
  const spend = useLiveQuery(listMonthlySpend, filter)
  const refreshControl = useSyncRefreshControl()
  if (!entries || !spend) return <Skeleton />
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('services.timeline.noMatchesTitle')}
        message={t('services.timeline.noMatchesMessage')}
      >
        <Button variant="secondary" label={t('services.filters.clear')} onPress={onClearFilters} />
      </EmptyState>
    )
  }

  return (
    <GroupedList
      rows={entries}
      getKey={({ row }) => row.id}
      getGroup={({ row }) => getMonth(row.date)}
      describeGroup={(month) => ({
        title: formatDate(month, 'monthAndYear'),
        detail: formatTotals(sumByCurrency(spend.filter((row) => row.month === month))),
      })}
      renderRow={({ row, item, property }) => (
        <RecordRow
          record={row}
          item={item}
          context={
            filter.itemId ? undefined : joinDetails(item.name, !filter.propertyId && property.name)
          }
        />
      )}
      onEndReached={growLimit}
      refreshControl={refreshControl}
      header={<SpendCard scopeName={scopeName} spend={spend} />}
    />
  )
}

function FilteredTimeline({
  scope,
  scopeName,
}: {
  scope: TimelineScope
  scopeName: string
}): ReactElement {
  const { tw } = useTheme()
  const [selection, setSelection] = useState(EMPTY_SELECTION)
  const filter = toTimelineFilter(scope, selection)
  return (
    <>
      <View style={tw`px-4 pb-1`}>
        <TimelineFilterBar scope={scope} selection={selection} onChange={setSelection} />
      </View>
      <TimelineList
        key={JSON.stringify(filter)}
        filter={filter}
        scopeName={scopeName}
        onClearFilters={() => setSelection(EMPTY_SELECTION)}
      />
    </>
  )
}

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation()
  const { propertyId, itemId } = useLocalSearchParams<{ propertyId?: string; itemId?: string }>()
  const scope = { propertyId, itemId }
  const item = useRecord('items', itemId)
  const property = useRecord('properties', item?.property_id ?? propertyId)
  const hasRecords = useLiveQuery(hasTimelineRecords, scope)
  const chooseItemId = useItemChooser(item?.property_id ?? propertyId ?? null)
  if ((itemId && item === null) || (propertyId && property === null)) return <MissingScreen />

  async function addRecord(): Promise<void> {
    const chosenId = itemId ?? (await chooseItemId?.())
    if (chosenId) router.push(`/services/new?itemId=${chosenId}`)
  }
  const openDueList = (): void =>
    router.push({ pathname: '/services/due', params: property ? { propertyId: property.id } : {} })
  const addAction = chooseItemId && { label: t('services.addRecord'), onPress: addRecord }

  return (
    <Screen
      title={t('services.history')}
      actions={
        <IconButton icon={CalendarClock} label={t('services.due.title')} onPress={openDueList} />
      }
      footer={hasRecords && addAction && <Button icon={Plus} {...addAction} />}
    >
      {hasRecords === undefined && <Skeleton />}
      {hasRecords === false && (
        <EmptyState
          icon={Wrench}
          title={t('services.timeline.emptyTitle')}
          message={t('services.timeline.emptyMessage')}
          action={addAction && { ...addAction, isAdd: true }}
        />
      )}
      {hasRecords && (
        <FilteredTimeline
          scope={scope}
          scopeName={item?.name ?? property?.name ?? t('services.timeline.allProperties')}
        />
      )}
    </Screen>
  )
}
