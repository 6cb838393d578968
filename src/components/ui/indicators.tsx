import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatDate, formatTime, getToday, toCalendarDate } from '@/lib/dates'
import { useTheme, type ColorName, type Tone } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  label,
  tone = 'accent',
}: {
  fraction: number
  label: string
  tone?: Tone
}): ReactElement {
  const { tw } = useTheme()
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={tw`h-1.5 overflow-hidden rounded-full bg-outline`}
    >
      <View style={[tw`h-full rounded-full bg-${tone}`, { width: `${percent}%` }]} />
    </View>
  )
}

interface StatProps {
  value: string | number
  label: string
  color?: ColorName
  isSmall?: boolean
  onPress?: () => void
}

/** A figure above its label. It shares a row equally with its siblings. */
export function Stat({ value, label, color, isSmall, onPress }: StatProps): ReactElement {
  const { tw } = useTheme()
  const Container = onPress ? Touchable : View
  return (
    <Container {...(onPress && { onPress })} style={tw`flex-auto`}>
      <Text variant={isSmall ? 'figureSmall' : 'figure'} color={color}>
        {value}
      </Text>
      <Text variant="detail">{label}</Text>
    </Container>
  )
}

interface BannerProps {
  message: string
  icon: LucideIcon
  tone?: Tone
  onPress?: () => void
}

export function Banner({ message, icon, tone = 'warning', onPress }: BannerProps): ReactElement {
  const { tw } = useTheme()
  const Container = onPress ? Touchable : View
  return (
    <Container
      {...(onPress && { onPress })}
      style={tw`min-h-11 flex-row items-center gap-2 rounded-input bg-${tone}-tint px-3 py-2`}
    >
      <Icon icon={icon} size={16} color={tone} />
      <Text variant="label" color={tone} style={tw`flex-1`}>
        {message}
      </Text>
      {onPress && <Icon icon={ChevronRight} size={16} color={tone} />}
    </Container>
  )
}

/** The mark of a selectable row. The row itself carries the role and the state. */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { tw } = useTheme()
  return (
    <View
      style={tw.style(
        'h-6 w-6 items-center justify-center rounded-full',
        isChecked ? 'bg-accent' : 'border-2 border-secondary',
      )}
    >
      {isChecked && <Icon icon={Check} size={16} color="on-accent" />}
    </View>
  )
}

export function UpdatedAt({ instant }: { instant: string }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const date = toCalendarDate(instant)
  const time = formatTime(instant)
  return (
    <Text variant="detail" style={tw`py-1 text-center`}>
      {date === getToday()
        ? t('common.updatedToday', { time })
        : t('common.updatedOn', { date: formatDate(date), time })}
    </Text>
  )
}
