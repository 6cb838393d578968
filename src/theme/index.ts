export { lightPalette, type ColorName, type Tone } from './palette'
export { THEME_PREFERENCES, ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider'
export { typography, type TextVariant } from './typography'
