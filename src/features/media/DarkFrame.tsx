import { StatusBar } from 'expo-status-bar'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton, Text } from '@/components/ui'
import { useTheme } from '@/theme'

interface DarkFrameProps {
  title: string
  onClose: () => void
  actions?: ReactNode
  children: ReactNode
}

/** The black full-screen frame of the camera and the photo viewer. */
export function DarkFrame({ title, onClose, actions, children }: DarkFrameProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[tw`flex-1 bg-black`, { paddingTop: top, paddingBottom: bottom }]}
    >
      <StatusBar style="light" />
      <View style={tw`min-h-14 flex-row items-center gap-1 px-2`}>
        <IconButton icon={X} color="white" label={t('common.close')} onPress={onClose} />
        <Text variant="heading" color="white" role="heading" numberOfLines={1} style={tw`flex-1`}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  )
}
