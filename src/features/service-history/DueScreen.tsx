import { router, useLocalSearchParams } from 'expo-router'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SERVICE_ALERT_DAYS } from '@domain/alerts'
import { Button, Card, EmptyState, GroupedList, Screen, Skeleton, Stat } from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { joinDetails } from '@/lib/text'
import { useToday } from '@/lib/useToday'
import { useGrowingLimit, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { DUE_PERIOD_TONES } from './appearance'
import { countSchedules, listSchedules } from './dueQueries'
import { DUE_PERIODS, getDuePeriod, type DuePeriod } from './rules'
import { ScheduleRow } from './ScheduleRow'
import { useItemChooser } from './useItemChooser'

export function DueScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const propertyId = useLocalSearchParams<{ propertyId?: string }>().propertyId ?? null
  const today = useToday()
  const { limit, growLimit } = useGrowingLimit()
  const entries = useLiveQuery(listSchedules, propertyId, limit)
  const counts = useLiveQuery(countSchedules, propertyId, today)
  const chooseItemId = useItemChooser(propertyId)
  const refreshControl = useSyncRefreshControl()

  async function addSchedule(): Promise<void> {
    const itemId = await chooseItemId?.()
    if (itemId) router.push(`/services/schedules/new?itemId=${itemId}`)
  }
  const addAction = chooseItemId && { label: t('services.addSchedule'), onPress: addSchedule }
  const getPeriodLabel = (period: DuePeriod): string =>
    t(`services.due.${period}`, { dayCount: SERVICE_ALERT_DAYS })

  if (!entries || !counts) {
    return (
      <Screen title={t('services.due.title')}>
        <Skeleton />
      </Screen>
    )
  }
  if (entries.length === 0) {
    return (
      <Screen title={t('services.due.title')}>
        <EmptyState
          icon={CalendarSync}
          title={t('services.due.emptyTitle')}
          message={t('services.due.emptyMessage')}
          action={addAction && { ...addAction, isAdd: true }}
        />
      </Screen>
    )
  }
  return (
    <Screen
      title={t('services.due.title')}
      footer={addAction && <Button icon={Plus} {...addAction} />}
    >
      <GroupedList
        rows={entries}
        getKey={({ row }) => row.id}
        getGroup={({ row }) => getDuePeriod(row.next_due_date, today)}
        describeGroup={(period) => ({ title: getPeriodLabel(period) })}
        renderRow={({ row, item, property }) => (
          <ScheduleRow
            schedule={row}
            today={today}
            context={joinDetails(item.name, property.name)}
          />
        )}
        onEndReached={growLimit}
        refreshControl={refreshControl}
        header={
          <Card isHighlighted style={tw`flex-row gap-3`}>
            {DUE_PERIODS.map((period) => (
              <Stat
                key={period}
                value={counts[period].toLocaleString()}
                label={getPeriodLabel(period)}
                color={counts[period] > 0 ? DUE_PERIOD_TONES[period] : 'secondary'}
              />
            ))}
          </Card>
        }
      />
    </Screen>
  )
}
