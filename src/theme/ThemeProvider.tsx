import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useColorScheme } from 'react-native'
import { create, type TailwindFn } from 'twrnc'
import type { SettingsStore } from '@/platform/types'
import { darkPalette, lightPalette, type Palette } from './palette'

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const
export type ThemePreference = (typeof THEME_PREFERENCES)[number]

interface Theme {
  /** Tailwind classes, whose only colours are the palette's: `bg-surface`, `border-outline`. */
  tw: TailwindFn
  colors: Palette
  isDark: boolean
  preference: ThemePreference
  setPreference: (preference: ThemePreference) => void
}

const PREFERENCE_KEY = 'theme'

function createStyles(colors: Palette): Pick<Theme, 'tw' | 'colors'> {
  const borderRadius = { card: '14px', input: '10px' }
  return {
    colors,
    tw: create({
      theme: { colors: { ...colors, transparent: 'transparent' }, extend: { borderRadius } },
    }),
  }
}

const lightStyles = createStyles(lightPalette)
const darkStyles = createStyles(darkPalette)
const ThemeContext = createContext<Theme | null>(null)

export function ThemeProvider({
  settings,
  children,
}: {
  settings: SettingsStore
  children: ReactNode
}): ReactElement {
  const systemScheme = useColorScheme()
  const [preference, setPreference] = useState<ThemePreference>(
    () => THEME_PREFERENCES.find((value) => value === settings.get(PREFERENCE_KEY)) ?? 'system',
  )
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark'

  const theme = useMemo(
    (): Theme => ({
      ...(isDark ? darkStyles : lightStyles),
      isDark,
      preference,
      setPreference(nextPreference) {
        settings.set(PREFERENCE_KEY, nextPreference)
        setPreference(nextPreference)
      },
    }),
    [isDark, preference, settings],
  )
  return <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext)
  if (!theme) throw new Error('useTheme requires a ThemeProvider')
  return theme
}
