import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Button } from '@/components/ui'
import { useTheme } from '@/theme'

/** The dashed slot at the end of a list of cards. */
export function AddButton({
  label,
  onPress,
}: {
  label: string
  onPress: () => unknown
}): ReactElement {
  const { tw } = useTheme()
  return (
    <Button
      variant="secondary"
      icon={Plus}
      label={label}
      onPress={onPress}
      style={tw`rounded-card border-dashed`}
    />
  )
}
