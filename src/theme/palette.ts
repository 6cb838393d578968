export const lightPalette = {
  background: '#EEF1F6',
  surface: '#FFFFFF',
  raised: '#F1F4F8',
  outline: '#D5DBE4',
  title: '#0F172A',
  body: '#1E293B',
  secondary: '#475569',
  accent: '#0359D6',
  'on-accent': '#FFFFFF',
  success: '#166534',
  warning: '#854D0E',
  danger: '#B42318',
  'secondary-tint': '#E2E6EC',
  'accent-tint': '#DFEAFA',
  'success-tint': '#E0EBE4',
  'warning-tint': '#F0E6D9',
  'danger-tint': '#F7E2E0',
  'accent-outline': '#9DBDEF',
  glow: '#0359D626',
  scrim: '#0F172A80',
  // The camera, photos and signatures look the same in both themes.
  black: '#000000',
  white: '#FFFFFF',
  shade: '#000000A6',
  ring: '#E11D2E',
}

export type Palette = typeof lightPalette
export type ColorName = keyof Palette

export const darkPalette: Palette = {
  ...lightPalette,
  background: '#000000',
  surface: '#0C1220',
  raised: '#141D30',
  outline: '#222D42',
  title: '#F1F5F9',
  body: '#CBD5E1',
  secondary: '#94A3B8',
  accent: '#0EA5E9',
  'on-accent': '#000000',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
  'secondary-tint': '#1E2636',
  'accent-tint': '#0B2539',
  'success-tint': '#112C30',
  'warning-tint': '#2B281F',
  'danger-tint': '#2D1F2B',
  'accent-outline': '#0D4D70',
  glow: '#0EA5E926',
  scrim: '#000000B8',
}

/** The colours of a status. Each has a `-tint` background. */
export type Tone = 'secondary' | 'accent' | 'success' | 'warning' | 'danger'
