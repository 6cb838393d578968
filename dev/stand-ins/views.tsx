import { parseISO } from 'date-fns/parseISO'
import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { toCalendarDate } from '@/lib/dates'
import type { DatePickerProps, PagerProps, PdfViewerProps } from '@/platform/types'

export function PdfViewer({ uri }: PdfViewerProps): ReactElement | null {
  const [typedUri, setTypedUri] = useState<string>()
  useEffect(() => {
    void fetch(uri)
      .then((response) => response.blob())
      .then((blob) =>
        setTypedUri(URL.createObjectURL(new Blob([blob], { type: 'application/pdf' }))),
      )
  }, [uri])
  return typedUri ? (
    <iframe title="PDF" src={`${typedUri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  ) : null
}

export function Pager({ index, children }: PagerProps): ReactElement {
  return <View style={{ flex: 1 }}>{children[index]}</View>
}

export function DatePicker({ value, isDark, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={toCalendarDate(value)}
      onChange={({ target }) => target.value && onChange(parseISO(target.value), false)}
      style={{ padding: 12, fontSize: 18, colorScheme: isDark ? 'dark' : 'light' }}
    />
  )
}
