import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, Text, Touchable } from '@/components/ui'
import { useTheme } from '@/theme'

interface ExpandableHeaderProps {
  title: string
  subtitle?: string | null
  isExpanded: boolean
  onToggle: () => void
  /** Icon buttons. */
  children?: ReactNode
}

/** The top line of a card, which shows and hides the card's details. */
export function ExpandableHeader({
  title,
  subtitle,
  isExpanded,
  onToggle,
  children,
}: ExpandableHeaderProps): ReactElement {
  const { tw } = useTheme()
  return (
    <View style={tw`-mr-2.5 flex-row items-center`}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={tw`min-h-11 flex-1 flex-row items-center gap-2 pr-2.5`}
      >
        <View style={tw`flex-1`}>
          <Text variant="heading">{title}</Text>
          {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {children}
    </View>
  )
}
