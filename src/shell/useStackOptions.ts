import { useReducedMotion } from 'react-native-reanimated'
import { useTheme } from '@/theme'

interface StackOptions {
  headerShown: false
  fullScreenGestureEnabled: false
  animation: 'none' | 'default'
  contentStyle: { backgroundColor: string }
}

export function useStackOptions(): StackOptions {
  const { colors } = useTheme()
  return {
    headerShown: false,
    // From iOS 26 a swipe anywhere goes back, which takes the gesture from pagers and photos.
    fullScreenGestureEnabled: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  }
}
