import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui'
import { useTheme } from '@/theme'

interface MessageQuoteProps {
  message: string | null
  maxLineCount?: number
}

/** The sender's message, for use inside a card. */
export function MessageQuote({ message, maxLineCount }: MessageQuoteProps): ReactElement | null {
  const { tw } = useTheme()
  if (!message) return null
  return (
    <View style={tw`rounded-input bg-raised px-3 py-2.5`}>
      <Text selectable={!maxLineCount} numberOfLines={maxLineCount}>
        {`“${message}”`}
      </Text>
    </View>
  )
}
