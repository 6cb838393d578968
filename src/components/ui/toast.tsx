import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { useTheme } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

const HEADER_HEIGHT = 56

function ToastCard({
  message,
  tone,
}: {
  message?: string
  tone: 'success' | 'danger'
}): ReactElement | null {
  const { tw, colors } = useTheme()
  if (!message) return null
  return (
    <View
      role="alert"
      style={[
        tw`mx-4 min-h-14 flex-row items-center gap-3 self-stretch rounded-card border border-${tone} bg-${tone}-tint px-4 py-3`,
        { boxShadow: `0 6px 12px -2px ${colors.scrim}` },
      ]}
    >
      <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} />
      <Text variant="label" style={tw`shrink`}>
        {message}
      </Text>
    </View>
  )
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastCard message={isVisible ? text1 : undefined} tone="success" />
  ),
  error: ({ text1, isVisible }) => (
    <ToastCard message={isVisible ? text1 : undefined} tone="danger" />
  ),
}

export function ToastHost(): ReactElement {
  const { tw } = useTheme()
  const { top } = useSafeAreaInsets()
  // Clipped below the header, so that a toast takes no tap from its buttons, even while sliding in.
  return (
    <View
      pointerEvents="box-none"
      style={[tw`absolute inset-0 overflow-hidden`, { top: top + HEADER_HEIGHT }]}
    >
      <Toast config={toastConfig} topOffset={4} />
    </View>
  )
}

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 2500,
    onPress: () => Toast.hide(),
  })
  AccessibilityInfo.announceForAccessibility(message)
}
