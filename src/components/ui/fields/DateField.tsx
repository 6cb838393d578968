import { parseISO } from 'date-fns/parseISO'
import Calendar from 'lucide-react-native/icons/calendar'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDate, getToday, toCalendarDate } from '@/lib/dates'
import { usePlatform } from '@/platform/context'
import { useTheme } from '@/theme'
import { Button } from '../Button'
import { showSheet } from '../overlays/Sheet'
import type { FieldProps } from './Field'
import { PickerField } from './PickerField'

function DateChooser({
  initialDate,
  close,
}: {
  initialDate: string
  close: (date?: string) => void
}): ReactElement {
  const { t } = useTranslation()
  const { colors, isDark } = useTheme()
  const { DatePicker } = usePlatform()
  const [date, setDate] = useState(() => parseISO(initialDate))
  return (
    <>
      <DatePicker
        value={date}
        isDark={isDark}
        accentColor={colors.accent}
        onChange={(value, isFinal) => (isFinal ? close(toCalendarDate(value)) : setDate(value))}
        onCancel={() => close()}
      />
      <Button label={t('common.done')} onPress={() => close(toCalendarDate(date))} />
    </>
  )
}

export function chooseDate(title: string, initialDate: string | null): Promise<string | undefined> {
  return showSheet<string>(title, (close) => (
    <DateChooser initialDate={initialDate ?? getToday()} close={close} />
  ))
}

interface DateFieldProps extends FieldProps {
  /** A calendar date. */
  value: string | null
  onChange: (value: string) => void
  onClear?: () => void
}

export function DateField({ value, onChange, ...props }: DateFieldProps): ReactElement {
  const { t } = useTranslation()
  async function openPicker(): Promise<void> {
    const date = await chooseDate(props.label, value)
    if (date) onChange(date)
  }
  return (
    <PickerField
      {...props}
      icon={Calendar}
      placeholder={t('common.chooseDate')}
      valueLabel={value && formatDate(value, 'long')}
      onPress={openPicker}
    />
  )
}
