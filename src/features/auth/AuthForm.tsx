import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Button, IconTile, ScrollScreen, Text } from '@/components/ui'
import { useTheme } from '@/theme'
import type { Submission } from './useServerSubmit'

interface AuthFormProps {
  icon: LucideIcon
  title: string
  message: string
  submit?: Submission & { label: string }
  /** For a screen that must be answered: it has no back button. */
  isModal?: boolean
  onBack?: () => void
  children: ReactNode
}

/** The frame of every account form: an introduction, the fields, and a pinned submit button. */
export function AuthForm({
  icon,
  title,
  message,
  submit,
  isModal,
  onBack,
  children,
}: AuthFormProps): ReactElement {
  const { tw } = useTheme()
  return (
    <ScrollScreen
      isTabRoot={isModal}
      onBack={onBack}
      footer={
        submit && <Button label={submit.label} onPress={submit.run} isLoading={submit.isRunning} />
      }
    >
      <View style={tw`gap-2 pb-2`}>
        <IconTile icon={icon} />
        <Text variant="display" role="heading" style={tw`mt-1`}>
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </View>
      {children}
    </ScrollScreen>
  )
}
