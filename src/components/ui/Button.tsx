import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme, type ColorName } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useAction } from './useAction'

const VARIANTS = {
  primary: { classes: 'bg-accent', color: 'on-accent' },
  secondary: { classes: 'border border-accent', color: 'accent' },
  plain: { classes: '', color: 'accent' },
  danger: { classes: 'border border-danger', color: 'danger' },
} satisfies Record<string, { classes: string; color: ColorName }>

interface ButtonProps {
  label: string
  /** While a returned promise is pending the button shows a spinner; a rejection shows a toast. */
  onPress: () => unknown
  variant?: keyof typeof VARIANTS
  icon?: LucideIcon
  isCompact?: boolean
  isDisabled?: boolean
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme()
  const { run, isRunning } = useAction(onPress)
  const { classes, color } = VARIANTS[variant]
  const isBusy = isRunning || isLoading

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => isLoading || run()}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-full py-2',
          classes,
          isCompact ? 'min-h-11 px-4' : 'min-h-13 px-5',
        ),
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text variant={isCompact ? 'label' : 'button'} color={color} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => unknown
  color?: ColorName
  isFilled?: boolean
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'title',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { tw } = useTheme()
  const { run } = useAction(onPress)
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => run()}
      style={tw.style(
        'h-11 w-11 items-center justify-center rounded-full',
        isFilled && 'bg-accent',
      )}
    >
      <Icon icon={icon} size={22} color={isFilled ? 'on-accent' : color} />
    </Touchable>
  )
}
