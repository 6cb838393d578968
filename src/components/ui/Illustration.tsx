import type { LucideIcon } from 'lucide-react-native'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { LOGO_PATH } from '@domain/logo'
import { useTheme } from '@/theme'
import { Icon } from './Icon'

/** A large line drawing of `icon`, standing on a ground line in front of a disc. */
export function Illustration({
  icon: Glyph,
  hasAddBadge,
}: {
  icon: LucideIcon
  hasAddBadge?: boolean
}): ReactElement {
  const { tw, colors } = useTheme()
  return (
    <View aria-hidden style={tw`h-36 w-40 items-center`}>
      <Svg width={160} height={144} style={tw`absolute`}>
        <Circle cx={80} cy={72} r={68} fill={colors['accent-tint']} />
        <Path d="M4 110h152" stroke={colors.outline} strokeWidth={2} strokeLinecap="round" />
      </Svg>
      <View style={tw`mt-7`}>
        <Glyph size={92} strokeWidth={0.75} color={colors.accent} />
      </View>
      {hasAddBadge && (
        <View
          style={tw`absolute right-3 top-4 h-8 w-8 items-center justify-center rounded-full bg-accent`}
        >
          <Icon icon={Plus} color="on-accent" />
        </View>
      )}
    </View>
  )
}

/** The Lintel mark: two posts and a beam. */
export function LogoMark({ size = 48 }: { size?: number }): ReactElement {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path fill={colors.accent} d={LOGO_PATH} />
    </Svg>
  )
}
