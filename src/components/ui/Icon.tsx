import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme, type ColorName, type Tone } from '@/theme'

interface IconProps {
  icon: LucideIcon
  size?: number
  color?: ColorName
}

export function Icon({ icon: Glyph, size = 20, color = 'secondary' }: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  )
}

/** The tinted square at the start of a row. */
export function IconTile({
  icon,
  tone = 'accent',
}: {
  icon: LucideIcon
  tone?: Tone
}): ReactElement {
  const { tw } = useTheme()
  return (
    <View style={tw`h-10 w-10 items-center justify-center rounded-input bg-${tone}-tint`}>
      <Icon icon={icon} color={tone} />
    </View>
  )
}
