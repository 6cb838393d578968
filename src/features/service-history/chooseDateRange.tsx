import { useState, type ReactElement } from 'react'
import { addCalendarDays, addCalendarMonths } from '@domain/calendarDates'
import { Button, chooseOption, DateField, showSheet } from '@/components/ui'
import { t } from '@/i18n'
import { formatDate, getToday } from '@/lib/dates'

/** Inclusive. */
export interface DateRange {
  label: string
  startDate: string
  endDate: string
}

function listPresetRanges(today: string): [DateRange, ...DateRange[]] {
  const year = Number(today.slice(0, 4))
  return [
    {
      label: t('services.filters.last12Months'),
      startDate: addCalendarDays(addCalendarMonths(today, -12), 1),
      endDate: today,
    },
    { label: t('services.filters.thisYear'), startDate: `${year}-01-01`, endDate: `${year}-12-31` },
    {
      label: t('services.filters.lastYear'),
      startDate: `${year - 1}-01-01`,
      endDate: `${year - 1}-12-31`,
    },
  ]
}

function CustomRangeForm({
  initialRange,
  close,
}: {
  initialRange: DateRange
  close: (range: DateRange) => void
}): ReactElement {
  const [startDate, setStartDate] = useState(initialRange.startDate)
  const [endDate, setEndDate] = useState(initialRange.endDate)
  const isReversed = endDate < startDate
  const label = t('services.timeline.range', {
    start: formatDate(startDate),
    end: formatDate(endDate),
  })
  return (
    <>
      <DateField label={t('services.filters.from')} value={startDate} onChange={setStartDate} />
      <DateField
        label={t('services.filters.to')}
        value={endDate}
        onChange={setEndDate}
        error={isReversed ? t('services.filters.reversedDates') : undefined}
      />
      <Button
        label={t('services.filters.apply')}
        isDisabled={isReversed}
        onPress={() => close({ label, startDate, endDate })}
      />
    </>
  )
}

/** Resolves to null for all time, and to undefined when dismissed. */
export async function chooseDateRange(
  currentRange: DateRange | null,
): Promise<DateRange | null | undefined> {
  const presets = listPresetRanges(getToday())
  const choice = await chooseOption<DateRange | 'custom' | null>({
    title: t('services.filters.dates'),
    options: [
      { value: null, label: t('services.filters.allTime') },
      ...presets.map((range) => ({ value: range, label: range.label })),
      { value: 'custom', label: t('services.filters.custom') },
    ],
    selectedValue:
      currentRange && (presets.find(({ label }) => label === currentRange.label) ?? 'custom'),
  })
  if (choice !== 'custom') return choice
  return showSheet<DateRange>(t('services.filters.custom'), (close) => (
    <CustomRangeForm initialRange={currentRange ?? presets[0]} close={close} />
  ))
}
