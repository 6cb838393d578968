import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, Text, Touchable, useAction } from '@/components/ui'
import { useTheme } from '@/theme'

interface StatusRowProps {
  leading: ReactNode
  title: string
  detail: string
  chip: ReactNode
  /** The line that the chip shares. The other line has the full width, for an email address. */
  chipLine?: 'title' | 'detail'
  onPress?: () => unknown
}

/** A two-line row with a chip. An address cannot wrap at spaces, so each line is truncated. */
export function StatusRow({
  leading,
  title,
  detail,
  chip,
  chipLine = 'title',
  onPress,
}: StatusRowProps): ReactElement {
  const { tw } = useTheme()
  const { run } = useAction(() => onPress?.())
  const Container = onPress ? Touchable : View
  const lineStyle = tw`flex-row flex-wrap items-center gap-x-2 gap-y-0.5`
  return (
    <Container
      {...(onPress && { onPress: () => run() })}
      style={tw`min-h-14 flex-row items-center gap-3 py-3`}
    >
      {leading}
      <View style={tw`flex-1 gap-0.5`}>
        <View style={lineStyle}>
          <Text variant="strong" numberOfLines={1} style={tw`max-w-full`}>
            {title}
          </Text>
          {chipLine === 'title' && chip}
        </View>
        <View style={lineStyle}>
          {chipLine === 'detail' && chip}
          <Text variant="detail" numberOfLines={1} ellipsizeMode="middle" style={tw`max-w-full`}>
            {detail}
          </Text>
        </View>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} />}
    </Container>
  )
}
