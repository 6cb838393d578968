import { useReducedMotion } from 'react-native-reanimated'
import { useTheme } from '@/theme'

interface StackOptions {
  headerShown: false
  animation: 'none' | 'default'
  contentStyle: { backgroundColor: string }
}

export function useStackOptions(): StackOptions {
  const { colors } = useTheme()
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  }
}
