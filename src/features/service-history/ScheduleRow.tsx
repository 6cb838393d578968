import { router } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactElement } from 'react'
import { countDaysBetween } from '@domain/calendarDates'
import { Row, StatusChip } from '@/components/ui'
import { formatDaysUntilDue } from '@/features/alerts'
import { formatDate } from '@/lib/dates'
import { joinDetails } from '@/lib/text'
import { DUE_PERIOD_TONES } from './appearance'
import { formatInterval } from './labels'
import { getDuePeriod } from './rules'
import type { ServiceSchedule } from './types'

interface ScheduleRowProps {
  schedule: ServiceSchedule
  today: string
  /** Names the item, in a list that covers several. */
  context?: string
}

export function ScheduleRow({ schedule, today, context }: ScheduleRowProps): ReactElement {
  const dueDate = schedule.next_due_date
  const period = getDuePeriod(dueDate, today)
  const tone = DUE_PERIOD_TONES[period]
  const details = joinDetails(formatDate(dueDate), formatInterval(schedule.interval_months))
  return (
    <Row
      icon={CalendarClock}
      tone={tone}
      title={schedule.title}
      subtitle={context ? `${context}\n${details}` : details}
      trailing={
        period !== 'later' && (
          <StatusChip label={formatDaysUntilDue(countDaysBetween(today, dueDate))} tone={tone} />
        )
      }
      hasChevron={period === 'later'}
      onPress={() => router.push(`/services/schedules/${schedule.id}`)}
    />
  )
}
