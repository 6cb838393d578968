import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RowGroup, SectionHeader } from '@/components/ui'
import { useToday } from '@/lib/useToday'
import { useLiveQuery } from '@/session'
import { findItemServices } from './queries'
import { getDuePeriod } from './rules'
import { ScheduleRow } from './ScheduleRow'

interface ItemScheduleSectionProps {
  itemId: string
  /** `due` lists the recurring services that raise an alert, and `later` the others. */
  period: 'due' | 'later'
}

/** Sibling blocks for the column of a `ScrollScreen`. */
export function ItemScheduleSection({
  itemId,
  period,
}: ItemScheduleSectionProps): ReactElement | null {
  const { t } = useTranslation()
  const today = useToday()
  const schedules = useLiveQuery(findItemServices, itemId)?.schedules.filter(
    ({ next_due_date }) =>
      (getDuePeriod(next_due_date, today) === 'later') === (period === 'later'),
  )
  if (!schedules?.length) return null
  return (
    <>
      {period === 'later' && <SectionHeader title={t('services.item.nextService')} />}
      <RowGroup>
        {schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} today={today} />
        ))}
      </RowGroup>
    </>
  )
}
