import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { typography, useTheme, type ColorName, type TextVariant } from '@/theme'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  detail: 'secondary',
  caption: 'secondary',
  overline: 'secondary',
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme()
  const colorStyle = { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'title'] }
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typography[variant], colorStyle, style]}
    />
  )
}
