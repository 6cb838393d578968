import { router, useLocalSearchParams } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { countDaysBetween } from '@domain/calendarDates'
import {
  Button,
  Card,
  RecordFallbackScreen,
  RowGroup,
  ScrollScreen,
  SectionHeader,
  StatusChip,
  Text,
  UpdatedAt,
  ValueRow,
} from '@/components/ui'
import { formatDaysUntilDue } from '@/features/alerts'
import { formatDate } from '@/lib/dates'
import { formatTotals } from '@/lib/money'
import { useToday } from '@/lib/useToday'
import { useAccount, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { DUE_PERIOD_TONES } from './appearance'
import { EditActions } from './EditActions'
import { ItemLinkRow } from './ItemLinkRow'
import { formatInterval } from './labels'
import { findScheduleDetail } from './queries'
import { RecordRow } from './RecordRow'
import { canEditRecords, getDuePeriod } from './rules'
import { deleteSchedule } from './scheduleMutations'
import { sumCosts } from './spend'

function NextDueCard({ dueDate }: { dueDate: string }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const today = useToday()
  return (
    <Card isHighlighted style={tw`gap-1`}>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <Text variant="overline">{t('services.schedule.nextDue')}</Text>
        <StatusChip
          label={formatDaysUntilDue(countDaysBetween(today, dueDate))}
          tone={DUE_PERIOD_TONES[getDuePeriod(dueDate, today)]}
        />
      </View>
      <Text variant="figure">{formatDate(dueDate)}</Text>
    </Card>
  )
}

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const detail = useLiveQuery(findScheduleDetail, useLocalSearchParams<{ id: string }>().id)
  if (!detail) return <RecordFallbackScreen record={detail} />

  const { schedule, item, property, records } = detail
  const canEdit = canEditRecords(property)
  const [lastRecord] = records
  return (
    <ScrollScreen
      actions={
        canEdit && (
          <EditActions
            subject="schedule"
            onEdit={() => router.push(`/services/schedules/${schedule.id}/edit`)}
            onDelete={() => deleteSchedule(account, schedule)}
          />
        )
      }
      footer={
        canEdit && (
          <Button
            icon={Check}
            label={t('services.schedule.log')}
            onPress={() => router.push(`/services/new?itemId=${item.id}&scheduleId=${schedule.id}`)}
          />
        )
      }
    >
      <View>
        <Text variant="title" role="heading">
          {schedule.title}
        </Text>
        <Text variant="detail">{t('services.schedule.title')}</Text>
      </View>
      <NextDueCard dueDate={schedule.next_due_date} />
      <RowGroup>
        <ValueRow
          label={t('services.schedule.repeats')}
          value={formatInterval(schedule.interval_months)}
        />
        <ValueRow
          label={t('services.schedule.lastDone')}
          value={lastRecord ? formatDate(lastRecord.date) : t('services.schedule.neverDone')}
        />
        {!!schedule.provider && (
          <ValueRow label={t('services.schedule.usualProvider')} value={schedule.provider} />
        )}
      </RowGroup>
      <RowGroup>
        <ItemLinkRow item={item} property={property} />
      </RowGroup>
      {records.length > 0 && (
        <>
          <SectionHeader title={t('services.history')} detail={formatTotals(sumCosts(records))} />
          <RowGroup>
            {records.map((record) => (
              <RecordRow key={record.id} record={record} item={item} />
            ))}
          </RowGroup>
        </>
      )}
      <UpdatedAt instant={schedule.updated_at} />
    </ScrollScreen>
  )
}
