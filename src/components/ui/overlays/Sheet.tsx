import X from 'lucide-react-native/icons/x'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, Pressable, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '@/theme'
import { IconButton } from '../Button'
import { Text } from '../Text'
import { showOverlay } from './OverlayHost'

const TRANSITION_MS = 180

interface SheetProps {
  title: string
  onClose: () => void
  children: ReactNode
}

/** The frame of a bottom sheet. Its children do their own scrolling. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { top, bottom } = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0))
  useEffect(
    () =>
      Animated.timing(progress, {
        toValue: 1,
        duration: TRANSITION_MS,
        useNativeDriver: true,
      }).start(),
    [progress],
  )
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [48, 0] })

  return (
    <Animated.View style={[tw`flex-1 bg-scrim`, { opacity: progress }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={tw`flex-1`}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[tw`flex-1`, { minHeight: top + 24 }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            tw`shrink rounded-t-3xl border border-b-0 border-outline bg-surface`,
            { paddingBottom: bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={tw`flex-row items-center py-2 pl-4 pr-2`}>
            <Text variant="heading" role="heading" numberOfLines={3} style={tw`flex-1`}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} color="secondary" onPress={onClose} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  )
}

function SheetBody({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme()
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-3 px-4 pb-4`}>
      {children}
    </ScrollView>
  )
}

/** A bottom sheet whose content is a scrolling column. See `showOverlay`. */
export function showSheet<Result = void>(
  title: string,
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  return showOverlay<Result>((close) => (
    <Sheet title={title} onClose={() => close()}>
      <SheetBody>{render(close)}</SheetBody>
    </Sheet>
  ))
}
