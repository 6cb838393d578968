import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { Icon, Text, Touchable, useAction } from '@/components/ui'
import { useTheme } from '@/theme'

interface ToolButtonProps {
  icon: LucideIcon
  label: string
  isDisabled?: boolean
  onPress: () => unknown
}

/** A button of the toolbar under a full-screen photo. It shares the row with its siblings. */
export function ToolButton({ icon, label, isDisabled, onPress }: ToolButtonProps): ReactElement {
  const { tw } = useTheme()
  const { run } = useAction(onPress)
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => run()}
      style={tw`min-h-14 flex-1 items-center justify-center gap-1`}
    >
      <Icon icon={icon} size={22} color="white" />
      <Text variant="caption" color="white" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  )
}
