import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import type { DatePickerProps } from '../types'

export function DatePicker({
  value,
  isDark,
  accentColor,
  onChange,
  onCancel,
}: DatePickerProps): ReactElement {
  const isInline = Platform.OS === 'ios'
  return (
    <DateTimePicker
      mode="date"
      display={isInline ? 'inline' : 'default'}
      value={value}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date, !isInline)}
      onDismiss={onCancel}
    />
  )
}
