import type { TextStyle } from 'react-native'
import type { fontAssets } from './fonts'

function defineType(
  fontFamily: keyof typeof fontAssets,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight }
}

export const typography = {
  display: { ...defineType('DMSans_700Bold', 28, 34), letterSpacing: -0.4 },
  title: { ...defineType('DMSans_700Bold', 22, 28), letterSpacing: -0.2 },
  heading: defineType('DMSans_700Bold', 17, 22),
  button: defineType('DMSans_700Bold', 16, 20),
  tab: defineType('DMSans_500Medium', 15, 20),
  overline: {
    ...defineType('DMSans_700Bold', 11, 16),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  body: defineType('SourceSans3_400Regular', 16, 22),
  strong: defineType('SourceSans3_600SemiBold', 16, 22),
  detail: defineType('SourceSans3_400Regular', 14, 19),
  label: defineType('SourceSans3_600SemiBold', 14, 19),
  caption: defineType('SourceSans3_600SemiBold', 13, 17),
  figure: defineType('SpaceMono_700Bold', 26, 32),
  figureSmall: defineType('SpaceMono_700Bold', 19, 26),
  mono: defineType('SpaceMono_400Regular', 14, 20),
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
