import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { Switch, View } from 'react-native'
import { useTheme, type Tone } from '@/theme'
import { Icon, IconTile } from './Icon'
import { Checkmark } from './indicators'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useAction } from './useAction'

interface RowProps {
  title: string
  subtitle?: string | null
  icon?: LucideIcon
  tone?: Tone
  leading?: ReactNode
  /** Not a button when the row has `onPress`: controls must not nest. */
  trailing?: ReactNode
  hasChevron?: boolean
  /** Makes the row a checkbox, with its mark in place of `trailing`. */
  isChecked?: boolean
  /** With `isChecked`: `radio` when only one row of its group can be checked. */
  role?: 'checkbox' | 'radio'
  onPress?: () => unknown
  onLongPress?: () => void
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  isChecked,
  role = 'checkbox',
  onPress,
  onLongPress,
}: RowProps): ReactElement {
  const { tw } = useTheme()
  const { run } = useAction(() => onPress?.())
  const style = tw`min-h-14 flex-row items-center gap-3 py-3`
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={tw`flex-1`}>
        <Text
          variant="strong"
          color={tone === 'danger' && onPress && !hasChevron && !trailing ? 'danger' : 'title'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {!!subtitle && <Text variant="detail">{subtitle}</Text>}
      </View>
      {isChecked === undefined ? (
        !!trailing && <View style={tw`max-w-1/2 items-end`}>{trailing}</View>
      ) : (
        <Checkmark isChecked={isChecked} />
      )}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  )
  if (!onPress) return <View style={style}>{content}</View>
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : role}
      aria-checked={isChecked}
      onPress={() => run()}
      onLongPress={onLongPress}
      style={style}
    >
      {content}
    </Touchable>
  )
}

/** A label with its value at the right. `isFigure` is for money, counts and serial numbers. */
export function ValueRow({
  label,
  value,
  isFigure,
}: {
  label: string
  value: string
  isFigure?: boolean
}): ReactElement {
  const { tw } = useTheme()
  return (
    <View style={tw`min-h-11 flex-row items-center justify-between gap-4 py-2.5`}>
      <Text variant="detail" style={tw`max-w-1/2`}>
        {label}
      </Text>
      <Text variant={isFigure ? 'mono' : 'label'} selectable style={tw`flex-1 text-right`}>
        {value}
      </Text>
    </View>
  )
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean
  onChange: (value: boolean) => unknown
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme()
  const { run } = useAction(onChange)
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={run}
          thumbColor={colors.white}
          trackColor={{ true: colors.accent, false: colors.secondary }}
        />
      }
    />
  )
}
