import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useTheme, type Tone } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useAction } from './useAction'

export function StatusChip({
  label,
  tone = 'secondary',
  icon,
}: {
  label: string
  tone?: Tone
  icon?: LucideIcon
}): ReactElement {
  const { tw } = useTheme()
  return (
    <View
      style={tw`max-w-full shrink flex-row items-center gap-1 rounded-full bg-${tone}-tint px-2.5 py-1`}
    >
      {icon && <Icon icon={icon} size={14} color={tone} />}
      <Text variant="caption" color={tone} numberOfLines={1} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  )
}

interface ChoiceChipProps {
  label: string
  onPress: () => unknown
  /** Omit it for a chip that opens a sheet or runs an action. */
  isSelected?: boolean
  icon?: LucideIcon
}

/** The pill is 36 pt high inside a 44 pt touch target. */
export function ChoiceChip({ label, onPress, isSelected, icon }: ChoiceChipProps): ReactElement {
  const { tw } = useTheme()
  const { run } = useAction(onPress)
  const color = isSelected ? 'accent' : 'body'
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => run()}
      style={tw`max-w-full py-1`}
    >
      <View
        style={tw.style(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-accent bg-accent-tint' : 'border-outline bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={tw`shrink`}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

/** Wraps its chips, or with `isScrollable` keeps them on one line that runs to the screen's edges. */
export function ChipRow({
  children,
  isScrollable,
}: {
  children: ReactNode
  isScrollable?: boolean
}): ReactElement {
  const { tw } = useTheme()
  if (!isScrollable) return <View style={tw`flex-row flex-wrap gap-x-2`}>{children}</View>
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {children}
    </ScrollView>
  )
}
